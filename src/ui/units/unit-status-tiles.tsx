import { router } from 'expo-router';
import BedDouble from 'lucide-react-native/icons/bed-double';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClockArrowDown from 'lucide-react-native/icons/clock-arrow-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { UnitDetail } from '../../core/units/get-unit-detail';
import type { PresentStatus } from '../../domain/entities/unit';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useApplication, useLanguage } from '../application';
import { ActionButton, Row, Segmented, STATUS_ICONS, Tile } from '../components';
import { UnitDispatchRows } from '../dispatch/unit-dispatch-rows';
import { listStatusOptions } from './status-options';
import { StatusReasonRow } from './status-reason-row';
import { useStatusChange } from './use-status-change';
import { useUnitDialog } from './use-unit-dialog';

const styles = StyleSheet.create({ actionButton: { flexGrow: 1 } });

/** The frequent actions on a present unit. */
export function UnitStatusTiles({ detail: { unit, tasks, history } }: { detail: UnitDetail }): ReactNode {
  const task = tasks.find(({ id }) => id === unit.task_id);
  const { repeatedTaps } = useApplication();
  const changeStatus = useStatusChange();
  const language = useLanguage();
  const messages = unitActionMessages[language];
  const { dialog, openDialog } = useUnitDialog(unit.id);
  const newTaskAction = {
    icon: ClipboardList,
    label: unitListMessages[language].task,
    onPress: () => router.navigate(`/task/new?unitIds=${unit.id}`),
  };
  const actions = [
    { icon: ClockArrowDown, label: messages.backdate, onPress: () => openDialog('status', [unit.id]) },
    { icon: BedDouble, label: messages.rest, onPress: () => openDialog('rest', [unit.id]) },
    ...(task ? [] : [newTaskAction]),
    {
      icon: STATUS_ICONS.checked_out,
      label: messages.checkOut,
      onPress() {
        repeatedTaps.blockRepeatedTap();
        changeStatus(unit, 'checked_out');
      },
    },
  ];
  return (
    <>
      <Tile>
        <Segmented
          isLarge
          label={unitListMessages[language].status}
          isLabelHidden
          options={listStatusOptions(language)}
          value={unit.status as PresentStatus}
          onChange={(status) => changeStatus(unit, status)}
        />
      </Tile>
      {unit.status === 'not_operational' && <StatusReasonRow unit={unit} history={history} />}
      <UnitDispatchRows unit={unit} task={task} />
      <Tile>
        <Row gap="xs" align="stretch" isWrapping>
          {actions.map((action) => (
            <ActionButton key={action.label} {...action} style={styles.actionButton} />
          ))}
        </Row>
      </Tile>
      {dialog}
    </>
  );
}
