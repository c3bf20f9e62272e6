import type { CoreContext } from '../context';
import type { DatabaseReader } from '../database/schema';
import { EntryVerifier } from '../hash-chain/entry-verifier';
import type { StoredEntry } from '../hash-chain/stored-entries';

/** Checks one entry against its stored hashes, regardless of adjacent entries. */
export function isEntryIntact(context: CoreContext, entry: StoredEntry): boolean {
  const verifier = new EntryVerifier(context.ports.cryptoProvider.computeSha256);
  verifier.head = { seq: entry.seq - 1, hash: entry.prev_hash };
  return verifier.verifyEntry(entry) === null;
}

/** The entries of `page` for which the device has no entry with the same `seq` and `hash`. */
export async function selectMissingEntries(
  reader: DatabaseReader,
  deploymentId: string,
  page: readonly StoredEntry[],
): Promise<StoredEntry[]> {
  const deviceEntries = await reader
    .selectFrom('log_entries')
    .select(['seq', 'hash'])
    .where('deployment_id', '=', deploymentId)
    .where('seq', '>=', page[0]?.seq ?? 0)
    .where('seq', '<=', page.at(-1)?.seq ?? 0)
    .execute();
  const hashBySeq = new Map(deviceEntries.map(({ seq, hash }) => [seq, hash]));
  return page.filter(({ seq, hash }) => hashBySeq.get(seq) !== hash);
}
