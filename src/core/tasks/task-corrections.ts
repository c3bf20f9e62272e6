import type { Task } from '../../domain/entities/task';
import { listAssignments } from '../../domain/history/assignments';
import { HistoryDraft, type UnitDraft } from '../../domain/history/history-draft';
import { roundUpWithinMinute } from '../../domain/history/resolve-backdated-change';
import type { UnitFact } from '../../domain/history/unit-fact';
import { createFieldError } from '../../domain/input/parse-input';
import { pickChangedValues } from '../../domain/log/logged-fields';
import { taskIdSchema, taskTimesSchema } from '../../domain/tasks/task-schemas';
import { resolveEventTime } from '../../domain/time/event-time';
import type { Timestamp } from '../../domain/time/timestamp';
import type { CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { correctTypedTime } from '../history/correct-typed-time';
import { loadTaskUnits } from '../history/load-draft';
import { confirmForUnits } from '../units/dated-units';
import { describeTaskEdit } from './describe-task';
import { appendTaskEntry } from './task-entries';
import { getTask } from './task-queries';

function listTaskEnds(unit: UnitDraft, taskId: string): { unit: UnitDraft; fact: UnitFact }[] {
  return listAssignments(unit.history).flatMap(({ taskId: id, end }) =>
    id === taskId && end?.fact.value.is_task_end ? { unit, fact: end.fact } : [],
  );
}

/** Reopens a completed or cancelled task. `reopened_task_units` decides whether its released units remain assigned. */
export const reopenTask = defineCommand({
  inputSchema: taskIdSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand(scope, { task_id }) {
    const task = await getTask(scope.transaction, scope.deploymentId, task_id);
    if (task.state === 'open') return;
    const draft = new HistoryDraft();
    draft.setTaskValues(task, { state: 'open', done_at: null, rest_period_min: null });
    const taskEnds = (await loadTaskUnits(scope, draft, task_id)).flatMap((unit) =>
      listTaskEnds(unit, task_id),
    );
    if (confirmForUnits(scope, 'reopened_task_units', taskEnds) === 'stay_released')
      for (const { unit, fact } of taskEnds) unit.correctFact(fact, { field_values: { is_task_end: false } });
    await appendTaskEntry(scope, draft, task, { type: 'task_reopened' });
  },
});

async function appendTaskTimesEntry(
  scope: CommandScope,
  task: Task,
  times: Partial<Record<'created_at' | 'done_at', Timestamp | null>>,
): Promise<void> {
  if (times.done_at && !task.done_at) throw createFieldError('done_at', 'task_not_closed');
  const resolveTime = (field: keyof typeof times, earlierTimes: readonly Timestamp[]): Timestamp =>
    roundUpWithinMinute(resolveEventTime(times[field], scope.now, field), earlierTimes);
  const created_at = times.created_at ? resolveTime('created_at', [task.created_at]) : task.created_at;
  const done_at =
    times.done_at && task.done_at ? resolveTime('done_at', [created_at, task.done_at]) : task.done_at;
  const values = pickChangedValues(task, { created_at, done_at });
  const [fieldPath] = Object.keys(values);
  if (!fieldPath) return;
  if (done_at && Date.parse(done_at) < Date.parse(created_at))
    throw createFieldError(fieldPath, 'task_ends_before_start');

  const draft = new HistoryDraft();
  draft.setTaskValues(task, values);
  for (const unit of values.created_at ? await loadTaskUnits(scope, draft, task.id) : []) {
    const fact = unit.history.facts.find(
      ({ attribute, value }) => attribute === 'assignment' && value.task_id === task.id,
    );
    if (fact && roundUpWithinMinute(task.created_at, [fact.valid_from]) === fact.valid_from)
      await correctTypedTime(scope, unit, fact, created_at, 'created_at');
  }
  const text = describeTaskEdit(task, { ...task, ...values }, scope.language);
  await appendTaskEntry(scope, draft, task, { type: 'task_times_corrected', text, fieldPath });
}

/** The assignments that began with the task, and those that ended with it, are shifted with it. */
export const correctTaskTimes = defineCommand({
  inputSchema: taskTimesSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand: async (scope, { task_id, ...times }) =>
    appendTaskTimesEntry(scope, await getTask(scope.transaction, scope.deploymentId, task_id), times),
});
