import { keepPreviousData, useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { CoreContext } from '../../core/context';
import type { DatabaseReader, TableName } from '../../core/database/schema';
import { toAppError, type AppError } from '../../domain/errors/app-error';
import { useApplication, useCoreContext } from './application-context';
import { useFocusListener, useFocusStore } from './screen-focus';

export interface QueryResult<Data> {
  /** Undefined until the first load has finished. */
  data: Data | undefined;
  error: AppError | null;
  refetch: () => unknown;
}

interface QueryOptions {
  isEnabled?: boolean;
  /** Keeps the previous key's data while a new key loads, as a search needs. */
  keepsPreviousData?: boolean;
  /** False for data so large that comparing it with the previous data would block the event loop. */
  hasStructuralSharing?: boolean;
}

/** Reloads when the screen regains the focus, and while it has it, after each commit that changes one of `tables`. */
export function useCoreQuery<Data>(
  queryKey: QueryKey,
  tables: readonly TableName[],
  loadData: (reader: DatabaseReader, context: CoreContext) => Promise<Data>,
  { isEnabled = true, keepsPreviousData = false, hasStructuralSharing = true }: QueryOptions = {},
): QueryResult<Data> {
  const context = useCoreContext();
  const focus = useFocusStore();
  const { data, error, refetch } = useQuery<Data>({
    // Data is neither shared with a hidden screen nor kept unobserved, so a form's default values are never outdated.
    queryKey: [focus.screenId, ...queryKey],
    gcTime: 0,
    structuralSharing: hasStructuralSharing,
    queryFn: () => loadData(context.database, context),
    meta: { tables },
    enabled: () => isEnabled && focus.isFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  useFocusListener((isFocused) => {
    // Several components can observe one query, and share its reload.
    if (isFocused && isEnabled) void refetch({ cancelRefetch: false });
  });
  return { data, error: error && toAppError(error), refetch };
}

interface Page<Cursor> {
  items: readonly unknown[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

interface InfiniteQueryResult<LoadedPage extends Page<unknown>> extends QueryResult<
  LoadedPage['items'][number][]
> {
  firstPage: LoadedPage | undefined;
  loadMore: () => void;
}

/**
 * The paged form of `useCoreQuery`. `cursor` is null for the first page, which loads without the focus too, so that a
 * preloaded tab has its rows. Unchanged pages do not reload on focus.
 */
export function useCoreInfiniteQuery<Cursor, LoadedPage extends Page<Cursor>>(
  queryKey: QueryKey,
  tables: readonly TableName[],
  loadPage: (reader: DatabaseReader, cursor: Cursor | null) => Promise<LoadedPage>,
): InfiniteQueryResult<LoadedPage> {
  const { database } = useCoreContext();
  const { queryClient } = useApplication();
  const focus = useFocusStore();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(database, pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (lastPage: LoadedPage) => lastPage.nextCursor,
    meta: { tables },
    enabled: ({ state }) => focus.isFocused() || state.data === undefined,
    placeholderData: keepPreviousData,
  });
  useFocusListener((isFocused) => {
    const state = queryClient.getQueryState(queryKey);
    if (isFocused && (state?.status !== 'success' || state.isInvalidated)) void refetch();
  });
  return {
    data: useMemo(() => data?.pages.flatMap(({ items }) => items), [data]),
    firstPage: data?.pages[0],
    error: error && toAppError(error),
    refetch,
    loadMore() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
