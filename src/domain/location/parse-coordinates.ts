import { AppError } from '../errors/app-error';
import { normalizeSingleLine } from '../input/text';
import type { Coordinates } from './coordinates';
import { parseGridReference } from './grid-reference';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const MARKED_ANGLE = String.raw`\d+ ?° ?\d+ ?' ?${NUMBER}(?: ?")?|\d+ ?° ?${NUMBER} ?'|${NUMBER}(?: ?°)?`;
/** Hemisphere letters delimit the two angles, so the marks for degrees and minutes are optional. */
const ANGLE = String.raw`${MARKED_ANGLE}|\d+[° ]+(?:\d+ )?${NUMBER}`;
const SEPARATOR = '(?: ?[,;/] ?| )';
const SIGNED_PAIR_PATTERN = new RegExp(
  `^(?<firstMark>[+-])?(?<first>${MARKED_ANGLE})${SEPARATOR}(?<secondMark>[+-])?(?<second>${MARKED_ANGLE})$`,
);
/** "50,33" and "50° 20.1" can each be one angle, and in "50,6,9" either comma can be the decimal one. */
const AMBIGUOUS_PAIR_PATTERN = new RegExp(String.raw`^[+-]?\d+(?:(?:,\d+){1,2}°?| ?° ?${NUMBER})$`);
/** O is the German letter for east. */
const LETTERED_PAIR_PATTERNS = [
  `(?<firstMark>[NSEOW]) ?(?<first>${ANGLE})${SEPARATOR}?(?<secondMark>[NSEOW]) ?(?<second>${ANGLE})`,
  `(?<first>${ANGLE}) ?(?<firstMark>[NSEOW])${SEPARATOR}?(?<second>${ANGLE}) ?(?<secondMark>[NSEOW])`,
].map((pattern) => new RegExp(`^${pattern}$`));

function normalizeCoordinateText(text: string): string {
  return normalizeSingleLine(text)
    .toUpperCase()
    .replace(/^GEO:([^,]+,[^,;?]+).*$/, '$1')
    .replace(/^\((.*)\)$/, '$1')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"');
}

function parseAngle(text: string, mark: string, maxDegrees: number): number {
  const [degrees = 0, minutes = 0, seconds = 0] = text
    .replace(',', '.')
    .split(/[ °'"]+/)
    .map(Number);
  const angle = degrees + minutes / 60 + seconds / 3600;
  if (angle > maxDegrees || minutes >= 60 || seconds >= 60) {
    const axis = maxDegrees === 90 ? 'latitude' : 'longitude';
    throw new AppError('coordinates_out_of_range', `Invalid coordinates: ${axis} is out of range`);
  }
  return /[-SW]/.test(mark) ? -angle : angle;
}

/**
 * Reads decimal degrees with a point or a comma, degrees with minutes and seconds, a geo URI, or an MGRS reference.
 * Throws an `AppError` that names the cause.
 */
export function parseCoordinates(text: string): Coordinates {
  const normalizedText = normalizeCoordinateText(text);
  const gridCoordinates = parseGridReference(normalizedText);
  if (gridCoordinates) return gridCoordinates;

  const patterns = AMBIGUOUS_PAIR_PATTERN.test(normalizedText)
    ? []
    : [SIGNED_PAIR_PATTERN, ...LETTERED_PAIR_PATTERNS];
  const groups = patterns.map((pattern) => pattern.exec(normalizedText)?.groups).find(Boolean);
  const { first, second, firstMark = '+', secondMark = '+' } = groups ?? {};
  const marks = firstMark + secondMark;
  if (!first || !second || /[NS]{2}|[EOW]{2}/.test(marks)) {
    throw new AppError('coordinates_invalid', 'Invalid coordinates: text has no known format');
  }
  return /[EOW][NS]/.test(marks)
    ? { lat: parseAngle(second, secondMark, 90), lon: parseAngle(first, firstMark, 180) }
    : { lat: parseAngle(first, firstMark, 90), lon: parseAngle(second, secondMark, 180) };
}
