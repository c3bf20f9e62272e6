import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { listTasksWithUnits } from '../../core/tasks/task-units';
import { taskMessages } from '../../i18n/task-messages';
import { useCoreInfiniteQuery, useDeployment, useMessages } from '../application';
import { Button, EmptyState, Pane, Segmented, Tile, VirtualList } from '../components';
import { TaskRow } from './task-row';

const PAGE_SIZE = 30;
const LIST_STATES = ['open', 'closed'] as const;

interface TaskListPaneProps {
  /** The task whose detail is shown beside the list. */
  openTaskId: string | undefined;
  onOpenTask: (taskId: string) => void;
}

export function TaskListPane({ openTaskId, onOpenTask }: TaskListPaneProps): ReactNode {
  const messages = useMessages(taskMessages);
  const { deployment, isReadOnly } = useDeployment();
  const [selectedState, setSelectedState] = useState<(typeof LIST_STATES)[number]>();
  const state = selectedState ?? (deployment.status === 'archived' ? 'closed' : 'open');
  const query = useCoreInfiniteQuery(
    ['task-pages', deployment.id, state],
    ['tasks', 'units'],
    async (reader, cursor: number | null) => {
      const offset = cursor ?? 0;
      const items = await listTasksWithUnits(reader, deployment.id, { state, offset, limit: PAGE_SIZE });
      return { items, nextCursor: items.length === PAGE_SIZE ? offset + PAGE_SIZE : null };
    },
  );

  function openTaskForm(): void {
    setSelectedState(undefined);
    router.navigate('/task/new');
  }

  return (
    <Pane
      isScrollable={false}
      footer={
        !isReadOnly && (
          <Button variant="primary" icon={Plus} label={messages.newTask} onPress={openTaskForm} />
        )
      }
    >
      <Tile>
        <Segmented
          isLabelHidden
          label={messages.listFilter}
          options={LIST_STATES.map((value) => ({ value, label: messages.listFilters[value] }))}
          value={state}
          onChange={setSelectedState}
        />
      </Tile>
      <VirtualList
        filterKey={state}
        query={query}
        getKey={({ task }) => task.id}
        empty={
          <EmptyState
            icon={ClipboardList}
            title={messages.emptyTitles[state]}
            message={isReadOnly ? undefined : messages.emptyMessages[state]}
          />
        }
        renderItem={(item) => (
          <TaskRow
            {...item}
            isSelected={item.task.id === openTaskId}
            onPress={() => onOpenTask(item.task.id)}
          />
        )}
      />
    </Pane>
  );
}
