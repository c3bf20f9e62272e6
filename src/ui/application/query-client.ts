import { QueryClient, type Query } from '@tanstack/react-query';
import type { TableName } from '../../core/database/schema';
import type { LockController } from '../../core/lock/lock-controller';
import { runWhileOpen } from '../../core/lock/run-while-open';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: readonly TableName[] };
  }
}

/** A commit invalidates the queries whose `meta.tables` it changed. Locking empties the cache. */
export function createQueryClient(lock: LockController): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });

  async function invalidateTables(changedTables: readonly TableName[]): Promise<void> {
    const readsChangedTable = ({ meta }: Query): boolean =>
      meta?.tables.some((table) => changedTables.includes(table)) ?? false;
    // Invalidation alone does not restart a first fetch, which may have read rows before the commit.
    await queryClient.cancelQueries({ predicate: readsChangedTable });
    // An unobserved query would first render its stale rows on the next mount, and reorder them during a tap.
    queryClient.removeQueries({
      predicate: (query) => readsChangedTable(query) && query.getObserversCount() === 0,
    });
    await queryClient.invalidateQueries({ predicate: readsChangedTable });
  }

  runWhileOpen(lock, (context) => {
    const unsubscribe = context.changes.subscribe((tables) => void invalidateTables(tables));
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  });
  return queryClient;
}
