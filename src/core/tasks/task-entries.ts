import type { Task } from '../../domain/entities/task';
import { AppError } from '../../domain/errors/app-error';
import type { HistoryDraft } from '../../domain/history/history-draft';
import type { Timestamp } from '../../domain/time/timestamp';
import { assertNotBefore, type ChangeTime } from '../../domain/units/change-times';
import { formatTaskLabel, type TaskEventType } from '../../i18n/format-task-label';
import type { CommandScope } from '../commands/command-transaction';
import { appendDraftEntry, type DraftEntry } from '../history/append-draft-entry';
import { findLastChangeSeq } from '../history/read-entity-changes';
import { resolveChangeTime } from '../units/unit-entries';
import { getTask } from './task-queries';

export function createTaskClosedError({ task_number, state }: Task): AppError {
  return new AppError('task_closed', `task_number=${task_number} has state=${state}`);
}

export async function getOpenTask(
  { transaction, deploymentId }: CommandScope,
  taskId: string,
): Promise<Task> {
  const task = await getTask(transaction, deploymentId, taskId);
  if (task.state !== 'open') throw createTaskClosedError(task);
  return task;
}

/** Throws `time_before_task` for a time before the task was issued. */
export async function resolveTaskChangeTime(
  scope: CommandScope,
  task: Task,
  statedTime: Timestamp | null | undefined,
): Promise<ChangeTime> {
  const time = resolveChangeTime(scope, statedTime);
  if (Date.parse(time.occurredAt) >= Date.parse(task.created_at)) return time;
  const seq = await findLastChangeSeq(scope.transaction, scope.deploymentId, task.id, ['created_at']);
  assertNotBefore(time, { time: task.created_at, code: 'time_before_task', parameters: { seq } });
  return time;
}

interface TaskEntry extends Omit<DraftEntry, 'subject' | 'event'> {
  type: Exclude<TaskEventType, 'units_returned'>;
  /** Replaces `type` in the subject. */
  subjectType?: TaskEventType;
}

/** One entry holds the change of the task and the facts of its units. */
export function appendTaskEntry(
  scope: CommandScope,
  draft: HistoryDraft,
  task: Task,
  { type, subjectType = type, ...entry }: TaskEntry,
): Promise<void> {
  const subject = formatTaskLabel(task, scope.language, subjectType);
  return appendDraftEntry(scope, draft, { ...entry, subject, subjectTaskId: task.id, event: { type } });
}
