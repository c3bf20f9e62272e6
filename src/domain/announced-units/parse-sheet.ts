import { toAppError, type ErrorDescriptor } from '../errors/app-error';
import { createTimeSlicer, type ProgressOptions } from '../progress';
import type { Announcement } from './announcement-schema';
import { COLUMN_FIELDS, type ColumnField } from './column-fields';
import { detectColumnMapping, findHeaderRowIndex } from './detect-columns';
import { parseRow, type RowContext, type SheetLayout } from './parse-row';
import type { RawSheet, SheetRow } from './readers/sheet-rows';
import { isHeadingOrTotal, resolveDittoMarks } from './row-structure';
import { findSheetQuestion, type SheetQuestion } from './sheet-questions';
import { isTeamSummary } from './team-summaries';

/** The optional fields whose text must follow a notation. */
const PARSED_FIELDS: readonly (ColumnField | null)[] = [
  'strength',
  'quantity',
  'expected_at',
  'available_until',
];

export interface Sheet extends RawSheet, SheetLayout {
  /** An index of `rows`; -1 if no header was found. */
  headerRowIndex: number;
  /** A row with an error that satisfies `canImportAsNote` becomes a unit with that text in its notes. */
  importsInvalidValuesAsNotes?: boolean;
}

export interface RowError extends ErrorDescriptor {
  field: ColumnField | null;
  /** Technical English; `formatError` gives the user text. */
  message: string;
}

/** The parse result of a non-empty row. */
export type RowResult = SheetRow &
  ({ kind: 'unit'; unit: Announcement } | { kind: 'error'; error: RowError } | { kind: 'title' | 'header' });

export function createSheet({ name, rows }: RawSheet): Sheet {
  const headerRowIndex = findHeaderRowIndex(rows);
  const headerCells = [...(rows[headerRowIndex]?.cells ?? [])];
  const dataRows = rows.slice(headerRowIndex + 1);
  // A cell beyond the header is a column without a title in a worksheet, and an unquoted separator in CSV.
  if (name && headerRowIndex >= 0) {
    for (const { cells } of dataRows) while (headerCells.length < cells.length) headerCells.push('');
  }
  return {
    name,
    rows,
    headerRowIndex,
    headerCells,
    mapping: detectColumnMapping(headerCells, dataRows),
    answers: {},
  };
}

/** False for an error that the answer to a `SheetQuestion` removes. */
export function canImportAsNote({ field, code }: RowError): boolean {
  return PARSED_FIELDS.includes(field) && !findSheetQuestion(code);
}

function findStructureError(
  cells: readonly string[],
  { headerCells, mapping }: Sheet,
): RowError['code'] | null {
  if (!mapping.some(Boolean)) return 'import_header_missing';
  if (isHeadingOrTotal(cells, mapping)) return 'import_not_a_unit';
  return cells.slice(headerCells.length || Infinity).some(Boolean) ? 'import_extra_cells' : null;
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

function createErrorResult({ rowNumber, cells }: SheetRow, code: RowError['code']): RowResult {
  return {
    rowNumber,
    cells,
    kind: 'error',
    error: { code, parameters: {}, field: null, message: `Invalid row: ${code}` },
  };
}

function classifyRow(row: SheetRow, sheet: Sheet, context: RowContext): RowResult {
  if (row.cells.every((cell, index) => cell === sheet.headerCells[index])) return { ...row, kind: 'header' };
  const code = findStructureError(row.cells, sheet);
  if (code) return createErrorResult(row, code);
  try {
    return { ...row, kind: 'unit', unit: parseRow(row, sheet, context) };
  } catch (cause) {
    const error = toRowError(cause);
    const isNote =
      sheet.importsInvalidValuesAsNotes && canImportAsNote(error) && sheet.mapping.includes(error.field);
    if (!isNote) return { ...row, kind: 'error', error };
    const mapping = sheet.mapping.map((field) => (field === error.field ? 'notes' : field));
    return classifyRow(row, { ...sheet, mapping }, context);
  }
}

function isDataRow(result: RowResult): boolean {
  return result.kind === 'unit' || (result.kind === 'error' && result.error.code !== 'import_not_a_unit');
}

/** One result for each row that is not empty. */
export async function parseSheet(
  sheet: Sheet,
  context: RowContext,
  { signal, onProgress }: ProgressOptions = {},
): Promise<RowResult[]> {
  const slicer = createTimeSlicer(signal);
  const results: RowResult[] = [];
  let previousCells: string[] = [];
  for (const [rowIndex, row] of sheet.rows.entries()) {
    const cells = resolveDittoMarks(row.cells, previousCells);
    const isTitle = rowIndex < sheet.headerRowIndex;
    const result: RowResult = isTitle
      ? { ...row, kind: 'title' }
      : classifyRow({ ...row, cells }, sheet, context);
    results.push(result);
    if (isDataRow(result)) previousCells = cells;
    if (!slicer.isExpired()) continue;
    onProgress?.(rowIndex / sheet.rows.length);
    await slicer.yieldToEventLoop();
  }
  for (const [rowIndex, result] of results.entries()) {
    if (isTeamSummary(results, rowIndex, sheet.mapping.indexOf('formation')))
      results[rowIndex] = createErrorResult(result, 'import_team_summary');
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return results;
}

export function findOpenQuestion(results: readonly RowResult[]): SheetQuestion | undefined {
  return results
    .map((result) => (result.kind === 'error' ? findSheetQuestion(result.error.code) : undefined))
    .find(Boolean);
}
