import { type NewPasswordInput } from '../../domain/backup/password-schema';
import type { ProgressOptions } from '../../domain/progress';
import { deriveNewPasswordKey } from '../backup/backup-password';
import { writeBackupFile } from '../backup/write-backup';
import { executeCommand } from '../commands/execute-command';
import type { CoreContext } from '../context';
import type { ExportFile } from '../ports/file-store';

/**
 * Logs the transfer and makes the deployment read-only, then writes the file, so that no entry can follow the file's
 * last one. For a deployment that is already transferred it only writes the file again.
 */
export function transferDeployment(
  context: CoreContext,
  deploymentId: string,
  input: NewPasswordInput,
  options: ProgressOptions = {},
): Promise<ExportFile> {
  return context.trackWork(async () => {
    const passwordKey = await deriveNewPasswordKey(context, input);
    await executeCommand(context, {
      command_name: 'markTransferred',
      input: { deployment_id: deploymentId },
    });
    return writeBackupFile(
      context,
      { kind: 'transfer', deploymentIds: [deploymentId], passwordKey },
      options,
    );
  });
}
