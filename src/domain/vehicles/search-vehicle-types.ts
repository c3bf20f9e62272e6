import { rankByQuery } from '../check-in/rank-by-query';
import { toCompactKey } from '../input/text';
import { SEEDED_ORGANIZATIONS } from '../organizations/organization';
import { findVehiclePresets, VEHICLE_PRESETS } from './vehicle-presets';

const AID_TYPES = ['RTW', 'KTW', 'GW-San', 'MTW', 'KTW-B', 'NEF', 'GW-Bt'];
const WATER_RESCUE_TYPES = ['GW-W', 'MTW', 'GW-Taucher', 'GW-SR', 'MRB', 'HWB'];
const FIRE_TYPES = ['LF 20', 'HLF 20', 'LF 10', 'MTW', 'ELW 1', 'TSF-W', 'TLF 3000'];
const MIXED_TYPES = ['LF 20', 'HLF 20', 'GKW', 'RTW', 'MTW', 'LF 10', 'ELW 1'];
const US_TYPES = ['Engine T1', 'ALS', 'Ladder', 'Tender', 'Engine T6', 'Rescue', 'BC'];

const COMMON_TYPES_BY_ORGANIZATION_KEY: Readonly<Record<string, readonly string[]>> = {
  fire: FIRE_TYPES,
  industrial_fire: FIRE_TYPES,
  thw: ['GKW', 'MzKW', 'MTW TZ', 'MLW IV', 'MzGW', 'LKW Kipper', 'Anh NEA'],
  drk: AID_TYPES,
  asb: AID_TYPES,
  juh: AID_TYPES,
  mhd: AID_TYPES,
  ems: AID_TYPES,
  dlrg: WATER_RESCUE_TYPES,
  wasserwacht: WATER_RESCUE_TYPES,
};

interface VehicleSearchOptions {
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

/** Vehicle types to offer, best first. An empty `query` returns recent types, common ones, then all presets. */
export function searchVehicleTypes(
  query: string,
  { organizationId, recentTypes = [] }: VehicleSearchOptions = {},
): string[] {
  const organizationKey = SEEDED_ORGANIZATIONS.find(({ id }) => id === organizationId)?.key ?? '';
  const usesUsTypes = findVehiclePresets(recentTypes[0] ?? '')[0]?.country === 'US';
  const commonTypes = usesUsTypes
    ? US_TYPES
    : (COMMON_TYPES_BY_ORGANIZATION_KEY[organizationKey] ?? MIXED_TYPES);
  const types = [...recentTypes, ...commonTypes, ...VEHICLE_PRESETS.map(({ abbreviation }) => abbreviation)];
  const distinctTypes = [...new Map(types.map((type) => [toCompactKey(type), type])).values()];
  return rankByQuery(distinctTypes, query, listSearchKeys);
}
