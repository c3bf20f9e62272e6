import { AppError, toAppError } from '../errors/app-error';
import { createFieldError } from '../input/parse-input';
import { isUsVariant, type Language } from '../language';
import { CLOCK_SKEW_TOLERANCE_MS } from './event-time';
import { formatDateTime, formatTime, formatUtcOffset } from './format-time';
import { parseTimestamp, type TimeDirection } from './parse-timestamp';
import { HOUR_MS, MINUTE_MS, toTimestamp, type Timestamp } from './timestamp';

/** `due` is `future` for something that can be overdue already, such as an expected arrival. */
export type InputDirection = TimeDirection | 'due';

/**
 * The form value of a time field; null while the field is untouched or empty. It records when the text was typed, so
 * "2350" in a draft that is restored a day later still means the same instant.
 */
export type TimestampInput = {
  text: string;
  typedAt: Timestamp;
  direction: InputDirection;
  /** `3/4` means March 4. Without it, such a date is refused as ambiguous. */
  isMonthFirst?: boolean;
} | null;

export function toTimestampInput(
  text: string,
  now: Date,
  language: Language,
  direction: InputDirection,
): TimestampInput {
  return { text, typedAt: toTimestamp(now), direction, ...(isUsVariant(language) && { isMonthFirst: true }) };
}

/** An occurrence up to `toleranceMs` against the direction is meant. Up to `ambiguityMs`, it may be meant. */
const LIMITS_BY_DIRECTION: Record<InputDirection, { toleranceMs: number; ambiguityMs: number }> = {
  past: { toleranceMs: CLOCK_SKEW_TOLERANCE_MS, ambiguityMs: HOUR_MS },
  future: { toleranceMs: CLOCK_SKEW_TOLERANCE_MS, ambiguityMs: HOUR_MS },
  due: { toleranceMs: HOUR_MS, ambiguityMs: 6 * HOUR_MS },
};

/** One timestamp, or two for an ambiguous text: first the one near `typedAt`, then the one in its direction. */
function listInterpretations(
  { text, typedAt, direction, isMonthFirst }: NonNullable<TimestampInput>,
  fixedToleranceMs?: number,
): Timestamp[] {
  const { toleranceMs, ambiguityMs } = LIMITS_BY_DIRECTION[direction];
  const parseWithTolerance = (limitMs: number): Timestamp =>
    parseTimestamp(
      text,
      new Date(typedAt),
      direction === 'past' ? 'past' : 'future',
      fixedToleranceMs ?? limitMs,
      isMonthFirst,
    );
  const timestamp = parseWithTolerance(toleranceMs);
  // No other day is nearer, and the wider limit could reach the second pass of a repeated hour.
  if (Math.abs(Date.parse(timestamp) - Date.parse(typedAt)) <= HOUR_MS) return [timestamp];
  return [...new Set([parseWithTolerance(ambiguityMs), timestamp])];
}

/**
 * Undefined for an empty field, which commands read as their default. Throws a field error for `fieldPath`, which is
 * `day_ambiguous` while `listTimeChoices` has choices. With `toleranceMs` no day is ambiguous, as an import requires.
 */
export function resolveTimestampInput(
  input: TimestampInput | undefined,
  fieldPath = 'occurred_at',
  toleranceMs?: number,
): Timestamp | undefined {
  if (!input?.text.trim()) return undefined;
  try {
    const [timestamp, alternative] = listInterpretations(input, toleranceMs);
    if (alternative) throw new AppError('day_ambiguous', `Ambiguous day: ${timestamp} or ${alternative}`);
    return timestamp;
  } catch (error) {
    const { code, parameters } = toAppError(error);
    throw createFieldError(fieldPath, code, parameters);
  }
}

/**
 * The two times that an ambiguous text can mean; empty for any other text. An event cannot lie ahead, so "0848" typed
 * at 08:44 gives 08:44 and yesterday's 08:48, unless `isFutureAllowed`.
 */
export function listTimeChoices(input: TimestampInput, isFutureAllowed = false): Timestamp[] {
  if (!input) return [];
  try {
    const [nearTime, farTime] = listInterpretations(input);
    if (!nearTime || !farTime) return [];
    return [input.direction === 'past' && !isFutureAllowed ? input.typedAt : nearTime, farTime];
  } catch {
    return [];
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
  direction: InputDirection = 'past',
): TimestampInput {
  const minuteMs = Math.floor(Date.parse(timestamp) / MINUTE_MS) * MINUTE_MS;
  const toInput = (text: string): TimestampInput => toTimestampInput(text, now, language, direction);
  const dateTimeText = formatDateTime(timestamp, language);
  return (
    [formatTime(timestamp), dateTimeText]
      .map(toInput)
      .find((input) => previewTimestampInput(input) === toTimestamp(minuteMs)) ??
    toInput(`${dateTimeText} ${formatUtcOffset(timestamp)}`)
  );
}
