import { type NewPasswordInput } from '../../domain/backup/password-schema';
import type { ProgressOptions } from '../../domain/progress';
import type { CoreContext } from '../context';
import { ignoreCorruption } from '../database/ignore-corruption';
import { listDeployments } from '../deployments/deployment-queries';
import type { ExportFile } from '../ports/file-store';
import { deriveNewPasswordKey, getPasswordKey, savePasswordKey } from './backup-password';
import { writeBackupFile } from './write-backup';

/** Includes each log whose row in `deployments` was removed or is unreadable. */
async function listDeploymentIds({ database, checkpoints }: CoreContext): Promise<string[]> {
  const deployments = await listDeployments(database).catch(ignoreCorruption);
  const logs = await database
    .selectFrom('log_entries')
    .select('deployment_id as id')
    .distinct()
    .execute()
    .catch(ignoreCorruption);
  const loggedIds = logs?.map(({ id }) => id) ?? (await checkpoints.listDeploymentIds());
  return [...new Set([...(deployments ?? []).map(({ id }) => id), ...loggedIds])];
}

/** Writes every deployment and the device data to a `.brm` file. `input` sets a new password; null reuses the current one. */
export function createBackup(
  context: CoreContext,
  input: NewPasswordInput | null,
  options: ProgressOptions = {},
): Promise<ExportFile> {
  return context.trackWork(async () => {
    const passwordKey = await (input
      ? deriveNewPasswordKey(context, input)
      : getPasswordKey(context.database));
    if (input) await savePasswordKey(context, passwordKey).catch(ignoreCorruption);
    const deploymentIds = await listDeploymentIds(context);
    return writeBackupFile(context, { kind: 'backup', deploymentIds, passwordKey }, options);
  });
}
