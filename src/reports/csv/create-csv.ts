import type { ExportContent } from '../../core/exports/run-export';
import { buildFileStem } from '../../domain/exports/file-name';
import type { ReportScope } from '../report-scope';
import type { DataColumn } from '../tables/data-column';
import { CSV_BYTE_ORDER_MARK, encodeCsvRows } from './encode-csv';

export function createCsv<Item>(
  scope: ReportScope,
  title: string,
  columns: readonly DataColumn<Item>[],
  pages: AsyncIterable<Item[]>,
): ExportContent {
  async function* generateChunks(): AsyncGenerator<Uint8Array> {
    yield CSV_BYTE_ORDER_MARK;
    yield encodeCsvRows([columns.map(([label]) => label)]);
    for await (const page of pages) {
      yield encodeCsvRows(page.map((item) => columns.map(([, getValue]) => getValue(item))));
    }
  }

  const { deployment, createdAt } = scope.snapshot;
  return { fileStem: buildFileStem(deployment.name, createdAt, title), chunks: generateChunks() };
}
