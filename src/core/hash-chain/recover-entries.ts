import type { ChainHead } from '../../domain/log/log-entry';
import type { CoreContext } from '../context';
import { ignoreCorruption } from '../database/ignore-corruption';
import type { DatabaseReader } from '../database/schema';
import {
  getChainHead,
  readEntryPages,
  selectStoredEntries,
  type EntryColumn,
  type PartialEntry,
} from './stored-entries';

/** The number of entries that are read one by one after a failed query, before paging resumes. */
const SINGLE_READ_COUNT = 200;

/** The last stored entry, or the checkpoint if that entry is on an unreadable page. */
export async function recoverChainHead(
  { database, checkpoints }: CoreContext,
  deploymentId: string,
): Promise<ChainHead | undefined> {
  return (
    (await getChainHead(database, deploymentId).catch(ignoreCorruption)) ?? checkpoints.get(deploymentId)
  );
}

/** `readEntryPages` without the entries on unreadable database pages. No single read goes beyond `headSeq`. */
export async function* recoverEntryPages<Column extends EntryColumn = EntryColumn>(
  reader: DatabaseReader,
  deploymentId: string,
  headSeq: number,
  afterSeq = 0,
  columns?: readonly Column[],
): AsyncGenerator<PartialEntry<Column>[]> {
  let lastSeq = afterSeq;
  do {
    try {
      for await (const page of readEntryPages(reader, deploymentId, lastSeq, columns)) {
        lastSeq = page.at(-1)?.seq ?? lastSeq;
        yield page;
      }
      return;
    } catch (error) {
      ignoreCorruption(error);
    }
    lastSeq = Math.max(lastSeq, 0);
    const resumeSeq = Math.min(headSeq, lastSeq + SINGLE_READ_COUNT);
    while (lastSeq < resumeSeq) {
      const query = selectStoredEntries(reader, deploymentId, columns).where('entry.seq', '=', ++lastSeq);
      yield (await query.execute().catch(ignoreCorruption)) ?? [];
    }
  } while (lastSeq < headSeq);
}
