import presetData from '../../../assets/data/vehicle-presets.json';
import type { Vehicle } from '../entities/unit';
import { foldText } from '../input/text';
import type { Language } from '../language';

export const VEHICLE_PRESETS = presetData.presets;
export type VehiclePreset = (typeof VEHICLE_PRESETS)[number];

export function toVehicleKey(type: string): string {
  return foldText(type).replace(/[^a-z0-9]/g, '');
}

let presetsByKey: Map<string, VehiclePreset[]> | undefined;

function buildPresetIndex(): Map<string, VehiclePreset[]> {
  const index = new Map<string, VehiclePreset[]>();
  for (const preset of VEHICLE_PRESETS) {
    const keys = new Set([preset.name.de, preset.name.en, ...preset.variants].map(toVehicleKey));
    for (const key of keys) index.set(key, [...(index.get(key) ?? []), preset]);
  }
  for (const preset of VEHICLE_PRESETS) index.set(toVehicleKey(preset.abbreviation), [preset]);
  return index;
}

/** More than one result means that `type` is ambiguous, as "GW-L" is. */
export function findVehiclePresets(type: string): VehiclePreset[] {
  presetsByKey ??= buildPresetIndex();
  return presetsByKey.get(toVehicleKey(type)) ?? [];
}

const UNPOWERED_VEHICLE_KINDS = ['trailer', 'container', 'boat'];
const TRAILER_NAME_PATTERN =
  /^(anh|fwa|ab)\b|^(\S*anhaenger|auflieger|abrollbehaelter)|(?<!(with|and|\+) )\b(trailer|boat)$/;

/** Whether `type` has no road engine, by its preset or else by its name, as in "Anh Strom" or "Command Trailer". */
export function isTrailerType(type: string): boolean {
  const [preset] = findVehiclePresets(type);
  return preset
    ? UNPOWERED_VEHICLE_KINDS.includes(preset.vehicle_kind)
    : TRAILER_NAME_PATTERN.test(foldText(type).trim());
}

function getVehicleCategory({ type }: Vehicle): string {
  const [category = 'other', conflictingCategory] = new Set(
    findVehiclePresets(type).map((preset) => preset.category),
  );
  return conflictingCategory ? 'other' : category;
}

/** A unit belongs to the category of each of its vehicles; `other` applies only if no type is known. */
export function listVehicleCategories(vehicles: readonly Vehicle[]): string[] {
  if (vehicles.length === 0) return ['personnel'];
  const categories = new Set(vehicles.map(getVehicleCategory));
  if (categories.size > 1) categories.delete('other');
  return [...categories];
}

export function getCategoryName(categoryId: string, language: Language): string {
  return presetData.categories.find(({ id }) => id === categoryId)?.name[language] ?? categoryId;
}
