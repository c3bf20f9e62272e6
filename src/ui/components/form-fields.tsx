import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import type { ErrorLink } from '../application/error-link';
import type { LinkedFieldError } from '../application/use-app-form';
import { ChipGroup, Segmented, type ChoiceProps } from './chip';
import type { ValueProps } from './field';
import { Stepper, type StepperProps } from './stepper';
import { TextField, type TextFieldProps } from './text-field';
import { Toggle, type ToggleProps } from './toggle';

export type BoundProps<Values extends FieldValues, Props> = Omit<Props, 'value' | 'onChange' | 'error'> & {
  control: Control<Values>;
  name: Path<Values>;
};

/** The value and error props of the form's field `name`. */
export function useFieldBinding<Values extends FieldValues, Value>(
  control: Control<Values>,
  name: Path<Values>,
  emptyValue: Value,
): ValueProps<Value> & { error?: string; errorLink?: ErrorLink } {
  const { field, fieldState } = useController({ control, name });
  const error: LinkedFieldError | undefined = fieldState.error;
  return {
    value: field.value ?? emptyValue,
    onChange: field.onChange,
    error: error?.message,
    errorLink: error?.link,
  };
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, TextFieldProps>): ReactNode {
  return <TextField {...props} {...useFieldBinding<Values, string>(control, name, '')} />;
}

export function FormStepper<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, StepperProps>): ReactNode {
  return <Stepper {...props} {...useFieldBinding<Values, number>(control, name, 0)} />;
}

export function FormToggle<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, ToggleProps>): ReactNode {
  return <Toggle {...props} {...useFieldBinding<Values, boolean>(control, name, false)} />;
}

export function FormChipGroup<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, ChoiceProps<unknown> & { isScrollable?: boolean }>): ReactNode {
  return <ChipGroup {...props} {...useFieldBinding<Values, unknown>(control, name, null)} />;
}

export function FormSegmented<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, ChoiceProps<unknown> & { isLarge?: boolean }>): ReactNode {
  return <Segmented {...props} {...useFieldBinding<Values, unknown>(control, name, null)} />;
}
