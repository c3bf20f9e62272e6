import presetData from '../../../assets/data/vehicle-presets.json';
import type { Vehicle } from '../entities/unit';
import { foldText, toCompactKey } from '../input/text';
import { LANGUAGES, localizeText, type Language } from '../language';

export const VEHICLE_PRESETS = presetData.presets;
export const CATEGORY_IDS = presetData.categories.map(({ id }) => id);
export type VehiclePreset = (typeof VEHICLE_PRESETS)[number];

let presetsByKey: Map<string, VehiclePreset[]> | undefined;

function buildPresetIndex(): Map<string, VehiclePreset[]> {
  const index = new Map<string, VehiclePreset[]>();
  for (const preset of VEHICLE_PRESETS) {
    const keys = new Set([preset.name.de, preset.name.en, ...preset.variants].map(toCompactKey));
    for (const key of keys) index.set(key, [...(index.get(key) ?? []), preset]);
  }
  for (const preset of VEHICLE_PRESETS) index.set(toCompactKey(preset.abbreviation), [preset]);
  return index;
}

/** More than one result means that `type` is ambiguous, as "GW-L" is. */
export function findVehiclePresets(type: string): VehiclePreset[] {
  presetsByKey ??= buildPresetIndex();
  return presetsByKey.get(toCompactKey(type)) ?? [];
}

const UNPOWERED_VEHICLE_KINDS = ['trailer', 'container', 'boat'];
const TRAILER_NAME_PATTERN =
  /^(anh|fwa|ab|\S*boot)\b|^(\S*anhaenger(?!.?kupplung)|auflieger|abrollbehaelter)|(?<!tractor.)\b(trailer|boat)$/;
const TOWED_PART_PATTERN = /(\b(with|and)\b|[+&/,]).*/;

/**
 * Whether `type` has no road engine, by its preset or else by its name, as in "Anh Strom" or "Command Trailer".
 * A combination such as "GKW+Anhänger" counts as its first part.
 */
export function isTrailerType(type: string): boolean {
  const [preset] = findVehiclePresets(type);
  return preset
    ? UNPOWERED_VEHICLE_KINDS.includes(preset.vehicle_kind)
    : TRAILER_NAME_PATTERN.test(foldText(type).replace(TOWED_PART_PATTERN, '').trim());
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

/** In the singular if it follows a `unitCount` of 1. */
export function getCategoryName(categoryId: string, language: Language, unitCount?: number): string {
  const category = presetData.categories.find(({ id }) => id === categoryId);
  if (!category) return categoryId;
  return localizeText((unitCount === 1 && category.singular_name) || category.name, language);
}

/** For a search: the category's names in every language and region. */
export function listCategoryNames(categoryId: string): string[] {
  return [...new Set(LANGUAGES.map((language) => getCategoryName(categoryId, language)))];
}

/** The long name of the preset that `type` matches, unless `type` is that name. */
export function getVehicleTypeName(type: string, language: Language): string | undefined {
  const [preset] = findVehiclePresets(type);
  const name = preset && localizeText(preset.name, language);
  return name === type ? undefined : name;
}
