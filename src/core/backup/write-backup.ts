import { BACKUP_MIME_TYPE, buildBackupFileName } from '../../domain/backup/backup-file';
import type { BackupKind } from '../../domain/backup/restore-plan';
import {
  createTimeSlicer,
  scaleProgress,
  scaleStepProgress,
  throwIfCancelled,
  type ProgressOptions,
} from '../../domain/progress';
import type { Timestamp } from '../../domain/time/timestamp';
import { backupMessages } from '../../i18n/backup-messages';
import { insertActivityRecord } from '../activity/activity-records';
import { getLanguage, getNow, type CoreContext } from '../context';
import { ignoreCorruption } from '../database/ignore-corruption';
import { getDeploymentState } from '../deployments/deployment-state';
import { defineDeviceValue } from '../device-values/device-values';
import { writeExportFile } from '../exports/write-export-file';
import { toExportedEntry } from '../hash-chain/exported-entry';
import { recoverChainHead, recoverEntryPages } from '../hash-chain/recover-entries';
import { verifyChain } from '../hash-chain/verify-chain';
import type { ExportFile } from '../ports/file-store';
import { getIsFilePendingValue } from '../transfer/pending-file';
import type { BackupRecord, DeploymentSection } from './backup-records';
import { CHUNK_TARGET_LENGTH, encryptChunks } from './encrypt-chunks';
import type { PasswordKey } from './file-header';
import { readActivityRecords, readConfigurationRecords } from './read-device-records';
import { readRowRecords, readSectionValues } from './read-section-values';

/** Not derived from the activity records, because a restore adds those of other devices. */
export const lastBackupTimeValue = defineDeviceValue<Timestamp>('last_backup_at');

const VERIFICATION_PROGRESS_FRACTION = 0.5;

async function verifySection(
  context: CoreContext,
  id: string,
  options: ProgressOptions,
): Promise<DeploymentSection> {
  const { chainBreak, verifiedHead } = await verifyChain(context, id, options);
  // Unreadable rows are no loss while the whole log is readable, because a restore replays it.
  const isLogComplete =
    chainBreak?.cause === 'unreadable_page' &&
    chainBreak.seq > verifiedHead.seq &&
    verifiedHead.hash === (await context.checkpoints.get(id))?.hash;
  const state = await getDeploymentState(context.database, id).catch(ignoreCorruption);
  return {
    id,
    chain_break: isLogComplete ? (state?.inheritedBreak ?? null) : chainBreak,
    ...(await readSectionValues(context.database, id)),
  };
}

async function* readSectionRecords(
  context: CoreContext,
  deploymentId: string,
  options: ProgressOptions,
): AsyncGenerator<BackupRecord[]> {
  const section = await verifySection(
    context,
    deploymentId,
    scaleProgress(options, 0, VERIFICATION_PROGRESS_FRACTION),
  );
  const { onProgress } = scaleProgress(options, VERIFICATION_PROGRESS_FRACTION, 1);
  const expectedEntryCount = (await context.checkpoints.get(deploymentId))?.seq ?? Infinity;
  // An anonymisation or a restore that ran between two pages would leave a log that does not verify.
  const releaseChainMutex = await context.chainMutex.acquire();
  try {
    yield [{ type: 'deployment', value: section }];
    const head = await recoverChainHead(context, deploymentId);
    for await (const page of recoverEntryPages(context.database, deploymentId, head?.seq ?? 0)) {
      yield page.map((entry) => ({ type: 'entry', value: toExportedEntry(entry) }));
      if (page[0]) onProgress?.(Math.min(1, page[0].seq / expectedEntryCount));
    }
    if (section.chain_break) yield* readRowRecords(context.database, deploymentId);
  } finally {
    releaseChainMutex();
  }
}

async function* serializeChunks(
  recordPages: AsyncIterable<BackupRecord[]>,
  signal: AbortSignal | undefined,
): AsyncGenerator<string> {
  const slicer = createTimeSlicer(signal);
  const serializedRecords: string[] = [];
  let chunkLength = 0;
  for await (const records of recordPages) {
    for (const record of records) {
      if (chunkLength >= CHUNK_TARGET_LENGTH) {
        yield `[${serializedRecords.splice(0).join()}]`;
        chunkLength = 0;
      }
      const json = JSON.stringify(record);
      serializedRecords.push(json);
      chunkLength += json.length;
    }
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  yield `[${serializedRecords.join()}]`;
}

interface BackupRequest {
  kind: BackupKind;
  /** Exactly one for a transfer. */
  deploymentIds: string[];
  passwordKey: PasswordKey;
}

function recordBackup(
  context: CoreContext,
  { kind, deploymentIds }: BackupRequest,
  createdAt: Timestamp,
): Promise<void> {
  return context.runTransaction(['activity_records', 'device_values'], async (transaction) => {
    await insertActivityRecord(context, transaction, {
      type: 'backup',
      deployment_id: deploymentIds.length === 1 ? (deploymentIds[0] ?? null) : null,
      detail: { kind, deployment_ids: deploymentIds },
    });
    if (kind === 'backup') await lastBackupTimeValue.write(transaction, createdAt);
    else for (const id of deploymentIds) await getIsFilePendingValue(id).write(transaction, null);
  });
}

/** Verifies the deployments, writes the `.brm` file and records it. A failed or cancelled run leaves no file. */
export function writeBackupFile(
  context: CoreContext,
  request: BackupRequest,
  options: ProgressOptions,
): Promise<ExportFile> {
  const { kind, deploymentIds, passwordKey } = request;
  const createdAt = getNow(context);

  async function* readRecords(): AsyncGenerator<BackupRecord[]> {
    yield [{ type: 'manifest', value: { kind, created_at: createdAt } }];
    for (const [index, deploymentId] of deploymentIds.entries()) {
      const progress = scaleStepProgress(options, index, deploymentIds.length);
      yield* readSectionRecords(context, deploymentId, progress);
    }
    const transferredId = kind === 'transfer' ? (deploymentIds[0] ?? null) : null;
    yield await readConfigurationRecords(context, transferredId);
    yield await readActivityRecords(context.database, transferredId);
  }

  return writeExportFile(context.ports.fileStore, {
    name: buildBackupFileName(createdAt, backupMessages[getLanguage(context)].fileTitles[kind]),
    mimeType: BACKUP_MIME_TYPE,
    chunks: encryptChunks(
      context.ports.cryptoProvider,
      passwordKey,
      serializeChunks(readRecords(), options.signal),
    ),
    async beforeClose() {
      throwIfCancelled(options.signal);
      await recordBackup(context, request, createdAt).catch(ignoreCorruption);
    },
  });
}
