import { normalizeText } from '../../input/text';
import { enforceImportLimit, MAX_COLUMN_COUNT } from '../import-limits';

export const HEADER_SEARCH_ROW_COUNT = 100;

/** Empty rows are not stored, so memory does not depend on the last row number. */
export interface SheetRow {
  /** Starts at 1, as in the spreadsheet. */
  rowNumber: number;
  cells: string[];
  /** The columns in which this row shares a merged cell with another row. */
  mergedColumnIndexes?: number[];
}

export interface RawSheet {
  /** Empty for CSV and pasted cells. */
  name: string;
  rows: readonly SheetRow[];
}

/** U+001A ends the text files of some older programs. */
export function normalizeCell(text: string): string {
  return normalizeText(text.replaceAll('\u001a', ''));
}

/** Stores a cell that is not blank. Beyond `MAX_COLUMN_COUNT`, the gaps between cells are closed. */
export function storeCell(cells: string[], columnIndex: number, rawText: string): void {
  const text = rawText && normalizeCell(rawText);
  if (!text) return;
  while (cells.length < Math.min(columnIndex, MAX_COLUMN_COUNT)) cells.push('');
  cells[Math.min(columnIndex, cells.length)] = text;
  if (cells.length > MAX_COLUMN_COUNT)
    enforceImportLimit('import_too_many_columns', cells.filter(Boolean).length);
}

/** Stops a reader early. The exact limit applies once the titles and headers are known. */
export function enforceReadRowLimit(rowCount: number): void {
  enforceImportLimit('import_too_many_rows', rowCount - HEADER_SEARCH_ROW_COUNT);
}
