import { formatQuantity } from '../domain/format-quantity';
import type { Language } from '../domain/language';
import { PERSONNEL_CATEGORY } from '../domain/units/resource-counts';
import { getCategoryName } from '../domain/vehicles/vehicle-presets';
import { resourceMessages } from './status-messages';

/** The noun that follows `resourceCount`: `Engines`, `Pump`, or `Persons` for a crew on foot. */
export function getResourceName(categoryId: string, resourceCount: number, language: Language): string {
  if (categoryId !== PERSONNEL_CATEGORY) return getCategoryName(categoryId, language, resourceCount);
  return resourceMessages[language][resourceCount === 1 ? 'person' : 'persons'];
}

/** Examples: `7 Engines`, `20 Persons`, and `2 × Logistics` for a category whose name is not countable. */
export function formatResourceCount(categoryId: string, resourceCount: number, language: Language): string {
  const isCountable = getResourceName(categoryId, 1, language) !== getResourceName(categoryId, 2, language);
  return formatQuantity(
    isCountable ? resourceCount : formatQuantity(resourceCount, '×'),
    getResourceName(categoryId, resourceCount, language),
  );
}
