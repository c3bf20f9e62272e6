import type { Task } from '../../domain/entities/task';
import type { Unit } from '../../domain/entities/unit';
import { hasGroupFilter, type UnitFilter } from '../../domain/units/unit-filter';
import type { DatabaseReader } from '../database/schema';
import { getSettings } from '../settings/settings';
import { getTasks } from '../tasks/task-queries';
import { selectStatusCounts, type StatusCounts } from './count-units';
import { selectNextDeadline } from './find-next-deadline';
import { listUnits } from './list-units';
import { getRecentDeployedDurations } from './recent-deployed-time';

const PAGE_SIZE = 30;

type RowTask = Pick<Task, 'title' | 'destination'>;

export interface UnitListItem {
  unit: Unit;
  task?: RowTask;
  reservedTask?: RowTask;
  /** The deployed time in the last 24 hours; read only for the order `availability`. */
  recentDeployedMs?: number;
}

export interface UnitListSummary {
  statusCounts: StatusCounts;
  /** The units that the search finds, but another part of the filter excludes. */
  hiddenMatchCount: number;
  /** When the clock alone can change the list or a count. */
  expiresAtMs: number;
}

interface UnitListPage {
  items: UnitListItem[];
  totalCount: number;
  nextCursor: number | null;
  /** Null after the first page. */
  summary: UnitListSummary | null;
}

async function readSummary(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
  filter: UnitFilter,
  totalCount: number,
): Promise<UnitListSummary> {
  const { deploy_warn_min } = await getSettings(reader);
  const search = filter.search?.trim();
  const { nextDeadlineMs, ...statusCounts } = await selectStatusCounts(
    reader,
    deploymentId,
    now,
    filter,
    deploy_warn_min,
  )
    .select(selectNextDeadline(reader, deploymentId, now, deploy_warn_min).as('nextDeadlineMs'))
    .executeTakeFirstOrThrow();
  const searchCounts =
    search && hasGroupFilter(filter)
      ? await selectStatusCounts(
          reader,
          deploymentId,
          now,
          { search },
          deploy_warn_min,
        ).executeTakeFirstOrThrow()
      : statusCounts;
  return {
    statusCounts,
    hiddenMatchCount: search ? searchCounts.all - (filter.status === 'voided' ? 0 : totalCount) : 0,
    expiresAtMs: Math.min(nextDeadlineMs ?? Infinity, new Date(now).setHours(24, 0, 0, 0)),
  };
}

/** One page of `listUnits`, with the tasks and durations that a row displays. */
export async function readUnitListPage(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
  filter: UnitFilter,
  offset: number,
): Promise<UnitListPage> {
  const { units, totalCount } = await listUnits(reader, deploymentId, now, {
    ...filter,
    offset,
    limit: PAGE_SIZE,
  });
  const unitIds = units.map(({ id }) => id);
  const taskIds = units.flatMap(({ task_id, reserved_task_id }) =>
    [task_id ?? [], reserved_task_id ?? []].flat(),
  );
  const tasks = await getTasks(reader, deploymentId, taskIds);
  const taskById = new Map<string | null, RowTask>(
    tasks.map(({ id, title, destination }) => [id, { title, destination }]),
  );
  const recentDurations =
    filter.sort === 'availability'
      ? await getRecentDeployedDurations(reader, deploymentId, unitIds, now)
      : null;
  return {
    items: units.map((unit) => ({
      unit,
      task: taskById.get(unit.task_id),
      reservedTask: taskById.get(unit.reserved_task_id),
      recentDeployedMs: recentDurations?.get(unit.id),
    })),
    totalCount,
    nextCursor: offset + PAGE_SIZE < totalCount ? offset + PAGE_SIZE : null,
    summary: offset === 0 ? await readSummary(reader, deploymentId, now, filter, totalCount) : null,
  };
}
