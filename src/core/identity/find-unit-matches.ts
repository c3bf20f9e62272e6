import { sql } from 'kysely';
import type { AnnouncedUnit, Unit } from '../../domain/entities/unit';
import { listUnitMatches, type UnitMatch } from '../../domain/identity/match-unit';
import { listQueryKeys, parseUnitIdentity, type UnitRecord } from '../../domain/identity/unit-identity';
import { createUnitIndex } from '../../domain/identity/unit-match-index';
import { toAnnouncedUnit, toUnit } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';
import { listNextStays } from './find-latest-stay';

const MAX_SIMILAR_UNIT_COUNT = 50;

/** Each list has the best match first, and among equals the latest stay. */
export interface UnitMatches {
  present: UnitMatch<Unit>[];
  /** Without voided check-ins, and without stays that a later one continues. */
  departed: UnitMatch<Unit>[];
  /** Those still expected. */
  announced: UnitMatch<AnnouncedUnit>[];
}

export type DescriptionField = 'contact_name' | 'home_station';

async function listCandidateIds(
  reader: DatabaseReader,
  deploymentId: string,
  candidate: UnitRecord,
  descriptionFields: readonly DescriptionField[],
): Promise<string[]> {
  const rows = await reader
    .selectFrom('unit_keys')
    .select('unit_id as id')
    .where('deployment_id', '=', deploymentId)
    .where('key', 'in', listQueryKeys(parseUnitIdentity(candidate)))
    .execute();
  for (const field of descriptionFields) {
    const value = candidate[field];
    if (!value) continue;
    const query = reader
      .selectFrom('units')
      .select('id')
      .where('deployment_id', '=', deploymentId)
      .where(field, '=', value)
      .where('voided_at', 'is', null);
    rows.push(...(await query.orderBy('unit_number', 'desc').limit(MAX_SIMILAR_UNIT_COUNT).execute()));
  }
  return [...new Set(rows.map(({ id }) => id))];
}

/**
 * The units of the deployment that are or may be `candidate`, loaded by key. A unit with the same value in one of
 * `descriptionFields` is also compared by its description.
 */
export async function findUnitMatches(
  reader: DatabaseReader,
  deploymentId: string,
  candidate: UnitRecord,
  descriptionFields: readonly DescriptionField[] = [],
): Promise<UnitMatches> {
  const ids = await listCandidateIds(reader, deploymentId, candidate, descriptionFields);
  if (ids.length === 0) return { present: [], departed: [], announced: [] };

  const unitRows = await reader
    .selectFrom('units')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('unit_number', 'desc')
    .execute();
  const announcedRows = await reader
    .selectFrom('announced_units')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy(sql`rowid`)
    .execute();
  const unitIndex = createUnitIndex(unitRows.map(toUnit), {
    matchesByDescription: descriptionFields.length > 0,
  });
  const matches = listUnitMatches(candidate, unitIndex);
  const departedMatches = matches.filter(({ unit }) => unit.status === 'checked_out');
  const nextStays = await listNextStays(
    reader,
    deploymentId,
    departedMatches.map(({ unit }) => unit.id),
  );
  return {
    present: matches.filter(({ unit }) => unit.status !== 'checked_out'),
    departed: departedMatches.filter(
      ({ unit }) => !nextStays.some((stay) => stay.previous_unit_id === unit.id),
    ),
    announced: listUnitMatches(candidate, announcedRows.map(toAnnouncedUnit)),
  };
}
