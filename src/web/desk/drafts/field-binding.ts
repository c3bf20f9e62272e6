import type { FieldErrors } from '../../../domain/errors/app-error';
import type { TextFieldProps } from '../../shared/text-field';
import type { Draft } from './draft';

export interface FieldsProps<EditedDraft extends Draft> {
  draft: EditedDraft;
  errors: FieldErrors;
  onChange: (changes: Partial<EditedDraft>) => void;
}

export function bindField<EditedDraft extends Draft>(
  { draft, errors, onChange }: FieldsProps<EditedDraft>,
  name: keyof EditedDraft['values'] & string,
): Pick<TextFieldProps, 'name' | 'value' | 'error' | 'onChange'> {
  const values: Record<string, string> = draft.values;
  return {
    name,
    value: values[name] ?? '',
    error: errors[name],
    onChange: (text) => onChange({ ...draft, values: { ...draft.values, [name]: text } }),
  };
}
