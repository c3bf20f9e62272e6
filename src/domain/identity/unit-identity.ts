import type { AnnouncedUnitFields, UnitFields, Vehicle } from '../entities/unit';
import { splitKeyTokens, toCompactKey } from '../input/text';
import { applyRegion } from '../language';
import { memoizeByText } from '../memoize-by-text';
import { findOrganization } from '../organizations/match-organization';
import { listSeededOrganizations } from '../organizations/organization';
import { REGIONS } from '../region/region';
import { findVehiclePresets } from '../vehicles/vehicle-presets';
import { compareKeyLists, type Agreement } from './agreement';
import {
  listCallsignIndexKeys,
  listCallsignQueryKeys,
  parseCallsign,
  type CallsignIdentity,
} from './callsign-identity';
import { parsePlates, type PlateIdentity } from './plate-identity';

type RecordFields = Omit<UnitFields, 'vehicles'> & Pick<AnnouncedUnitFields, 'expected_at'>;

/** A unit, an announced unit, an imported row or a scanned sheet. A missing, null or empty value is not stated. */
export type UnitRecord = { [Field in keyof RecordFields]?: RecordFields[Field] | null } & {
  vehicles: readonly Vehicle[];
};

/** A record with its callsign and plates parsed. */
export interface UnitIdentity<Unit extends UnitRecord = UnitRecord> {
  record: Unit;
  callsign: CallsignIdentity | null;
  plates: PlateIdentity[];
}

export function parseUnitIdentity<Unit extends UnitRecord>(record: Unit): UnitIdentity<Unit> {
  return {
    record,
    callsign: parseCallsign(record.callsign ?? ''),
    plates: record.vehicles.flatMap(({ plate }) => parsePlates(plate)),
  };
}

function listKeys(
  { plates, callsign }: UnitIdentity,
  listCallsignKeys: (callsign: CallsignIdentity) => string[],
): string[] {
  const plateKeys = plates.map(({ baseKey }) => `plate:${baseKey}`);
  return [...new Set([...plateKeys, ...(callsign ? listCallsignKeys(callsign) : [])])];
}

/** The keys under which a known unit is stored. */
export function listIndexKeys(identity: UnitIdentity): string[] {
  return listKeys(identity, listCallsignIndexKeys);
}

/** The index keys of every unit whose plate or callsign can be equal or similar to that of `identity`. */
export function listQueryKeys(identity: UnitIdentity): string[] {
  return listKeys(identity, listCallsignQueryKeys);
}

const REGIONAL_ORGANIZATION_LISTS = REGIONS.map((region) =>
  listSeededOrganizations(applyRegion('en', region)),
);

/** The ids of the seeded organizations that `name` matches in any region. */
const listSeededOrganizationIds = memoizeByText((name) => [
  ...new Set(
    REGIONAL_ORGANIZATION_LISTS.flatMap(
      (organizations) => findOrganization(name, organizations)?.organization.id ?? [],
    ),
  ),
]);
const toMemoizedKey = memoizeByText(toCompactKey);

/** The name counts besides the id, since a custom organization has another id on each device. */
function listOrganizationKeys({ org_id, org_name }: UnitRecord): string[] {
  const ids = org_id ? [org_id] : listSeededOrganizationIds(org_name ?? '');
  return [...ids, toMemoizedKey(org_name ?? '')].filter(Boolean);
}

export function compareOrganizations(first: UnitRecord, second: UnitRecord): Agreement {
  return compareKeyLists(listOrganizationKeys(first), listOrganizationKeys(second));
}

/** Equal for the spellings of one preset. Empty for an empty `type`. */
export const toVehicleTypeKey = memoizeByText((type) => {
  const [preset, otherPreset] = findVehiclePresets(type);
  return toCompactKey(preset && !otherPreset ? preset.abbreviation : type);
});

const splitMemoizedTokens = memoizeByText(splitKeyTokens);

/** `similar` if the words of one are among those of the other: "Sinzig" and "OV Sinzig". */
export function compareNames(first: string | null | undefined, second: string | null | undefined): Agreement {
  if (!first || !second) return 'unknown';
  const [firstTokens, secondTokens] = [splitMemoizedTokens(first), splitMemoizedTokens(second)];
  if (firstTokens.join('') === secondTokens.join('')) return 'equal';
  const isSimilar =
    firstTokens.every((token) => secondTokens.includes(token)) ||
    secondTokens.every((token) => firstTokens.includes(token));
  return isSimilar ? 'similar' : 'different';
}
