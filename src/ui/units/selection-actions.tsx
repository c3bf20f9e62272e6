import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BedDouble from 'lucide-react-native/icons/bed-double';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useMessages } from '../application';
import { ActionKey, Column, Columns, STATUS_ICONS, Text } from '../components';
import { useUnitDialog } from './use-unit-dialog';

/** The footer of the unit list while several units are being selected. */
export function SelectionActions({
  unitIds,
  onDone,
}: {
  unitIds: readonly string[];
  onDone: () => void;
}): ReactNode {
  const messages = useMessages(unitListMessages);
  const { rest, checkOut } = useMessages(unitActionMessages);
  const { dialog, openDialog } = useUnitDialog('selection', onDone);

  function openTaskForm(): void {
    router.navigate({ pathname: '/task/new', params: { unitIds: unitIds.join() } });
    onDone();
  }

  const actions = [
    { icon: ArrowLeftRight, label: messages.status, onPress: () => openDialog('status', unitIds) },
    { icon: BedDouble, label: rest, onPress: () => openDialog('rest', unitIds) },
    { icon: ClipboardList, label: messages.task, onPress: openTaskForm },
    {
      icon: STATUS_ICONS.checked_out,
      label: checkOut,
      onPress: () => openDialog('checkout', unitIds),
    },
  ];
  return (
    <Column gap="xs">
      <Text variant="caption" aria-live="polite">
        {messages.selectedCount(unitIds.length)}
      </Text>
      <Columns gap="xs">
        {actions.map((action) => (
          <ActionKey key={action.label} {...action} isDisabled={unitIds.length === 0} />
        ))}
      </Columns>
      {dialog}
    </Column>
  );
}
