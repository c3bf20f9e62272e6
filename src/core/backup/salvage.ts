import { hasErrorCode } from '../../domain/errors/app-error';
import type { CoreContext } from '../context';
import {
  getChainHead,
  readEntryPages,
  selectStoredEntries,
  type StoredEntry,
} from '../hash-chain/stored-entries';

/** A rejection handler that lets a backup of a damaged database continue with whatever is readable. */
export function ignoreCorruption(error: unknown): undefined {
  if (!hasErrorCode(error, 'database_corrupt')) throw error;
}

/** The entries that are read one by one after a failed query, before paging resumes. */
const SINGLE_READ_COUNT = 200;

/** `readEntryPages` without the entries on unreadable database pages. */
export async function* salvageEntryPages(
  { database, checkpoints }: CoreContext,
  deploymentId: string,
): AsyncGenerator<StoredEntry[]> {
  const head =
    (await getChainHead(database, deploymentId).catch(ignoreCorruption)) ?? checkpoints.get(deploymentId);
  const headSeq = head?.seq ?? 0;
  let lastSeq = 0;
  do {
    try {
      for await (const page of readEntryPages(database, deploymentId, lastSeq)) {
        lastSeq = page.at(-1)?.seq ?? lastSeq;
        yield page;
      }
      return;
    } catch (error) {
      ignoreCorruption(error);
    }
    const resumeSeq = Math.min(headSeq, lastSeq + SINGLE_READ_COUNT);
    while (lastSeq < resumeSeq) {
      const query = selectStoredEntries(database, deploymentId).where('entry.seq', '=', ++lastSeq);
      yield (await query.execute().catch(ignoreCorruption)) ?? [];
    }
  } while (lastSeq < headSeq);
}
