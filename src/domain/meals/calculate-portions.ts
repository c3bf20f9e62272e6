import type { MealItem } from '../entities/meal-plan';
import { localizeText, type Language } from '../language';
import { getDish, getIngredient, type Ingredient } from './dishes';
import type { Menu, PortionEdit } from './meal-plan-schema';
import { getTotalMeasure, getUnitWeightGrams, roundUpToOrderStep, roundUpTotal } from './meal-quantities';

/** The quantity of an ingredient for one dish and one diet, without the reserve. */
interface DishShare {
  dishId: string;
  portionCount: number;
  portionGrams: number;
}

/** One ingredient, summed over all dishes and diets. */
export interface MealComponent {
  ingredient: Ingredient;
  /** The portions that contain the ingredient, with the reserve. */
  portionCount: number;
  shares: DishShare[];
}

function countPortions(shares: readonly DishShare[]): number {
  return shares.reduce((sum, { portionCount }) => sum + portionCount, 0);
}

function getMeanPortionGrams(shares: readonly DishShare[]): number {
  const totalGrams = shares.reduce((sum, share) => sum + share.portionCount * share.portionGrams, 0);
  return totalGrams / countPortions(shares);
}

export function calculateComponents(menu: Menu): MealComponent[] {
  const sharesByIngredientId = new Map<string, DishShare[]>();
  for (const { dish_id, serving_count } of menu.dishes) {
    const dish = getDish(dish_id);
    const groups = [
      { variantId: dish.id, personCount: menu.persons - menu.vegetarian_count - menu.vegan_count },
      { variantId: dish.vegetarian_id, personCount: menu.vegetarian_count },
      { variantId: dish.vegan_id, personCount: menu.vegan_count },
    ].filter(({ personCount }) => personCount > 0);
    for (const { variantId, personCount } of groups) {
      for (const { ingredient_id, per_person_g } of getDish(variantId).portions) {
        sharesByIngredientId.set(ingredient_id, [
          ...(sharesByIngredientId.get(ingredient_id) ?? []),
          { dishId: dish_id, portionCount: personCount * serving_count, portionGrams: per_person_g },
        ]);
      }
    }
  }
  return [...sharesByIngredientId].map(([ingredientId, shares]) => ({
    ingredient: getIngredient(ingredientId),
    portionCount: Math.ceil((countPortions(shares) * (100 + menu.reserve_percent)) / 100),
    shares,
  }));
}

/** The base values of an edit of `component`. They are stored with the edit. */
export function getEditBasis({
  portionCount,
  shares,
}: MealComponent): Required<Omit<PortionEdit, 'field' | 'quantity'>> {
  return {
    portion_count: portionCount,
    dish_ids: [...new Set(shares.map(({ dishId }) => dishId))],
    calculated_portion_g: getMeanPortionGrams(shares),
  };
}

/** An edit scales the dishes that it was typed for, and no dish that is added later. */
function getPortionGrams(component: MealComponent, edit?: PortionEdit): number {
  const { ingredient, shares } = component;
  if (!edit) return getMeanPortionGrams(shares);
  const { dish_ids, calculated_portion_g } = { ...getEditBasis(component), ...edit };
  const editedGrams =
    edit.field === 'portion'
      ? edit.quantity
      : (edit.quantity * getUnitWeightGrams(ingredient)) / edit.portion_count;
  return getMeanPortionGrams(
    shares.map((share) =>
      dish_ids.includes(share.dishId)
        ? { ...share, portionGrams: (share.portionGrams * editedGrams) / calculated_portion_g }
        : share,
    ),
  );
}

/** False for a typed value that a later change of the menu or the head count has recalculated. */
export function isEditCurrent(component: MealComponent, edit: PortionEdit): boolean {
  const portionGrams = getPortionGrams(component, edit);
  const currentQuantity =
    edit.field === 'portion'
      ? portionGrams
      : (portionGrams * component.portionCount) / getUnitWeightGrams(component.ingredient);
  return Math.abs(currentQuantity - edit.quantity) < 1e-6;
}

export function toMealItem(
  component: MealComponent,
  edit: PortionEdit | undefined,
  language: Language,
): MealItem {
  const { ingredient, portionCount } = component;
  const portionGrams = getPortionGrams(component, edit);
  const measure = getTotalMeasure(ingredient.display_unit, language);
  const totalGrams = roundUpTotal(portionGrams * portionCount, { ...ingredient, display_unit: measure });
  const isTypedTotal = edit?.field === 'total' && isEditCurrent(component, edit);
  return {
    name: localizeText(ingredient.name, language),
    per_person_g: Number(portionGrams.toFixed(1)),
    total_g:
      isTypedTotal || ingredient.display_unit === 'piece'
        ? totalGrams
        : roundUpToOrderStep(totalGrams, measure),
    display_unit: ingredient.display_unit,
    piece_weight_g: ingredient.piece_weight_g,
  };
}
