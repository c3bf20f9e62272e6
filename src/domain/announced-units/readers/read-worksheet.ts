import { enforceImportLimit } from '../import-limits';
import { storeCell, type SheetRow } from './sheet-rows';
import { createValueCollector, formatCellValue, type WorkbookTables } from './workbook-values';
import type { XmlAttributes, XmlHandler } from './xml-archive';

function parseCellReference(reference = ''): { columnIndex: number; rowNumber: number } {
  const digitIndex = reference.search(/\d/);
  let columnNumber = 0;
  for (let index = 0; index < digitIndex; index++)
    columnNumber = 26 * columnNumber + parseInt(reference.charAt(index), 36) - 9;
  return { columnIndex: columnNumber - 1, rowNumber: Number(reference.slice(digitIndex)) };
}

/** Repeats the value of the merged cells `range` in each of its rows that has other content. */
function fillMergedCells(rows: SheetRow[], rowIndexByNumber: ReadonlyMap<number, number>, range = ''): void {
  const [startReference, endReference] = range.split(':');
  const { columnIndex, rowNumber } = parseCellReference(startReference);
  const endRowNumber = parseCellReference(endReference).rowNumber;
  const startIndex = rowIndexByNumber.get(rowNumber) ?? rows.length;
  const mergedRows = rows
    .slice(startIndex, startIndex + endRowNumber - rowNumber + 1)
    .filter((row) => row.rowNumber <= endRowNumber);
  const text = mergedRows[0]?.cells[columnIndex];
  if (!text || mergedRows.length < 2) return;
  for (const row of mergedRows) {
    storeCell(row.cells, columnIndex, text);
    (row.mergedColumnIndexes ??= []).push(columnIndex);
  }
}

/** Appends the worksheet's rows to `rows`, and calls `onRow` after each. A row or cell may omit its position. */
export function createWorksheetHandler(
  rows: SheetRow[],
  tables: WorkbookTables,
  onRow: () => void,
): XmlHandler {
  const rowIndexByNumber = new Map<number, number>();
  let row: SheetRow = { rowNumber: 0, cells: [] };
  let columnIndex = -1;
  let emptyRowCount = 0;
  let cellAttributes: XmlAttributes = {};
  const collectValue = createValueCollector('c', (value) =>
    storeCell(row.cells, columnIndex, formatCellValue(value, cellAttributes, tables)),
  );
  return {
    onOpenTag(name, attributes) {
      if (name === 'c') {
        columnIndex = attributes.r ? parseCellReference(attributes.r).columnIndex : columnIndex + 1;
        cellAttributes = attributes;
      } else if (name === 'row') {
        row = { rowNumber: Number(attributes.r ?? row.rowNumber + 1), cells: [] };
        columnIndex = -1;
      } else if (name === 'mergeCell') fillMergedCells(rows, rowIndexByNumber, attributes.ref);
    },
    onCloseTag(name, text) {
      collectValue(name, text);
      if (name !== 'row') return;
      if (row.cells.length === 0) return enforceImportLimit('import_too_many_empty_rows', ++emptyRowCount);
      rowIndexByNumber.set(row.rowNumber, rows.push(row) - 1);
      onRow();
    },
  };
}
