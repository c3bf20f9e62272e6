import { hasErrorCode } from '../../domain/errors/app-error';
import type { ChainBreak } from '../../domain/log/log-entry';
import { createTimeSlicer, type ProgressOptions } from '../../domain/progress';
import type { CoreContext } from '../context';
import type { DatabaseReader } from '../database/schema';
import type { Checkpoint } from './checkpoints';
import { listDifferingRows, matchesReplay, type RowReference } from './compare-rows';
import { EntryVerifier } from './entry-verifier';
import { isReplayAnonymised } from './replay';
import { getChainHead, readEntryPages } from './stored-entries';

interface ChainInspection {
  chainBreak: ChainBreak | null;
  /** The last entry that verified. */
  verifiedHead: Checkpoint;
}

/** Checks the stored log against its hashes, its checkpoint and the rows. Commands may commit meanwhile. */
export async function findChainBreak(
  context: CoreContext,
  deploymentId: string,
  { onProgress, signal }: ProgressOptions,
): Promise<ChainInspection> {
  const checkpoint = await context.checkpoints.get(deploymentId);
  const verifier = new EntryVerifier(context.ports.cryptoProvider.computeSha256);
  const { replay } = verifier;
  const slicer = createTimeSlicer(signal);

  async function verifyRemainingEntries(reader: DatabaseReader): Promise<ChainBreak | null> {
    const { seq: lastSeq } = await getChainHead(reader, deploymentId);
    for await (const page of readEntryPages(reader, deploymentId, verifier.head.seq)) {
      for (const entry of page) {
        const chainBreak = verifier.verifyEntry(entry);
        if (chainBreak) return chainBreak;
        if (entry.seq === checkpoint?.seq && entry.hash !== checkpoint.hash)
          return { seq: entry.seq, cause: 'checkpoint' };
        if (slicer.isExpired()) await slicer.yieldToEventLoop();
      }
      onProgress?.(Math.min(1, verifier.head.seq / lastSeq));
    }
    return null;
  }

  function verifyCheckpoint(): ChainBreak | null {
    if (!checkpoint) return null;
    if (checkpoint.seq > verifier.head.seq) return { seq: verifier.head.seq + 1, cause: 'checkpoint' };
    return checkpoint.anonymised && replay.hasPersonalData
      ? { seq: checkpoint.seq, cause: 'checkpoint' }
      : null;
  }

  async function verifyFirstSeq(reader: DatabaseReader): Promise<ChainBreak | null> {
    const outOfRangeEntry = await reader
      .selectFrom('log_entries')
      .select('seq')
      .where('deployment_id', '=', deploymentId)
      .where('seq', '<', 1)
      .limit(1)
      .executeTakeFirst();
    return outOfRangeEntry ? { seq: 1, cause: 'link' } : null;
  }

  async function confirmRowBreak(reader: DatabaseReader, rows: RowReference[]): Promise<ChainBreak | null> {
    const candidates = rows
      .map((row) => ({
        row,
        seq: replay.entities[row.table].get(row.id)?.lastSeq ?? Math.max(1, verifier.head.seq),
      }))
      .sort((first, second) => first.seq - second.seq);
    for (const { row, seq } of candidates) {
      if (!(await matchesReplay(reader, deploymentId, replay, row))) return { seq, cause: 'row' };
    }
    return null;
  }

  async function verifyRows(): Promise<ChainBreak | null> {
    const differingRows = await listDifferingRows(context.database, deploymentId, replay, slicer);
    if (differingRows.length === 0) return null;
    // No command commits during this transaction, so a difference that remains after catching up is real.
    return context.runTransaction(
      [],
      async (transaction) =>
        (await verifyRemainingEntries(transaction)) ?? confirmRowBreak(transaction, differingRows),
    );
  }

  let chainBreak: ChainBreak | null;
  try {
    chainBreak =
      (await verifyRemainingEntries(context.database)) ??
      verifyCheckpoint() ??
      verifier.verifyEnd() ??
      (await verifyFirstSeq(context.database)) ??
      (await verifyRows());
  } catch (error) {
    if (!hasErrorCode(error, 'database_corrupt')) throw error;
    chainBreak = { seq: verifier.head.seq + 1, cause: 'unreadable_page' };
  }
  return { chainBreak, verifiedHead: { ...verifier.head, anonymised: isReplayAnonymised(replay) } };
}
