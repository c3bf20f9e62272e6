import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listSeededOrganizations } from '../organizations/organization';
import { searchOrganizations } from '../organizations/search-organizations';
import { searchVehicleTypes } from '../vehicles/search-vehicle-types';
import { isTrailerType } from '../vehicles/vehicle-presets';
import { toCheckInInput } from './form-input';
import { applySuggestion, inheritConvoy, listInheritedValues } from './form-prefill';
import {
  addVehicle,
  applyDefaults,
  removeVehicle,
  setOrganization,
  setVehicleType,
  updateVehicle,
} from './form-updates';
import { createFormValues, createNextConvoyValues } from './form-values';
import { listStrengthInterpretations, setRankCount } from './strength-input';

const ORGANIZATIONS = listSeededOrganizations('de');
const EMPTY_VALUES = createFormValues();
const selectType = (values, type, index = 0) => setVehicleType(values, index, type, ORGANIZATIONS);

test.each([
  ['LF 20', 'Feuerwehr', '0/1/8'],
  ['lf20/16', 'Feuerwehr', '0/1/8'],
  ['GKW', 'Technisches Hilfswerk', '0/2/7'],
  ['RTW', '', '0/1/1'],
  ['2x LF 20 + Anhänger', 'Feuerwehr', '0/2/16'],
  ['GW-L', 'Feuerwehr', ''],
  ['MTW', '', ''],
  ['Unimog Eigenbau', '', ''],
])('%s replaces the defaults of another preset with %j and %j', (type, org, strength) => {
  expect(selectType(selectType(EMPTY_VALUES, 'ELW 1'), type)).toMatchObject({ org, strength });
});

test('a preset keeps what the user set', () => {
  const values = { ...EMPTY_VALUES, org: 'Werkfeuerwehr', strength: '0/1/8' };
  expect(selectType(selectType(values, 'LF 20'), 'GKW')).toMatchObject({
    org: 'Werkfeuerwehr',
    strength: '0/1/8',
  });
});

test('a callsign prefix outranks the organization of a preset', () => {
  const values = { ...selectType(EMPTY_VALUES, 'ELW 1'), callsign: 'akkon Bonn 11' };
  expect(applyDefaults(values, ORGANIZATIONS).org).toBe('Johanniter-Unfall-Hilfe');
});

test('several vehicles add up, unless one has no usual crew', () => {
  const values = addVehicle(selectType(EMPTY_VALUES, 'LF 20'));
  expect(selectType(values, 'ELW 1', 1).strength).toBe('1/2/10');
  expect(selectType(values, 'Anh Strom', 1).strength).toBe('0/1/8');
  expect(selectType(values, 'MTW', 1).strength).toBe('');
  expect(removeVehicle(selectType(values, 'ELW 1', 1), 0, ORGANIZATIONS).strength).toBe('1/1/2');
});

test('a convoy keeps only organization, home station and formation', () => {
  const sharedValues = { org: 'Feuerwehr', home_station: 'Sinzig', formation: 'Zug 1' };
  const values = {
    ...selectType(EMPTY_VALUES, 'LF 20'),
    ...sharedValues,
    callsign: 'Florian 1',
    contact_name: 'Mara Test',
  };
  expect(createNextConvoyValues(values)).toEqual({
    ...EMPTY_VALUES,
    ...sharedValues,
    defaults: { org: 'Feuerwehr', home_station: 'Sinzig', strength: '' },
    inherited: sharedValues,
  });
});

test.each([
  ['Feuerwehr', 'Heros 22/51', 'Technisches Hilfswerk', ''],
  ['Feuerwehr', 'Florian 2', 'Feuerwehr', 'Sinzig'],
  ['Feuerwehr', 'Engine 2', 'Feuerwehr', 'Sinzig'],
  ['Werkfeuerwehr', 'Florian 2', 'Werkfeuerwehr', 'Sinzig'],
  ['Deichverband', 'Florian 2', 'Deichverband', 'Sinzig'],
])(
  'after a convoy unit of %s, the callsign %s gives %s and %j',
  (previousOrg, callsign, org, home_station) => {
    const values = createNextConvoyValues({ ...EMPTY_VALUES, org: previousOrg, home_station: 'Sinzig' });
    expect(applyDefaults({ ...values, callsign }, ORGANIZATIONS)).toMatchObject({ org, home_station });
  },
);

