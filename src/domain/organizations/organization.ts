import organizationData from '../../../assets/data/organizations.json';
import { getRegion, localizeText, type Language } from '../language';

export interface Organization {
  id: string;
  name: string;
  abbreviation: string;
  color: string;
  /** A German organization outside Germany: recognized when it is typed, but not offered. */
  is_foreign?: true;
}

/** Their ids are the same on every device. */
export const SEEDED_ORGANIZATIONS = organizationData.organizations;

function toOrganization(seed: (typeof SEEDED_ORGANIZATIONS)[number], language: Language): Organization {
  const abbreviations: Partial<Record<Language, string>> = seed.regional_abbreviations ?? {};
  return {
    id: seed.id,
    name: localizeText(seed.name, language),
    abbreviation: abbreviations[language] ?? seed.abbreviation,
    color: seed.color,
  };
}

/** The region's organizations, the most common first, then the remaining German ones. */
export function listSeededOrganizations(language: Language): Organization[] {
  const regionalKeys = organizationData.keys_by_region[getRegion(language)];
  return [...new Set([...regionalKeys, ...organizationData.keys_by_region.germany])]
    .flatMap((key) => SEEDED_ORGANIZATIONS.find((seed) => seed.key === key) ?? [])
    .map((seed) => ({
      ...toOrganization(seed, language),
      ...(!regionalKeys.includes(seed.key) && { is_foreign: true }),
    }));
}

/** The seeded organizations of every region. */
export function listAllSeededOrganizations(language: Language): Organization[] {
  return SEEDED_ORGANIZATIONS.map((seed) => toOrganization(seed, language));
}

/** The options of an organization picker. A custom organization replaces a seeded one of the same name. */
export function listOfferedOrganizations(organizations: readonly Organization[]): Organization[] {
  const domesticOrganizations = organizations.filter(({ is_foreign }) => !is_foreign);
  return [
    ...new Map(domesticOrganizations.map((organization) => [organization.name, organization])).values(),
  ];
}

export const ORGANIZATION_COLORS = {
  brown: '#5d4037',
  teal: '#00838f',
  olive: '#9e9d24',
  violet: '#4527a0',
  orange: '#ef6c00',
  magenta: '#ad1457',
  green: '#33691e',
  blue: '#1565c0',
  red: '#d32f2f',
  yellow: '#fbc02d',
  pink: '#f48fb1',
  grey: '#757575',
};

export function getNextColor(organizationCount: number): string {
  const colors = Object.values(ORGANIZATION_COLORS);
  return colors[organizationCount % colors.length] as string;
}

/** The initials of several words, or the start of one. */
export function abbreviateOrganizationName(name: string): string {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? [name];
  const letters = words.length > 1 ? words.map((word) => [...word][0]) : [...words[0]];
  return letters
    .slice(0, words.length === 1 && letters.length > 4 ? 3 : 4)
    .join('')
    .toUpperCase();
}

export function buildOrganization(id: string, name: string, organizationCount: number): Organization {
  return { id, name, abbreviation: abbreviateOrganizationName(name), color: getNextColor(organizationCount) };
}

/** The seeded organization with `key`, under its current name in `organizations`. */
export function findSeededOrganization(
  key: string | undefined,
  organizations: readonly Organization[],
): Organization | undefined {
  const seededId = SEEDED_ORGANIZATIONS.find((organization) => organization.key === key)?.id;
  return organizations.find(({ id }) => id === seededId);
}

/** Undefined for a custom organization. */
export function getSeededKey(organizationId: string | undefined): string | undefined {
  return SEEDED_ORGANIZATIONS.find(({ id }) => id === organizationId)?.key;
}
