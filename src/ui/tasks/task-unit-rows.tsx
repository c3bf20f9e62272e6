import { router } from 'expo-router';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TaskSummary } from '../../core/tasks/task-units';
import type { Unit } from '../../domain/entities/unit';
import { dispatchMessages } from '../../i18n/dispatch-messages';
import { taskMessages } from '../../i18n/task-messages';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { SPACING } from '../../theme/scales';
import { useLanguage, useMessages, useRouteState } from '../application';
import {
  Button,
  IconButton,
  IncrementalList,
  ListRow,
  PhoneLink,
  Row,
  SectionHeader,
  Text,
  Tile,
} from '../components';
import { useReservationActions } from '../dispatch/use-reservation-actions';
import { getUnitTitle } from '../identity/get-unit-title';
import { UnitRow } from '../units/unit-row';
import { ReleaseDialog } from './release-dialog';
import { UnitSectionHeader } from './unit-section-header';

// The left padding aligns the details with the text of `UnitRow`.
const styles = StyleSheet.create({ details: { paddingTop: 0, paddingBottom: SPACING.xs, paddingLeft: 56 } });

/** A unit with its `parking_area` and `contact_phone`. */
function TaskUnitRow({
  unit,
  action,
  button,
}: {
  unit: Unit;
  action: ReactNode;
  button?: ReactNode;
}): ReactNode {
  const messages = useMessages(unitListMessages);
  const { contact_phone } = unit;
  // `UnitRow` shows it only for a unit on site.
  const parking_area = unit.status === 'deployed' && unit.parking_area;
  return (
    <View>
      <UnitRow unit={unit} onPress={() => router.navigate(`/unit/${unit.id}`)} action={action} />
      {!!(parking_area || contact_phone || button) && (
        <Tile style={styles.details}>
          <Row justify="space-between" isWrapping>
            {!!parking_area && <Text variant="label">{messages.parkingArea(parking_area)}</Text>}
            <PhoneLink phone={contact_phone} />
            {button}
          </Row>
        </Tile>
      )}
    </View>
  );
}

/** The units that are on an open task or reserved for it. */
export function TaskUnitRows({
  summary: { task, units, reservedUnits },
  isEditable,
}: {
  summary: TaskSummary;
  isEditable: boolean;
}): ReactNode {
  const language = useLanguage();
  const messages = { ...taskMessages[language], ...dispatchMessages[language] };
  const { dispatchUnits, cancelReservation } = useReservationActions();
  const [unitToRelease, setUnitToRelease] = useRouteState<Unit | null>(`release:${task.id}`, null);
  return (
    <>
      {reservedUnits.length > 0 && <SectionHeader title={messages.reservedCount(reservedUnits.length)} />}
      <IncrementalList
        items={reservedUnits}
        renderItem={(unit) => (
          <TaskUnitRow
            key={unit.id}
            unit={unit}
            action={
              isEditable && (
                <IconButton
                  icon={X}
                  label={messages.cancelReservation(getUnitTitle(unit))}
                  onPress={() => cancelReservation(unit)}
                />
              )
            }
            button={
              isEditable &&
              reservedUnits.length > 1 && (
                <Button
                  icon={Send}
                  label={messages.depart}
                  accessibilityLabel={messages.departFor(getUnitTitle(unit))}
                  onPress={() => dispatchUnits(task, [unit])}
                />
              )
            }
          />
        )}
      />
      {(units.length > 0 || reservedUnits.length === 0) && <UnitSectionHeader units={units} />}
      <IncrementalList
        items={units}
        renderItem={(unit) => (
          <TaskUnitRow
            key={unit.id}
            unit={unit}
            action={
              isEditable && (
                <IconButton
                  icon={CircleMinus}
                  label={messages.releaseUnit(getUnitTitle(unit))}
                  onPress={() => setUnitToRelease(unit)}
                />
              )
            }
          />
        )}
      />
      {isEditable && (
        <ListRow
          icon={Plus}
          title={messages.addUnits}
          onPress={() => router.navigate(`/task/${task.id}/assign`)}
        />
      )}
      {unitToRelease && (
        <ReleaseDialog task={task} unit={unitToRelease} onClose={() => setUnitToRelease(null)} />
      )}
    </>
  );
}
