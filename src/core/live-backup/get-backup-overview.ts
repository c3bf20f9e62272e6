import type { BackupOverview, LiveBackupProgress } from '../../domain/live-backup/backup-status';
import { lastBackupTimeValue } from '../backup/write-backup';
import { ignoreCorruption } from '../database/ignore-corruption';
import type { DatabaseReader } from '../database/schema';
import { getChainHead, selectStoredEntries } from '../hash-chain/stored-entries';
import { listLiveBackups } from './live-backup-rows';

/** `deploymentId` is null if no deployment is selected. */
export async function getBackupOverview(
  reader: DatabaseReader,
  deploymentId: string | null,
): Promise<BackupOverview> {
  const liveBackups: LiveBackupProgress[] = [];
  for (const row of deploymentId ? await listLiveBackups(reader, { deployment_id: deploymentId }) : []) {
    const head = await getChainHead(reader, row.deployment_id);
    const firstMissingEntry = await selectStoredEntries(reader, row.deployment_id, ['ts'])
      .where('entry.seq', '>', row.confirmed_seq)
      .orderBy('entry.seq')
      .limit(1)
      .executeTakeFirst();
    liveBackups.push({
      ...row,
      missingEntryCount: head.seq - row.confirmed_seq,
      missingSince: firstMissingEntry?.ts ?? null,
    });
  }
  return { createdAt: (await lastBackupTimeValue.read(reader).catch(ignoreCorruption)) ?? null, liveBackups };
}
