import type { TaskDeadline } from '../../domain/alerts/deadlines';
import { countMatchingResources } from '../../domain/tasks/task-requests';
import { CATEGORY_KEY_PREFIX } from '../../domain/units/unit-index';
import type { DatabaseReader } from '../database/schema';
import { listPendingTasks, type PendingTask } from '../tasks/pending-tasks';

/** Pairs each free unit with the most urgent request that it matches, from the end of its rest period. */
async function listRequestMatches(
  reader: DatabaseReader,
  deploymentId: string,
  pendingTasks: readonly PendingTask[],
): Promise<TaskDeadline[]> {
  const tasks = pendingTasks.flatMap(({ task, missingCount }) =>
    missingCount > 0 && task.required_category ? task : [],
  );
  if (tasks.length === 0) return [];
  const rows = await reader
    .selectFrom('units')
    .select(['unit_number', 'status_since', 'rest_until', 'vehicles', 'leaders', 'subleaders', 'crew'])
    .where('id', 'in', (eb) =>
      eb
        .selectFrom('unit_keys')
        .select('unit_id')
        .where('unit_keys.deployment_id', '=', deploymentId)
        .where('key', 'in', [...new Set(tasks.map((task) => CATEGORY_KEY_PREFIX + task.required_category))]),
    )
    .where('status', '=', 'resting')
    .where('reserved_task_id', 'is', null)
    .execute();
  return rows.flatMap(({ unit_number, status_since, rest_until, vehicles, ...strength }) => {
    const force = { ...strength, vehicles: JSON.parse(vehicles) };
    const task = tasks.find((request) => countMatchingResources(force, request) > 0);
    if (!task) return [];
    return {
      kind: 'request_match',
      task: { id: task.id, title: task.title },
      dueMs: rest_until ? Date.parse(rest_until) : 0,
      id: `${task.id} ${unit_number} ${status_since}`,
    };
  });
}

/** A task with reserved units alerts as a departure, and once they have left, as a request if it still lacks units. */
export async function listTaskDeadlines(
  reader: DatabaseReader,
  deploymentId: string,
): Promise<TaskDeadline[]> {
  const pendingTasks = await listPendingTasks(reader, deploymentId);
  const deadlines = pendingTasks.flatMap<TaskDeadline>(({ task: { id, title, due_at }, reservedUnits }) => {
    const kind = reservedUnits.length > 0 ? 'departure' : 'request';
    return due_at ? { kind, task: { id, title }, dueMs: Date.parse(due_at), id: `${id} ${due_at}` } : [];
  });
  return [...deadlines, ...(await listRequestMatches(reader, deploymentId, pendingTasks))];
}
