import { BACKUP_MIME_TYPE, MAGIC_BYTES } from '../../domain/backup/backup-file';
import { createEventEmitter } from '../../domain/event-emitter';
import { isSameStream } from '../../domain/live-backup/live-backup';
import {
  MAX_COPY_COUNT,
  type LiveBackupRequest,
  type LiveBackupResponse,
} from '../../domain/live-backup/live-backup-protocol';
import type { ApiFailure } from '../shared/api-client';
import type { JsonStorage } from '../shared/json-storage';
import type { Store } from '../shared/use-store-state';
import type { CopyStore, StoredCopy } from './copy-store';

const DELETED_STREAMS_KEY = 'deleted-backup-streams';

export interface LiveBackupState {
  copies: StoredCopy[];
  /** The copy that the phone keeps up to date; null while the phone does not answer. */
  liveCopyId: string | null;
  hasStorageFailed: boolean;
}

export interface LiveBackupClient extends Store<LiveBackupState> {
  /** Fetches and confirms segments until the copy is up to date. Calls must not overlap. */
  synchronize: () => Promise<ApiFailure | null>;
  /** The `.brm` file. It needs no connection. */
  readFile: (copy: StoredCopy) => Promise<Blob>;
  /** Also ends the live backup stream that writes `copy`. */
  deleteCopy: (copy: StoredCopy) => Promise<void>;
}

type SendRequest = (
  request: LiveBackupRequest,
) => Promise<{ isOk: true; value: LiveBackupResponse } | ApiFailure>;

export function createLiveBackupClient(
  sendRequest: SendRequest,
  store: CopyStore,
  deviceStorage: JsonStorage,
): LiveBackupClient {
  const changes = createEventEmitter();
  let state: LiveBackupState = { copies: [], liveCopyId: null, hasStorageFailed: false };

  function updateState(values: Partial<LiveBackupState>): void {
    state = { ...state, ...values };
    changes.emit();
  }

  function listDeletedStreams(): LiveBackupRequest['deleted_streams'] {
    return deviceStorage.readValue(DELETED_STREAMS_KEY) ?? [];
  }

  async function loadCopies(): Promise<void> {
    try {
      updateState({ copies: await store.listCopies() });
    } catch {
      updateState({ copies: [], hasStorageFailed: true });
    }
  }

  /** Resolves to whether the store has changed. */
  async function applyResponse({
    live_copy_id,
    segment,
    obsolete_copy_ids,
  }: LiveBackupResponse): Promise<boolean> {
    try {
      for (const copyId of obsolete_copy_ids) await store.deleteCopy(copyId);
      if (segment) await store.appendSegment(segment);
      updateState({ liveCopyId: live_copy_id, hasStorageFailed: false });
      return segment !== null || obsolete_copy_ids.length > 0;
    } catch {
      updateState({ liveCopyId: live_copy_id, hasStorageFailed: true });
      return false;
    }
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    async synchronize() {
      for (;;) {
        // The cursors are read back from the store, so that they confirm only what is on disk.
        await loadCopies();
        const result = await sendRequest({
          cursors: state.copies.map(({ cursor }) => cursor),
          has_storage_failed: state.hasStorageFailed,
          deleted_streams: listDeletedStreams(),
        });
        if (!result.isOk) {
          updateState({ liveCopyId: null });
          return result;
        }
        if (!(await applyResponse(result.value))) return null;
      }
    },
    async readFile({ cursor, file }) {
      const segments = file ? await store.readSegments(cursor.copy_id, file.segment_count) : [];
      if (segments.length !== file?.segment_count)
        throw new Error(`Read ${segments.length} segments, expected ${file?.segment_count}`);
      return new Blob([...segments, MAGIC_BYTES], { type: BACKUP_MIME_TYPE });
    },
    async deleteCopy({ cursor: { copy_id, deployment_id, stream_id } }) {
      const stream = { deployment_id, stream_id };
      if (!state.copies.some(({ cursor }) => cursor.copy_id !== copy_id && isSameStream(cursor, stream)))
        deviceStorage.writeValue(
          DELETED_STREAMS_KEY,
          [...listDeletedStreams(), stream].slice(-MAX_COPY_COUNT),
        );
      await store.deleteCopy(copy_id);
      await loadCopies();
    },
  };
}
