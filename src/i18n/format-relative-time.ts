import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Language } from '../domain/language';
import { formatDate, formatDuration, formatTime } from '../domain/time/format-time';
import { MINUTE_MS, type Timestamp } from '../domain/time/timestamp';
import { createTimestampInput, listTimeChoices, type TimestampInput } from '../domain/time/timestamp-input';
import { timeMessages } from './time-messages';

/** Example: `Friday, 2025-03-14`. */
export function formatWeekdayAndDate(timestamp: Timestamp, language: Language): string {
  const weekday = timeMessages[language].weekdays[new Date(timestamp.slice(0, 10)).getUTCDay()];
  return [weekday, formatDate(timestamp, language)].filter(Boolean).join(', ');
}

/** Example: `Yesterday 23:50`. */
export function formatDayAndTime(timestamp: Timestamp, now: Date, language: Language): string {
  const day =
    timeMessages[language].adjacentDays[differenceInCalendarDays(timestamp, now) + 1] ??
    formatWeekdayAndDate(timestamp, language);
  return `${day} ${formatTime(timestamp)}`;
}

interface TimeQuestion {
  question: string;
  /** `input` is the field value that gives this answer. */
  choices: { label: string; input: TimestampInput }[];
}

/** The question and the choices for an ambiguous time text. Null for any other text. */
export function describeTimeQuestion(
  input: TimestampInput,
  now: Date,
  language: Language,
  isFutureAllowed?: boolean,
): TimeQuestion | null {
  const times = listTimeChoices(input, isFutureAllowed);
  if (!input || times.length === 0) return null;
  return {
    question: timeMessages[language][input.direction === 'past' ? 'notYetReached' : 'alreadyPassed'],
    choices: times.map((time) => ({
      label: formatDayAndTime(time, now, language),
      input: createTimestampInput(time, now, language, input.direction),
    })),
  };
}

/** Example: `Yesterday 23:50 · 16 h 10 min ago`. */
export function formatRelativeTime(timestamp: Timestamp, now: Date, language: Language): string {
  const messages = timeMessages[language];
  const minuteCount = Math.floor(Date.parse(timestamp) / MINUTE_MS) - Math.floor(now.getTime() / MINUTE_MS);
  const duration = formatDuration(Math.abs(minuteCount) * MINUTE_MS);
  const distance = minuteCount < 0 ? messages.ago(duration) : messages.fromNow(duration);
  return `${formatDayAndTime(timestamp, now, language)}${minuteCount === 0 ? '' : ` · ${distance}`}`;
}
