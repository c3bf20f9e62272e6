import type { Unit } from '../domain/entities/unit';
import type { Language } from '../domain/language';
import { getUnitLabel } from '../domain/units/unit-labels';
import { unitListMessages } from './unit-list-messages';

/** The label of a single unit, else the number of units. */
export function formatUnitGroup(units: readonly Unit[], language: Language): string {
  return units.length === 1 && units[0]
    ? getUnitLabel(units[0])
    : unitListMessages[language].unitCount(units.length);
}
