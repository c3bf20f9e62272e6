import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { getUnit } from '../../core/units/get-unit';
import type { CheckIn } from '../../domain/check-in/check-in-schema';
import { toCheckInInput } from '../../domain/check-in/form-input';
import { createNextConvoyValues } from '../../domain/check-in/form-values';
import { getEntityId } from '../../domain/commands/command-request';
import type { Unit } from '../../domain/entities/unit';
import { pickChangedValues } from '../../domain/log/logged-fields';
import { resolveTimestampInput } from '../../domain/time/timestamp-input';
import { formatStrength } from '../../domain/units/strength';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { checkInMessages } from '../../i18n/check-in-messages';
import {
  goBack,
  useAppForm,
  useCoreContext,
  useDeployment,
  useMessages,
  useRouteRemoval,
  useToast,
  type AppForm,
} from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import {
  createCheckInDraft,
  getCheckInDraftKey,
  type CheckInDraft,
  type CheckInOrigin,
} from './check-in-draft';
import { continueConvoy } from './convoy-parameters';
import { useDuplicateConfirmation } from './use-duplicate-confirmation';

interface SubmitOptions {
  /** "Save and next". */
  hasNextUnit?: boolean;
  confirmsDuplicate?: boolean;
}

export type CheckInForm = AppForm<CheckInDraft, SubmitOptions>;

interface CheckInFormState {
  form: CheckInForm;
  savedUnitCount: number;
  duplicateDialog: ReactNode;
}

function toOriginInput(origin: CheckInOrigin | null): Partial<CheckIn> {
  if (origin?.kind === 'announced') return { announced_unit_id: origin.announcedUnitId, is_prefilled: true };
  if (origin?.kind === 'previous') return { previous_unit_id: origin.previousUnitId };
  return { sheet_key: origin?.sheetKey };
}

export function useCheckInForm(defaultValues: CheckInDraft, sourceName: string): CheckInFormState {
  const context = useCoreContext();
  const executeCommand = useCommandExecutor();
  const messages = useMessages(checkInMessages);
  const showToast = useToast();
  const deploymentId = useDeployment().deployment.id;
  const [savedUnitCount, setSavedUnitCount] = useState(0);
  const { catchDuplicate, duplicateDialog } = useDuplicateConfirmation(messages.confirmDuplicate);

  async function submitUnit(values: CheckInDraft, options: SubmitOptions = {}): Promise<Unit | false> {
    const input = {
      ...toCheckInInput(values),
      occurred_at: resolveTimestampInput(values.occurred_at),
      confirm_duplicate: options.confirmsDuplicate,
    };
    Keyboard.dismiss();
    return executeCommand('checkInUnit', { ...input, ...toOriginInput(values.origin) })
      .then((receipt) => getUnit(context.database, deploymentId, getEntityId(receipt)))
      .catch((error) => catchDuplicate(error, () => form.submit({ ...options, confirmsDuplicate: true })));
  }

  function handleSuccess(unit: Unit, { hasNextUnit }: SubmitOptions = {}): void {
    context.ports.deviceControls.playHaptic('success');
    showToast({
      message: messages.checkedIn(getUnitLabel(unit), formatStrength(unit)),
      onUndo: () => executeCommand('voidUnit', { unit_id: unit.id }),
    });
    if (!hasNextUnit) goBack();
    else if (sourceName === 'scan') continueConvoy('/scan', form.getValues());
    else startNextUnit();
  }

  function startNextUnit(): void {
    const nextValues = { ...createCheckInDraft(), ...createNextConvoyValues(form.getValues()) };
    form.reset(nextValues, { keepDefaultValues: true });
    setSavedUnitCount((count) => count + 1);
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
    const hasOnlyConvoyValues =
      Object.keys(pickChangedValues(values, createNextConvoyValues(values))).length === 0;
    if (hasOnlyConvoyValues || values.origin?.kind === 'scan') form.discardDraft();
  });

  return { form, savedUnitCount, duplicateDialog };
}
