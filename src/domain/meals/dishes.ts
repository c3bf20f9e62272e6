import portionData from '../../../assets/data/meal-portions.json';
import type { MealItem } from '../entities/meal-plan';
import type { LocalizedText } from '../language';

export interface Ingredient extends Pick<MealItem, 'display_unit' | 'piece_weight_g'> {
  id: string;
  name: LocalizedText;
}

export interface Dish {
  id: string;
  name: LocalizedText;
  /** The portions of a `daily_drink` are per day, all others per serving. */
  kind: 'meal' | 'drink' | 'daily_drink';
  /** The id of the vegetarian variant, or `id` if the dish is vegetarian. `vegan_id` is analogous. */
  vegetarian_id: string;
  vegan_id: string;
  portions: { ingredient_id: string; per_person_g: number }[];
}

export const DISHES = portionData.dishes as Dish[];

function getItemById<Item extends { id: string }>(items: readonly Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`meal-portions.json has no item with id=${id}`);
  return item;
}

export function getDish(dishId: string): Dish {
  return getItemById(DISHES, dishId);
}

export function getIngredient(ingredientId: string): Ingredient {
  return getItemById(portionData.ingredients as Ingredient[], ingredientId);
}
