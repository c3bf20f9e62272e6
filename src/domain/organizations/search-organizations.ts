import { rankByQuery } from '../check-in/rank-by-query';
import { toCompactKey } from '../input/text';
import { SEEDED_KEYS_BY_ID } from './match-organization';
import type { Organization } from './organization';

/** Best match first, by abbreviation, name or alias. An empty `query` returns all in their given order. */
export function searchOrganizations(query: string, organizations: readonly Organization[]): Organization[] {
  return rankByQuery(organizations, query, ({ id, abbreviation, name }) => [
    toCompactKey(abbreviation),
    toCompactKey(name),
    ...(SEEDED_KEYS_BY_ID.get(id) ?? []),
  ]);
}
