import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { buildWorkbook } from '../../../../test/support/build-workbook';
import { readDelimitedText } from './read-delimited-text';
import { readWorkbook } from './read-workbook';

const toSheetXml = (rowsXml) => `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`;
const readRows = async (sheet, options) =>
  (await readWorkbook(buildWorkbook({ Units: sheet }, options), {}))[0].rows;
const readCells = async (sheet, options) => (await readRows(sheet, options)).map(({ cells }) => cells);

test('CSV records and their row numbers do not depend on the chunk boundaries', async () => {
  const cell = fc.constantFrom(
    '',
    '',
    'a',
    'ä;😀',
    'a\nb\nc',
    'say "x"',
    'x'.repeat(5000),
    'y\n'.repeat(9000) + 'y',
  );
  const rowsArbitrary = fc.array(fc.tuple(cell, cell), { maxLength: 30 });
  await fc.assert(
    fc.asyncProperty(rowsArbitrary, fc.constantFrom('\n', '\r\n', '\r'), async (dataRows, newline) => {
      const rows = [['Callsign', 'Notes'], ...dataRows];
      const expectedRows = rows
        .map((cells, index) => ({ rowNumber: index + 1, cells }))
        .filter(({ cells }) => cells.some(Boolean));
      expect(await readDelimitedText(Papa.unparse(rows, { delimiter: ';', newline }), {})).toEqual(
        expectedRows,
      );
    }),
    { seed: 5, numRuns: 40 },
  );
});

test('blank CSV rows are counted and not stored', async () => {
  const blankRows = ';;;;\r\n'.repeat(100_000);
  const rows = await readDelimitedText(`${blankRows}Callsign;Plate\r\n${blankRows}A;B\r\n${blankRows}`, {});
  expect(rows).toEqual([
    { rowNumber: 100_001, cells: ['Callsign', 'Plate'] },
    { rowNumber: 200_002, cells: ['A', 'B'] },
  ]);
});

test('16,383 separators in a row and quoted blank rows shift no value and no row number', async () => {
  const padding = ';'.repeat(16_383);
  const rows = await readDelimitedText(
    `Callsign;Plate${padding}\n${'"";""\n'.repeat(9000)}"";B${padding}C`,
    {},
  );
  expect(rows.slice(1)).toEqual([{ rowNumber: 9002, cells: ['', 'B', ...Array(198).fill(''), 'C'] }]);
});

test('reads 65,536 empty row elements, and refuses more than 66,000', async () => {
  const buildSheet = (emptyRowCount) =>
    toSheetXml(`${'<row/>'.repeat(emptyRowCount)}<row><c><v>7</v></c></row>`);
  expect(await readCells(buildSheet(65_536))).toEqual([['7']]);
  await expect(readCells(buildSheet(66_001))).rejects.toMatchObject({ code: 'import_too_many_empty_rows' });
});

test('refuses a row with more than 200 values', async () => {
  await expect(readDelimitedText('x;'.repeat(201), {})).rejects.toMatchObject({
    code: 'import_too_many_columns',
  });
});

test('a cell in the last row and column allocates neither the rows nor the columns before it', async () => {
  const rows = await readRows(toSheetXml('<row r="1048576"><c r="XFD1048576"><v>7</v></c></row>'));
  expect(rows).toEqual([{ rowNumber: 1_048_576, cells: [...Array(200).fill(''), '7'] }]);
});

test('a merged cell fills each of its rows, and only its first column', async () => {
  const rows = [['Title'], ['DRK', 'A'], [null, 'B'], [], [null, 'C'], [null, 'D']];
  expect(await readCells({ rows, mergedRanges: ['A1:B1', 'A2:A5', 'C1:C1048576'] })).toEqual([
    ['Title'],
    ['DRK', 'A'],
    ['DRK', 'B'],
    ['DRK', 'C'],
    ['', 'D'],
  ]);
});

test('reads shared and rich text, formula results, prefixed elements and cells without a position', async () => {
  const sharedStrings =
    '<si><t/></si><si><r><t>K&#246;ln </t></r><r><t>&amp; Bonn_x000D_&#128658;</t></r><rPh><t>x</t></rPh></si>';
  const cells = [
    '<x:c t="s"><x:v>1</x:v></x:c><x:c/>',
    '<x:c t="str"><x:f>A1</x:f><x:v>1/8</x:v></x:c>',
    '<x:c><x:v>8.9999999999999982</x:v></x:c>',
  ];
  expect(await readCells(toSheetXml(`<x:row>${cells.join('')}</x:row>`), { sharedStrings })).toEqual([
    ['Köln & Bonn\n🚒', '', '1/8', '9'],
  ]);
});

test('applies number formats and the 1904 date system', async () => {
  const formats = ['[$-407]dd\\.mm\\.yyyy', '0&quot; Personen&quot;', '0000', '[h]:mm', 'General'];
  const styles = `<styleSheet>${formats.map((code, index) => `<numFmt numFmtId="${164 + index}" formatCode="${code}"/>`).join('')}
    <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
    <cellXfs>${formats.map((_, index) => `<xf numFmtId="${164 + index}"/>`).join('')}</cellXfs></styleSheet>`;
  const cells = [44268.5, 9, 30, 0.25, 12].map((value, index) => `<c s="${index}"><v>${value}</v></c>`);
  const options = { styles, properties: '<workbookPr date1904="1"/>' };
  expect(await readCells(toSheetXml(`<row>${cells.join('')}</row>`), options)).toEqual([
    ['2025-03-14 12:00', '9', '0030', '06:00', '12'],
  ]);
});

test('reads only the stays of the workbook that the app exports', async () => {
  const bytes = buildWorkbook({ Stays: [['A']], Hours: [['B']], Logbook: '<unclosed' });
  expect(await readWorkbook(bytes, {})).toMatchObject([{ name: 'Stays' }]);
});

test.each([
  ['a truncated archive', buildWorkbook({ Units: [['A']] }).subarray(0, -40)],
  ['a truncated worksheet', buildWorkbook({ Units: '<worksheet><sheetData><row><c><v>1</v></c></row>' })],
])('refuses %s', async (_, bytes) => {
  await expect(readWorkbook(bytes, {})).rejects.toMatchObject({ code: 'import_format_unsupported' });
});
