/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { LOG_ENTRY_QUERY } from '../../../domain/desk/desk-queries';
import type { ListedEntry } from '../../../domain/logbook/open-items';
import { commonMessages } from '../../../i18n/common-messages';
import { lanPageMessages } from '../../../i18n/lan-page-messages';
import { useDesk } from '../use-desk';

interface LinkedEntryProps {
  seq: number;
  renderEntry: (entry: ListedEntry) => ComponentChildren;
}

/** Loads an entry that may lie outside the loaded pages, and keeps it current. */
export function LinkedEntry({ seq, renderEntry }: LinkedEntryProps): ComponentChildren {
  const { client, pollNow, state, store, language } = useDesk();
  const [entry, setEntry] = useState(() =>
    store.allEntries.getLog()?.entries.find((item) => item.seq === seq),
  );
  useEffect(() => {
    const removeLoader = client.addDataLoader(async () => {
      const result = await client.sendQuery(LOG_ENTRY_QUERY, { seq });
      if (result.isOk) setEntry(result.value.entry);
      return result.isOk;
    });
    void pollNow();
    return removeLoader;
  }, [client, pollNow, seq]);
  const notice = state.failure ? lanPageMessages[language].disconnected : commonMessages[language].loading;
  return <blockquote>{entry ? renderEntry(entry) : notice}</blockquote>;
}
