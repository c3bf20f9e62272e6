import { listDueAlerts } from '../../domain/alerts/active-alerts';
import type { TaskAlertKind } from '../../domain/alerts/deadlines';
import type { Task } from '../../domain/entities/task';
import type { Unit } from '../../domain/entities/unit';
import { toUnit } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';
import { listPendingTasks } from '../tasks/pending-tasks';
import { summarizeTasks } from '../tasks/read-task-list-page';
import { getTasks } from '../tasks/task-queries';
import type { TaskSummary } from '../tasks/task-units';
import { listDeadlines } from './list-deadlines';

/** The units that the relief alert counts, the longest due first. */
export async function listDueReliefs(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
): Promise<{ unit: Unit; task?: Task }[]> {
  const { unitDueMs = [], unitNumbers = [] } =
    (await listDeadlines(reader, now)).find((deadlines) => deadlines.deploymentId === deploymentId) ?? {};
  const dueNumbers = unitNumbers.slice(0, unitDueMs.filter((dueMs) => dueMs <= now.getTime()).length);
  const rows = await reader
    .selectFrom('units')
    .selectAll()
    .where('deployment_id', '=', deploymentId)
    .where('unit_number', 'in', dueNumbers)
    .execute();
  const tasks = await getTasks(
    reader,
    deploymentId,
    rows.flatMap(({ task_id }) => task_id ?? []),
  );
  const tasksById = new Map<string | null, Task>(tasks.map((task) => [task.id, task]));
  const itemsByNumber = new Map(
    rows.map((row) => [row.unit_number, { unit: toUnit(row), task: tasksById.get(row.task_id) }]),
  );
  return dueNumbers.flatMap((unitNumber) => itemsByNumber.get(unitNumber) ?? []);
}

/** The tasks that the alert of `kind` counts, the most urgent first. */
export async function listDueTasks(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
  kind: TaskAlertKind,
): Promise<TaskSummary[]> {
  const alert = listDueAlerts(await listDeadlines(reader, now), now).find(
    (candidate) => candidate.deploymentId === deploymentId && candidate.kind === kind,
  );
  const taskIds = new Set(alert?.tasks.map(({ id }) => id));
  const pendingTasks = (await listPendingTasks(reader, deploymentId)).filter(({ task }) =>
    taskIds.has(task.id),
  );
  return summarizeTasks(
    reader,
    deploymentId,
    pendingTasks.map(({ task }) => task),
    pendingTasks,
  );
}
