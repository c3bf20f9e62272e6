import { joinTextParts } from '../domain/join-text-parts';
import type { Language } from '../domain/language';
import type { ForceCount } from '../domain/units/force-summary';
import type { CategoryCount } from '../domain/units/resource-counts';
import { formatStrength } from '../domain/units/strength';
import { formatResourceCount } from './format-resource-count';
import { situationTextMessages } from './situation-text-messages';

/** Example: `2 units · 3 vehicles · 1 trailer`. */
export function formatUnitAndVehicleCounts(forces: ForceCount, language: Language): string {
  const messages = situationTextMessages[language];
  return joinTextParts([
    messages.unitCount(forces.unitCount),
    messages.vehicleCount(forces.vehicleCount),
    forces.trailerCount > 0 && messages.trailerCount(forces.trailerCount),
  ]);
}

/** Example: `1/3/9/13 · 2 units · 3 vehicles`. */
export function formatForces(forces: ForceCount, language: Language): string {
  if (forces.unitCount === 0) return situationTextMessages[language].none;
  return joinTextParts([formatStrength(forces.strength), formatUnitAndVehicleCounts(forces, language)]);
}

/** Example: `7 Engines · 1 Pump · 20 Persons`. */
export function formatCategoryCounts(categories: readonly CategoryCount[], language: Language): string {
  return joinTextParts(
    categories.map(({ categoryId, resourceCount }) =>
      formatResourceCount(categoryId, resourceCount, language),
    ),
  );
}
