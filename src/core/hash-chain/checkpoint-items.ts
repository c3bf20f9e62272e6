import * as z from 'zod';
import { createTimeSlicer } from '../../domain/progress';
import type { SecureStore } from '../ports/secure-store';

/** Ends the scan of a secure store that rejects every read. */
const MAX_UNREADABLE_ITEM_COUNT = 1000;

const itemSchema = z.object({
  deployment_id: z.string(),
  seq: z.int(),
  hash: z.string(),
  anonymised: z.boolean(),
});

export type CheckpointItem = z.output<typeof itemSchema>;

// One numbered item for each deployment: the secure store cannot list keys, and a single item would exceed 2 KB.
// The item `last` holds the index of the one that was written last.
export function getItemKey(databaseFileName: string, index: number | 'last'): string {
  return `checkpoint.${databaseFileName}.${index}`;
}

/** Null if the item is missing. */
export async function readItem(
  secureStore: SecureStore,
  key: string,
): Promise<CheckpointItem | 'unreadable' | null> {
  try {
    const json = await secureStore.getItem(key);
    return json === null ? null : itemSchema.parse(JSON.parse(json));
  } catch {
    return 'unreadable';
  }
}

/**
 * The items by index. Android reports an item that it cannot decrypt as missing, so a missing item before a present one
 * counts as unreadable. `isComplete` is false if the end was not found.
 */
export async function readItems(
  secureStore: SecureStore,
  databaseFileName: string,
  lastWrittenIndex = -1,
): Promise<{ items: (CheckpointItem | 'unreadable')[]; isComplete: boolean }> {
  const items: (CheckpointItem | 'unreadable')[] = [];
  const slicer = createTimeSlicer();
  const readItemAt = (index: number): ReturnType<typeof readItem> =>
    readItem(secureStore, getItemKey(databaseFileName, index));
  for (let unreadableCount = 0; unreadableCount < MAX_UNREADABLE_ITEM_COUNT;) {
    const item = await readItemAt(items.length);
    if (item === null && items.length > lastWrittenIndex && (await readItemAt(items.length + 1)) === null)
      return { items, isComplete: true };
    items.push(item ?? 'unreadable');
    if (items.at(-1) === 'unreadable') unreadableCount++;
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return { items, isComplete: false };
}

export async function deleteCheckpoints(secureStore: SecureStore, databaseFileName: string): Promise<void> {
  const { items } = await readItems(secureStore, databaseFileName);
  await secureStore.deleteItem(getItemKey(databaseFileName, 'last'));
  for (let index = items.length - 1; index >= 0; index--)
    await secureStore.deleteItem(getItemKey(databaseFileName, index));
}
