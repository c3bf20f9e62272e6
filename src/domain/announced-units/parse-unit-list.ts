import { AppError } from '../errors/app-error';
import { scaleStepProgress, type ProgressOptions } from '../progress';
import type { Announcement } from './announcement-schema';
import { enforceImportLimit } from './import-limits';
import { createSheet, parseSheet, type RowError, type RowResult, type Sheet } from './parse-sheet';
import { decodeText, readDelimitedText } from './read-delimited-text';
import { readWorkbook } from './read-workbook';

export interface ParsedSheet extends Sheet {
  results: RowResult[];
}

export interface UnitList {
  units: Announcement[];
  /** Each row below the header that is neither empty nor a unit. */
  errors: (RowError & { sheetName: string; rowNumber: number })[];
  sheets: ParsedSheet[];
}

interface ParseOptions extends ProgressOptions {
  /** Completes arrival times that have no date. */
  now?: Date;
}

async function readSheets(bytes: Uint8Array, fileName: string): Promise<Sheet[]> {
  enforceImportLimit('import_file_too_large', bytes.length);
  if (/\.(xlsb?|ods|numbers|pdf|docx?|jpe?g|png|zip|brm)$/i.test(fileName)) {
    throw new AppError('import_format_unsupported', 'Unsupported file type; expected CSV or XLSX');
  }
  if (!/\.xls[xm]$/i.test(fileName)) return [createSheet('', readDelimitedText(decodeText(bytes)))];
  return (await readWorkbook(bytes)).map(({ name, rows }) => createSheet(name, rows));
}

function countDataRows({ rows, headerRowIndex }: Sheet): number {
  return rows.slice(headerRowIndex + 1).filter((cells) => cells.some(Boolean)).length;
}

/** Reads a CSV file, an XLSX workbook or pasted cells. Rejects with an `AppError` if the whole file is unusable. */
export async function parseUnitList(
  bytes: Uint8Array,
  fileName: string,
  { now = new Date(), ...progress }: ParseOptions = {},
): Promise<UnitList> {
  const sheets = (await readSheets(bytes, fileName)).filter((sheet) => countDataRows(sheet) > 0);
  if (sheets.length === 0) throw new AppError('import_empty', 'File has no data rows');
  enforceImportLimit(
    'import_too_many_rows',
    sheets.reduce((sum, sheet) => sum + countDataRows(sheet), 0),
  );

  const list: UnitList = { units: [], errors: [], sheets: [] };
  for (const [index, sheet] of sheets.entries()) {
    const results = await parseSheet(sheet, now, scaleStepProgress(progress, index, sheets.length));
    list.sheets.push({ ...sheet, results });
    for (const result of results) {
      if (result.kind === 'unit') list.units.push(result.unit);
      if (result.kind === 'error')
        list.errors.push({ sheetName: sheet.name, rowNumber: result.rowNumber, ...result.error });
    }
  }
  return list;
}
