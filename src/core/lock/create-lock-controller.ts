import { Mutex } from 'async-mutex';
import { AppError, hasErrorCode } from '../../domain/errors/app-error';
import { validatePin } from '../../domain/lock/pin';
import type { DatabaseCredentials } from '../database/open-database';
import type { Ports } from '../ports/ports';
import {
  deleteBiometricKey,
  readBiometricCredentials,
  readBiometricsStatus,
  saveBiometricKey,
} from './biometric-key';
import {
  createDatabaseFile,
  eraseDatabaseFile,
  findActiveFileName,
  listDatabaseFiles,
  saveActiveFileName,
} from './database-files';
import type { LockController, LockState } from './lock-controller';
import { createLockStateMachine } from './lock-state-machine';
import { loadPinLimiter, type PinLimiter } from './pin-limiter';
import { readWrappedKey, saveWrappedKey, unwrapCredentials } from './wrapped-key';

export function createLockController(ports: Ports): LockController {
  const { secureStore } = ports;
  const { enterClosedState, unlockDatabase, ...stateMachine } = createLockStateMachine(ports);
  const mutex = new Mutex();
  let activeDatabase: { fileName: string; pinLimiter: PinLimiter } | null = null;

  /** Keeps a double tap from creating two databases or running two PIN attempts at once. */
  function serializeCalls<Arguments extends unknown[]>(
    handler: (...parameters: Arguments) => Promise<unknown>,
  ): (...parameters: Arguments) => Promise<void> {
    return async (...parameters) => void (await mutex.runExclusive(() => handler(...parameters)));
  }

  function requireStatus(...expectedStatuses: LockState['status'][]): void {
    const { status } = stateMachine.getState();
    if (!expectedStatuses.includes(status))
      throw new AppError('app_locked', `status is ${status}, expected ${expectedStatuses.join(' or ')}`);
  }

  function getActiveDatabase(): NonNullable<typeof activeDatabase> {
    if (!activeDatabase) throw new AppError('database_unavailable', 'No database is active');
    return activeDatabase;
  }

  async function loadActiveDatabase(fileName: string): Promise<void> {
    if (activeDatabase?.fileName === fileName) return;
    activeDatabase = { fileName, pinLimiter: await loadPinLimiter(secureStore, fileName) };
  }

  async function enterStoredState(): Promise<void> {
    try {
      const fileName = await findActiveFileName(ports);
      if (fileName === null) return enterClosedState({ status: 'setup' });
      await loadActiveDatabase(fileName);
      await readWrappedKey(ports, fileName);
      return enterClosedState({ status: 'locked' });
    } catch {
      return enterClosedState({ status: 'unavailable', cause: 'database_unavailable' });
    }
  }

  async function createDatabase(pin: string, ...expectedStatuses: LockState['status'][]): Promise<void> {
    requireStatus(...expectedStatuses);
    validatePin(pin);
    const credentials = await createDatabaseFile(ports, pin);
    await loadActiveDatabase(credentials.fileName);
    await unlockDatabase(credentials);
  }

  function authenticatePin(pin: string): Promise<DatabaseCredentials> {
    const { fileName, pinLimiter } = getActiveDatabase();
    return pinLimiter.runAttempt(() => unwrapCredentials(ports, fileName, pin));
  }

  async function unlockWithCredentials(readCredentials: () => Promise<DatabaseCredentials>): Promise<void> {
    try {
      const credentials = await readCredentials();
      if (stateMachine.getState().status !== 'unlocked') await unlockDatabase(credentials);
    } catch (error) {
      if (hasErrorCode(error, 'database_unavailable'))
        await enterClosedState({ status: 'unavailable', cause: 'database_unavailable' });
      throw error;
    }
  }

  return {
    ...stateMachine,
    start: serializeCalls(async () => {
      const state = stateMachine.getState();
      if ('context' in state) return;
      if (state.status === 'starting') {
        ports.deviceControls.protectScreen();
        // Not on lock: the receiver of a shared file may read it later.
        await ports.fileStore.deleteCachedFiles().catch(() => undefined);
      }
      await enterStoredState();
    }),
    setUpPin: serializeCalls((pin) => createDatabase(pin, 'setup')),
    createNewDatabase: serializeCalls((pin) => createDatabase(pin, 'locked', 'unavailable')),
    unlockWithPin: serializeCalls((pin) => unlockWithCredentials(() => authenticatePin(pin))),
    unlockWithBiometrics: serializeCalls((promptText) =>
      unlockWithCredentials(async () => {
        const { fileName, pinLimiter } = getActiveDatabase();
        const credentials = await readBiometricCredentials(secureStore, fileName, promptText);
        await pinLimiter.resetFailureCount();
        return credentials;
      }),
    ),
    reportCorruption: () => enterClosedState({ status: 'unavailable', cause: 'database_corrupt' }),
    getPinDelayMs: () => activeDatabase?.pinLimiter.getDelayMs() ?? 0,
    verifyPin: serializeCalls(authenticatePin),
    changePin: serializeCalls(async (currentPin, newPin) => {
      validatePin(newPin);
      await saveWrappedKey(ports, await authenticatePin(currentPin), newPin);
    }),
    getBiometricsStatus: async () => readBiometricsStatus(secureStore, getActiveDatabase().fileName),
    enableBiometrics: serializeCalls(async (pin, promptText) =>
      saveBiometricKey(secureStore, await authenticatePin(pin), promptText),
    ),
    disableBiometrics: serializeCalls(() => deleteBiometricKey(secureStore, getActiveDatabase().fileName)),
    listInactiveDatabases: async () =>
      (await listDatabaseFiles(ports)).filter(({ fileName }) => fileName !== activeDatabase?.fileName),
    activateDatabase: serializeCalls(async (fileName) => {
      requireStatus('locked', 'unavailable');
      await saveActiveFileName(ports, fileName);
      await enterStoredState();
    }),
    eraseDatabase: serializeCalls(async (fileName) => {
      requireStatus('unlocked');
      if (fileName === getActiveDatabase().fileName)
        throw new AppError('invalid_input', `The active database cannot be erased: fileName=${fileName}`);
      await eraseDatabaseFile(ports, fileName);
    }),
  };
}
