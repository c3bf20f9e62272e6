import type { ChainBreak, ChainHead } from '../../domain/log/log-entry';
import { scaleStepProgress, type ProgressOptions } from '../../domain/progress';
import { visitInTimeSlices } from '../../domain/visit-in-time-slices';
import { insertActivityRecord } from '../activity/activity-records';
import { getNow, type CoreContext } from '../context';
import { ignoreCorruption } from '../database/ignore-corruption';
import type { TableName } from '../database/schema';
import { listDeployments } from '../deployments/deployment-queries';
import { getDeploymentState, writeDeploymentState } from '../deployments/deployment-state';
import { findChainBreak } from './find-chain-break';
import { recordUnreadableCheckpoints } from './record-unreadable-checkpoints';

export interface VerificationResult {
  /** The first failing `seq` and its cause; null if the log is intact. */
  chainBreak: ChainBreak | null;
  /** The last entry that verified. Commands may have appended later ones since. */
  verifiedHead: ChainHead;
}

/** The earlier break. Rows that differ from an already broken log are a consequence, so they never take precedence. */
function selectReportedBreak(
  foundBreak: ChainBreak | null,
  inheritedBreak: ChainBreak | null,
): ChainBreak | null {
  if (!foundBreak || !inheritedBreak) return foundBreak ?? inheritedBreak;
  return foundBreak.cause !== 'row' && foundBreak.seq <= inheritedBreak.seq ? foundBreak : inheritedBreak;
}

/**
 * Verification stops at the first break, so a further alteration shows as an earlier one. It compares the rows last, so
 * after a break in the rows, one in the log is new at any `seq`.
 */
function isAdditionalBreak(chainBreak: ChainBreak, previousBreak: ChainBreak): boolean {
  return chainBreak.seq < previousBreak.seq || (previousBreak.cause === 'row' && chainBreak.cause !== 'row');
}

/** Stores the result, with one `tamper_detected` record for each new break. */
function recordVerification(
  context: CoreContext,
  deploymentId: string,
  chainBreak: ChainBreak | null,
  previousBreak: ChainBreak | null,
): Promise<void> {
  const isNewBreak = chainBreak !== null && (!previousBreak || isAdditionalBreak(chainBreak, previousBreak));
  const changedTables: TableName[] = isNewBreak
    ? ['deployment_states', 'activity_records']
    : ['deployment_states'];
  return context.runTransaction(changedTables, async (transaction) => {
    await writeDeploymentState(transaction, deploymentId, {
      verified_at: getNow(context),
      break_seq: chainBreak?.seq ?? null,
      break_cause: chainBreak?.cause ?? null,
    });
    if (isNewBreak) {
      await insertActivityRecord(context, transaction, {
        type: 'tamper_detected',
        deployment_id: deploymentId,
        detail: { ...chainBreak },
      });
    }
  });
}

/** Verifies one deployment in time slices, records the result and advances the checkpoint. A break does not throw. */
export function verifyChain(
  context: CoreContext,
  deploymentId: string,
  options: ProgressOptions = {},
): Promise<VerificationResult> {
  return context.trackWork(() =>
    context.chainMutex.runExclusive(async () => {
      const state = await getDeploymentState(context.database, deploymentId).catch(ignoreCorruption);
      const { chainBreak: foundBreak, verifiedHead } = await findChainBreak(context, deploymentId, options);
      if (!foundBreak && verifiedHead.seq > 0) context.checkpoints.advance(deploymentId, verifiedHead);
      // An unreadable state may hold an inherited break, so the log cannot be reported as intact.
      const chainBreak: ChainBreak | null = state
        ? selectReportedBreak(foundBreak, state.inheritedBreak)
        : (foundBreak ?? { seq: verifiedHead.seq + 1, cause: 'unreadable_page' });
      // A full or damaged database must not prevent the export or backup that waits for this result.
      await recordVerification(context, deploymentId, chainBreak, state?.chainBreak ?? null).catch(
        () => undefined,
      );
      await recordUnreadableCheckpoints(context).catch(() => undefined);
      return { chainBreak, verifiedHead: { seq: verifiedHead.seq, hash: verifiedHead.hash } };
    }),
  );
}

export async function verifyChains(
  context: CoreContext,
  deploymentIds: readonly string[],
  options: ProgressOptions,
): Promise<Map<string, VerificationResult>> {
  const results = new Map<string, VerificationResult>();
  await visitInTimeSlices(
    deploymentIds,
    async (deploymentId, index) => {
      const stepOptions = scaleStepProgress(options, index, deploymentIds.length);
      results.set(deploymentId, await verifyChain(context, deploymentId, stepOptions));
    },
    options.signal,
  );
  return results;
}

/** Verifies active deployments first, then archived ones, then those that only a checkpoint still knows. */
export async function verifyAllChains(
  context: CoreContext,
  options: ProgressOptions = {},
): Promise<Map<string, VerificationResult>> {
  const storedIds = (await listDeployments(context.database)).map(({ id }) => id);
  const deploymentIds = [...new Set([...storedIds, ...(await context.checkpoints.listDeploymentIds())])];
  return verifyChains(context, deploymentIds, options);
}
