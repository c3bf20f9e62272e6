import { strToU8, zipSync } from 'fflate';

const RELATIONSHIPS_URI = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLES_XML = '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>';

type Sheet = string | unknown[][] | { rows: unknown[][]; mergedRanges: string[] };

function buildCell(value: unknown, reference: string) {
  if (value === null) return '';
  if (value instanceof Date)
    return `<c r="${reference}" s="1"><v>${value.getTime() / 86_400_000 + 25_569}</v></c>`;
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
  return `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function buildSheet(sheet: Sheet) {
  if (typeof sheet === 'string') return sheet;
  const { rows, mergedRanges } = Array.isArray(sheet) ? { rows: sheet, mergedRanges: [] } : sheet;
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((value, index) =>
      buildCell(value, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  const mergeElements = mergedRanges.map((range) => `<mergeCell ref="${range}"/>`);
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData><mergeCells>${mergeElements.join('')}</mergeCells></worksheet>`;
}

/**
 * A minimal XLSX file. A sheet is its rows, `{rows, mergedRanges}` or its XML. A cell is a string without XML markup, a
 * number, a `Date` or null.
 */
export function buildWorkbook(
  rowsBySheetName: Record<string, Sheet>,
  { sharedStrings = '', styles = STYLES_XML, properties = '' } = {},
) {
  const names = Object.keys(rowsBySheetName);
  const sheetElements = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="s${index}"/>`,
  );
  const relationships = [
    `<Relationship Id="styles" Type="${RELATIONSHIPS_URI}/styles" Target="styles.xml"/>`,
    `<Relationship Id="strings" Type="${RELATIONSHIPS_URI}/sharedStrings" Target="/xl/sharedStrings.xml"/>`,
    ...names.map(
      (_, index) =>
        `<Relationship Id="s${index}" Type="${RELATIONSHIPS_URI}/worksheet" Target="s${index}.xml"/>`,
    ),
  ];
  const files: [string, string][] = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATIONSHIPS_URI}">${properties}<sheets>${sheetElements.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relationships.join('')}</Relationships>`],
    ...Object.values(rowsBySheetName).map((sheet, index): [string, string] => [
      `xl/s${index}.xml`,
      buildSheet(sheet),
    ]),
    ['xl/styles.xml', styles],
    ['xl/sharedStrings.xml', `<sst>${sharedStrings}</sst>`],
  ];
  return Buffer.from(
    zipSync(Object.fromEntries(files.map(([path, xml]) => [path, strToU8(xml)])), { level: 1 }),
  );
}
