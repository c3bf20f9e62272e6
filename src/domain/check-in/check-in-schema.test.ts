import { expect, test } from 'vitest';
import { parseInput } from '../input/parse-input';
import { VEHICLE_PRESETS } from '../vehicles/vehicle-presets';
import { listVehicles, unitDetailsSchema } from './check-in-schema';

const parseVehicles = (vehicle, plate?) =>
  listVehicles(
    parseInput(unitDetailsSchema, { org: 'DRK', leaders: 0, subleaders: 1, crew: 3, vehicle, plate }),
  );
const parseTypes = (text) => parseVehicles(text).map(({ type }) => type);

test.each([
  ...['2x RTW', '2xRTW', '2 × RTW', '2 RTW', '2 RTWs', 'RTW (2x)', 'RTW 2X', 'RTW x2', 'RTW, RTW'].map(
    (text) => [text, ['RTW', 'RTW']],
  ),
  ...[' + ', '+', ' mit ', ' m. ', ' und ', ' & '].map((separator) => [
    `MTW${separator}Anhänger`,
    ['MTW', 'Anhänger'],
  ]),
  ['MTW (mit Anhänger)', ['MTW', 'Anhänger']],
  ['1x RTW', ['RTW']],
  ['2x RTW + NEF', ['RTW', 'RTW', 'NEF']],
  ['2x Unimog 4x4', ['Unimog 4x4', 'Unimog 4x4']],
  ['LKW mit Kran (2x)', ['LKW mit Kran', 'LKW mit Kran']],
  ['2x MTW mit Anhänger', ['MTW', 'MTW', 'Anhänger', 'Anhänger']],
  ['LKW mit Kran und Anhänger', ['LKW mit Kran', 'Anhänger']],
  ['4x4 Pickup with boat trailer', ['4x4 Pickup', 'boat trailer']],
])('%j names the vehicles %j, which an edit does not split again', (text, expected) => {
  expect(parseTypes(text)).toEqual(expected);
  expect(expected.flatMap(parseTypes)).toEqual(expected);
});

test('a preset, a drive formula, a model name and equipment stay one vehicle', () => {
  const types = [
    ...['Unimog 4x4', '4x4 Pickup', '4 x 4 Pickup', 'MLW 4 x 4', 'BMW x3', 'KdoW X5', 'LKW 7,5t', '2 Achser'],
    ...['LKW mit Kran', 'LKW mit Winde und Kran', 'MTW mit Anhängerkupplung', 'GW mit 2x Pumpe', 'GW I+K'],
    ...['Such- und Rettungsboot', 'Light and Power Trailer', 'ErkKw (Spüren+Messen)'],
    ...VEHICLE_PRESETS.filter(({ vehicle_kind }) => vehicle_kind !== 'none').flatMap(({ name }) => [
      name.de,
      name.en,
    ]),
  ];
  expect(types.flatMap(parseTypes)).toEqual(types);
});

test('assigns the plates in order and recognizes the trailer', () => {
  expect(parseVehicles('2x MTW + Anhänger', 'AW-1, AW-2')).toEqual([
    { type: 'MTW', plate: 'AW-1', is_trailer: false },
    { type: 'MTW', plate: 'AW-2', is_trailer: false },
    { type: 'Anhänger', plate: '', is_trailer: true },
  ]);
});

test.each([
  ['LF 20 + Tauchpumpe', 'vehicle: vehicle_type_ambiguous'],
  ['51x RTW', 'too_many_vehicles'],
  ['99999999999x RTW', 'too_many_vehicles'],
])('refuses %j', (text, message) => {
  expect(() => parseVehicles(text)).toThrow(message);
});
