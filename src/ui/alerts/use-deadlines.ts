import { DEADLINE_TABLES } from '../../core/alerts/list-deadlines';
import { loadDeadlines } from '../../core/alerts/load-deadlines';
import type { Deadlines } from '../../domain/alerts/deadlines';
import { useCoreQuery } from '../application';

/** One item per writable deployment; undefined while loading. The callers on one screen share one query. */
export function useDeadlines(): Deadlines[] | undefined {
  return useCoreQuery(['deadlines'], DEADLINE_TABLES, (_reader, context) => loadDeadlines(context)).data;
}
