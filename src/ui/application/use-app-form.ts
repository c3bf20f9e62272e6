import { useEffect, useRef, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { DraftKey } from '../../core/drafts/drafts';
import { pickEditedValues } from '../../domain/drafts/edit-draft';
import { toAppError, type AppError, type ErrorDescriptor } from '../../domain/errors/app-error';
import { formatError } from '../../i18n/errors/format-error';
import { findErrorLink, type ErrorLink } from './error-link';
import { useCommand } from './use-command';
import { useFormDraft } from './use-form-draft';
import { useLanguage } from './use-language';

/** A write can finish between the two taps of a double tap, so an unedited form ignores the second one. */
const RESUBMIT_DELAY_MS = 600;

/** The options of `executeCommand` for a form with `isEdit`. */
export interface EditOptions {
  base_seq?: number;
}

export interface LinkedFieldError extends FieldError {
  link?: ErrorLink;
}

interface AppFormOptions<Values, Result, SubmitOptions> {
  defaultValues: Values;
  /** Null for a form with a PIN or a password. */
  draftKey: DraftKey | null;
  /**
   * The form edits a stored record, whose current values are `defaultValues`. Unedited fields are submitted with those
   * values, and a draft does not restore a field that has changed in the record.
   */
  isEdit?: boolean;
  /** Validates and saves. Returning false keeps the draft and skips `onSuccess`. */
  onSubmit: (
    values: Values,
    options: SubmitOptions | undefined,
    editOptions: EditOptions,
  ) => Promise<Result | false>;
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
  /** Null unless the draft has values for fields that have changed in the record since. */
  restoreOutdatedValues: (() => void) | null;
  discardDraft: () => void;
}

export type AppForm<Values extends FieldValues, SubmitOptions = never> = UseFormReturn<Values> &
  FormStatus<SubmitOptions>;

/** react-hook-form with a persisted draft, single-flight submission, and `AppError`s mapped to the fields. */
export function useAppForm<Values extends FieldValues, Result = unknown, SubmitOptions = never>({
  defaultValues,
  draftKey,
  isEdit = false,
  onSubmit,
  onSuccess,
  mapErrorPath = (path) => path,
}: AppFormOptions<Values, Result, SubmitOptions>): AppForm<Values, SubmitOptions> {
  const language = useLanguage();
  const form = useForm<Values>({ defaultValues: defaultValues as DefaultValues<Values> });
  const { subscribe, clearErrors, getFieldState } = form;
  const [initialValues] = useState(defaultValues);
  const draft = useFormDraft(form, { draftKey, initialValues, isEdit });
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
      const fieldError: LinkedFieldError = {
        type: descriptor.code,
        message: formatError(descriptor, language),
        link: findErrorLink(descriptor, language),
      };
      if (get(form.getValues(), name) === undefined) formError = descriptor;
      else form.setError(name, fieldError);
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
      const values = form.getValues();
      const result = await (isEdit
        ? onSubmit({ ...defaultValues, ...pickEditedValues(values, initialValues) }, options, {
            base_seq: draft.getBaseSeq(),
          })
        : onSubmit(values, options, {}));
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
    restoreOutdatedValues: draft.restoreOutdatedValues,
    discardDraft() {
      form.reset();
      void draft.deleteDraft();
    },
  };
}
