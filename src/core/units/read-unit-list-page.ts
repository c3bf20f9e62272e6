import type { Unit } from '../../domain/entities/unit';
import type { UnitFilter } from '../../domain/units/unit-filter';
import type { DatabaseReader } from '../database/schema';
import { getSettings } from '../settings/settings';
import { getTasks } from '../tasks/task-queries';
import { findNextDeadlineMs } from './find-next-deadline';
import { listUnits } from './list-units';
import { getRecentDeployedDurations } from './recent-deployed-time';

const PAGE_SIZE = 30;

export interface UnitListItem {
  unit: Unit;
  taskNumber?: number;
  /** The deployed time in the last 24 hours; read only for the order `availability`. */
  recentDeployedMs?: number;
}

interface UnitListPage {
  items: UnitListItem[];
  totalCount: number;
  nextCursor: number | null;
  /** When the clock alone can change the list. Set on the first page only. */
  expiresAtMs: number | null;
}

async function findExpiryMs(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
  { status, sort }: UnitFilter,
): Promise<number | null> {
  if (status !== 'available' && status !== 'overdue' && sort !== 'availability') return null;
  return findNextDeadlineMs(reader, deploymentId, now, (await getSettings(reader)).deploy_warn_min);
}

/** One page of `listUnits`, with what a row shows besides the unit. */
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
  const taskIds = units.flatMap(({ task_id }) => task_id ?? []);
  const tasks = await getTasks(reader, deploymentId, taskIds);
  const recentDurations =
    filter.sort === 'availability'
      ? await getRecentDeployedDurations(reader, deploymentId, unitIds, now)
      : null;
  return {
    items: units.map((unit) => ({
      unit,
      taskNumber: tasks.find(({ id }) => id === unit.task_id)?.task_number,
      recentDeployedMs: recentDurations?.get(unit.id),
    })),
    totalCount,
    nextCursor: offset + PAGE_SIZE < totalCount ? offset + PAGE_SIZE : null,
    expiresAtMs: offset === 0 ? await findExpiryMs(reader, deploymentId, now, filter) : null,
  };
}
