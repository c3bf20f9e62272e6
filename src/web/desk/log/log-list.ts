import {
  LOG_PAGE_QUERY,
  LOG_UPDATE_QUERY,
  type LogFilter,
  type LogHead,
  type LogPage,
  type LogUpdate,
} from '../../../domain/desk/desk-queries';
import type { Delivery } from '../../station/queue/queue-entry';
import type { StationClient } from '../../station/station-state';

/** New entries displace the oldest ones beyond this length, so that a page that stays open for days does not grow. */
const MAX_LIVE_LENGTH = 200;

interface LoadedLog extends LogPage {
  filter: LogFilter;
  head: LogHead;
  /** The station's commands that `entries` reflect. */
  deliveries: readonly Delivery[];
}

/** The newest matching entries, kept current. They are never stored. A change takes effect in the next `synchronize`. */
export interface LogList {
  /** Keeps the previous filter's entries until the new ones have arrived. */
  getLog(): LoadedLog | null;
  /** Null stops loading. */
  setFilter(filter: LogFilter | null): void;
  requestOlderEntries(): void;
}

function applyLogUpdate(page: LogPage | null, update: LogUpdate): LogPage {
  if ('first_page' in update) return update.first_page;
  const { entries: knownEntries = [], next_before_seq = null } = page ?? {};
  const changedEntries = new Map(update.changed_entries.map((entry) => [entry.seq, entry]));
  const entries = [
    ...update.new_entries,
    ...knownEntries.map((entry) => changedEntries.get(entry.seq) ?? entry),
  ];
  const [firstRemovedEntry] = entries.splice(Math.max(MAX_LIVE_LENGTH, knownEntries.length));
  return { entries, next_before_seq: firstRemovedEntry ? firstRemovedEntry.seq + 1 : next_before_seq };
}

export function createLogList(client: StationClient): LogList {
  let currentFilter: LogFilter | null = null;
  let log: LoadedLog | null = null;
  let removeLoader: (() => void) | undefined;

  async function loadUpdate(filter: LogFilter): Promise<boolean> {
    const { deliveries } = client.getState();
    const knownLog = log?.filter === filter ? log : null;
    const result = await client.sendQuery(LOG_UPDATE_QUERY, { filter, head: knownLog?.head ?? null });
    if (result.isOk && filter === currentFilter)
      log = { ...applyLogUpdate(knownLog, result.value), head: result.value.head, filter, deliveries };
    return result.isOk;
  }

  async function loadOlderEntries(filter: LogFilter): Promise<boolean> {
    if (log?.filter !== filter || log.next_before_seq === null) return true;
    const result = await client.sendQuery(LOG_PAGE_QUERY, { filter, before_seq: log.next_before_seq });
    if (result.isOk && filter === currentFilter)
      log = { ...log, ...result.value, entries: [...log.entries, ...result.value.entries] };
    return result.isOk;
  }

  function restartLoader(filter: LogFilter, needsOlderEntries: boolean): void {
    removeLoader?.();
    removeLoader = client.addDataLoader(async () => {
      needsOlderEntries &&= !(await loadOlderEntries(filter));
      return !needsOlderEntries && loadUpdate(filter);
    });
  }

  return {
    getLog: () => log,
    setFilter(filter) {
      currentFilter = filter;
      if (filter) return restartLoader(filter, false);
      removeLoader?.();
      log = null;
    },
    requestOlderEntries() {
      if (currentFilter) restartLoader(currentFilter, true);
    },
  };
}
