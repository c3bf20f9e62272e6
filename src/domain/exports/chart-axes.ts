import type { Language } from '../language';
import { formatDate, formatTime, isSameDate } from '../time/format-time';
import { MINUTE_MS, type Timestamp } from '../time/timestamp';
import { toWallClockDate } from '../time/wall-clock';
import { toEpochMinutes } from './epoch-minutes';

const DAY_MIN = 24 * 60;
const TICK_INTERVALS_MIN = [1, 2, 5, 10, 15, 30, 60, 120, 180, 240, 360, 720];
const MAX_VALUE_INTERVAL_COUNT = 5;

/** Round integers from 0 to at least `maxValue`. */
export function listValueTicks(maxValue: number): number[] {
  const minInterval = Math.max(1, maxValue / MAX_VALUE_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minInterval));
  const interval = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minInterval) ?? 10);
  return Array.from({ length: Math.ceil(maxValue / interval) + 1 }, (_, index) => index * interval);
}

interface TimeTick {
  epochMinute: number;
  /** The time, and the date where it changes. Only the date if the ticks are days apart. */
  lines: string[];
}

/** Round times between `start` and `end`, at least `minIntervalMin` apart, in the UTC offset of `start`. */
export function listTimeTicks(
  start: Timestamp,
  end: Timestamp,
  minIntervalMin: number,
  language: Language,
): TimeTick[] {
  const intervalMin =
    TICK_INTERVALS_MIN.find((candidate) => candidate >= minIntervalMin) ??
    Math.ceil(minIntervalMin / DAY_MIN) * DAY_MIN;
  const offsetMin = (toWallClockDate(start).getTime() - Date.parse(start)) / MINUTE_MS;
  const firstIndex = Math.ceil((toEpochMinutes(start) + offsetMin) / intervalMin);
  const lastIndex = Math.floor((toEpochMinutes(end) + offsetMin) / intervalMin);
  const times = Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) =>
      new Date((firstIndex + index) * intervalMin * MINUTE_MS).toISOString().slice(0, 19) + start.slice(19),
  );
  return times.map((time, index) => ({
    epochMinute: toEpochMinutes(time),
    lines: [
      ...(intervalMin < DAY_MIN ? [formatTime(time)] : []),
      ...(isSameDate(time, times[index - 1] ?? '') ? [] : [formatDate(time, language)]),
    ],
  }));
}
