import { insertRows } from '../database/insert-rows';
import type { DatabaseTransaction } from '../database/schema';
import { readEntryVersions } from './entry-versions';

/** Replaces the rows of `open_entries` for the entries at `seqs`. It reads `log_relations`. */
export async function indexOpenEntries(
  transaction: DatabaseTransaction,
  deployment_id: string,
  seqs: readonly number[],
): Promise<void> {
  const items = [...(await readEntryVersions(transaction, deployment_id, seqs)).values()];
  if (items.length === 0) return;
  const originalSeqs = items.map(({ originalSeq }) => originalSeq);
  await transaction
    .deleteFrom('open_entries')
    .where('deployment_id', '=', deployment_id)
    .where('original_seq', 'in', originalSeqs)
    .execute();
  const rows = items
    .filter(({ itemState }) => itemState === 'open')
    .map(({ originalSeq, latestSeq }) => ({ deployment_id, original_seq: originalSeq, seq: latestSeq }));
  await insertRows(transaction, 'open_entries', rows, 'IGNORE');
}
