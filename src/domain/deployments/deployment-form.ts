import type { Deployment } from '../entities/deployment';
import {
  createLocationValues,
  resolveLocationValues,
  type LocationValues,
} from '../location/location-values';
import { resolveTimestampInput, type TimestampInput } from '../time/timestamp-input';
import type { DeploymentInput } from './deployment-schema';

interface DeploymentFormValues extends LocationValues {
  name: string;
  incident_number: string;
  is_exercise: boolean;
  /** Null means now for a new deployment, and unchanged for an existing one. */
  started_at: TimestampInput;
}

export function createDeploymentFormValues(
  deployment: Deployment | undefined,
  defaultName: string,
): DeploymentFormValues {
  return {
    name: deployment?.name ?? defaultName,
    incident_number: deployment?.incident_number ?? '',
    is_exercise: deployment?.is_exercise ?? false,
    started_at: null,
    ...createLocationValues(deployment),
  };
}

export function toDeploymentInput({
  started_at,
  address,
  coordinates,
  ...values
}: DeploymentFormValues): DeploymentInput {
  return {
    ...values,
    started_at: resolveTimestampInput(started_at, 'started_at'),
    ...resolveLocationValues({ address, coordinates }),
  };
}
