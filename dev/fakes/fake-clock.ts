import type { Clock } from '../../src/core/ports/clock';

export interface FakeClock extends Clock {
  setNow(time: string | number | Date): void;
  advanceMinutes(minuteCount: number): void;
}

/** Advances only through `setNow` and `advanceMinutes`. */
export function createFakeClock(startTime: string | number | Date): FakeClock {
  let nowMs = new Date(startTime).getTime();
  return {
    getNow: () => new Date(nowMs),
    setNow(time) {
      nowMs = new Date(time).getTime();
    },
    advanceMinutes(minuteCount) {
      nowMs += minuteCount * 60_000;
    },
  };
}
