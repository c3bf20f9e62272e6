import { useRef, useState } from 'react';
import type { ProgressOptions } from '../../domain/progress';
import { useCommand, type Command, type CommandOptions } from './use-command';

export interface OperationProgress {
  isRunning: boolean;
  /** From 0 to 1. */
  fraction: number;
  cancel: () => void;
}

/** `useCommand` with progress and cancellation. Unmounting does not cancel, so a lock lets the work finish. */
export function useLongOperation<Arguments extends unknown[], Result>(
  execute: (progress: ProgressOptions, ...operationArguments: Arguments) => Promise<Result>,
  options?: CommandOptions<Result>,
): Command<Arguments> & OperationProgress {
  const abortControllerRef = useRef<AbortController>(null);
  const [percent, setPercent] = useState(0);
  const command = useCommand((...operationArguments: Arguments) => {
    abortControllerRef.current = new AbortController();
    setPercent(0);
    const progress: ProgressOptions = {
      signal: abortControllerRef.current.signal,
      onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
    };
    return execute(progress, ...operationArguments);
  }, options);
  return { ...command, fraction: percent / 100, cancel: () => abortControllerRef.current?.abort() };
}
