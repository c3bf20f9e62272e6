import type { Task } from '../../domain/entities/task';
import { parseInput } from '../../domain/input/parse-input';
import {
  taskCancellationSchema,
  taskCompletionSchema,
  type TaskCancellationInput,
  type TaskCompletionInput,
} from '../../domain/tasks/task-schemas';
import { getLaterTimestamp, type Timestamp } from '../../domain/time/timestamp';
import { assertNotBeforeStatusStart } from '../../domain/units/change-times';
import type { CoreContext } from '../context';
import { runCommand, type CommandScope } from '../database/run-command';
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

export function completeTask(
  context: CoreContext,
  deploymentId: string,
  taskId: string,
  input: TaskCompletionInput = {},
): Promise<ChangeReceipt> {
  return runCommand(context, deploymentId, (scope) => {
    const { occurred_at, rest_period_min } = parseInput(taskCompletionSchema, input);
    return closeTask(scope, taskId, occurred_at, { state: 'done', restPeriodMin: rest_period_min });
  });
}

export function cancelTask(
  context: CoreContext,
  deploymentId: string,
  taskId: string,
  input: TaskCancellationInput = {},
): Promise<ChangeReceipt> {
  return runCommand(context, deploymentId, (scope) => {
    const { occurred_at, reason } = parseInput(taskCancellationSchema, input);
    return closeTask(scope, taskId, occurred_at, { state: 'cancelled', reason });
  });
}
