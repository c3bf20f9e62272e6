import { AppError } from '../errors/app-error';
import { scaleProgress, scaleStepProgress, type ProgressOptions } from '../progress';
import type { Announcement } from './announcement-schema';
import { enforceFileSizeLimit, enforceImportLimit, isWorkbookName } from './import-limits';
import type { RowContext } from './parse-row';
import { createSheet, parseSheet, type RowError, type RowResult, type Sheet } from './parse-sheet';
import { decodeText, readDelimitedText, type TextEncoding } from './readers/read-delimited-text';
import { readWorkbook } from './readers/read-workbook';
import type { RawSheet } from './readers/sheet-rows';

export interface ParsedSheet extends Sheet {
  results: RowResult[];
}

export interface UnitList {
  units: Announcement[];
  /** Each row below the header that is neither empty nor a unit. */
  errors: (RowError & { sheetName: string; rowNumber: number })[];
  sheets: ParsedSheet[];
}

interface ParseOptions extends ProgressOptions, Partial<RowContext> {
  /** Of a text file without a byte order mark. Defaults to UTF-8. */
  encoding?: TextEncoding;
}

async function readSheets(
  bytes: Uint8Array,
  fileName: string,
  encoding: TextEncoding,
  progress: ProgressOptions,
): Promise<RawSheet[]> {
  enforceFileSizeLimit(fileName, bytes.length);
  if (/\.(xlsb?|ods|numbers|pdf|docx?|jpe?g|png|zip|brm)$/i.test(fileName)) {
    throw new AppError('import_format_unsupported', 'Unsupported file type; expected CSV or XLSX');
  }
  if (isWorkbookName(fileName)) return readWorkbook(bytes, progress);
  return [{ name: '', rows: await readDelimitedText(decodeText(bytes, encoding), progress) }];
}

function countDataRows({ rows, headerRowIndex }: Sheet): number {
  return rows.length - (headerRowIndex + 1);
}

/** Reads a CSV file, an XLSX workbook or pasted cells. Rejects with an `AppError` if the whole file is unusable. */
export async function parseUnitList(
  bytes: Uint8Array,
  fileName: string,
  { now = new Date(), language = 'de', encoding = 'utf-8', ...progress }: ParseOptions = {},
): Promise<UnitList> {
  const rawSheets = await readSheets(bytes, fileName, encoding, scaleProgress(progress, 0, 0.5));
  const sheets = rawSheets.map(createSheet).filter((sheet) => countDataRows(sheet) > 0);
  if (sheets.length === 0) throw new AppError('import_empty', 'File has no data rows');
  enforceImportLimit(
    'import_too_many_rows',
    sheets.reduce((sum, sheet) => sum + countDataRows(sheet), 0),
  );

  const list: UnitList = { units: [], errors: [], sheets: [] };
  for (const [index, sheet] of sheets.entries()) {
    const sheetProgress = scaleStepProgress(scaleProgress(progress, 0.5, 1), index, sheets.length);
    const results = await parseSheet(sheet, { now, language }, sheetProgress);
    list.sheets.push({ ...sheet, results });
    for (const result of results) {
      if (result.kind === 'unit') list.units.push(result.unit);
      if (result.kind === 'error')
        list.errors.push({ sheetName: sheet.name, rowNumber: result.rowNumber, ...result.error });
    }
  }
  return list;
}
