import type { ListedEntry } from '../../domain/logbook/open-items';
import type { DatabaseReader } from '../database/schema';
import { getLogEntries } from './entry-queries';

export async function countOpenEntries(reader: DatabaseReader, deploymentId: string): Promise<number> {
  const { entryCount } = await reader
    .selectFrom('open_entries')
    .select(({ fn }) => fn.countAll<number>().as('entryCount'))
    .where('deployment_id', '=', deploymentId)
    .executeTakeFirstOrThrow();
  return entryCount;
}

/** One page of the open items in their latest versions, oldest item first. */
export async function listOpenEntries(
  reader: DatabaseReader,
  deploymentId: string,
  { cursor, limit }: { cursor?: number | null; limit: number },
): Promise<{ items: ListedEntry[]; nextCursor: number | null }> {
  const rows = await reader
    .selectFrom('open_entries')
    .select(['original_seq', 'seq'])
    .where('deployment_id', '=', deploymentId)
    .where('original_seq', '>', cursor ?? 0)
    .orderBy('original_seq')
    .limit(limit)
    .execute();
  const seqs = rows.map(({ seq }) => seq);
  return {
    items: await getLogEntries(reader, deploymentId, seqs),
    nextCursor: rows[limit - 1]?.original_seq ?? null,
  };
}
