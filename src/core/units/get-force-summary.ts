import { sql, type Expression, type SqlBool } from 'kysely';
import { PRESENT_STATUSES } from '../../domain/entities/unit';
import { sumForceCounts, type ForceSummary } from '../../domain/units/force-summary';
import { getStrengthTotal } from '../../domain/units/strength';
import type { DatabaseReader } from '../database/schema';
import { buildAvailableCondition } from './unit-conditions';

/** Stored JSON has no white space and escapes the quotes within strings, so this occurs once for each trailer. */
const TRAILER_MEMBER = '"is_trailer":true';
/** Counts in the text: `json_each` would take as long as the rest of the query. */
const TRAILER_COUNT = sql`(length(vehicles) - length(replace(vehicles, ${TRAILER_MEMBER}, ''))) / length(${TRAILER_MEMBER})`;

export function getForceSummary(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
): Promise<ForceSummary> {
  return summarizeUnits(reader, deploymentId, now, sql`status IN (${sql.join(PRESENT_STATUSES)})`);
}

/** Includes checked-out units. Each stay counts once, with its last strength. */
export function getAttendanceSummary(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
): Promise<Pick<ForceSummary, 'total' | 'organizations'>> {
  return summarizeUnits(reader, deploymentId, now, sql`voided_at IS NULL`);
}

async function summarizeUnits(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
  condition: Expression<SqlBool>,
): Promise<ForceSummary> {
  const rows = await reader
    .selectFrom('units')
    .select(({ fn }) => [
      'org_id as id',
      'status',
      buildAvailableCondition(now).as('isAvailable'),
      // With one max(), SQLite takes the bare columns from that row: the organization's latest name and color.
      fn.max('unit_number').as('lastUnitNumber'),
      'org_name as name',
      'org_abbreviation as abbreviation',
      'org_color as color',
      fn.sum<number>('leaders').as('leaders'),
      fn.sum<number>('subleaders').as('subleaders'),
      fn.sum<number>('crew').as('crew'),
      fn.countAll<number>().as('unitCount'),
      sql<number>`sum(json_array_length(vehicles))`.as('vehicleAndTrailerCount'),
      sql<number>`sum(${TRAILER_COUNT})`.as('trailerCount'),
    ])
    .where('deployment_id', '=', deploymentId)
    .where(condition)
    .groupBy(['org_id', 'status', 'isAvailable'])
    .orderBy('lastUnitNumber')
    .execute();
  const groups = rows.map((row) => ({
    ...row,
    strength: row,
    vehicleCount: row.vehicleAndTrailerCount - row.trailerCount,
  }));
  const latestGroupByOrganization = new Map(groups.map((group) => [group.id, group]));
  return {
    total: sumForceCounts(groups),
    available: sumForceCounts(groups.filter(({ isAvailable }) => isAvailable)),
    byStatus: Object.fromEntries(
      PRESENT_STATUSES.map((status) => [
        status,
        sumForceCounts(groups.filter((group) => group.status === status)),
      ]),
    ) as ForceSummary['byStatus'],
    organizations: [...latestGroupByOrganization.values()]
      .map(({ id, name, abbreviation, color }) => ({
        id,
        name,
        abbreviation,
        color,
        ...sumForceCounts(groups.filter((group) => group.id === id)),
      }))
      .sort((first, second) => getStrengthTotal(second.strength) - getStrengthTotal(first.strength)),
  };
}
