import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { formatMinutes } from '../../domain/time/format-time';
import { MINUTE_MS, toTimestamp, type Timestamp } from '../../domain/time/timestamp';
import {
  createTimestampInput,
  previewTimestampInput,
  toTimestampInput,
  type InputDirection,
  type TimestampInput,
} from '../../domain/time/timestamp-input';
import { describeTimeQuestion, formatRelativeTime } from '../../i18n/format-relative-time';
import { timeMessages } from '../../i18n/time-messages';
import { useApplication, useLanguage, useNow } from '../application';
import { Column, Segmented, TextField, useFieldBinding, type BoundProps } from '../components';

interface TimestampFieldProps {
  label: string;
  value: TimestampInput;
  onChange: (value: TimestampInput) => void;
  error?: string | null;
  direction?: InputDirection;
  /** For a `past` field whose command also accepts a time that lies ahead. */
  isFutureAllowed?: boolean;
  /** What the empty field means. Defaults to "Now" for the past. */
  placeholder?: string;
  /** The quick choices, in minutes from `offsetBase`. 0 empties the field. */
  offsetMinutes?: readonly number[];
  /** Defaults to now. */
  offsetBase?: Timestamp;
}

const DEFAULT_OFFSET_MINUTES = { past: [0, -5, -15, -30], future: [30, 60, 240, 480] };

function formatOffset(minuteCount: number): string {
  return (minuteCount < 0 ? '−' : '+') + formatMinutes(Math.abs(minuteCount));
}

/** A time as text, with the way it was understood below it. Read its value with `resolveTimestampInput`. */
export function TimestampField({
  value,
  onChange,
  direction = 'past',
  isFutureAllowed,
  placeholder,
  offsetMinutes = DEFAULT_OFFSET_MINUTES[direction === 'past' ? 'past' : 'future'],
  offsetBase,
  ...fieldProps
}: TimestampFieldProps): ReactNode {
  const { clock } = useApplication().ports;
  const language = useLanguage();
  const messages = timeMessages[language];
  const now = useNow();
  const timestamp = previewTimestampInput(value);
  const ambiguity = describeTimeQuestion(value, now, language, isFutureAllowed);

  function handleTextChange(text: string): void {
    onChange(text ? toTimestampInput(text, clock.getNow(), language, direction) : null);
  }

  function applyOffset(minuteCount: number): void {
    const pressedAt = clock.getNow();
    const baseMs = offsetBase ? Date.parse(offsetBase) : pressedAt.getTime();
    const selectedTime = toTimestamp(baseMs + minuteCount * MINUTE_MS);
    onChange(minuteCount === 0 ? null : createTimestampInput(selectedTime, pressedAt, language, direction));
  }

  return (
    <Column gap="xs">
      <TextField
        {...fieldProps}
        value={value?.text ?? ''}
        onChange={handleTextChange}
        placeholder={placeholder ?? (direction === 'past' ? messages.now : messages.example)}
        hint={
          value &&
          (timestamp
            ? formatRelativeTime(timestamp, now, language)
            : (ambiguity?.question ?? messages.example))
        }
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        selectTextOnFocus
      />
      {ambiguity && (
        <Segmented<number>
          label={messages.timeChoices}
          isLabelHidden
          options={ambiguity.choices.map(({ label }, index) => ({ value: index, label }))}
          value={null}
          onChange={(index) => onChange(ambiguity.choices[index]?.input ?? null)}
        />
      )}
      {!ambiguity && offsetMinutes.length > 0 && (
        <Segmented
          label={messages.quickTimes}
          isLabelHidden
          options={offsetMinutes.map((minuteCount) => ({
            value: minuteCount,
            label: minuteCount === 0 ? (placeholder ?? messages.now) : formatOffset(minuteCount),
          }))}
          value={value ? null : 0}
          onChange={applyOffset}
        />
      )}
    </Column>
  );
}

export function FormTimestampField<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, TimestampFieldProps>): ReactNode {
  return <TimestampField {...props} {...useFieldBinding<Values, TimestampInput>(control, name, null)} />;
}
