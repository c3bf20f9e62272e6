import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Language } from '../domain/language';
import { formatDate, formatDuration, formatTime } from '../domain/time/format-time';
import { MINUTE_MS, type Timestamp } from '../domain/time/timestamp';
import { timeMessages } from './time-messages';

/** Example: `Friday, 2025-03-14`. */
export function formatWeekdayAndDate(timestamp: Timestamp, language: Language): string {
  const weekday = timeMessages[language].weekdays[new Date(timestamp.slice(0, 10)).getUTCDay()];
  return [weekday, formatDate(timestamp, language)].filter(Boolean).join(', ');
}

/** Example: `Yesterday 23:50 · 16 h 10 min ago`. */
export function formatRelativeTime(timestamp: Timestamp, now: Date, language: Language): string {
  const messages = timeMessages[language];
  const day =
    messages.adjacentDays[differenceInCalendarDays(timestamp, now) + 1] ??
    formatWeekdayAndDate(timestamp, language);
  const minuteCount = Math.floor(Date.parse(timestamp) / MINUTE_MS) - Math.floor(now.getTime() / MINUTE_MS);
  const duration = formatDuration(Math.abs(minuteCount) * MINUTE_MS);
  const distance = minuteCount < 0 ? messages.ago(duration) : messages.fromNow(duration);
  return `${day} ${formatTime(timestamp)}${minuteCount === 0 ? '' : ` · ${distance}`}`;
}
