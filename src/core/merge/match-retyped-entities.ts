import type { Task, TaskFields } from '../../domain/entities/task';
import type { Unit, UnitFields } from '../../domain/entities/unit';
import { listUnitMatches, type UnitMatch } from '../../domain/identity/match-unit';
import { createUnitIndex } from '../../domain/identity/unit-match-index';
import { toCompactKey } from '../../domain/input/text';
import type { Timestamp } from '../../domain/time/timestamp';

// Users enter missing units and tasks again on the spare device, so the same one can exist in both branches.

function isBefore(start: Timestamp, end: Timestamp | null | undefined): boolean {
  return !end || Date.parse(start) < Date.parse(end);
}

export function hasOverlappingStay(first: UnitFields, second: UnitFields): boolean {
  return (
    isBefore(first.checked_in_at, second.checked_out_at) &&
    isBefore(second.checked_in_at, first.checked_out_at)
  );
}

type UnitMatcher = (
  fileUnit: UnitFields,
  isAccepted: (match: UnitMatch<Unit>) => boolean,
) => Unit | undefined;

/** Returns a function that finds the best accepted match with an overlapping stay in `units`, and each of them only once. */
export function createUnitMatcher(units: readonly Unit[]): UnitMatcher {
  const unitIndex = createUnitIndex(units, { includesResemblance: true });
  return (fileUnit, isAccepted) => {
    const unit = listUnitMatches(fileUnit, unitIndex).find(
      (match) => isAccepted(match) && hasOverlappingStay(match.unit, fileUnit),
    )?.unit;
    if (unit) unitIndex.removeUnit(unit);
    return unit;
  };
}

/** The same title, an overlapping time, and a common unit or else destination. `unit_ids` are this device's ids in both. */
export function isSameTask(task: Task, fileTask: TaskFields): boolean {
  return (
    toCompactKey(task.title) === toCompactKey(fileTask.title) &&
    isBefore(task.created_at, fileTask.done_at) &&
    isBefore(fileTask.created_at, task.done_at) &&
    (fileTask.unit_ids.length === 0
      ? toCompactKey(task.destination ?? '') === toCompactKey(fileTask.destination ?? '')
      : fileTask.unit_ids.some((unitId) => task.unit_ids.includes(unitId)))
  );
}
