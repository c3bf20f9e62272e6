import { AppError } from '../../domain/errors/app-error';
import type { SecureStore } from '../ports/secure-store';

const MAX_FAILURE_COUNT = 5;
const DELAY_MS = 30_000;

export interface PinLimiter {
  getDelayMs(): number;
  resetFailureCount(): Promise<void>;
  /** Runs `checkPin` unless a delay is running. Any rejection counts as a failure. Calls must not overlap. */
  runAttempt<Result>(checkPin: () => Promise<Result>): Promise<Result>;
}

// One count for each database; otherwise unlocking a newly created database would reset it.
function getItemKey(fileName: string): string {
  return `pin-failures.${fileName}`;
}

export function deleteFailureCount(secureStore: SecureStore, fileName: string): Promise<void> {
  return secureStore.deleteItem(getItemKey(fileName));
}

/**
 * Delays the next attempt after the fifth consecutive failure and after each later one. The delay uses the monotonic
 * clock and starts again after a restart, so that setting the device's clock cannot shorten or extend it.
 */
export async function loadPinLimiter(secureStore: SecureStore, fileName: string): Promise<PinLimiter> {
  let failureCount = Number(await secureStore.getItem(getItemKey(fileName))) || 0;
  let lastFailureMs = performance.now();

  async function setFailureCount(newFailureCount: number): Promise<void> {
    failureCount = newFailureCount;
    // A full disk must not lock the user out; the count in memory still applies.
    await secureStore.setItem(getItemKey(fileName), String(newFailureCount)).catch(() => undefined);
  }

  function getDelayMs(): number {
    return failureCount < MAX_FAILURE_COUNT ? 0 : Math.max(0, lastFailureMs + DELAY_MS - performance.now());
  }

  return {
    getDelayMs,
    resetFailureCount: () => setFailureCount(0),
    async runAttempt(checkPin) {
      const seconds = Math.ceil(getDelayMs() / 1000);
      if (seconds > 0) {
        throw new AppError('pin_delayed', `Next attempt in ${seconds} s: failureCount=${failureCount}`, {
          parameters: { seconds },
        });
      }
      // Counted in advance, so that killing the app during the check gains no attempt.
      await setFailureCount(failureCount + 1);
      try {
        const result = await checkPin();
        await setFailureCount(0);
        return result;
      } catch (error) {
        lastFailureMs = performance.now();
        throw error;
      }
    },
  };
}
