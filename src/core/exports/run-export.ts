import { getFileExtension, getMimeType, type ExportKind } from '../../domain/exports/export-kind';
import { scaleProgress, throwIfCancelled, type ProgressOptions } from '../../domain/progress';
import { recordActivity } from '../activity/activity-records';
import type { CoreContext } from '../context';
import { ignoreCorruption } from '../database/ignore-corruption';
import { verifyChains, type VerificationResult } from '../hash-chain/verify-chain';
import type { ExportFile } from '../ports/file-store';
import { writeExportFile, type FileChunks } from './write-export-file';

export interface ExportContent {
  /** From `buildFileStem`. */
  fileStem: string;
  chunks: FileChunks;
}

export interface ExportScope {
  context: CoreContext;
  /** Keyed by the job's `deploymentIds`. */
  verifications: ReadonlyMap<string, VerificationResult>;
  progress: ProgressOptions;
}

export interface ExportJob {
  kind: ExportKind;
  /** The deployments whose data the file holds; empty for a general document. */
  deploymentIds: readonly string[];
  /** Runs under `chainMutex`, so it must not call `verifyChain` or `runLogRewrite`. */
  createContent: (scope: ExportScope) => ExportContent | Promise<ExportContent>;
}

const VERIFICATION_PROGRESS_FRACTION = 0.15;

function recordExport(context: CoreContext, { kind, deploymentIds }: ExportJob): Promise<void> {
  return recordActivity(
    context,
    deploymentIds.length > 1
      ? { type: 'export', deployment_id: null, detail: { kind, deployment_ids: [...deploymentIds] } }
      : { type: 'export', deployment_id: deploymentIds[0] ?? null, detail: { kind } },
  );
}

/** Verifies the deployments, writes the file and records the export. A failed or cancelled run leaves no file. */
export function runExport(
  context: CoreContext,
  job: ExportJob,
  options: ProgressOptions = {},
): Promise<ExportFile> {
  return context.trackWork(async () => {
    const verifications = await verifyChains(
      context,
      job.deploymentIds,
      scaleProgress(options, 0, VERIFICATION_PROGRESS_FRACTION),
    );
    // An anonymisation that ran meanwhile would leave a file that is half redacted and that it never lists or deletes.
    return context.chainMutex.runExclusive(async () => {
      const progress = scaleProgress(options, VERIFICATION_PROGRESS_FRACTION, 1);
      const { fileStem, chunks } = await job.createContent({ context, verifications, progress });
      return writeExportFile(context.ports.fileStore, {
        name: `${fileStem}.${getFileExtension(job.kind)}`,
        mimeType: getMimeType(job.kind),
        chunks,
        async beforeClose() {
          throwIfCancelled(options.signal);
          await recordExport(context, job).catch(ignoreCorruption);
        },
      });
    });
  });
}
