import { createFieldError } from '../input/parse-input';
import { toNameKey } from '../input/text';
import { listTextVariants } from '../language';
import { SEEDED_ORGANIZATIONS, type Organization } from './organization';

export interface OrganizationMatch {
  organization: Organization;
  /** The rest of the text: "Sinzig" in "FF Sinzig". */
  homeStation: string | null;
}

export const SEEDED_KEYS_BY_ID = new Map(
  SEEDED_ORGANIZATIONS.map(({ id, name, abbreviation, aliases }) => [
    id,
    [...listTextVariants(name), abbreviation, ...aliases].map(toNameKey),
  ]),
);

/** Whether `text` is the name or abbreviation of `organization`, or one of its seeded names and aliases. */
function hasOrganizationName({ id, name, abbreviation }: Organization, text: string): boolean {
  return [toNameKey(name), toNameKey(abbreviation), ...(SEEDED_KEYS_BY_ID.get(id) ?? [])].includes(
    toNameKey(text),
  );
}

/** Custom organizations come last, and take precedence over a seeded one of the same name. */
export function findOrganizationByName(
  text: string,
  organizations: readonly Organization[],
): Organization | undefined {
  const key = toNameKey(text);
  return organizations.findLast(({ name }) => toNameKey(name) === key);
}

function listSeededMatches(key: string, organizations: readonly Organization[]): Organization[] {
  const matches = organizations.filter(({ id, abbreviation }) => {
    const keys = SEEDED_KEYS_BY_ID.get(id);
    return keys && (keys.includes(key) || abbreviation.toLowerCase() === key);
  });
  const namedMatch = matches.find(({ name }) => toNameKey(name) === key);
  return namedMatch ? [namedMatch] : matches;
}

/** The organizations that have `text` as their name, or else as their abbreviation or an alias. */
function listOrganizationsNamed(text: string, organizations: readonly Organization[]): Organization[] {
  const namedOrganization = findOrganizationByName(text, organizations);
  return namedOrganization ? [namedOrganization] : listSeededMatches(toNameKey(text), organizations);
}

/** Ordinary words that also start unrelated names, as in "El Paso Fire Department" or "Red Cross Youth". */
const EXACT_MATCH_KEYS = new Set(
  `andere arc army command contractor cp el ema fire forestry k9 kit military mountainrescue other police redcross sonstige tel utility
  vol volunteers works`.split(/\s+/),
);
const LEGAL_FORM_PATTERN = /,? (e\. ?V\.?|eV|gGmbH)(?= |$)/i;
/** The text continues the name instead of stating a location. */
const NAME_CONTINUATION_PATTERN = /^(&|\+|(and|und|youth|jugend)\b)/i;

/** Removes what separates a location from the preceding name, as in "(Sinzig)", "- Sinzig" or "of New York". */
function trimLocation(text: string): string {
  return text.replace(/^[\s.,:/)–-]+((of|der) )?/, '').replace(/^\(([^()]*)\)/, '$1');
}

/** The seeded organizations with the longest name or alias that starts `text`, and the rest of `text`. */
function findLeadingName(
  text: string,
  organizations: readonly Organization[],
): { candidates: Organization[]; remainder: string } | null {
  for (const word of [...text.matchAll(/[\p{L}\p{M}\p{N}'’]+/gu)].reverse()) {
    const endIndex = word.index + word[0].length;
    const key = toNameKey(text.slice(0, endIndex));
    const candidates = EXACT_MATCH_KEYS.has(key) ? [] : listSeededMatches(key, organizations);
    if (candidates.length > 0) return { candidates, remainder: trimLocation(text.slice(endIndex)) };
  }
  return null;
}

/** Matches the whole text, or else a seeded name that a location follows. More than one match means ambiguity. */
function listMatches(text: string, organizations: readonly Organization[]): OrganizationMatch[] {
  const namedOrganizations = listOrganizationsNamed(text.trim(), organizations);
  if (namedOrganizations.length > 0)
    return namedOrganizations.map((organization) => ({ organization, homeStation: null }));
  const leadingName = findLeadingName(text.trim().replace(LEGAL_FORM_PATTERN, ''), organizations);
  if (!leadingName || NAME_CONTINUATION_PATTERN.test(leadingName.remainder)) return [];
  const secondName = findLeadingName(leadingName.remainder, organizations);
  return leadingName.candidates.map((organization) => {
    const { remainder } = secondName?.candidates.includes(organization) ? secondName : leadingName;
    return { organization, homeStation: remainder || null };
  });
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

/** The organization that `text` names, also as "THW e.V." or "Johanniter (JUH)". */
export function findOrganizationByAnyName(
  text: string,
  organizations: readonly Organization[],
): Organization | undefined {
  return (
    organizations.find((organization) => hasOrganizationName(organization, text)) ??
    listMatches(text, organizations).find(({ homeStation }) => homeStation === null)?.organization
  );
}
