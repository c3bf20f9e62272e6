import { fromBase64 } from '@exodus/bytes/base64.js';
import { extendCopy, type CopyStore, type StoredCopy } from './copy-store';

const DATABASE_NAME = 'live-backup';

/** `copies` is keyed by `copy_id`, and `segments` by `[copy_id, index]`. */
type ObjectStores = Record<'copies' | 'segments', IDBObjectStore>;

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME, 1);
    request.onupgradeneeded = () => {
      request.result.createObjectStore('copies');
      request.result.createObjectStore('segments');
    };
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Uses a connection of its own, because clearing the site's data closes an open one. */
async function runTransaction<Result>(
  mode: IDBTransactionMode,
  createRequest: (stores: ObjectStores) => IDBRequest<Result>,
): Promise<Result> {
  const database = await openDatabase();
  return new Promise<Result>((resolve, reject) => {
    const transaction = database.transaction(['copies', 'segments'], mode, { durability: 'strict' });
    const request = createRequest({
      copies: transaction.objectStore('copies'),
      segments: transaction.objectStore('segments'),
    });
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => database.close());
}

function createSegmentRange(copyId: string, segmentCount = Infinity): IDBKeyRange {
  return IDBKeyRange.bound([copyId, 0], [copyId, segmentCount], false, true);
}

export const indexedDbCopyStore: CopyStore = {
  listCopies: () => runTransaction('readonly', ({ copies }) => copies.getAll()),
  async appendSegment(segment) {
    const copyId = segment.cursor.copy_id;
    const bytes = fromBase64(segment.base64);
    await runTransaction('readwrite', ({ copies, segments }) => {
      const request: IDBRequest<StoredCopy | undefined> = copies.get(copyId);
      request.onsuccess = () => {
        const copy = extendCopy(request.result, segment);
        if (!copy) return;
        segments.put(bytes, [copyId, copy.segment_count - 1]);
        copies.put(copy, copyId);
      };
      return request;
    });
  },
  readSegments: (copyId, segmentCount) =>
    runTransaction('readonly', ({ segments }) => segments.getAll(createSegmentRange(copyId, segmentCount))),
  deleteCopy: (copyId) =>
    runTransaction('readwrite', ({ copies, segments }) => {
      segments.delete(createSegmentRange(copyId));
      return copies.delete(copyId);
    }),
};
