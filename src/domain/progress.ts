import { AppError } from './errors/app-error';
import { waitForDuration } from './wait-for-duration';

/** Options of every long-running operation. */
export interface ProgressOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('cancelled', 'Operation cancelled: signal is aborted');
}

const TIME_SLICE_MS = 16;

export interface TimeSlicer {
  isExpired(): boolean;
  /** Lets the event loop handle input and rendering, then starts a new slice. Throws if cancelled. */
  yieldToEventLoop(): Promise<void>;
}

/** For long loops: `if (slicer.isExpired()) await slicer.yieldToEventLoop()`. */
export function createTimeSlicer(signal?: AbortSignal): TimeSlicer {
  let deadline = performance.now() + TIME_SLICE_MS;
  return {
    isExpired: () => signal?.aborted === true || performance.now() > deadline,
    async yieldToEventLoop() {
      await waitForDuration(0);
      throwIfCancelled(signal);
      deadline = performance.now() + TIME_SLICE_MS;
    },
  };
}

/** The returned function yields once the time slice has expired, but never delays a batch whose `stepCount` is 1. */
export function createBatchYield(stepCount: number, signal?: AbortSignal): () => Promise<void> {
  const slicer = createTimeSlicer(signal);
  return async () => {
    if (stepCount > 1 && slicer.isExpired()) await slicer.yieldToEventLoop();
  };
}

/** Maps a step's progress into the range `start` to `end` of the whole operation. */
export function scaleProgress(
  { onProgress, signal }: ProgressOptions,
  start: number,
  end: number,
): ProgressOptions {
  return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) };
}

/** The progress of the step at `stepIndex` among `stepCount` equal steps. */
export function scaleStepProgress(
  options: ProgressOptions,
  stepIndex: number,
  stepCount: number,
): ProgressOptions {
  return scaleProgress(options, stepIndex / stepCount, (stepIndex + 1) / stepCount);
}

/** Limits the updates of a progress display to 100. */
export function floorToPercent(fraction: number): number {
  return Math.floor(fraction * 100) / 100;
}
