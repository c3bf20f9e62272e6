import type { JsonStorage } from '../../shared/json-storage';
import type { QueueEntry } from './queue-entry';

const ENTRY_KEY_PREFIX = 'check-in:';

/** Each entry has its own storage key, so two tabs cannot overwrite each other's entries. */
export interface CheckInQueue {
  /** Oldest first. */
  listEntries(): QueueEntry[];
  findEntry(key: string): QueueEntry | null;
  appendEntry(entry: Omit<QueueEntry, 'sequenceNumber' | 'rejection'>): void;
  /** Does nothing for an entry that was delivered or discarded in the meantime. */
  updateEntry(key: string, changes: Partial<Pick<QueueEntry, 'input' | 'arrival' | 'rejection'>>): void;
  removeEntry(key: string): void;
  /** Retries the entries that full or disabled storage refused. Returns whether all entries are stored. */
  persistEntries(): boolean;
}

export function createCheckInQueue(storage: JsonStorage): CheckInQueue {
  const findEntry = (key: string): QueueEntry | null => storage.readValue(ENTRY_KEY_PREFIX + key);
  const writeEntry = (entry: QueueEntry): void => storage.writeValue(ENTRY_KEY_PREFIX + entry.key, entry);

  function listEntries(): QueueEntry[] {
    return storage
      .listKeys(ENTRY_KEY_PREFIX)
      .flatMap((storageKey) => storage.readValue<QueueEntry>(storageKey) ?? [])
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  }

  return {
    listEntries,
    findEntry,
    appendEntry(entry) {
      writeEntry({
        ...entry,
        sequenceNumber: (listEntries().at(-1)?.sequenceNumber ?? 0) + 1,
        rejection: null,
      });
    },
    updateEntry(key, changes) {
      const entry = findEntry(key);
      if (entry) writeEntry({ ...entry, ...changes });
    },
    removeEntry: (key) => storage.removeValue(ENTRY_KEY_PREFIX + key),
    persistEntries() {
      const volatileKeys = storage.listKeys(ENTRY_KEY_PREFIX).filter((key) => !storage.isPersisted(key));
      for (const key of volatileKeys) storage.writeValue(key, storage.readValue(key));
      return volatileKeys.every((key) => storage.isPersisted(key));
    },
  };
}
