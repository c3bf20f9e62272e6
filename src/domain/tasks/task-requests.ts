import type { TaskFields } from '../entities/task';
import type { ForceValues } from '../entities/unit';
import { countResources, PERSONNEL_CATEGORY } from '../units/resource-counts';
import { getStrengthTotal } from '../units/strength';

export type Requirement = Pick<TaskFields, 'required_count' | 'required_category'>;

/** A unit that was sent in place of another kind counts once, or with its persons if persons were requested. */
function countSuppliedResources(unit: ForceValues, category: string | null): number {
  if (category === PERSONNEL_CATEGORY) return getStrengthTotal(unit);
  return (category && countResources(unit, category)) || 1;
}

/** Whether the task states how many resources, or which, it needs. */
export function hasRequirement({ required_count, required_category }: Requirement): boolean {
  return !!(required_count || required_category);
}

/** Above 0 for an open task that is a request. `units` are reserved for it or were ever dispatched to it, each once. */
export function countMissingResources(
  { required_count, required_category }: Requirement,
  units: readonly ForceValues[],
): number {
  const suppliedCount = units.reduce((sum, unit) => sum + countSuppliedResources(unit, required_category), 0);
  return Math.max(0, (required_count ?? 1) - suppliedCount);
}
