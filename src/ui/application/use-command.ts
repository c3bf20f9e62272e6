import { useRef, useState } from 'react';
import { toAppError, type AppError } from '../../domain/errors/app-error';
import { formatError } from '../../i18n/errors/format-error';
import { useLanguage } from './use-language';
import { useToast } from './use-toast';

export interface CommandOptions<Result> {
  onSuccess?: (result: Result) => void;
  /** The caller renders `error` itself. Otherwise a failure is shown as a toast. */
  isErrorInline?: boolean;
}

export interface Command<Arguments extends unknown[]> {
  /** Ignored while an earlier call is running. */
  run: (...commandArguments: Arguments) => void;
  isRunning: boolean;
  /** The failure of the last call. A cancellation is no failure. */
  error: AppError | null;
}

export function useCommand<Arguments extends unknown[], Result>(
  execute: (...commandArguments: Arguments) => Promise<Result>,
  { onSuccess, isErrorInline = false }: CommandOptions<Result> = {},
): Command<Arguments> {
  const language = useLanguage();
  const showToast = useToast();
  // A second tap can arrive before the state update has rendered.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<AppError | null>(null);

  async function runExclusively(commandArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      const result = await execute(...commandArguments);
      onSuccess?.(result);
    } catch (cause) {
      const appError = toAppError(cause);
      if (appError.code === 'cancelled') return;
      setError(appError);
      if (!isErrorInline) showToast({ message: formatError(appError, language), tone: 'alarm' });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: (...commandArguments) => void runExclusively(commandArguments), isRunning, error };
}
