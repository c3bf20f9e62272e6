import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { resolveAvailableUntil } from '../../domain/check-in/form-input';
import { createFormValues } from '../../domain/check-in/form-values';
import { resolveTimestampInput, type TimestampInput } from '../../domain/time/timestamp-input';
import { announcedUnitMessages } from '../../i18n/announced-unit-messages';
import { goBack, useAppForm, useDeployment, useMessages, useToast } from '../application';
import { UnitDetailsFields } from '../check-in/unit-details-fields';
import { useCommandExecutor } from '../commands/use-command-executor';
import { DraftNotice, Screen, SubmitButton } from '../components';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { FormTimestampField } from '../time/timestamp-field';

const OPTIONAL_FIELDS = ['home_station', 'formation', 'contact_name', 'contact_phone', 'notes'] as const;

export function AnnounceUnitScreen(): ReactNode {
  const executeCommand = useCommandExecutor();
  const messages = useMessages(announcedUnitMessages);
  const showToast = useToast();
  const { deployment, isReadOnly } = useDeployment();
  const form = useAppForm({
    defaultValues: { ...createFormValues(), expected_at: null as TimestampInput },
    draftKey: { deploymentId: deployment.id, key: 'announced-unit' },
    onSubmit: (values) =>
      executeCommand('announceUnit', {
        ...values,
        available_until: resolveAvailableUntil(values),
        expected_at: resolveTimestampInput(values.expected_at, 'expected_at'),
      }),
    onSuccess() {
      showToast({ message: messages.announced(1) });
      goBack();
    },
  });
  const { control } = form;
  const arrivalText = useWatch({ control, name: 'expected_at' })?.text;
  const arrivalField = {
    element: (
      <FormTimestampField control={control} name="expected_at" label={messages.expectedAt} direction="due" />
    ),
    summary: arrivalText && messages.expectedTime(arrivalText),
    hasError: Boolean(useFormState({ control }).errors.expected_at),
  };
  if (isReadOnly) return <ReadOnlyScreen title={messages.announceUnit} />;
  return (
    <Screen title={messages.announceUnit} footer={<SubmitButton form={form} label={messages.announceUnit} />}>
      <DraftNotice form={form} />
      <UnitDetailsFields form={form} optionalFields={OPTIONAL_FIELDS} extraField={arrivalField} />
    </Screen>
  );
}
