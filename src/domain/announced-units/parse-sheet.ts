import { toAppError, type ErrorDescriptor } from '../errors/app-error';
import { normalizeText } from '../input/text';
import { createTimeSlicer, type ProgressOptions } from '../progress';
import type { Announcement } from './announcement-schema';
import { COLUMN_FIELDS, type ColumnField } from './column-fields';
import { detectColumnMapping, findHeaderRowIndex, type ColumnMapping, type Rows } from './detect-columns';
import { parseRow } from './parse-row';
import { isHeadingOrTotal, resolveDittoMarks } from './row-structure';

/** The optional fields whose text must follow a notation. */
export const PARSED_FIELDS: readonly (ColumnField | null)[] = ['strength', 'quantity', 'expected_at'];

export interface Sheet {
  /** Empty for CSV and pasted cells. */
  name: string;
  rows: Rows;
  /** -1 if no header was found. */
  headerRowIndex: number;
  mapping: ColumnMapping;
  /** A row with an unreadable value in one of `PARSED_FIELDS` becomes a unit with that text in its notes. */
  keepsInvalidValuesAsNotes?: boolean;
}

export interface RowError extends ErrorDescriptor {
  field: ColumnField | null;
  /** Technical English; `formatError` gives the user text. */
  message: string;
}

/** What became of a row that is not empty. `rowNumber` starts at 1, as in the spreadsheet. */
export type RowResult = { rowNumber: number } & (
  { kind: 'unit'; unit: Announcement } | { kind: 'error'; error: RowError } | { kind: 'title' | 'header' }
);

export function createSheet(name: string, untrimmedRows: Rows): Sheet {
  const rows = untrimmedRows.map((cells) =>
    cells.map((cell) => normalizeText(cell.replaceAll('\u001a', ''))),
  );
  const headerRowIndex = findHeaderRowIndex(rows);
  return {
    name,
    rows,
    headerRowIndex,
    mapping: detectColumnMapping(rows[headerRowIndex] ?? [], rows.slice(headerRowIndex + 1)),
  };
}

function findStructureError(
  cells: readonly string[],
  { rows, headerRowIndex, mapping }: Sheet,
): RowError['code'] | null {
  if (!mapping.some(Boolean)) return 'import_header_missing';
  if (isHeadingOrTotal(cells, mapping)) return 'import_not_a_unit';
  return cells.slice(rows[headerRowIndex]?.length ?? Infinity).some(Boolean) ? 'import_extra_cells' : null;
}

function toRowError(cause: unknown): RowError {
  const error = toAppError(cause);
  const [path, { code, parameters }] = Object.entries(error.fields ?? {})[0] ?? ['', error];
  const fieldName = path.replace(/^vehicles.*plate$/, 'plate').replace(/^vehicles.*/, 'vehicle');
  return {
    code,
    parameters,
    field: COLUMN_FIELDS.find((field) => field === fieldName) ?? null,
    message: error.message,
  };
}

function classifyRow(cells: readonly string[], rowIndex: number, sheet: Sheet, now: Date): RowResult {
  const rowNumber = rowIndex + 1;
  const headerCells = sheet.rows[sheet.headerRowIndex] ?? [];
  if (rowIndex < sheet.headerRowIndex) return { rowNumber, kind: 'title' };
  if (cells.every((cell, index) => cell === headerCells[index])) return { rowNumber, kind: 'header' };
  const code = findStructureError(cells, sheet);
  if (code)
    return {
      rowNumber,
      kind: 'error',
      error: { code, parameters: {}, field: null, message: `Invalid row: ${code}` },
    };
  try {
    return { rowNumber, kind: 'unit', unit: parseRow(cells, sheet.mapping, headerCells, now) };
  } catch (cause) {
    const error = toRowError(cause);
    const isNote =
      sheet.keepsInvalidValuesAsNotes &&
      PARSED_FIELDS.includes(error.field) &&
      sheet.mapping.includes(error.field);
    if (!isNote) return { rowNumber, kind: 'error', error };
    const mapping = sheet.mapping.map((field) => (field === error.field ? 'notes' : field));
    return classifyRow(cells, rowIndex, { ...sheet, mapping }, now);
  }
}

function isDataRow(result: RowResult): boolean {
  return result.kind === 'unit' || (result.kind === 'error' && result.error.code !== 'import_not_a_unit');
}

/** One result for each row that is not empty. */
export async function parseSheet(
  sheet: Sheet,
  now: Date,
  { signal, onProgress }: ProgressOptions = {},
): Promise<RowResult[]> {
  const slicer = createTimeSlicer(signal);
  const results: RowResult[] = [];
  let previousCells: string[] = [];
  for (const [rowIndex, cells] of sheet.rows.entries()) {
    if (!cells.some(Boolean)) continue;
    const resolvedCells = resolveDittoMarks(cells, previousCells);
    const result = classifyRow(resolvedCells, rowIndex, sheet, now);
    results.push(result);
    if (isDataRow(result)) previousCells = resolvedCells;
    if (!slicer.isExpired()) continue;
    onProgress?.(rowIndex / sheet.rows.length);
    await slicer.yieldToEventLoop();
  }
  return results;
}
