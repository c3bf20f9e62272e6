import { AppError } from '../errors/app-error';

const MIB = 1024 * 1024;
export const MAX_COLUMN_COUNT = 200;

const LIMITS = {
  import_file_too_large: { max: 10, unit: 'MiB', scale: MIB },
  import_unpacked_too_large: { max: 50, unit: 'MiB unpacked', scale: MIB },
  import_too_many_rows: { max: 10_000, unit: 'rows', scale: 1 },
  import_too_many_columns: { max: MAX_COLUMN_COUNT, unit: 'filled columns', scale: 1 },
} as const;

/** Throws `code` if `size`, in bytes, rows or columns, exceeds its limit. */
export function enforceImportLimit(code: keyof typeof LIMITS, size: number): void {
  const { max, unit, scale } = LIMITS[code];
  if (size > max * scale)
    throw new AppError(code, `Import exceeds the limit of ${max} ${unit}`, { parameters: { max } });
}
