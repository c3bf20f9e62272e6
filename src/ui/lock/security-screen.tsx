import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { commonMessages } from '../../i18n/common-messages';
import { securityMessages } from '../../i18n/security-messages';
import { shellMessages } from '../../i18n/shell-messages';
import { useApplication, useCommand, useMessages, useToast } from '../application';
import { Banner, Button, ListRow, Screen, Tile, Toggle } from '../components';
import { SettingRow } from '../settings/setting-row';
import { InactiveDatabaseRows } from './inactive-database-rows';
import { NewPinFlow } from './new-pin-flow';
import { PinScreen } from './pin-screen';
import { useBiometricsStatus } from './use-lock-queries';

type Step = { name: 'menu' | 'changePin' | 'biometrics' } | { name: 'newPin'; currentPin: string };

export function SecurityScreen(): ReactNode {
  const { lock } = useApplication();
  const messages = useMessages(securityMessages);
  const common = useMessages(commonMessages);
  const { links } = useMessages(shellMessages);
  const showToast = useToast();
  const [step, setStep] = useState<Step>({ name: 'menu' });
  const { data: biometricsStatus, refetch } = useBiometricsStatus();
  const disableBiometrics = useCommand(() => lock.disableBiometrics().finally(refetch)).run;
  const openMenu = (): void => setStep({ name: 'menu' });

  async function submitCurrentPin(currentPin: string): Promise<void> {
    if (step.name === 'changePin') {
      await lock.verifyPin(currentPin);
      setStep({ name: 'newPin', currentPin });
    } else {
      await lock.enableBiometrics(currentPin, messages.biometrics).finally(refetch);
      openMenu();
    }
  }

  async function changePin(currentPin: string, newPin: string): Promise<void> {
    await lock.changePin(currentPin, newPin);
    openMenu();
    showToast({ message: messages.pinChanged });
  }

  if (step.name === 'newPin')
    return <NewPinFlow onConfirm={(newPin) => changePin(step.currentPin, newPin)} onCancel={openMenu} />;
  if (step.name !== 'menu') {
    return (
      <PinScreen
        title={messages[step.name]}
        prompt={messages.enterCurrentPin}
        submitLabel={common.continue}
        onSubmit={submitCurrentPin}
        onBack={openMenu}
        isRateLimited
      />
    );
  }
  return (
    <Screen
      title={links.security}
      footer={
        <Button label={messages.lockNow} icon={Lock} variant="primary" onPress={() => void lock.lock()} />
      }
    >
      <ListRow icon={KeyRound} title={messages.changePin} onPress={() => setStep({ name: 'changePin' })} />
      {biometricsStatus === 'unsupported' ? (
        <ListRow title={messages.biometrics} subtitle={messages.biometricsUnsupported} />
      ) : (
        <Tile>
          <Toggle
            label={messages.biometrics}
            description={messages.biometricsHint}
            value={biometricsStatus === 'enabled'}
            isDisabled={!biometricsStatus}
            onChange={(isEnabled) => (isEnabled ? setStep({ name: 'biometrics' }) : disableBiometrics())}
          />
        </Tile>
      )}
      <SettingRow name="idle_min" icon={Timer} />
      <Banner message={messages.backgroundRule} />
      <InactiveDatabaseRows />
    </Screen>
  );
}
