import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import type { TaskDetail } from '../../core/tasks/task-units';
import type { Task } from '../../domain/entities/task';
import { hasRequirement } from '../../domain/tasks/task-requests';
import { dispatchMessages } from '../../i18n/dispatch-messages';
import { taskMessages } from '../../i18n/task-messages';
import { useDeployment, useMessages, useRouteState } from '../application';
import { Button, ListRow, Pane, QueryView, Screen } from '../components';
import { useReservationActions } from '../dispatch/use-reservation-actions';
import { WrittenOrderRow } from '../exports/written-order-row';
import { CancelTaskDialog } from './cancel-task-dialog';
import { PastAssignments } from './past-assignments';
import { ReleaseDialog } from './release-dialog';
import { ReopenTaskRow } from './reopen-task-row';
import { TaskFactsTile } from './task-facts-tile';
import { TaskTimesRow } from './task-times-row';
import { TaskUnitRows } from './task-unit-rows';
import { useTaskDetail } from './use-task-detail';

type PrimaryAction = 'depart' | 'assign' | 'complete';

function getPrimaryAction({ task, reservedUnits, missingCount }: TaskDetail): PrimaryAction {
  if (reservedUnits.length > 0) return 'depart';
  return missingCount > 0 && (task.due_at || hasRequirement(task)) ? 'assign' : 'complete';
}

function CompleteControl({ task, isPrimary }: { task: Task; isPrimary?: boolean }): ReactNode {
  const messages = useMessages(taskMessages);
  const [isDialogOpen, setIsDialogOpen] = useRouteState(`complete:${task.id}`, false);
  const props = { icon: Check, onPress: () => setIsDialogOpen(true) };
  return (
    <>
      {isPrimary ? (
        <Button variant="primary" label={messages.complete} {...props} />
      ) : (
        <ListRow title={messages.complete} {...props} />
      )}
      {isDialogOpen && <ReleaseDialog task={task} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

function PrimaryButton({ detail }: { detail: TaskDetail }): ReactNode {
  const { task, reservedUnits } = detail;
  const { chooseUnits } = useMessages(taskMessages);
  const { departAll } = useMessages(dispatchMessages);
  const { dispatchUnits } = useReservationActions();
  switch (getPrimaryAction(detail)) {
    case 'depart':
      return (
        <Button
          variant="primary"
          icon={Send}
          label={departAll(reservedUnits.length)}
          onPress={() => dispatchUnits(task, reservedUnits)}
        />
      );
    case 'assign':
      return (
        <Button
          variant="primary"
          icon={Plus}
          label={chooseUnits}
          onPress={() => router.navigate(`/task/${task.id}/assign`)}
        />
      );
    case 'complete':
      return <CompleteControl task={task} isPrimary />;
  }
}

function CancelRow({ task }: { task: Task }): ReactNode {
  const messages = useMessages(taskMessages);
  const [isDialogOpen, setIsDialogOpen] = useRouteState(`cancel:${task.id}`, false);
  return (
    <>
      <ListRow icon={Ban} title={messages.cancelTask} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && <CancelTaskDialog task={task} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

function TaskDetailTiles({ detail, isEditable }: { detail: TaskDetail; isEditable: boolean }): ReactNode {
  const { task } = detail;
  const { isReadOnly } = useDeployment();
  return (
    <>
      <TaskFactsTile summary={detail} isEditable={isEditable} />
      {task.state === 'open' && <TaskUnitRows summary={detail} isEditable={isEditable} />}
      {isEditable && (
        <>
          <WrittenOrderRow taskId={task.id} />
          {getPrimaryAction(detail) !== 'complete' && <CompleteControl task={task} />}
          <CancelRow task={task} />
        </>
      )}
      {!isReadOnly && task.state !== 'open' && (
        <>
          <ReopenTaskRow task={task} />
          <TaskTimesRow task={task} />
        </>
      )}
      <PastAssignments detail={detail} />
    </>
  );
}

function useTaskDetailContent(taskId: string): { footer: ReactNode; children: ReactNode } {
  const { isReadOnly } = useDeployment();
  const query = useTaskDetail(taskId);
  const isEditable = !isReadOnly && query.data?.task.state === 'open';
  return {
    footer: isEditable && query.data && <PrimaryButton detail={query.data} />,
    children: (
      <QueryView query={query}>
        {(detail) => <TaskDetailTiles detail={detail} isEditable={isEditable} />}
      </QueryView>
    ),
  };
}

export function TaskDetailPane({ taskId }: { taskId: string }): ReactNode {
  return <Pane {...useTaskDetailContent(taskId)} />;
}

export function TaskDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Screen title={useMessages(taskMessages).task} {...useTaskDetailContent(id)} />;
}
