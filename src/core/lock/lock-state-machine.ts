import { toAppError } from '../../domain/errors/app-error';
import { createEventEmitter } from '../../domain/event-emitter';
import { floorToPercent } from '../../domain/progress';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import type { CoreContext } from '../context';
import type { DatabaseCredentials } from '../database/open-database';
import type { Ports } from '../ports/ports';
import { getSettings } from '../settings/settings';
import { createContextPool } from './context-pool';
import type { LockController, LockState } from './lock-controller';
import { createLockDeadlines } from './lock-deadlines';

type ClosedState = Exclude<LockState, { context: CoreContext }>;

/** The transitions of `LockState`, with the connection and the timers that each state implies. */
interface LockStateMachine extends Pick<
  LockController,
  'getState' | 'subscribe' | 'lock' | 'recordUserActivity' | 'enforceDeadlines' | 'setKioskEnabled'
> {
  enterClosedState: (closedState: ClosedState) => Promise<void>;
  /** Enters `unlocked`, or enters `unavailable` and rethrows. */
  unlockDatabase: (credentials: DatabaseCredentials) => Promise<void>;
}

export function createLockStateMachine(ports: Ports): LockStateMachine {
  const stateChanges = createEventEmitter();
  const contextPool = createContextPool(ports, reportUpgradeProgress);
  const deadlines = createLockDeadlines(ports.clock);
  const corruptFileNames = new Set<string>();
  let state: LockState = { status: 'starting' };
  let isKioskEnabled = false;
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;
  let releaseContext: (() => Promise<void>) | undefined;

  function setState(nextState: LockState): void {
    state = nextState;
    stateChanges.emit();
  }

  function reportUpgradeProgress(exactFraction: number): void {
    const upgradeFraction = floorToPercent(exactFraction);
    if (state.status === 'locked' && upgradeFraction > (state.upgradeFraction ?? -1))
      setState({ status: 'locked', upgradeFraction });
  }

  /** Notifies the listeners before the previous context is released, so that they can still write to it. */
  async function replaceContext(
    nextState: LockState,
    releaseNextContext?: () => Promise<void>,
  ): Promise<void> {
    const releasePreviousContext = releaseContext;
    releaseContext = releaseNextContext;
    try {
      setState(nextState);
    } finally {
      enforceDeadlines();
      // Leaving `kiosk` keeps the same context, so an unlock has no reason to wait for its tracked work.
      const releasePromise = releasePreviousContext?.();
      if (!releaseNextContext) await releasePromise;
    }
  }

  async function lockDatabase(): Promise<void> {
    if ('context' in state) await replaceContext({ status: 'locked' });
    else await contextPool.waitUntilReleased();
  }

  function enforceDeadlines(): void {
    clearTimeout(deadlineTimer);
    if (!('context' in state)) return;
    const backgroundRemainingMs = deadlines.getBackgroundRemainingMs();
    const idleRemainingMs = state.status === 'kiosk' ? 0 : deadlines.getIdleRemainingMs();
    const isIdle = idleRemainingMs <= 0;
    if (backgroundRemainingMs < 0 || (isIdle && !isKioskEnabled)) return void lockDatabase();
    const timeoutMs = Math.min(backgroundRemainingMs + 1, isIdle ? Infinity : idleRemainingMs);
    if (timeoutMs !== Infinity) deadlineTimer = setTimeout(enforceDeadlines, timeoutMs);
    if (isIdle && state.status === 'unlocked') setState({ status: 'kiosk', context: state.context });
  }

  function loadIdleTimeout(context: CoreContext): Promise<void> {
    return context.trackWork(async () => {
      deadlines.setIdleMinutes((await getSettings(context.database).catch(() => DEFAULT_SETTINGS)).idle_min);
      enforceDeadlines();
    });
  }

  /** Only the first corruption blocks the app, so that the user can unlock again and use the readable data. */
  function handleCorruption({ fileName }: CoreContext): void {
    if (corruptFileNames.has(fileName)) return;
    corruptFileNames.add(fileName);
    void replaceContext({ status: 'unavailable', cause: 'database_corrupt' });
  }

  async function unlockDatabase(credentials: DatabaseCredentials): Promise<void> {
    const context = await contextPool.acquire(credentials).catch(async (error: unknown) => {
      const { code } = toAppError(error);
      await replaceContext({
        status: 'unavailable',
        cause: code === 'database_too_new' || code === 'storage_failed' ? code : 'database_unavailable',
      });
      throw error;
    });
    // Not awaited: a running restore holds the connection until it commits.
    void loadIdleTimeout(context);
    const unsubscribeFromCorruptions = context.corruptions.subscribe(() => handleCorruption(context));
    const unsubscribeFromChanges = context.changes.subscribe((tables) => {
      if (tables.includes('settings')) void loadIdleTimeout(context);
    });
    deadlines.restartIdleTimeout();
    await replaceContext({ status: 'unlocked', context }, () => {
      unsubscribeFromCorruptions();
      unsubscribeFromChanges();
      return contextPool.release(context);
    });
  }

  ports.appStateSource.subscribe((visibility) => {
    enforceDeadlines();
    deadlines.setVisibility(visibility);
    enforceDeadlines();
  });

  return {
    getState: () => state,
    subscribe: stateChanges.subscribe,
    enterClosedState: replaceContext,
    unlockDatabase,
    lock: lockDatabase,
    enforceDeadlines,
    recordUserActivity: deadlines.restartIdleTimeout,
    setKioskEnabled(isEnabled) {
      isKioskEnabled = isEnabled;
      if (state.status === 'kiosk') enforceDeadlines();
    },
  };
}
