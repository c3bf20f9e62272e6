import { toCompactKey } from '../check-in/rank-by-query';
import { createFieldError } from '../input/parse-input';
import { SEEDED_ORGANIZATIONS, type Organization } from './organization';

export interface OrganizationMatch {
  organization: Organization;
  /** The rest of the text: "Sinzig" in "FF Sinzig". */
  homeStation: string | null;
}

function toMatchKey(text: string): string {
  return toCompactKey(text) || text;
}

export const SEEDED_KEYS_BY_ID = new Map(
  SEEDED_ORGANIZATIONS.map(({ id, name, abbreviation, aliases }) => [
    id,
    [name.de, name.en, abbreviation, ...aliases].map(toMatchKey),
  ]),
);

/** Whether `text` is the current name of `organization`, or its seeded name in either language. */
export function hasOrganizationName({ id, name }: Organization, text: string): boolean {
  const seededNames = Object.values(
    SEEDED_ORGANIZATIONS.find((organization) => organization.id === id)?.name ?? {},
  );
  return [name, ...seededNames].map(toMatchKey).includes(toMatchKey(text));
}

/** The organizations that have `text` as their name, or else as their abbreviation or an alias. */
function listOrganizationsNamed(text: string, organizations: readonly Organization[]): Organization[] {
  const key = toMatchKey(text);
  const namedOrganization = organizations.find(({ name }) => toMatchKey(name) === key);
  if (namedOrganization) return [namedOrganization];
  return organizations.filter(({ id }) => SEEDED_KEYS_BY_ID.get(id)?.includes(key));
}

/** The matches of the longest leading name or alias. More than one means that it is ambiguous. */
function listMatches(text: string, organizations: readonly Organization[]): OrganizationMatch[] {
  const words = text.trim().split(/\s+/);
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const candidates = listOrganizationsNamed(words.slice(0, wordCount).join(' '), organizations);
    if (candidates.length === 0) continue;
    const remainder = words.slice(wordCount).join(' ');
    return candidates.map((organization) => {
      const repeatsName = listOrganizationsNamed(remainder, organizations).includes(organization);
      return { organization, homeStation: remainder && !repeatsName ? remainder : null };
    });
  }
  return [];
}

/** Null for a new organization and for an ambiguous alias. */
export function findOrganization(
  text: string,
  organizations: readonly Organization[],
): OrganizationMatch | null {
  const [match = null, otherMatch] = listMatches(text, organizations);
  return otherMatch ? null : match;
}

/** Returns null for a new organization; throws a field error for an ambiguous alias. */
export function matchOrganization(
  text: string,
  organizations: readonly Organization[],
): OrganizationMatch | null {
  const matches = listMatches(text, organizations);
  if (matches.length > 1) {
    const names = matches.map(({ organization }) => organization.name).join(', ');
    throw createFieldError('org', 'organization_ambiguous', { names });
  }
  return matches[0] ?? null;
}
