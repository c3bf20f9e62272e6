/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { useId } from 'preact/hooks';
import { focusNextInput, type TextFieldProps } from '../shared/text-field';

interface SelectFieldProps extends Pick<TextFieldProps, 'label' | 'value' | 'onChange'> {
  options: readonly (readonly [value: string, label: string])[];
}

export function SelectField({ label, value, onChange, options }: SelectFieldProps): ComponentChildren {
  const id = useId();
  return (
    <div className="field">
      <label className="caption" htmlFor={id}>
        {label}
      </label>
      <select
        id={id}
        value={value}
        onChange={(event) => onChange(event.currentTarget.value)}
        onKeyDown={focusNextInput}
      >
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
}
