import type { Deployment } from '../../domain/entities/deployment';
import type { ChainBreak } from '../../domain/log/log-entry';
import type { Timestamp } from '../../domain/time/timestamp';
import type { DatabaseReader } from '../database/schema';
import { getSelectedDeployment, listDeployments } from './deployment-queries';
import { getDeploymentState, type DeploymentState } from './deployment-state';

export interface DeploymentSelection {
  deployment: Deployment;
  /** Archived or transferred. */
  isReadOnly: boolean;
  transferredAt: Timestamp | null;
  chainBreak: ChainBreak | null;
}

export interface DeploymentOverview extends DeploymentSelection {
  verifiedAt: Timestamp | null;
}

function toSelection(
  deployment: Deployment,
  { transferredAt, chainBreak, inheritedBreak }: DeploymentState,
): DeploymentSelection {
  return {
    deployment,
    isReadOnly: deployment.status !== 'active' || transferredAt !== null,
    transferredAt,
    chainBreak: chainBreak ?? inheritedBreak,
  };
}

export async function getDeploymentSelection(reader: DatabaseReader): Promise<DeploymentSelection | null> {
  const deployment = await getSelectedDeployment(reader);
  return deployment && toSelection(deployment, await getDeploymentState(reader, deployment.id));
}

/** In the order of `listDeployments`. */
export async function listDeploymentOverviews(reader: DatabaseReader): Promise<DeploymentOverview[]> {
  const overviews: DeploymentOverview[] = [];
  for (const deployment of await listDeployments(reader)) {
    const state = await getDeploymentState(reader, deployment.id);
    overviews.push({ ...toSelection(deployment, state), verifiedAt: state.verifiedAt });
  }
  return overviews;
}
