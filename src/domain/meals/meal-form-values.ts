import type { MealItem } from '../entities/meal-plan';
import { DEFAULT_RESERVE_PERCENT, type Menu, type PortionEditInput } from './meal-plan-schema';
import type { SupplyNeeds } from './supply-needs';

export interface MealFormValues extends Menu {
  title: string;
  edits: Record<string, PortionEditInput>;
  extra_items: { name: string; quantity: string; display_unit: MealItem['display_unit'] }[];
}

/** Starts with one dish, so that the form shows quantities at once. */
export function createMealFormValues({
  persons,
  vegetarian_count,
  vegan_count,
}: SupplyNeeds): MealFormValues {
  return {
    title: '',
    persons: Math.max(1, persons),
    vegetarian_count,
    vegan_count,
    reserve_percent: DEFAULT_RESERVE_PERCENT,
    dishes: [{ dish_id: 'pea_stew', serving_count: 1 }],
    edits: {},
    extra_items: [],
  };
}
