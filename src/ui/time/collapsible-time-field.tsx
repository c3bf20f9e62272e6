import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { timeMessages } from '../../i18n/time-messages';
import { useMessages } from '../application';
import { Collapsible } from '../components';
import { FormTimestampField } from './timestamp-field';

interface CollapsibleTimeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
}

/** The time of an event, collapsed to one line because it is usually now. */
export function CollapsibleTimeField<Values extends FieldValues>({
  control,
  name,
  label,
}: CollapsibleTimeFieldProps<Values>): ReactNode {
  const messages = useMessages(timeMessages);
  const { field, fieldState } = useController({ control, name });
  return (
    <Collapsible title={`${label}: ${field.value?.text ?? messages.now}`} hasError={fieldState.invalid}>
      <FormTimestampField control={control} name={name} label={label} />
    </Collapsible>
  );
}
