import { AppError } from '../../domain/errors/app-error';
import { throwIfCancelled } from '../../domain/progress';

/** Applies to one chunk. The call never settles if the system has discarded its print view. */
export const PRINT_TIMEOUT_MS = 60_000;

type PrintCall = () => Promise<Uint8Array>;

/** A print call cannot be aborted, so a timeout or a cancellation abandons it. */
async function attemptPrint(printHtml: PrintCall, signal: AbortSignal | undefined): Promise<Uint8Array> {
  throwIfCancelled(signal);
  let abandonCall = (): void => undefined;
  const abandonment = new Promise<never>((_resolve, reject) => {
    abandonCall = () => reject(new Error(`No result within PRINT_TIMEOUT_MS=${PRINT_TIMEOUT_MS}`));
  });
  const timer = setTimeout(abandonCall, PRINT_TIMEOUT_MS);
  signal?.addEventListener('abort', abandonCall);
  try {
    return await Promise.race([abandonment, printHtml()]);
  } catch (cause) {
    throwIfCancelled(signal);
    throw new AppError('print_failed', 'PdfPrinter.printHtml failed', { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abandonCall);
  }
}

/** Retries once after a failure or a timeout, then throws `print_failed`. Throws `cancelled` as soon as `signal` aborts. */
export function printWithRetry(printHtml: PrintCall, signal?: AbortSignal): Promise<Uint8Array> {
  return attemptPrint(printHtml, signal).catch(() => attemptPrint(printHtml, signal));
}
