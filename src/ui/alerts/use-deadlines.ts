import { DEADLINE_TABLES, listDeadlines } from '../../core/alerts/list-deadlines';
import type { Deadlines } from '../../domain/alerts/deadlines';
import { useApplication, useCoreQuery } from '../application';

/** One item per writable deployment; undefined while loading. The callers on one screen share one query. */
export function useDeadlines(): Deadlines[] | undefined {
  const { clock } = useApplication().ports;
  return useCoreQuery(['deadlines'], DEADLINE_TABLES, (reader) => listDeadlines(reader, clock.getNow())).data;
}
