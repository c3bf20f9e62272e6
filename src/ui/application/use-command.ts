import { useRef, useState } from 'react';
import { toAppError, type AppError } from '../../domain/errors/app-error';
import { formatError } from '../../i18n/errors/format-error';
import { findErrorLink } from './error-link';
import { useLanguage } from './use-language';
import { useToast } from './use-toast';

/** A command that finishes within this delay shows no spinner, to avoid flicker. */
export const SPINNER_DELAY_MS = 200;

export interface CommandOptions<Result> {
  onSuccess?: (result: Result) => void;
  /** The caller renders `error` itself. Otherwise a failure is shown as a toast. */
  isErrorInline?: boolean;
  /** Sets `isRunning` only after `SPINNER_DELAY_MS`, so that a quick command causes no render. */
  isRunningDelayed?: boolean;
}

export interface Command<Arguments extends unknown[]> {
  /** Ignored while an earlier call is running. */
  run: (...commandArguments: Arguments) => void;
  isRunning: boolean;
  /** The error of the last call, unless its code is `cancelled`. */
  error: AppError | null;
}

export function useCommand<Arguments extends unknown[], Result>(
  execute: (...commandArguments: Arguments) => Promise<Result>,
  { onSuccess, isErrorInline = false, isRunningDelayed = false }: CommandOptions<Result> = {},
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
    setIsRunning(!isRunningDelayed);
    const timeout = setTimeout(() => setIsRunning(true), SPINNER_DELAY_MS);
    setError(null);
    try {
      const result = await execute(...commandArguments);
      onSuccess?.(result);
    } catch (cause) {
      const appError = toAppError(cause);
      if (appError.code === 'cancelled') return;
      setError(appError);
      if (isErrorInline) return;
      // Without a form, no field shows its error.
      const [descriptor = appError] = Object.values(appError.fields ?? {});
      showToast({
        message: formatError(descriptor, language),
        link: findErrorLink(descriptor, language),
        tone: 'alarm',
      });
    } finally {
      clearTimeout(timeout);
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: (...commandArguments) => void runExclusively(commandArguments), isRunning, error };
}
