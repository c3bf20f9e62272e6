import type { Language } from '../../../domain/language';
import { listRequestableTypes } from '../../../domain/vehicles/regional-vehicle-types';
import { CATEGORY_IDS, findVehiclePresets, getCategoryName } from '../../../domain/vehicles/vehicle-presets';
import type { RequestDraft } from './draft';

type KindOption = [value: string, label: string];

/** The categories, followed by the region's vehicle types. A value is a category's id or a type's name. */
export function listKindOptions(language: Language): KindOption[] {
  const { compare } = new Intl.Collator(language);
  return [
    CATEGORY_IDS.map((id): KindOption => [id, getCategoryName(id, language)]),
    listRequestableTypes(language).map(({ vehicleType }): KindOption => [vehicleType, vehicleType]),
  ].flatMap((options) => options.sort(([, first], [, second]) => compare(first, second)));
}

/** `value` is that of a `KindOption`, or empty. */
export function parseKindValue(
  value: string,
): Pick<RequestDraft['values'], 'required_category' | 'required_vehicle_type'> {
  const [preset] = CATEGORY_IDS.includes(value) ? [] : findVehiclePresets(value);
  return { required_category: preset?.category ?? value, required_vehicle_type: preset ? value : '' };
}
