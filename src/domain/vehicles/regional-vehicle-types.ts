import { getBaseLanguage, getRegion, type Language } from '../language';
import { getSeededKey } from '../organizations/organization';
import { PERSONNEL_CATEGORY } from '../units/resource-counts';
import { findVehiclePresets, VEHICLE_PRESETS, type VehiclePreset } from './vehicle-presets';

type TypesByOrganizationKey = Readonly<Record<string, readonly string[]>>;

const AID_TYPES = ['RTW', 'KTW', 'GW-San', 'MTW', 'KTW-B', 'NEF', 'GW-Bt'];
const WATER_RESCUE_TYPES = ['GW-W', 'MTW', 'GW-Taucher', 'GW-SR', 'MRB', 'HWB'];
const FIRE_TYPES = ['LF 20', 'HLF 20', 'LF 10', 'MTW', 'ELW 1', 'TSF-W', 'TLF 3000'];
const MIXED_TYPES = ['LF 20', 'HLF 20', 'GKW', 'RTW', 'MTW', 'LF 10', 'ELW 1'];

const GERMAN_TYPES_BY_KEY: TypesByOrganizationKey = {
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

const US_MIXED_TYPES = [
  'Engine T1',
  'Engine T3',
  'Engine T6',
  'Tender',
  'ALS',
  'Dozer',
  'Hand Crew',
  'Ladder',
  'Rescue',
  'BC',
];
const WILDLAND_TYPES = [
  'Engine T3',
  'Engine T6',
  'Hand Crew',
  'Tender',
  'Dozer',
  'Engine T4',
  'Crew Carrier',
];

const US_TYPES_BY_KEY: TypesByOrganizationKey = {
  usfs: WILDLAND_TYPES,
  blm: WILDLAND_TYPES,
  nps: WILDLAND_TYPES,
  bia: WILDLAND_TYPES,
  usfws: WILDLAND_TYPES,
  state_forestry: WILDLAND_TYPES,
  contractor: ['Tender', 'Dozer', 'Lowboy', 'Engine T6', 'Hand Crew', 'Excavator'],
  ems: ['ALS', 'BLS', 'QRV', 'AmBus', 'Helicopter', 'Rehab'],
  police: ['Car', 'MCV', 'Motorcycle'],
  sheriff: ['Car', 'MCV', 'ATV', 'Helicopter'],
  public_works: ['Truck', 'Wheel loader', 'Excavator', 'Tender'],
};

const NEUTRAL_MIXED_TYPES = [
  'Fire engine',
  'Ambulance',
  'Water carrier',
  'Aerial ladder',
  'Heavy rescue',
  'Command car',
];
/** The English names of presets that every country has. */
const NEUTRAL_SUPPORT_TYPES = [
  'Crew van',
  'Car',
  'Truck',
  'Rescue boat',
  'Bus',
  'ATV',
  'Motorcycle',
  'Helicopter',
  'Excavator',
  'Wheel loader',
  'Forklift',
  'Fuel truck',
  'Trailer',
  'Generator trailer',
  'Light tower trailer',
];

function listCountryTypes(countryCode: string): string[] {
  return VEHICLE_PRESETS.filter(({ country }) => country === countryCode).map(
    ({ abbreviation }) => abbreviation,
  );
}

/** The types that the region offers, the organization's usual ones first. A type can occur twice. */
export function listRegionalVehicleTypes(language: Language, organizationId?: string): string[] {
  const key = getSeededKey(organizationId) ?? '';
  const region = getRegion(language);
  if (region === 'united_states')
    return [
      ...(US_TYPES_BY_KEY[key] ?? []),
      ...US_MIXED_TYPES,
      ...listCountryTypes('US'),
      ...NEUTRAL_SUPPORT_TYPES,
    ];
  // The other German-speaking countries share most of Germany's abbreviations.
  if (region === 'germany' || getBaseLanguage(language) === 'de')
    return [...(GERMAN_TYPES_BY_KEY[key] ?? MIXED_TYPES), ...listCountryTypes('DE')];
  return [...NEUTRAL_MIXED_TYPES, ...NEUTRAL_SUPPORT_TYPES];
}

/** The region's types that a request can require, each with its preset. */
export function listRequestableTypes(language: Language): { vehicleType: string; preset: VehiclePreset }[] {
  return [...new Set(listRegionalVehicleTypes(language))].flatMap((vehicleType) => {
    const [preset] = findVehiclePresets(vehicleType);
    return preset && preset.category !== PERSONNEL_CATEGORY ? { vehicleType, preset } : [];
  });
}
