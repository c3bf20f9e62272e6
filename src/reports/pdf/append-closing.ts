import type { VNode } from 'preact';
import { countTableRows, isTable, type ReportBlock, type ReportTable, type TableRow } from './pdf-document';

async function* appendRow(rows: ReportTable['rows'], lastRow: TableRow): AsyncGenerator<TableRow> {
  yield* rows;
  yield lastRow;
}

/**
 * Adds `closing`, such as the signature lines, so that it never has a page to itself. Chromium moves no row to the next
 * page for an element after the table, so `closing` and the blocks after the last table become that table's last row.
 */
export function appendClosing(blocks: readonly ReportBlock[], closing: VNode): ReportBlock[] {
  const table = blocks.findLast(isTable);
  if (!table || countTableRows(table) === 0) return [...blocks, closing];
  const tableIndex = blocks.indexOf(table);
  const rows = appendRow(table.rows, {
    variant: 'closing',
    cells: [[...blocks.slice(tableIndex + 1), closing]],
  });
  return [...blocks.slice(0, tableIndex), { ...table, rows, rowCount: countTableRows(table) + 1 }];
}
