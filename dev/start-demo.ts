import { rmSync } from 'node:fs';
import { createLockController } from '../src/core/lock/create-lock-controller';
import { resolveLanguage } from '../src/domain/language';
import { DEVELOPMENT_PIN, unlockDatabase } from './development-pin';
import { createNodePorts } from './host/node-ports';
import { serveApp } from './host/serve-app';
import { createSampleDeployment } from './sample-data/create-sample-deployment';

const DEMO_DATA_DIRECTORY = '.data-demo';

/** Recreates the sample on each start, so that its times end at the present. */
async function startDemo(): Promise<void> {
  rmSync(DEMO_DATA_DIRECTORY, { recursive: true, force: true });
  const lock = createLockController(createNodePorts(DEMO_DATA_DIRECTORY));
  const language = resolveLanguage(Intl.DateTimeFormat().resolvedOptions().locale);
  await createSampleDeployment(await unlockDatabase(lock), { unitCount: 40, entryCount: 160, language });
  await lock.lock();
  await serveApp(DEMO_DATA_DIRECTORY);
  console.log(`PIN: ${DEVELOPMENT_PIN}. The next start resets the demo's data.`);
}

void startDemo();
