import { toCallsignKey } from '../check-in/callsign-key';
import { listDuplicateKeys, toPlateKey } from '../check-in/duplicate-keys';
import type { UnitFields } from '../entities/unit';
import { foldText, splitKeyTokens, toCompactKey } from '../input/text';
import { listVehicleCategories } from '../vehicles/vehicle-presets';

export const CATEGORY_KEY_PREFIX = 'category:';
export const FORMATION_KEY_PREFIX = 'formation:';

/** "KatS-Zug 1" and "kats zug 1" are one formation. */
export function toFormationKey(formation: string): string {
  return FORMATION_KEY_PREFIX + (splitKeyTokens(formation).join(' ') || formation);
}

/** The lookup keys of a present unit: its duplicate keys, its vehicle categories and its formation. */
export function listUnitKeys(unit: UnitFields): string[] {
  if (unit.status === 'checked_out') return [];
  const categoryKeys = listVehicleCategories(unit.vehicles).map((category) => CATEGORY_KEY_PREFIX + category);
  const formationKeys = unit.formation ? [toFormationKey(unit.formation)] : [];
  return [...listDuplicateKeys(unit), ...categoryKeys, ...formationKeys];
}

export function buildUnitSearchText(unit: UnitFields): string {
  const values = [
    `#${unit.unit_number}`,
    unit.callsign,
    toCallsignKey(unit.callsign ?? ''),
    unit.org_name,
    unit.org_abbreviation,
    unit.home_station,
    unit.formation,
    unit.parking_area,
    unit.contact_name,
    unit.notes,
    ...unit.vehicles.flatMap(({ type, plate }) => [type, toCompactKey(type), plate, toPlateKey(plate)]),
  ];
  return foldText(values.filter(Boolean).join('\n'));
}
