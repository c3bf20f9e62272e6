import type { EntryWriter } from '../logbook/readable-entry';
import type { EntrySummary } from './log-snapshot';

interface WriterCount extends EntryWriter {
  entryCount: number;
  firstSeq: number;
  lastSeq: number;
}

/** A writer whose profile was edited has one item for each name and role that entries were written with. */
export function countEntriesByWriter(entries: readonly EntrySummary[]): WriterCount[] {
  const countsByWriter = new Map<string, WriterCount>();
  for (const { seq, writer_number, writer_name, writer_role } of entries) {
    const key = `${writer_number}\n${writer_name}\n${writer_role}`;
    const writerCount = countsByWriter.get(key) ?? {
      writer_number,
      writer_name,
      writer_role,
      entryCount: 0,
      firstSeq: seq,
      lastSeq: seq,
    };
    writerCount.entryCount++;
    writerCount.lastSeq = seq;
    countsByWriter.set(key, writerCount);
  }
  return [...countsByWriter.values()].sort((first, second) => first.writer_number - second.writer_number);
}
