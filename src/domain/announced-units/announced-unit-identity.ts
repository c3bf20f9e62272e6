import { listEquivalentKeys } from '../check-in/callsign-designators';
import { listDuplicateKeys, toPlateKey, toUnprefixedCallsignKey } from '../check-in/duplicate-keys';
import type { AnnouncedUnitFields } from '../entities/unit';
import { toCompactKey } from '../input/text';
import { findOrganization } from '../organizations/match-organization';
import type { Organization } from '../organizations/organization';

export type IdentifyingFields = Pick<AnnouncedUnitFields, 'org_name' | 'callsign' | 'vehicles'>;

function listPlateKeys({ vehicles }: Pick<IdentifyingFields, 'vehicles'>): string[] {
  return vehicles.flatMap(({ plate }) => toPlateKey(plate) ?? []);
}

/** Two records can describe the same unit only if one of these keys is equivalent in both. */
export function listIdentityKeys(unit: Omit<IdentifyingFields, 'org_name'>): string[] {
  return listPlateKeys(unit).concat(toUnprefixedCallsignKey(unit.callsign ?? '') ?? []);
}

interface IdentityIndex<Item> {
  addUnit(unit: Item): void;
  /** The added units that share an equivalent key with `unit`, once for each such key. */
  listCandidates(unit: Omit<IdentifyingFields, 'org_name'>): Item[];
}

export function createIdentityIndex<Item extends IdentifyingFields>(): IdentityIndex<Item> {
  const unitsByKey = new Map<string, Item[]>();
  return {
    addUnit(unit) {
      for (const key of listIdentityKeys(unit)) unitsByKey.set(key, [...(unitsByKey.get(key) ?? []), unit]);
    },
    listCandidates: (unit) =>
      listIdentityKeys(unit)
        .flatMap(listEquivalentKeys)
        .flatMap((key) => unitsByKey.get(key) ?? []),
  };
}

/** The rule of the duplicate check, except that an unknown organization matches every other. */
export function isSameUnit(
  first: IdentifyingFields,
  second: IdentifyingFields,
  organizations: readonly Organization[],
): boolean {
  const areOrganizationsKnown = Boolean(first.org_name && second.org_name);
  function listKeys(unit: IdentifyingFields): string[] {
    const name = (areOrganizationsKnown && unit.org_name) || '';
    const org_id = findOrganization(name, organizations)?.organization.id ?? toCompactKey(name);
    return listDuplicateKeys({ ...unit, org_id });
  }
  const secondKeys = listKeys(second).flatMap(listEquivalentKeys);
  return listKeys(first).some((key) => secondKeys.includes(key));
}
