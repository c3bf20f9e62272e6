import { formatDecimal } from '../decimal';
import type { MealItem, MealPlanWithMenu } from '../entities/meal-plan';
import type { Language } from '../language';
import { calculateComponents, getEditBasis } from './calculate-portions';
import { DEFAULT_RESERVE_PERCENT, type Menu, type PortionEditInput } from './meal-plan-schema';
import { getDisplayQuantity } from './meal-quantities';
import type { HeadCount } from './supply-needs';

export interface MealFormValues extends Menu {
  title: string;
  edits: Record<string, PortionEditInput>;
  extra_items: {
    name: string;
    quantity: string;
    display_unit: MealItem['display_unit'];
    piece_weight_g?: number | null;
  }[];
}

/** Starts with one dish, so that the form shows quantities at once. */
export function createMealFormValues({ persons, vegetarian_count, vegan_count }: HeadCount): MealFormValues {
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
  const edits: MealFormValues['edits'] = {};
  for (const component of menu ? calculateComponents({ ...plan, ...menu }) : []) {
    const { id } = component.ingredient;
    const edit = menu?.edits[id];
    // An edit saved by 0.2.0 has no basis, and was typed for the saved menu.
    if (edit)
      edits[id] = { ...getEditBasis(component), ...edit, quantity: formatDecimal(edit.quantity, language) };
  }
  return {
    title: menu?.has_default_title ? '' : plan.title,
    persons: plan.persons,
    vegetarian_count: plan.vegetarian_count,
    vegan_count: plan.vegan_count,
    reserve_percent: menu?.reserve_percent ?? DEFAULT_RESERVE_PERCENT,
    dishes: menu?.dishes ?? [],
    edits,
    extra_items: extraItems.map((item) => ({
      name: item.name,
      quantity: formatDecimal(getDisplayQuantity(item), language),
      display_unit: item.display_unit,
      piece_weight_g: item.piece_weight_g,
    })),
  };
}
