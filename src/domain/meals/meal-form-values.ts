import { formatDecimal } from '../decimal';
import type { MealItem, MealPlanWithMenu } from '../entities/meal-plan';
import type { Language } from '../language';
import { DEFAULT_RESERVE_PERCENT, type Menu, type PortionEditInput } from './meal-plan-schema';
import { getDisplayQuantity } from './meal-quantities';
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

/** The form of a saved plan. Without a menu, all its items become the user's own. */
export function restoreMealFormValues(
  { menu, ...plan }: MealPlanWithMenu,
  language: Language,
): MealFormValues {
  const extraItems = menu ? plan.items.slice(plan.items.length - menu.extra_item_count) : plan.items;
  return {
    title: menu?.has_default_title ? '' : plan.title,
    persons: plan.persons,
    vegetarian_count: plan.vegetarian_count,
    vegan_count: plan.vegan_count,
    reserve_percent: menu?.reserve_percent ?? DEFAULT_RESERVE_PERCENT,
    dishes: menu?.dishes ?? [],
    edits: Object.fromEntries(
      Object.entries(menu?.edits ?? {}).map(([ingredientId, edit]) => [
        ingredientId,
        { ...edit, quantity: formatDecimal(edit.quantity, language) },
      ]),
    ),
    extra_items: extraItems.map((item) => ({
      name: item.name,
      quantity: formatDecimal(getDisplayQuantity(item), language),
      display_unit: item.display_unit,
    })),
  };
}
