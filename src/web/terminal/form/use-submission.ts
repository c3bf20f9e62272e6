import { useRef, useState } from 'preact/hooks';
import type { GateUnit } from '../../../domain/gate/gate-roster';
import { getLinkField, markAsDistinct, resolveIdentity } from '../../../domain/gate/resolve-identity';
import type { GateOutcome } from '../command-status';
import { buildCheckInDraft, buildSameUnitDraft } from '../gate-commands';
import { useGate } from '../use-gate';
import type { FormDraft, ValidatedDraft } from './form-draft';
import type { DraftEditor } from './use-draft-editor';

/** A submission finishes between the two taps of a double tap. */
const RESUBMIT_DELAY_MS = 600;

interface PendingCheckIn extends ValidatedDraft {
  /** Replaces the form's values once the check-in is queued. */
  nextDraft: FormDraft;
}

interface Submission {
  /** Set while the operator decides whether the entered unit is `unit`. */
  question: (PendingCheckIn & { unit: GateUnit }) | null;
  submitDraft: (nextDraft: FormDraft) => void;
  answerQuestion: (isSameUnit: boolean) => void;
  returnToForm: () => void;
}

/** Validates the draft and asks about known units before queueing, so that neither depends on the phone. */
export function useSubmission(editor: DraftEditor, onOutcome: (outcome: GateOutcome) => void): Submission {
  const { client, pollNow, view, language } = useGate();
  const [storedQuestion, setQuestion] = useState<Submission['question']>(null);
  // The unit can change while the dialog is open.
  const question = storedQuestion && {
    ...storedQuestion,
    unit: view.findUnit(storedQuestion.unit.id) ?? storedQuestion.unit,
  };
  const lastSubmissionRef = useRef({ draftJsons: [''], timeMs: 0 });

  function finishSubmission({ nextDraft }: PendingCheckIn, outcome: GateOutcome): void {
    const draftJsons = [editor.draft, { ...editor.draft, ...nextDraft }].map((draft) =>
      JSON.stringify(draft),
    );
    lastSubmissionRef.current = { draftJsons, timeMs: performance.now() };
    setQuestion(null);
    editor.updateDraft(nextDraft);
    onOutcome(outcome);
    scrollTo(0, 0);
    void pollNow();
  }

  function continueSubmission(checkIn: PendingCheckIn): void {
    const { input, uncertainUnit } = resolveIdentity(view, checkIn.input);
    if (uncertainUnit) return setQuestion({ ...checkIn, input, unit: uncertainUnit });
    const command = { ...buildCheckInDraft(view, input, language), timeMs: checkIn.arrivalMs };
    finishSubmission(checkIn, { commandId: client.enqueueCommand(command) });
  }

  return {
    question,
    returnToForm: () => setQuestion(null),
    submitDraft(nextDraft) {
      const { draftJsons, timeMs } = lastSubmissionRef.current;
      if (draftJsons.includes(JSON.stringify(editor.draft)) && performance.now() - timeMs < RESUBMIT_DELAY_MS)
        return;
      const result = editor.validateForm();
      if (result) continueSubmission({ ...result, nextDraft });
    },
    answerQuestion(isSameUnit) {
      if (!question) return;
      const { input, unit, arrivalMs } = question;
      if (!isSameUnit) return continueSubmission({ ...question, input: markAsDistinct(input, unit) });
      const linkField = getLinkField(unit);
      if (linkField) return continueSubmission({ ...question, input: { ...input, [linkField]: unit.id } });
      const command = { ...buildSameUnitDraft(view, input, unit, language), timeMs: arrivalMs };
      finishSubmission(question, { commandId: client.enqueueCommand(command) });
    },
  };
}
