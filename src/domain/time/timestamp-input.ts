import { toAppError } from '../errors/app-error';
import { createFieldError } from '../input/parse-input';
import type { Language } from '../language';
import { CLOCK_SKEW_TOLERANCE_MS } from './event-time';
import { formatDateTime, formatTime, formatUtcOffset } from './format-time';
import { parseTimestamp, type TimeDirection } from './parse-timestamp';
import { MINUTE_MS, toTimestamp, type Timestamp } from './timestamp';

/**
 * The form value of a time field; null while the field is untouched or empty. It records when the text was typed, so
 * "2350" in a draft that is restored a day later still means the same instant.
 */
export type TimestampInput = { text: string; typedAt: Timestamp; direction: TimeDirection } | null;

/** Undefined for an empty field, which commands read as their default. Throws a field error for `fieldPath`. */
export function resolveTimestampInput(
  input: TimestampInput | undefined,
  fieldPath = 'occurred_at',
  toleranceMs = CLOCK_SKEW_TOLERANCE_MS,
): Timestamp | undefined {
  if (!input?.text.trim()) return undefined;
  try {
    return parseTimestamp(input.text, new Date(input.typedAt), input.direction, toleranceMs);
  } catch (error) {
    const { code, parameters } = toAppError(error);
    throw createFieldError(fieldPath, code, parameters);
  }
}

/** Like `resolveTimestampInput`, but undefined for a text that cannot be read, as while it is being typed. */
export function previewTimestampInput(input: TimestampInput): Timestamp | undefined {
  try {
    return resolveTimestampInput(input);
  } catch {
    return undefined;
  }
}

/** The field value for a known time, to the minute: the shortest text that resolves back to it. */
export function createTimestampInput(
  timestamp: Timestamp,
  now: Date,
  language: Language,
  direction: TimeDirection = 'past',
): TimestampInput {
  const minuteMs = Math.floor(Date.parse(timestamp) / MINUTE_MS) * MINUTE_MS;
  const toInput = (text: string): TimestampInput => ({ text, typedAt: toTimestamp(now), direction });
  const dateTimeText = formatDateTime(timestamp, language);
  return (
    [formatTime(timestamp), dateTimeText]
      .map(toInput)
      .find((input) => previewTimestampInput(input) === toTimestamp(minuteMs)) ??
    toInput(`${dateTimeText} ${formatUtcOffset(timestamp)}`)
  );
}
