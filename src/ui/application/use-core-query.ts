import { hashKey, keepPreviousData, useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { CoreContext } from '../../core/context';
import type { DatabaseReader, TableName } from '../../core/database/schema';
import { toAppError, type AppError } from '../../domain/errors/app-error';
import { useCoreContext } from './application-context';
import { useIsScreenFocused } from './navigation';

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
}

/** Reloads after each commit that changes one of `tables`; on a hidden screen, only when it is focused again. */
export function useCoreQuery<Data>(
  queryKey: QueryKey,
  tables: readonly TableName[],
  loadData: (reader: DatabaseReader, context: CoreContext) => Promise<Data>,
  { isEnabled = true, keepsPreviousData = false }: QueryOptions = {},
): QueryResult<Data> {
  const context = useCoreContext();
  const { data, error, refetch } = useQuery<Data>({
    queryKey,
    queryFn: () => loadData(context.database, context),
    meta: { tables },
    enabled: isEnabled,
    subscribed: useIsScreenFocused(),
    // Unobserved data is dropped, so a new form never takes its default values from an outdated result.
    gcTime: 0,
    placeholderData: (previousData, previousQuery) =>
      keepsPreviousData || previousQuery?.queryHash === hashKey(queryKey) ? previousData : undefined,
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

/** The paged form of `useCoreQuery`. `cursor` is null for the first page. */
export function useCoreInfiniteQuery<Cursor, LoadedPage extends Page<Cursor>>(
  queryKey: QueryKey,
  tables: readonly TableName[],
  loadPage: (reader: DatabaseReader, cursor: Cursor | null) => Promise<LoadedPage>,
): InfiniteQueryResult<LoadedPage> {
  const { database } = useCoreContext();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(database, pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (lastPage: LoadedPage) => lastPage.nextCursor,
    meta: { tables },
    subscribed: useIsScreenFocused(),
    placeholderData: keepPreviousData,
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
