import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { UnitSuggestion } from '../../domain/check-in/unit-suggestions';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { checkInMessages } from '../../i18n/check-in-messages';
import { useCommand, useCoreContext, useDeployment, useMessages } from '../application';
import { Button, FormError, HeaderIndicator, Row, Screen } from '../components';
import { FormTimestampField } from '../time/timestamp-field';
import type { CheckInDraft } from './check-in-draft';
import { openScanner } from './convoy-parameters';
import { loadSuggestedDraft } from './load-check-in-draft';
import { OriginNotice } from './origin-notice';
import { UnitDetailsFields } from './unit-details-fields';
import { useCheckInForm } from './use-check-in-form';

interface CheckInFormViewProps {
  defaultValues: CheckInDraft;
  /** `manual`, `scan`, or the id of the unit that prefills the form. */
  sourceName: string;
}

const styles = StyleSheet.create({ nextButton: { flex: 2 }, checkInButton: { flex: 3 } });

export function CheckInFormView({ defaultValues, sourceName }: CheckInFormViewProps): ReactNode {
  const context = useCoreContext();
  const messages = useMessages(checkInMessages);
  const formMessages = useMessages(checkInFormMessages);
  const { deployment } = useDeployment();
  const { form, savedUnitCount, dialog } = useCheckInForm(defaultValues, sourceName);
  const { control } = form;
  const arrivalText = useWatch({ control, name: 'occurred_at' })?.text;
  const arrivalLabel = formMessages.fields.occurred_at;
  const arrivalField = {
    element: <FormTimestampField control={control} name="occurred_at" label={arrivalLabel} />,
    summary: arrivalText && `${arrivalLabel} ${arrivalText}`,
    hasError: Boolean(useFormState({ control }).errors.occurred_at),
  };
  const suggestionCommand = useCommand(
    (suggestion: UnitSuggestion) => loadSuggestedDraft(context, deployment.id, suggestion, form.getValues()),
    { onSuccess: (draft) => form.reset(draft, { keepDefaultValues: true }) },
  );

  const footer = (
    <>
      <FormError form={form} />
      <Row align="stretch">
        {!defaultValues.origin && (
          <Button
            label={formMessages.saveAndNext}
            isLarge
            onPress={() => form.submit({ hasNextUnit: true })}
            style={styles.nextButton}
          />
        )}
        <Button
          label={formMessages.checkIn}
          variant="primary"
          isLarge
          isBusy={form.isSubmitting}
          onPress={form.submit}
          style={styles.checkInButton}
        />
      </Row>
    </>
  );
  const scanButton = (
    <HeaderIndicator
      icon={ScanQrCode}
      text={messages.scan}
      hasFullText
      label={messages.scan}
      onPress={() => openScanner(form.getValues())}
    />
  );
  // A new `key` scrolls back to the top and collapses the details for the next unit of a convoy.
  return (
    <Screen key={savedUnitCount} title={messages.title} actions={scanButton} footer={footer}>
      <OriginNotice form={form} />
      <UnitDetailsFields
        form={form}
        extraField={arrivalField}
        onSelectSuggestion={sourceName === 'manual' ? suggestionCommand.run : undefined}
      />
      {dialog}
    </Screen>
  );
}
