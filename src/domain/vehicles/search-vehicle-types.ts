import { rankByQuery } from '../check-in/rank-by-query';
import { toCompactKey } from '../input/text';
import type { Language } from '../language';
import { listRegionalVehicleTypes } from './regional-vehicle-types';
import { findVehiclePresets, VEHICLE_PRESETS } from './vehicle-presets';

interface VehicleSearchOptions {
  language: Language;
  /** Its usual vehicles come first. */
  organizationId?: string;
  /** Types of the latest check-ins, newest first; they need not be presets. */
  recentTypes?: readonly string[];
}

const searchKeysByType = new Map<string, string[]>();

function listSearchKeys(type: string): string[] {
  const [preset] = findVehiclePresets(type);
  if (preset?.abbreviation !== type) return [toCompactKey(type)];
  const keys =
    searchKeysByType.get(type) ??
    [type, preset.name.de, preset.name.en, ...preset.variants].map(toCompactKey);
  searchKeysByType.set(type, keys);
  return keys;
}

/**
 * Vehicle types to offer, best first. An empty `query` returns recent types, then the region's. Another region's
 * abbreviations are searched only if none of those matches.
 */
export function searchVehicleTypes(
  query: string,
  { language, organizationId, recentTypes = [] }: VehicleSearchOptions,
): string[] {
  const types = [...recentTypes, ...listRegionalVehicleTypes(language, organizationId)];
  const distinctTypes = [...new Map(types.map((type) => [toCompactKey(type), type])).values()];
  const matches = rankByQuery(distinctTypes, query, listSearchKeys);
  if (matches.length > 0) return matches;
  const queryKey = toCompactKey(query);
  return VEHICLE_PRESETS.map(({ abbreviation }) => abbreviation).filter((type) =>
    listSearchKeys(type)[0]?.startsWith(queryKey),
  );
}
