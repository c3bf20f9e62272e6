import type { MealItem } from '../entities/meal-plan';
import type { Language } from '../language';
import { getDish, getIngredient, type Ingredient } from './dishes';
import type { Menu, PortionEdit } from './meal-plan-schema';
import { getUnitWeightGrams, roundUpTotal } from './meal-quantities';

/** One ingredient, summed over all dishes and diets. */
export interface MealComponent {
  ingredient: Ingredient;
  /** The portions that contain the ingredient, with the reserve. */
  portionCount: number;
  /** The mean over those portions. */
  portionGrams: number;
}

export function calculateComponents(menu: Menu): MealComponent[] {
  const sumsByIngredientId = new Map<string, { portionCount: number; totalGrams: number }>();
  for (const { dish_id, serving_count } of menu.dishes) {
    const dish = getDish(dish_id);
    const groups = [
      { dishId: dish.id, personCount: menu.persons - menu.vegetarian_count - menu.vegan_count },
      { dishId: dish.vegetarian_id, personCount: menu.vegetarian_count },
      { dishId: dish.vegan_id, personCount: menu.vegan_count },
    ].filter(({ personCount }) => personCount > 0);
    for (const { dishId, personCount } of groups) {
      for (const { ingredient_id, per_person_g } of getDish(dishId).portions) {
        const sum = sumsByIngredientId.get(ingredient_id) ?? { portionCount: 0, totalGrams: 0 };
        sum.portionCount += personCount * serving_count;
        sum.totalGrams += personCount * serving_count * per_person_g;
        sumsByIngredientId.set(ingredient_id, sum);
      }
    }
  }
  return [...sumsByIngredientId].map(([ingredientId, { portionCount, totalGrams }]) => ({
    ingredient: getIngredient(ingredientId),
    portionCount: Math.ceil((portionCount * (100 + menu.reserve_percent)) / 100),
    portionGrams: totalGrams / portionCount,
  }));
}

function getPortionGrams({ ingredient, portionGrams }: MealComponent, edit?: PortionEdit): number {
  if (!edit) return portionGrams;
  if (edit.field === 'portion') return edit.quantity;
  return (edit.quantity * getUnitWeightGrams(ingredient)) / edit.portion_count;
}

export function toMealItem(
  component: MealComponent,
  edit: PortionEdit | undefined,
  language: Language,
): MealItem {
  const { ingredient, portionCount } = component;
  const portionGrams = getPortionGrams(component, edit);
  return {
    name: ingredient.name[language],
    per_person_g: Number(portionGrams.toFixed(1)),
    total_g: roundUpTotal(portionGrams * portionCount, ingredient),
    display_unit: ingredient.display_unit,
    piece_weight_g: ingredient.piece_weight_g,
  };
}
