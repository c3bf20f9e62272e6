import { AppError } from '../errors/app-error';
import { foldText, normalizeSingleLine } from '../input/text';

/** The components parsed from a timestamp input. A date part that is undefined is inferred from the reference time. */
export interface TimestampParts {
  year?: number;
  /** 1 to 12. */
  month?: number;
  day?: number;
  /** Days from the reference date, for "yesterday", "today" and "tomorrow". */
  dayOffset?: number;
  hour: number;
  minute: number;
  second: number;
  /** Undefined for the device's zone. */
  utcOffsetMinutes?: number;
}

type Groups = Partial<Record<string, string>>;

/** English and German, folded. */
const MONTH_NAMES = [
  'jan(?:uary?)?',
  'feb(?:ruary?)?',
  'mar(?:ch|z)?|maerz?|mrz',
  'apr(?:il)?',
  'ma[iy]',
  'jun[ei]?',
  'jul[iy]?',
  'aug(?:ust)?',
  'sep(?:t|tember)?',
  'o[ck]t(?:ober)?',
  'nov(?:ember)?',
  'de[cz](?:ember)?',
];
const DAY_OFFSETS: Partial<Record<string, number>> = {
  yesterday: -1,
  gestern: -1,
  today: 0,
  heute: 0,
  tomorrow: 1,
  morgen: 1,
};
/** The military zone letters from UTC-12 to UTC+12. J, which is absent, means local time. */
const ZONE_LETTERS = 'yxwvutsrqponzabcdefghiklm';

const YEAR = String.raw`(?<year>\d{4}|\d\d)`;
const TIME_SEPARATOR = ',? (?:um |at |- )?';
const BEFORE_TIME = String.raw`(?=${TIME_SEPARATOR}\d\d?\D?\d\d)`;
const MONTH_NAME = `(?<monthName>${MONTH_NAMES.join('|')})`;
const TACTICAL_PATTERN = new RegExp(
  String.raw`^(?<day>\d\d) ?(?<hour>\d\d):?(?<minute>\d\d) ?(?<zone>[a-z])?(?: ?${MONTH_NAME} ?${YEAR}?)?$`,
);
const DATE_PATTERNS = [
  String.raw`(?<year>\d{4})[-/](?<month>\d\d?)[-/](?<day>\d\d?)`,
  String.raw`(?<day>\d\d?)\. ?(?<month>\d\d?)\.(?:${YEAR}| (?<spacedYear>\d{4})${BEFORE_TIME})?`,
  String.raw`(?<day>\d\d?)\.(?<month>\d\d?)${BEFORE_TIME}`,
  String.raw`(?<day>\d\d?)\.? ?${MONTH_NAME}\.?(?: ${YEAR}${BEFORE_TIME})?`,
  String.raw`${MONTH_NAME}\.? (?<day>\d\d?)(?:st|nd|rd|th)?(?:,? ${YEAR}${BEFORE_TIME})?`,
  String.raw`(?<first>\d\d?)/(?<second>\d\d?)(?:/${YEAR})?`,
  `(?<dayName>${Object.keys(DAY_OFFSETS).join('|')})`,
].map((date) => new RegExp(`^${date}(?:(?:t|${TIME_SEPARATOR})(?<time>.+))?$`));
const TIME_PATTERN =
  /^(?<hour>\d\d?)(?:[:.,h ]?(?<minute>\d\d)(?::(?<second>\d\d)(?:\.\d+)?)?)? ?(?:(?<meridiem>[ap])\.?m\.?)? ?(?:(?<zone>z)|(?:utc)?(?<sign>[+-])(?<offsetHours>0\d|1[0-4]):(?<offsetMinutes>00|30|45))?$/;
const ZONED_TIME_PATTERN = /^(?<hour>\d\d)(?<minute>\d\d) ?(?<zone>[ab])$/;
const DURATION_PATTERN = /^(?:in |\+)?\d\d? ?(?:h|hrs?|hours?|std|stunden?|min|minute[ns])\.?$/;

