/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { useId } from 'preact/hooks';
import type { ErrorDescriptor } from '../../domain/errors/app-error';
import { formatError } from '../../i18n/errors/format-error';
import { usePreferences } from './preferences';

export interface TextFieldProps {
  label: string;
  name?: string;
  value: string;
  onChange: (value: string) => void;
  error?: ErrorDescriptor;
  hint?: string;
  placeholder?: string;
  inputMode?: 'numeric' | 'tel';
  autoCapitalize?: 'characters' | 'words';
  variant?: 'multiline' | 'password';
}

/** A shared station must not remember contacts in the browser's form history, or correct a callsign. */
export const VERBATIM_INPUT_PROPS = { autoComplete: 'off', autoCorrect: 'off', spellcheck: false } as const;

export function FieldError({ id, error }: { id?: string; error?: ErrorDescriptor }): ComponentChildren {
  const { language } = usePreferences();
  return (
    error && (
      <p id={id} className="field-error" role="alert">
        {formatError(error, language)}
      </p>
    )
  );
}

/** A preset makes the form valid at once, so Enter submits it only from the last visible input. */
export function focusNextInput(event: KeyboardEvent): void {
  if (event.key !== 'Enter' || event.isComposing) return;
  const input = event.target as HTMLInputElement;
  const visibleInputs = [
    ...(input.form?.querySelectorAll<HTMLElement>('input, textarea, select') ?? []),
  ].filter((element) => !element.closest('details:not([open])'));
  const nextInput = visibleInputs[visibleInputs.indexOf(input) + 1];
  if (!nextInput) return;
  event.preventDefault();
  nextInput.focus();
}

export function TextField({
  label,
  onChange,
  error,
  hint,
  variant,
  ...inputProps
}: TextFieldProps): ComponentChildren {
  const id = useId();
  const controlProps = {
    ...inputProps,
    id,
    ...VERBATIM_INPUT_PROPS,
    'aria-invalid': error !== undefined,
    'aria-describedby': error || hint ? `${id}-description` : undefined,
    onInput: (event: Event) => onChange((event.target as HTMLInputElement).value),
  } as const;
  return (
    <div className="field">
      <label className="caption" htmlFor={id}>
        {label}
      </label>
      {variant === 'multiline' && <textarea {...controlProps} rows={3} />}
      {variant === 'password' && <input {...controlProps} type="password" />}
      {!variant && <input {...controlProps} type="text" enterKeyHint="next" onKeyDown={focusNextInput} />}
      <FieldError id={`${id}-description`} error={error} />
      {hint && !error && (
        <p id={`${id}-description`} className="detail">
          {hint}
        </p>
      )}
    </div>
  );
}
