import { formatDecimal } from '../domain/decimal';
import type { MealItem, MealPlanWithMenu } from '../domain/entities/meal-plan';
import { formatQuantity } from '../domain/format-quantity';
import { joinTextParts } from '../domain/join-text-parts';
import type { Language } from '../domain/language';
import {
  convertQuantity,
  getDisplayQuantity,
  getPortionMeasure,
  getTotalMeasure,
  roundUpToOrderStep,
} from '../domain/meals/meal-quantities';
import type { HeadCount, NeedField } from '../domain/meals/supply-needs';
import { formatFuel } from '../domain/region/fuel-units';
import { mealMessages } from './meal-messages';

/** Examples: `of 50 g`, `of 1.8 oz`. */
export function formatPieceWeight(grams: number, language: Language): string {
  const { units, pieceWeight } = mealMessages[language];
  const measure = getPortionMeasure('piece', language);
  const weight = Number(convertQuantity(grams, 'g', measure).toFixed(1));
  return pieceWeight(formatQuantity(formatDecimal(weight, language), units[measure]));
}

/** Examples: `8.8 kg`, `120 pcs`, `44 pcs of 50 g (2.2 kg)`. */
export function formatMealQuantity(item: MealItem, language: Language): string {
  const { units, singlePiece } = mealMessages[language];
  const quantity = formatDecimal(getDisplayQuantity(item, language), language);
  const isSinglePiece = item.display_unit === 'piece' && quantity === '1';
  const text = formatQuantity(
    quantity,
    isSinglePiece ? singlePiece : units[getTotalMeasure(item.display_unit, language)],
  );
  if (item.piece_weight_g === null) return text;
  const weightMeasure = getTotalMeasure('kg', language);
  const weight = convertQuantity(roundUpToOrderStep(item.total_g, weightMeasure), 'g', weightMeasure);
  const totalWeight = formatQuantity(formatDecimal(weight, language), units[weightMeasure]);
  return `${text} ${formatPieceWeight(item.piece_weight_g, language)}${item.total_g >= 1000 ? ` (${totalWeight})` : ''}`;
}

export function formatNeedQuantity(field: NeedField, quantity: number, language: Language): string {
  return field === 'bed_count' ? String(quantity) : formatFuel(quantity, language);
}

/** Example: `Diesel: 120 l`. */
export function formatNeed(field: NeedField, quantity: number, language: Language): string {
  return `${mealMessages[language].needs[field]}: ${formatNeedQuantity(field, quantity, language)}`;
}

/** Example: `['8 vegetarian', '2 vegan']`. */
export function listDietCounts({ vegetarian_count, vegan_count }: HeadCount, language: Language): string[] {
  const messages = mealMessages[language];
  return [
    vegetarian_count > 0 && messages.vegetarianCount(vegetarian_count),
    vegan_count > 0 && messages.veganCount(vegan_count),
  ].filter((text) => text !== false);
}

/** Example: `100 persons (8 vegetarian, 2 vegan)`. */
export function formatHeadCount(headCount: HeadCount, language: Language): string {
  const diets = listDietCounts(headCount, language);
  return (
    mealMessages[language].personCount(headCount.persons) + (diets.length > 0 ? ` (${diets.join(', ')})` : '')
  );
}

export function formatMealPlanSummary(plan: MealPlanWithMenu, language: Language): string {
  return joinTextParts([
    formatHeadCount(plan, language),
    plan.meals > 0 && mealMessages[language].mealCount(plan.meals),
  ]);
}

/** The summary, then one line for each item. */
export function formatMealPlan(plan: MealPlanWithMenu, language: Language): string {
  const itemLines = plan.items.map((item) => `${item.name}: ${formatMealQuantity(item, language)}`);
  return [formatMealPlanSummary(plan, language), ...itemLines].join('\n');
}
