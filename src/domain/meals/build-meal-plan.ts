import type { MealItem, MealPlanWithMenu } from '../entities/meal-plan';
import { createFieldError, parseInput } from '../input/parse-input';
import { localizeText, type Language } from '../language';
import { calculateComponents, toMealItem } from './calculate-portions';
import { getDish, getIngredient } from './dishes';
import { toMetricEdit } from './edit-measures';
import { mealPlanSchema, menuSchema, type MealPlanInput } from './meal-plan-schema';
import { getUnitWeightGrams, roundUpTotal, toDisplayUnit } from './meal-quantities';

const MAX_TITLE_NAME_COUNT = 3;

function buildDefaultTitle(names: readonly string[]): string {
  return names.slice(0, MAX_TITLE_NAME_COUNT).join(' + ') + (names.length > MAX_TITLE_NAME_COUNT ? ' …' : '');
}

/** Calculates the items and applies the edits. An item with a quantity of 0 is omitted. */
export function buildMealPlan(input: MealPlanInput, language: Language): MealPlanWithMenu {
  const components = calculateComponents(parseInput(menuSchema, input));
  // The edit of an ingredient that has left the menu has no field that could show its error.
  const currentEdits = Object.entries(input.edits ?? {}).filter(([ingredientId]) =>
    components.some(({ ingredient }) => ingredient.id === ingredientId),
  );
  const plan = parseInput(mealPlanSchema, { ...input, edits: Object.fromEntries(currentEdits) });
  const edits = Object.fromEntries(
    Object.entries(plan.edits).map(([id, edit]) => [id, toMetricEdit(edit, getIngredient(id))]),
  );
  const mealCount = plan.dishes
    .filter(({ dish_id }) => getDish(dish_id).kind === 'meal')
    .reduce((sum, { serving_count }) => sum + serving_count, 0);
  const extraItems = plan.extra_items.map(({ name, quantity, display_unit, piece_weight_g }): MealItem => {
    const unit = { display_unit, piece_weight_g: display_unit === 'piece' ? piece_weight_g : null };
    const total_g = roundUpTotal(quantity * getUnitWeightGrams(unit), unit);
    return {
      ...unit,
      display_unit: toDisplayUnit(display_unit),
      name,
      total_g,
      per_person_g: Number((total_g / plan.persons).toFixed(1)),
    };
  });
  const items = components
    .map((component) => toMealItem(component, edits[component.ingredient.id], language))
    .concat(extraItems)
    .filter(({ total_g }) => total_g > 0);
  const [firstItem] = items;
  if (!firstItem) throw createFieldError('dishes', 'value_required');
  const dishNames = plan.dishes.map(({ dish_id }) => localizeText(getDish(dish_id).name, language));
  const menu = {
    reserve_percent: plan.reserve_percent,
    dishes: plan.dishes,
    edits,
    extra_item_count: extraItems.filter((item) => items.includes(item)).length,
    has_default_title: plan.title === null,
  };
  return {
    title: plan.title ?? (buildDefaultTitle(dishNames) || firstItem.name),
    persons: plan.persons,
    vegetarian_count: plan.vegetarian_count,
    vegan_count: plan.vegan_count,
    meals: mealCount,
    items,
    menu: plan.dishes.length > 0 ? menu : undefined,
  };
}
