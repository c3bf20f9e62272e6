import { DAY_MS, toTimestamp, type Timestamp } from '../time/timestamp';

interface MisdatedEntry {
  time: Timestamp;
  /** The latest time at which it can have happened. */
  suggestedTime: Timestamp;
}

/**
 * The latest possible times of `entries`, given in `seq` order, that keep the intervals between them. An interval that is
 * negative or longer than a day is taken as a change of the clock.
 */
export function suggestActualTimes(entries: readonly MisdatedEntry[]): Timestamp[] {
  let nextEntry = { recordedMs: Infinity, actualMs: Infinity };
  const times: Timestamp[] = [];
  for (const { time, suggestedTime } of entries.toReversed()) {
    const recordedMs = Date.parse(time);
    const intervalMs = nextEntry.recordedMs - recordedMs;
    const preservedIntervalMs = intervalMs >= 0 && intervalMs <= DAY_MS ? intervalMs : 0;
    nextEntry = {
      recordedMs,
      actualMs: Math.min(Date.parse(suggestedTime), nextEntry.actualMs - preservedIntervalMs),
    };
    times.push(toTimestamp(nextEntry.actualMs));
  }
  return times.reverse();
}
