import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { commonMessages } from '../../i18n/common-messages';
import { useAppForm, useMessages } from '../application';
import { Segmented } from './chip';
import { Dialog } from './dialog';
import { FormTextField } from './form-fields';
import { SubmitButton } from './form-status';
import { Text } from './text';
import type { TextFieldProps } from './text-field';

interface ValueDialogProps extends Pick<TextFieldProps, 'label' | 'hint' | 'inputMode'> {
  /** Defaults to `label`. */
  title?: string;
  helpText?: string;
  /** Values to choose from without the keyboard. */
  presets?: readonly string[];
  initialValue?: string;
  onSave: (value: string) => Promise<unknown>;
  onClose: () => void;
}

/** A form with one field, which also displays the field errors of `onSave`. */
export function ValueDialog({
  title,
  helpText,
  presets,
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
  const text = useWatch({ control: form.control, name: 'value' });
  return (
    <Dialog
      title={title ?? fieldProps.label}
      onClose={onClose}
      actions={<SubmitButton form={form} label={messages.save} />}
    >
      <FormTextField
        {...fieldProps}
        control={form.control}
        name="value"
        autoFocus={!presets}
        selectTextOnFocus={!!presets}
        onSubmitEditing={() => form.submit()}
      />
      {presets && (
        <Segmented
          value={text}
          onChange={(value) => form.setValue('value', value)}
          label={messages.presets}
          isLabelHidden
          options={presets.map((value) => ({ value, label: value }))}
        />
      )}
      {/* Last, because the keyboard leaves room for about one field. */}
      {!!helpText && <Text color="secondaryText">{helpText}</Text>}
    </Dialog>
  );
}
