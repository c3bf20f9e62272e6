import type { Strength } from '../entities/unit';
import { compareNames } from '../identity/unit-identity';
import { inferOrganizationName } from '../organizations/infer-organization';
import { findOrganization } from '../organizations/match-organization';
import { type Organization } from '../organizations/organization';
import { getStrengthTotal, sumStrengths } from '../units/strength';
import { splitVehicleRow } from '../vehicles/split-vehicle-row';
import { findVehiclePresets } from '../vehicles/vehicle-presets';
import { type CheckInFormValues, type VehicleFormValues } from './form-values';
import { formatStrengthInput } from './parse-strength';
import { readStepperStrength, ZERO_STRENGTH } from './strength-input';
import { isTrailer } from './vehicle-choices';

function findPresetStrength(vehicle: VehicleFormValues): Strength | null {
  if (isTrailer(vehicle) || !vehicle.type.trim()) return ZERO_STRENGTH;
  const [preset, ...otherPresets] = findVehiclePresets(vehicle.type);
  const hasUniformStrength = otherPresets.every(
    ({ strength }) => JSON.stringify(strength) === JSON.stringify(preset?.strength),
  );
  return (hasUniformStrength && preset?.strength) || null;
}

/** Empty if one vehicle has no usual crew, since a partial sum would undercount the unit. */
function getDefaultStrength(vehicles: readonly VehicleFormValues[]): string {
  const strengths = vehicles.flatMap(splitVehicleRow).map(findPresetStrength);
  if (!strengths.every((strength) => strength !== null)) return '';
  const sum = sumStrengths(strengths);
  return getStrengthTotal(sum) > 0 ? formatStrengthInput(sum) : '';
}

export function isSetByUser(values: CheckInFormValues, field: 'org' | 'strength'): boolean {
  return values[field].trim() !== '' && values[field] !== values.defaults[field];
}

/**
 * The convoy's home station applies to a unit of the same organization, and to one whose callsign names it. It does not
 * apply if the organization field names a station itself, as "FF Remagen" does.
 */
function getDefaultHomeStation(
  { inherited, org, callsign }: CheckInFormValues,
  organizations: readonly Organization[],
): string {
  const { org: convoyOrg = '', home_station = '' } = inherited ?? {};
  if (!home_station || org === convoyOrg) return home_station;
  const match = findOrganization(org, organizations);
  if (match?.homeStation) return '';
  const hasSameOrganization =
    !!match && match.organization === findOrganization(convoyOrg, organizations)?.organization;
  return !convoyOrg || hasSameOrganization || compareNames(callsign, home_station) === 'similar'
    ? home_station
    : '';
}

/**
 * Call after a change to the vehicles, the callsign or the organization. Preserves the values that the user set. The
 * other values
 * depend only on the current fields, and not on the order in which they were filled.
 */
export function applyDefaults(
  values: CheckInFormValues,
  organizations: readonly Organization[],
): CheckInFormValues {
  const hasUserOrg = isSetByUser(values, 'org');
  const hasUserStrength = isSetByUser(values, 'strength');
  const hasUserStation = values.home_station !== values.defaults.home_station;
  const org = hasUserOrg
    ? values.org
    : inferOrganizationName(values, values.inherited?.org ?? '', organizations);
  const defaults = {
    org: hasUserOrg ? '' : org,
    strength: hasUserStrength ? '' : getDefaultStrength(values.vehicles),
    home_station: hasUserStation ? undefined : getDefaultHomeStation({ ...values, org }, organizations),
  };
  return {
    ...values,
    defaults,
    org,
    strength: hasUserStrength ? values.strength : defaults.strength,
    home_station: defaults.home_station ?? values.home_station,
  };
}

/** No later default replaces `org`. */
export function setOrganization(
  values: CheckInFormValues,
  org: string,
  organizations: readonly Organization[],
): CheckInFormValues {
  const { home_station, defaults } = applyDefaults(
    { ...values, org, defaults: { ...values.defaults, org: '' } },
    organizations,
  );
  return {
    ...values,
    org,
    home_station,
    defaults: { ...values.defaults, org: '', home_station: defaults.home_station },
  };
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
  organizations: readonly Organization[],
): CheckInFormValues {
  const vehicles = values.vehicles.map((vehicle, index) =>
    index === vehicleIndex ? { ...vehicle, ...changes } : vehicle,
  );
  return applyDefaults({ ...values, vehicles }, organizations);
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

/** The strength for the live total: zeros while `text` is incomplete or invalid. */
export function readStrength(text: string): Strength {
  return readStepperStrength(text) ?? ZERO_STRENGTH;
}
