import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { taskMessages } from '../../i18n/task-messages';
import { useIsWide, useMessages, useRouteState } from '../application';
import { EmptyState, SplitView } from '../components';
import { TaskDetailPane } from './task-detail-screen';
import { TaskListPane } from './task-list-pane';

export function TasksScreen(): ReactNode {
  const messages = useMessages(taskMessages);
  const isWide = useIsWide();
  const [openTaskId, setOpenTaskId] = useRouteState<string | undefined>('open-task', undefined);
  return (
    <SplitView
      list={
        <TaskListPane
          openTaskId={isWide ? openTaskId : undefined}
          onOpenTask={isWide ? setOpenTaskId : (taskId) => router.navigate(`/task/${taskId}`)}
        />
      }
      detail={
        openTaskId ? (
          <TaskDetailPane key={openTaskId} taskId={openTaskId} />
        ) : (
          <EmptyState
            icon={ClipboardList}
            title={messages.noDetailTitle}
            message={messages.noDetailMessage}
          />
        )
      }
    />
  );
}
