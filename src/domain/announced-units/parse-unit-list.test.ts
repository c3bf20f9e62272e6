import fc from 'fast-check';
import { zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { buildWorkbook } from '../../../test/support/build-workbook';
import { parseSheet } from './parse-sheet';
import { parseUnitList } from './parse-unit-list';

const NOW = new Date('2025-03-14T12:00:00+01:00');
const HEADER = ['Funkrufname', 'Organisation', 'Fahrzeug', 'Kennzeichen', 'Stärke'];
const ROWS = [
  ['Florian Köln 1/46', 'Feuerwehr', 'LF 20', 'K-FW 46', '1/2/6'],
  ['Heros 22/51', 'THW', 'GKW, Anh NEA', 'THW-1, THW-2', ''],
];
const EXPECTED_UNITS = [
  {
    callsign: 'Florian Köln 1/46',
    org: 'Feuerwehr',
    vehicles: [{ type: 'LF 20', plate: 'K-FW 46', is_trailer: false }],
    strength: { leaders: 1, subleaders: 2, crew: 6 },
  },
  {
    callsign: 'Heros 22/51',
    org: 'THW',
    vehicles: [
      { type: 'GKW', plate: 'THW-1', is_trailer: false },
      { type: 'Anh NEA', plate: 'THW-2', is_trailer: true },
    ],
    strength: null,
  },
];

const toCsv = (rows, options = {}) => Papa.unparse(rows, { delimiter: ';', ...options });
const parseText = (text) => parseUnitList(Buffer.from(text), 'units.csv', { now: NOW });
const parseWorkbook = (sheets) => parseUnitList(buildWorkbook(sheets), 'Units.XLSX', { now: NOW });
const CLEAN_CSV = toCsv([HEADER, ...ROWS]);

test.each([
  ...[';', ',', '\t', '|'].map((delimiter) => [
    `the separator ${JSON.stringify(delimiter)}`,
    toCsv([HEADER, ...ROWS], { delimiter }),
  ]),
  ['a byte order mark', `\ufeff${CLEAN_CSV}`],
  ['UTF-16LE', Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le').swap16()],
  ['titles', `sep=;\nKräfte, Stand 14.03., 12 Uhr\nOrganisation;Landkreis\n\n${CLEAN_CSV}`],
  ['empty rows', toCsv([[], HEADER, ['', '', ''], ROWS[0], [' '], ROWS[1], []])],
  ['upper case headers', toCsv([HEADER.map((cell) => cell.toUpperCase()), ...ROWS])],
  ['English headers', toCsv([['call_sign', 'Agency', 'Vehicle Type', 'License plate', 'Crew'], ...ROWS])],
  ['explained headers', CLEAN_CSV.replace('Stärke', 'Staerke (F/UF/M)')],
  ['reversed columns', toCsv([HEADER, ...ROWS].map((cells) => cells.toReversed()))],
  ['a repeated header', toCsv([HEADER, ROWS[0], HEADER, ROWS[1]])],
  ['spaces and decomposed umlauts', CLEAN_CSV.replaceAll(';', '\u00a0; ').normalize('NFD')],
])('reads a list with %s', async (_, text) => {
  expect(await parseText(text)).toMatchObject({ units: EXPECTED_UNITS, errors: [] });
});

test('reads each worksheet and reports one without a header', async () => {
  const sheets = {
    North: [['Title'], [], HEADER, ROWS[0]],
    Empty: [],
    South: [HEADER, ROWS[1]],
    Other: [['x']],
  };
  expect(await parseWorkbook(sheets)).toMatchObject({
    units: EXPECTED_UNITS,
    errors: [{ sheetName: 'Other', rowNumber: 1, code: 'import_header_missing' }],
  });
});

test('names a strength that became a date, and keeps it as a note on request', async () => {
  const expected = {
    errors: [{ rowNumber: 2, field: 'strength', code: 'strength_is_date' }],
    units: EXPECTED_UNITS,
  };
  const buildRows = (strength) => [HEADER, ['Florian 2', '', '', '', strength], ...ROWS];
  expect(await parseWorkbook({ Units: buildRows(new Date('2006-02-01')) })).toMatchObject(expected);
  const list = await parseText(toCsv(buildRows('01.02.2006')));
  expect(list).toMatchObject(expected);

  const [, ...results] = await parseSheet(
    { ...list.sheets[0], importsInvalidValuesAsNotes: true },
    { now: NOW, language: 'de' },
  );
  expect(results.map(({ unit }) => unit)).toMatchObject([
    { strength: null, notes: 'Stärke: 01.02.2006' },
    ...EXPECTED_UNITS,
  ]);
});

test('checks rank columns against their total', async () => {
  const { units, errors } = await parseText(
    'Einheit;F;UF;M;Gesamt\nA;1;8;9;\nB;-;1;8,0;9\nC;1;1;7;8\nD;?;1;7;\nSumme;2;11;31;44',
  );
  expect(units.map(({ strength }) => Object.values(strength))).toEqual([
    [1, 8, 9],
    [0, 1, 8],
  ]);
  expect(errors.map(({ code }) => code)).toEqual([
    'strength_total_mismatch',
    'integer_required',
    'import_not_a_unit',
  ]);
});

test('reads arrival times as local times, and a recent one as late', async () => {
  const times = ['11:30', '2:00', new Date('2025-03-16T08:15Z'), new Date('1899-12-30T14:10Z')];
  const { units } = await parseWorkbook({ Units: [['Unit', 'ETA'], ...times.map((time) => [120, time])] });
  expect(units.map(({ expected_at }) => expected_at)).toEqual(
    ['14T11:30', '15T02:00', '16T08:15', '14T14:10'].map((time) => `2025-03-${time}:00+01:00`),
  );
});

test.each([
  ['Callsign,Plate\nFlorian 1,LF 20,ABC123', { code: 'import_extra_cells', rowNumber: 2 }],
  [`Callsign,Plate\nFlorian 1,${'A'.repeat(201)}`, { code: 'text_too_long', field: 'plate' }],
  ['Callsign,Notes\n,late', { code: 'announced_unit_unnamed' }],
  ['Callsign,Strength\nFlorian 1,9', { code: 'strength_total_only' }],
  ['Callsign,Plate\nStand: 14.03.', { code: 'import_not_a_unit' }],
  ['Callsign,Plate\n=====', { code: 'import_not_a_unit' }],
  ['Florian 1\tABC123', { code: 'import_header_missing', rowNumber: 1 }],
])('reports the row of %j', async (text, error) => {
  expect(await parseText(text)).toMatchObject({ units: [], errors: [error] });
});

function buildOversizedWorkbook() {
  const bytes = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(60_000) }));
  // The uncompressed size in the central directory header.
  bytes.writeUInt32LE(51 * 2 ** 20, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

test.each([
  ['import_not_utf8', 'a.csv', Buffer.from(CLEAN_CSV, 'latin1')],
  ['import_not_utf8', 'a.txt', Buffer.from(CLEAN_CSV, 'utf16le')],
  ['import_quote_unclosed', 'a.csv', Buffer.from('Callsign,Notes\nA,"open\nB,x')],
  ['import_empty', 'a.csv', Buffer.from(toCsv([HEADER]))],
  ['import_format_unsupported', 'a.xls', Buffer.of(0xd0, 0xcf)],
  ['import_format_unsupported', 'a.xlsx', Buffer.from(CLEAN_CSV)],
  ['import_file_too_large', 'a.csv', Buffer.alloc(10 * 2 ** 20 + 1)],
  ['import_format_unsupported', 'a.xlsx', Buffer.alloc(10 * 2 ** 20 + 1)],
  ['import_file_too_large', 'a.xlsx', Buffer.alloc(40 * 2 ** 20 + 1)],
  ['import_unpacked_too_large', 'a.xlsx', buildOversizedWorkbook()],
  ['import_too_many_rows', 'a.csv', Buffer.from(`Callsign${'\nA'.repeat(10_001)}`)],
])('rejects with %s for %s', async (code, fileName, bytes) => {
  await expect(parseUnitList(bytes, fileName)).rejects.toMatchObject({ name: 'AppError', code });
});

test('a named day counts from the date of the import, also early in the morning', async () => {
  const bytes = Buffer.from('Unit;ETA\nA;heute 08:00\nB;morgen 08:00\nC;23:00');
  const { units } = await parseUnitList(bytes, 'units.csv', { now: new Date('2025-03-14T03:00:00+01:00') });
  expect(units.map(({ expected_at }) => expected_at)).toEqual(
    ['14T08:00', '15T08:00', '13T23:00'].map((time) => `2025-03-${time}:00+01:00`),
  );
});

test('splits two plates at a slash', async () => {
  const { units } = await parseText('Unit;Plate\nA;AW-1/AW-2');
  expect(units[0].vehicles).toMatchObject([{ plate: 'AW-1' }, { plate: 'AW-2' }]);
});

test('reads a workbook of 10,000 rows', async () => {
  const rows = Array.from({ length: 10_000 }, (_, index) => [`Florian ${index}`]);
  expect((await parseWorkbook({ Units: [['Callsign'], ...rows] })).units).toHaveLength(10_000);
});

test('every row with content becomes a unit or an error', async () => {
  const cell = fc.oneof(fc.constantFrom('', '-', '1/8', '9', 'a\nb'), fc.string());
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(cell, { maxLength: 6 })), async (rows) => {
      const { units, errors } = await parseText(toCsv([HEADER, ROWS[0], ...rows]));
      expect(units.length + errors.length).toBe(1 + rows.filter((cells) => cells.join('').trim()).length);
      expect(errors.map(({ code }) => code)).not.toContain('unexpected');
    }),
    { seed: 3, numRuns: 150 },
  );
});
