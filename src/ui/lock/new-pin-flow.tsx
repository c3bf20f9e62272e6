import { useState, type ReactNode } from 'react';
import { MIN_PIN_LENGTH } from '../../domain/lock/pin';
import { commonMessages } from '../../i18n/common-messages';
import { lockMessages } from '../../i18n/lock-messages';
import { useMessages } from '../application';
import { PinScreen } from './pin-screen';

interface NewPinFlowProps {
  onConfirm: (pin: string) => Promise<void>;
  onCancel: () => void;
}

/** Asks for a new PIN twice. */
export function NewPinFlow({ onConfirm, onCancel }: NewPinFlowProps): ReactNode {
  const messages = useMessages(lockMessages).newPin;
  const common = useMessages(commonMessages);
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  async function confirmPin(repeatedPin: string): Promise<void> {
    setHasMismatch(repeatedPin !== firstPin);
    if (repeatedPin === firstPin) await onConfirm(repeatedPin);
    else setFirstPin(null);
  }

  return firstPin === null ? (
    <PinScreen
      title={messages.title}
      prompt={messages.choose}
      hint={messages.hint(MIN_PIN_LENGTH)}
      warning={hasMismatch ? messages.mismatch : undefined}
      submitLabel={common.continue}
      onSubmit={setFirstPin}
      onBack={onCancel}
      isRateLimited={false}
    />
  ) : (
    <PinScreen
      title={messages.title}
      prompt={messages.repeat}
      hint={messages.repeatHint}
      submitLabel={common.save}
      onSubmit={confirmPin}
      onBack={() => setFirstPin(null)}
      isRateLimited={false}
    />
  );
}
