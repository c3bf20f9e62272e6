import type { Language } from '../language';
import type { Ingredient } from './dishes';
import type { PortionEdit, TypedPortionEdit } from './meal-plan-schema';
import { convertQuantity, getPortionMeasure, getTotalMeasure, type Measure } from './meal-quantities';

type EditedField = PortionEdit['field'];

export function getStoredMeasure(field: EditedField, { display_unit }: Ingredient): Measure {
  return field === 'portion' ? 'g' : display_unit;
}

export function getTypedMeasure(
  field: EditedField,
  { display_unit }: Ingredient,
  language: Language,
): Measure {
  return (field === 'portion' ? getPortionMeasure : getTotalMeasure)(display_unit, language);
}

export function toMetricEdit({ measure, ...edit }: TypedPortionEdit, ingredient: Ingredient): PortionEdit {
  const storedMeasure = getStoredMeasure(edit.field, ingredient);
  return { ...edit, quantity: convertQuantity(edit.quantity, measure ?? storedMeasure, storedMeasure) };
}
