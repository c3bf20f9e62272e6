import type { Task } from '../../domain/entities/task';
import { listAssignments } from '../../domain/history/assignments';
import { HistoryDraft } from '../../domain/history/history-draft';
import { roundUpWithinMinute } from '../../domain/history/resolve-backdated-change';
import { taskCancellationSchema, taskCompletionSchema } from '../../domain/tasks/task-schemas';
import { getLaterTimestamp, type Timestamp } from '../../domain/time/timestamp';
import type { ChangeTime } from '../../domain/units/change-times';
import { type CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { loadTaskUnits } from '../history/load-draft';
import type { BlockerErrorOptions } from '../history/resolve-draft';
import { findDatedUnit } from '../units/dated-units';
import { toEntryTime } from '../units/unit-entries';
import { addReleases } from './assignment-facts';
import { appendTaskEntry, getOpenTask, resolveTaskChangeTime } from './task-entries';

interface TaskClosing extends BlockerErrorOptions {
  state: 'done' | 'cancelled';
  rest_period_min?: number | null;
  is_back?: boolean;
  reason?: string | null;
}

/** Closes an open `task` inside another command, and returns the units that were on it then to their previous status. */
export async function appendTaskClosingEntry(
  scope: CommandScope,
  task: Task,
  time: ChangeTime,
  { state, rest_period_min, is_back, reason, ...errorOptions }: TaskClosing,
): Promise<void> {
  const draft = new HistoryDraft();
  draft.setTaskValues(task);
  const units = (await loadTaskUnits(scope, draft, task.id))
    .filter(({ history }) =>
      listAssignments(history).some(
        ({ taskId, end }) => taskId === task.id && (!end || end.fact.timeMs > Date.parse(time.occurredAt)),
      ),
    )
    .flatMap((unit) => findDatedUnit(unit, time, task) ?? [])
    .filter((unit) => unit.state.task_id === task.id);
  addReleases(scope, units, { task_id: task.id, rest_period_min, is_back, is_task_end: true });
  const closedAt = roundUpWithinMinute(
    time.occurredAt,
    units.map((unit) => unit.time),
  );
  draft.setTaskValues(task, {
    state,
    done_at: getLaterTimestamp(closedAt, task.created_at),
    ...(rest_period_min && { rest_period_min }),
  });
  const type = state === 'done' ? 'task_completed' : 'task_cancelled';
  await appendTaskEntry(scope, draft, task, { type, text: reason, ...toEntryTime(time), ...errorOptions });
}

async function closeTask(
  scope: CommandScope,
  { task_id, occurred_at, ...closing }: TaskClosing & { task_id: string; occurred_at?: Timestamp | null },
): Promise<void> {
  const task = await getOpenTask(scope, task_id);
  await appendTaskClosingEntry(scope, task, await resolveTaskChangeTime(scope, task, occurred_at), closing);
}

export const completeTask = defineCommand({
  inputSchema: taskCompletionSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand: (scope, input) => closeTask(scope, { ...input, state: 'done' }),
});

export const cancelTask = defineCommand({
  inputSchema: taskCancellationSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand: (scope, input) => closeTask(scope, { ...input, state: 'cancelled' }),
});
