import { hasErrorCode } from '../../domain/errors/app-error';
import type { EntrySummary, LogSnapshot } from '../../domain/exports/log-snapshot';
import type { LogEntry } from '../../domain/logbook/readable-entry';
import { createTimeSlicer, type ProgressOptions } from '../../domain/progress';
import type { DatabaseReader } from '../database/schema';
import { readEntryPages, selectStoredEntries, type StoredEntry } from '../hash-chain/stored-entries';
import { toLogEntries } from '../logbook/to-log-entries';

/** After a page of entries fails to load, this many are read one by one. */
const SALVAGE_ENTRY_COUNT = 200;

/** For `catch`: an unreadable database page gives undefined, because a break must not block an export. */
export function ignoreCorruption(error: unknown): undefined {
  if (!hasErrorCode(error, 'database_corrupt')) throw error;
}

async function* readReadablePages(
  reader: DatabaseReader,
  deploymentId: string,
  lastSeq: number,
): AsyncGenerator<StoredEntry[]> {
  // An altered file can hold a `seq` below 1.
  let afterSeq = Number.MIN_SAFE_INTEGER;
  while (afterSeq < lastSeq) {
    try {
      for await (const page of readEntryPages(reader, deploymentId, afterSeq)) {
        yield page;
        afterSeq = page.at(-1)?.seq ?? afterSeq;
      }
      return;
    } catch (error) {
      ignoreCorruption(error);
    }
    for (let index = 0; index < SALVAGE_ENTRY_COUNT && afterSeq < lastSeq; index++) {
      afterSeq = Math.max(afterSeq, 0) + 1;
      const query = selectStoredEntries(reader, deploymentId).where('entry.seq', '=', afterSeq);
      yield (await query.execute().catch(ignoreCorruption)) ?? [];
    }
  }
}

/** Yields every readable entry up to `lastSeq` in non-empty pages, whether or not it verifies. */
export async function* readStoredEntries(
  reader: DatabaseReader,
  deploymentId: string,
  lastSeq: number,
  { onProgress, signal }: ProgressOptions,
): AsyncGenerator<StoredEntry[]> {
  const slicer = createTimeSlicer(signal);
  let entryCount = 0;
  for await (const page of readReadablePages(reader, deploymentId, lastSeq)) {
    const entries = page.filter(({ seq }) => seq <= lastSeq);
    if (entries.length > 0) yield entries;
    entryCount += entries.length;
    onProgress?.(entryCount / Math.max(entryCount, lastSeq, 1));
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
}

/** Yields the full text of `selection`, without links to corrections that follow the snapshot. */
export async function* readSelectedEntries(
  reader: DatabaseReader,
  { deploymentId, chain }: LogSnapshot,
  selection: readonly EntrySummary[],
  options: ProgressOptions,
): AsyncGenerator<LogEntry[]> {
  const selectedSeqs = new Set(selection.map(({ seq }) => seq));
  for await (const page of readStoredEntries(reader, deploymentId, chain.head.seq, options)) {
    const entries = await toLogEntries(
      reader,
      page.filter(({ seq }) => selectedSeqs.has(seq)),
    );
    for (const entry of entries) {
      entry.corrected_by_seqs = entry.corrected_by_seqs.filter((seq) => seq <= chain.head.seq);
    }
    if (entries.length > 0) yield entries;
  }
}
