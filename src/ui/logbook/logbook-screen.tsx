import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState, type ReactNode } from 'react';
import { listLogEntries } from '../../core/logbook/entry-queries';
import type { ListedEntry } from '../../domain/logbook/open-items';
import { isSameDate } from '../../domain/time/format-time';
import { formatWeekdayAndDate } from '../../i18n/format-relative-time';
import { logbookMessages } from '../../i18n/logbook-messages';
import { useCoreInfiniteQuery, useDeployment, useIsWide, useLanguage, useRouteState } from '../application';
import { Button, EmptyState, Pane, SectionHeader, SplitView, VirtualList } from '../components';
import { CorrectButton, EntryDetail } from './entry-detail';
import { EntryFilterBar } from './entry-filter-bar';
import { EntryRow } from './entry-row';
import { OpenEntriesRow } from './open-entries-row';
import { useEntryFilter } from './use-entry-filter';

export function LogbookScreen(): ReactNode {
  const { deployment, isReadOnly } = useDeployment();
  const language = useLanguage();
  const messages = logbookMessages[language];
  const isWide = useIsWide();
  const [filter, setFilter] = useEntryFilter();
  const [openedSeq, setOpenedSeq] = useRouteState<number | null>('open-entry', null);
  const [firstSeq, setFirstSeq] = useState<number | null>(null);
  const selectedSeq = openedSeq ?? firstSeq;
  const query = useCoreInfiniteQuery(
    ['entries', deployment.id, filter],
    ['log_entries'],
    async (reader, beforeSeq: number | null) => ({
      ...(await listLogEntries(reader, deployment.id, filter, beforeSeq)),
      filter,
    }),
  );
  const openEntry = useCallback(
    (seq: number) => (isWide ? setOpenedSeq(seq) : router.navigate(`/entry/${seq}`)),
    [isWide, setOpenedSeq],
  );
  // The first selection is pinned, so that a new entry does not replace the one that is being read.
  const newestSeq = query.data?.[0]?.seq;
  if (selectedSeq === null && newestSeq !== undefined) setFirstSeq(newestSeq);

  function renderEntry(entry: ListedEntry, index: number): ReactNode {
    const newerEntry = query.data?.[index - 1];
    return (
      <>
        {!(newerEntry && isSameDate(newerEntry.ts, entry.ts)) && (
          <SectionHeader title={formatWeekdayAndDate(entry.ts, language)} />
        )}
        <EntryRow entry={entry} isSelected={isWide && entry.seq === selectedSeq} onOpen={openEntry} />
      </>
    );
  }

  const newEntryButton = (
    <Button
      variant="primary"
      icon={PenLine}
      label={messages.newEntry}
      onPress={() => router.navigate('/entry/new')}
    />
  );
  const emptyState = (
    <EmptyState
      icon={SearchX}
      title={messages.noMatches}
      message={messages.noMatchesHint}
      action={<Button label={messages.showAll} onPress={() => setFilter({})} />}
    />
  );
  return (
    <SplitView
      list={
        <Pane isScrollable={false} footer={!isReadOnly && newEntryButton}>
          <EntryFilterBar filter={filter} onChange={setFilter} />
          <VirtualList
            filterKey={JSON.stringify(query.firstPage?.filter)}
            query={query}
            getKey={({ seq }) => String(seq)}
            renderItem={renderEntry}
            header={<OpenEntriesRow />}
            empty={emptyState}
          />
        </Pane>
      }
      detail={
        selectedSeq !== null && (
          <Pane
            key={selectedSeq}
            footer={!isReadOnly && <CorrectButton seq={selectedSeq} variant="secondary" />}
          >
            <EntryDetail seq={selectedSeq} onOpen={setOpenedSeq} />
          </Pane>
        )
      }
    />
  );
}
