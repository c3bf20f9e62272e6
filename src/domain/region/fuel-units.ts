import { formatQuantity } from '../format-quantity';
import { normalizeText } from '../input/text';
import { isUsVariant, type Language } from '../language';
import { FUEL_FIELDS } from '../meals/supply-needs';
import { LITERS_PER_GALLON } from './us-units';

// Fuel is stored in whole liters, also in a form's values. The US types and reads it in whole gallons.

/** Added before truncating. A typed gallon count reads back unchanged, and a need of 1 liter does not become 0. */
export const GALLON_ROUNDING_LITERS = 3;

export function isInGallons(field: string, language: Language): boolean {
  return isUsVariant(language) && FUEL_FIELDS.some((fuelField) => fuelField === field);
}

function toGallons(liters: number): number {
  return Math.floor((liters + GALLON_ROUNDING_LITERS) / LITERS_PER_GALLON);
}

/** Examples: `120 l`, `32 gal`. */
export function formatFuel(liters: number, language: Language): string {
  return isUsVariant(language) ? formatQuantity(toGallons(liters), 'gal') : formatQuantity(liters, 'l');
}

/** `value` of the unit field `field`, in the unit that the field's label names. */
export function toDisplayedText(field: string, value: string | number | null, language: Language): string {
  const text = String(value ?? '');
  return isInGallons(field, language) && /^\d+$/.test(text) ? String(toGallons(Number(text))) : text;
}

/** The inverse of `toDisplayedText`. A text that is no whole number stays as typed, for the schema to refuse. */
export function toMetricText(field: string, text: string, language: Language): string {
  if (!isInGallons(field, language)) return text;
  const digits = normalizeText(text);
  return /^\d+$/.test(digits) ? String(Math.round(Number(digits) * LITERS_PER_GALLON)) : text;
}

/** The sum of `values` of the unit field `field`, such that it is shown as the sum of the values shown. */
export function sumDisplayedValues(
  field: string,
  values: readonly (number | null)[],
  language: Language,
): number {
  const total = values.reduce<number>(
    (sum, value) => sum + Number(toDisplayedText(field, value, language)),
    0,
  );
  return Number(toMetricText(field, String(total), language));
}
