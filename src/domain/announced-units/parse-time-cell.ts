import { hasErrorCode } from '../errors/app-error';
import { HOUR_MS, toTimestamp, type Timestamp } from '../time/timestamp';
import { resolveTimestampInput } from '../time/timestamp-input';
import { formatSerialDate } from './readers/serial-date';
import type { SheetAnswers } from './sheet-questions';

/** A time of day up to this long before `now` is parsed as a late arrival, not as tomorrow. */
const LATE_ARRIVAL_TOLERANCE_MS = 6 * HOUR_MS;
/** For a cell that has only a date. */
const DEFAULT_TIME_BY_FIELD = { expected_at: '00:00', available_until: '23:59' };
/** A day from 2009 to 2064, or a fraction of a day that is no time of day, as "0,30" is. */
const SERIAL_DATE_PATTERN = /^([45]\d{4}([.,]\d+)?|0[.,](?![0-5]\d$)\d+)$/;
const SLASHED_DATE_PATTERN = /^(\d\d?)\/(\d\d?)\/?(?=[\d ,]|$)/;

function normalizeDate(text: string, dateOrder: SheetAnswers['dateOrder']): string {
  if (SERIAL_DATE_PATTERN.test(text)) return formatSerialDate(Number(text.replace(',', '.')));
  return dateOrder
    ? text.replace(SLASHED_DATE_PATTERN, dateOrder === 'day_first' ? '$1.$2.' : '$2.$1.')
    : text;
}

/** Undefined for an empty cell. Throws a field error for `field`. */
export function parseTimeCell(
  cell: string | undefined,
  field: keyof typeof DEFAULT_TIME_BY_FIELD,
  now: Date,
  dateOrder: SheetAnswers['dateOrder'],
): Timestamp | undefined {
  if (!cell) return undefined;
  const resolveText = (text: string): Timestamp | undefined =>
    resolveTimestampInput(
      { text, typedAt: toTimestamp(now), direction: 'future' },
      field,
      LATE_ARRIVAL_TOLERANCE_MS,
    );
  const text = normalizeDate(cell, dateOrder);
  try {
    return resolveText(text);
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_input') || error.fields?.[field]?.code !== 'time_of_day_missing')
      throw error;
    return resolveText(`${text} ${DEFAULT_TIME_BY_FIELD[field]}`);
  }
}