const FIELD_UPDATES = {
  callsign: (values, callsign) => applyDefaults({ ...values, callsign }, ORGANIZATIONS),
  org: (values, org) => setOrganization(values, org, ORGANIZATIONS),
  plate: (values, plate) => updateVehicle(values, 0, { plate }, ORGANIZATIONS),
  type: (values, type) => selectType(values, type),
};

function typeField(values, [field, text]) {
  return [...text].reduce(
    (typedValues, _, index) => FIELD_UPDATES[field](typedValues, text.slice(0, index + 1)),
    values,
  );
}

test.each([
  ['Feuerwehr', { callsign: 'Rotkreuz Mainz 1/83', type: 'RTW' }, 'Deutsches Rotes Kreuz', 'Mainz'],
  ['Feuerwehr', { callsign: 'Rotkreuz Mainz 1/83', org: 'DRK' }, 'DRK', 'Mainz'],
  ['Feuerwehr', { callsign: 'DRK Koblenz 1/83', type: 'ELW 1' }, 'Deutsches Rotes Kreuz', ''],
  ['Feuerwehr', { org: 'FF Remagen', type: 'LF 20' }, 'FF Remagen', ''],
  ['Feuerwehr', { type: 'GKW', plate: 'THW-84001' }, 'Technisches Hilfswerk', ''],
  ['Feuerwehr', { type: 'MTW', plate: 'THW-84001' }, 'Technisches Hilfswerk', ''],
  ['Feuerwehr', { type: 'GKW' }, 'Technisches Hilfswerk', ''],
  ['Feuerwehr', { plate: 'Y-123 456' }, 'Bundeswehr', ''],
  ['Feuerwehr', { type: 'Radlader', callsign: 'Florian RD 10/44' }, 'Feuerwehr', 'Mainz'],
  ['Polizei', { type: 'LF 20' }, 'Feuerwehr', ''],
  ['Werkfeuerwehr', { type: 'LF 20' }, 'Werkfeuerwehr', 'Mainz'],
  ['DRK', { type: 'ELW 1' }, 'DRK', 'Mainz'],
])('after %s from Mainz, %j typed in any order gives %s and %j', (convoyOrg, fields, org, home_station) => {
  const convoyValues = createNextConvoyValues({ org: convoyOrg, home_station: 'Mainz' });
  const entries = Object.entries(fields);
  for (const orderedEntries of [entries, [...entries].reverse()]) {
    const values = orderedEntries.reduce(typeField, convoyValues);
    expect(values).toMatchObject({ org, home_station });
    expect(listInheritedValues(values)).toEqual([
      { field: 'home_station', text: 'Mainz', isApplied: home_station !== '' },
    ]);
  }
});

