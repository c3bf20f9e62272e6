import { formatISO } from 'date-fns/formatISO';

/** ISO 8601 in whole seconds with the UTC offset in force. Offsets vary, so compare by `Date.parse`. */
export type Timestamp = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toTimestamp(date: Date | number): Timestamp {
  return formatISO(date).replace('Z', '+00:00');
}

/** Milliseconds from `start` to `end`; 0 if `end` is earlier, as after a clock change. */
export function getDurationMs(start: Timestamp, end: Timestamp | Date): number {
  return Math.max(0, (typeof end === 'string' ? Date.parse(end) : end.getTime()) - Date.parse(start));
}

export function getLaterTimestamp(first: Timestamp, second: Timestamp): Timestamp {
  return Date.parse(second) > Date.parse(first) ? second : first;
}
