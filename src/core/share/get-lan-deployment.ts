import type { LanDeployment } from '../../domain/lan/lan-api';
import type { DatabaseReader } from '../database/schema';
import { getDeployment } from '../deployments/deployment-queries';
import { getDeploymentState } from '../deployments/deployment-state';

export async function getLanDeployment(reader: DatabaseReader, deploymentId: string): Promise<LanDeployment> {
  const { id, name, incident_number, is_exercise, started_at, ended_at, status } = await getDeployment(
    reader,
    deploymentId,
  );
  const { transferredAt } = await getDeploymentState(reader, deploymentId);
  const isTransferred = status === 'active' && transferredAt !== null;
  return {
    id,
    name,
    incident_number,
    is_exercise,
    started_at,
    ended_at,
    status: isTransferred ? 'transferred' : status,
  };
}
