import { LIVE_BACKUP_QUERY } from '../../domain/live-backup/live-backup-protocol';
import type { JsonStorage } from '../shared/json-storage';
import { startPolling } from '../shared/poller';
import type { StationClient } from '../station/station-state';
import { indexedDbCopyStore } from './indexed-db-copy-store';
import { createLiveBackupClient, type LiveBackupClient } from './live-backup-client';

const POLL_INTERVAL_MS = 2000;

export function startLiveBackup(stationClient: StationClient, deviceStorage: JsonStorage): LiveBackupClient {
  const client = createLiveBackupClient(
    // Only the station's own poll tries a PIN or probes a lost connection.
    async (request) => {
      const { failure, pinPrompt } = stationClient.getState();
      return failure || pinPrompt
        ? { isOk: false, status: 0 }
        : stationClient.sendQuery(LIVE_BACKUP_QUERY, request);
    },
    indexedDbCopyStore,
    deviceStorage,
  );
  startPolling(client.synchronize, POLL_INTERVAL_MS);
  addEventListener('beforeunload', (event) => {
    if (client.getState().liveCopyId) event.preventDefault();
  });
  return client;
}
