import { findOrganization } from '../organizations/match-organization';
import type { Organization } from '../organizations/organization';
import { findVehiclePresets, isTrailerType } from '../vehicles/vehicle-presets';
import type { CheckInFormValues, VehicleFormValues } from './form-values';

export function isTrailer({ type, is_trailer }: VehicleFormValues): boolean {
  return is_trailer ?? isTrailerType(type);
}

/** A preset defines `is_trailer`, and the first vehicle is motorized unless its type names a trailer. */
export function needsTrailerChoice({ type, plate }: VehicleFormValues, vehicleIndex: number): boolean {
  return (
    findVehiclePresets(type).length === 0 && (vehicleIndex > 0 ? Boolean(type || plate) : isTrailerType(type))
  );
}

/** Ignores an organization that a preset filled in, so that tapping a type chip does not reorder the chips. */
export function findSelectedOrganizationId(
  { org, defaults, inherited }: CheckInFormValues,
  organizations: readonly Organization[],
): string | undefined {
  return findOrganization(org === defaults.org ? (inherited?.org ?? '') : org, organizations)?.organization
    .id;
}
