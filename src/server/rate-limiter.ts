import type { Clock } from '../core/ports/clock';
import { AppError } from '../domain/errors/app-error';
import { MINUTE_MS } from '../domain/time/timestamp';

const MAX_FAILURE_COUNT = 5;
/** Both the window in which failures count and the length of a block. */
const FAILURE_WINDOW_MS = MINUTE_MS;

export interface RateLimiter {
  /** Throws `rate_limited` while `address` is blocked. */
  assertNotBlocked(address: string): void;
  /** Counts a wrong token or PIN. Throws `rate_limited` for the failure that starts a block. */
  recordFailure(address: string): void;
}

export function createRateLimiter(clock: Clock): RateLimiter {
  const failureTimesByAddress = new Map<string, number[]>();

  /** The absolute difference keeps a clock that was set back from prolonging a block. */
  function getRemainingMs(failureTimeMs = 0): number {
    return FAILURE_WINDOW_MS - Math.abs(clock.getNow().getTime() - failureTimeMs);
  }

  function assertNotBlocked(address: string): void {
    const failureTimes = failureTimesByAddress.get(address) ?? [];
    const remainingMs = getRemainingMs(failureTimes.at(-1));
    if (failureTimes.length < MAX_FAILURE_COUNT || remainingMs <= 0) return;
    throw new AppError('rate_limited', `Address is blocked for remainingMs=${remainingMs}`, {
      parameters: { retry_after_seconds: Math.ceil(remainingMs / 1000) },
    });
  }

  return {
    assertNotBlocked,
    recordFailure(address) {
      for (const [otherAddress, failureTimes] of failureTimesByAddress) {
        if (getRemainingMs(failureTimes.at(-1)) <= 0) failureTimesByAddress.delete(otherAddress);
      }
      const recentTimes = (failureTimesByAddress.get(address) ?? []).filter(
        (timeMs) => getRemainingMs(timeMs) > 0,
      );
      failureTimesByAddress.set(address, [...recentTimes, clock.getNow().getTime()]);
      assertNotBlocked(address);
    },
  };
}
