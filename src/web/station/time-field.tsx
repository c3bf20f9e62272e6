/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import type { ErrorDescriptor } from '../../domain/errors/app-error';
import { previewTimestampInput, type InputDirection } from '../../domain/time/timestamp-input';
import { describeTimeQuestion, formatRelativeTime } from '../../i18n/format-relative-time';
import { timeMessages } from '../../i18n/time-messages';
import { usePreferences } from '../shared/preferences';
import { TextField } from '../shared/text-field';
import { useStation } from './station-context';
import { createTypedTime, toShiftedInput, type TypedTime } from './typed-time';

interface TimeFieldProps {
  label: string;
  direction: InputDirection;
  value: TypedTime | null;
  onChange: (value: TypedTime) => void;
  error?: ErrorDescriptor;
  placeholder?: string;
}

/** Shows how the text is read, and offers both readings if its day is ambiguous. */
export function TimeField({ direction, value, onChange, ...fieldProps }: TimeFieldProps): ComponentChildren {
  const { language } = usePreferences();
  const { clock } = useStation();
  const input = value && toShiftedInput(value, direction, clock);
  const question = input && describeTimeQuestion(input, new Date(input.typedAt), language);
  const time = previewTimestampInput(input);
  const shiftedNow = toShiftedInput({ text: '', typedAtMs: clock.getNowMs() }, direction, clock).typedAt;
  const preview = time && formatRelativeTime(time, new Date(shiftedNow), language);
  return (
    <div className="field">
      <TextField
        {...fieldProps}
        hint={question?.question ?? preview ?? timeMessages[language].example}
        value={value?.text ?? ''}
        onChange={(text) => onChange(createTypedTime(text, clock, language))}
      />
      {value &&
        question?.choices.map((choice) => (
          <button
            key={choice.label}
            type="button"
            onClick={() => onChange({ ...value, text: choice.input?.text ?? '' })}
          >
            {choice.label}
          </button>
        ))}
    </div>
  );
}
