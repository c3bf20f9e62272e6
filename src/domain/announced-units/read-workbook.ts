import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { AppError } from '../errors/app-error';
import type { Rows } from './detect-columns';
import { enforceImportLimit } from './import-limits';

/** The reader inflates large entries in a `Worker`, which Hermes lacks, so it receives them uncompressed. */
function toUncompressedArchive(bytes: Uint8Array): Uint8Array {
  let unpackedSize = 0;
  const files = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      enforceImportLimit('import_unpacked_too_large', (unpackedSize += originalSize));
      return true;
    },
  });
  return zipSync(files, { level: 0 });
}

/** A date cell holds the displayed time as UTC. A time of day has the date 1899-12-30. */
function formatCell(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? '');
  const isoText = new Date(Math.round(value.getTime() / 1000) * 1000).toISOString();
  return isoText
    .replace(/^1899-.*T/, '')
    .replace('T', ' ')
    .replace(/(:00)?\.000Z$/, '');
}

export async function readWorkbook(bytes: Uint8Array): Promise<{ name: string; rows: Rows }[]> {
  try {
    const sheets = await readXlsxFile(toUncompressedArchive(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((cells) => cells.map(formatCell)),
    }));
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError('import_format_unsupported', 'File is not a readable XLSX workbook', { cause });
  }
}
