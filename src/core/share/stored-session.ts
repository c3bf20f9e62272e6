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

/** Discards the session of an archived or transferred deployment, which must not be served on another network. */
export async function loadResumableSession(context: CoreContext): Promise<StoredSession | null> {
  const session = await storedSessionValue.read(context.database);
  if (!session) return null;
  const deployments = await listWritableDeployments(context.database);
  if (deployments.some(({ id }) => id === session.deploymentId)) return session;
  await saveStoredSession(context, null);
  return null;
}
