import { formatDecimal } from '../decimal';
import type { MealPlanWithMenu } from '../entities/meal-plan';
import { getRegion, type Language } from '../language';
import { calculateComponents, getEditBasis } from './calculate-portions';
import { getStoredMeasure, getTypedMeasure } from './edit-measures';
import { DEFAULT_RESERVE_PERCENT, type Menu, type PortionEditInput } from './meal-plan-schema';
import { convertQuantity, getDisplayQuantity, getTotalMeasure, type TotalMeasure } from './meal-quantities';
import type { HeadCount } from './supply-needs';

export interface MealFormValues extends Menu {
  title: string;
  edits: Record<string, PortionEditInput>;
  extra_items: {
    name: string;
    quantity: string;
    display_unit: TotalMeasure;
    piece_weight_g?: number | null;
  }[];
}

/** Starts with one dish, so that the form shows quantities at once. */
export function createMealFormValues(
  { persons, vegetarian_count, vegan_count }: HeadCount,
  language: Language,
): MealFormValues {
  return {
    title: '',
    persons: Math.max(1, persons),
    vegetarian_count,
    vegan_count,
    reserve_percent: DEFAULT_RESERVE_PERCENT,
    dishes: [{ dish_id: getRegion(language) === 'germany' ? 'pea_stew' : 'packed_meal', serving_count: 1 }],
    edits: {},
    extra_items: [],
  };
}

/** The form of a saved plan. Without a menu, all its items become `extra_items`. */
export function restoreMealFormValues(
  { menu, ...plan }: MealPlanWithMenu,
  language: Language,
): MealFormValues {
  const extraItems = menu ? plan.items.slice(plan.items.length - menu.extra_item_count) : plan.items;
  const edits: MealFormValues['edits'] = {};
  for (const component of menu ? calculateComponents({ ...plan, ...menu }) : []) {
    const { id } = component.ingredient;
    const edit = menu?.edits[id];
    if (!edit) continue;
    const measure = getTypedMeasure(edit.field, component.ingredient, language);
    const quantity = convertQuantity(
      edit.quantity,
      getStoredMeasure(edit.field, component.ingredient),
      measure,
    );
    // An edit saved by 0.2.0 has no basis, and was typed for the saved menu.
    edits[id] = { ...getEditBasis(component), ...edit, measure, quantity: formatDecimal(quantity, language) };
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
      quantity: formatDecimal(getDisplayQuantity(item, language), language),
      display_unit: getTotalMeasure(item.display_unit, language),
      piece_weight_g: item.piece_weight_g,
    })),
  };
}
