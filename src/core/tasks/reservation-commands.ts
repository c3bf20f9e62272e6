import type { Task } from '../../domain/entities/task';
import { listAssignments } from '../../domain/history/assignments';
import { HistoryDraft } from '../../domain/history/history-draft';
import { assignmentSchema, dispatchSchema } from '../../domain/tasks/task-schemas';
import { unitSelectionSchema } from '../../domain/units/unit-schemas';
import { defineCommand } from '../commands/define-command';
import { loadTaskUnits, loadUnits } from '../history/load-draft';
import {
  addDatedFact,
  confirmAvailability,
  confirmForUnits,
  getDatedUnit,
  selectApplicableUnits,
  type DatedUnit,
} from '../units/dated-units';
import { appendUnitEntries, resolveChangeTime, toEntryTime } from '../units/unit-entries';
import { addReservations, createUnitError } from './assignment-facts';
import { appendTaskEntry, createTaskClosedError, getOpenTask, resolveTaskChangeTime } from './task-entries';
import { getTask } from './task-queries';

/** Changes no status and starts no timer. A unit has one reservation, also while it is assigned to another task. */
export const reserveUnits = defineCommand({
  inputSchema: assignmentSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand(scope, { task_id, unit_ids, occurred_at }) {
    const task = await getOpenTask(scope, task_id);
    const time = await resolveTaskChangeTime(scope, task, occurred_at);
    const draft = new HistoryDraft();
    addReservations(scope, await loadUnits(scope, draft, unit_ids), task, time);
    await appendTaskEntry(scope, draft, task, { type: 'task_units_reserved', ...toEntryTime(time) });
  },
});

/** Skips the units that have no reservation. */
export const cancelReservations = defineCommand({
  inputSchema: unitSelectionSchema.pick({ unit_ids: true }),
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand: (scope, { unit_ids }) =>
    appendUnitEntries(scope, unit_ids, { type: 'reservations_cancelled' }, (units) => {
      for (const unit of units.filter(({ row }) => row.reserved_task_id))
        addDatedFact(getDatedUnit(unit, resolveChangeTime(scope, null)), 'reservation', { task_id: null });
    }),
});

/** A reservation or assignment that was recorded only later counts too. */
function isReservedOrAssigned({ unit, time, state }: DatedUnit, task: Task): boolean {
  return (
    [state.task_id, state.reserved_task_id, unit.row.reserved_task_id].includes(task.id) ||
    listAssignments(unit.history).some(
      ({ taskId, start }) => taskId === task.id && Date.parse(start.time) > Date.parse(time),
    )
  );
}

/** Turns reservations into assignments. A unit that is sent twice keeps the earlier time. */
export const dispatchUnits = defineCommand({
  inputSchema: dispatchSchema,
  scope: 'deployment',
  accessLevel: 'terminal',
  async handleCommand(scope, { task_id, unit_ids, occurred_at }) {
    const task = await getTask(scope.transaction, scope.deploymentId, task_id);
    const time = await resolveTaskChangeTime(scope, task, occurred_at);
    if (task.done_at && (!occurred_at || Date.parse(time.occurredAt) >= Date.parse(task.done_at)))
      throw createTaskClosedError(task);
    const draft = new HistoryDraft();
    const units = unit_ids
      ? await loadUnits(scope, draft, unit_ids)
      : (await loadTaskUnits(scope, draft, task_id)).filter(({ row }) => row.reserved_task_id === task_id);
    const datedUnits = selectApplicableUnits(scope, units, { time, task }, (datedUnit) =>
      isReservedOrAssigned(datedUnit, task) ? null : createUnitError('unit_not_reserved', datedUnit.unit),
    ).filter(({ state }) => state.task_id !== task_id);
    confirmAvailability(scope, datedUnits, task);
    confirmForUnits(
      scope,
      'unit_on_task',
      datedUnits.filter(({ state }) => state.task_id),
    );
    for (const unit of datedUnits) addDatedFact(unit, 'assignment', { task_id });
    await appendTaskEntry(scope, draft, task, { type: 'task_units_dispatched', ...toEntryTime(time) });
  },
});
