import type { AnnouncedUnit, Unit } from '../../domain/entities/unit';
import { listUnitMatches, type UnitMatch } from '../../domain/identity/match-unit';
import { listQueryKeys, parseUnitIdentity, type UnitRecord } from '../../domain/identity/unit-identity';
import { toAnnouncedUnit, toUnit } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';

/** Each list has the best match first. */
export interface UnitMatches {
  present: UnitMatch<Unit>[];
  /** Without voided check-ins, and without stays that a matching later stay continues. */
  departed: UnitMatch<Unit>[];
  /** Those still expected. */
  announced: UnitMatch<AnnouncedUnit>[];
}

/** The units of the deployment that are or may be `candidate`, loaded by key. */
export async function findUnitMatches(
  reader: DatabaseReader,
  deploymentId: string,
  candidate: UnitRecord,
): Promise<UnitMatches> {
  const keyRows = await reader
    .selectFrom('unit_keys')
    .select('unit_id')
    .where('deployment_id', '=', deploymentId)
    .where('key', 'in', listQueryKeys(parseUnitIdentity(candidate)))
    .execute();
  const unitIds = [...new Set(keyRows.map(({ unit_id }) => unit_id))];
  if (unitIds.length === 0) return { present: [], departed: [], announced: [] };

  const unitRows = await reader
    .selectFrom('units')
    .selectAll()
    .where('id', 'in', unitIds)
    .orderBy('unit_number', 'desc')
    .execute();
  const announcedRows = await reader
    .selectFrom('announced_units')
    .selectAll()
    .where('id', 'in', unitIds)
    .execute();
  const matches = listUnitMatches(candidate, unitRows.map(toUnit));
  const continuedIds = new Set(matches.map(({ unit }) => unit.previous_unit_id));
  return {
    present: matches.filter(({ unit }) => unit.status !== 'checked_out'),
    departed: matches.filter(({ unit }) => unit.status === 'checked_out' && !continuedIds.has(unit.id)),
    announced: listUnitMatches(candidate, announcedRows.map(toAnnouncedUnit)),
  };
}
