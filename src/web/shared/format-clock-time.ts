import { getBaseLanguage, type Language } from '../../domain/language';
import { formatDateTime, formatTime, isSameDate } from '../../domain/time/format-time';
import { DAY_MS, type Timestamp } from '../../domain/time/timestamp';
import { timeMessages } from '../../i18n/time-messages';
import type { ServerClock } from './server-clock';

/** Within this distance, a weekday has one meaning. */
const MAX_WEEKDAY_DISTANCE_MS = 3 * DAY_MS;
const WEEKDAY_LENGTHS = { de: 2, en: 3 };

/** `14:05` on the phone's current date, `Sat 14:05` on a nearby one, and otherwise the date and time. */
export function formatClockTime(timestamp: Timestamp, clock: ServerClock, language: Language): string {
  const nowMs = clock.getNowMs();
  if (isSameDate(timestamp, clock.toServerTimestamp(nowMs))) return formatTime(timestamp);
  if (Math.abs(Date.parse(timestamp) - nowMs) > MAX_WEEKDAY_DISTANCE_MS)
    return formatDateTime(timestamp, language);
  const weekday = timeMessages[language].weekdays[new Date(timestamp.slice(0, 10)).getUTCDay()];
  return `${weekday?.slice(0, WEEKDAY_LENGTHS[getBaseLanguage(language)])} ${formatTime(timestamp)}`;
}
