import * as mgrs from 'mgrs';
import { AppError } from '../errors/app-error';
import type { Coordinates } from './coordinates';

const GRID_REFERENCE_PATTERN =
  /^(?:(?<zone>\d\d?) ?(?<band>[A-Z]) ?)?(?<square>[A-Z] ?[A-Z]) ?(?<firstDigits>\d+)(?: (?<secondDigits>\d+))?$/;
/** Latitude bands of 8 degrees from 80 degrees south; X spans 12. */
const BAND_LETTERS = 'CDEFGHJKLMNPQRSTUVWX';
/** The column letters of the 100 km squares repeat every three zones. */
const COLUMN_LETTERS = ['STUVWXYZ', 'ABCDEFGH', 'JKLMNPQR'];
/** The center of a 10 km cell can lie just outside its band. */
const BAND_TOLERANCE_DEGREES = 0.1;

/** The library converts a square that lies outside the stated zone to a distant point instead of refusing it. */
function convertReference(zone: number, band: string, square: string, digits: string): Coordinates {
  const hasValidLetters =
    BAND_LETTERS.includes(band) &&
    COLUMN_LETTERS[zone % 3]?.includes(square.charAt(0)) &&
    /[A-HJ-NP-V]$/.test(square);
  if (zone >= 1 && zone <= 60 && hasValidLetters) {
    const [lon, lat] = mgrs.toPoint(`${zone}${band}${square}${digits}`);
    const degreesIntoBand = lat + 80 - 8 * BAND_LETTERS.indexOf(band);
    const bandHeight = band === 'X' ? 12 : 8;
    if (Math.abs(degreesIntoBand - bandHeight / 2) <= bandHeight / 2 + BAND_TOLERANCE_DEGREES)
      return { lat, lon };
  }
  throw new AppError(
    'grid_square_invalid',
    `Invalid MGRS reference: square=${square} is not in zone=${zone}${band}`,
  );
}

/** The center of the MGRS cell. Null if `uppercaseText` does not have the form of an MGRS reference. */
export function parseGridReference(uppercaseText: string): Coordinates | null {
  const groups = GRID_REFERENCE_PATTERN.exec(uppercaseText)?.groups;
  if (!groups) return null;
  const { zone, band, square = '', firstDigits = '', secondDigits = '' } = groups;
  if (!zone || !band) throw new AppError('grid_zone_missing', 'Ambiguous MGRS reference: no grid zone');
  const digits = firstDigits + secondDigits;
  if (
    digits.length % 2 ||
    digits.length > 10 ||
    (secondDigits && secondDigits.length !== firstDigits.length)
  ) {
    throw new AppError(
      'grid_digits_unequal',
      'Invalid MGRS reference: easting and northing need equal digit counts of at most 5',
    );
  }
  return convertReference(Number(zone), band, square.replace(' ', ''), digits);
}

/** Example: `32U LA 53935 77959`. Null outside the UTM grid, as in the polar regions. */
export function formatGridReference({ lat, lon }: Coordinates): string | null {
  if (lat < -80 || lat > 84 || Math.abs(lon) > 180) return null;
  return mgrs.forward([lon, lat]).replace(/([A-Z]{2})(\d{5})/, ' $1 $2 ');
}
