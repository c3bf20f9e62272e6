import { toCallsignKey } from '../check-in/callsign-key';
import { toPlateKey } from '../check-in/duplicate-keys';
import type { AnnouncedUnitFields } from '../entities/unit';
import { toCompactKey } from '../input/text';
import { findOrganization } from '../organizations/match-organization';
import type { Organization } from '../organizations/organization';
import { getUnitName } from '../units/unit-labels';

export type IdentifyingFields = Pick<AnnouncedUnitFields, 'org_name' | 'callsign' | 'vehicles'>;

export function getAnnouncedUnitName(unit: IdentifyingFields): string {
  return getUnitName({ ...unit, org_name: unit.org_name ?? '' });
}

function listPlateKeys({ vehicles }: Pick<IdentifyingFields, 'vehicles'>): string[] {
  return vehicles.flatMap(({ plate }) => toPlateKey(plate) ?? []);
}

/** Two records can describe the same unit only if they share one of these keys. */
export function listIdentityKeys(unit: Omit<IdentifyingFields, 'org_name'>): string[] {
  return listPlateKeys(unit).concat(toCallsignKey(unit.callsign ?? '') ?? []);
}

/** The rule of the duplicate check, except that an unknown organization matches every other. */
export function isSameUnit(
  first: IdentifyingFields,
  second: IdentifyingFields,
  organizations: readonly Organization[],
): boolean {
  const plateKeys = listPlateKeys(first);
  if (listPlateKeys(second).some((key) => plateKeys.includes(key))) return true;
  const callsignKey = toCallsignKey(first.callsign ?? '');
  if (!callsignKey || callsignKey !== toCallsignKey(second.callsign ?? '')) return false;
  const toOrganizationKey = (name: string): string =>
    findOrganization(name, organizations)?.organization.id ?? toCompactKey(name);
  return (
    !first.org_name ||
    !second.org_name ||
    toOrganizationKey(first.org_name) === toOrganizationKey(second.org_name)
  );
}
