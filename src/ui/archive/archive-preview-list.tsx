import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement, ReactNode } from 'react';
import type { ArchivePreview } from '../../core/archive/archive-preview';
import type { Task } from '../../domain/entities/task';
import type { Unit } from '../../domain/entities/unit';
import { joinTextParts } from '../../domain/join-text-parts';
import { formatStrength } from '../../domain/units/strength';
import { getUnitState } from '../../domain/units/unit-state';
import { archiveMessages } from '../../i18n/archive-messages';
import { unitStateMessages } from '../../i18n/status-messages';
import { useMessages, useNow } from '../application';
import { ItemList, ListRow, OrganizationBadge, SectionHeader, Text, Tile } from '../components';
import { getUnitTitle } from '../identity/get-unit-title';

/** A string is a section title. */
type PreviewItem = string | Task | Unit;

function PreviewRow({ item }: { item: PreviewItem }): ReactNode {
  const messages = useMessages(archiveMessages);
  const stateNames = useMessages(unitStateMessages);
  const now = useNow();
  if (typeof item === 'string') return <SectionHeader title={item} />;
  if ('task_number' in item) {
    return (
      <ListRow
        icon={ClipboardList}
        title={item.title}
        subtitle={messages.taskOutcome(item.dispatched_unit_ids.length)}
      />
    );
  }
  return (
    <ListRow
      leading={<OrganizationBadge abbreviation={item.org_abbreviation} color={item.org_color} />}
      title={getUnitTitle(item)}
      subtitle={joinTextParts([formatStrength(item), stateNames[getUnitState(item, now)]])}
    />
  );
}

export function ArchivePreviewList({
  preview,
  header,
}: {
  preview: ArchivePreview;
  header: ReactElement;
}): ReactNode {
  const messages = useMessages(archiveMessages);
  const { openTasks, presentUnits } = preview;
  const items: PreviewItem[] = [
    ...(openTasks.length > 0 ? [messages.openTasks(openTasks.length), ...openTasks] : []),
    ...(presentUnits.length > 0 ? [messages.presentUnits(presentUnits.length), ...presentUnits] : []),
  ];
  return (
    <ItemList
      items={items}
      header={header}
      getKey={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={(item) => <PreviewRow item={item} />}
      empty={
        <Tile>
          <Text>{messages.nothingOpen}</Text>
        </Tile>
      }
    />
  );
}
