import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { formatError } from '../../i18n/errors/format-error';
import { lockMessages } from '../../i18n/lock-messages';
import { useApplication, useCommand, useLanguage } from '../application';
import { Button, Text, Tile } from '../components';
import { PinScreen } from './pin-screen';
import { RecoveryFlow } from './recovery-flow';
import { useBiometricsStatus, useInactiveDatabases } from './use-lock-queries';

interface UnlockFlowProps {
  /** Opens the biometric prompt without a tap, if biometrics are enabled. */
  shouldPrompt?: boolean;
  /** Set in the kiosk state, whose open database cannot be replaced. */
  onReturnToKiosk?: () => void;
}

export function UnlockFlow({ shouldPrompt = false, onReturnToKiosk }: UnlockFlowProps): ReactNode {
  const { lock } = useApplication();
  const language = useLanguage();
  const messages = lockMessages[language];
  const [isRecovering, setIsRecovering] = useState(false);
  const { data: biometricsStatus, refetch: refetchBiometricsStatus } = useBiometricsStatus();
  const hasBiometrics = biometricsStatus === 'enabled';
  const recoveryLabel = useInactiveDatabases().data?.length
    ? messages.recovery.otherDatabase
    : messages.forgotPin;
  const biometricUnlock = useCommand(
    () => lock.unlockWithBiometrics(messages.biometricPrompt).finally(refetchBiometricsStatus),
    { isErrorInline: true },
  );
  const openPrompt = useEffectEvent(biometricUnlock.run);
  useEffect(() => {
    if (shouldPrompt && hasBiometrics) openPrompt();
  }, [shouldPrompt, hasBiometrics]);

  function closeRecovery(): void {
    setIsRecovering(false);
    void refetchBiometricsStatus();
  }

  if (isRecovering) {
    return (
      <RecoveryFlow title={recoveryLabel} onBack={closeRecovery}>
        <Tile>
          <Text>{messages.recovery.forgottenPin}</Text>
        </Tile>
      </RecoveryFlow>
    );
  }
  return (
    <PinScreen
      title={messages.locked}
      prompt={messages.enterPin}
      warning={biometricUnlock.error ? formatError(biometricUnlock.error, language) : undefined}
      submitLabel={messages.unlock}
      onSubmit={lock.unlockWithPin}
      onBack={onReturnToKiosk ?? null}
      isRateLimited
    >
      {!onReturnToKiosk && <Button label={recoveryLabel} onPress={() => setIsRecovering(true)} />}
      {hasBiometrics && (
        <Button label={messages.useBiometrics} icon={FingerprintPattern} onPress={biometricUnlock.run} />
      )}
    </PinScreen>
  );
}
