import type { Task } from '../../domain/entities/task';
import { listAssignments } from '../../domain/history/assignments';
import { HistoryDraft, type UnitDraft } from '../../domain/history/history-draft';
import { createFieldError } from '../../domain/input/parse-input';
import { assignmentSchema, reliefSchema, unitReleaseSchema } from '../../domain/tasks/task-schemas';
import { MINUTE_MS, toTimestamp } from '../../domain/time/timestamp';
import type { ChangeTime } from '../../domain/units/change-times';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import type { CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { loadUnit, loadUnits } from '../history/load-draft';
import { addDatedFact, findDatedUnit, getDatedUnit, type DatedUnit } from '../units/dated-units';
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
function takeBackUnits(
  scope: CommandScope,
  unitIds: readonly string[],
  time: ChangeTime,
  restPeriodMin?: number | null,
): Promise<void> {
  return appendUnitEntries(scope, unitIds, { type: 'unit_status_changed', ...toEntryTime(time) }, (units) => {
    for (const datedUnit of units.flatMap((unit) => findDatedUnit(unit, time) ?? [])) {
      const { unit, state } = datedUnit;
      if (state.task_id) throw createUnitError('unit_already_assigned', unit);
      if (state.status !== 'deployed') continue;
      const rest_until = restPeriodMin
        ? toTimestamp(Date.parse(datedUnit.time) + restPeriodMin * MINUTE_MS)
        : undefined;
      addDatedFact(datedUnit, 'status', { status: 'resting', rest_until });
    }
  });
}

/** Null if the unit had already left the task. A repeated release counts only if it `addsDetails` to the first. */
function findReleasedUnit(
  unit: UnitDraft,
  task: Task,
  time: ChangeTime,
  addsDetails: boolean,
): DatedUnit | null {
  const datedUnit = findDatedUnit(unit, time, task);
  const start = listAssignments(unit.history).find(({ taskId }) => taskId === task.id)?.start;
  if (!start) throw createUnitError('unit_not_assigned', unit);
  if (datedUnit && Date.parse(datedUnit.time) < Date.parse(start.time)) {
    const parameters = { seq: start.fact.seq, time: start.time, unit_number: unit.row.unit_number };
    throw createFieldError('occurred_at', 'time_before_last_change', parameters);
  }
  return datedUnit?.state.task_id === task.id || (addsDetails && datedUnit?.state.endedTaskId === task.id)
    ? datedUnit
    : null;
}

/**
 * Returns units to their previous status. The task stays open, also with no unit left. A unit that is released twice,
 * or whose task was closed meanwhile, keeps the earlier time.
 */
export const releaseUnits = defineCommand({
  inputSchema: unitReleaseSchema,
  scope: 'deployment',
  accessLevel: 'terminal',
  async handleCommand(scope, { task_id, unit_ids, occurred_at, rest_period_min, is_back }) {
    if (!task_id)
      return takeBackUnits(scope, unit_ids, resolveChangeTime(scope, occurred_at), rest_period_min);
    const task = await getTask(scope.transaction, scope.deploymentId, task_id);
    const time = await resolveTaskChangeTime(scope, task, occurred_at);
    const draft = new HistoryDraft();
    draft.setTaskValues(task);
    const units = (await loadUnits(scope, draft, unit_ids)).flatMap(
      (unit) =>
        findReleasedUnit(
          unit,
          task,
          time,
          !!rest_period_min || (!!is_back && unit.row.status === 'deployed'),
        ) ?? [],
    );
    if (units.length === 0) return;
    addReleases(scope, units, { task_id, rest_period_min, is_back });
    await appendTaskEntry(scope, draft, task, { type: 'task_units_released', ...toEntryTime(time) });
  },
});

/** Sends units to the task of a deployed unit. That one stays out until it is released, and causes no further alert. */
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
