import type { CoreContext } from '../context';
import { deleteDraft, saveDraft, type DraftKey } from './drafts';

/** Stores `value` as the draft; null deletes it. */
export type DraftWriter = (value: object | null) => Promise<void>;

/**
 * Writes without a debounce delay, so that a killed app loses nothing. Values that arrive during a write are
 * coalesced into the next one, and `context.close` waits for the last.
 */
export function createDraftWriter(context: CoreContext, draftKey: DraftKey): DraftWriter {
  let pendingValue: object | null | undefined;
  let runningFlush: Promise<void> | null = null;

  async function flushPendingValues(): Promise<void> {
    try {
      while (pendingValue !== undefined) {
        const value = pendingValue;
        pendingValue = undefined;
        await (value === null ? deleteDraft(context, draftKey) : saveDraft(context, draftKey, value));
      }
    } finally {
      runningFlush = null;
    }
  }

  return (value) => {
    pendingValue = value;
    return (runningFlush ??= context.trackWork(flushPendingValues));
  };
}
