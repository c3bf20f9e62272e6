import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { createFakeClock } from '../../dev/fakes/fake-clock';
import { createFakeNotificationScheduler } from '../../dev/fakes/fake-notification-scheduler';
import { createNodePorts } from '../../dev/host/node-ports';
import { openContext } from '../../src/core/context';
import { createWriterAndDeployment, executeSqlOnFile } from './core-access';

export const START_TIME = '2025-03-14T12:00:00+01:00';
export const TEST_CREDENTIALS = { fileName: 'test.db', keyHex: '5a'.repeat(32) };

/** A directory that is removed when the test ends. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'staging-area-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Real SQLCipher, cryptography, sockets and files in a temporary directory, with a fake clock. */
export function createTestPorts({ language = 'en', ...portOverrides } = {}) {
  const dataDirectory = createTemporaryDirectory();
  const ports = {
    ...createNodePorts(dataDirectory),
    clock: createFakeClock(START_TIME),
    notificationScheduler: createFakeNotificationScheduler(),
    localeSource: { getLanguageTag: () => language, getRegionCode: () => 'DE' },
    ...portOverrides,
  };
  return { ports, clock: ports.clock, dataDirectory };
}

/** Opens the test database of `ports`, again after a `close`, and closes it when the test ends. */
export async function openTestContext(ports) {
  const context = await openContext(ports, TEST_CREDENTIALS);
  onTestFinished(() => context.close());
  return context;
}

/** `executeSqlOnFile` for the test database of `ports`. */
export function executeRawSql(ports, statement, parameters = [], credentials = TEST_CREDENTIALS) {
  return executeSqlOnFile(ports.sqlDriver, credentials, statement, parameters);
}

/** An open database with one writer and one active deployment. */
export async function createTestDeployment(options = {}) {
  const environment = createTestPorts(options);
  const context = await openTestContext(environment.ports);
  return { ...environment, context, ...(await createWriterAndDeployment(context)) };
}
