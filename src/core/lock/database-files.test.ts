import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test, vi } from 'vitest';
import { createDeployment } from '../../../test/support/commands';
import { executeRawSql } from '../../../test/support/test-context';
import { PIN, setUpTestLock, startLockController } from '../../../test/support/test-lock';
import { listDeployments } from '../deployments/deployment-queries';
import { createProfile } from '../profiles/profile-commands';
import { readActiveCredentials } from './database-files';

test('a database without its key is unavailable and is not modified @req:database-unavailable', async () => {
  const { ports, lock, context, dataDirectory } = await setUpTestLock();
  await lock.lock();
  const filePath = path.join(dataDirectory, context.fileName);
  const expectedBytes = readFileSync(filePath);
  await ports.secureStore.deleteItem(`wrapped-key.${context.fileName}`);

  const restartedLock = await startLockController(ports);
  expect(restartedLock.getState()).toEqual({ status: 'unavailable', cause: 'database_unavailable' });
  await expect(restartedLock.setUpPin(PIN)).rejects.toMatchObject({ code: 'app_locked' });
  await restartedLock.createNewDatabase(PIN);
  expect(await restartedLock.listInactiveDatabases()).toMatchObject([{ fileName: context.fileName }]);
  expect(readFileSync(filePath).equals(expectedBytes)).toBe(true);
});

test.each([
  ['overwritten', (filePath) => writeFileSync(filePath, Buffer.alloc(8192, 7))],
  ['deleted', (filePath) => rmSync(filePath)],
])('a file that is %s while the app is locked is unavailable', async (_name, damageFile) => {
  const { lock, context, dataDirectory } = await setUpTestLock();
  await lock.lock();
  damageFile(path.join(dataDirectory, context.fileName));
  await expect(lock.unlockWithPin(PIN)).rejects.toMatchObject({ code: 'database_unavailable' });
  expect(lock.getState()).toEqual({ status: 'unavailable', cause: 'database_unavailable' });
});

test('a database of a newer version is unavailable', async () => {
  const { ports, lock } = await setUpTestLock();
  await lock.lock();
  await executeRawSql(ports, 'PRAGMA user_version = 999', [], await readActiveCredentials(ports, PIN));
  await expect(lock.unlockWithPin(PIN)).rejects.toMatchObject({ code: 'database_too_new' });
  expect(lock.getState()).toEqual({ status: 'unavailable', cause: 'database_too_new' });
});

test('start retries after a failed secure-store read, and deletes cached files once', async () => {
  const { ports, lock } = await setUpTestLock();
  await lock.lock();
  const deleteCachedFiles = vi.spyOn(ports.fileStore, 'deleteCachedFiles');
  vi.spyOn(ports.secureStore, 'getItem').mockRejectedValueOnce(new Error('Keystore is busy'));
  const restartedLock = await startLockController(ports);
  expect(restartedLock.getState().status).toBe('unavailable');
  await restartedLock.start();
  expect(restartedLock.getState().status).toBe('locked');
  expect(deleteCachedFiles).toHaveBeenCalledTimes(1);
});

test('secure-store items that survived a reinstallation lead to setup', async () => {
  const { ports, lock, context } = await setUpTestLock();
  await lock.enableBiometrics(PIN, 'Enable');
  await lock.lock();
  await ports.sqlDriver.deleteDatabase(context.fileName);
  const restartedLock = await startLockController(ports);
  await restartedLock.setUpPin('111111');
  expect(await restartedLock.getBiometricsStatus()).toBe('disabled');
});

test('after a forgotten PIN the previous database can be reopened, and an inactive one erased', async () => {
  const { ports, lock, context, dataDirectory } = await setUpTestLock();
  await createProfile(context, { name: 'Alex Example', role: 'Leader' });
  await createDeployment(context, { name: 'Flood' });
  await lock.enableBiometrics(PIN, 'Enable');
  await lock.lock();
  await lock.createNewDatabase('999999');
  const newFileName = lock.getState().context.fileName;
  expect(await listDeployments(lock.getState().context.database)).toEqual([]);
  await lock.lock();

  await lock.activateDatabase(context.fileName);
  const restartedLock = await startLockController(ports);
  await expect(restartedLock.eraseDatabase(newFileName)).rejects.toMatchObject({ code: 'app_locked' });
  await restartedLock.unlockWithPin(PIN);
  expect(await listDeployments(restartedLock.getState().context.database)).toMatchObject([{ name: 'Flood' }]);
  await expect(restartedLock.eraseDatabase(context.fileName)).rejects.toMatchObject({
    code: 'invalid_input',
  });

  await restartedLock.lock();
  await restartedLock.activateDatabase(newFileName);
  await restartedLock.unlockWithPin('999999');
  await restartedLock.eraseDatabase(context.fileName);
  expect(
    readdirSync(dataDirectory, { recursive: true }).filter((name) => name.includes(context.fileName)),
  ).toEqual([]);
});
