import type { VehicleFormValues } from '../check-in/form-values';
import { parseCallsign } from '../identity/callsign-identity';
import { foldText } from '../input/text';
import { splitVehicleRow } from '../vehicles/split-vehicle-row';
import { findVehiclePresets } from '../vehicles/vehicle-presets';
import { findOrganization } from './match-organization';
import {
  findSeededOrganization,
  getSeededKey,
  listOfferedOrganizations,
  SEEDED_ORGANIZATIONS,
  type Organization,
} from './organization';

interface OrganizationEvidence {
  /** The keys of the seeded organizations that fit, the most common first. */
  keys: string[];
  /** False for a vehicle type that other organizations use too, such as a command car or a wheel loader. */
  isConclusive: boolean;
}

const KEY_BY_PLATE_PREFIX: Readonly<Record<string, string>> = {
  thw: 'thw',
  y: 'military',
  bp: 'federal_police',
};
const EXCLUSIVE_PRESET_PATTERN = /^(\w*LF|TSF|DLK|V?RW|FwK|GKW|Mz[KG]W|MLW|MTW (TZ|FGr|OV))\b/;

function findNamedKey(text: string, organizations: readonly Organization[]): string | undefined {
  return getSeededKey(findOrganization(text, organizations)?.organization.id);
}

/** By a leading name, as in "DRK Koblenz 1/83", and by the radio prefix, also in "HerosSinzig". */
function listCallsignOrganizationKeys(callsign: string, organizations: readonly Organization[]): string[] {
  const spacedCallsign = callsign.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' ');
  const prefix = parseCallsign(callsign)?.prefix ?? parseCallsign(spacedCallsign)?.prefix;
  const prefixOrganizations = SEEDED_ORGANIZATIONS.filter(({ callsign_prefixes }) =>
    callsign_prefixes.some((seededPrefix: string) => foldText(seededPrefix) === prefix),
  );
  const namedKey = findNamedKey(callsign, organizations);
  return [...(namedKey ? [namedKey] : []), ...prefixOrganizations.map(({ key }) => key)];
}

function findEvidence(
  callsign: string,
  vehicles: readonly VehicleFormValues[],
  organizations: readonly Organization[],
): OrganizationEvidence {
  // Radio prefixes, plate prefixes and the organizations of vehicle types are German conventions.
  if (organizations.some(({ is_foreign }) => is_foreign)) {
    const [firstWord] = callsign.trim().toUpperCase().split(/[ -]/);
    const namedOrganization = listOfferedOrganizations(organizations).find(
      ({ abbreviation }) => abbreviation === firstWord,
    );
    const namedKey = getSeededKey(namedOrganization?.id);
    return { keys: namedKey ? [namedKey] : [], isConclusive: namedKey !== undefined };
  }
  const plateKeys = vehicles.flatMap(
    ({ plate }) =>
      KEY_BY_PLATE_PREFIX[/^ *(thw|y|bp)[ -]*\d/.exec(foldText(plate.normalize('NFKC')))?.[1] ?? ''] ?? [],
  );
  const presets = vehicles
    .flatMap(splitVehicleRow)
    .flatMap(({ type }) => findVehiclePresets(type).slice(0, 1))
    .filter(({ organization_kind }) => organization_kind === 'fire' || organization_kind === 'thw');
  const exclusiveKeys = presets.flatMap(({ abbreviation, organization_kind }) =>
    EXCLUSIVE_PRESET_PATTERN.test(abbreviation) ? organization_kind : [],
  );
  const typeKeys = exclusiveKeys.includes('fire')
    ? [...exclusiveKeys, 'industrial_fire', 'civil_protection', 'military']
    : exclusiveKeys;
  const keys = [listCallsignOrganizationKeys(callsign, organizations), plateKeys, typeKeys].find(
    ({ length }) => length > 0,
  );
  return {
    keys: keys ?? presets.map(({ organization_kind }) => organization_kind),
    isConclusive: keys !== undefined,
  };
}

/**
 * The organization that the callsign, else a plate, else a vehicle type implies, or the empty string. `convoyOrg`, the
 * previous unit's organization, is returned unless one of them contradicts it.
 */
export function inferOrganizationName(
  { callsign, vehicles }: { callsign: string; vehicles: readonly VehicleFormValues[] },
  convoyOrg: string,
  organizations: readonly Organization[],
): string {
  const { keys, isConclusive } = findEvidence(callsign, vehicles, organizations);
  // A custom organization is typically a fire service under a local name.
  const convoyKey = findNamedKey(convoyOrg, organizations) ?? 'fire';
  if (convoyOrg && (!isConclusive || keys.includes(convoyKey))) return convoyOrg;
  return findSeededOrganization(keys[0], organizations)?.name ?? '';
}
