import { sql } from 'kysely';
import type { Unit } from '../../domain/entities/unit';
import type { ForceSummary } from '../../domain/units/force-summary';
import { CATEGORY_KEY_PREFIX } from '../../domain/units/unit-index';
import { toUnit } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';
import { findNextDeadlineMs } from '../units/find-next-deadline';
import { getForceSummary } from '../units/get-force-summary';
import { buildAvailableCondition, buildOverdueCondition } from '../units/unit-conditions';

const MAX_LISTED_OVERDUE_UNITS = 3;

export interface CategoryCount {
  categoryId: string;
  unitCount: number;
}

export interface OverdueUnits {
  unitCount: number;
  /** The few that have been deployed the longest. */
  longestDeployed: Unit[];
}

export interface Dashboard {
  summary: ForceSummary;
  /** Largest first. A unit counts in the category of each of its vehicles. */
  availableCategories: CategoryCount[];
  overdue: OverdueUnits;
  /** When the figures next change without a write: a rest period ends or a unit becomes overdue. */
  nextChangeAtMs: number | null;
}

async function countAvailableByCategory(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
): Promise<CategoryCount[]> {
  const rows = await reader
    .selectFrom('unit_keys')
    .innerJoin('units', 'units.id', 'unit_keys.unit_id')
    .select(({ fn }) => ['key', fn.countAll<number>().as('unitCount')])
    .where('unit_keys.deployment_id', '=', deploymentId)
    .where('key', '>', CATEGORY_KEY_PREFIX)
    .where('key', '<', `${CATEGORY_KEY_PREFIX}~`)
    .where(buildAvailableCondition(now))
    .groupBy('key')
    .orderBy('unitCount', 'desc')
    .orderBy('key')
    .execute();
  return rows.map(({ key, unitCount }) => ({ categoryId: key.slice(CATEGORY_KEY_PREFIX.length), unitCount }));
}

async function getOverdueUnits(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
  deployWarnMin: number,
): Promise<OverdueUnits> {
  const query = reader
    .selectFrom('units')
    .where('deployment_id', '=', deploymentId)
    .where(buildOverdueCondition(now, deployWarnMin));
  const { unitCount } = await query
    .select(({ fn }) => fn.countAll<number>().as('unitCount'))
    .executeTakeFirstOrThrow();
  if (unitCount === 0) return { unitCount, longestDeployed: [] };
  const rows = await query
    .selectAll()
    .orderBy(sql`unixepoch(deployed_since)`)
    .limit(MAX_LISTED_OVERDUE_UNITS)
    .execute();
  return { unitCount, longestDeployed: rows.map(toUnit) };
}

export async function getDashboard(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
  deployWarnMin: number,
): Promise<Dashboard> {
  return {
    summary: await getForceSummary(reader, deploymentId, now),
    availableCategories: await countAvailableByCategory(reader, deploymentId, now),
    overdue: await getOverdueUnits(reader, deploymentId, now, deployWarnMin),
    nextChangeAtMs: await findNextDeadlineMs(reader, deploymentId, now, deployWarnMin),
  };
}
