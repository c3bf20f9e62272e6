import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactNode } from 'react';
import { HTTP_STATUS_BY_ERROR_CODE } from '../../domain/errors/error-codes';
import { commonMessages } from '../../i18n/common-messages';
import { useMessages } from '../application';
import type { FormStatus } from '../application/use-app-form';
import { Banner, ErrorBanner } from './banner';
import { Button, type ButtonProps } from './button';
import { Columns } from './layout';
import { Text } from './text';
import { Tile } from './tile';

interface FormStatusProps {
  form: FormStatus;
}

export function DraftNotice({ form }: FormStatusProps): ReactNode {
  const messages = useMessages(commonMessages);
  if (!form.isDraftRestored) return null;
  if (form.restoreOutdatedValues)
    return (
      <Tile icon={FilePen} caption={messages.draftOutdated}>
        <Text variant="detail">{messages.draftOutdatedHint}</Text>
        <Columns>
          <Button label={messages.restoreDraft} onPress={form.restoreOutdatedValues} />
          <Button label={messages.discardDraft} onPress={form.discardDraft} />
        </Columns>
      </Tile>
    );
  const action = { label: messages.discardDraft, onPress: form.discardDraft };
  return <Banner icon={FilePen} message={messages.draftRestored} action={action} />;
}

/** Offers a retry unless the input or a rule caused the error, in which case the same values would fail again. */
export function FormError({ form: { submitError, retrySubmit } }: FormStatusProps): ReactNode {
  const isRetryable = submitError !== null && HTTP_STATUS_BY_ERROR_CODE[submitError.code] >= 500;
  return <ErrorBanner error={submitError} onRetry={isRetryable ? retrySubmit : undefined} />;
}

export function SubmitButton({
  form,
  ...buttonProps
}: FormStatusProps & Omit<ButtonProps, 'onPress'>): ReactNode {
  return (
    <>
      <FormError form={form} />
      <Button variant="primary" {...buttonProps} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
