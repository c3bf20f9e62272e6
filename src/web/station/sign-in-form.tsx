/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';
import * as z from 'zod';
import { toAppError, type ErrorDescriptor, type FieldErrors } from '../../domain/errors/app-error';
import { optionalShortTextSchema, requiredShortTextSchema } from '../../domain/input/field-schemas';
import { parseInput } from '../../domain/input/parse-input';
import { stationPinSchema } from '../../domain/share/share-schemas';
import { commonMessages } from '../../i18n/common-messages';
import { stationMessages } from '../../i18n/station-messages';
import { Banner } from '../shared/banner';
import { useMessages } from '../shared/preferences';
import { TextField } from '../shared/text-field';
import { useClockValue } from '../shared/use-clock-value';
import { useStation } from './station-context';

const INCORRECT_PIN_ERROR: ErrorDescriptor = { code: 'station_pin_incorrect', parameters: {} };

const signInSchema = z.object({
  operator_name: requiredShortTextSchema,
  name: optionalShortTextSchema,
  stationPin: stationPinSchema.nullable(),
});

export function SignInForm(): ComponentChildren {
  const messages = { ...useMessages(commonMessages), ...useMessages(stationMessages) };
  const { client, clock, pollNow, state } = useStation();
  const { identity, pinPrompt } = state;
  const [values, setValues] = useState({
    operator_name: identity.operator_name ?? '',
    name: identity.name ?? '',
    stationPin: '',
  });
  const [errors, setErrors] = useState<Partial<FieldErrors>>({});
  const blockedSeconds = useClockValue(clock, (nowMs) =>
    Math.max(0, Math.ceil(((pinPrompt?.blockedUntilMs ?? 0) - nowMs) / 1000)),
  );

  function bindField(
    field: keyof typeof values,
  ): Pick<Parameters<typeof TextField>[0], 'value' | 'error' | 'onChange'> {
    const isIncorrectPin = field === 'stationPin' && pinPrompt?.reason === 'incorrect' && !values.stationPin;
    return {
      value: values[field],
      error: isIncorrectPin ? INCORRECT_PIN_ERROR : errors[field],
      onChange(text) {
        setValues((currentValues) => ({ ...currentValues, [field]: text }));
        setErrors((currentErrors) => ({ ...currentErrors, [field]: undefined }));
      },
    };
  }

  function handleSubmit(event: Event): void {
    event.preventDefault();
    try {
      const { stationPin, ...names } = parseInput(signInSchema, {
        ...values,
        stationPin: pinPrompt && values.stationPin,
      });
      client.setNames(names);
      if (stationPin) client.submitPin(stationPin);
      setValues({ ...values, stationPin: '' });
      void pollNow();
    } catch (error) {
      setErrors(toAppError(error).fields ?? {});
    }
  }

  return (
    <form className="stack sign-in-form" onSubmit={handleSubmit}>
      {blockedSeconds > 0 && (
        <Banner tone="alarm" title={messages.blocked}>
          {messages.blockedCountdown(blockedSeconds)}
        </Banner>
      )}
      {pinPrompt?.reason === 'changed' && <Banner tone="warning" title={messages.pinChanged} />}
      <fieldset className="tile fields" disabled={blockedSeconds > 0}>
        <TextField
          label={messages.operatorName}
          hint={messages.operatorNameHint}
          autoCapitalize="words"
          {...bindField('operator_name')}
        />
        <TextField label={messages.stationName} hint={messages.stationNameHint} {...bindField('name')} />
        {pinPrompt && (
          <TextField
            label={messages.stationPin}
            hint={messages.stationPinHint}
            variant="password"
            inputMode="numeric"
            {...bindField('stationPin')}
          />
        )}
        <button className="primary large">{messages.continue}</button>
      </fieldset>
    </form>
  );
}
