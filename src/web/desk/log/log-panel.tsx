/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import type { LogFilter } from '../../../domain/desk/desk-queries';
import { MAX_SHORT_TEXT_LENGTH } from '../../../domain/input/field-schemas';
import { commonMessages } from '../../../i18n/common-messages';
import { deskMessages } from '../../../i18n/desk-messages';
import { entryMessages } from '../../../i18n/entry-messages';
import { logbookMessages } from '../../../i18n/logbook-messages';
import { Banner } from '../../shared/banner';
import { TextField } from '../../shared/text-field';
import { EMPTY_FILTER } from '../desk-store';
import { ENTRY_COMMAND_NAMES } from '../drafts/draft-commands';
import { SelectField } from '../select-field';
import { useDesk } from '../use-desk';
import { useShortcut } from '../use-shortcut';
import { EntryList } from './entry-list';

export function LogPanel(): ComponentChildren {
  const { store, state, pollNow, language } = useDesk();
  const messages = { ...commonMessages[language], ...logbookMessages[language], ...deskMessages[language] };
  const { fields, kinds } = entryMessages[language];
  const searchRef = useRef<HTMLDivElement>(null);
  const listRef = useRef<HTMLDivElement>(null);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const isFiltered = filter.searchText.trim() !== '' || filter.kind !== null;
  const list = isFiltered ? store.searchResults : store.allEntries;
  const log = list.getLog();
  const isLoaded = isFiltered ? log?.filter === filter : log !== null;
  const lastEntryCommandId = [...state.deliveries, ...state.entries]
    .filter(({ commandName, refusal }) => ENTRY_COMMAND_NAMES.includes(commandName) && !refusal)
    .at(-1)?.commandId;

  useLayoutEffect(() => {
    store.searchResults.setFilter(isFiltered ? filter : null);
    listRef.current?.scrollTo(0, 0);
    void pollNow();
  }, [store, pollNow, filter, isFiltered]);
  // A filter could hide the entry that was just saved, so it is reset, except `kind === 'manual'`.
  useLayoutEffect(
    () => setFilter(({ kind }) => ({ searchText: '', kind: kind === 'manual' ? kind : null })),
    [lastEntryCommandId],
  );
  useShortcut('Control+F', () => {
    const input = searchRef.current?.querySelector('input');
    input?.focus();
    input?.select();
  });

  const resetButton = isFiltered && (
    <button className="plain link" onClick={() => setFilter(EMPTY_FILTER)}>
      {messages.showAll}
    </button>
  );
  return (
    <section className="stack log-panel" aria-label={messages.logbook}>
      <div
        ref={searchRef}
        className="tile log-search"
        role="search"
        onKeyDown={({ key }) => key === 'Escape' && setFilter(EMPTY_FILTER)}
      >
        <TextField
          label={messages.search}
          placeholder={`${messages.controlKey}+F`}
          value={filter.searchText}
          onChange={(text) => setFilter({ ...filter, searchText: text.slice(0, MAX_SHORT_TEXT_LENGTH) })}
        />
        <SelectField
          label={fields.kind}
          options={[['', messages.all], ...Object.entries(kinds)]}
          value={filter.kind ?? ''}
          onChange={(kind) => setFilter({ ...filter, kind: (kind || null) as LogFilter['kind'] })}
        />
      </div>
      {!isLoaded && state.failure && (
        <Banner tone="warning" title={isFiltered ? messages.searchOffline : messages.logOffline} />
      )}
      {isLoaded && log?.entries.length === 0 && (
        <Banner tone="neutral" title={messages.noMatches} action={resetButton}>
          {messages.noMatchesHint}
        </Banner>
      )}
      <div ref={listRef} className="stack log-list" tabIndex={0} aria-busy={!isLoaded}>
        <EntryList list={log && (isLoaded || !state.failure) ? list : store.allEntries} />
      </div>
    </section>
  );
}
