import { formatSerialDate, type DateSystem } from './serial-date';
import type { XmlAttributes, XmlHandler } from './xml-archive';

/** The tables that a worksheet's cells refer to by index. */
export interface WorkbookTables {
  sharedStrings: string[];
  /** The number format of each cell style, without its literal text. */
  formatCodes: string[];
  dateSystem: DateSystem;
}

/** The built-in date and time formats of ECMA-376, §18.8.30. */
const DATE_FORMAT_IDS = [14, 15, 16, 17, 18, 19, 20, 21, 22, 45, 46, 47];
const SIGNIFICANT_DIGIT_COUNT = 15;

/** Calls `onValue` for each `elementName` with its value or its joined text runs. Phonetic runs are omitted. */
export function createValueCollector(
  elementName: string,
  onValue: (value: string) => void,
): NonNullable<XmlHandler['onCloseTag']> {
  let runs: string[] = [];
  return (name, text) => {
    if (name === 't' || name === 'v') runs.push(text);
    else if (name === 'rPh') runs.pop();
    else if (name === elementName) {
      onValue(
        runs.join('').replace(/_x([\dA-F]{4})_/gi, (_, code) => String.fromCharCode(parseInt(code, 16))),
      );
      runs = [];
    }
  };
}

export function createSharedStringsHandler({ sharedStrings }: WorkbookTables): XmlHandler {
  return { onCloseTag: createValueCollector('si', (value) => sharedStrings.push(value)) };
}

export function createStylesHandler({ formatCodes }: WorkbookTables): XmlHandler {
  const codeById = new Map(DATE_FORMAT_IDS.map((id) => [String(id), 'yyyy-mm-dd hh:mm']));
  let isInCellStyles = false;
  return {
    onOpenTag(name, { numFmtId = '', formatCode = '' }) {
      if (name === 'numFmt') codeById.set(numFmtId, formatCode.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, ''));
      else if (name === 'cellXfs') isInCellStyles = true;
      else if (name === 'xf' && isInCellStyles) formatCodes.push(codeById.get(numFmtId) ?? '');
    },
    onCloseTag(name) {
      if (name === 'cellXfs') isInCellStyles = false;
    },
  };
}

export function formatCellValue(
  value: string,
  { t: cellType = 'n', s: styleIndex = '0' }: XmlAttributes,
  tables: WorkbookTables,
): string {
  if (!value) return '';
  if (cellType === 's') return tables.sharedStrings[Number(value)] ?? '';
  if (cellType === 'b') return String(value === '1');
  if (cellType !== 'n') return value;
  const formatCode = tables.formatCodes[Number(styleIndex)] ?? '';
  if (/[dmyhs]/i.test(formatCode)) return formatSerialDate(Number(value), tables.dateSystem);
  const numberText = String(Number(Number(value).toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  // A format of zeros shows leading zeros, as in the time 0030.
  return /^0+$/.test(formatCode) ? numberText.padStart(formatCode.length, '0') : numberText;
}
