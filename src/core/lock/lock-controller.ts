import type { CoreContext } from '../context';

export type LockState =
  | { status: 'starting' }
  | { status: 'setup' }
  | { status: 'locked' }
  | { status: 'unavailable' }
  | { status: 'unlocked'; context: CoreContext }
  /** The idle timeout has passed in kiosk mode: the database stays open behind the PIN. */
  | { status: 'kiosk'; context: CoreContext };

export interface LockController {
  getState: () => LockState;
  /** Listeners run synchronously on each change of state, and on a lock before the database closes. */
  subscribe: (listener: () => void) => () => void;
  /** Leaves `starting` for the state that the stored files and keys imply. */
  start: () => Promise<void>;
  /** Creates a database and unlocks it. */
  setUpPin: (pin: string) => Promise<void>;
  unlockWithPin: (pin: string) => Promise<void>;
  /** Resolves when the database is closed. */
  lock: () => Promise<void>;
  /** Restarts the idle timeout. The UI calls it on each touch and keystroke. */
  recordUserActivity: () => void;
  /** Locks now if the idle or background deadline has passed; timers do not run while Android pauses the app. */
  enforceDeadlines: () => void;
  /** True while the server runs with kiosk mode on. */
  setKioskEnabled: (isEnabled: boolean) => void;
}
