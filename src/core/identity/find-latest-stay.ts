import type { Unit } from '../../domain/entities/unit';
import { toUnit } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';

/** The stays that directly continue one of `unitIds`. */
export async function listNextStays(
  reader: DatabaseReader,
  deploymentId: string,
  unitIds: readonly string[],
): Promise<Unit[]> {
  if (unitIds.length === 0) return [];
  const rows = await reader
    .selectFrom('units')
    .selectAll()
    .where('deployment_id', '=', deploymentId)
    .where('previous_unit_id', 'in', unitIds)
    .where('voided_at', 'is', null)
    .execute();
  return rows.map(toUnit);
}

/** The last of the stays that continue `unit`, or `unit` itself. */
export async function findLatestStay(reader: DatabaseReader, unit: Unit): Promise<Unit> {
  const nextStays = await listNextStays(reader, unit.deployment_id, [unit.id]);
  // A merge can give the earlier stay the higher number. The strict order bounds the recursion, also in altered rows.
  const nextStay = nextStays.find(
    (stay) =>
      (Date.parse(stay.checked_in_at) - Date.parse(unit.checked_in_at) ||
        stay.unit_number - unit.unit_number) > 0,
  );
  return nextStay ? findLatestStay(reader, nextStay) : unit;
}
