import type { DatabaseReader, TableName } from '../../core/database/schema';
import { getDeskSuggestions } from '../../core/desk/get-desk-suggestions';
import { getLogPage, getLogUpdate } from '../../core/desk/get-log-update';
import { listDeskTasks } from '../../core/desk/list-desk-tasks';
import { getEntryDetails } from '../../core/logbook/entry-queries';
import { countOpenEntries, listOpenEntries } from '../../core/logbook/open-entry-queries';
import {
  DESK_SUGGESTIONS_QUERY,
  LOG_ENTRY_QUERY,
  LOG_PAGE_QUERY,
  LOG_UPDATE_QUERY,
  OPEN_ENTRIES_QUERY,
  OPEN_TASKS_QUERY,
  type DeskList,
  type ListQuery,
} from '../../domain/desk/desk-queries';
import { implementQuery, type QueryImplementation } from './implement-query';

function implementListQuery<Item>(
  query: ListQuery<Item>,
  tables: readonly TableName[],
  loadList: (reader: DatabaseReader, deploymentId: string, limit: number) => Promise<DeskList<Item>>,
): QueryImplementation {
  return implementQuery(query, async (input, { context, deploymentId, cache }) => {
    const { etag, value } = await cache.getResource({
      key: `${query.name} ${input.limit}`,
      tables,
      loadValue: async () => ({
        value: await loadList(context.database, deploymentId, input.limit),
        expiresAtMs: Infinity,
      }),
    });
    return etag === input.etag ? null : { ...value, etag };
  });
}

export const DESK_QUERIES = [
  implementQuery(LOG_UPDATE_QUERY, ({ filter, head }, { context, deploymentId }) =>
    getLogUpdate(context.database, deploymentId, filter, head),
  ),
  implementQuery(LOG_PAGE_QUERY, ({ filter, before_seq }, { context, deploymentId }) =>
    getLogPage(context.database, deploymentId, filter, before_seq),
  ),
  implementQuery(LOG_ENTRY_QUERY, async ({ seq }, { context, deploymentId }) => {
    const { entry, latest } = await getEntryDetails(context.database, deploymentId, seq);
    return { entry, latest };
  }),
  implementQuery(DESK_SUGGESTIONS_QUERY, (_, { context, deploymentId }) =>
    getDeskSuggestions(context.database, deploymentId),
  ),
  implementListQuery(
    OPEN_ENTRIES_QUERY,
    ['log_entries', 'deployments'],
    async (reader, deploymentId, limit) => ({
      items: (await listOpenEntries(reader, deploymentId, { limit })).items,
      total_count: await countOpenEntries(reader, deploymentId),
    }),
  ),
  implementListQuery(OPEN_TASKS_QUERY, ['tasks', 'units'], listDeskTasks),
];
