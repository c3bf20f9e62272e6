import { getLogEntry } from '../../core/logbook/entry-queries';
import type { LogEntry } from '../../domain/logbook/readable-entry';
import { useCoreQuery, useDeployment, type QueryResult } from '../application';

export function useLogEntry(seq: number): QueryResult<LogEntry> {
  const { id } = useDeployment().deployment;
  return useCoreQuery(['entry', id, seq], ['log_entries'], (reader) => getLogEntry(reader, id, seq));
}
