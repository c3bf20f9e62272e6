import { sql } from 'kysely';
import { PRESENT_STATUSES, type Unit } from '../../domain/entities/unit';
import type { ForceSummary } from '../../domain/units/force-summary';
import type { CategoryCount } from '../../domain/units/resource-counts';
import { AWAITS_RELIEF, buildReliefDeadline } from '../alerts/relief-deadline';
import { toUnit } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';
import { listPendingTasks, type PendingTask } from '../tasks/pending-tasks';
import { findNextDeadlineMs } from '../units/find-next-deadline';
import { getForceSummary } from '../units/get-force-summary';
import { buildLeavingCondition } from '../units/unit-conditions';
import { countCategories, type CategoryAvailability } from './count-categories';
import { listDestinationForces, type DestinationForce } from './destination-queries';

const MAX_LISTED_RELIEF_COUNT = 3;

/** The units of the relief alert. */
export interface DueReliefs {
  unitCount: number;
  /** Up to `MAX_LISTED_RELIEF_COUNT` units with the earliest deadlines. */
  longestDue: Unit[];
}

export interface Dashboard {
  summary: ForceSummary;
  categories: CategoryAvailability[];
  /** The `categories` that have an available unit. */
  availableCategories: CategoryCount[];
  destinations: DestinationForce[];
  /** The tasks that lack units, the earliest due first. */
  requests: PendingTask[];
  /** The tasks that have reserved units, the earliest due first. */
  reservations: PendingTask[];
  dueReliefs: DueReliefs;
  /** The units that must leave by the end of tomorrow. */
  leavingUnitCount: number;
  /** When the figures next change without a write: a rest period ends, a unit becomes overdue, or the day ends. */
  nextChangeAtMs: number | null;
}

async function getDueReliefs(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
  deployWarnMin: number,
): Promise<DueReliefs & { nextDueMs: number | null }> {
  const deadlineMs = sql<number>`1000 * ${buildReliefDeadline(now, deployWarnMin)}`;
  const unitQuery = reader
    .selectFrom('units')
    .leftJoin('tasks', 'tasks.id', 'units.task_id')
    .where('units.deployment_id', '=', deploymentId)
    .where(AWAITS_RELIEF);
  const { unitCount, nextDueMs } = await reader
    // LIMIT keeps SQLite from flattening the subquery, which would compute each deadline three times.
    .selectFrom(unitQuery.select(deadlineMs.as('due_ms')).limit(-1).as('deadlines'))
    .select([
      sql<number>`total(due_ms <= ${now.getTime()})`.as('unitCount'),
      sql<number | null>`min(due_ms) FILTER (WHERE due_ms > ${now.getTime()})`.as('nextDueMs'),
    ])
    .executeTakeFirstOrThrow();
  if (unitCount === 0) return { unitCount, longestDue: [], nextDueMs };
  const rows = await unitQuery
    .selectAll('units')
    .orderBy(deadlineMs)
    .limit(Math.min(unitCount, MAX_LISTED_RELIEF_COUNT))
    .execute();
  return { unitCount, longestDue: rows.map(toUnit), nextDueMs };
}

export async function getDashboard(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
  deployWarnMin: number,
): Promise<Dashboard> {
  const summary = await getForceSummary(reader, deploymentId, now);
  const hasDeployedUnits = summary.byStatus.deployed.unitCount > 0;
  const categories = await countCategories(reader, deploymentId, now);
  const pendingTasks = await listPendingTasks(reader, deploymentId);
  const { leavingUnitCount, timeLimitedUnitCount } = await reader
    .selectFrom('units')
    .select([
      sql<number>`total(${buildLeavingCondition(now)})`.as('leavingUnitCount'),
      sql<number>`count(available_until)`.as('timeLimitedUnitCount'),
    ])
    .where('deployment_id', '=', deploymentId)
    .where('status', 'in', PRESENT_STATUSES)
    .executeTakeFirstOrThrow();
  const { nextDueMs, ...dueReliefs } = hasDeployedUnits
    ? await getDueReliefs(reader, deploymentId, now, deployWarnMin)
    : { unitCount: 0, longestDue: [], nextDueMs: null };
  const nextChangeAtMs = Math.min(
    nextDueMs ?? Infinity,
    timeLimitedUnitCount > leavingUnitCount ? new Date(now).setHours(24, 0, 0, 0) : Infinity,
    (await findNextDeadlineMs(reader, deploymentId, now, deployWarnMin)) ?? Infinity,
  );
  return {
    summary,
    categories,
    availableCategories: categories.filter(({ unitCount }) => unitCount > 0),
    destinations: hasDeployedUnits ? await listDestinationForces(reader, deploymentId) : [],
    requests: pendingTasks.filter(({ missingCount }) => missingCount > 0),
    reservations: pendingTasks.filter(({ reservedUnits }) => reservedUnits.length > 0),
    dueReliefs,
    leavingUnitCount,
    nextChangeAtMs: Number.isFinite(nextChangeAtMs) ? nextChangeAtMs : null,
  };
}
