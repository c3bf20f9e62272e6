import { sql, type SelectQueryBuilder } from 'kysely';
import type { Task } from '../../domain/entities/task';
import { AppError } from '../../domain/errors/app-error';
import { toTask } from '../database/row-mappers';
import type { DatabaseReader, DatabaseSchema } from '../database/schema';

interface TaskListOptions {
  /** `open` sorts by priority, then oldest first; `closed` lists the last closed first; `all` sorts by number. */
  state: 'open' | 'closed' | 'all';
  offset?: number;
  /** Defaults to no limit. */
  limit?: number;
}

const TASK_STATES = {
  open: ['open'],
  closed: ['done', 'cancelled'],
  all: ['open', 'done', 'cancelled'],
} as const;

const SORT_EXPRESSIONS = {
  open: sql`priority != 'high', priority != 'medium', task_number`,
  closed: sql`unixepoch(done_at) DESC, task_number DESC`,
  all: sql`task_number`,
};

export function selectTasks(
  reader: DatabaseReader,
  deploymentId: string,
  state: TaskListOptions['state'],
): SelectQueryBuilder<DatabaseSchema, 'tasks', object> {
  return reader
    .selectFrom('tasks')
    .where('deployment_id', '=', deploymentId)
    .where('state', 'in', TASK_STATES[state])
    .orderBy(SORT_EXPRESSIONS[state]);
}

export async function listTasks(
  reader: DatabaseReader,
  deploymentId: string,
  { state, offset = 0, limit = -1 }: TaskListOptions,
): Promise<Task[]> {
  const rows = await selectTasks(reader, deploymentId, state)
    .selectAll()
    .limit(limit)
    .offset(offset)
    .execute();
  return rows.map(toTask);
}

/** Skips ids that the deployment does not have. */
export async function getTasks(
  reader: DatabaseReader,
  deploymentId: string,
  taskIds: readonly string[],
): Promise<Task[]> {
  if (taskIds.length === 0) return [];
  const rows = await reader.selectFrom('tasks').selectAll().where('id', 'in', taskIds).execute();
  return rows.filter((row) => row.deployment_id === deploymentId).map(toTask);
}

export async function getTask(reader: DatabaseReader, deploymentId: string, taskId: string): Promise<Task> {
  const [task] = await getTasks(reader, deploymentId, [taskId]);
  if (!task) throw new AppError('not_found', `No task with id=${taskId} in deployment_id=${deploymentId}`);
  return task;
}

export async function countOpenTasks(reader: DatabaseReader, deploymentId: string): Promise<number> {
  const { taskCount } = await reader
    .selectFrom('tasks')
    .select(({ fn }) => fn.countAll<number>().as('taskCount'))
    .where('deployment_id', '=', deploymentId)
    .where('state', '=', 'open')
    .executeTakeFirstOrThrow();
  return taskCount;
}
