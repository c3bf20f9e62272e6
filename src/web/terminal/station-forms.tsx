/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';
import { toAppError, type ErrorDescriptor } from '../../domain/errors/app-error';
import { shortTextSchema } from '../../domain/input/field-schemas';
import { parseInput } from '../../domain/input/parse-input';
import { commonMessages } from '../../i18n/common-messages';
import { terminalMessages } from '../../i18n/terminal-messages';
import { useMessages } from '../shared/preferences';
import type { TerminalProps } from './terminal-services';
import { TextField } from './text-field';

export function StationNameField({ services, state }: TerminalProps): ComponentChildren {
  const messages = useMessages(terminalMessages);
  const [error, setError] = useState<ErrorDescriptor>();

  function changeStationName(stationName: string): void {
    try {
      parseInput(shortTextSchema, stationName);
      services.client.setStationName(stationName);
      setError(undefined);
    } catch (cause) {
      setError(toAppError(cause).fields?.['']);
    }
  }

  return (
    <TextField
      label={messages.stationName}
      hint={messages.stationNameHint}
      value={state.stationName}
      error={error}
      onChange={changeStationName}
    />
  );
}

export function StationPinForm({ services, state }: TerminalProps): ComponentChildren {
  const messages = useMessages(terminalMessages);
  const [stationPin, setStationPin] = useState('');
  const error = state.failure?.error;

  function submitPin(event: Event): void {
    event.preventDefault();
    if (!stationPin.trim()) return;
    services.client.setStationPin(stationPin.trim());
    setStationPin('');
    void services.pollNow();
  }

  return (
    <form className="tile fields pin-form" onSubmit={submitPin}>
      <StationNameField services={services} state={state} />
      <TextField
        label={messages.stationPin}
        hint={messages.stationPinHint}
        variant="password"
        inputMode="numeric"
        value={stationPin}
        error={error?.code === 'station_pin_incorrect' && !stationPin ? error : undefined}
        onChange={setStationPin}
      />
      <button className="primary large">{useMessages(commonMessages).continue}</button>
    </form>
  );
}
