import type { Deployment } from '../../domain/entities/deployment';
import { toDeployment } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';

/** The deployments that are neither archived nor transferred to another device. */
export async function listWritableDeployments(reader: DatabaseReader): Promise<Deployment[]> {
  const rows = await reader
    .selectFrom('deployments')
    .leftJoin('deployment_states', 'deployment_states.deployment_id', 'deployments.id')
    .selectAll('deployments')
    .where('status', '=', 'active')
    .where('transferred_at', 'is', null)
    .orderBy('id')
    .execute();
  return rows.map(toDeployment);
}
