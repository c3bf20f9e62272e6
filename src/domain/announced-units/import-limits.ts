import { AppError } from '../errors/app-error';

const MIB = 1024 * 1024;
export const MAX_COLUMN_COUNT = 200;
/** Pictures and the logbook sheet of an exported workbook are never unpacked. */
const MAX_WORKBOOK_MIB = 40;

const IMPORT_LIMITS = {
  import_file_too_large: { max: 10, unit: 'MiB', scale: MIB },
  import_unpacked_too_large: { max: 50, unit: 'MiB unpacked', scale: MIB },
  import_too_many_rows: { max: 10_000, unit: 'rows', scale: 1 },
  // Admits the 65,536 formatted rows of a converted .xls worksheet.
  import_too_many_empty_rows: { max: 66_000, unit: 'empty row elements', scale: 1 },
  import_too_many_columns: { max: MAX_COLUMN_COUNT, unit: 'filled columns', scale: 1 },
};

/** Throws `code` if `size`, in bytes, rows or columns, exceeds its limit. */
export function enforceImportLimit(
  code: keyof typeof IMPORT_LIMITS,
  size: number,
  max = IMPORT_LIMITS[code].max,
): void {
  const { unit, scale } = IMPORT_LIMITS[code];
  if (size > max * scale)
    throw new AppError(code, `Import exceeds the limit of ${max} ${unit}`, { parameters: { max } });
}

export function isWorkbookName(fileName: string): boolean {
  return /\.xls[xm]$/i.test(fileName);
}

export function enforceFileSizeLimit(fileName: string, byteCount: number): void {
  enforceImportLimit(
    'import_file_too_large',
    byteCount,
    isWorkbookName(fileName) ? MAX_WORKBOOK_MIB : undefined,
  );
}
