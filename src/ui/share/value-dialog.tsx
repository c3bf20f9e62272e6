import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { commonMessages } from '../../i18n/common-messages';
import { useAppForm, useMessages } from '../application';
import { Dialog, FormTextField, SubmitButton, Text } from '../components';

interface ValueDialogProps extends Pick<TextInputProps, 'inputMode'> {
  label: string;
  hint: string;
  helpText?: string;
  initialValue?: string;
  onSave: (value: string) => Promise<void>;
  onClose: () => void;
}

/** Asks for one value, and shows a field error of `onSave` beside it. */
export function ValueDialog({
  helpText,
  initialValue = '',
  onSave,
  onClose,
  ...fieldProps
}: ValueDialogProps): ReactNode {
  const messages = useMessages(commonMessages);
  const form = useAppForm({
    defaultValues: { value: initialValue },
    draftKey: null,
    mapErrorPath: () => 'value',
    onSubmit: ({ value }) => onSave(value),
    onSuccess: onClose,
  });
  return (
    <Dialog
      title={fieldProps.label}
      onClose={onClose}
      actions={<SubmitButton form={form} label={messages.save} />}
    >
      {!!helpText && <Text>{helpText}</Text>}
      <FormTextField
        {...fieldProps}
        control={form.control}
        name="value"
        autoFocus
        onSubmitEditing={() => form.submit()}
      />
    </Dialog>
  );
}
