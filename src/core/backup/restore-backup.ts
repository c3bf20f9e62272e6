import { changesDeployment, type DeploymentPlan } from '../../domain/backup/restore-plan';
import { AppError } from '../../domain/errors/app-error';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import type { ChainHead } from '../../domain/log/log-entry';
import {
  scaleProgress,
  scaleStepProgress,
  throwIfCancelled,
  type ProgressOptions,
} from '../../domain/progress';
import { formatDateTime } from '../../domain/time/format-time';
import { visitInTimeSlices } from '../../domain/visit-in-time-slices';
import { entryMessages } from '../../i18n/entry-messages';
import { transferLogMessages } from '../../i18n/transfer-log-messages';
import { insertActivityRecord } from '../activity/activity-records';
import { getLanguage, type CoreContext } from '../context';
import type { DatabaseTransaction } from '../database/schema';
import {
  findDeployment,
  getSelectedDeployment,
  selectedDeploymentIdValue,
} from '../deployments/deployment-queries';
import { writeDeploymentState } from '../deployments/deployment-state';
import type { LogEntryDraft } from '../hash-chain/append-log-entry';
import { runLogRewrite } from '../hash-chain/rewrite-log';
import { getChainHead } from '../hash-chain/stored-entries';
import { verifyChain } from '../hash-chain/verify-chain';
import { restartStreams } from '../live-backup/live-backup-rows';
import { writeForecast } from '../weather/weather-values';
import type { DeploymentSection, Manifest } from './backup-records';
import type { RestorePreview } from './preview-restore';
import { readBackup, type SectionVisitor } from './read-backup';
import { restoreDeviceRecords } from './restore-device-records';
import { createRestoreVisitor } from './restore-log';

const WRITE_PROGRESS_FRACTION = 0.8;

function getPlanProgress(
  options: ProgressOptions,
  plans: readonly DeploymentPlan[],
  plan: DeploymentPlan,
): ProgressOptions {
  const index = plans.indexOf(plan);
  return scaleStepProgress(options, index, plans.length);
}

async function assertPlanIsCurrent(
  transaction: DatabaseTransaction,
  { deploymentId, deviceHead }: DeploymentPlan,
): Promise<void> {
  const { hash } = await getChainHead(transaction, deploymentId);
  if (hash !== deviceHead.hash || (await findDeployment(transaction, deploymentId))?.anonymised)
    throw new AppError(
      'restore_preview_outdated',
      `The log changed after the preview: deploymentId=${deploymentId}`,
    );
}

function buildTakeoverEntry(
  { kind, created_at }: Manifest,
  head: ChainHead,
  language: Language,
): LogEntryDraft {
  const messages = transferLogMessages[language];
  return {
    subject: messages.takeoverSubjects[kind],
    text: joinTextParts([
      messages.fileState(formatDateTime(created_at, language)),
      entryMessages[language].chainHead(head.seq, head.hash),
      kind === 'backup' && messages.laterEntriesMissing,
    ]),
    event: { type: kind === 'backup' ? 'deployment_restored' : 'deployment_received', changes: [] },
  };
}

/** The takeover entry waits for the first command, so that a copy that is only read never diverges. */
async function prepareTakeover(
  context: CoreContext,
  transaction: DatabaseTransaction,
  plan: DeploymentPlan,
  manifest: Manifest,
): Promise<void> {
  const { deploymentId, fileHead, deviceHead } = plan;
  const deployment = await findDeployment(transaction, deploymentId);
  const isTransfer = manifest.kind === 'transfer';
  if (deployment && (isTransfer || !(await getSelectedDeployment(transaction))))
    await selectedDeploymentIdValue.write(transaction, deploymentId);
  const hasNewEntries =
    fileHead.seq > Math.max(deviceHead.seq, (await context.checkpoints.get(deploymentId))?.seq ?? 0);
  if (!hasNewEntries) return;
  const isActive = deployment?.status === 'active';
  await writeDeploymentState(transaction, deploymentId, {
    pending_entry: isActive
      ? JSON.stringify(buildTakeoverEntry(manifest, fileHead, getLanguage(context)))
      : null,
    // A backup of the receiving device does not end a transfer, because that device goes on writing.
    ...((isTransfer || !isActive) && { transferred_at: null }),
  });
}

async function applyPreview(
  context: CoreContext,
  transaction: DatabaseTransaction,
  preview: RestorePreview,
  options: ProgressOptions,
): Promise<void> {
  const { backup, manifest } = preview;
  const plans = preview.plans.filter(changesDeployment);
  const longerSections: DeploymentSection[] = [];

  async function createVisitor(section: DeploymentSection): Promise<SectionVisitor | null> {
    const plan = plans.find(({ deploymentId }) => deploymentId === section.id);
    if (!plan) return null;
    // Each change of the forecast is logged, so the longer log has the current one.
    if (plan.fileHead.seq > plan.deviceHead.seq) longerSections.push(section);
    const progress = getPlanProgress(options, plans, plan);
    return createRestoreVisitor({ context, transaction, plan, progress }, section);
  }

  await visitInTimeSlices(plans, (plan) => assertPlanIsCurrent(transaction, plan));
  if (plans.length > 0) await readBackup(backup, createVisitor, { signal: options.signal });
  await visitInTimeSlices(longerSections, async ({ id, forecast }) => {
    if (forecast !== undefined) await writeForecast(transaction, id, forecast);
  });
  await visitInTimeSlices(plans, async (plan) => {
    await prepareTakeover(context, transaction, plan, manifest);
    await restartStreams(context, transaction, { deployment_id: plan.deploymentId });
  });
  await restoreDeviceRecords(transaction, preview, getLanguage(context));
  const deploymentIds = preview.plans.map(({ deploymentId }) => deploymentId);
  await insertActivityRecord(context, transaction, {
    type: 'restore',
    deployment_id: deploymentIds.length === 1 ? (deploymentIds[0] ?? null) : null,
    detail: {
      kind: manifest.kind,
      file_created_at: manifest.created_at,
      deployment_ids: deploymentIds,
      outcomes: preview.plans.map(({ outcome }) => outcome),
    },
  });
  throwIfCancelled(options.signal);
}

/** Applies `preview` in one transaction. Rejects with `restore_preview_outdated` if a log has changed since. */
export function restoreBackup(
  context: CoreContext,
  preview: RestorePreview,
  options: ProgressOptions = {},
): Promise<void> {
  return context.trackWork(async () => {
    const writeProgress = scaleProgress(options, 0, WRITE_PROGRESS_FRACTION);
    await runLogRewrite(context, (transaction) => applyPreview(context, transaction, preview, writeProgress));
    // Verification moves the checkpoints. The restore is committed, so it can neither cancel nor fail it.
    const progress = scaleProgress({ onProgress: options.onProgress }, WRITE_PROGRESS_FRACTION, 1);
    const plans = preview.plans.filter(changesDeployment);
    await visitInTimeSlices(plans, (plan) =>
      verifyChain(context, plan.deploymentId, getPlanProgress(progress, plans, plan)).catch(() => undefined),
    );
  });
}
