import type { ReactNode } from 'react';
import { Field, type FieldProps } from './field';
import { Row } from './layout';
import { memoizeControl } from './memoize-control';
import { TextInput, type TextInputProps } from './text-input';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** A button or a unit beside the input. */
  trailing?: ReactNode;
}

export const TextField = memoizeControl(function TextField({
  isLabelHidden,
  error,
  errorLink,
  hint,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  return (
    <Field
      label={inputProps.label}
      isLabelHidden={isLabelHidden}
      error={error}
      errorLink={errorLink}
      hint={hint}
    >
      <Row>
        <TextInput isInvalid={!!error} {...inputProps} />
        {trailing}
      </Row>
    </Field>
  );
});
