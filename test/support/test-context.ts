import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { createFakeClock } from '../../dev/fakes/fake-clock';
import { createFakeNotificationScheduler } from '../../dev/fakes/fake-notification-scheduler';
import { createNodePorts } from '../../dev/host/node-ports';
import { checkInUnit } from '../../src/core/check-in/check-in-unit';
import { openContext } from '../../src/core/context';
import { openKeyedConnection } from '../../src/core/database/keyed-connection';
import { createDeployment } from '../../src/core/deployments/deployment-commands';
import { createProfile } from '../../src/core/profiles/profile-commands';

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

/** Runs SQL on a second connection, past the service layer. */
export async function executeRawSql(ports, statement, parameters = [], credentials = TEST_CREDENTIALS) {
  const connection = await openKeyedConnection(ports.sqlDriver, credentials, () => undefined);
  try {
    return await connection.executeQuery(statement, parameters);
  } finally {
    await connection.close();
  }
}

/** An open database with one writer and one active deployment. */
export async function createTestDeployment(options = {}) {
  const environment = createTestPorts(options);
  const context = await openTestContext(environment.ports);
  const writer = await createProfile(context, { name: 'Alex Example', role: 'Leader' });
  const { id: deploymentId } = await createDeployment(context, { name: 'Flood' });
  const checkInTestUnit = (input = {}, checkInOptions = {}) =>
    checkInUnit(
      context,
      deploymentId,
      { org: 'Feuerwehr', leaders: 0, subleaders: 1, crew: 8, ...input },
      checkInOptions,
    );
  return { ...environment, context, writer, deploymentId, checkInTestUnit };
}
