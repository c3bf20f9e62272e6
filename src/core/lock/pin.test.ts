import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { checkInUnit, createDeployment } from '../../../test/support/commands';
import { createTestPorts } from '../../../test/support/test-context';
import { PIN, setUpTestLock, startLockController } from '../../../test/support/test-lock';
import { createProfile } from '../profiles/profile-commands';
import { readActiveCredentials } from './database-files';

afterEach(() => vi.useRealTimers());

async function failAttempts(lock, attemptCount) {
  for (let index = 0; index < attemptCount; index++)
    await expect(lock.unlockWithPin('000000')).rejects.toMatchObject({ code: 'pin_incorrect' });
}

test('no file holds plaintext, the PIN or the database key @req:database-encryption', async () => {
  const { ports, lock, context, dataDirectory } = await setUpTestLock();
  await createProfile(context, { name: 'Alex Example', role: 'Leader' });
  const { id } = await createDeployment(context, { name: 'Flood Ahrweiler' });
  await checkInUnit(context, id, {
    org: 'THW',
    leaders: 0,
    subleaders: 1,
    crew: 2,
    contact_name: 'Mara Test',
  });
  await lock.lock();

  const { keyHex } = await readActiveCredentials(ports, PIN);
  const secrets = [
    'SQLite format',
    'log_entries',
    'Alex Example',
    'Ahrweiler',
    'Mara Test',
    `"${PIN}"`,
    keyHex,
  ];
  const files = readdirSync(dataDirectory, { recursive: true, withFileTypes: true }).filter((file) =>
    file.isFile(),
  );
  expect(files.map(({ name }) => name)).toContain(context.fileName);
  for (const file of files) {
    const bytes = readFileSync(path.join(file.parentPath, file.name));
    expect(secrets.filter((secret) => bytes.includes(secret))).toEqual([]);
    expect(bytes.includes(Buffer.from(keyHex, 'hex'))).toBe(false);
  }
});

test.each(['', '12345', '12345a', '123 456', '١٢٣٤٥٦', '1'.repeat(17)])(
  'setUpPin refuses "%s"',
  async (pin) => {
    const { ports } = createTestPorts();
    const lock = await startLockController(ports);
    await expect(lock.setUpPin(pin)).rejects.toMatchObject({ code: 'pin_malformed' });
    expect(await ports.sqlDriver.listDatabases()).toEqual([]);
  },
);

test('two concurrent setUpPin calls create one database', async () => {
  const { ports } = createTestPorts();
  const lock = await startLockController(ports);
  await Promise.allSettled([lock.setUpPin(PIN), lock.setUpPin(PIN)]);
  expect(lock.getState().status).toBe('unlocked');
  expect(await ports.sqlDriver.listDatabases()).toHaveLength(1);
});

test('five failures delay the next attempt by 30 s, despite restarts and clock changes @req:app-lock', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  const { ports, clock, lock } = await setUpTestLock();
  await lock.lock();
  await failAttempts(lock, 3);
  const secondLock = await startLockController(ports);
  await failAttempts(secondLock, 2);
  expect(secondLock.getPinDelayMs()).toBe(30_000);

  clock.advanceMinutes(60);
  const thirdLock = await startLockController(ports);
  vi.advanceTimersByTime(29_000);
  await expect(thirdLock.unlockWithPin(PIN)).rejects.toMatchObject({
    code: 'pin_delayed',
    parameters: { seconds: 1 },
  });
  clock.advanceMinutes(-600);
  vi.advanceTimersByTime(1000);
  await failAttempts(thirdLock, 1);
  expect(thirdLock.getPinDelayMs()).toBe(30_000);

  vi.advanceTimersByTime(30_000);
  await thirdLock.unlockWithPin(PIN);
  await thirdLock.lock();
  await failAttempts(thirdLock, 4);
  expect(thirdLock.getPinDelayMs()).toBe(0);
});

test('a new database does not reset the failure count of the previous one', async () => {
  const { lock, context } = await setUpTestLock();
  await lock.lock();
  await failAttempts(lock, 5);
  await lock.createNewDatabase('999999');
  await lock.lock();
  await lock.activateDatabase(context.fileName);
  await expect(lock.unlockWithPin(PIN)).rejects.toMatchObject({ code: 'pin_delayed' });
});

test('changePin needs the current PIN, and only the new one unlocks afterwards', async () => {
  const { ports, lock } = await setUpTestLock();
  await expect(lock.changePin('000000', '13579135')).rejects.toMatchObject({ code: 'pin_incorrect' });
  await expect(lock.changePin(PIN, '135')).rejects.toMatchObject({ code: 'pin_malformed' });
  await lock.changePin(PIN, '13579135');
  await lock.lock();

  const restartedLock = await startLockController(ports);
  await expect(restartedLock.unlockWithPin(PIN)).rejects.toMatchObject({ code: 'pin_incorrect' });
  await restartedLock.unlockWithPin('13579135');
  expect(restartedLock.getState().status).toBe('unlocked');
});

test('biometrics unlock a disposable copy of the key @req:biometrics', async () => {
  const { ports, lock } = await setUpTestLock();
  expect(await lock.getBiometricsStatus()).toBe('disabled');
  await expect(lock.enableBiometrics('000000', 'Enable')).rejects.toMatchObject({ code: 'pin_incorrect' });
  await lock.enableBiometrics(PIN, 'Enable');
  await lock.lock();
  await failAttempts(lock, 5);
  await lock.unlockWithBiometrics('Unlock');
  expect(lock.getPinDelayMs()).toBe(0);
  expect(lock.getState().status).toBe('unlocked');
  await lock.lock();

  const getBiometricItem = vi.spyOn(ports.secureStore, 'getBiometricItem');
  getBiometricItem.mockRejectedValueOnce(new Error('User cancelled'));
  await expect(lock.unlockWithBiometrics('Unlock')).rejects.toMatchObject({ code: 'cancelled' });
  expect(await lock.getBiometricsStatus()).toBe('enabled');
  getBiometricItem.mockResolvedValueOnce(null);
  await expect(lock.unlockWithBiometrics('Unlock')).rejects.toMatchObject({ code: 'biometrics_invalidated' });
  expect(await lock.getBiometricsStatus()).toBe('disabled');
  await lock.unlockWithPin(PIN);
  expect(lock.getState().status).toBe('unlocked');
});

test('disableBiometrics deletes the copy of the key', async () => {
  const { lock } = await setUpTestLock();
  await lock.enableBiometrics(PIN, 'Enable');
  await lock.disableBiometrics();
  await lock.lock();
  await expect(lock.unlockWithBiometrics('Unlock')).rejects.toMatchObject({ code: 'biometrics_invalidated' });
});
