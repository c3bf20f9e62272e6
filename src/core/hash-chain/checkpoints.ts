import type { ChainHead } from '../../domain/log/log-entry';
import type { SecureStore } from '../ports/secure-store';

export interface Checkpoint extends ChainHead {
  anonymised: boolean;
}

/** Each log's head, kept in the secure store so that a truncated or replaced database file is detected. */
export interface CheckpointStore {
  get(deploymentId: string): Checkpoint | undefined;
  listDeploymentIds(): string[];
  /** Takes effect at once and is saved in the background. Call it after the commit; an older head is ignored. */
  advance(deploymentId: string, checkpoint: Checkpoint): void;
  /** Waits for the background writes, and retries failed ones. */
  flush(): Promise<void>;
}

// One numbered item for each deployment: the secure store cannot list keys, and a single item would exceed 2 KB.
function getItemKey(databaseFileName: string, index: number): string {
  return `checkpoint.${databaseFileName}.${index}`;
}

async function readItems(secureStore: SecureStore, databaseFileName: string): Promise<string[]> {
  const items: string[] = [];
  for (;;) {
    const item = await secureStore.getItem(getItemKey(databaseFileName, items.length));
    if (item === null) return items;
    items.push(item);
  }
}

export async function deleteCheckpoints(secureStore: SecureStore, databaseFileName: string): Promise<void> {
  const { length: itemCount } = await readItems(secureStore, databaseFileName);
  for (let index = itemCount - 1; index >= 0; index--)
    await secureStore.deleteItem(getItemKey(databaseFileName, index));
}

export async function loadCheckpointStore(
  secureStore: SecureStore,
  databaseFileName: string,
): Promise<CheckpointStore> {
  const checkpoints = new Map<string, Checkpoint>();
  const savedDeploymentIds: string[] = [];
  for (const item of await readItems(secureStore, databaseFileName)) {
    const { deployment_id, ...checkpoint } = JSON.parse(item) as Checkpoint & { deployment_id: string };
    savedDeploymentIds.push(deployment_id);
    if (!checkpoints.has(deployment_id)) checkpoints.set(deployment_id, checkpoint);
  }
  const unsavedDeploymentIds = new Set<string>();
  let pendingWrites = Promise.resolve();

  async function saveCheckpoints(): Promise<void> {
    for (const deploymentId of [...unsavedDeploymentIds]) {
      unsavedDeploymentIds.delete(deploymentId);
      const savedIndex = savedDeploymentIds.indexOf(deploymentId);
      const index = savedIndex === -1 ? savedDeploymentIds.length : savedIndex;
      try {
        const item = JSON.stringify({ deployment_id: deploymentId, ...checkpoints.get(deploymentId) });
        await secureStore.setItem(getItemKey(databaseFileName, index), item);
        savedDeploymentIds[index] = deploymentId;
      } catch {
        // A checkpoint may lag the database, so a failed write must not fail the committed command.
        unsavedDeploymentIds.add(deploymentId);
      }
    }
  }

  function flushCheckpoints(): Promise<void> {
    pendingWrites = pendingWrites.then(saveCheckpoints);
    return pendingWrites;
  }

  return {
    get: (deploymentId) => checkpoints.get(deploymentId),
    listDeploymentIds: () => [...checkpoints.keys()],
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
