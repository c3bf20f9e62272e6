import { isExists } from 'date-fns/isExists';
import { AppError } from '../errors/app-error';
import { formatTime, formatUtcOffset } from './format-time';
import { DAY_MS, MINUTE_MS, toTimestamp, type Timestamp } from './timestamp';
import { parseTimestampParts, type TimestampParts } from './timestamp-parts';

/** The side of the reference time on which a text without a full date is resolved. */
export type TimeDirection = 'past' | 'future';

type CalendarDate = readonly [year: number, monthIndex: number, day: number];

/** Starts one step against the direction, for 2400 and for other zones. A leap day can be eight years away. */
const SEARCH_STEPS = [-1, 0, 1, 2, 3, 4, 5, 6, 7, 8];

function getCandidateDate({ year, month, day }: TimestampParts, now: Date, step: number): CalendarDate {
  if (day === undefined) {
    const date = new Date(now.getFullYear(), now.getMonth(), now.getDate() + step, 12);
    return [date.getFullYear(), date.getMonth(), date.getDate()];
  }
  if (month !== undefined) return [year ?? now.getFullYear() + step, month - 1, day];
  const monthStart = new Date(now.getFullYear(), now.getMonth() + step, 1, 12);
  return [monthStart.getFullYear(), monthStart.getMonth(), day];
}

/** The instants with this wall-clock time: none in a skipped hour, two in a repeated one. */
function listInstants(
  date: CalendarDate,
  { hour, minute, second, utcOffsetMinutes }: TimestampParts,
): number[] {
  const wallClockMs = Date.UTC(...date, hour, minute, second);
  if (utcOffsetMinutes !== undefined) return [wallClockMs - utcOffsetMinutes * MINUTE_MS];
  const getOffsetMs = (instantMs: number): number => new Date(instantMs).getTimezoneOffset() * MINUTE_MS;
  return [...new Set([getOffsetMs(wallClockMs - DAY_MS), getOffsetMs(wallClockMs + DAY_MS)])]
    .filter((offsetMs) => getOffsetMs(wallClockMs + offsetMs) === offsetMs)
    .map((offsetMs) => wallClockMs + offsetMs);
}

function createRepeatedTimeError(timestamps: readonly Timestamp[]): AppError {
  const [first = '', second = ''] = timestamps.map(
    (timestamp) => `${formatTime(timestamp)} ${formatUtcOffset(timestamp)}`,
  );
  return new AppError(
    'time_repeated',
    `Ambiguous time: repeated at the end of daylight saving time, as ${first} and ${second}`,
    { parameters: { first, second } },
  );
}

/**
 * Reads a tactical time (`141530MAR25`, `141530`), a time of day, or a date with a time. Missing date parts give the
 * occurrence nearest to `now` in `direction`, or up to `toleranceMs` against it. `3/4` is a date only with `isMonthFirst`.
 * Throws an `AppError` that names the cause.
 */
export function parseTimestamp(
  text: string,
  now: Date,
  direction: TimeDirection = 'past',
  toleranceMs = 0,
  isMonthFirst = false,
): Timestamp {
  const parts = parseTimestampParts(text, now.getFullYear(), isMonthFirst);
  const sign = direction === 'past' ? -1 : 1;
  const hasFullDate = parts.year !== undefined || parts.dayOffset !== undefined;
  const isInDirection = (instantMs: number): boolean =>
    hasFullDate || sign * (instantMs - now.getTime()) >= -toleranceMs;
  const dates = (hasFullDate ? [parts.dayOffset ?? 0] : SEARCH_STEPS.map((step) => sign * step))
    .map((step) => getCandidateDate(parts, now, step))
    .filter((date) => date[0] >= 1970 && isExists(...date));

  for (const date of dates) {
    const instants = listInstants(date, parts);
    if (instants.length === 0 && isInDirection(new Date(...date, parts.hour).getTime())) {
      throw new AppError('time_skipped', 'Invalid time: skipped at the start of daylight saving time');
    }
    const timestamps = instants.filter(isInDirection).map(toTimestamp);
    if (timestamps.length > 1) throw createRepeatedTimeError(timestamps);
    if (timestamps[0]) return timestamps[0];
  }
  throw new AppError(
    'date_invalid',
    `Invalid date: day=${parts.day}, month=${parts.month ?? 'any'} or year=${parts.year ?? 'any'} is out of range`,
  );
}
