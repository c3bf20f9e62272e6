/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import { toAppError, type FieldErrors } from '../../../domain/errors/app-error';
import type { Language } from '../../../domain/language';
import { commonMessages } from '../../../i18n/common-messages';
import { deskMessages } from '../../../i18n/desk-messages';
import { logbookMessages } from '../../../i18n/logbook-messages';
import { Dialog } from '../../shared/dialog';
import type { CommandDraft } from '../../station/queue/queue-entry';
import { QuotedEntry } from '../log/entry-content';
import { useDesk } from '../use-desk';
import { useShortcut } from '../use-shortcut';
import { editDraft, hasTypedContent, type Draft } from './draft';
import { buildDraftCommand } from './draft-commands';
import { EntryFields } from './entry-fields';
import { RequestFields } from './request-fields';

interface DraftFormProps {
  draft: Draft;
  onSave: (command: CommandDraft) => void;
  onDiscard: () => void;
  /** Shown above the buttons. */
  children: ComponentChildren;
}

function getFormLabels(draft: Draft, language: Language): { title: string; save: string } {
  const messages = { ...logbookMessages[language], ...deskMessages[language] };
  if (draft.kind === 'request') return { title: messages.newRequest, save: messages.saveRequest };
  if (!draft.original) return { title: messages.newEntry, save: messages.saveEntry };
  return { title: messages.correctionTitle(draft.original.seq), save: messages.saveCorrection };
}

/** The schema reports a missing subject and text at `subject`; this form shows that error at `text`. */
function toFormErrors(fields: FieldErrors): FieldErrors {
  const errors = Object.entries(fields).map(([path, error]) => [
    path === 'subject' && error.code === 'value_required' ? 'text' : path.replace(/\.\d+$/, ''),
    error,
  ]);
  return Object.fromEntries(errors);
}

/** An entry cannot be changed once it is saved, so Enter alone never submits: the form has no submit button. */
export function DraftForm({ draft, onSave, onDiscard, children }: DraftFormProps): ComponentChildren {
  const { store, state, clock, language } = useDesk();
  const messages = { ...commonMessages[language], ...deskMessages[language] };
  const labels = getFormLabels(draft, language);
  const formRef = useRef<HTMLFormElement>(null);
  const [errors, setErrors] = useState<FieldErrors>({});
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const original = draft.kind === 'entry' ? draft.original : null;
  const isPrefilled = draft.kind === 'entry' && (original || draft.values.sender || draft.values.text);
  const [focusTarget, setFocusTarget] = useState({ selector: isPrefilled ? 'textarea' : 'input' });
  useLayoutEffect(() => {
    const field = formRef.current?.querySelector<HTMLElement>(focusTarget.selector);
    field?.focus();
    // The field's error and the buttons for an ambiguous time are rendered below it.
    field?.closest('.columns')?.scrollIntoView({ block: 'nearest' });
  }, [focusTarget]);

  function validateDraft(checkedDraft: Draft): { command?: CommandDraft; fields: FieldErrors } {
    try {
      const context = { deploymentId: state.deployment?.id, clock, language };
      return { command: buildDraftCommand(checkedDraft, context), fields: {} };
    } catch (cause) {
      const { fields } = toAppError(cause);
      if (!fields) throw cause;
      return { fields: toFormErrors(fields) };
    }
  }

  function saveDraft(): void {
    const { command, fields } = validateDraft(draft);
    if (command) return onSave(command);
    // A repeated key press or click reaches the next, blank form.
    if (!draft.isEdited && !isPrefilled) return setFocusTarget({ selector: 'input' });
    setErrors(fields);
    setFocusTarget({ selector: '[aria-invalid=true]' });
  }

  function handleChange(changes: Partial<Draft>): void {
    const editedDraft = editDraft(draft, changes, clock);
    store.drafts.setActiveDraft(editedDraft);
    if (Object.keys(errors).length === 0) return;
    // Typing removes the errors that it fixes, and adds none.
    const { fields } = validateDraft(editedDraft);
    setErrors(Object.fromEntries(Object.entries(fields).filter(([path]) => path in errors)));
  }

  useShortcut('Control+Enter', saveDraft);
  const fieldsProps = { errors, onChange: handleChange };
  return (
    <form
      ref={formRef}
      className="draft-form"
      aria-label={labels.title}
      onSubmit={(event) => event.preventDefault()}
    >
      <div className="tile fields fill">
        <h2>{labels.title}</h2>
        {original && (
          <>
            <QuotedEntry entry={original} />
            <p className="detail">{logbookMessages[language].correctionHint}</p>
          </>
        )}
        {draft.kind === 'entry' ? (
          <EntryFields draft={draft} {...fieldsProps} />
        ) : (
          <RequestFields draft={draft} {...fieldsProps} />
        )}
      </div>
      <div className="tile fields form-footer">
        {children}
        <div className="row">
          <button
            type="button"
            className="fill primary"
            aria-keyshortcuts="Control+Enter"
            onClick={saveDraft}
          >
            {labels.save}
            <kbd aria-hidden>{messages.controlKey}+Enter</kbd>
          </button>
          <button
            type="button"
            onClick={() => (hasTypedContent(draft) ? setIsDiscardDialogOpen(true) : onDiscard())}
          >
            {messages.discardDraft}
          </button>
        </div>
      </div>
      {isDiscardDialogOpen && (
        <Dialog
          title={messages.discardTitle}
          confirmLabel={messages.discardDraft}
          closeLabel={messages.cancel}
          onConfirm={onDiscard}
          onClose={() => setIsDiscardDialogOpen(false)}
        >
          <p>{messages.discardWarning}</p>
        </Dialog>
      )}
    </form>
  );
}
