import type { ChainState } from '../domain/exports/log-snapshot';
import { getBaseLanguage, type Language } from '../domain/language';
import { formatDateTime, formatUtcOffset } from '../domain/time/format-time';
import type { Timestamp } from '../domain/time/timestamp';
import { reportMessages } from '../i18n/report-messages';

/** Example: `14.03.2025 15:30 (UTC+01:00)`. */
export function formatZonedTime(timestamp: Timestamp, language: Language): string {
  return `${formatDateTime(timestamp, language)} (${formatUtcOffset(timestamp)})`;
}

/** Adds the UTC offset only if it differs from that of `referenceTime`, as after a change to summer time. */
export function formatTableTime(timestamp: Timestamp, referenceTime: Timestamp, language: Language): string {
  const hasSameOffset = formatUtcOffset(timestamp) === formatUtcOffset(referenceTime);
  return (hasSameOffset ? formatDateTime : formatZonedTime)(timestamp, language);
}

/** Hours with two decimals: `1.234,50` in German, `1,234.50` in English. */
export function formatHours(minuteCount: number, language: Language): string {
  const [groupSeparator, decimalSeparator] = getBaseLanguage(language) === 'de' ? ['.', ','] : [',', '.'];
  const [integerDigits = '', fractionDigits = ''] = (minuteCount / 60).toFixed(2).split('.');
  return integerDigits.replace(/\B(?=(\d{3})+$)/g, groupSeparator) + decimalSeparator + fractionDigits;
}

/** Example: `73:05`. */
export function formatHoursAndMinutes(minuteCount: number): string {
  return `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`;
}

/** Example: `Master hash (entry no. 200)`. */
export function formatHashLabel({ head, masterHash }: ChainState, language: Language): string {
  return reportMessages[language][masterHash === head.hash ? 'masterHashAt' : 'headHashAt'](head.seq);
}
