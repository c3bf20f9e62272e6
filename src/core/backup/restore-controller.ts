import { hasErrorCode, toAppError, type AppError } from '../../domain/errors/app-error';
import { createEventEmitter } from '../../domain/event-emitter';
import { floorToPercent, scaleProgress, type ProgressOptions } from '../../domain/progress';
import type { CoreContext } from '../context';
import type { LockController } from '../lock/lock-controller';
import { runWhileOpen } from '../lock/run-while-open';
import { mergeExtraEntries } from '../merge/merge-entries';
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
  operation: { name: 'preview' | 'restore' | 'merge'; fraction: number } | null;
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
  mergeEntries: (context: CoreContext, deploymentId: string, seqs: ReadonlySet<number>) => Promise<void>;
  cancelOperation: () => void;
  /** Forgets the file and its key, and deletes the cached copy. */
  discardFile: () => void;
}

type StepHandler = (progress: ProgressOptions) => Promise<Partial<RestoreState>>;

const INITIAL_STATE: RestoreState = {
  file: null,
  preview: null,
  isRestored: false,
  operation: null,
  error: null,
};

function releaseFile(file: PickedFile | null | undefined): void {
  // The next start deletes a copy that remains.
  file?.release().catch(() => undefined);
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
    name: 'restore' | 'merge',
    handler: (preview: RestorePreview, progress: ProgressOptions) => ReturnType<StepHandler>,
  ): Promise<void> {
    const { preview } = state;
    return preview ? runStep(name, (progress) => handler(preview, progress)) : Promise.resolve();
  }

  // Whoever opens another database must not inherit a file whose password has been entered.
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
    applyRestore: (context) =>
      runPreviewStep('restore', async (preview, progress) => {
        try {
          if (!state.isRestored) await restoreBackup(context, preview, progress);
          return { isRestored: true };
        } catch (error) {
          if (!hasErrorCode(error, 'restore_preview_outdated')) throw error;
          return { error, preview: await previewRestore(context, preview.backup, progress) };
        }
      }),
    mergeEntries: (context, deploymentId, seqs) =>
      runPreviewStep('merge', (preview, progress) =>
        context.trackWork(async () => {
          await mergeExtraEntries(
            context,
            preview.backup,
            { deploymentId, seqs },
            scaleProgress(progress, 0, 0.5),
          );
          const { plans: currentPlans } = await previewRestore(
            context,
            preview.backup,
            scaleProgress(progress, 0.5, 1),
          );
          // The other plans stay, because they describe a restore that may already be applied.
          const plans = preview.plans.map((plan, index) =>
            plan.deploymentId === deploymentId ? (currentPlans[index] ?? plan) : plan,
          );
          return { preview: { ...preview, plans } };
        }),
      ),
  };
}
