import { formatQuantity } from '../format-quantity';
import { MINUTE_MS, toTimestamp, type Timestamp } from '../time/timestamp';

/** `startedAt` is the time of the last report, or the start of the deployment. */
export function getReportDueTime(startedAt: Timestamp, intervalMinutes: number): Timestamp {
  // An altered database can hold an unreadable time, which must not throw.
  return toTimestamp((Date.parse(startedAt) || 0) + intervalMinutes * MINUTE_MS);
}

/** Rounded up, so it reaches 0 exactly when the report is due, and is negative from one minute later. */
export function getRemainingMinutes(dueAt: Timestamp, now: Date): number {
  return Math.ceil((Date.parse(dueAt) - now.getTime()) / MINUTE_MS) + 0;
}

/** Examples: `42 min`, `1:30 h`. */
export function formatCountdown(minuteCount: number): string {
  if (minuteCount <= 60) return formatQuantity(minuteCount, 'min');
  return formatQuantity(`${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`, 'h');
}
