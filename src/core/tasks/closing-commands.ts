import type { Task } from '../../domain/entities/task';
import { taskCancellationSchema, taskCompletionSchema } from '../../domain/tasks/task-schemas';
import { getLaterTimestamp, type Timestamp } from '../../domain/time/timestamp';
import { assertNotBeforeStatusStart } from '../../domain/units/change-times';
import { type CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { getUnits } from '../units/get-unit';
import type { ChangeReceipt } from '../units/unit-entries';
import { appendTaskEntry, getOpenTask, resolveTaskChangeTime } from './task-entries';
import { buildReleaseUpdates } from './task-unit-updates';

interface TaskClosing {
  state: 'done' | 'cancelled';
  occurredAt: Timestamp;
  restPeriodMin?: number | null;
  reason?: string | null;
}

/**
 * Closes an open `task` inside another command, and returns its units to their previous status. Times before the
 * task's start or a unit's assignment are clamped.
 */
export async function appendTaskClosingEntry(
  scope: CommandScope,
  task: Task,
  { state, occurredAt, restPeriodMin, reason }: TaskClosing,
): Promise<ChangeReceipt> {
  const units = await getUnits(scope.transaction, scope.deploymentId, task.unit_ids);
  return appendTaskEntry(scope, {
    eventType: state === 'done' ? 'task_completed' : 'task_cancelled',
    task,
    values: { state, done_at: getLaterTimestamp(occurredAt, task.created_at) },
    occurredAt,
    text: reason,
    unitUpdates: buildReleaseUpdates(units, { occurredAt, now: scope.now }, restPeriodMin),
  });
}

async function closeTask(
  scope: CommandScope,
  taskId: string,
  statedTime: Timestamp | null | undefined,
  closing: Omit<TaskClosing, 'occurredAt'>,
): Promise<ChangeReceipt> {
  const task = await getOpenTask(scope, taskId);
  const time = resolveTaskChangeTime(scope, task, statedTime);
  const units = statedTime ? await getUnits(scope.transaction, scope.deploymentId, task.unit_ids) : [];
  for (const unit of units) assertNotBeforeStatusStart(unit, time);
  return appendTaskClosingEntry(scope, task, { ...closing, occurredAt: time.occurredAt });
}

export const completeTask = defineCommand({
  inputSchema: taskCompletionSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand: (scope, { task_id, occurred_at, rest_period_min }) =>
    closeTask(scope, task_id, occurred_at, { state: 'done', restPeriodMin: rest_period_min }),
});

export const cancelTask = defineCommand({
  inputSchema: taskCancellationSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand: (scope, { task_id, occurred_at, reason }) =>
    closeTask(scope, task_id, occurred_at, { state: 'cancelled', reason }),
});
