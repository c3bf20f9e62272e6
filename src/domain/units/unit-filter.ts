import { expandDesignatorTerms } from '../check-in/callsign-designators';
import { toCallsignKey } from '../check-in/callsign-key';
import { toPlateKey } from '../identity/plate-identity';
import { splitSearchTerms } from '../input/text';

/** `checked_out` and `all` exclude voided units. */
export const UNIT_STATUS_FILTERS = [
  'present',
  'available',
  'deployed',
  'overdue',
  'reserved',
  'rest_period',
  'not_operational',
  'leaving',
  'checked_out',
  'voided',
  'all',
] as const;

export type UnitStatusFilter = (typeof UNIT_STATUS_FILTERS)[number];

/** `availability` lists available units, then those in a rest period, deployed and not operational, each by longest wait. */
export type UnitSortOrder = 'number' | 'newest' | 'longest_wait' | 'first_to_leave' | 'availability';

export interface UnitFilter {
  search?: string;
  /** Defaults to `present`. `unassigned` is present and on no task. */
  status?: UnitStatusFilter | 'resting' | 'unassigned';
  orgId?: string;
  category?: string;
  formation?: string;
  /** Defaults to `number`. */
  sort?: UnitSortOrder;
}

/**
 * For each word of `query`, the spellings of which a unit's search text must contain one. A word with a separator also
 * matches as a plate or callsign with other separators, and `#12` matches that unit number only.
 */
export function listTermSpellings(query: string): string[][] {
  return expandDesignatorTerms(splitSearchTerms(query)).map((spellings) => {
    const [term] = spellings;
    if (/^#\d+$/.test(term)) return [`${term}\n`];
    if (!/[^\p{L}\p{N}]/u.test(term)) return spellings;
    return [...spellings, toPlateKey(term), toCallsignKey(term)].filter((spelling) => spelling !== null);
  });
}

export function hasGroupFilter({ orgId, category, formation }: UnitFilter): boolean {
  return !!(orgId || category || formation);
}
