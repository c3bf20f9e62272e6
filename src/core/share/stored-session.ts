import type { CoreContext } from '../context';
import { listWritableDeployments } from '../deployments/list-writable-deployments';
import { defineDeviceValue } from '../device-values/device-values';
import { saveDeviceValue } from '../device-values/save-device-value';

/** Exists from "Start server" to "Stop server", so that the session survives the end of the process. */
interface StoredSession {
  deploymentId: string;
  port: number;
  manualAddress: string | null;
}

const storedSessionValue = defineDeviceValue<StoredSession>('share_session');

export function saveStoredSession(context: CoreContext, session: StoredSession | null): Promise<void> {
  return saveDeviceValue(context, storedSessionValue, session);
}

/** Null once the deployment is archived or transferred: a forgotten session must not serve it on another network. */
export async function findResumableSession({ database }: CoreContext): Promise<StoredSession | null> {
  const session = await storedSessionValue.read(database);
  if (!session) return null;
  const deployments = await listWritableDeployments(database);
  return deployments.some(({ id }) => id === session.deploymentId) ? session : null;
}
