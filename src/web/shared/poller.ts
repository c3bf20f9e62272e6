import type { ApiFailure } from './api-client';

export interface Poller {
  /** Polls as soon as the running poll has ended, and resolves when that new poll has. */
  pollNow: () => Promise<void>;
}

/** Runs `poll` now and every `intervalMs`, never concurrently. A failure's `Retry-After` extends the pause. */
export function startPolling(poll: () => Promise<ApiFailure | null>, intervalMs: number): Poller {
  let lastRun = Promise.resolve();
  let isRunScheduled = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runPoll(): Promise<void> {
    isRunScheduled = false;
    clearTimeout(timer);
    const nextRunMs = performance.now() + intervalMs;
    let failure: ApiFailure | null = null;
    try {
      failure = await poll();
    } finally {
      const retryAfterMs = Number(failure?.error?.parameters.retry_after_seconds ?? 0) * 1000;
      timer = setTimeout(pollNow, Math.max(nextRunMs - performance.now(), retryAfterMs));
    }
  }

  function pollNow(): Promise<void> {
    if (!isRunScheduled) lastRun = lastRun.then(runPoll, runPoll);
    isRunScheduled = true;
    return lastRun;
  }

  document.addEventListener('visibilitychange', pollNow);
  void pollNow();
  return { pollNow };
}
