import { renderToString } from 'preact-render-to-string';
import type { TimeSlicer } from '../../domain/progress';
import { countTableRows, isTable, type ReportBlock } from './pdf-document';
import { renderTableHeading, renderTableRow, renderTableStart, TABLE_END_HTML } from './render-html';

// A print view needs about 200 kB of memory for each row.
const MAX_CHUNK_ROW_COUNT = 1000;
const MAX_CHUNK_LENGTH = 200_000;

export interface PrintChunk {
  bodyHtml: string;
  /** The fraction of the document's rows that this chunk and the earlier ones hold. */
  completedFraction: number;
}

/** Renders `blocks` lazily, as HTML bodies that are each small enough for one print call. */
export async function* splitIntoPrintChunks(
  blocks: readonly ReportBlock[],
  slicer: TimeSlicer,
): AsyncGenerator<PrintChunk> {
  const totalRowCount = blocks.filter(isTable).reduce((sum, table) => sum + countTableRows(table), 0);
  let completedRowCount = 0;
  let chunkRowCount = 0;
  let html = '';

  function takeChunk(): PrintChunk {
    const bodyHtml = html;
    completedRowCount += chunkRowCount;
    chunkRowCount = 0;
    html = '';
    return { bodyHtml, completedFraction: completedRowCount / Math.max(totalRowCount, completedRowCount, 1) };
  }

  function isChunkFull(): boolean {
    return chunkRowCount >= MAX_CHUNK_ROW_COUNT || html.length >= MAX_CHUNK_LENGTH;
  }

  for (const block of blocks) {
    // The row limit splits only between rows, so that a heading or the signature lines never start a chunk.
    if (html.length >= 2 * MAX_CHUNK_LENGTH) yield takeChunk();
    if (!isTable(block)) {
      html += renderToString(block);
      continue;
    }
    html += renderTableHeading(block) + renderTableStart(block);
    let isEmpty = true;
    for await (const row of block.rows) {
      if (!isEmpty && row.variant !== 'closing' && isChunkFull()) {
        html += TABLE_END_HTML;
        yield takeChunk();
        html = renderTableStart(block);
      }
      html += renderTableRow(block, row);
      chunkRowCount++;
      isEmpty = false;
      if (slicer.isExpired()) await slicer.yieldToEventLoop();
    }
    if (isEmpty && block.emptyText) html += renderTableRow(block, { cells: [block.emptyText] });
    html += TABLE_END_HTML;
  }
  yield takeChunk();
}
