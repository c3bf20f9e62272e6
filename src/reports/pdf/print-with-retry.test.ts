import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { PRINT_TIMEOUT_MS, printWithRetry } from './print-with-retry';

const PDF_BYTES = Uint8Array.of(1);
const createPendingPromise = () => new Promise(() => undefined);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each([
  ['stays pending', createPendingPromise],
  ['fails', () => Promise.reject(new Error('Out of memory'))],
])('a print call that %s is retried once', async (_description, printHtml) => {
  const recoveringPrinter = vi.fn().mockImplementationOnce(printHtml).mockResolvedValue(PDF_BYTES);
  const failingPrinter = vi.fn(printHtml);
  const results = Promise.allSettled([printWithRetry(recoveringPrinter), printWithRetry(failingPrinter)]);

  await vi.advanceTimersByTimeAsync(2 * PRINT_TIMEOUT_MS);

  expect(await results).toMatchObject([{ value: PDF_BYTES }, { reason: { code: 'print_failed' } }]);
  expect(failingPrinter).toHaveBeenCalledTimes(2);
});

test('a cancellation ends a pending print call at once, without a retry or a remaining timer', async () => {
  const controller = new AbortController();
  const printHtml = vi.fn(createPendingPromise);
  const result = printWithRetry(printHtml, controller.signal);

  controller.abort();

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(printHtml).toHaveBeenCalledTimes(1);
  expect(vi.getTimerCount()).toBe(0);
});
