import { createFieldError } from '../input/parse-input';
import { MINUTE_MS, type Timestamp } from './timestamp';

/** How far a user's watch or a terminal's clock may differ from the device's. */
export const CLOCK_SKEW_TOLERANCE_MS = 2 * MINUTE_MS;

/** When an event occurred: `now` by default and within the clock skew tolerance. A later time is a field error. */
export function resolveEventTime(
  statedTime: Timestamp | null | undefined,
  now: Timestamp,
  fieldPath = 'occurred_at',
): Timestamp {
  if (!statedTime) return now;
  const leadMs = Date.parse(statedTime) - Date.parse(now);
  if (leadMs > CLOCK_SKEW_TOLERANCE_MS) throw createFieldError(fieldPath, 'time_in_future');
  return leadMs > 0 ? now : statedTime;
}
