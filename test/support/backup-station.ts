import { setBackupPassword } from '../../src/core/backup/backup-password';
import { startLiveBackup } from '../../src/core/live-backup/live-backup-commands';
import { synchronizeLiveBackup } from '../../src/core/live-backup/synchronize-live-backup';
import { LIVE_BACKUP_QUERY } from '../../src/domain/live-backup/live-backup-protocol';
import { extendCopy } from '../../src/web/live-backup/copy-store';
import { createLiveBackupClient } from '../../src/web/live-backup/live-backup-client';
import { createJsonStorage } from '../../src/web/shared/json-storage';

export const BACKUP_STATION = { id: 'north-gate', name: 'North gate' };

/** A `CopyStore` in memory. The browser tests use IndexedDB. */
function createMemoryCopyStore() {
  const recordsById = new Map();
  return {
    listCopies: async () => [...recordsById.values()].map(({ copy }) => copy),
    async appendSegment(segment) {
      const { copy: previousCopy, segments = [] } = recordsById.get(segment.cursor.copy_id) ?? {};
      const copy = extendCopy(previousCopy, segment);
      if (copy)
        recordsById.set(copy.cursor.copy_id, {
          copy,
          segments: [...segments, Buffer.from(segment.base64, 'base64')],
        });
    },
    readSegments: async (copyId, segmentCount) => recordsById.get(copyId).segments.slice(0, segmentCount),
    deleteCopy: async (copyId) => void recordsById.delete(copyId),
  };
}

/** The page's client without HTTP. Assigning `station.phone` connects it to another `{context, deploymentId}`. */
export function createBackupStation(phone, store = createMemoryCopyStore()) {
  async function sendRequest(request) {
    const { context, deploymentId } = station.phone;
    const input = LIVE_BACKUP_QUERY.inputSchema.parse(request);
    return { isOk: true, value: await synchronizeLiveBackup(context, deploymentId, BACKUP_STATION, input) };
  }

  const client = createLiveBackupClient(
    sendRequest,
    store,
    createJsonStorage(() => null),
  );
  const listCopies = () => client.getState().copies;
  const readFileBytes = async (copy = listCopies()[0]) =>
    Buffer.from(await (await client.readFile(copy)).arrayBuffer());
  const station = { ...client, phone, store, listCopies, readFileBytes };
  return station;
}

/** Sets the password and chooses `BACKUP_STATION`. */
export async function chooseBackupStation({ context, deploymentId }, password) {
  await setBackupPassword(context, { password, confirmation: password });
  await startLiveBackup(context, deploymentId, BACKUP_STATION);
}
