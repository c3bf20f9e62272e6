import { formatDecimal } from '../domain/decimal';
import type { MealItem, MealPlanFields } from '../domain/entities/meal-plan';
import { formatQuantity } from '../domain/format-quantity';
import { joinTextParts } from '../domain/join-text-parts';
import type { Language } from '../domain/language';
import { getDisplayQuantity } from '../domain/meals/meal-quantities';
import { mealMessages } from './meal-messages';

type HeadCount = Pick<MealPlanFields, 'persons' | 'vegetarian_count' | 'vegan_count'>;

/** Examples: `8.8 kg`, `110 pcs`. */
export function formatMealQuantity(item: MealItem, language: Language): string {
  const { units, singlePiece } = mealMessages[language];
  const quantity = formatDecimal(getDisplayQuantity(item), language);
  const isSinglePiece = item.display_unit === 'piece' && quantity === '1';
  return formatQuantity(quantity, isSinglePiece ? singlePiece : units[item.display_unit]);
}

/** Example: `100 persons (8 vegetarian, 2 vegan)`. */
export function formatHeadCount(
  { persons, vegetarian_count, vegan_count }: HeadCount,
  language: Language,
): string {
  const messages = mealMessages[language];
  const diets = [
    vegetarian_count > 0 && messages.vegetarianCount(vegetarian_count),
    vegan_count > 0 && messages.veganCount(vegan_count),
  ].filter(Boolean);
  return messages.personCount(persons) + (diets.length > 0 ? ` (${diets.join(', ')})` : '');
}

export function formatMealPlanSummary(plan: MealPlanFields, language: Language): string {
  return joinTextParts([
    formatHeadCount(plan, language),
    plan.meals > 0 && mealMessages[language].mealCount(plan.meals),
  ]);
}

/** The summary, then one line for each item. */
export function formatMealPlan(plan: MealPlanFields, language: Language): string {
  const itemLines = plan.items.map((item) => `${item.name}: ${formatMealQuantity(item, language)}`);
  return [formatMealPlanSummary(plan, language), ...itemLines].join('\n');
}
