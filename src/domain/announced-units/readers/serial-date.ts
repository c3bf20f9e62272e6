import { DAY_MS, MINUTE_MS } from '../../time/timestamp';

const UNIX_EPOCH_SERIALS = { 1900: 25_569, 1904: 24_107 };

export type DateSystem = keyof typeof UNIX_EPOCH_SERIALS;

/** A spreadsheet's day count as `15:30`, `2025-03-14` or `2025-03-14 15:30`, rounded to the minute. */
export function formatSerialDate(serial: number, dateSystem: DateSystem = 1900): string {
  const epochMinutes = Math.round(((serial - UNIX_EPOCH_SERIALS[dateSystem]) * DAY_MS) / MINUTE_MS);
  const isoText: string | null = new Date(epochMinutes * MINUTE_MS).toJSON();
  if (!isoText) return String(serial);
  const [date, time] = [isoText.slice(0, 10), isoText.slice(11, 16)];
  if (serial < 1) return time;
  return Number.isInteger(serial) ? date : `${date} ${time}`;
}
