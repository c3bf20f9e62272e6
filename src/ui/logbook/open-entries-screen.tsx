import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { listOpenEntries } from '../../core/logbook/open-entry-queries';
import { joinTextParts } from '../../domain/join-text-parts';
import type { LogEntry } from '../../domain/logbook/readable-entry';
import { formatDateTime } from '../../domain/time/format-time';
import { entryMessages } from '../../i18n/entry-messages';
import { summarizeEntry } from '../../i18n/format-entry-version';
import { openItemMessages } from '../../i18n/open-item-messages';
import { useCoreInfiniteQuery, useDeployment, useLanguage } from '../application';
import { EmptyState, ListRow, Screen, VirtualList } from '../components';
import { ItemStateButton } from './item-state-button';

const PAGE_SIZE = 40;

export function OpenEntriesScreen(): ReactNode {
  const { deployment, isReadOnly } = useDeployment();
  const language = useLanguage();
  const messages = openItemMessages[language];
  const query = useCoreInfiniteQuery(
    ['open-entries', deployment.id],
    ['log_entries'],
    (reader, cursor: number | null) => listOpenEntries(reader, deployment.id, { cursor, limit: PAGE_SIZE }),
  );

  function renderEntry(entry: LogEntry): ReactNode {
    const { seq, occurred_at, sender } = entry;
    return (
      <ListRow
        title={summarizeEntry(entry)}
        subtitle={joinTextParts([
          entryMessages[language].entryNumber(seq),
          formatDateTime(occurred_at, language),
          sender,
        ])}
        testID={`open-entry-${seq}`}
        onPress={() => router.navigate(`/entry/${seq}`)}
        action={!isReadOnly && <ItemStateButton seq={seq} isOpen />}
      />
    );
  }

  return (
    <Screen title={messages.title} isScrollable={false}>
      <VirtualList
        query={query}
        getKey={({ seq }) => String(seq)}
        renderItem={renderEntry}
        empty={<EmptyState icon={CircleCheck} title={messages.empty} message={messages.emptyHint} />}
      />
    </Screen>
  );
}
