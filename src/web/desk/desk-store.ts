import {
  DESK_SUGGESTIONS_QUERY,
  OPEN_ENTRIES_QUERY,
  OPEN_TASKS_QUERY,
  type DeskSuggestions,
  type DeskTask,
  type LogFilter,
} from '../../domain/desk/desk-queries';
import type { ControlValues } from '../../domain/logbook/control-values';
import type { ListedEntry } from '../../domain/logbook/open-items';
import type { JsonStorage } from '../shared/json-storage';
import type { StationClient } from '../station/station-state';
import { createDraftStore, type DraftStore } from './drafts/draft-store';
import { createLiveList, type LiveList } from './live-list';
import { createLogList, type LogList } from './log/log-list';

export const EMPTY_FILTER: LogFilter = { searchText: '', kind: null };

/** The suggestions list every present unit, which is too much to load after each command. */
const SUGGESTION_INTERVAL_MS = 30_000;

/** Outlives the desk's panels, which a sign-in unmounts. */
export interface DeskStore {
  drafts: DraftStore;
  /** Stays current during a search, so that it can be read while the phone is unreachable. */
  allEntries: LogList;
  searchResults: LogList;
  openEntries: LiveList<ListedEntry>;
  openTasks: LiveList<DeskTask>;
  /** Starts with the values of this desk's latest entries, also the queued ones. */
  getSuggestions(): DeskSuggestions;
}

export function createDeskStore(client: StationClient, storage: JsonStorage): DeskStore {
  const allEntries = createLogList(client);
  allEntries.setFilter(EMPTY_FILTER);
  let suggestions: DeskSuggestions = { control_values: [], callsigns: [], destinations: [] };
  let nextSuggestionLoadMs = 0;

  client.addDataLoader(async () => {
    if (performance.now() < nextSuggestionLoadMs) return false;
    const result = await client.sendQuery(DESK_SUGGESTIONS_QUERY, {});
    if (!result.isOk) return false;
    suggestions = result.value;
    nextSuggestionLoadMs = performance.now() + SUGGESTION_INTERVAL_MS;
    return true;
  });

  return {
    drafts: createDraftStore(storage),
    allEntries,
    searchResults: createLogList(client),
    openEntries: createLiveList(client, OPEN_ENTRIES_QUERY),
    openTasks: createLiveList(client, OPEN_TASKS_QUERY),
    getSuggestions() {
      const { deliveries, entries } = client.getState();
      const localValues = [...deliveries, ...entries]
        .filter(({ commandName }) => commandName === 'addLogEntry')
        .map(({ input }) => input as ControlValues);
      return { ...suggestions, control_values: [...localValues.reverse(), ...suggestions.control_values] };
    },
  };
}
