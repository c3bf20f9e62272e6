import { useEffect } from 'react';
import { useClockValue } from './use-now';

/** Calls `refetch` once when the clock passes `deadlineMs`. */
export function useRefetchAt(deadlineMs: number | null | undefined, refetch: () => unknown): void {
  // Unlike a timeout, the comparison survives a clock change and a paused app.
  const passedDeadlineMs = useClockValue((now) =>
    deadlineMs && now.getTime() >= deadlineMs ? deadlineMs : null,
  );
  useEffect(() => {
    if (passedDeadlineMs !== null) refetch();
  }, [passedDeadlineMs, refetch]);
}
