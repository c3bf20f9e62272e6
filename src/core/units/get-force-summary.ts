import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { PRESENT_STATUSES, type Strength } from '../../domain/entities/unit';
import { sumForceCounts, type ForceCount, type ForceSummary } from '../../domain/units/force-summary';
import { getStrengthTotal } from '../../domain/units/strength';
import { PRESENT_STATES, type UnitState } from '../../domain/units/unit-state';
import type { DatabaseReader } from '../database/schema';
import { buildAvailableCondition } from './unit-conditions';

/** Stored JSON has no white space and escapes the quotes within strings, so this occurs once for each trailer. */
const TRAILER_MEMBER = '"is_trailer":true';
/** Counts in the text: `json_each` would take as long as the rest of the query. */
const TRAILER_COUNT = sql`(length(vehicles) - length(replace(vehicles, ${TRAILER_MEMBER}, ''))) / length(${TRAILER_MEMBER})`;

/** The aggregates of a query on `units` that `toForceCount` reads. */
export const FORCE_SUM_COLUMNS = [
  sql<number>`sum(leaders)`.as('leaders'),
  sql<number>`sum(subleaders)`.as('subleaders'),
  sql<number>`sum(crew)`.as('crew'),
  sql<number>`count(*)`.as('unitCount'),
  sql<number>`sum(json_array_length(vehicles))`.as('vehicleAndTrailerCount'),
  sql<number>`sum(${TRAILER_COUNT})`.as('trailerCount'),
] as const;

export function toForceCount(
  row: Strength & Record<'unitCount' | 'vehicleAndTrailerCount' | 'trailerCount', number>,
): ForceCount {
  const { leaders, subleaders, crew, unitCount, vehicleAndTrailerCount, trailerCount } = row;
  return {
    strength: { leaders, subleaders, crew },
    unitCount,
    vehicleCount: vehicleAndTrailerCount - trailerCount,
    trailerCount,
  };
}

/** The SQL form of `getUnitState`. */
function buildStateExpression(now: Date): RawBuilder<UnitState> {
  return sql`CASE WHEN status != 'resting' THEN status WHEN reserved_task_id NOTNULL THEN 'reserved'
    WHEN ${buildAvailableCondition(now)} THEN 'available' ELSE 'rest_period' END`;
}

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
      buildStateExpression(now).as('state'),
      // With one max(), SQLite takes the bare columns from that row: the organization's latest name and color.
      fn.max('unit_number').as('lastUnitNumber'),
      'org_name as name',
      'org_abbreviation as abbreviation',
      'org_color as color',
      ...FORCE_SUM_COLUMNS,
    ])
    .where('deployment_id', '=', deploymentId)
    .where(condition)
    .groupBy(['org_id', 'state'])
    .orderBy('lastUnitNumber')
    .execute();
  const groups = rows.map((row) => ({ ...row, ...toForceCount(row) }));
  const byState = Object.fromEntries(
    PRESENT_STATES.map((state) => [state, sumForceCounts(groups.filter((group) => group.state === state))]),
  ) as ForceSummary['byState'];
  const latestGroupByOrganization = new Map(groups.map((group) => [group.id, group]));
  return {
    total: sumForceCounts(groups),
    available: byState.available,
    byState,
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
