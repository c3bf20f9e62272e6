const EMAIL_PATTERN = /[\p{L}\p{N}._%+-]{1,64}@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+/gu;

export function findEmailAddresses(text: string): string[] {
  return (text.includes('@') && text.match(EMAIL_PATTERN)) || [];
}

/** Address books and word processors write phone numbers with these instead of spaces and hyphens. */
const TYPOGRAPHIC_SEPARATOR_PATTERN = /[\u00a0\u2009\u202f\u200b\u200e-\u2015\u202a-\u202e\u2212_·]/g;
/** Rejects most texts before the other patterns run. */
const FIVE_DIGITS_PATTERN = /\p{Nd}(?:[^a-zA-Z\d:]{0,5}\p{Nd}){4}/u;
/** Hashes, unit numbers, and designations such as "S3", whose digit belongs to no number. */
const IDENTIFIER_PATTERN = /\b[0-9a-f]{32,}\b|hash(?: [0-9a-f]{4}){5}|(?:#\d{1,4}|\b[a-z]+\d\d?)\b/gi;
const KNOWN_FORMAT_PATTERN = new RegExp(
  [
    // Dates, clock times and the tactical time.
    String.raw`(?<![\d-])(?:19|20)\d\d-[01]\d-[0-3]\d(?!-?\d)`,
    String.raw`(?<!\d\.?)[0-3]?\d\.[01]?\d\.(?:(?:19|20)?\d\d)?(?!\.?\d)`,
    String.raw`(?<![\d/])[0-3]?\d/[0-3]?\d/(?:19|20)\d\d(?!/?\d)`,
    String.raw`\b[0-2]?\d(?::[0-5]\d)+\b`,
    String.raw`\b[0-3]\d[0-2]\d[0-5]\d[A-Za-z]{3,4}\d\d\b`,
    // MGRS and decimal degrees.
    String.raw`\b\d\d?[A-Z] ?[A-Z]{2} ?\d{3,5} ?\d{3,5}\b`,
    String.raw`(?<!\d[.,/-]?|\+)(?:-1\d\d|[1-9]?\d)[.,]\d{3,}(?!\.?\d)`,
  ].join('|'),
  'g',
);
const STRENGTH_PATTERN = /(?<![\d/])(\d{1,5})\/(\d{1,5})\/(\d{1,5})\/+(\d{1,5})(?![\d/])/g;
/** Includes adjoining letters, because a term matches only whole tokens. */
const DIGIT_RUN_PATTERN =
  /\+?(?<![\p{L}\p{N}])[\p{L}\p{N}]*?\p{Nd}(?:(?:[ \t/()-]{1,5}|\.)?\p{Nd}){4,}[\p{L}\p{N}]*/gu;
/** The gap between two complete phone numbers in one run. */
const NUMBER_BOUNDARY_PATTERN = /(?<=(?:\d\D{0,3}){7}\d)[ /(-]+(?=0(?:\D{0,3}\d){7})/;

export interface DigitRun {
  text: string;
  /** A date, time, coordinate or strength. */
  hasKnownFormat: boolean;
}

/** Every run of five or more digits, whatever spaces, slashes, hyphens, dots or parentheses divide it. */
export function findDigitRuns(text: string): DigitRun[] {
  if (!FIVE_DIGITS_PATTERN.test(text)) return [];
  const runs: DigitRun[] = [];

  function extractKnownFormat(match: string): string {
    if (FIVE_DIGITS_PATTERN.test(match)) runs.push({ text: match, hasKnownFormat: true });
    return '|';
  }

  const otherRuns = text
    .replace(TYPOGRAPHIC_SEPARATOR_PATTERN, (separator) => (separator.trim() ? '-' : ' '))
    .replace(IDENTIFIER_PATTERN, '|')
    .replace(KNOWN_FORMAT_PATTERN, extractKnownFormat)
    .replace(STRENGTH_PATTERN, (match, leaders, subleaders, crew, total) =>
      Number(leaders) + Number(subleaders) + Number(crew) === Number(total)
        ? extractKnownFormat(match)
        : match,
    )
    .match(DIGIT_RUN_PATTERN);
  for (const run of otherRuns ?? [])
    for (const phoneNumber of run.split(NUMBER_BOUNDARY_PATTERN))
      runs.push({ text: phoneNumber, hasKnownFormat: false });
  return runs;
}

export function findPhoneNumbers(text: string): string[] {
  return findDigitRuns(text).flatMap((run) => (run.hasKnownFormat ? [] : run.text));
}

const MIN_COMPARED_DIGIT_COUNT = 6;

function toSignificantDigits(phoneNumber: string): string {
  return phoneNumber.replace(/\(0\)|\D/g, '').replace(/^0+/, '');
}

/** True also if one number lacks the other's country code or area code. */
export function isSamePhoneNumber(first: string, second: string): boolean {
  const [shorter = '', longer = ''] = [first, second]
    .map(toSignificantDigits)
    .sort((left, right) => left.length - right.length);
  return shorter === longer || (shorter.length >= MIN_COMPARED_DIGIT_COUNT && longer.endsWith(shorter));
}
