import { createTimeSlicer, type ProgressOptions } from '../../domain/progress';
import type { DatabaseReader } from '../database/schema';
import { getChainHead, readEntryPages, type EntryColumn, type PartialEntry } from './stored-entries';

interface EntryVisitor<Column extends EntryColumn> {
  /** Reading a column costs more than most visitors spend on it. */
  columns: readonly Column[];
  visitEntry: (entry: PartialEntry<Column>) => void;
  /** Runs after `visitEntry` has seen each entry of `page`. */
  finishPage?: (page: readonly PartialEntry<Column>[]) => Promise<void>;
}

/** Visits each entry of a log in order, in time slices and with progress. */
export async function scanEntries<Column extends EntryColumn>(
  reader: DatabaseReader,
  deploymentId: string,
  { onProgress, signal }: ProgressOptions,
  { columns, visitEntry, finishPage }: EntryVisitor<Column>,
): Promise<void> {
  const slicer = createTimeSlicer(signal);
  const head = await getChainHead(reader, deploymentId);
  for await (const page of readEntryPages(reader, deploymentId, 0, columns)) {
    for (const entry of page) {
      visitEntry(entry);
      if (slicer.isExpired()) await slicer.yieldToEventLoop();
    }
    await finishPage?.(page);
    onProgress?.(Math.min(1, (page.at(-1)?.seq ?? 0) / head.seq));
  }
}
