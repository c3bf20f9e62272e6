import type { MealItem } from '../entities/meal-plan';

type ItemUnit = Pick<MealItem, 'display_unit' | 'piece_weight_g'>;

/** A liter counts as 1,000 g. A piece of unknown weight counts as 1 g, so that `total_g` holds the piece count. */
export function getUnitWeightGrams({ display_unit, piece_weight_g }: ItemUnit): number {
  return display_unit === 'piece' ? (piece_weight_g ?? 1) : 1000;
}

function roundUpToStep(grams: number, stepGrams: number): number {
  // toFixed removes the rounding error of products such as 100 * 1.1.
  return Math.ceil(Number((grams / stepGrams).toFixed(6))) * stepGrams;
}

/** Rounds up to whole pieces, or to 10 g, so that the result is never below `totalGrams`. */
export function roundUpTotal(totalGrams: number, unit: ItemUnit): number {
  return roundUpToStep(totalGrams, unit.display_unit === 'piece' ? getUnitWeightGrams(unit) : 10);
}

const ORDER_STEPS = [
  { maxGrams: 1000, stepGrams: 50 },
  { maxGrams: 10_000, stepGrams: 100 },
  { maxGrams: 20_000, stepGrams: 500 },
];

/** Rounds up to a weight that one can order; above 20 kg, to whole kilograms. */
export function roundUpToOrderStep(grams: number): number {
  return roundUpToStep(grams, ORDER_STEPS.find(({ maxGrams }) => grams <= maxGrams)?.stepGrams ?? 1000);
}

/** The total in kilograms, liters or pieces. */
export function getDisplayQuantity(item: MealItem): number {
  return item.total_g / getUnitWeightGrams(item);
}
