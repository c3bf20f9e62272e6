import { sql, type Expression } from 'kysely';
import type { Deployment } from '../../domain/entities/deployment';
import { AppError } from '../../domain/errors/app-error';
import { toDeployment } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';
import { defineDeviceValue } from '../device-values/device-values';

/** The deployment that the tabs show. */
export const selectedDeploymentIdValue = defineDeviceValue<string>('selected_deployment_id');

export async function findDeployment(
  reader: DatabaseReader,
  deploymentId: string | Expression<string>,
): Promise<Deployment | null> {
  const row = await reader
    .selectFrom('deployments')
    .selectAll()
    .where('id', '=', deploymentId)
    .executeTakeFirst();
  return row ? toDeployment(row) : null;
}

export async function getDeployment(reader: DatabaseReader, deploymentId: string): Promise<Deployment> {
  const deployment = await findDeployment(reader, deploymentId);
  if (!deployment) throw new AppError('not_found', `No deployment with id=${deploymentId}`);
  return deployment;
}

export function getSelectedDeployment(reader: DatabaseReader): Promise<Deployment | null> {
  return findDeployment(reader, selectedDeploymentIdValue.buildSubquery());
}

/** Active ones first, then newest first. */
export async function listDeployments(reader: DatabaseReader): Promise<Deployment[]> {
  const rows = await reader
    .selectFrom('deployments')
    .selectAll()
    .orderBy('status')
    .orderBy(sql`unixepoch(started_at)`, 'desc')
    .execute();
  return rows.map(toDeployment);
}
