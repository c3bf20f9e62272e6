import { createIdentityIndex, isSameUnit } from '../../domain/announced-units/announced-unit-identity';
import { toPlateKey } from '../../domain/check-in/duplicate-keys';
import type { Task, TaskFields } from '../../domain/entities/task';
import type { Unit, UnitFields } from '../../domain/entities/unit';
import { toCompactKey } from '../../domain/input/text';
import type { Organization } from '../../domain/organizations/organization';
import type { Timestamp } from '../../domain/time/timestamp';
import { getStrengthTotal } from '../../domain/units/strength';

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

/** Returns a function that finds the same unit with an overlapping stay in `units`, and each of them only once. */
export function createUnitMatcher(
  units: readonly Unit[],
  organizations: readonly Organization[],
): (fileUnit: UnitFields) => Unit | undefined {
  const unmatchedUnits = new Set(units);
  const identityIndex = createIdentityIndex<Unit>();
  for (const unit of units) identityIndex.addUnit(unit);
  return (fileUnit) =>
    identityIndex
      .listCandidates(fileUnit)
      .find(
        (unit) =>
          hasOverlappingStay(unit, fileUnit) &&
          isSameUnit(unit, fileUnit, organizations) &&
          unmatchedUnits.delete(unit),
      );
}

function toSimilarityKey(unit: UnitFields): string {
  return [
    getStrengthTotal(unit),
    ...unit.vehicles.map(({ type }) => toCompactKey(type)).filter(Boolean),
  ].join();
}

function hasPlate({ vehicles }: UnitFields): boolean {
  return vehicles.some(({ plate }) => toPlateKey(plate));
}

/** Whether the two may be one unit: they agree, but have neither two callsigns nor two plates to compare. */
export function isSimilarUnit(unit: Unit, fileUnit: UnitFields): boolean {
  return (
    !(unit.callsign && fileUnit.callsign) &&
    (unit.org_id === fileUnit.org_id || unit.org_name === fileUnit.org_name) &&
    !(hasPlate(unit) && hasPlate(fileUnit)) &&
    hasOverlappingStay(unit, fileUnit) &&
    toSimilarityKey(unit) === toSimilarityKey(fileUnit)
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
