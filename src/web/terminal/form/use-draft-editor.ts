import { useEffect, useState } from 'preact/hooks';
import { toFormErrors } from '../../../domain/check-in/form-input';
import { toAppError, type FieldErrors } from '../../../domain/errors/app-error';
import type { GateConfig } from '../../../domain/gate/gate-roster';
import type { ServerClock } from '../../shared/server-clock';
import { validateDraft, type FormDraft, type ValidatedDraft } from './form-draft';

export interface DraftEditor {
  draft: FormDraft;
  config: GateConfig;
  clock: ServerClock;
  /** Keyed by form path. */
  errors: FieldErrors;
  updateDraft: (changes: Partial<FormDraft>) => void;
  /** Shows the errors and returns null if the draft is invalid. */
  validateForm: () => ValidatedDraft | null;
}

export function useDraftEditor(
  createInitialDraft: () => FormDraft,
  config: GateConfig,
  clock: ServerClock,
): DraftEditor {
  const [draft, setDraft] = useState(createInitialDraft);
  const [errors, setErrors] = useState<FieldErrors>({});
  const [submitCount, setSubmitCount] = useState(0);
  useEffect(() => document.querySelector<HTMLElement>('[aria-invalid=true]')?.focus(), [submitCount]);

  function tryValidateDraft(checkedDraft: FormDraft): { result: ValidatedDraft | null; fields: FieldErrors } {
    try {
      return { result: validateDraft(checkedDraft, config.organizations, clock), fields: {} };
    } catch (error) {
      return { result: null, fields: toAppError(error).fields ?? {} };
    }
  }

  return {
    draft,
    config,
    clock,
    errors,
    updateDraft(changes) {
      setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
      if (Object.keys(errors).length === 0) return;
      // Typing removes the errors that it fixes, and adds none.
      const { fields } = tryValidateDraft({ ...draft, ...changes });
      setErrors(Object.fromEntries(Object.entries(errors).filter(([path]) => path in fields)));
    },
    validateForm() {
      const { result, fields } = tryValidateDraft(draft);
      setErrors(toFormErrors(fields));
      setSubmitCount(submitCount + 1);
      return result;
    },
  };
}
