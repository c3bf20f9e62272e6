/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { useLayoutEffect } from 'preact/hooks';
import { createNextConvoyValues } from '../../../domain/check-in/form-values';
import { checkInFormMessages } from '../../../i18n/check-in-form-messages';
import { checkInMessages } from '../../../i18n/check-in-messages';
import type { JsonStorage } from '../../shared/json-storage';
import { useMessages } from '../../shared/preferences';
import { useStation } from '../../station/station-context';
import type { GateOutcome } from '../command-status';
import { IdentityDialog } from '../identity-dialog';
import { createDraft, type FormDraft } from './form-draft';
import { UnitFields } from './unit-fields';
import type { DraftEditor } from './use-draft-editor';
import { useSubmission } from './use-submission';

const DRAFT_KEY = 'draft';

interface CheckInFormProps {
  editor: DraftEditor;
  onOutcome: (outcome: GateOutcome) => void;
}

export function readStoredDraft(tabStorage: JsonStorage): FormDraft {
  return { ...createDraft(), ...tabStorage.readValue<FormDraft>(DRAFT_KEY) };
}

export function CheckInForm({ editor, onOutcome }: CheckInFormProps): ComponentChildren {
  const { tabStorage } = useStation();
  const messages = { ...useMessages(checkInMessages), ...useMessages(checkInFormMessages) };
  const { question, submitDraft, answerQuestion, returnToForm } = useSubmission(editor, onOutcome);
  useLayoutEffect(() => tabStorage.writeValue(DRAFT_KEY, editor.draft), [tabStorage, editor.draft]);

  function handleSubmit(event: Event): void {
    event.preventDefault();
    submitDraft(createDraft());
  }

  return (
    <>
      <form className="stack" aria-label={messages.title} onSubmit={handleSubmit}>
        <UnitFields editor={editor} />
        <div className="form-footer tile columns">
          <button
            type="button"
            onClick={() => submitDraft(createDraft(createNextConvoyValues(editor.draft)))}
          >
            {messages.saveAndNext}
          </button>
          <button className="primary large">{messages.checkIn}</button>
        </div>
      </form>
      {question && (
        <IdentityDialog
          key={question.unit.id}
          input={question.input}
          unit={question.unit}
          closeLabel={messages.backToForm}
          onSameUnit={() => answerQuestion(true)}
          onAnotherUnit={() => answerQuestion(false)}
          onClose={returnToForm}
        />
      )}
    </>
  );
}
