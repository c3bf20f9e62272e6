import path from 'node:path';
import { parseArgs } from 'node:util';
import { generatedAssets } from '../generated/assets';
import { createCommandExecutor } from '../src/core/commands/execute-command';
import type { CoreContext } from '../src/core/context';
import { listWritableDeployments } from '../src/core/deployments/list-writable-deployments';
import { verifyAllChains } from '../src/core/hash-chain/verify-chain';
import { createProfile } from '../src/core/profiles/profile-commands';
import { getActiveWriter } from '../src/core/profiles/profile-queries';
import { createApplication } from '../src/create-application';
import { getEntityId } from '../src/domain/commands/command-request';
import { DEFAULT_SETTINGS } from '../src/domain/settings/settings';
import { buildPageUrl } from '../src/domain/share/share-state';
import { unlockDatabase } from './development-pin';
import { createNodePorts } from './host/node-ports';

const USAGE = 'Usage: npm run dev:server -- --port P --data-directory D [--station-pin N]';

function parseOptions(): { port: number; dataDirectory: string; stationPin: string | null } {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: String(DEFAULT_SETTINGS.server_port) },
      'data-directory': { type: 'string' },
      'station-pin': { type: 'string' },
    },
  });
  if (!/^\d+$/.test(values.port) || !values['data-directory']) throw new Error(USAGE);
  return {
    port: Number(values.port),
    dataDirectory: path.resolve(values['data-directory']),
    stationPin: values['station-pin'] ?? null,
  };
}

async function assertChainsIntact(context: CoreContext): Promise<void> {
  for (const [deploymentId, { chainBreak }] of await verifyAllChains(context)) {
    if (chainBreak)
      throw new Error(
        `Hash chain broken: deployment_id=${deploymentId} seq=${chainBreak.seq} cause=${chainBreak.cause}`,
      );
  }
}

async function resolveDeploymentId(context: CoreContext): Promise<string> {
  if (!(await getActiveWriter(context.database)))
    await createProfile(context, { name: 'Development writer' });
  const [deployment] = await listWritableDeployments(context.database);
  return (
    deployment?.id ??
    getEntityId(await createCommandExecutor(context)('createDeployment', { name: 'Staging area' }))
  );
}

async function startServer(): Promise<void> {
  const { port, dataDirectory, stationPin } = parseOptions();
  const { lock, share } = createApplication(
    createNodePorts(dataDirectory, process.env.LAN_HOST || undefined),
    generatedAssets,
  );
  const context = await unlockDatabase(lock);
  // The options of this run replace the session that the previous run stored.
  await share.stopSharing();
  await assertChainsIntact(context);
  await share.setStationPin(stationPin);
  // Without a screen there is no user activity, and only kiosk mode serves past the idle timeout.
  await share.setKioskEnabled(true);
  await share.startSharing(await resolveDeploymentId(context), port);
  const { session } = share.getState();
  if (!session) throw new Error('Server stopped during its start');
  console.log(
    JSON.stringify({
      dashboard_url: buildPageUrl('dashboard', session),
      terminal_url: buildPageUrl('terminal', session),
      desk_url: buildPageUrl('desk', session),
    }),
  );
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void lock.lock().finally(() => process.exit()));
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
