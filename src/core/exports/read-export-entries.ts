import type { EntrySummary, LogSnapshot } from '../../domain/exports/log-snapshot';
import type { LogEntry } from '../../domain/logbook/readable-entry';
import { createTimeSlicer, type ProgressOptions } from '../../domain/progress';
import type { DatabaseReader } from '../database/schema';
import { recoverEntryPages } from '../hash-chain/recover-entries';
import type { EntryColumn, PartialEntry } from '../hash-chain/stored-entries';
import { toLogEntry, type CorrectionLink } from '../logbook/to-log-entry';

/** Yields every readable entry up to `lastSeq` in non-empty pages, whether or not it verifies. */
export async function* readStoredEntries<Column extends EntryColumn = EntryColumn>(
  reader: DatabaseReader,
  deploymentId: string,
  lastSeq: number,
  { onProgress, signal }: ProgressOptions,
  columns?: readonly Column[],
): AsyncGenerator<PartialEntry<Column>[]> {
  const slicer = createTimeSlicer(signal);
  let entryCount = 0;
  // An altered file can hold a `seq` below 1.
  for await (const page of recoverEntryPages(
    reader,
    deploymentId,
    lastSeq,
    Number.MIN_SAFE_INTEGER,
    columns,
  )) {
    const entries = page.filter(({ seq }) => seq <= lastSeq);
    if (entries.length > 0) yield entries;
    entryCount += entries.length;
    onProgress?.(entryCount / Math.max(entryCount, lastSeq, 1));
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
}

/** The links of each entry, from the snapshot: a query could hit an unreadable page or find later corrections. */
function groupLinksBySeq(entries: readonly EntrySummary[]): Map<number, CorrectionLink[]> {
  const seqById = new Map(entries.map(({ id, seq }) => [id, seq]));
  const linksBySeq = new Map<number, CorrectionLink[]>();
  for (const { seq: correctionSeq, corrects_id } of entries) {
    const originalSeq = corrects_id === null ? undefined : seqById.get(corrects_id);
    if (originalSeq === undefined) continue;
    for (const seq of [originalSeq, correctionSeq])
      linksBySeq.set(seq, [...(linksBySeq.get(seq) ?? []), { originalSeq, correctionSeq }]);
  }
  return linksBySeq;
}

/** Yields the full text of `selection` in non-empty pages. */
export async function* readSelectedEntries(
  reader: DatabaseReader,
  snapshot: LogSnapshot,
  selection: readonly EntrySummary[],
  options: ProgressOptions,
): AsyncGenerator<LogEntry[]> {
  const { deploymentId, chain } = snapshot;
  const selectedSeqs = new Set(selection.map(({ seq }) => seq));
  const linksBySeq = groupLinksBySeq(snapshot.entries);
  for await (const page of readStoredEntries(reader, deploymentId, chain.head.seq, options)) {
    const entries = page
      .filter(({ seq }) => selectedSeqs.has(seq))
      .map((entry) => toLogEntry(entry, linksBySeq.get(entry.seq) ?? []));
    if (entries.length > 0) yield entries;
  }
}
