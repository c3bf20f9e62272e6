import type { Task } from '../../domain/entities/task';
import type { DatabaseReader } from '../database/schema';
import { getUnits } from '../units/get-unit';
import { listPendingTasks, type PendingTask } from './pending-tasks';
import { getTasks, selectTasks } from './task-queries';
import type { TaskSummary } from './task-units';

const PAGE_SIZE = 30;

interface TaskListPage {
  items: TaskSummary[];
  nextCursor: number | null;
  /** All tasks of the deployment. */
  taskCount: number;
  /** The matches of the search that `state` hides. */
  hiddenCount: number;
}

export async function summarizeTasks(
  reader: DatabaseReader,
  deploymentId: string,
  tasks: readonly Task[],
  pendingTasks: readonly PendingTask[],
): Promise<TaskSummary[]> {
  const units = await getUnits(reader, deploymentId, [...new Set(tasks.flatMap(({ unit_ids }) => unit_ids))]);
  const unitsById = new Map(units.map((unit) => [unit.id, unit]));
  return tasks.map((task) => {
    const { missingCount = 0, reservedUnits = [] } =
      pendingTasks.find((item) => item.task.id === task.id) ?? {};
    return {
      task,
      units: task.unit_ids.flatMap((unitId) => unitsById.get(unitId) ?? []),
      missingCount,
      reservedUnits,
    };
  });
}

/** The open list begins with the requests, followed by the tasks with reserved units. */
export async function readTaskListPage(
  reader: DatabaseReader,
  deploymentId: string,
  { state, matchingIds }: { state: 'open' | 'closed'; matchingIds?: ReadonlySet<string> },
  offset = 0,
): Promise<TaskListPage> {
  const pendingTasks = state === 'open' ? await listPendingTasks(reader, deploymentId) : [];
  const leadingTasks = [...pendingTasks.filter(({ missingCount }) => missingCount > 0), ...pendingTasks];
  const rows = await selectTasks(reader, deploymentId, state)
    .select('id')
    .limit(matchingIds ? -1 : offset + PAGE_SIZE + 1)
    .execute();
  const taskIds = [
    ...new Set([...leadingTasks.map(({ task }) => task.id), ...rows.map(({ id }) => id)]),
  ].filter((id) => matchingIds?.has(id) ?? true);
  const pageIds = taskIds.slice(offset, offset + PAGE_SIZE);
  const tasks = (await getTasks(reader, deploymentId, pageIds)).sort(
    (first, second) => pageIds.indexOf(first.id) - pageIds.indexOf(second.id),
  );
  const { taskCount } = await reader
    .selectFrom('tasks')
    .select(({ fn }) => fn.countAll<number>().as('taskCount'))
    .where('deployment_id', '=', deploymentId)
    .executeTakeFirstOrThrow();
  return {
    items: await summarizeTasks(reader, deploymentId, tasks, pendingTasks),
    nextCursor: offset + PAGE_SIZE < taskIds.length ? offset + PAGE_SIZE : null,
    taskCount,
    hiddenCount: matchingIds ? matchingIds.size - taskIds.length : 0,
  };
}
