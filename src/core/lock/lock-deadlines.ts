import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import type { AppVisibility } from '../ports/app-state-source';
import type { Clock } from '../ports/clock';

const BACKGROUND_TIMEOUT_MS = 30_000;

interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

interface LockDeadlines {
  restartIdleTimeout(): void;
  setIdleMinutes(minuteCount: number): void;
  setVisibility(visibility: AppVisibility): void;
  getIdleRemainingMs(): number;
  /** Infinite in the foreground. */
  getBackgroundRemainingMs(): number;
}

/** The monotonic clock stops while the device sleeps and the wall clock can be set, so the larger interval counts. */
export function createLockDeadlines(clock: Clock): LockDeadlines {
  const readClocks = (): ClockReading => ({
    wallMs: clock.getNow().getTime(),
    monotonicMs: performance.now(),
  });
  let idleMinuteCount = DEFAULT_SETTINGS.idle_min;
  let lastActivity = readClocks();
  let backgroundStart: ClockReading | null = null;

  return {
    restartIdleTimeout() {
      lastActivity = readClocks();
    },
    setIdleMinutes(minuteCount) {
      idleMinuteCount = minuteCount;
    },
    setVisibility(visibility) {
      backgroundStart = visibility === 'background' ? (backgroundStart ?? readClocks()) : null;
    },
    getIdleRemainingMs() {
      const now = readClocks();
      const elapsedMs = Math.max(
        now.wallMs - lastActivity.wallMs,
        now.monotonicMs - lastActivity.monotonicMs,
      );
      return idleMinuteCount * 60_000 - elapsedMs;
    },
    getBackgroundRemainingMs() {
      if (!backgroundStart) return Infinity;
      const now = readClocks();
      // A wall clock that was set back hides how long the device slept, so that counts as elapsed time too.
      const wallIntervalMs = Math.abs(now.wallMs - backgroundStart.wallMs);
      return BACKGROUND_TIMEOUT_MS - Math.max(wallIntervalMs, now.monotonicMs - backgroundStart.monotonicMs);
    },
  };
}
