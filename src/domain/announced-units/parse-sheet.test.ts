import { expect, test } from 'vitest';
import { parseUnitList } from './parse-unit-list';

const HEADER = 'Funkrufname;Organisation;Fahrzeug;Kennzeichen;Stärke;Anzahl';
const parseRows = (...rows) => parseUnitList(Buffer.from([HEADER, ...rows].join('\n')), 'units.csv');

test.each(['"', '" ', '""""', '〃', '-"-', '– „ –', "''", 'dto.', 'Dito', 's.o.'])(
  'the ditto mark %s repeats the value above, also across a heading',
  async (mark) => {
    const { units } = await parseRows('A 1;DRK;RTW', `A 2;${mark};KTW`, 'Zug 2', `A 3;${mark};${mark}`);
    expect(units.map(({ org, vehicles }) => `${org} ${vehicles[0].type}`)).toEqual([
      'DRK RTW',
      'DRK KTW',
      'DRK KTW',
    ]);
  },
);

test('a quoted cell may start or end with a separator', async () => {
  const { units } = await parseRows('"A 1\n";";DRK"', '"\nA 2";"THW;"');
  expect(units).toMatchObject([
    { callsign: 'A 1', org: ';DRK' },
    { callsign: 'A 2', org: 'THW;' },
  ]);
});

test.each([
  ...['Zug 1', '2. Löschzug (Nord)', ';Strike Team 3', 'Landkreis Ahrweiler', '--- Tag 2 ---'].map((row) => [
    row,
    'import_not_a_unit',
  ]),
  ...['Summe Zug 1;;3', 'Zug 1 gesamt;;;;1/3/18', ';;12;;3/9/40', '12 Einheiten;;14 Fahrzeuge'].map((row) => [
    row,
    'import_not_a_unit',
  ]),
  ['A 1;dto.', 'import_ditto_unresolved'],
  ['Florian 1;;LF 20;;;9', 'import_quantity_ambiguous'],
  [';;RTW;AW-1;;2', 'import_quantity_ambiguous'],
  [';DRK;;;;2', 'import_quantity_ambiguous'],
  [';;RTW;;;0', 'number_out_of_range'],
  [';;RTW;;;2-3', 'integer_required'],
  [';DRK;51x RTW', 'too_many_vehicles'],
])('reports the row %j as %s', async (row, code) => {
  expect(await parseRows(row)).toMatchObject({ units: [], errors: [{ rowNumber: 2, code }] });
});

test.each([
  ['Florian Sinzig', []],
  ['Zug 1;THW', []],
  [';Werkfeuerwehr Total;LF 20', ['LF 20']],
  [';DRK;RTW;;;3', ['RTW', 'RTW', 'RTW']],
  ['SEG 1;DRK;RTW;AW-1, AW-2;;2x', ['RTW', 'RTW']],
  [';DRK;2x RTW;;;2', ['RTW', 'RTW']],
  [';DRK;"2x RTW\nNEF"', ['RTW', 'RTW', 'NEF']],
  [';THW;MTW mit Anhänger;THW-1, THW-2;;1', ['MTW', 'Anhänger']],
])('reads the row %j as one unit with the vehicles %j', async (row, types) => {
  expect(await parseRows(row)).toMatchObject({
    units: [{ vehicles: types.map((type) => ({ type })) }],
    errors: [],
  });
});

test('a column "Fahrzeuge" holds types, or counts if all its cells are numbers', async () => {
  async function parseTypes(text) {
    const { units } = await parseUnitList(Buffer.from(text), 'units.csv');
    return units[0].vehicles.map(({ type }) => type);
  }
  expect(await parseTypes('Funkrufname;Fahrzeuge\nA 1;RTW')).toEqual(['RTW']);
  expect(await parseTypes('Funkrufname;Fahrzeuge;Typ;Stärke\nA 1;2;RTW;0/2/2')).toEqual(['RTW', 'RTW']);
});

test('a diet cell is a count, or else a note', async () => {
  const { units } = await parseUnitList(Buffer.from('Funkrufname;Vegetarier;Vegan\nA 1;2;ja'), 'units.csv');
  expect(units).toMatchObject([{ vegetarian_count: 2, vegan_count: null, notes: 'Vegan: ja' }]);
});
