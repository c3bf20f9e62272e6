import { newPasswordSchema, type NewPasswordInput } from '../../domain/backup/password-schema';
import { parseInput } from '../../domain/input/parse-input';
import type { ProgressOptions } from '../../domain/progress';
import { transferLogMessages } from '../../i18n/transfer-log-messages';
import { writeBackupFile } from '../backup/write-backup';
import type { CoreContext } from '../context';
import { runDeviceCommand } from '../database/run-command';
import { getDeploymentState, writeDeploymentState } from '../deployments/deployment-state';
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
    const { password } = parseInput(newPasswordSchema, input);
    await runDeviceCommand(context, async ({ transaction, markChanged, openScope }) => {
      if ((await getDeploymentState(transaction, deploymentId)).transferredAt) return;
      const { scope } = await openScope(deploymentId);
      await scope.appendLogEntry({
        ...transferLogMessages[scope.language].transferred,
        event: { type: 'deployment_transferred', changes: [] },
      });
      await writeDeploymentState(transaction, deploymentId, { transferred_at: scope.now });
      markChanged('deployment_states');
    });
    return writeBackupFile(context, { kind: 'transfer', deploymentIds: [deploymentId], password }, options);
  });
}

/** Makes a transferred deployment writable without its return. The logs diverge if the receiver has written too. */
export function resumeDeployment(context: CoreContext, deploymentId: string): Promise<void> {
  return runDeviceCommand(context, async ({ transaction, markChanged, openScope }) => {
    if (!(await getDeploymentState(transaction, deploymentId)).transferredAt) return;
    await writeDeploymentState(transaction, deploymentId, { transferred_at: null });
    markChanged('deployment_states');
    const { scope } = await openScope(deploymentId);
    await scope.appendLogEntry({
      ...transferLogMessages[scope.language].resumed,
      event: { type: 'deployment_resumed', changes: [] },
    });
  });
}
