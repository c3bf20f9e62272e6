import type { CoreContext } from '../context';
import type { DatabaseFile } from './database-files';

export type UnavailableCause =
  'database_unavailable' | 'database_too_new' | 'database_corrupt' | 'storage_failed';

export type LockState =
  | { status: 'starting' }
  | { status: 'setup' }
  /** `upgradeFraction` is set while the first unlock after an update upgrades the database. */
  | { status: 'locked'; upgradeFraction?: number }
  | { status: 'unavailable'; cause: UnavailableCause }
  | { status: 'unlocked'; context: CoreContext }
  /** The idle timeout has passed in kiosk mode: the database stays open behind the PIN. */
  | { status: 'kiosk'; context: CoreContext };

export type BiometricsStatus = 'unsupported' | 'disabled' | 'enabled';

export interface LockController {
  getState: () => LockState;
  /** Listeners run synchronously on each change of state, and on a lock before the database closes. */
  subscribe: (listener: () => void) => () => void;
  /**
   * Enters the state that the stored files and keys imply, unless the database is open. A later call retries after
   * `unavailable`.
   */
  start: () => Promise<void>;
  /** Creates a database and unlocks it. Refused unless the status is `setup`. */
  setUpPin: (pin: string) => Promise<void>;
  /** Creates an additional database and unlocks it. The previous file and its wrapped key are retained. */
  createNewDatabase: (pin: string) => Promise<void>;
  /** Rejects with `pin_incorrect` or `pin_delayed`, or with the cause of the `unavailable` state that it enters. */
  unlockWithPin: (pin: string) => Promise<void>;
  /** Rejects with `cancelled` or `biometrics_invalidated`. */
  unlockWithBiometrics: (promptText: string) => Promise<void>;
  /** The time until the next PIN attempt is accepted. */
  getPinDelayMs: () => number;
  changePin: (currentPin: string, newPin: string) => Promise<void>;
  /** Counts as a PIN attempt. */
  verifyPin: (pin: string) => Promise<void>;
  getBiometricsStatus: () => Promise<BiometricsStatus>;
  enableBiometrics: (pin: string, promptText: string) => Promise<void>;
  disableBiometrics: () => Promise<void>;
  /** The databases other than the active one, newest first. */
  listInactiveDatabases: () => Promise<DatabaseFile[]>;
  /** Makes `fileName` the database that the PIN unlocks. Refused while a database is open. */
  activateDatabase: (fileName: string) => Promise<void>;
  /** Deletes an inactive database with its key and checkpoints. Refused unless the status is `unlocked`. */
  eraseDatabase: (fileName: string) => Promise<void>;
  /** Changes the state at once. Resolves when tracked work has ended and the database is closed or unlocked again. */
  lock: () => Promise<void>;
  /** Locks and enters `unavailable` with the cause `database_corrupt`, which offers a new database. */
  reportCorruption: () => Promise<void>;
  /** Restarts the idle timeout. The UI calls it on each touch and keystroke. */
  recordUserActivity: () => void;
  /** Locks now if the idle or background deadline has passed; timers do not run while Android pauses the app. */
  enforceDeadlines: () => void;
  /** True while the server runs with kiosk mode on. */
  setKioskEnabled: (isEnabled: boolean) => void;
}
