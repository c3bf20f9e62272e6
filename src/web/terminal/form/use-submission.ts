import { useRef, useState } from 'preact/hooks';
import type { ApiError } from '../../shared/api-client';
import type { QueueEntry } from '../queue/queue-entry';
import type { TerminalServices } from '../terminal-services';
import type { FormDraft } from './form-draft';
import type { DraftEditor } from './use-draft-editor';

/** After this time the form is free for the next unit, and the entry waits in the queue. */
const RESPONSE_TIMEOUT_MS = 1500;
/** A submission can finish between the two taps of a double tap. */
const RESUBMIT_DELAY_MS = 600;

interface PendingSubmission {
  key: string;
  /** Replaces the form's values once the check-in is delivered or queued. */
  nextDraft: FormDraft;
  duplicateEntry?: QueueEntry;
}

export interface Submission {
  /** True while the form's values are also in the queue. */
  isPending: boolean;
  duplicateError: ApiError | null;
  lastSavedKey: string | null;
  submitDraft: (nextDraft: FormDraft) => void;
  confirmDuplicate: () => void;
  returnToForm: () => void;
}

/** Queues the draft first, then waits briefly, so that a reachable phone's refusal still finds the form filled in. */
export function useSubmission({ client, pollNow }: TerminalServices, editor: DraftEditor): Submission {
  const [pending, setPending] = useState<PendingSubmission | null>(null);
  const [lastSavedKey, setLastSavedKey] = useState<string | null>(null);
  const isPendingRef = useRef(false);
  const lastResetRef = useRef({ draftJson: '', timeMs: 0 });

  function updatePending(submission: PendingSubmission | null): void {
    isPendingRef.current = submission !== null;
    setPending(submission);
  }

  async function awaitOutcome({ key, nextDraft }: PendingSubmission): Promise<void> {
    updatePending({ key, nextDraft });
    if (!client.getState().failure) {
      await Promise.race([pollNow(), new Promise((resolve) => setTimeout(resolve, RESPONSE_TIMEOUT_MS))]);
    }
    const entry = client.getState().entries.find((queuedEntry) => queuedEntry.key === key);
    if (entry?.rejection?.code === 'duplicate_unit')
      return updatePending({ key, nextDraft, duplicateEntry: entry });
    updatePending(null);
    if (entry?.rejection?.fields) {
      client.discardEntry(key);
      return editor.showErrors(entry.rejection.fields);
    }
    editor.updateDraft(nextDraft);
    lastResetRef.current = { draftJson: JSON.stringify(nextDraft), timeMs: performance.now() };
    setLastSavedKey(key);
    scrollTo(0, 0);
  }

  return {
    isPending: pending !== null,
    duplicateError: pending?.duplicateEntry?.rejection ?? null,
    lastSavedKey,
    submitDraft(nextDraft) {
      const { draftJson, timeMs } = lastResetRef.current;
      const isDoubleTap =
        draftJson === JSON.stringify(editor.draft) && performance.now() - timeMs < RESUBMIT_DELAY_MS;
      if (isPendingRef.current || isDoubleTap) return;
      setLastSavedKey(null);
      const result = editor.validateForm();
      if (!result) return;
      void awaitOutcome({
        key: client.enqueueCheckIn(editor.config.deployment, result.input, result.arrivalMs),
        nextDraft,
      });
    },
    confirmDuplicate() {
      if (!pending?.duplicateEntry) return;
      client.resubmitEntry(pending.key, { ...pending.duplicateEntry.input, confirm_duplicate: true });
      void awaitOutcome(pending);
    },
    returnToForm() {
      if (pending) client.discardEntry(pending.key);
      updatePending(null);
    },
  };
}
