/** Web Storage that never throws. A value that the browser refuses to store is kept in memory. */
export interface JsonStorage {
  readValue<Value>(key: string): Value | null;
  writeValue(key: string, value: unknown): void;
  removeValue(key: string): void;
  listKeys(prefix: string): string[];
  /** False if the value would be lost with the tab. */
  isPersisted(key: string): boolean;
}

/** `getStorage` may throw, as `localStorage` does where site data is blocked. */
export function createJsonStorage(getStorage: () => Storage): JsonStorage {
  const volatileValues = new Map<string, unknown>();

  function accessStorage<Result>(operation: (storage: Storage) => Result): Result | null {
    try {
      return operation(getStorage());
    } catch {
      return null;
    }
  }

  return {
    readValue: (key) =>
      volatileValues.get(key) ?? accessStorage((storage) => JSON.parse(storage.getItem(key) ?? 'null')),
    writeValue(key, value) {
      volatileValues.set(key, value);
      accessStorage((storage) => {
        storage.setItem(key, JSON.stringify(value));
        volatileValues.delete(key);
      });
    },
    removeValue(key) {
      volatileValues.delete(key);
      accessStorage((storage) => storage.removeItem(key));
    },
    listKeys(prefix) {
      const keys = new Set([...(accessStorage(Object.keys) ?? []), ...volatileValues.keys()]);
      return [...keys].filter((key) => key.startsWith(prefix));
    },
    isPersisted: (key) => !volatileValues.has(key),
  };
}
