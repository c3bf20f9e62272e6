import type { Strength } from '../entities/unit';
import { findOrganization } from '../organizations/match-organization';
import {
  findOrganizationByCallsign,
  findSeededOrganization,
  isForeignCallsign,
  type Organization,
} from '../organizations/organization';
import { getStrengthTotal, sumStrengths } from '../units/strength';
import { splitVehicleRow } from '../vehicles/split-vehicle-row';
import { findVehiclePresets } from '../vehicles/vehicle-presets';
import {
  createFormValues,
  OPTIONAL_FIELDS,
  type CheckInFormValues,
  type Convoy,
  type FormSource,
  type VehicleFormValues,
} from './form-values';
import { formatStrengthInput, MAX_RANK_COUNT, parseStrength } from './parse-strength';
import { isTrailer } from './vehicle-choices';

const ZERO_STRENGTH: Strength = { leaders: 0, subleaders: 0, crew: 0 };

function findPresetStrength(vehicle: VehicleFormValues): Strength | null {
  if (isTrailer(vehicle) || !vehicle.type.trim()) return ZERO_STRENGTH;
  const [preset, ...otherPresets] = findVehiclePresets(vehicle.type);
  const isUnanimous = otherPresets.every(
    ({ strength }) => JSON.stringify(strength) === JSON.stringify(preset?.strength),
  );
  return (isUnanimous && preset?.strength) || null;
}

/** Empty if one vehicle has no usual crew, since a partial sum would undercount the unit. */
function getDefaultStrength(vehicles: readonly VehicleFormValues[]): string {
  const strengths = vehicles.flatMap(splitVehicleRow).map(findPresetStrength);
  if (!strengths.every((strength) => strength !== null)) return '';
  const sum = sumStrengths(strengths);
  return getStrengthTotal(sum) > 0 ? formatStrengthInput(sum) : '';
}

function getDefaultOrganizationName(
  values: CheckInFormValues,
  organizations: readonly Organization[],
): string {
  const presetKind = values.vehicles
    .flatMap(splitVehicleRow)
    .map(({ type }) => findVehiclePresets(type)[0]?.organization_kind)
    .find((kind) => kind === 'fire' || kind === 'thw');
  const organization =
    findOrganizationByCallsign(values.callsign, organizations) ??
    findSeededOrganization(presetKind, organizations);
  return organization?.name ?? '';
}

function isSetByUser(values: CheckInFormValues, field: keyof CheckInFormValues['defaults']): boolean {
  return values[field].trim() !== '' && values[field] !== values.defaults[field];
}

/** After a fire service convoy, "Heros 22/51" or a unit whose `statedOrg` is THW is not from the same station. */
function dropForeignInheritance(
  values: CheckInFormValues,
  organizations: readonly Organization[],
  statedOrg = '',
): CheckInFormValues {
  const { inherited, org, callsign, home_station } = values;
  if (inherited?.org !== org) return values;
  const getOrganizationId = (name: string): string =>
    findOrganization(name, organizations)?.organization.id ?? name;
  const organizationId = getOrganizationId(org);
  const isForeign = statedOrg
    ? getOrganizationId(statedOrg) !== organizationId
    : isForeignCallsign(callsign, organizationId);
  if (!isForeign) return values;
  return {
    ...values,
    inherited: null,
    org: '',
    home_station: home_station === inherited.home_station ? '' : home_station,
  };
}

/** Call after a change to the vehicles or the callsign. Keeps an organization or strength that the user set. */
export function applyDefaults(
  editedValues: CheckInFormValues,
  organizations: readonly Organization[],
): CheckInFormValues {
  const values = dropForeignInheritance(editedValues, organizations);
  const hasUserOrg = isSetByUser(values, 'org');
  const hasUserStrength = isSetByUser(values, 'strength');
  const defaults = {
    org: hasUserOrg ? '' : getDefaultOrganizationName(values, organizations),
    strength: hasUserStrength ? '' : getDefaultStrength(values.vehicles),
  };
  return {
    ...values,
    defaults,
    org: hasUserOrg ? values.org : defaults.org,
    strength: hasUserStrength ? values.strength : defaults.strength,
  };
}

/** No later default replaces `org`. */
export function setOrganization(values: CheckInFormValues, org: string): CheckInFormValues {
  return { ...values, org, defaults: { ...values.defaults, org: '' } };
}

/** For a tapped preset and for typed text alike. */
export function setVehicleType(
  values: CheckInFormValues,
  vehicleIndex: number,
  type: string,
  organizations: readonly Organization[],
): CheckInFormValues {
  const vehicles = values.vehicles.map((vehicle, index) =>
    index === vehicleIndex ? { type, plate: vehicle.plate } : vehicle,
  );
  return applyDefaults({ ...values, vehicles }, organizations);
}

export function updateVehicle(
  values: CheckInFormValues,
  vehicleIndex: number,
  changes: Partial<Omit<VehicleFormValues, 'type'>>,
): CheckInFormValues {
  const vehicles = values.vehicles.map((vehicle, index) =>
    index === vehicleIndex ? { ...vehicle, ...changes } : vehicle,
  );
  return { ...values, vehicles };
}

export function addVehicle(values: CheckInFormValues): CheckInFormValues {
  return { ...values, vehicles: [...values.vehicles, { type: '', plate: '' }] };
}

export function removeVehicle(
  values: CheckInFormValues,
  vehicleIndex: number,
  organizations: readonly Organization[],
): CheckInFormValues {
  const remainingValues = {
    ...values,
    vehicles: values.vehicles.filter((_, index) => index !== vehicleIndex),
  };
  return applyDefaults(
    remainingValues.vehicles.length > 0 ? remainingValues : addVehicle(remainingValues),
    organizations,
  );
}

/** What the steppers and the live total show: zeros while `text` is incomplete or invalid. */
export function readStrength(text: string): Strength {
  try {
    return parseStrength(text);
  } catch {
    return ZERO_STRENGTH;
  }
}

/** The strength text after a stepper changed one rank. */
export function setRankCount(text: string, rank: keyof Strength, count: number): string {
  const strength = { ...readStrength(text), [rank]: Math.min(Math.max(count, 0), MAX_RANK_COUNT) };
  return getStrengthTotal(strength) > 0 ? formatStrengthInput(strength) : '';
}

/** Takes the unit's identity from `suggestion`, and keeps the strength and optional fields that the user set. */
export function applySuggestion(
  values: CheckInFormValues,
  suggestion: FormSource,
  organizations: readonly Organization[],
): CheckInFormValues {
  const suggestedValues = createFormValues(suggestion);
  const nextValues = { ...dropForeignInheritance(values, organizations, suggestedValues.org) };
  for (const field of OPTIONAL_FIELDS) nextValues[field] ||= suggestedValues[field];
  for (const field of ['org', 'callsign', 'home_station', 'formation'] as const) {
    nextValues[field] = suggestedValues[field] || nextValues[field];
  }
  if (suggestion.vehicles?.length) nextValues.vehicles = suggestedValues.vehicles;
  if (!isSetByUser(values, 'strength')) nextValues.strength = suggestedValues.strength;
  return applyDefaults(nextValues, organizations);
}

/** The organization, home station and formation of `source`, with those of `convoyValues` where it states none. */
export function inheritConvoy(
  source: FormSource,
  convoyValues: CheckInFormValues,
  organizations: readonly Organization[],
): Convoy {
  const { org, home_station, formation } = applySuggestion(convoyValues, source, organizations);
  return { org, home_station, formation };
}
