import type { TaskDeadline } from '../../domain/alerts/deadlines';
import { CATEGORY_KEY_PREFIX } from '../../domain/units/unit-index';
import type { DatabaseReader } from '../database/schema';
import { listPendingTasks, type PendingTask } from '../tasks/pending-tasks';

/** Pairs each free unit with the most urgent request for its category, from the end of its rest period. */
async function listRequestMatches(
  reader: DatabaseReader,
  deploymentId: string,
  pendingTasks: readonly PendingTask[],
): Promise<TaskDeadline[]> {
  const tasksByKey = new Map<string, TaskDeadline['task']>();
  for (const { task, missingCount } of [...pendingTasks].reverse()) {
    if (missingCount > 0 && task.required_category)
      tasksByKey.set(CATEGORY_KEY_PREFIX + task.required_category, { id: task.id, title: task.title });
  }
  if (tasksByKey.size === 0) return [];
  const rows = await reader
    .selectFrom('unit_keys')
    .innerJoin('units', 'units.id', 'unit_keys.unit_id')
    .select(['key', 'unit_number', 'status_since', 'rest_until'])
    .where('unit_keys.deployment_id', '=', deploymentId)
    .where('key', 'in', [...tasksByKey.keys()])
    .where('status', '=', 'resting')
    .where('reserved_task_id', 'is', null)
    .execute();
  return rows.flatMap(({ key, unit_number, status_since, rest_until }) => {
    const task = tasksByKey.get(key);
    const dueMs = rest_until ? Date.parse(rest_until) : 0;
    return task
      ? { kind: 'request_match', task, dueMs, id: `${task.id} ${unit_number} ${status_since}` }
      : [];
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
