import { ROW_LEVELS, type BoardRow } from './board-row';

// Lengths are in multiples of the font size. wall-screen.css has the same row height.
const ROW_HEIGHT = 1.375;
const PREFERRED_COLUMN_WIDTH = 22;
const PAGED_COLUMN_WIDTH = 20;
const MIN_COLUMN_WIDTH = 15;
const MAX_FONT_SCALE = 1.75;
/** Where the space allows, a section starts a new column once this part of the previous one is filled. */
const MIN_COLUMN_FILL_RATIO = 0.25;
/** Two repeated headings and an item. */
const MIN_ROW_COUNT = 3;

export interface BoardArea {
  width: number;
  height: number;
  minFontSize: number;
}

export interface BoardLayout {
  fontSize: number;
  columnCount: number;
  /** Each run of `columnCount` columns is a page. */
  columns: BoardRow[][];
}

/** Keeps each heading with the row below it, and starts each column with the headings that apply. */
function splitIntoColumns(
  rows: readonly BoardRow[],
  rowCount: number,
  breaksAtSections: boolean,
): BoardRow[][] {
  const columns: BoardRow[][] = [];
  let ancestors: BoardRow[] = [];
  for (const [index, row] of rows.entries()) {
    ancestors = ancestors.filter(({ level }) => level < row.level);
    let runLength = 1;
    while ((rows[index + runLength]?.level ?? 0) > (rows[index + runLength - 1]?.level ?? 0)) runLength++;
    const column = columns.at(-1);
    const isForcedBreak =
      breaksAtSections &&
      row.level === ROW_LEVELS.section &&
      (column?.length ?? 0) >= rowCount * MIN_COLUMN_FILL_RATIO;
    if (column && !isForcedBreak && column.length + runLength <= rowCount) column.push(row);
    else columns.push([...ancestors.map(({ level, name }) => ({ level, name, isContinuation: true })), row]);
    ancestors.push(row);
  }
  return columns;
}

/**
 * The largest font with which `rows` fit on one page. At `minFontSize` the columns become narrower, then the optional
 * rows are omitted, and only then are there several pages.
 */
export function fitBoard(rows: readonly BoardRow[], { width, height, minFontSize }: BoardArea): BoardLayout {
  const countColumns = (fontSize: number, columnWidth: number): number =>
    Math.max(1, Math.floor(width / (fontSize * columnWidth)));
  const isSinglePage = ({ columns, columnCount }: BoardLayout): boolean => columns.length <= columnCount;

  function buildLayout(layoutRows: readonly BoardRow[], fontSize: number, columnCount: number): BoardLayout {
    const rowCount = Math.max(MIN_ROW_COUNT, Math.floor(height / (fontSize * ROW_HEIGHT)));
    const alignedLayout = { fontSize, columnCount, columns: splitIntoColumns(layoutRows, rowCount, true) };
    return isSinglePage(alignedLayout)
      ? alignedLayout
      : { ...alignedLayout, columns: splitIntoColumns(layoutRows, rowCount, false) };
  }

  for (let fontSize = Math.floor(minFontSize * MAX_FONT_SCALE); fontSize > minFontSize; fontSize--) {
    const layout = buildLayout(rows, fontSize, countColumns(fontSize, PREFERRED_COLUMN_WIDTH));
    if (isSinglePage(layout)) return layout;
  }
  const maxColumnCount = countColumns(minFontSize, MIN_COLUMN_WIDTH);
  for (const layoutRows of [rows, rows.filter(({ isOptional }) => !isOptional)]) {
    for (
      let columnCount = countColumns(minFontSize, PREFERRED_COLUMN_WIDTH);
      columnCount <= maxColumnCount;
      columnCount++
    ) {
      const layout = buildLayout(layoutRows, minFontSize, columnCount);
      if (isSinglePage(layout)) return layout;
    }
  }
  return buildLayout(rows, minFontSize, countColumns(minFontSize, PAGED_COLUMN_WIDTH));
}
