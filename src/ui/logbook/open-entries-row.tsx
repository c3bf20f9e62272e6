import { router } from 'expo-router';
import ListTodo from 'lucide-react-native/icons/list-todo';
import type { ReactNode } from 'react';
import { countOpenEntries } from '../../core/logbook/open-entry-queries';
import { openItemMessages } from '../../i18n/open-item-messages';
import { useCoreQuery, useDeployment, useMessages } from '../application';
import { ListRow } from '../components';

/** The link to the open entries. Renders nothing while `entryCount` is 0. */
export function OpenEntriesRow(): ReactNode {
  const messages = useMessages(openItemMessages);
  const { id } = useDeployment().deployment;
  const { data: entryCount } = useCoreQuery(['open-entry-count', id], ['log_entries'], (reader) =>
    countOpenEntries(reader, id),
  );
  if (!entryCount) return null;
  return (
    <ListRow
      icon={ListTodo}
      title={messages.openCount(entryCount)}
      onPress={() => router.navigate('/open-entries')}
    />
  );
}