function readDate(
  groups: Groups,
  isMonthFirst = false,
): Pick<TimestampParts, 'year' | 'month' | 'day' | 'dayOffset'> {
  const { first, second, monthName, dayName } = groups;
  if (dayName) return { dayOffset: DAY_OFFSETS[dayName] };
  const yearText = groups.year ?? groups.spacedYear;
  const year = yearText ? Number(yearText.padStart(4, '20')) : undefined;
  if (first && second) {
    if (isMonthFirst && Number(first) <= 12) return { year, month: Number(first), day: Number(second) };
    const month = Math.min(Number(first), Number(second));
    const day = Math.max(Number(first), Number(second));
    if (day <= 12 && day !== month) {
      throw new AppError('date_order_ambiguous', `Ambiguous order of day and month in ${first}/${second}`);
    }
    return { year, month, day };
  }
  const day = Number(groups.day);
  if (!monthName) return { year, month: groups.month ? Number(groups.month) : undefined, day };
  return { year, month: MONTH_NAMES.findIndex((name) => new RegExp(name).test(monthName)) + 1, day };
}

function readUtcOffset({ zone, sign, offsetHours, offsetMinutes }: Groups): number | undefined {
  if (sign) return Number(`${sign}1`) * (Number(offsetHours) * 60 + Number(offsetMinutes));
  return zone && ZONE_LETTERS.includes(zone) ? (ZONE_LETTERS.indexOf(zone) - 12) * 60 : undefined;
}

function readTime(groups: Groups): TimestampParts {
  const hour = Number(groups.hour);
  const minute = Number(groups.minute ?? 0);
  const second = Number(groups.second ?? 0);
  // 2400 is the end of the day.
  const maxHour = groups.meridiem ? 12 : minute + second === 0 ? 24 : 23;
  if (hour > maxHour || minute > 59 || second > 59) {
    throw new AppError(
      'time_of_day_invalid',
      `Invalid time of day: hour=${hour}, minute=${minute} or second=${second} is out of range`,
    );
  }
  return {
    hour: groups.meridiem ? (hour % 12) + (groups.meridiem === 'p' ? 12 : 0) : hour,
    minute,
    second,
    utcOffsetMinutes: readUtcOffset(groups),
  };
}

/** In "14 March 2025" the last number is the year, not 20:25. */
function endsWithYear({ year, spacedYear, dayName, time }: Groups, referenceYear: number): boolean {
  return !year && !spacedYear && !dayName && Math.abs(Number(time) - referenceYear) <= 1;
}

export function parseTimestampParts(
  text: string,
  referenceYear: number,
  isMonthFirst: boolean,
): TimestampParts {
  const fullText = foldText(normalizeSingleLine(text).normalize('NFKC'));
  if (DURATION_PATTERN.test(fullText)) {
    throw new AppError('time_is_duration', 'Ambiguous timestamp: text can be a duration');
  }
  const foldedText = fullText.replace(/ ?(?:uhr|hrs|(?<![a-z])h)$/, '');
  const tacticalGroups = TACTICAL_PATTERN.exec(foldedText)?.groups;
  if (tacticalGroups) return { ...readDate(tacticalGroups), ...readTime(tacticalGroups) };

  const dateGroups = DATE_PATTERNS.map((pattern) => pattern.exec(foldedText)?.groups).find(Boolean);
  const timeText = dateGroups ? dateGroups.time : foldedText;
  if (
    timeText === undefined ||
    (dateGroups && foldedText === fullText && endsWithYear(dateGroups, referenceYear))
  ) {
    throw new AppError('time_of_day_missing', 'Invalid timestamp: no time of day');
  }
  const timeGroups = (ZONED_TIME_PATTERN.exec(timeText) ?? TIME_PATTERN.exec(timeText))?.groups;
  // "10:00-11:00" is a range. A negative offset needs the ISO separator, seconds or "UTC".
  const isRange = timeGroups?.sign === '-' && !timeGroups.second && !/\dt\d|utc/.test(foldedText);
  if (!timeGroups || isRange) {
    throw new AppError('timestamp_invalid', 'Invalid timestamp: text has no known format');
  }
  return { ...(dateGroups && readDate(dateGroups, isMonthFirst)), ...readTime(timeGroups) };
}
