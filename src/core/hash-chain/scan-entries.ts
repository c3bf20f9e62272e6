import { createTimeSlicer, type ProgressOptions } from '../../domain/progress';
import type { DatabaseReader } from '../database/schema';
import { getChainHead, readEntryPages, type StoredEntry } from './stored-entries';

interface EntryVisitor {
  visitEntry: (entry: StoredEntry) => Promise<void> | void;
  /** Runs after `visitEntry` has seen each entry of `page`. */
  finishPage?: (page: readonly StoredEntry[]) => Promise<void>;
}

/** Visits each entry of a log in order, in time slices and with progress. */
export async function scanEntries(
  reader: DatabaseReader,
  deploymentId: string,
  { onProgress, signal }: ProgressOptions,
  { visitEntry, finishPage }: EntryVisitor,
): Promise<void> {
  const slicer = createTimeSlicer(signal);
  const head = await getChainHead(reader, deploymentId);
  for await (const page of readEntryPages(reader, deploymentId)) {
    for (const entry of page) {
      await visitEntry(entry);
      if (slicer.isExpired()) await slicer.yieldToEventLoop();
    }
    await finishPage?.(page);
    onProgress?.(Math.min(1, (page.at(-1)?.seq ?? 0) / head.seq));
  }
}
