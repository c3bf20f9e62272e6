import type { BackupStation } from '../../domain/live-backup/live-backup';
import { insertActivityRecord } from '../activity/activity-records';
import { getPasswordKey } from '../backup/backup-password';
import type { CoreContext } from '../context';
import { listLiveBackups, updateLiveBackup } from './live-backup-rows';

/** Makes `station` hold a copy of the deployment. Rejects with `backup_password_required`. */
export function startLiveBackup(
  context: CoreContext,
  deploymentId: string,
  station: BackupStation,
): Promise<void> {
  return context.runTransaction(['live_backups', 'activity_records'], async (transaction) => {
    await getPasswordKey(transaction);
    await transaction
      .replaceInto('live_backups')
      .values({
        deployment_id: deploymentId,
        station_id: station.id,
        station_name: station.name,
        status: 'active',
        stream_id: context.ports.cryptoProvider.createUuid(),
        confirmed_seq: 0,
        confirmed_at: null,
      })
      .execute();
    await insertActivityRecord(context, transaction, {
      type: 'backup',
      deployment_id: deploymentId,
      detail: { kind: 'live' },
    });
  });
}

/** The station deletes its copy at its next contact, and stays listed until then. */
export async function endLiveBackup(
  context: CoreContext,
  deploymentId: string,
  stationId: string,
): Promise<void> {
  const [liveBackup] = await listLiveBackups(context.database, {
    deployment_id: deploymentId,
    station_id: stationId,
  });
  if (liveBackup)
    await updateLiveBackup(context, liveBackup, liveBackup.status === 'deleted' ? null : { status: 'ended' });
}
