import type { Language } from '../domain/language';
import { formatDateTime, formatUtcOffset } from '../domain/time/format-time';
import type { Timestamp } from '../domain/time/timestamp';

/** Example: `14.03.2025 15:30 (UTC+01:00)`. */
export function formatZonedTime(timestamp: Timestamp, language: Language): string {
  return `${formatDateTime(timestamp, language)} (${formatUtcOffset(timestamp)})`;
}
