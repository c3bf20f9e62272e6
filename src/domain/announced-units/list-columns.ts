import type { Sheet } from './parse-sheet';

const MAX_EXAMPLE_LENGTH = 60;

export interface SheetColumn {
  index: number;
  header: string;
  /** The start of its first value. */
  example: string;
}

/** The columns that hold a value below the header. */
export function listColumns({ rows, headerRowIndex, headerCells }: Sheet): SheetColumn[] {
  const columns: SheetColumn[] = [];
  for (const { cells } of rows.slice(headerRowIndex + 1)) {
    cells.forEach((cell, index) => {
      if (cell)
        columns[index] ??= {
          index,
          header: headerCells[index] ?? '',
          example: cell.slice(0, MAX_EXAMPLE_LENGTH),
        };
    });
  }
  return columns.filter(Boolean);
}
