import * as z from 'zod';
import { transferLogMessages } from '../../i18n/transfer-log-messages';
import { defineCommand } from '../commands/define-command';
import { getDeploymentState, writeDeploymentState } from '../deployments/deployment-state';
import { getIsFilePendingValue } from './pending-file';

// Both commands have the scope `device`, because the scope `deployment` refuses a transferred deployment.

const inputSchema = z.object({ deployment_id: z.string() });

/** Logs the transfer and makes the deployment read-only. `needs_file` is false if another device already continues it. */
export const markTransferred = defineCommand({
  inputSchema: inputSchema.extend({ needs_file: z.boolean().default(true) }),
  scope: 'device',
  accessLevel: 'leader',
  async handleCommand({ transaction, markChanged, openScope }, { deployment_id, needs_file }) {
    if ((await getDeploymentState(transaction, deployment_id)).transferredAt) return;
    const { scope } = await openScope(deployment_id);
    await scope.appendLogEntry({
      ...transferLogMessages[scope.language].transferred,
      event: { type: 'deployment_transferred', changes: [] },
    });
    await writeDeploymentState(transaction, deployment_id, { transferred_at: scope.now });
    await getIsFilePendingValue(deployment_id).write(transaction, needs_file || null);
    markChanged('deployment_states');
    markChanged('device_values');
  },
});

/** Makes a transferred deployment writable without its return. The logs diverge if the receiver has written too. */
export const resumeDeployment = defineCommand({
  inputSchema,
  scope: 'device',
  accessLevel: 'leader',
  async handleCommand({ transaction, markChanged, openScope }, { deployment_id }) {
    if (!(await getDeploymentState(transaction, deployment_id)).transferredAt) return;
    await writeDeploymentState(transaction, deployment_id, { transferred_at: null });
    markChanged('deployment_states');
    const { scope } = await openScope(deployment_id);
    await scope.appendLogEntry({
      ...transferLogMessages[scope.language].resumed,
      event: { type: 'deployment_resumed', changes: [] },
    });
  },
});
