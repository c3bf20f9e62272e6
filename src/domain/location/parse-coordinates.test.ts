import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import coordinateCases from '../../../test/fixtures/coordinate-cases.json';
import { getDistanceMeters } from './coordinates';
import { formatGridReference } from './grid-reference';
import { createLocationValues, formatLocation, resolveLocationValues } from './location-values';
import { parseCoordinates } from './parse-coordinates';

describe('parseCoordinates', () => {
  test.each(coordinateCases)('$input', ({ input, expected, tolerance_m }) => {
    if (typeof expected === 'string')
      expect(() => parseCoordinates(input)).toThrow(new RegExp(`^${expected}`, 'i'));
    else expect(getDistanceMeters(parseCoordinates(input), expected)).toBeLessThan(tolerance_m);
  });

  test.each([
    '50.3356,6.9475',
    '50,3356,6,9475',
    '(50.3356; 6.9475)',
    '50.3356°\u00a06.9475°',
    '50°20′08.2″N, 6°56′51″E',
    '50°20’08,2“ N 6°56’51“ O',
    "50° 20.136' 6° 56.850'",
    'N 50 20.136 E 6 56.850',
    '50 20 08.2 n 6 56 51 e',
    'E6.9475 N50.3356',
    'geo:50.3356,6.9475,620;u=10',
    '32 U LA 53935 77959',
  ])('reads %j', (text) => {
    expect(getDistanceMeters(parseCoordinates(text), { lat: 50.3356, lon: 6.9475 })).toBeLessThan(3);
  });

  test('a sign or hemisphere applies to the minutes too', () => {
    expect(parseCoordinates("−0°30' -70°45'")).toEqual({ lat: -0.5, lon: -70.75 });
    expect(parseCoordinates("33°30'S 70°45'W")).toEqual({ lat: -33.5, lon: -70.75 });
  });

  test.each([
    ['', 'coordinates_invalid'],
    ['50,33', 'coordinates_invalid'],
    ['50,6,9', 'coordinates_invalid'],
    ['50° 20.136', 'coordinates_invalid'],
    ['N 50.3 S 6.9', 'coordinates_invalid'],
    ['50.3 186.9', 'coordinates_out_of_range'],
    ["50°61' 6°10'", 'coordinates_out_of_range'],
    ['33U LA 539 779', 'grid_square_invalid'],
    ['32T LA 539 779', 'grid_square_invalid'],
    ['62U LA 539 779', 'grid_square_invalid'],
  ])('refuses %j with %s', (text, code) => {
    expect(() => parseCoordinates(text)).toThrow(expect.objectContaining({ code }));
  });

  test('reads back the MGRS reference of any point between the polar regions', () => {
    const createAngle = (min, max) =>
      fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
    fc.assert(
      fc.property(createAngle(-79, 83), createAngle(-179, 179), (lat, lon) => {
        const parsed = parseCoordinates(formatGridReference({ lat, lon }));
        expect(getDistanceMeters(parsed, { lat, lon })).toBeLessThan(3);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('location form values', () => {
  test('@req:location a typed MGRS reference keeps its digits, also after the form is reopened', () => {
    const location = resolveLocationValues({ address: 'Paddock', coordinates: '32ula5393577959' });
    expect(formatLocation(location)).toBe('Paddock · 32U LA 53935 77959');
    expect(resolveLocationValues(createLocationValues(location))).toEqual(location);
  });

  test('an unreadable text is an error of the coordinates field', () => {
    expect(() => resolveLocationValues({ address: '', coordinates: 'LA 539 779' })).toThrow(
      expect.objectContaining({ fields: { coordinates: { code: 'grid_zone_missing', parameters: {} } } }),
    );
  });
});
