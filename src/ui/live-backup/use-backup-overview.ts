import { getBackupOverview } from '../../core/live-backup/get-backup-overview';
import type { BackupOverview } from '../../domain/live-backup/backup-status';
import { useCoreQuery, useOptionalDeployment } from '../application';

/** For the selected deployment. Undefined while it loads. */
export function useBackupOverview(): BackupOverview | undefined {
  const deploymentId = useOptionalDeployment()?.deployment.id ?? null;
  return useCoreQuery(
    ['backup-overview', deploymentId],
    ['device_values', 'live_backups', 'log_entries'],
    (reader) => getBackupOverview(reader, deploymentId),
  ).data;
}
