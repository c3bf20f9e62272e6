import { router } from 'expo-router';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { TaskWithUnits } from '../../core/tasks/task-units';
import type { Unit } from '../../domain/entities/unit';
import { taskMessages } from '../../i18n/task-messages';
import { useMessages, useRouteState } from '../application';
import { IconButton, IncrementalList, ListRow } from '../components';
import { getUnitTitle } from '../identity/get-unit-title';
import { UnitRow } from '../units/unit-row';
import { ReleaseDialog } from './release-dialog';
import { UnitSectionHeader } from './unit-section-header';

/** The units that are on an open task. */
export function TaskUnitRows({
  task,
  units,
  isEditable,
}: TaskWithUnits & { isEditable: boolean }): ReactNode {
  const messages = useMessages(taskMessages);
  const [unitToRelease, setUnitToRelease] = useRouteState<Unit | null>(`release:${task.id}`, null);
  return (
    <>
      <UnitSectionHeader units={units} />
      <IncrementalList
        items={units}
        renderItem={(unit) => (
          <UnitRow
            key={unit.id}
            unit={unit}
            onPress={() => router.navigate(`/unit/${unit.id}`)}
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
