import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { createNextConvoyValues, hasOnlyConvoyValues } from '../../domain/check-in/form-values';
import { checkInMessages } from '../../i18n/check-in-messages';
import {
  goBack,
  useAppForm,
  useApplication,
  useDeployment,
  useMessages,
  useRouteRemoval,
  type AppForm,
} from '../application';
import { createCheckInDraft, getCheckInDraftKey, type CheckInDraft } from './check-in-draft';
import { continueConvoy } from './convoy-parameters';
import { useCheckInSubmission, type CheckInResult, type DuplicateAnswer } from './use-check-in-submission';
import { useDuplicateConfirmation } from './use-duplicate-confirmation';

interface SubmitOptions {
  /** "Save and next". */
  hasNextUnit?: boolean;
  duplicateAnswer?: DuplicateAnswer;
}

export type CheckInForm = AppForm<CheckInDraft, SubmitOptions>;

interface CheckInFormState {
  form: CheckInForm;
  savedUnitCount: number;
  dialog: ReactNode;
}

export function useCheckInForm(defaultValues: CheckInDraft, sourceName: string): CheckInFormState {
  const { lock, ports, toasts } = useApplication();
  const deploymentId = useDeployment().deployment.id;
  const [savedUnitCount, setSavedUnitCount] = useState(0);
  const { submitDraft, identityDialog } = useCheckInSubmission();
  const { catchDuplicate, duplicateDialog } = useDuplicateConfirmation(
    useMessages(checkInMessages).confirmDuplicate,
  );

  function submitUnit(values: CheckInDraft, options: SubmitOptions = {}): Promise<CheckInResult | false> {
    return submitDraft(values, options.duplicateAnswer).catch((error) =>
      catchDuplicate(
        error,
        () => form.submit({ ...options, duplicateAnswer: 'another_unit' }),
        () => form.submit({ ...options, duplicateAnswer: 'same_unit' }),
      ),
    );
  }

  function handleSuccess({ unitId, toast }: CheckInResult, { hasNextUnit }: SubmitOptions = {}): void {
    ports.deviceControls.playHaptic('success');
    // The toast names the unit, and the app can have locked since the commit.
    if (toast && lock.getState().status === 'unlocked') toasts.showToast(toast);
    if (defaultValues.origin?.kind === 'previous') router.replace(`/unit/${unitId}`);
    else if (!hasNextUnit) goBack();
    else if (sourceName === 'scan') continueConvoy('/scan', form.getValues());
    else startNextUnit();
  }

  function startNextUnit(): void {
    const nextValues = { ...createCheckInDraft(), ...createNextConvoyValues(form.getValues()) };
    form.reset(nextValues, { keepDefaultValues: true });
    setSavedUnitCount((previousCount) => previousCount + 1);
  }

  const form: CheckInForm = useAppForm({
    defaultValues,
    draftKey: getCheckInDraftKey(deploymentId, sourceName),
    onSubmit: submitUnit,
    onSuccess: handleSuccess,
  });

  // Removing the route ends a convoy, and the draft of a cancelled scan must not retain its contact.
  useRouteRemoval(() => {
    const values = form.getValues();
    if (hasOnlyConvoyValues(values) || values.origin?.kind === 'scan') form.discardDraft();
  });

  return { form, savedUnitCount, dialog: identityDialog ?? duplicateDialog };
}
