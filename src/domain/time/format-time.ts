import { formatQuantity } from '../format-quantity';
import { getBaseLanguage, isUsVariant, type Language } from '../language';
import { MINUTE_MS, type Timestamp } from './timestamp';

// A timestamp is shown as the wall-clock time that was recorded, so a log reads the same in every zone.

const MONTH_CODES = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];

/** Example: `141530MAR25`. */
export function formatTacticalTime(timestamp: Timestamp): string {
  const monthCode = MONTH_CODES[Number(timestamp.slice(5, 7)) - 1] ?? '';
  return timestamp.slice(8, 10) + formatTime(timestamp).replace(':', '') + monthCode + timestamp.slice(2, 4);
}

/** Example: `15:30`. */
export function formatTime(timestamp: Timestamp): string {
  return timestamp.slice(11, 16);
}

/**
 * `03/14/2025` in the US. Elsewhere `14.03.2025` in German, and `2025-03-14` in English, whose readers disagree on the
 * order of day and month.
 */
export function formatDate(timestamp: Timestamp, language: Language): string {
  const isoDate = timestamp.slice(0, 10);
  if (isUsVariant(language)) return `${isoDate.slice(5, 7)}/${isoDate.slice(8)}/${isoDate.slice(0, 4)}`;
  return getBaseLanguage(language) === 'de' ? isoDate.split('-').reverse().join('.') : isoDate;
}

export function formatDateTime(timestamp: Timestamp, language: Language): string {
  return `${formatDate(timestamp, language)} ${formatTime(timestamp)}`;
}

/** Example: `UTC+01:00`. */
export function formatUtcOffset(timestamp: Timestamp): string {
  return `UTC${timestamp.slice(19)}`;
}

/** Examples: `31 min`, `4 h 05 min`, `73 h 00 min`. */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  if (minuteCount < 60) return formatQuantity(minuteCount, 'min');
  const paddedMinutes = String(minuteCount % 60).padStart(2, '0');
  return `${formatQuantity(Math.floor(minuteCount / 60), 'h')} ${formatQuantity(paddedMinutes, 'min')}`;
}

/** For a round preset: `30 min` or `4 h`. */
export function formatMinutes(minuteCount: number): string {
  return minuteCount % 60 ? formatQuantity(minuteCount, 'min') : formatQuantity(minuteCount / 60, 'h');
}

/** Compares the recorded wall-clock dates. */
export function isSameDate(first: Timestamp, second: Timestamp): boolean {
  return first.slice(0, 10) === second.slice(0, 10);
}
