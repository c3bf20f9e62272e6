import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { getEntryEntities } from '../../core/logbook/get-entry-entities';
import { formatTaskLabel } from '../../i18n/format-task-label';
import { useCoreQuery, useDeployment, useLanguage } from '../application';
import { IncrementalList, ListRow } from '../components';
import { getUnitTitle } from '../identity/get-unit-title';

/** The tasks and units that an automatic entry changed. */
export function EntryEntityLinks({ seq }: { seq: number }): ReactNode {
  const { id } = useDeployment().deployment;
  const language = useLanguage();
  const { data } = useCoreQuery(['entry-entities', id, seq], ['units', 'tasks'], (reader) =>
    getEntryEntities(reader, id, seq),
  );
  if (!data) return null;
  const links = [
    ...data.tasks.map((task) => ({
      href: `/task/${task.id}`,
      icon: ClipboardList,
      title: formatTaskLabel(task, language),
    })),
    ...data.units.map((unit) => ({ href: `/unit/${unit.id}`, icon: Truck, title: getUnitTitle(unit) })),
  ];
  return (
    <IncrementalList
      items={links}
      renderItem={({ href, ...content }) => (
        <ListRow key={href} {...content} onPress={() => router.navigate(href)} />
      )}
    />
  );
}
