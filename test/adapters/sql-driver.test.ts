import { Platform } from 'react-native';
import { beforeEach, expect, test, vi } from 'vitest';
import { sqlDriver } from '../../src/adapters/sql-driver';
import { openContext } from '../../src/core/context';
import { verifyChain } from '../../src/core/hash-chain/verify-chain';
import { createTemporaryDirectory, createTestDeployment, TEST_CREDENTIALS } from '../support/test-context';
import { File, mountSandbox, Paths } from './fakes/expo-file-system';

vi.mock('react-native', () => ({ Platform: {} }));
vi.mock('expo-file-system', () => import('./fakes/expo-file-system'));
vi.mock('expo-sqlite', () => import('./fakes/expo-sqlite'));

beforeEach(() => mountSandbox(createTemporaryDirectory()));

test.each(['android', 'ios'])(
  'with the value binding of %s, the log is encrypted and verifies',
  async (platform) => {
    Platform.OS = platform;
    const { context, deploymentId, checkInTestUnit } = await createTestDeployment({ sqlDriver });
    await checkInTestUnit({ callsign: 'Florian\0 Köln 🚒', notes: '5' });
    expect(await verifyChain(context, deploymentId)).toMatchObject({ chainBreak: null });
    const bytes = await new File(Paths.document, 'SQLite', TEST_CREDENTIALS.fileName).bytes();
    expect(Buffer.from(bytes).toString('latin1')).not.toMatch(/Florian|SQLite format/);
  },
);

test('a wrong key does not get the connection that is already open', async () => {
  const { ports } = await createTestDeployment({ sqlDriver });
  const contextPromise = openContext(ports, { ...TEST_CREDENTIALS, keyHex: '00'.repeat(32) });
  await expect(contextPromise).rejects.toMatchObject({ code: 'database_unavailable' });
});

test('lists database files only, and deletes a missing one without an error', async () => {
  expect(await sqlDriver.listDatabases()).toEqual([]);
  await (await sqlDriver.openConnection('first.db')).close();
  new File(Paths.document, 'SQLite', 'first.db-journal').create();
  expect(await sqlDriver.listDatabases()).toEqual(['first.db']);
  await sqlDriver.deleteDatabase('first.db');
  await sqlDriver.deleteDatabase('first.db');
  expect(await sqlDriver.listDatabases()).toEqual([]);
});
