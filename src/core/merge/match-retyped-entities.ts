import { isSameUnit, listIdentityKeys } from '../../domain/announced-units/announced-unit-identity';
import { listEquivalentKeys } from '../../domain/check-in/callsign-designators';
import type { Task, TaskFields } from '../../domain/entities/task';
import type { Unit, UnitFields } from '../../domain/entities/unit';
import { toCompactKey } from '../../domain/input/text';
import type { Organization } from '../../domain/organizations/organization';
import type { Timestamp } from '../../domain/time/timestamp';

// Users enter missing units and tasks again on the spare device, so the same one can exist in both branches.

function isBefore(start: Timestamp, end: Timestamp | null | undefined): boolean {
  return !end || Date.parse(start) < Date.parse(end);
}

/** Returns a function that finds the same unit with an overlapping stay in `units`, and each of them only once. */
export function createUnitMatcher(
  units: readonly Unit[],
  organizations: readonly Organization[],
): (fileUnit: UnitFields) => Unit | undefined {
  const unmatchedUnits = new Set(units.filter(({ voided_at }) => !voided_at));
  const unitsByKey = new Map<string, Unit[]>();
  for (const unit of unmatchedUnits)
    for (const key of listIdentityKeys(unit)) unitsByKey.set(key, [...(unitsByKey.get(key) ?? []), unit]);
  return (fileUnit) =>
    listIdentityKeys(fileUnit)
      .flatMap(listEquivalentKeys)
      .flatMap((key) => unitsByKey.get(key) ?? [])
      .find(
        (unit) =>
          isBefore(unit.checked_in_at, fileUnit.checked_out_at) &&
          isBefore(fileUnit.checked_in_at, unit.checked_out_at) &&
          isSameUnit(unit, fileUnit, organizations) &&
          unmatchedUnits.delete(unit),
      );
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
