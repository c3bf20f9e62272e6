import type * as z from 'zod';
import type { Task } from '../../domain/entities/task';
import type { AppError } from '../../domain/errors/app-error';
import { listAssignments } from '../../domain/history/assignments';
import { HistoryDraft } from '../../domain/history/history-draft';
import { createFieldError } from '../../domain/input/parse-input';
import { assignmentSchema, reliefSchema, unitReleaseSchema } from '../../domain/tasks/task-schemas';
import { MINUTE_MS, toTimestamp } from '../../domain/time/timestamp';
import type { ChangeTime } from '../../domain/units/change-times';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import type { CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { loadUnit, loadUnits } from '../history/load-draft';
import { addDatedFact, getDatedUnit, selectApplicableUnits, type DatedUnit } from '../units/dated-units';
import { appendUnitEntries, appendUnitEntry, resolveChangeTime, toEntryTime } from '../units/unit-entries';
import { addAssignments, addReleases, createUnitError } from './assignment-facts';
import { describeTaskEdit } from './describe-task';
import { appendTaskEntry, getOpenTask, resolveTaskChangeTime } from './task-entries';
import { getTask } from './task-queries';

/** Adds units to an open task and sets them to Deployed. */
export const assignUnits = defineCommand({
  inputSchema: assignmentSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand(scope, { task_id, unit_ids, occurred_at }) {
    const task = await getOpenTask(scope, task_id);
    const time = await resolveTaskChangeTime(scope, task, occurred_at);
    const draft = new HistoryDraft();
    draft.setTaskValues(task);
    addAssignments(scope, await loadUnits(scope, draft, unit_ids), task, time);
    await appendTaskEntry(scope, draft, task, { type: 'task_units_assigned', ...toEntryTime(time) });
  },
});

/** Skips a unit that is no longer Deployed. */
function releaseUnitsWithoutTask(
  scope: CommandScope,
  unitIds: readonly string[],
  time: ChangeTime,
  restPeriodMin?: number | null,
): Promise<void> {
  return appendUnitEntries(scope, unitIds, { type: 'unit_status_changed', ...toEntryTime(time) }, (units) => {
    const datedUnits = selectApplicableUnits(scope, units, { time }, ({ unit, state }) =>
      state.task_id ? createUnitError('unit_already_assigned', unit) : null,
    );
    for (const datedUnit of datedUnits.filter(({ state }) => state.status === 'deployed')) {
      const rest_until = restPeriodMin
        ? toTimestamp(Date.parse(datedUnit.time) + restPeriodMin * MINUTE_MS)
        : undefined;
      addDatedFact(datedUnit, 'status', { status: 'resting', rest_until });
    }
  });
}

/** Null if the unit was on `task`, or had already been released from it. */
function findReleaseError({ unit, time, state }: DatedUnit, task: Task): AppError | null {
  const start = listAssignments(unit.history).find(({ taskId }) => taskId === task.id)?.start;
  if (start && Date.parse(time) < Date.parse(start.time)) {
    const parameters = { seq: start.fact.seq, time: start.time, unit_number: unit.row.unit_number };
    return createFieldError('occurred_at', 'time_before_last_change', parameters);
  }
  const isDeployedElsewhere = state.status === 'deployed' && (state.task_id ?? state.endedTaskId) !== task.id;
  return !start || isDeployedElsewhere ? createUnitError('unit_not_assigned', unit) : null;
}

/** `releaseUnits` inside another command. A repeated release counts only if it adds a rest period or `is_back`. */
export async function appendReleaseEntries(
  scope: CommandScope,
  { task_id, unit_ids, occurred_at, rest_period_min, is_back }: z.output<typeof unitReleaseSchema>,
): Promise<void> {
  if (!task_id)
    return releaseUnitsWithoutTask(scope, unit_ids, resolveChangeTime(scope, occurred_at), rest_period_min);
  const task = await getTask(scope.transaction, scope.deploymentId, task_id);
  const time = await resolveTaskChangeTime(scope, task, occurred_at);
  const draft = new HistoryDraft();
  draft.setTaskValues(task);
  const addsDetails = ({ state }: DatedUnit): boolean =>
    state.endedTaskId === task_id && (!!rest_period_min || (!!is_back && state.status === 'deployed'));
  const units = selectApplicableUnits(
    scope,
    await loadUnits(scope, draft, unit_ids),
    { time, task },
    (unit) => findReleaseError(unit, task),
  ).filter((unit) => unit.state.task_id === task_id || addsDetails(unit));
  if (units.length === 0) return;
  addReleases(scope, units, { task_id, rest_period_min, is_back });
  await appendTaskEntry(scope, draft, task, {
    type: 'task_units_released',
    subjectType: is_back ? 'units_returned' : undefined,
    ...toEntryTime(time),
  });
}

/**
 * Returns units to their previous status. The task stays open, also with no unit left. A unit that is released twice,
 * or whose task was closed meanwhile, keeps the earlier time.
 */
export const releaseUnits = defineCommand({
  inputSchema: unitReleaseSchema,
  scope: 'deployment',
  accessLevel: 'terminal',
  handleCommand: appendReleaseEntries,
});

/**
 * Sends units to the task of a deployed unit. That unit remains Deployed until it is released, and causes no further
 * alert.
 */
export const relieveUnit = defineCommand({
  inputSchema: reliefSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand(scope, { unit_id, relief_unit_ids, planned_end_at, occurred_at }) {
    if (relief_unit_ids.includes(unit_id)) throw createFieldError('relief_unit_ids', 'value_invalid');
    const time = resolveChangeTime(scope, occurred_at);
    const draft = new HistoryDraft();
    const relievedUnit = getDatedUnit(await loadUnit(scope, draft, unit_id), time);
    const { unit, state } = relievedUnit;
    if (state.status !== 'deployed') throw createUnitError('unit_not_deployed', unit);
    addDatedFact(relievedUnit, 'relief');
    const storedTask = state.task_id ? await getOpenTask(scope, state.task_id) : undefined;
    if (storedTask) draft.setTaskValues(storedTask, planned_end_at ? { planned_end_at } : {});
    const task = draft.findTask(state.task_id);
    addAssignments(scope, await loadUnits(scope, draft, relief_unit_ids), task, time);
    await appendUnitEntry(scope, draft, [unit], {
      type: 'unit_relieved',
      text: storedTask && task && describeTaskEdit(storedTask, task, scope.language),
      getRemark: (changedUnit) =>
        changedUnit === unit ? unitLogMessages[scope.language].beingRelieved : null,
      ...toEntryTime(time),
    });
  },
});
