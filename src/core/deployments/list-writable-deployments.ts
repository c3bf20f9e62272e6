import type { SelectQueryBuilder } from 'kysely';
import type { Deployment } from '../../domain/entities/deployment';
import { toDeployment } from '../database/row-mappers';
import type { DatabaseReader, DatabaseSchema } from '../database/schema';

/** The deployments that are neither archived nor transferred to another device. */
export function selectWritableDeployments(
  reader: DatabaseReader,
): SelectQueryBuilder<DatabaseSchema, 'deployments', object> {
  return reader
    .selectFrom('deployments')
    .where('status', '=', 'active')
    .where(
      'id',
      'not in',
      reader.selectFrom('deployment_states').select('deployment_id').where('transferred_at', 'is not', null),
    )
    .orderBy('id');
}

export async function listWritableDeployments(reader: DatabaseReader): Promise<Deployment[]> {
  return (await selectWritableDeployments(reader).selectAll().execute()).map(toDeployment);
}
