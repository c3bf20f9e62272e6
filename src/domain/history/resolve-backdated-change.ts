import { getLaterTimestamp, MINUTE_MS, type Timestamp } from '../time/timestamp';
import type { ChangeTime } from '../units/change-times';
import { correctFactTime } from './fact-corrections';
import type { UnitDraft } from './history-draft';

/** A typed time has no seconds, so it follows those of `earlierTimes` that lie in its minute. */
export function roundUpWithinMinute(time: Timestamp, earlierTimes: readonly Timestamp[]): Timestamp {
  const timeMs = Date.parse(time);
  if (timeMs % MINUTE_MS !== 0) return time;
  return earlierTimes
    .filter((other) => Date.parse(other) < timeMs + MINUTE_MS)
    .reduce(getLaterTimestamp, time);
}

/**
 * The `valid_from` of a new fact of `unit`, for a form, a station's queue and a merge alike. The fact is inserted at
 * that time and removes no other; `listBlockers` validates it. `lowerBounds` are other times that it must not
 * precede.
 *
 * Facts after `now` were recorded with a wrong clock, and precede the new one. If the unit has arrived by `now`, they
 * are corrected to the new fact's time. Otherwise the present clock may be the wrong one, so the new fact follows them.
 */
export function resolveBackdatedChange(
  unit: UnitDraft,
  { occurredAt, now }: ChangeTime,
  lowerBounds: readonly Timestamp[] = [],
): Timestamp {
  const { facts, arrival } = unit.history;
  const nowMs = Date.parse(now);
  const factTimes = facts.map(({ valid_from }) => valid_from);
  if (arrival && arrival.timeMs > nowMs) return factTimes.reduce(getLaterTimestamp);
  const pastTimes = [...factTimes, ...lowerBounds].filter((time) => Date.parse(time) <= nowMs);
  const time = roundUpWithinMinute(occurredAt, pastTimes);
  for (const fact of facts)
    if (fact.timeMs > nowMs) correctFactTime(unit, fact, pastTimes.reduce(getLaterTimestamp, time));
  return time;
}
