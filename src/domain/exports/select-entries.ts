import { toEpochMinutes } from './epoch-minutes';
import type { ExportTimeRange } from './export-options';
import type { EntrySummary } from './log-snapshot';

/** The entries whose event lies in `range`, both end minutes included, and all corrections of those entries. */
export function selectEntries(
  entries: readonly EntrySummary[],
  { from, until }: ExportTimeRange,
): EntrySummary[] {
  if (!from && !until) return [...entries];
  const firstMinute = from ? toEpochMinutes(from) : -Infinity;
  const lastMinute = until ? toEpochMinutes(until) : Infinity;
  const selectedIds = new Set<string | null>();
  return entries.filter(({ id, occurred_at, corrects_id }) => {
    const minute = toEpochMinutes(occurred_at);
    // An altered, unparsable time compares as false, so its entry is included.
    const isOutsideRange = minute < firstMinute || minute > lastMinute;
    if (isOutsideRange && !selectedIds.has(corrects_id)) return false;
    selectedIds.add(id);
    return true;
  });
}
