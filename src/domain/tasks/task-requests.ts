import type { TaskFields } from '../entities/task';
import type { ForceValues } from '../entities/unit';
import { countResources, PERSONNEL_CATEGORY } from '../units/resource-counts';
import { getStrengthTotal } from '../units/strength';
import { findVehiclePresets } from '../vehicles/vehicle-presets';

export type RequiredKind = Pick<TaskFields, 'required_category'> &
  Partial<Pick<TaskFields, 'required_vehicle_type'>>;
export type Requirement = RequiredKind & Pick<TaskFields, 'required_count'>;

/** The unit's vehicles of the required type in any spelling, or without a type, its resources of the category. */
export function countMatchingResources(
  unit: ForceValues,
  { required_category, required_vehicle_type }: RequiredKind,
): number {
  if (!required_category) return 0;
  if (!required_vehicle_type) return countResources(unit, required_category);
  const requiredPresets = findVehiclePresets(required_vehicle_type);
  return unit.vehicles.filter(({ type }) =>
    findVehiclePresets(type).some((preset) => requiredPresets.includes(preset)),
  ).length;
}

/** A unit that was sent in place of another kind counts once, or with its persons if persons were requested. */
function countSuppliedResources(unit: ForceValues, kind: RequiredKind): number {
  if (kind.required_category === PERSONNEL_CATEGORY) return getStrengthTotal(unit);
  return countMatchingResources(unit, kind) || 1;
}

/** Whether the task states how many resources, or which, it needs. */
export function hasRequirement({ required_count, required_category }: Requirement): boolean {
  return !!(required_count || required_category);
}

/** Above 0 for an open task that is a request. `units` are reserved for it or were ever dispatched to it, each once. */
export function countMissingResources(requirement: Requirement, units: readonly ForceValues[]): number {
  const suppliedCount = units.reduce((sum, unit) => sum + countSuppliedResources(unit, requirement), 0);
  return Math.max(0, (requirement.required_count ?? 1) - suppliedCount);
}
