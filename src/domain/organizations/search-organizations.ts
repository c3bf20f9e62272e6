import { rankByQuery } from '../check-in/rank-by-query';
import { toCompactKey } from '../input/text';
import { SEEDED_KEYS_BY_ID } from './match-organization';
import { listOfferedOrganizations, type Organization } from './organization';

/** Best match first, by abbreviation, name or alias. An empty `query` returns the offered ones in their given order. */
export function searchOrganizations(query: string, organizations: readonly Organization[]): Organization[] {
  return rankByQuery(listOfferedOrganizations(organizations), query, ({ id, abbreviation, name }) => [
    toCompactKey(abbreviation),
    toCompactKey(name),
    ...(SEEDED_KEYS_BY_ID.get(id) ?? []),
  ]);
}
