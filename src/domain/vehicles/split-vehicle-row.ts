import type { VehicleFormValues } from '../check-in/form-values';
import { DASH_PATTERN } from '../input/placeholders';
import { parseVehicleTypes } from './parse-vehicle-types';

/** A dash keeps the index of a missing item. */
export function splitList(text: string, separator: RegExp): string[] {
  return text
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean)
    .map((item) => item.replace(DASH_PATTERN, ''));
}

/** Punctuation, a conjunction, or the space or slash between a plate's number and the next plate's letters. */
const PLATE_SEPARATOR_PATTERN =
  /[\n;,+&]| (?:\/|und|and) |(?<=\d)(?:\/(?=\p{L})| (?=\p{L}{1,3}-\p{L}* ?\d))/iu;

export function splitPlates(text: string): string[] {
  return splitList(text, PLATE_SEPARATOR_PATTERN);
}

export function zipVehicles(types: readonly string[], plates: readonly string[]): VehicleFormValues[] {
  return Array.from({ length: Math.max(types.length, plates.length) }, (_, index) => ({
    type: types[index] ?? '',
    plate: plates[index] ?? '',
  }));
}

/** One row for each vehicle that `row.type` names. Plates are assigned in order, and `is_trailer` to the first type. */
export function splitVehicleRow(row: VehicleFormValues): VehicleFormValues[] {
  const types = parseVehicleTypes(row.type);
  return zipVehicles(types, types.length > 1 ? splitPlates(row.plate) : [row.plate]).map((vehicle) =>
    vehicle.type === types[0] ? { ...row, ...vehicle } : vehicle,
  );
}
