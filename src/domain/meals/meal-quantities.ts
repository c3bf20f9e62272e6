import type { MealItem } from '../entities/meal-plan';
import { isUsVariant, type Language } from '../language';
import {
  GRAMS_PER_OUNCE,
  GRAMS_PER_POUND,
  LITERS_PER_GALLON,
  MILLILITERS_PER_FLUID_OUNCE,
} from '../region/us-units';

/** A liter counts as 1,000 g. A piece of unknown weight counts as 1 g, so that `total_g` holds the piece count. */
const GRAMS_BY_MEASURE = {
  piece: 1,
  g: 1,
  kg: 1000,
  l: 1000,
  oz: GRAMS_PER_OUNCE,
  fl_oz: MILLILITERS_PER_FLUID_OUNCE,
  lb: GRAMS_PER_POUND,
  gal: LITERS_PER_GALLON * 1000,
};

const US_MEASURE_BY_UNIT = { kg: 'lb', l: 'gal', piece: 'piece' } as const;
const UNIT_BY_MEASURE = { kg: 'kg', lb: 'kg', l: 'l', gal: 'l', piece: 'piece' } as const;

/** The unit of measure for input and display. Only `kg`, `l` and `piece` are stored. */
export type Measure = keyof typeof GRAMS_BY_MEASURE;
export type TotalMeasure = keyof typeof UNIT_BY_MEASURE;

export const MEASURES = Object.keys(GRAMS_BY_MEASURE) as Measure[];
export const TOTAL_MEASURES = Object.keys(UNIT_BY_MEASURE) as TotalMeasure[];

type DisplayUnit = MealItem['display_unit'];

interface ItemUnit {
  display_unit: Measure;
  piece_weight_g: number | null;
}

export function getTotalMeasure(unit: DisplayUnit, language: Language): TotalMeasure {
  return isUsVariant(language) ? US_MEASURE_BY_UNIT[unit] : unit;
}

export function getPortionMeasure(unit: DisplayUnit, language: Language): Measure {
  if (!isUsVariant(language)) return 'g';
  return unit === 'l' ? 'fl_oz' : 'oz';
}

export function toDisplayUnit(measure: TotalMeasure): DisplayUnit {
  return UNIT_BY_MEASURE[measure];
}

export function convertQuantity(quantity: number, sourceMeasure: Measure, targetMeasure: Measure): number {
  return quantity * (GRAMS_BY_MEASURE[sourceMeasure] / GRAMS_BY_MEASURE[targetMeasure]);
}

export function getUnitWeightGrams({ display_unit, piece_weight_g }: ItemUnit): number {
  return (display_unit === 'piece' ? piece_weight_g : null) ?? GRAMS_BY_MEASURE[display_unit];
}

function roundUpToStep(quantity: number, step: number): number {
  // toFixed removes the rounding error of products such as 100 * 1.1.
  return Math.ceil(Number((quantity / step).toFixed(6))) * step;
}

/** Rounds up to whole pieces, or to the two decimals that are shown. Returns grams. */
export function roundUpTotal(totalGrams: number, unit: ItemUnit): number {
  const unitGrams = getUnitWeightGrams(unit);
  return unit.display_unit === 'piece'
    ? roundUpToStep(totalGrams, unitGrams)
    : Math.floor(roundUpToStep(totalGrams, unitGrams / 100));
}

const METRIC_ORDER_STEPS = [
  { maxQuantity: 1, step: 0.05 },
  { maxQuantity: 10, step: 0.1 },
  { maxQuantity: 20, step: 0.5 },
];
const US_ORDER_STEPS = [
  { maxQuantity: 5, step: 0.25 },
  { maxQuantity: 20, step: 0.5 },
];

/** Rounds up to an amount that one can order; above 20 of `measure`, to a whole number. Returns grams. */
export function roundUpToOrderStep(grams: number, measure: TotalMeasure): number {
  const quantity = convertQuantity(grams, 'g', measure);
  const steps = measure === toDisplayUnit(measure) ? METRIC_ORDER_STEPS : US_ORDER_STEPS;
  const step = steps.find(({ maxQuantity }) => quantity <= maxQuantity)?.step ?? 1;
  return Math.round(convertQuantity(roundUpToStep(quantity, step), measure, 'g'));
}

/** The total in the measure of `getTotalMeasure`. */
export function getDisplayQuantity(item: MealItem, language: Language): number {
  return (
    item.total_g / getUnitWeightGrams({ ...item, display_unit: getTotalMeasure(item.display_unit, language) })
  );
}
