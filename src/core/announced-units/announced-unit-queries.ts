import { sql } from 'kysely';
import type { AnnouncedUnit, Strength, Unit } from '../../domain/entities/unit';
import { AppError } from '../../domain/errors/app-error';
import type { UnitRecord } from '../../domain/identity/unit-identity';
import { toAnnouncedUnit } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';
import { buildAlternativesCondition } from '../database/search-conditions';
import { findUnitMatches } from '../identity/find-unit-matches';

interface ExpectedUnitsOptions {
  /** Search terms, as `listQueryAlternatives` returns them. Undefined lists all. */
  alternatives?: readonly (readonly string[])[];
  cursor?: number | null;
  limit: number;
}

interface ExpectedUnitsPage {
  items: AnnouncedUnit[];
  nextCursor: number | null;
}

interface ExpectedUnitsSummary {
  unitCount: number;
  /** The units whose strength is not part of `strength`. */
  unknownStrengthCount: number;
  strength: Strength;
}

/** The announced units that have neither arrived nor been cancelled, in the order of their announcement. */
export async function listExpectedUnits(
  reader: DatabaseReader,
  deploymentId: string,
  { alternatives, cursor, limit }: ExpectedUnitsOptions,
): Promise<ExpectedUnitsPage> {
  const rowId = sql<number>`announced_units.rowid`;
  const query = reader
    .selectFrom('announced_units')
    .selectAll()
    .select(rowId.as('row_id'))
    .where(rowId, '>', cursor ?? 0);
  // `announced_unit_search` holds expected units only.
  const filteredQuery = alternatives
    ? query.where('id', 'in', (eb) =>
        eb
          .selectFrom('announced_unit_search')
          .select('announced_unit_id')
          .where('announced_unit_search.deployment_id', '=', deploymentId)
          .where(buildAlternativesCondition(alternatives)),
      )
    : query.where('deployment_id', '=', deploymentId).where('state', '=', 'expected');
  const rows = await filteredQuery.orderBy(rowId).limit(limit).execute();
  return {
    items: rows.map(({ row_id, ...row }) => toAnnouncedUnit(row)),
    nextCursor: rows[limit - 1]?.row_id ?? null,
  };
}

export async function countExpectedUnits(reader: DatabaseReader, deploymentId: string): Promise<number> {
  const { unitCount } = await reader
    .selectFrom('announced_units')
    .select(({ fn }) => fn.countAll<number>().as('unitCount'))
    .where('deployment_id', '=', deploymentId)
    .where('state', '=', 'expected')
    .executeTakeFirstOrThrow();
  return unitCount;
}

export async function summarizeExpectedUnits(
  reader: DatabaseReader,
  deploymentId: string,
): Promise<ExpectedUnitsSummary> {
  const { unitCount, unknownStrengthCount, ...strength } = await reader
    .selectFrom('announced_units')
    .select([
      sql<number>`count(*)`.as('unitCount'),
      sql<number>`count(*) - count(crew)`.as('unknownStrengthCount'),
      sql<number>`total(leaders)`.as('leaders'),
      sql<number>`total(subleaders)`.as('subleaders'),
      sql<number>`total(crew)`.as('crew'),
    ])
    .where('deployment_id', '=', deploymentId)
    .where('state', '=', 'expected')
    .executeTakeFirstOrThrow();
  return { unitCount, unknownStrengthCount, strength };
}

export async function findAnnouncedUnit(
  reader: DatabaseReader,
  deploymentId: string,
  announcedUnitId: string,
): Promise<AnnouncedUnit | null> {
  const row = await reader
    .selectFrom('announced_units')
    .selectAll()
    .where('id', '=', announcedUnitId)
    .where('deployment_id', '=', deploymentId)
    .executeTakeFirst();
  return row ? toAnnouncedUnit(row) : null;
}

export async function getAnnouncedUnit(
  reader: DatabaseReader,
  deploymentId: string,
  announcedUnitId: string,
): Promise<AnnouncedUnit> {
  const unit = await findAnnouncedUnit(reader, deploymentId, announcedUnitId);
  if (!unit) throw new AppError('not_found', `No announced unit with id=${announcedUnitId}`);
  return unit;
}

/** In the order of `ids`, which must fit one statement. Throws `not_found` for an unknown id. */
export async function getAnnouncedUnits(
  reader: DatabaseReader,
  deploymentId: string,
  ids: readonly string[],
): Promise<AnnouncedUnit[]> {
  const rows = await reader.selectFrom('announced_units').selectAll().where('id', 'in', ids).execute();
  const rowById = new Map(rows.map((row) => [row.id, row]));
  return ids.map((id) => {
    const row = rowById.get(id);
    if (row?.deployment_id !== deploymentId)
      throw new AppError('not_found', `No announced unit with id=${id}`);
    return toAnnouncedUnit(row);
  });
}

/** A callsign without a name, such as "1/44", is similar to that of every town. */
const MAX_CONFLICTING_UNIT_COUNT = 3;

/** The present and expected units that a new announcement of `record` is most likely to repeat. */
export async function listConflictingUnits(
  reader: DatabaseReader,
  deploymentId: string,
  record: UnitRecord,
): Promise<(Unit | AnnouncedUnit)[]> {
  const { present, announced } = await findUnitMatches(reader, deploymentId, record);
  return [present, announced].flatMap((matches) =>
    matches.slice(0, MAX_CONFLICTING_UNIT_COUNT).map(({ unit }) => unit),
  );
}
