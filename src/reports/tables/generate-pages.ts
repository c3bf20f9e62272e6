import { splitIntoChunks } from '../../domain/collections';
import { createTimeSlicer, type ProgressOptions } from '../../domain/progress';

const PAGE_SIZE = 50;

/** Yields `items` in non-empty pages, and lets the event loop run between them. */
export async function* generatePages<Item>(
  items: readonly Item[],
  { onProgress, signal }: ProgressOptions,
): AsyncGenerator<Item[]> {
  const slicer = createTimeSlicer(signal);
  const pages = splitIntoChunks(items, PAGE_SIZE);
  for (const [index, page] of pages.entries()) {
    yield page;
    onProgress?.((index + 1) / pages.length);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
}
