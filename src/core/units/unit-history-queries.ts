import { buildUnitHistory, type UnitHistory } from '../../domain/units/unit-history';
import type { DatabaseReader } from '../database/schema';
import { readEntityChanges } from '../history/read-entity-changes';

export async function getUnitHistory(
  reader: DatabaseReader,
  deploymentId: string,
  unitId: string,
): Promise<UnitHistory> {
  return buildUnitHistory((await readEntityChanges(reader, deploymentId, [unitId])).get(unitId) ?? []);
}

/** The histories of one page of units, by unit id. */
export async function getUnitHistories(
  reader: DatabaseReader,
  deploymentId: string,
  unitIds: readonly string[],
): Promise<Map<string, UnitHistory>> {
  const changesByUnitId = await readEntityChanges(reader, deploymentId, unitIds);
  return new Map([...changesByUnitId].map(([unitId, changes]) => [unitId, buildUnitHistory(changes)]));
}
