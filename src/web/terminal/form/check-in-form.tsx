/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { useLayoutEffect } from 'preact/hooks';
import { createNextConvoyValues } from '../../../domain/check-in/form-values';
import type { TerminalConfig } from '../../../domain/lan/lan-api';
import { checkInFormMessages } from '../../../i18n/check-in-form-messages';
import { checkInMessages } from '../../../i18n/check-in-messages';
import { useMessages } from '../../shared/preferences';
import { DuplicateDialog } from '../duplicate-dialog';
import type { TerminalProps } from '../terminal-services';
import { createDraft, type FormDraft } from './form-draft';
import { SubmissionStatus } from './submission-status';
import { UnitFields } from './unit-fields';
import { useDraftEditor } from './use-draft-editor';
import { useSubmission } from './use-submission';

const DRAFT_KEY = 'draft';

export function CheckInForm({
  services,
  state,
  config,
}: TerminalProps & { config: TerminalConfig }): ComponentChildren {
  const { tabStorage, clock } = services;
  const messages = { ...useMessages(checkInMessages), ...useMessages(checkInFormMessages) };
  const editor = useDraftEditor(
    () => ({ ...createDraft(), ...tabStorage.readValue<FormDraft>(DRAFT_KEY) }),
    config,
    clock,
  );
  const { isPending, duplicateError, lastSavedKey, submitDraft, confirmDuplicate, returnToForm } =
    useSubmission(services, editor);

  // A reload must not restore values that are already queued, or the operator would enter the unit twice.
  useLayoutEffect(
    () => tabStorage.writeValue(DRAFT_KEY, isPending ? {} : editor.draft),
    [tabStorage, isPending, editor.draft],
  );

  function handleSubmit(event: Event): void {
    event.preventDefault();
    submitDraft(createDraft());
  }

  return (
    <>
      <form className="stack" aria-label={messages.title} aria-busy={isPending} onSubmit={handleSubmit}>
        <fieldset className="stack" disabled={isPending}>
          <UnitFields editor={editor} />
        </fieldset>
        <div className="form-footer">
          <SubmissionStatus state={state} entryKey={lastSavedKey} />
          <div className="tile columns">
            <button
              type="button"
              onClick={() => submitDraft(createDraft(createNextConvoyValues(editor.draft)))}
            >
              {messages.saveAndNext}
            </button>
            <button className="primary large">{messages.checkIn}</button>
          </div>
        </div>
      </form>
      {duplicateError && (
        <DuplicateDialog
          error={duplicateError}
          closeLabel={messages.backToForm}
          onConfirm={confirmDuplicate}
          onClose={returnToForm}
        />
      )}
    </>
  );
}
