import {
  isLiveBackupRunning,
  isSameStream,
  type BackupStation,
  type LiveBackup,
} from '../../domain/live-backup/live-backup';
import {
  type Cursor,
  type LiveBackupRequest,
  type LiveBackupResponse,
} from '../../domain/live-backup/live-backup-protocol';
import { getNow, type CoreContext } from '../context';
import { ignoreCorruption } from '../database/ignore-corruption';
import type { DatabaseReader } from '../database/schema';
import { getDeploymentState } from '../deployments/deployment-state';
import { selectStoredEntries } from '../hash-chain/stored-entries';
import { createInitialCursor, createSegment } from './create-segment';
import { listLiveBackups, updateLiveBackup } from './live-backup-rows';

const EMPTY_RESPONSE: LiveBackupResponse = { live_copy_id: null, segment: null, obsolete_copy_ids: [] };

/**
 * The cursors whose last entry is in this phone's log. Any other copy holds entries that this phone lacks, so it is
 * neither continued nor deleted.
 */
async function selectContainedCursors(
  reader: DatabaseReader,
  deploymentId: string,
  cursors: readonly Cursor[],
): Promise<Cursor[]> {
  const containedCursors: Cursor[] = [];
  for (const cursor of cursors.filter(({ deployment_id }) => deployment_id === deploymentId)) {
    const query = selectStoredEntries(reader, deploymentId, ['hash']).where('entry.seq', '=', cursor.seq);
    if (cursor.seq === 0 || (await query.executeTakeFirst().catch(ignoreCorruption))?.hash === cursor.hash)
      containedCursors.push(cursor);
  }
  return containedCursors;
}

/** Writes only a change, so that an idle station causes no write. */
async function recordConfirmation(
  context: CoreContext,
  liveBackup: LiveBackup,
  values: Pick<LiveBackup, 'station_name' | 'status' | 'confirmed_seq'>,
): Promise<void> {
  if (values.confirmed_seq !== liveBackup.confirmed_seq) {
    const confirmed_at = values.confirmed_seq > 0 ? getNow(context) : null;
    await updateLiveBackup(context, liveBackup, { ...values, confirmed_at });
  } else if (values.status !== liveBackup.status || values.station_name !== liveBackup.station_name) {
    await updateLiveBackup(context, liveBackup, values);
  }
}

async function continueLiveBackup(
  context: CoreContext,
  liveBackup: LiveBackup,
  station: BackupStation,
  request: LiveBackupRequest,
): Promise<LiveBackupResponse> {
  const { deployment_id, station_id, stream_id } = liveBackup;
  if (request.deleted_streams.some((stream) => isSameStream(stream, liveBackup))) {
    await updateLiveBackup(context, liveBackup, { status: 'deleted', confirmed_seq: 0, confirmed_at: null });
    return EMPTY_RESPONSE;
  }
  const cursors = await selectContainedCursors(context.database, deployment_id, request.cursors);
  // A full disk on the phone must not stop the backup.
  await recordConfirmation(context, liveBackup, {
    station_name: station.name ?? liveBackup.station_name,
    status: request.has_storage_failed ? 'storage_failed' : 'active',
    confirmed_seq: Math.max(0, ...cursors.map(({ complete_seq }) => complete_seq)),
  }).catch(() => undefined);

  const state = await getDeploymentState(context.database, deployment_id).catch(ignoreCorruption);
  const chainBreak = state?.chainBreak ?? state?.inheritedBreak ?? null;
  const breakSeq = chainBreak?.seq ?? null;
  const liveCursor =
    cursors.find((cursor) => cursor.stream_id === stream_id && cursor.break_seq === breakSeq) ??
    createInitialCursor(context, liveBackup, chainBreak);
  const segment = await createSegment(context, liveCursor, chainBreak);
  // A new password or a restore that committed meanwhile must not reach the previous stream's file.
  const [currentRow] = await listLiveBackups(context.database, { deployment_id, station_id });
  if (currentRow?.stream_id !== stream_id) return EMPTY_RESPONSE;

  // A copy from before a break can repair the log, so a copy with that break does not replace it.
  const obsoleteCursors = cursors.filter(
    (cursor) =>
      cursor !== liveCursor &&
      cursor.complete_seq <= liveCursor.complete_seq &&
      (breakSeq === null || cursor.break_seq === breakSeq),
  );
  return {
    live_copy_id: liveCursor.copy_id,
    segment,
    obsolete_copy_ids: obsoleteCursors.map(({ copy_id }) => copy_id),
  };
}

/** Deletes the row of each ended live backup that has no copy left, and returns the ids of the remaining copies. */
async function listEndedCopyIds(
  context: CoreContext,
  liveBackups: readonly LiveBackup[],
  request: LiveBackupRequest,
): Promise<string[]> {
  const copyIds: string[] = [];
  for (const liveBackup of liveBackups.filter(({ status }) => status === 'ended')) {
    const cursors = await selectContainedCursors(context.database, liveBackup.deployment_id, request.cursors);
    if (cursors.length === 0 && !request.has_storage_failed)
      await updateLiveBackup(context, liveBackup, null);
    copyIds.push(...cursors.map(({ copy_id }) => copy_id));
  }
  return copyIds;
}

/** One step: takes the station's cursors as its confirmation, and answers with the next segment of the deployment. */
export function synchronizeLiveBackup(
  context: CoreContext,
  deploymentId: string,
  station: BackupStation,
  request: LiveBackupRequest,
): Promise<LiveBackupResponse> {
  return context.trackWork(async () => {
    const liveBackups = await listLiveBackups(context.database, { station_id: station.id });
    const liveBackup = liveBackups.find(
      (row) => row.deployment_id === deploymentId && isLiveBackupRunning(row),
    );
    const response = liveBackup
      ? await continueLiveBackup(context, liveBackup, station, request)
      : EMPTY_RESPONSE;
    const endedCopyIds = await listEndedCopyIds(context, liveBackups, request);
    return { ...response, obsolete_copy_ids: [...response.obsolete_copy_ids, ...endedCopyIds] };
  });
}
