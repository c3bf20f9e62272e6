import { synchronizeLiveBackup } from '../../core/live-backup/synchronize-live-backup';
import { LIVE_BACKUP_QUERY } from '../../domain/live-backup/live-backup-protocol';
import { implementQuery } from './implement-query';

export const liveBackupQuery = implementQuery(
  LIVE_BACKUP_QUERY,
  (request, { context, deploymentId, station }) =>
    synchronizeLiveBackup(context, deploymentId, station, request),
);
