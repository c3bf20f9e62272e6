import type { Strength, Vehicle } from '../entities/unit';
import { listVehicleCategories, VEHICLE_PRESETS } from '../vehicles/vehicle-presets';
import { getStrengthTotal } from './strength';

export const PERSONNEL_CATEGORY = 'personnel';

type CountedUnit = Strength & { vehicles: readonly Vehicle[] };

export interface CategoryCount {
  categoryId: string;
  /** Vehicles, or persons for a crew on foot. */
  resourceCount: number;
  /** The units that they belong to. */
  unitCount: number;
}

/** A category counts vehicles, or persons for a crew on foot: a unit with five engines is five engines. */
export function countResources(unit: CountedUnit, categoryId: string): number {
  if (!listVehicleCategories(unit.vehicles).includes(categoryId)) return 0;
  if (categoryId === PERSONNEL_CATEGORY) return getStrengthTotal(unit);
  return unit.vehicles.filter((vehicle) => listVehicleCategories([vehicle])[0] === categoryId).length;
}

/** A fixed order, so that a category keeps its position when the counts change. */
export function sortByCategory<Item extends { categoryId: string }>(items: readonly Item[]): Item[] {
  function getIndex({ categoryId }: Item): number {
    return categoryId === 'other'
      ? VEHICLE_PRESETS.length
      : VEHICLE_PRESETS.findIndex(({ category }) => category === categoryId);
  }
  return [...items].sort((first, second) => getIndex(first) - getIndex(second));
}

/** Only the categories that occur, in the order of `sortByCategory`. */
export function countByCategory(units: readonly CountedUnit[]): CategoryCount[] {
  const countsById = new Map<string, CategoryCount>();
  for (const unit of units) {
    for (const categoryId of listVehicleCategories(unit.vehicles)) {
      const { resourceCount = 0, unitCount = 0 } = countsById.get(categoryId) ?? {};
      countsById.set(categoryId, {
        categoryId,
        resourceCount: resourceCount + countResources(unit, categoryId),
        unitCount: unitCount + 1,
      });
    }
  }
  return sortByCategory([...countsById.values()]);
}
