import { router } from 'expo-router';
import BedDouble from 'lucide-react-native/icons/bed-double';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClockArrowDown from 'lucide-react-native/icons/clock-arrow-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Task } from '../../domain/entities/task';
import type { PresentStatus, Unit } from '../../domain/entities/unit';
import { statusMessages } from '../../i18n/status-messages';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useCommand, useLanguage } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { ActionKey, Row, Segmented, STATUS_ICONS, Tile } from '../components';
import { UnitDispatchRows } from '../dispatch/unit-dispatch-rows';
import { getUnitTitle } from '../identity/get-unit-title';
import { listStatusOptions } from './status-options';
import { useChangeToast } from './use-change-toast';
import { useUnitDialog } from './use-unit-dialog';

const styles = StyleSheet.create({ actionKey: { flexGrow: 1 } });

/** The keys apply at once, and the toast offers Undo. */
function StatusKeys({ unit }: { unit: Unit }): ReactNode {
  const executeCommand = useCommandExecutor();
  const language = useLanguage();
  const showChangeToast = useChangeToast();
  const statusCommand = useCommand(async (status: PresentStatus) => {
    const receipt = await executeCommand('changeUnitStatus', { unit_ids: [unit.id], status });
    // The second tap of a double tap changes nothing, and must not replace the toast with the Undo.
    if (receipt.seqs.length > 0)
      showChangeToast(`${getUnitTitle(unit)}: ${statusMessages[language][status]}`, receipt);
  });
  return (
    <Segmented
      isLarge
      label={unitListMessages[language].status}
      options={listStatusOptions(language)}
      value={unit.status as PresentStatus}
      onChange={statusCommand.run}
    />
  );
}

/** The frequent actions on a present unit. */
export function UnitStatusTiles({ unit, task }: { unit: Unit; task: Task | undefined }): ReactNode {
  const language = useLanguage();
  const messages = unitActionMessages[language];
  const { dialog, openDialog } = useUnitDialog(unit.id);
  const actions = [
    { icon: ClockArrowDown, label: messages.backdate, onPress: () => openDialog('status', [unit.id]) },
    { icon: BedDouble, label: messages.rest, onPress: () => openDialog('rest', [unit.id]) },
    {
      icon: ClipboardList,
      label: unitListMessages[language].task,
      onPress: () => router.navigate(task ? `/task/${task.id}` : `/task/new?unitIds=${unit.id}`),
    },
    {
      icon: STATUS_ICONS.checked_out,
      label: messages.checkOut,
      onPress: () => openDialog('checkout', [unit.id]),
    },
  ];
  return (
    <>
      <Tile>
        <StatusKeys unit={unit} />
      </Tile>
      <UnitDispatchRows unit={unit} task={task} />
      <Tile>
        <Row gap="xs" align="stretch" isWrapping>
          {actions.map((action) => (
            <ActionKey key={action.label} {...action} style={styles.actionKey} />
          ))}
        </Row>
      </Tile>
      {dialog}
    </>
  );
}
