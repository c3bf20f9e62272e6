import organizationData from '../../../assets/data/organizations.json';
import { toCallsignKey } from '../check-in/duplicate-keys';
import type { Language } from '../language';

export interface Organization {
  id: string;
  name: string;
  abbreviation: string;
  color: string;
}

/** Their ids are the same on every device. */
export const SEEDED_ORGANIZATIONS = organizationData.organizations;

export function listSeededOrganizations(language: Language): Organization[] {
  return SEEDED_ORGANIZATIONS.map(({ id, name, abbreviation, color }) => ({
    id,
    name: name[language],
    abbreviation,
    color,
  }));
}

const CUSTOM_COLORS = [
  '#5d4037',
  '#00838f',
  '#9e9d24',
  '#4527a0',
  '#ef6c00',
  '#ad1457',
  '#33691e',
  '#1565c0',
];

/** A new organization: its initials as abbreviation, and the next color in rotation. */
export function buildOrganization(id: string, name: string, organizationCount: number): Organization {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? [name];
  const letters = words.length > 1 ? words.map((word) => [...word][0]) : [...words[0]];
  return {
    id,
    name,
    abbreviation: letters
      .slice(0, words.length === 1 && letters.length > 4 ? 3 : 4)
      .join('')
      .toUpperCase(),
    color: CUSTOM_COLORS[organizationCount % CUSTOM_COLORS.length] as string,
  };
}

/** The seeded organization with `key`, under its current name in `organizations`. */
export function findSeededOrganization(
  key: string | undefined,
  organizations: readonly Organization[],
): Organization | undefined {
  const seededId = SEEDED_ORGANIZATIONS.find((organization) => organization.key === key)?.id;
  return organizations.find(({ id }) => id === seededId);
}

/** The organization whose radio prefix starts `callsign`: THW for "Heros 22/51". */
export function findOrganizationByCallsign(
  callsign: string,
  organizations: readonly Organization[],
): Organization | undefined {
  const [firstWord] = (toCallsignKey(callsign) ?? '').split(' ');
  const seededOrganization = SEEDED_ORGANIZATIONS.find(({ callsign_prefixes }) =>
    callsign_prefixes.some((prefix: string) => prefix.toLowerCase() === firstWord),
  );
  return findSeededOrganization(seededOrganization?.key, organizations);
}