test('a second suggestion resets all values of the first', () => {
  const suggestionArbitrary = fc.record(
    {
      callsign: fc.constantFrom('Florian 1', 'Heros 22/51'),
      org_name: fc.constantFrom('Feuerwehr', 'THW'),
      vehicles: fc.constantFrom([{ type: 'LF 20', plate: 'AW-F 1' }], [{ type: 'MTW', plate: '' }]),
      crew: fc.integer({ min: 1, max: 3 }),
      home_station: fc.constantFrom('Mainz', 'Trier'),
      formation: fc.constant('Zug 2'),
      contact_name: fc.constant('Mara Test'),
      available_until: fc.constant('2025-03-15T18:00:00+01:00'),
    },
    { requiredKeys: [] },
  );
  const startValues = fc.constantFrom(
    EMPTY_VALUES,
    createNextConvoyValues({ org: 'Feuerwehr', home_station: 'Mainz', formation: 'Zug 1' }),
  );
  const selectSuggestions = (values, suggestions) => ({
    ...suggestions.reduce(
      (nextValues, suggestion) => applySuggestion(nextValues, suggestion, ORGANIZATIONS),
      values,
    ),
    defaults: null,
  });
  fc.assert(
    fc.property(startValues, suggestionArbitrary, suggestionArbitrary, (values, first, second) => {
      expect(selectSuggestions(values, [first, second])).toEqual(selectSuggestions(values, [second]));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['16', ['0/0/16', '0/1/15']],
  ['1/8/9', ['0/1/8/9', '1/8/9/18']],
  ['1/8', []],
  ['0', []],
  ['1000', []],
])('the strength %j offers %j', (text, expected) => {
  expect(listStrengthInterpretations(text)).toEqual(expected);
});

test('vegetarians and vegans cannot exceed the strength', () => {
  const values = { ...EMPTY_VALUES, org: 'THW', strength: '1/1/9', vegetarian_count: '10' };
  expect(toCheckInInput({ ...values, vegan_count: '1' }).vegan_count).toBe('1');
  expect(() => toCheckInInput({ ...values, vegan_count: '2' })).toThrow('vegetarian_count');
});

test('steppers continue from typed text and never write an ambiguous one', () => {
  expect(setRankCount('1/8', 'leaders', 1)).toBe('1/1/8');
  expect(setRankCount('1/8/8', 'crew', 9)).toBe('1/8/9/18');
  expect(setRankCount('1/2/6/10', 'crew', 1)).toBe('1/2/6/10');
  expect(setRankCount('0/0/1', 'crew', 0)).toBe('');
});

test('a suggestion keeps a typed strength', () => {
  const suggestion = { org_name: 'THW', callsign: 'Heros 22/51', leaders: 0, subleaders: 2, crew: 7 };
  expect(applySuggestion(EMPTY_VALUES, suggestion, ORGANIZATIONS).strength).toBe('0/2/7');
  expect(applySuggestion({ ...EMPTY_VALUES, strength: '1/5' }, suggestion, ORGANIZATIONS)).toMatchObject({
    callsign: 'Heros 22/51',
    strength: '1/5',
  });
});

test('reports every invalid field by its form path', () => {
  const vehicles = [
    { type: 'x'.repeat(201), plate: '' },
    { type: '', plate: 'x'.repeat(201) },
  ];
  const matchCode = (code) => expect.objectContaining({ code });
  expect(() => toCheckInInput({ ...EMPTY_VALUES, vehicles, strength: '1/8/9', bed_count: 'many' })).toThrow(
    expect.objectContaining({
      fields: {
        org: matchCode('value_required'),
        'vehicles.0.type': matchCode('text_too_long'),
        'vehicles.1.plate': matchCode('text_too_long'),
        strength: matchCode('strength_ambiguous'),
        bed_count: matchCode('integer_required'),
      },
    }),
  );
});

test('searches rank an exact match before recent values and substrings', () => {
  expect(searchVehicleTypes('lf20', { language: 'de', recentTypes: ['HLF 20'] }).slice(0, 2)).toEqual([
    'LF 20',
    'LF 20 KatS',
  ]);
  expect(searchVehicleTypes('', { language: 'de', recentTypes: ['Eigenbau', 'gkw'] }).slice(0, 3)).toEqual([
    'Eigenbau',
    'GKW',
    'LF 20',
  ]);
  expect(searchOrganizations('johann', ORGANIZATIONS)[0].abbreviation).toBe('JUH');
});

test.each([
  ['FwA Licht', true],
  ['Bootsanhänger', true],
  ['Command Trailer', true],
  ['LKW mit Anhänger', false],
  ['Truck with trailer', false],
  ['Truck w/ trailer', false],
  ['GKW+Anhänger', false],
  ['Pickup & boat', false],
  ['Tractor-trailer', false],
  ['Boot', true],
  ['ABC-Erkunder', false],
])('%s is a trailer: %s', (type, expected) => {
  expect(isTrailerType(type)).toBe(expected);
});

test.each([
  [{}, 'FF', 'Sinzig'],
  [{ org_name: 'Feuerwehr' }, 'Feuerwehr', 'Sinzig'],
  [{ home_station: 'Remagen' }, 'FF', 'Remagen'],
  [{ org_name: 'THW' }, 'THW', ''],
  [{ callsign: 'Heros 22/51' }, 'Technisches Hilfswerk', ''],
])('in a fire service convoy, the sheet %j gives %s and %j', (sheet, org, home_station) => {
  const convoyValues = createNextConvoyValues({ org: 'FF', home_station: 'Sinzig', formation: 'Zug 1' });
  expect(inheritConvoy(sheet, convoyValues, ORGANIZATIONS)).toEqual({
    org,
    home_station,
    formation: 'Zug 1',
  });
});
