import {
  rangeRef,
  type CellStyle,
  type CellValue,
  type XlsxStreamRow,
  type XlsxStreamSheet,
} from 'hucre/xlsx';
import type { Language } from '../../domain/language';
import { toWallClockDate } from '../../domain/time/wall-clock';
import { workbookMessages } from '../../i18n/workbook-messages';
import type { ColumnFormat, DataColumn, DataValue } from '../tables/data-column';

/** Excel reports a file with a longer cell as damaged. */
const MAX_CELL_LENGTH = 32_767;
const TRUNCATION_MARKER = ' […]';

/** In characters. */
const COLUMN_WIDTHS: Record<ColumnFormat, number> = {
  text: 26,
  longText: 70,
  integer: 8,
  hours: 12,
  time: 17,
};
const FILTER_BUTTON_WIDTH = 5;

/** The indent separates text from a number in the column before it. */
const TEXT_ALIGNMENT = { horizontal: 'left', vertical: 'top', indent: 1 } as const;

export const HEADER_STYLE: CellStyle = {
  font: { bold: true },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { rgb: 'CFD3D6' } },
  alignment: TEXT_ALIGNMENT,
};

export function getCellStyle(format: ColumnFormat, language: Language): CellStyle {
  // "@" keeps a cell text when it is edited.
  const numberFormats = {
    text: '@',
    longText: undefined,
    integer: '0',
    hours: '#,##0.00',
    time: workbookMessages[language].timeFormat,
  };
  const isNumeric = format === 'integer' || format === 'hours';
  return { numFmt: numberFormats[format], alignment: isNumeric ? { vertical: 'top' } : TEXT_ALIGNMENT };
}

/** The writer never makes a formula of text, but it writes `#N/A` as an error, and Excel decodes `_x0041_` as `A`. */
function encodeText(text: string): string {
  const boundedText =
    text.length > MAX_CELL_LENGTH
      ? text.slice(0, MAX_CELL_LENGTH - TRUNCATION_MARKER.length) + TRUNCATION_MARKER
      : text;
  return boundedText
    .replace(/^#[A-Z/0_]+[!?]?$/, '$& ')
    .replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_')
    .replace(/[\ufffe\uffff]/g, '\ufffd')
    .replaceAll('\u00a0', ' ');
}

/** A spreadsheet has no time zones, so a time is the wall-clock time that was recorded, in whole minutes. */
export function toCellValue(value: DataValue, format?: ColumnFormat): CellValue {
  if (typeof value !== 'string') return typeof value === 'number' ? value : null;
  const date = format === 'time' ? toWallClockDate(value) : null;
  date?.setUTCSeconds(0);
  // An altered log can hold any text as a time.
  return date && !Number.isNaN(date.getTime()) ? date : encodeText(value) || null;
}

interface SheetDefinition<Item> {
  name: string;
  columns: readonly DataColumn<Item>[];
  pages: AsyncIterable<Item[]>;
  itemCount: number;
  /** Below the filtered range. */
  footerRows?: XlsxStreamRow[];
}

/** A table with a frozen header row and filters. */
export function createSheet<Item>(
  { name, columns, pages, itemCount, footerRows = [] }: SheetDefinition<Item>,
  language: Language,
): XlsxStreamSheet {
  async function* generateRows(): AsyncGenerator<XlsxStreamRow> {
    yield columns.map(([label]) => ({ value: label, style: HEADER_STYLE }));
    for await (const page of pages) {
      for (const item of page)
        yield columns.map(([, getValue, format]) => toCellValue(getValue(item), format));
    }
    yield* footerRows;
  }

  return {
    name,
    columns: columns.map(([label, , format = 'text']) => ({
      width: Math.max(COLUMN_WIDTHS[format], label.length + FILTER_BUTTON_WIDTH),
      style: getCellStyle(format, language),
    })),
    freezePane: { rows: 1 },
    autoFilter: { range: rangeRef(0, 0, itemCount, columns.length - 1) },
    rows: generateRows(),
  };
}
