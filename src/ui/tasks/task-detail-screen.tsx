import { useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import type { TaskDetail } from '../../core/tasks/task-units';
import type { Task } from '../../domain/entities/task';
import { taskMessages } from '../../i18n/task-messages';
import { useDeployment, useMessages, useRouteState } from '../application';
import { Button, ListRow, Pane, QueryView, Screen } from '../components';
import { WrittenOrderRow } from '../exports/written-order-row';
import { CancelTaskDialog } from './cancel-task-dialog';
import { PastAssignments } from './past-assignments';
import { ReleaseDialog } from './release-dialog';
import { TaskFactsTile } from './task-facts-tile';
import { TaskUnitRows } from './task-unit-rows';
import { useTaskDetail } from './use-task-detail';

function CompleteButton({ task }: { task: Task }): ReactNode {
  const messages = useMessages(taskMessages);
  const [isDialogOpen, setIsDialogOpen] = useRouteState(`complete:${task.id}`, false);
  return (
    <>
      <Button
        variant="primary"

        icon={Check}
        label={messages.complete}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <ReleaseDialog task={task} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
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
  const { task, units } = detail;
  return (
    <>
      <TaskFactsTile task={task} units={units} isEditable={isEditable} />
      {task.state === 'open' && <TaskUnitRows task={task} units={units} isEditable={isEditable} />}
      {isEditable && <WrittenOrderRow taskId={task.id} />}
      {isEditable && <CancelRow task={task} />}
      <PastAssignments detail={detail} />
    </>
  );
}

function useTaskDetailContent(taskId: string): { footer: ReactNode; children: ReactNode } {
  const { isReadOnly } = useDeployment();
  const query = useTaskDetail(taskId);
  const task = query.data?.task;
  const isEditable = !isReadOnly && task?.state === 'open';
  return {
    footer: isEditable && <CompleteButton task={task} />,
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
