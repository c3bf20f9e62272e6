import { useEffect } from 'react';
import { getChainHead } from '../../core/hash-chain/stored-entries';
import type { EntryFilter } from '../../core/logbook/entry-queries';
import { hasTypedEntryAfter } from '../../core/logbook/has-typed-entry-after';
import { useCoreQuery, useDeployment, useRouteState } from '../application';

/** The logbook's search and filters. They reset when this device saves an entry, which they could hide. */
export function useEntryFilter(): [EntryFilter, (filter: EntryFilter) => void] {
  const { id } = useDeployment().deployment;
  const [filter, setFilter] = useRouteState<EntryFilter>('filter', {});
  const [checkedSeq, setCheckedSeq] = useRouteState<number | null>('filter-checked-seq', null);
  const isFiltered = Object.values(filter).some(Boolean);
  const { data } = useCoreQuery(
    ['typed-entry-check', id, isFiltered],
    ['log_entries'],
    async (reader) => ({
      headSeq: (await getChainHead(reader, id)).seq,
      hasNewEntry: checkedSeq !== null && (await hasTypedEntryAfter(reader, id, checkedSeq)),
    }),
    { isEnabled: isFiltered },
  );
  useEffect(() => {
    if (!isFiltered) setCheckedSeq(null);
    else if (data?.hasNewEntry) setFilter({});
    else if (data) setCheckedSeq(data.headSeq);
  }, [isFiltered, data, setFilter, setCheckedSeq]);
  return [filter, setFilter];
}
