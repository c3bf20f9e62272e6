import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import type { Task } from '../../domain/entities/task';
import type { Unit } from '../../domain/entities/unit';
import { joinTextParts } from '../../domain/join-text-parts';
import { countMatchingResources } from '../../domain/tasks/task-requests';
import { isUnitAvailable } from '../../domain/units/unit-state';
import { dispatchMessages } from '../../i18n/dispatch-messages';
import { formatDayAndTime } from '../../i18n/format-relative-time';
import { formatTaskLabel } from '../../i18n/format-task-label';
import { useClockValue, useLanguage, useRouteState } from '../application';
import { ActionButton, Button, Columns, ListRow, Tile } from '../components';
import { ReleaseDialog } from '../tasks/release-dialog';
import { RequestBanner } from './request-banner';
import { usePendingTasks } from './use-pending-tasks';
import { useReservationActions } from './use-reservation-actions';

function CurrentTaskRows({ unit, task }: { unit: Unit; task: Task }): ReactNode {
  const language = useLanguage();
  const messages = dispatchMessages[language];
  const [isDialogOpen, setIsDialogOpen] = useRouteState(`return:${unit.id}:${task.id}`, false);
  return (
    <>
      <ListRow
        icon={ClipboardList}
        title={formatTaskLabel(task, language)}
        subtitle={joinTextParts([
          !task.title.endsWith(task.destination ?? '') && task.destination,
          task.reporting_contact,
          task.radio_channel,
        ])}
        onPress={() => router.navigate(`/task/${task.id}`)}
      />
      <Tile>
        <Columns gap="xs">
          <Button icon={CornerDownLeft} label={messages.unitReturn} onPress={() => setIsDialogOpen(true)} />
          <Button
            icon={ArrowLeftRight}
            label={messages.relieve}
            onPress={() => router.navigate(`/unit/${unit.id}/relieve`)}
          />
        </Columns>
      </Tile>
      {isDialogOpen && (
        <ReleaseDialog task={task} unit={unit} isReturn onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}

/** A present unit's task, its reservation, or the most urgent request that it fits, each with its actions. */
export function UnitDispatchRows({ unit, task }: { unit: Unit; task: Task | undefined }): ReactNode {
  const language = useLanguage();
  const messages = dispatchMessages[language];
  const { dispatchUnits } = useReservationActions();
  const pendingTasks = usePendingTasks();
  const isAvailable = useClockValue((now) => isUnitAvailable(unit, now));
  const reservedTask = pendingTasks?.find((item) => item.task.id === unit.reserved_task_id)?.task;
  const dueText = useClockValue((now) =>
    reservedTask?.due_at ? formatDayAndTime(reservedTask.due_at, now, language) : null,
  );
  return (
    <>
      {task && <CurrentTaskRows unit={unit} task={task} />}
      {reservedTask && (
        <ListRow
          icon={Bookmark}
          title={formatTaskLabel(reservedTask, language)}
          subtitle={joinTextParts([messages.reserved, dueText])}
          onPress={() => router.navigate(`/task/${reservedTask.id}`)}
          action={
            <ActionButton
              isInRow
              icon={Send}
              label={messages.depart}
              onPress={() => dispatchUnits(reservedTask, [unit])}
            />
          }
        />
      )}
      {isAvailable && (
        <RequestBanner
          isMatch={(request) => countMatchingResources(unit, request) > 0}
          title={messages.fitsRequest}
          unitIds={[unit.id]}
          onOpen={router.navigate}
        />
      )}
    </>
  );
}
