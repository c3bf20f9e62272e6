import { toCallsignKey } from '../check-in/callsign-key';
import { buildSuggestionSearchText, type SuggestedFields } from '../check-in/unit-suggestions';
import type { UnitFields } from '../entities/unit';
import { toPlateKey } from '../identity/plate-identity';
import { listIndexKeys, parseUnitIdentity } from '../identity/unit-identity';
import { splitKeyTokens, toCompactKey, toSearchText } from '../input/text';
import { LANGUAGES, localizeText } from '../language';
import { findVehiclePresets, getCategoryName, listVehicleCategories } from '../vehicles/vehicle-presets';

export const CATEGORY_KEY_PREFIX = 'category:';
export const FORMATION_KEY_PREFIX = 'formation:';

/** "KatS-Zug 1" and "kats zug 1" are one formation. */
export function toFormationKey(formation: string): string {
  return FORMATION_KEY_PREFIX + (splitKeyTokens(formation).join(' ') || formation);
}

/** Neither `listUnitKeys` nor `buildUnitSearchText` may read these. */
const UNINDEXED_FIELDS = new Set<string>([
  'status_since',
  'status_reason',
  'prev_status',
  'deployed_since',
  'relieved_at',
  'rest_until',
] satisfies (keyof UnitFields)[]);

/** Whether changing `field` from `previousValue` to `value` can change a unit's keys or its search text. */
export function affectsUnitIndex(field: string, previousValue: unknown, value: unknown): boolean {
  if (field === 'status') return (previousValue === 'checked_out') !== (value === 'checked_out');
  return previousValue !== value && !UNINDEXED_FIELDS.has(field);
}

/** The identity keys of a unit and, while it is present, its vehicle categories and its formation. */
export function listUnitKeys(unit: UnitFields): string[] {
  if (unit.voided_at) return [];
  const identityKeys = listIndexKeys(parseUnitIdentity(unit));
  if (unit.status === 'checked_out') return identityKeys;
  const categoryKeys = listVehicleCategories(unit.vehicles).map((category) => CATEGORY_KEY_PREFIX + category);
  const formationKeys = unit.formation ? [toFormationKey(unit.formation)] : [];
  return [...identityKeys, ...categoryKeys, ...formationKeys];
}

type CapableUnit = Pick<UnitFields, 'vehicles' | 'unit_type'>;

/** A unit's capabilities in every language: its unit type, its categories and its vehicles' long names. */
function listCapabilityTexts({ vehicles, unit_type }: CapableUnit): string[] {
  const categoryIds = listVehicleCategories(vehicles);
  const presets = vehicles.flatMap(({ type }) => findVehiclePresets(type));
  const names = LANGUAGES.flatMap((language) => [
    ...categoryIds.flatMap((id) => [getCategoryName(id, language), getCategoryName(id, language, 1)]),
    ...presets.map(({ name }) => localizeText(name, language)),
  ]);
  return [...new Set(unit_type ? [unit_type, ...names] : names)];
}

/** The search text of an announced unit, or of a unit at the gate. It has no contact and no notes. */
export function buildDescriptionSearchText(unit: SuggestedFields & CapableUnit): string {
  return buildSuggestionSearchText(unit) + toSearchText(listCapabilityTexts(unit).join('\n'));
}

/** `destination` is that of the task which the unit is on, or else is reserved for. */
export function buildUnitSearchText(unit: UnitFields, destination?: string | null): string {
  const values = [
    `#${unit.unit_number}`,
    unit.callsign,
    toCallsignKey(unit.callsign ?? ''),
    unit.org_name,
    unit.org_abbreviation,
    unit.home_station,
    unit.formation,
    ...listCapabilityTexts(unit),
    destination,
    toCompactKey(destination ?? ''),
    unit.request_number,
    unit.parking_area,
    unit.contact_name,
    unit.notes,
    ...unit.vehicles.flatMap(({ type, plate }) => [type, toCompactKey(type), plate, toPlateKey(plate)]),
  ];
  return toSearchText(values.filter(Boolean).join('\n'));
}
