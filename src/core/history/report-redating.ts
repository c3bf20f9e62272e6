import type { DatabaseReader } from '../database/schema';
import { parseEvent } from '../hash-chain/json-columns';
import { listRevertLinks } from '../logbook/list-revert-links';

/** Null unless entry `seq` re-dates a situation report. Such an entry changes no record, but can be reverted once. */
export async function findReportRedating(
  reader: DatabaseReader,
  deploymentId: string,
  seq: number,
): Promise<{ subject: string; revertedBySeqs: number[] } | null> {
  const row = await reader
    .selectFrom('log_entries')
    .select(['subject', 'event'])
    .where('deployment_id', '=', deploymentId)
    .where('seq', '=', seq)
    .where('corrects_id', 'is not', null)
    .executeTakeFirst();
  if (!row || parseEvent(row.event)?.type !== 'times_redated') return null;
  const links = await listRevertLinks(reader, deploymentId, [seq]);
  return { subject: row.subject, revertedBySeqs: links.map((link) => link.seq) };
}
