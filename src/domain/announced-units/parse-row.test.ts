import { expect, test } from 'vitest';
import { buildWorkbook } from '../../../test/support/build-workbook';
import { parseSheet } from './parse-sheet';
import { parseUnitList } from './parse-unit-list';

const CONTEXT = { now: new Date('2025-03-14T12:00:00+01:00'), language: 'de' };
const parseText = (text) => parseUnitList(Buffer.from(text), 'units.csv', CONTEXT);

async function parseWithAnswers({ sheets }, answers) {
  const results = await parseSheet({ ...sheets[0], answers }, CONTEXT);
  return results.flatMap(({ unit }) => unit ?? []);
}

test('reads Windows-1252 on request', async () => {
  const bytes = Buffer.from('Funkrufname;Stärke\nFlorian Köln \x96 1;1/8', 'latin1');
  const { units } = await parseUnitList(bytes, 'units.csv', { encoding: 'windows-1252' });
  expect(units).toMatchObject([{ callsign: 'Florian Köln – 1', strength: { crew: 8 } }]);
});

test('a station names the organization, and unknown columns except row numbers become notes', async () => {
  const { units } = await parseText(
    'Lfd. Nr.,Dienststelle,Funkrufname,Fahrzeugtyp,Allrad\n1,FF Nordheim,FL Nordheim 40/1,LF 20,ja\n2,Nordheim,A 2,,',
  );
  expect(units).toMatchObject([
    { org: 'Feuerwehr', home_station: 'Nordheim', notes: 'Allrad: ja' },
    { org: null, home_station: 'Nordheim', notes: null },
  ]);
});

test('fills unit type, availability, request number and parking area', async () => {
  const { units } = await parseText(
    'Einheit;Einheitstyp;Verfügbar bis;Anforderungs-ID;Stellplatz\nHeros 22/51;Bergungsgruppe;16.03.2025;A-17;P3',
  );
  expect(units[0]).toMatchObject({
    unit_type: 'Bergungsgruppe',
    available_until: '2025-03-16T23:59:00+01:00',
    request_number: 'A-17',
    parking_area: 'P3',
  });
});

test.each([
  ['45731,6458333333', '15T15:30'],
  ['45731.6458', '15T15:30'],
  ['45731', '15T00:00'],
  ['0,75', '14T18:00'],
  ['0,30', '15T00:30'],
])('reads the arrival %s as %s', async (cell, expectedTime) => {
  const { units } = await parseText(`Unit;ETA\nA 1;${cell}`);
  expect(units[0].expected_at).toBe(`2025-03-${expectedTime}:00+01:00`);
});

test('one answer splits every single-number head count', async () => {
  const list = await parseText('Unit;Personnel\nA 1;16\nA 2;4 persons\nA 3;1/2/6');
  expect(list.errors.map(({ code }) => code)).toEqual(['strength_total_only', 'strength_total_only']);
  const listStrengths = async (headCount) =>
    (await parseWithAnswers(list, { headCount })).map(({ strength }) => Object.values(strength).join('/'));
  expect(await listStrengths('crew_only')).toEqual(['0/0/16', '0/0/4', '1/2/6']);
  expect(await listStrengths('with_subleader')).toEqual(['0/1/15', '0/1/3', '1/2/6']);
});

test('a merged strength applies to each row or is their sum, as answered', async () => {
  const rows = [['Einheit', 'Stärke'], ['A 1', '1/3/18'], ['A 2']];
  const list = await parseUnitList(buildWorkbook({ Units: { rows, mergedRanges: ['B2:B3'] } }), 'units.xlsx');
  expect(list.errors.map(({ code }) => code)).toEqual(Array(2).fill('import_strength_merged'));
  expect(await parseWithAnswers(list, { mergedStrength: 'each_row' })).toMatchObject(
    Array(2).fill({ strength: { crew: 18 } }),
  );
  expect(await parseWithAnswers(list, { mergedStrength: 'sum' })).toMatchObject(
    Array(2).fill({ strength: null, notes: 'Stärke: 1/3/18' }),
  );
});

test('reads a header of two rows with merged cells', async () => {
  const rows = [
    ['Funkrufname', 'Stärke'],
    [null, 'F', 'UF', 'M'],
    ['A 1', 0, 1, 8],
  ];
  const bytes = buildWorkbook({ Units: { rows, mergedRanges: ['A1:A2', 'B1:D1'] } });
  expect(await parseUnitList(bytes, 'units.xlsx')).toMatchObject({
    units: [{ callsign: 'A 1', strength: { leaders: 0, subleaders: 1, crew: 8 } }],
    errors: [],
  });
});

test('maps the column titles of ICS 211', async () => {
  const cellByTitle = {
    State: 'CA',
    Agency: 'Ridge County Fire',
    Category: 'Equipment',
    Kind: 'Engine',
    Type: '3',
    'Resource Name or Identifier': 'E-361',
    'ST or TF': 'ST 9110C',
    '6. Order Request #': 'E-12.1',
    '7. Date/Time Check-In': '04/05/2025 0930',
    '8. Leader’s Name': 'Mara Test',
    '9. Total Number of Personnel': '4',
    '10. Incident Contact Information': '555-0100',
    '11. Home Unit or Agency': 'Station 36',
    '12. Departure Point, Date and Time': 'Ridge 0600',
    '13. Method of Travel': 'AOV',
    '14. Incident Assignment': '',
    '15. Other Qualifications': 'EMT',
    '16. Data Provided to Resources Unit': '',
  };
  const list = await parseText(
    [Object.keys(cellByTitle), Object.values(cellByTitle)].map((cells) => cells.join('\t')).join('\n'),
  );
  expect(
    await parseWithAnswers(list, { headCount: 'with_subleader', dateOrder: 'month_first' }),
  ).toMatchObject([
    {
      org: 'Ridge County Fire',
      callsign: 'E-361',
      vehicles: [{ type: 'Engine' }],
      unit_type: 'Type 3 Engine',
      formation: 'ST 9110C',
      request_number: 'E-12.1',
      expected_at: '2025-04-05T09:30:00+02:00',
      contact_name: 'Mara Test',
      strength: { leaders: 0, subleaders: 1, crew: 3 },
      contact_phone: '555-0100',
      home_station: 'Station 36',
      notes: expect.stringMatching(/State: CA.*Qualifications: EMT/s),
    },
  ]);
});

test('a bare team code names no formation', async () => {
  const { units } = await parseText('Unit;ST or TF\nE-361;ST');
  expect(units).toMatchObject([{ formation: null, notes: 'ST or TF: ST' }]);
});
