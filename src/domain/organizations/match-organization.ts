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

function findCandidates(text: string, organizations: readonly Organization[]): Organization[] {
  const key = toMatchKey(text);
  const namedOrganization = organizations.find(({ name }) => toMatchKey(name) === key);
  if (namedOrganization) return [namedOrganization];
  return organizations.filter(({ id }) => SEEDED_KEYS_BY_ID.get(id)?.includes(key));
}

/** Matches the longest leading name or alias. Returns null for a new organization; throws on an ambiguous alias. */
export function matchOrganization(
  text: string,
  organizations: readonly Organization[],
): OrganizationMatch | null {
  const words = text.trim().split(/\s+/);
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const candidates = findCandidates(words.slice(0, wordCount).join(' '), organizations);
    const [organization] = candidates;
    if (!organization) continue;
    if (candidates.length > 1) {
      throw createFieldError('org', 'organization_ambiguous', {
        names: candidates.map(({ name }) => name).join(', '),
      });
    }
    const remainder = words.slice(wordCount).join(' ');
    const repeatsName = findCandidates(remainder, organizations).includes(organization);
    return { organization, homeStation: remainder && !repeatsName ? remainder : null };
  }
  return null;
}
