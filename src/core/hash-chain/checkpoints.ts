import type { ChainHead } from '../../domain/log/log-entry';
import type { SecureStore } from '../ports/secure-store';
import { getItemKey, readItem, readItems, type CheckpointItem } from './checkpoint-items';

export interface Checkpoint extends ChainHead {
  anonymised: boolean;
}

/**
 * Each log's head, stored in the secure store so that a truncated or replaced database file is detected. Items are read
 * on demand: two for the deployment that was written last, and all for any other.
 */
export interface CheckpointStore {
  /** Undefined if the deployment has no checkpoint, or if its item is unreadable. */
  get(deploymentId: string): Promise<Checkpoint | undefined>;
  listDeploymentIds(): Promise<string[]>;
  listUnreadableItemKeys(): Promise<string[]>;
  /**
   * Takes effect at once and is saved in the background. Call it after `get` and after the commit; an older head is
   * ignored.
   */
  advance(deploymentId: string, checkpoint: Checkpoint): void;
  /** Waits for the background writes, and retries failed ones. */
  flush(): Promise<void>;
}

export function createCheckpointStore(secureStore: SecureStore, databaseFileName: string): CheckpointStore {
  const checkpoints = new Map<string, Checkpoint>();
  const indexByDeploymentId = new Map<string, number>();
  const unsavedDeploymentIds = new Set<string>();
  const unreadableItemKeys: string[] = [];
  let lastWrittenIndex = -1;
  let nextFreeIndex: number | undefined;
  let lastItemPromise: Promise<void> | undefined;
  let allItemsPromise: Promise<void> | undefined;
  let pendingWrites = Promise.resolve();

  function addItem({ deployment_id, ...checkpoint }: CheckpointItem, index: number): void {
    if (checkpoints.has(deployment_id)) return;
    checkpoints.set(deployment_id, checkpoint);
    indexByDeploymentId.set(deployment_id, index);
  }

  async function readLastItem(): Promise<void> {
    const indexText = await secureStore.getItem(getItemKey(databaseFileName, 'last')).catch(() => null);
    if (!indexText || !/^\d+$/.test(indexText)) return;
    lastWrittenIndex = Number(indexText);
    const item = await readItem(secureStore, getItemKey(databaseFileName, lastWrittenIndex));
    if (item && item !== 'unreadable') addItem(item, lastWrittenIndex);
  }

  const loadLastItem = (): Promise<void> => (lastItemPromise ??= readLastItem());

  async function readAllItems(): Promise<void> {
    await loadLastItem();
    const { items, isComplete } = await readItems(secureStore, databaseFileName, lastWrittenIndex);
    for (const [index, item] of items.entries()) {
      if (item === 'unreadable') unreadableItemKeys.push(getItemKey(databaseFileName, index));
      else addItem(item, index);
    }
    if (isComplete) nextFreeIndex = items.length;
  }

  const loadAllItems = (): Promise<void> => (allItemsPromise ??= readAllItems());

  async function saveCheckpoint(deploymentId: string): Promise<void> {
    const index = indexByDeploymentId.get(deploymentId) ?? nextFreeIndex;
    if (index === undefined) throw new Error(`No free item index is known: deploymentId=${deploymentId}`);
    const item = JSON.stringify({ deployment_id: deploymentId, ...checkpoints.get(deploymentId) });
    await secureStore.setItem(getItemKey(databaseFileName, index), item);
    indexByDeploymentId.set(deploymentId, index);
    if (index === nextFreeIndex) nextFreeIndex++;
    if (index !== lastWrittenIndex)
      await secureStore.setItem(getItemKey(databaseFileName, 'last'), String(index));
    lastWrittenIndex = index;
  }

  async function saveCheckpoints(): Promise<void> {
    for (const deploymentId of [...unsavedDeploymentIds]) {
      unsavedDeploymentIds.delete(deploymentId);
      // A checkpoint may lag the database, so a failed write must not fail the committed command.
      await saveCheckpoint(deploymentId).catch(() => unsavedDeploymentIds.add(deploymentId));
    }
  }

  function flushCheckpoints(): Promise<void> {
    pendingWrites = pendingWrites.then(saveCheckpoints);
    return pendingWrites;
  }

  return {
    async get(deploymentId) {
      await loadLastItem();
      if (!checkpoints.has(deploymentId)) await loadAllItems();
      return checkpoints.get(deploymentId);
    },
    listDeploymentIds: () => loadAllItems().then(() => [...checkpoints.keys()]),
    listUnreadableItemKeys: () => loadAllItems().then(() => unreadableItemKeys),
    flush: flushCheckpoints,
    advance(deploymentId, checkpoint) {
      const current = checkpoints.get(deploymentId);
      const isNewer =
        !current ||
        checkpoint.seq > current.seq ||
        (checkpoint.hash === current.hash && checkpoint.anonymised && !current.anonymised);
      if (!isNewer) return;
      checkpoints.set(deploymentId, checkpoint);
      unsavedDeploymentIds.add(deploymentId);
      void flushCheckpoints();
    },
  };
}
