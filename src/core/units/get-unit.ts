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

/** Ordered by `unit_number`. Skips ids that the deployment does not have. */
export async function findUnits(
  reader: DatabaseReader,
  deploymentId: string,
  unitIds: readonly string[],
): Promise<Unit[]> {
  if (unitIds.length === 0) return [];
  // With `deployment_id` in the condition, SQLite scans the deployment's index instead of using the primary key.
  const rows = await reader
    .selectFrom('units')
    .selectAll()
    .where('id', 'in', unitIds)
    .orderBy('unit_number')
    .execute();
  return rows.filter((row) => row.deployment_id === deploymentId).map(toUnit);
}

/** The units with `unitIds`, which must be distinct, ordered by `unit_number`. */
export async function getUnits(
  reader: DatabaseReader,
  deploymentId: string,
  unitIds: readonly string[],
): Promise<Unit[]> {
  const units = await findUnits(reader, deploymentId, unitIds);
  if (units.length < unitIds.length) {
    throw new AppError(
      'not_found',
      `Found ${units.length} of ${unitIds.length} unitIds in deployment_id=${deploymentId}`,
    );
  }
  return units;
}

export function createCheckedOutError({ status, unit_number }: Unit): AppError {
  return new AppError('unit_checked_out', `unit_number=${unit_number} has status=${status}`, {
    parameters: { unit_number },
  });
}

export function assertUnitPresent(unit: Unit): void {
  if (unit.status === 'checked_out') throw createCheckedOutError(unit);
}
