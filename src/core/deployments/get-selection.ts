import type { Deployment } from '../../domain/entities/deployment';
import type { ChainBreak } from '../../domain/log/log-entry';
import type { Timestamp } from '../../domain/time/timestamp';
import type { DatabaseReader } from '../database/schema';
import { getSelectedDeployment } from './deployment-queries';
import { getDeploymentState } from './deployment-state';

export interface DeploymentSelection {
  deployment: Deployment;
  /** Archived or transferred. */
  isReadOnly: boolean;
  transferredAt: Timestamp | null;
  chainBreak: ChainBreak | null;
}

export async function getDeploymentSelection(reader: DatabaseReader): Promise<DeploymentSelection | null> {
  const deployment = await getSelectedDeployment(reader);
  if (!deployment) return null;
  const { transferredAt, chainBreak, inheritedBreak } = await getDeploymentState(reader, deployment.id);
  return {
    deployment,
    isReadOnly: deployment.status !== 'active' || transferredAt !== null,
    transferredAt,
    chainBreak: chainBreak ?? inheritedBreak,
  };
}
