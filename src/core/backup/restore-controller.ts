import { hasErrorCode, toAppError, type AppError } from '../../domain/errors/app-error';
import { createEventEmitter } from '../../domain/event-emitter';
import type { MergeAnswers, MergeReview } from '../../domain/merge/merge-review';
import { floorToPercent, type ProgressOptions } from '../../domain/progress';
import type { CoreContext } from '../context';
import type { LockController } from '../lock/lock-controller';
import { runWhileOpen } from '../lock/run-while-open';
import { applyMerge, previewMerge } from '../merge/merge-backup';
import type { FileBranch } from '../merge/read-branches';
import type { PickedFile } from '../ports/file-picker';
import type { Ports } from '../ports/ports';
import { readHeader } from './decrypt-chunks';
import { previewRestore, type RestorePreview } from './preview-restore';
import { openBackup } from './read-backup';
import { restoreBackup } from './restore-backup';

export interface RestoreState {
  file: PickedFile | null;
  /** Set once the password was accepted. */
  preview: RestorePreview | null;
  isRestored: boolean;
  /** The merge that awaits the user's answers or confirmation. */
  review: MergeReview | null;
  /** By deployment id, the merges that are done. */
  mergeResults: Readonly<Record<string, MergeReview>>;
  operation: { name: 'preview' | 'restore' | 'review' | 'merge'; fraction: number } | null;
  /** The failure of the last step. */
  error: AppError | null;
}

/**
 * Holds a restore in progress outside the screens, which a lock unmounts: on Android the file picker sends the app to
 * the background. A step is ignored while another runs, and its failure goes to the state.
 */
export interface RestoreController {
  getState: () => RestoreState;
  subscribe: (listener: () => void) => () => void;
  pickFile: () => Promise<void>;
  submitPassword: (context: CoreContext, password: string) => Promise<void>;
  applyRestore: (context: CoreContext) => Promise<void>;
  reviewMerge: (context: CoreContext, deploymentId: string, answers?: MergeAnswers) => Promise<void>;
  closeReview: () => void;
  /** Applies the reviewed merge, and then restores the rest of the file. */
  applyMerge: (context: CoreContext) => Promise<void>;
  cancelOperation: () => void;
  /** Discards the file and its key, and deletes the cached copy. */
  discardFile: () => void;
}

type StepHandler = (progress: ProgressOptions) => Promise<Partial<RestoreState>>;

const INITIAL_STATE: RestoreState = {
  file: null,
  preview: null,
  isRestored: false,
  review: null,
  mergeResults: {},
  operation: null,
  error: null,
};

function releaseFile(file: PickedFile | null | undefined): void {
  // The next start deletes a copy that remains.
  file?.release().catch(() => undefined);
}

function getBranch({ branches }: RestorePreview, deploymentId: string): FileBranch {
  return branches.find((branch) => branch.deploymentId === deploymentId) as FileBranch;
}

export function createRestoreController(ports: Ports, lock: LockController): RestoreController {
  const changes = createEventEmitter();
  let state = INITIAL_STATE;
  let runningStep: AbortController | null = null;
  let databaseFileName: string | undefined;

  function updateState(values: Partial<RestoreState>): void {
    state = { ...state, ...values };
    changes.emit();
  }

  function discardFile(): void {
    runningStep?.abort();
    runningStep = null;
    releaseFile(state.file);
    updateState(INITIAL_STATE);
  }

  async function runStep(
    name: NonNullable<RestoreState['operation']>['name'] | null,
    handler: StepHandler,
  ): Promise<void> {
    if (runningStep) return;
    const step = (runningStep = new AbortController());
    updateState({ error: null, operation: name && { name, fraction: 0 } });
    const values = await handler({
      signal: step.signal,
      onProgress(exactFraction) {
        const fraction = floorToPercent(exactFraction);
        const { operation } = state;
        if (runningStep === step && operation && fraction > operation.fraction)
          updateState({ operation: { ...operation, fraction } });
      },
    }).catch((error: unknown): Partial<RestoreState> =>
      hasErrorCode(error, 'cancelled') ? {} : { error: toAppError(error) },
    );
    if (runningStep !== step) return releaseFile(values.file);
    runningStep = null;
    updateState({ ...values, operation: null });
  }

  function runPreviewStep(
    name: 'restore' | 'review' | 'merge',
    handler: (preview: RestorePreview, progress: ProgressOptions) => ReturnType<StepHandler>,
  ): Promise<void> {
    const { preview } = state;
    return preview ? runStep(name, (progress) => handler(preview, progress)) : Promise.resolve();
  }

  function applyRestore(context: CoreContext): Promise<void> {
    return runPreviewStep('restore', async (preview, progress) => {
      try {
        if (!state.isRestored) await restoreBackup(context, preview, progress);
        return { isRestored: true };
      } catch (error) {
        if (!hasErrorCode(error, 'restore_preview_outdated')) throw error;
        return { error, preview: await previewRestore(context, preview.backup, progress) };
      }
    });
  }

  async function applyReviewedMerge(context: CoreContext): Promise<void> {
    const { review } = state;
    if (!review) return;
    const { deploymentId, answers } = review;
    await runPreviewStep('merge', async (preview, progress) => {
      const branch = getBranch(preview, deploymentId);
      try {
        const result = await applyMerge(context, branch, review, progress);
        return { review: null, mergeResults: { ...state.mergeResults, [deploymentId]: result } };
      } catch (error) {
        if (!hasErrorCode(error, 'restore_preview_outdated')) throw error;
        return { error, review: await previewMerge(context, branch, answers, progress) };
      }
    });
    if (state.mergeResults[deploymentId]) await applyRestore(context);
  }

  // Another database must not inherit a file whose password has been entered.
  runWhileOpen(lock, ({ fileName }) => {
    if (fileName !== databaseFileName) discardFile();
    databaseFileName = fileName;
    return () => undefined;
  });

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    discardFile,
    cancelOperation: () => runningStep?.abort(),
    pickFile: () =>
      runStep(null, async () => {
        const file = await ports.filePicker.pickFile();
        if (!file) return {};
        await readHeader(file).catch((error: unknown) => {
          releaseFile(file);
          throw error;
        });
        releaseFile(state.file);
        return { ...INITIAL_STATE, file };
      }),
    submitPassword: (context, password) =>
      runStep('preview', (progress) =>
        context.trackWork(async () => {
          if (!state.file) return {};
          const backup = await openBackup(ports.cryptoProvider, state.file, password);
          return { preview: await previewRestore(context, backup, progress) };
        }),
      ),
    applyRestore,
    reviewMerge: (context, deploymentId, answers) =>
      runPreviewStep('review', async (preview, progress) => ({
        review: await previewMerge(context, getBranch(preview, deploymentId), answers, progress),
      })),
    closeReview: () => updateState({ review: null, error: null }),
    applyMerge: (context) => context.trackWork(() => applyReviewedMerge(context)),
  };
}
