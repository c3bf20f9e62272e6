import { listRecordDeploymentIds, type ActivityRecord } from '../../domain/activity/activity-record';
import { createTermMatcher } from '../../domain/anonymisation/term-matcher';
import { listSelectedTerms } from '../../domain/anonymisation/term-selection';
import { AppError } from '../../domain/errors/app-error';
import type { LiveBackup } from '../../domain/live-backup/live-backup';
import type { ChainBreak } from '../../domain/log/log-entry';
import { scaleProgress, type ProgressOptions } from '../../domain/progress';
import { insertActivityRecord, listActivityRecords } from '../activity/activity-records';
import type { CoreContext } from '../context';
import { runWithLargePageCache } from '../database/page-cache';
import type { DatabaseReader } from '../database/schema';
import { getDeployment } from '../deployments/deployment-queries';
import { writeDeploymentState } from '../deployments/deployment-state';
import { reindexUnits } from '../hash-chain/rebuild-rows';
import { runLogRewrite } from '../hash-chain/rewrite-log';
import { verifyChain } from '../hash-chain/verify-chain';
import { anonymiseLiveBackups } from '../live-backup/live-backup-rows';
import { isVacuumPendingValue, runPendingVacuum } from './pending-vacuum';
import { previewAnonymisation } from './preview-anonymisation';
import { deletePersonalOrganizations, redactEntries, redactRows } from './redact-deployment';

interface AnonymisationOptions extends ProgressOptions {
  /** The terms to redact in free text. Defaults to those that the preview selects. */
  terms?: readonly string[];
}

export interface AnonymisationResult {
  redactedEntryCount: number;
  chainBreak: ChainBreak | null;
  /** The earlier backups and exports, which still hold the names. */
  earlierCopies: ActivityRecord[];
  /** The stations that still hold a live backup. */
  stationCopies: LiveBackup[];
}

type RewriteResult = Pick<AnonymisationResult, 'redactedEntryCount' | 'stationCopies'>;

async function listDefaultTerms(
  reader: DatabaseReader,
  deploymentId: string,
  signal?: AbortSignal,
): Promise<string[]> {
  return listSelectedTerms(await previewAnonymisation(reader, deploymentId, { signal })).map(
    ({ key }) => key,
  );
}

async function listEarlierCopies(reader: DatabaseReader, deploymentId: string): Promise<ActivityRecord[]> {
  const records = await listActivityRecords(reader, ['backup', 'export', 'restore']);
  return records.filter((record) => listRecordDeploymentIds(record).includes(deploymentId));
}

function rewriteDeployment(
  context: CoreContext,
  deploymentId: string,
  terms: readonly string[],
  chainBreak: ChainBreak | null,
  options: ProgressOptions,
): Promise<RewriteResult> {
  const matcher = createTermMatcher(terms);
  return runLogRewrite(context, async (transaction) => {
    const scope = {
      transaction,
      deploymentId,
      ...matcher,
      computeSha256: context.ports.cryptoProvider.computeSha256,
    };
    const redactedEntryCount = await redactEntries(scope, scaleProgress(options, 0, 0.9));
    await transaction.deleteFrom('log_personal_data').where('deployment_id', '=', deploymentId).execute();
    await transaction.deleteFrom('drafts').where('deployment_id', 'in', [deploymentId, '']).execute();
    const stationCopies = await anonymiseLiveBackups(transaction, deploymentId);
    await deletePersonalOrganizations(scope);
    await redactRows(scope, options.signal);
    await transaction
      .updateTable('deployments')
      .set({ anonymised: 1 })
      .where('id', '=', deploymentId)
      .execute();
    await reindexUnits(transaction, deploymentId);
    // Deleting altered personal data would otherwise make the log verify again.
    await writeDeploymentState(transaction, deploymentId, {
      pending_entry: null,
      inherited_break_seq: chainBreak?.seq ?? null,
      inherited_break_cause: chainBreak?.cause ?? null,
    });
    await insertActivityRecord(context, transaction, {
      type: 'anonymised',
      deployment_id: deploymentId,
      detail: { term_count: terms.length, redacted_entry_count: redactedEntryCount },
    });
    await isVacuumPendingValue.write(transaction, true);
    return { redactedEntryCount, stationCopies };
  });
}

async function verifyAndRewriteDeployment(
  context: CoreContext,
  deploymentId: string,
  options: AnonymisationOptions,
): Promise<RewriteResult> {
  const terms = options.terms ?? (await listDefaultTerms(context.database, deploymentId, options.signal));
  const { chainBreak: earlierBreak } = await verifyChain(
    context,
    deploymentId,
    scaleProgress(options, 0, 0.2),
  );
  await context.ports.fileStore.deleteCachedFiles();
  return rewriteDeployment(context, deploymentId, terms, earlierBreak, scaleProgress(options, 0.2, 0.8));
}

/** Removes an archived deployment's personal data in one transaction. It can be repeated with further terms. */
export function anonymiseDeployment(
  context: CoreContext,
  deploymentId: string,
  options: AnonymisationOptions = {},
): Promise<AnonymisationResult> {
  return context.trackWork(async () => {
    const { status } = await getDeployment(context.database, deploymentId);
    if (status !== 'archived')
      throw new AppError('deployment_not_archived', `status is "${status}", expected "archived"`);
    // `VACUUM` copies the whole file to memory, so the cache shrinks before it.
    const rewriteResult = await runWithLargePageCache(context.database, () =>
      verifyAndRewriteDeployment(context, deploymentId, options),
    );
    await runPendingVacuum(context);
    // The change is committed, so this step takes no signal.
    const { chainBreak } = await verifyChain(
      context,
      deploymentId,
      scaleProgress({ onProgress: options.onProgress }, 0.8, 1),
    );
    return {
      ...rewriteResult,
      chainBreak,
      earlierCopies: await listEarlierCopies(context.database, deploymentId),
    };
  });
}
