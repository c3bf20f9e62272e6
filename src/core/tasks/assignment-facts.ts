import type { Task } from '../../domain/entities/task';
import { AppError } from '../../domain/errors/app-error';
import type { UnitDraft } from '../../domain/history/history-draft';
import type { FactValues } from '../../domain/history/unit-fact';
import type { ChangeTime } from '../../domain/units/change-times';
import type { CommandScope } from '../commands/command-transaction';
import {
  addDatedFact,
  confirmAvailability,
  confirmForUnits,
  getDatedUnit,
  resolveLaterFacts,
  type DatedUnit,
} from '../units/dated-units';

export function createUnitError(
  code: 'unit_already_assigned' | 'unit_not_assigned' | 'unit_not_reserved' | 'unit_not_deployed',
  { row }: UnitDraft,
): AppError {
  const { unit_number, status, task_id, reserved_task_id } = row;
  const message = `unit_number=${unit_number} has status=${status}, task_id=${task_id}, reserved_task_id=${reserved_task_id}`;
  return new AppError(code, message, { parameters: { unit_number } });
}

/** Sets `units` to Deployed, on `task` if there is one. Throws `unit_already_assigned` for a unit that is on a task. */
export function addAssignments(
  scope: CommandScope,
  units: readonly UnitDraft[],
  task: Task | undefined,
  time: ChangeTime,
): void {
  const datedUnits = units.map((unit) => getDatedUnit(unit, time, task));
  for (const { unit, state } of datedUnits)
    if (state.task_id) throw createUnitError('unit_already_assigned', unit);
  confirmAvailability(scope, datedUnits, task);
  for (const unit of datedUnits) {
    if (task) addDatedFact(unit, 'assignment', { task_id: task.id });
    else addDatedFact(unit, 'status', { status: 'deployed' });
    resolveLaterFacts(scope, unit, (state) =>
      task ? state.task_id === task.id : state.status === 'deployed',
    );
  }
}

/** Skips the units that are already on `task` or reserved for it. */
export function addReservations(
  scope: CommandScope,
  units: readonly UnitDraft[],
  task: Task,
  time: ChangeTime,
): void {
  const datedUnits = units
    .map((unit) => getDatedUnit(unit, time, task))
    .filter(({ state }) => state.task_id !== task.id && state.reserved_task_id !== task.id);
  confirmAvailability(scope, datedUnits, task, task.due_at);
  for (const unit of datedUnits) addDatedFact(unit, 'reservation', { task_id: task.id });
}

/**
 * Unless `is_back` is given, requires a confirmation for the units that would stay Deployed because they were before
 * the task.
 */
export function addReleases(
  scope: CommandScope,
  units: readonly DatedUnit[],
  {
    is_back,
    rest_period_min,
    ...values
  }: Pick<FactValues, 'task_id' | 'is_back' | 'rest_period_min' | 'is_task_end'>,
): void {
  const previouslyDeployedUnits = rest_period_min
    ? []
    : units.filter(({ state }) => state.prev_status === 'deployed');
  const isBack = is_back ?? confirmForUnits(scope, 'unit_back', previouslyDeployedUnits) === 'is_back';
  for (const unit of units)
    addDatedFact(unit, 'release', {
      ...values,
      is_back: isBack || undefined,
      rest_period_min: rest_period_min ?? undefined,
    });
}
