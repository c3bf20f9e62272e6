import { useEffect, useRef, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { DraftKey } from '../../core/drafts/drafts';
import { toAppError, type AppError, type ErrorDescriptor } from '../../domain/errors/app-error';
import { formatError } from '../../i18n/errors/format-error';
import { useCommand } from './use-command';
import { useFormDraft } from './use-form-draft';
import { useLanguage } from './use-language';

/** A write can finish between the two taps of a double tap, so an unedited form ignores the second one. */
const RESUBMIT_DELAY_MS = 600;

interface AppFormOptions<Values, Result, SubmitOptions> {
  defaultValues: Values;
  /** Null for a form with a PIN or a password. */
  draftKey: DraftKey | null;
  /** Validates and saves. Returning false keeps the draft and skips `onSuccess`. */
  onSubmit: (values: Values, options?: SubmitOptions) => Promise<Result | false>;
  onSuccess?: (result: Result, options?: SubmitOptions) => void;
  /** Maps a path in `AppError.fields` to the name of the form field, where they differ. */
  mapErrorPath?: (path: string) => string;
}

export interface FormStatus<SubmitOptions = never> {
  submit: (options?: SubmitOptions) => void;
  /** Submits again with the options of the last submission. */
  retrySubmit: () => void;
  isSubmitting: boolean;
  submitError: ErrorDescriptor | null;
  isDraftRestored: boolean;
  discardDraft: () => void;
}

export type AppForm<Values extends FieldValues, SubmitOptions = never> = UseFormReturn<Values> &
  FormStatus<SubmitOptions>;

/** react-hook-form with a persisted draft, single-flight submission, and `AppError`s mapped to the fields. */
export function useAppForm<Values extends FieldValues, Result = unknown, SubmitOptions = never>({
  defaultValues,
  draftKey,
  onSubmit,
  onSuccess,
  mapErrorPath = (path) => path,
}: AppFormOptions<Values, Result, SubmitOptions>): AppForm<Values, SubmitOptions> {
  const language = useLanguage();
  const form = useForm<Values>({ defaultValues: defaultValues as DefaultValues<Values> });
  const { subscribe, clearErrors, getFieldState } = form;
  const draft = useFormDraft(form, draftKey);
  const [submitError, setSubmitError] = useState<ErrorDescriptor | null>(null);
  const isSavedRef = useRef(false);
  const hasFailedRef = useRef(false);
  const lastOptionsRef = useRef<SubmitOptions>(undefined);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name }) {
          isSavedRef.current = false;
          setSubmitError(null);
          if (name && getFieldState(name as Path<Values>).error) clearErrors(name as Path<Values>);
        },
      }),
    [subscribe, clearErrors, getFieldState],
  );

  function showError(error: AppError): void {
    hasFailedRef.current = true;
    let formError: ErrorDescriptor = error;
    for (const [path, descriptor] of Object.entries(error.fields ?? {})) {
      const name = mapErrorPath(path) as Path<Values>;
      if (get(form.getValues(), name) === undefined) formError = descriptor;
      else form.setError(name, { type: descriptor.code, message: formatError(descriptor, language) });
    }
    if (error.code !== 'cancelled') setSubmitError(formError);
  }

  async function submitValues(options?: SubmitOptions): Promise<void> {
    if (isSavedRef.current) return;
    lastOptionsRef.current = options;
    // `clearErrors` renders the form even if it has no error.
    if (hasFailedRef.current) clearErrors();
    hasFailedRef.current = false;
    setSubmitError(null);
    try {
      const result = await onSubmit(form.getValues(), options);
      if (result === false) return;
      await draft.deleteDraft();
      onSuccess?.(result, options);
      isSavedRef.current = true;
      setTimeout(() => (isSavedRef.current = false), RESUBMIT_DELAY_MS);
    } catch (error) {
      showError(toAppError(error));
    }
  }

  const submitCommand = useCommand(submitValues, { isRunningDelayed: true });

  return {
    ...form,
    submit: submitCommand.run,
    retrySubmit: () => submitCommand.run(lastOptionsRef.current),
    isSubmitting: submitCommand.isRunning,
    submitError,
    isDraftRestored: draft.isRestored,
    discardDraft() {
      form.reset();
      void draft.deleteDraft();
    },
  };
}
