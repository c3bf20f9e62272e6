import type { LogFilter, LogHead, LogPage, LogUpdate } from '../../domain/desk/desk-queries';
import type { DatabaseReader } from '../database/schema';
import { getDeployment } from '../deployments/deployment-queries';
import { parseEvent } from '../hash-chain/json-columns';
import { getChainHead } from '../hash-chain/stored-entries';
import { getLogEntries, listLogEntries, type EntryFilter } from '../logbook/entry-queries';

/** At most one page of `listLogEntries`. A desk that is further behind starts again with the first page. */
const MAX_MISSED_ENTRY_COUNT = 40;

export async function getLogPage(
  reader: DatabaseReader,
  deploymentId: string,
  filter: EntryFilter,
  beforeSeq: number,
): Promise<LogPage> {
  const { items, nextCursor } = await listLogEntries(reader, deploymentId, filter, beforeSeq);
  return { entries: items, next_before_seq: nextCursor };
}

/** The entries that those after `deskHead` correct, revert, resolve or reopen. Null if the desk's cached entries are invalid. */
async function findChangedSeqs(
  reader: DatabaseReader,
  deploymentId: string,
  deskHead: LogHead,
  headSeq: number,
): Promise<number[] | null> {
  // Anonymisation changes any entry of an archive, and no hash.
  const { status } = await getDeployment(reader, deploymentId);
  if (status === 'archived' || headSeq - deskHead.seq > MAX_MISSED_ENTRY_COUNT) return null;
  const [knownEntry, ...newEntries] = await reader
    .selectFrom('log_entries as entry')
    .leftJoin('log_entries as original', 'original.id', 'entry.corrects_id')
    .select(['entry.hash', 'entry.event', 'original.seq as originalSeq'])
    .where('entry.deployment_id', '=', deploymentId)
    .where((eb) => eb.between('entry.seq', deskHead.seq, headSeq))
    .orderBy('entry.seq')
    .execute();
  if (knownEntry?.hash !== deskHead.hash) return null;
  return newEntries.flatMap(({ event, originalSeq }) => {
    const { resolves_seq, reverts_seq } = parseEvent(event) ?? {};
    return originalSeq ?? resolves_seq ?? reverts_seq ?? [];
  });
}

/** Reads only the entries after `deskHead`, so that an open search does not scan the log after each command. */
export async function getLogUpdate(
  reader: DatabaseReader,
  deploymentId: string,
  filter: LogFilter,
  deskHead: LogHead | null,
): Promise<LogUpdate> {
  const { seq, hash } = await getChainHead(reader, deploymentId);
  const head = { seq, hash };
  const changedSeqs = deskHead && (await findChangedSeqs(reader, deploymentId, deskHead, seq));
  if (!changedSeqs) return { head, first_page: await getLogPage(reader, deploymentId, filter, seq + 1) };
  const { entries } = await getLogPage(reader, deploymentId, { ...filter, afterSeq: deskHead.seq }, seq + 1);
  return {
    head,
    new_entries: entries,
    changed_entries: await getLogEntries(reader, deploymentId, changedSeqs),
  };
}
