import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BedDouble from 'lucide-react-native/icons/bed-double';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { TARGET_SIZES } from '../../theme/scales';
import { useMessages } from '../application';
import { ActionButton, Columns, STATUS_ICONS } from '../components';
import { useUnitDialog } from './use-unit-dialog';

const styles = StyleSheet.create({
  button: { minWidth: TARGET_SIZES.standard, minHeight: TARGET_SIZES.standard },
});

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
    <>
      <Columns gap="xs">
        {actions.map((action) => (
          <ActionButton
            key={action.label}
            {...action}
            isDisabled={unitIds.length === 0}
            style={styles.button}
          />
        ))}
      </Columns>
      {dialog}
    </>
  );
}
