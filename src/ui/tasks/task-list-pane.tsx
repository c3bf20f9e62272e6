import type { QueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DatabaseReader } from '../../core/database/schema';
import { readTaskListPage } from '../../core/tasks/read-task-list-page';
import { readTaskSearchTexts, searchTasks } from '../../core/tasks/search-tasks';
import { commonMessages } from '../../i18n/common-messages';
import { dispatchMessages } from '../../i18n/dispatch-messages';
import { taskMessages } from '../../i18n/task-messages';
import {
  useApplication,
  useCoreInfiniteQuery,
  useDeployment,
  useMessages,
  useRouteState,
} from '../application';
import {
  Banner,
  Button,
  EmptyState,
  layoutStyles,
  Pane,
  Row,
  SearchField,
  Segmented,
  VirtualList,
} from '../components';
import { ToolbarTile } from '../units/search-toolbar';
import { TaskRow } from './task-row';

/** A shorter list needs neither the search nor the shortcut to a request. */
const LONG_LIST_TASK_COUNT = 6;
const TASK_LIST_TABLES = ['tasks', 'units'] as const;
const LIST_STATES = ['open', 'closed'] as const;

// At 360 dp, both fit in one line.
const styles = StyleSheet.create({
  search: { flexGrow: 2, flexBasis: 176 },
  stateFilter: { flexGrow: 1, minWidth: 164 },
});

interface TaskListPaneProps {
  /** The task whose detail is shown beside the list. */
  openTaskId: string | undefined;
  onOpenTask: (taskId: string) => void;
}

/** Cached until a task or unit changes, so that a keystroke only compares texts. */
function loadSearchTexts(
  queryClient: QueryClient,
  reader: DatabaseReader,
  deploymentId: string,
): Promise<Map<string, string>> {
  return queryClient.fetchQuery({
    queryKey: ['task-search-texts', deploymentId],
    queryFn: () => readTaskSearchTexts(reader, deploymentId),
    meta: { tables: TASK_LIST_TABLES },
  });
}

export function TaskListPane({ openTaskId, onOpenTask }: TaskListPaneProps): ReactNode {
  const messages = useMessages(taskMessages);
  const { request, show } = useMessages(dispatchMessages);
  const searchPlaceholder = useMessages(commonMessages).search;
  const { deployment, isReadOnly } = useDeployment();
  const [selectedState, setSelectedState] = useRouteState<(typeof LIST_STATES)[number] | undefined>(
    'list-state',
    undefined,
  );
  const state = selectedState ?? (deployment.status === 'archived' ? 'closed' : 'open');
  const [search, setSearch] = useRouteState('search', '');
  const { list } = useLocalSearchParams<{ list?: string }>();
  const navigation = useNavigation<{ setParams: (parameters: { list: string }) => void }>();
  // A link with `list=open` must show all open tasks.
  useEffect(() => {
    if (list !== 'open') return;
    setSelectedState(undefined);
    setSearch('');
    navigation.setParams({ list: '' });
  }, [list, navigation, setSearch, setSelectedState]);
  const { queryClient } = useApplication();
  const query = useCoreInfiniteQuery(
    ['task-pages', deployment.id, state, search],
    TASK_LIST_TABLES,
    async (reader, offset: number | null) => {
      const matchingIds = search.trim()
        ? searchTasks(await loadSearchTexts(queryClient, reader, deployment.id), search)
        : undefined;
      return readTaskListPage(reader, deployment.id, { state, matchingIds }, offset ?? 0);
    },
  );
  const { taskCount = 0, hiddenCount = 0 } = query.firstPage ?? {};
  const isLongList = taskCount >= LONG_LIST_TASK_COUNT;

  function openForm(href: string): void {
    setSelectedState(undefined);
    setSearch('');
    router.navigate(href);
  }

  const footer = !isReadOnly && (
    <Row gap="xs" align="stretch">
      {isLongList && <Button label={request} onPress={() => openForm('/request/new')} />}
      <Button
        variant="primary"
        icon={Plus}
        label={messages.newTask}
        style={layoutStyles.fill}
        onPress={() => openForm('/task/new')}
      />
    </Row>
  );
  return (
    <Pane isScrollable={false} footer={footer}>
      <ToolbarTile>
        <Row gap="xs" isWrapping>
          {isLongList && (
            <View style={styles.search}>
              {' '}
              <SearchField
                label={messages.search}
                placeholder={searchPlaceholder}
                value={search}
                onChange={setSearch}
              />
            </View>
          )}
          <View style={styles.stateFilter}>
            <Segmented
              isLabelHidden
              label={messages.listFilter}
              options={LIST_STATES.map((value) => ({ value, label: messages.listFilters[value] }))}
              value={state}
              onChange={setSelectedState}
            />
          </View>
        </Row>
      </ToolbarTile>
      {hiddenCount > 0 && (
        <Banner
          message={messages.hiddenMatches[state](hiddenCount)}
          action={{ label: show, onPress: () => setSelectedState(state === 'open' ? 'closed' : 'open') }}
        />
      )}
      <VirtualList
        filterKey={state + search}
        query={query}
        getKey={({ task }) => task.id}
        empty={
          search ? (
            <EmptyState icon={SearchX} title={messages.noMatch} />
          ) : (
            <EmptyState
              icon={ClipboardList}
              title={messages.emptyTitles[state]}
              message={isReadOnly ? undefined : messages.emptyMessages[state]}
            />
          )
        }
        renderItem={(item) => (
          <TaskRow
            summary={item}
            isSelected={item.task.id === openTaskId}
            onPress={() => onOpenTask(item.task.id)}
          />
        )}
      />
    </Pane>
  );
}
