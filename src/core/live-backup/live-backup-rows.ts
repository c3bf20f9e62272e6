import { isLiveBackupRunning, type LiveBackup } from '../../domain/live-backup/live-backup';
import type { CoreContext } from '../context';
import { insertRows } from '../database/insert-rows';
import type { DatabaseReader, DatabaseTransaction } from '../database/schema';

export type LiveBackupKey = Pick<LiveBackup, 'deployment_id' | 'station_id'>;

export function listLiveBackups(
  reader: DatabaseReader,
  filter: Partial<LiveBackupKey>,
): Promise<LiveBackup[]> {
  return reader
    .selectFrom('live_backups')
    .selectAll()
    .where(({ and }) => and(filter))
    .execute();
}

/** Changes nothing if the leader has ended or restarted `liveBackup` since it was read. Null deletes it. */
export function updateLiveBackup(
  context: CoreContext,
  { deployment_id, station_id, stream_id, status }: LiveBackup,
  values: Partial<LiveBackup> | null,
): Promise<void> {
  const filter = { deployment_id, station_id, stream_id, status };
  return context.runStatement('live_backups', (database) =>
    values
      ? database
          .updateTable('live_backups')
          .set(values)
          .where(({ and }) => and(filter))
      : database.deleteFrom('live_backups').where(({ and }) => and(filter)),
  );
}

/** Makes the stations fetch a new copy of one deployment, or of all. Each keeps its old copy until then. */
export async function restartStreams(
  context: CoreContext,
  transaction: DatabaseTransaction,
  filter: Partial<LiveBackupKey> = {},
): Promise<void> {
  await transaction
    .updateTable('live_backups')
    .set({ stream_id: context.ports.cryptoProvider.createUuid() })
    .where(({ and }) => and(filter))
    .execute();
}

/** The stations that back up a deployment also back up its successor. */
export async function inheritLiveBackups(
  transaction: DatabaseTransaction,
  predecessorId: string,
  successorId: string,
): Promise<void> {
  const rows = (await listLiveBackups(transaction, { deployment_id: predecessorId }))
    .filter(isLiveBackupRunning)
    .map((row) => ({ ...row, deployment_id: successorId, confirmed_seq: 0, confirmed_at: null }));
  await insertRows(transaction, 'live_backups', rows);
}

/** Ends a deployment's live backups and removes the stations' names. Returns those whose station may hold a copy. */
export async function anonymiseLiveBackups(
  transaction: DatabaseTransaction,
  deploymentId: string,
): Promise<LiveBackup[]> {
  await transaction
    .deleteFrom('live_backups')
    .where('deployment_id', '=', deploymentId)
    .where('status', '=', 'deleted')
    .execute();
  const liveBackups = await listLiveBackups(transaction, { deployment_id: deploymentId });
  await transaction
    .updateTable('live_backups')
    .set({ status: 'ended', station_name: null })
    .where('deployment_id', '=', deploymentId)
    .execute();
  return liveBackups;
}
