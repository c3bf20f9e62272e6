import { hasErrorCode, toAppError, type AppError } from '../../domain/errors/app-error';
import { createEventEmitter } from '../../domain/event-emitter';
import { floorToPercent } from '../../domain/progress';
import type { CoreContext } from '../context';
import type { LockController } from '../lock/lock-controller';
import { waitUntilUnlocked } from '../lock/wait-until-unlocked';
import type { ShareSheet } from '../ports/share-sheet';
import { runExport, type ExportJob } from './run-export';

export type ExportState =
  | { status: 'idle' }
  | { status: 'running'; job: ExportJob; fraction: number }
  | { status: 'failed'; job: ExportJob; error: AppError };

/** Runs one export at a time outside the screens, which a lock unmounts. */
export interface ExportController {
  getState: () => ExportState;
  subscribe: (listener: () => void) => () => void;
  /** Creates the file and opens the share sheet. Does nothing while an export runs; a failure goes to the state. */
  startExport: (context: CoreContext, job: ExportJob) => Promise<void>;
  /** Cancels a running export, or dismisses a failure. */
  cancelExport: () => void;
}

const IDLE_STATE: ExportState = { status: 'idle' };

export function createExportController(shareSheet: ShareSheet, lock: LockController): ExportController {
  const changes = createEventEmitter();
  let state = IDLE_STATE;
  let abortController = new AbortController();

  function setState(nextState: ExportState): void {
    state = nextState;
    changes.emit();
  }

  function reportProgress(exactFraction: number): void {
    const fraction = floorToPercent(exactFraction);
    if (state.status === 'running' && fraction > state.fraction) setState({ ...state, fraction });
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    async startExport(context, job) {
      if (state.status === 'running') return;
      abortController = new AbortController();
      setState({ status: 'running', job, fraction: 0 });
      try {
        const file = await runExport(context, job, {
          signal: abortController.signal,
          onProgress: reportProgress,
        });
        setState(IDLE_STATE);
        await waitUntilUnlocked(lock, context.fileName);
        await shareSheet.shareFile(file);
      } catch (error) {
        const isCancelled = hasErrorCode(error, 'cancelled');
        setState(isCancelled ? IDLE_STATE : { status: 'failed', job, error: toAppError(error) });
      }
    },
    cancelExport() {
      if (state.status === 'running') abortController.abort();
      else setState(IDLE_STATE);
    },
  };
}
