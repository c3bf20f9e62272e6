import type { JsonStorage } from '../../shared/json-storage';
import type { QueueEntry } from './queue-entry';
import { upgradeEntry, type Version1Entry } from './version-1-entry';

const KEY_PREFIX = 'command:';
const VERSION_1_KEY_PREFIX = 'check-in:';

/** Each entry has its own storage key, so two tabs cannot overwrite each other's entries. */
export interface CommandQueue {
  /** Oldest first. */
  listEntries(): QueueEntry[];
  findEntry(commandId: string): QueueEntry | null;
  appendEntries(entries: readonly Omit<QueueEntry, 'sequenceNumber'>[]): void;
  /** Does nothing for an entry that was delivered or discarded in the meantime. */
  updateEntry(commandId: string, changes: Partial<QueueEntry>): void;
  removeEntry(commandId: string): void;
  /** Retries the entries that full or disabled storage refused. Returns whether all entries are stored. */
  persistEntries(): boolean;
}

export function openCommandQueue(storage: JsonStorage): CommandQueue {
  const findEntry = (commandId: string): QueueEntry | null => storage.readValue(KEY_PREFIX + commandId);
  const writeEntry = (entry: QueueEntry): void => storage.writeValue(KEY_PREFIX + entry.commandId, entry);
  const readValues = <Value>(prefix: string): Value[] =>
    storage.listKeys(prefix).flatMap((storageKey) => storage.readValue<Value>(storageKey) ?? []);
  const listEntries = (): QueueEntry[] =>
    readValues<QueueEntry>(KEY_PREFIX).sort((first, second) => first.sequenceNumber - second.sequenceNumber);

  for (const entry of readValues<Version1Entry>(VERSION_1_KEY_PREFIX)) {
    if (!findEntry(entry.key)) writeEntry(upgradeEntry(entry));
    if (storage.isPersisted(KEY_PREFIX + entry.key)) storage.removeValue(VERSION_1_KEY_PREFIX + entry.key);
  }

  return {
    listEntries,
    findEntry,
    appendEntries(entries) {
      let sequenceNumber = listEntries().at(-1)?.sequenceNumber ?? 0;
      for (const entry of entries) writeEntry({ ...entry, sequenceNumber: ++sequenceNumber });
    },
    updateEntry(commandId, changes) {
      const entry = findEntry(commandId);
      if (entry) writeEntry({ ...entry, ...changes });
    },
    removeEntry(commandId) {
      for (const prefix of [KEY_PREFIX, VERSION_1_KEY_PREFIX]) storage.removeValue(prefix + commandId);
    },
    persistEntries() {
      const volatileKeys = storage.listKeys(KEY_PREFIX).filter((key) => !storage.isPersisted(key));
      for (const key of volatileKeys) storage.writeValue(key, storage.readValue(key));
      return volatileKeys.every((key) => storage.isPersisted(key));
    },
  };
}
