import type { Unit } from '../../domain/entities/unit';
import { AppError } from '../../domain/errors/app-error';
import { toUnit } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';

export async function getUnit(reader: DatabaseReader, deploymentId: string, unitId: string): Promise<Unit> {
  const row = await reader
    .selectFrom('units')
    .selectAll()
    .where('id', '=', unitId)
    .where('deployment_id', '=', deploymentId)
    .executeTakeFirst();
  if (!row) throw new AppError('not_found', `No unit with id=${unitId} in deployment_id=${deploymentId}`);
  return toUnit(row);
}
