import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useState, type ReactNode } from 'react';
import { lockMessages } from '../../i18n/lock-messages';
import { useMessages } from '../application';
import { Button, Screen, ThemeSwitchButton } from '../components';
import { UnlockFlow } from './unlock-flow';

/** An abandoned PIN pad must not hide the dashboard indefinitely. */
const PIN_PAD_TIMEOUT_MS = 60_000;

export function KioskFlow({ children }: { children: ReactNode }): ReactNode {
  const messages = useMessages(lockMessages);
  const [isUnlocking, setIsUnlocking] = useState(false);
  useEffect(() => {
    if (!isUnlocking) return;
    const timer = setTimeout(() => setIsUnlocking(false), PIN_PAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isUnlocking]);

  if (isUnlocking) return <UnlockFlow shouldPrompt onReturnToKiosk={() => setIsUnlocking(false)} />;
  return (
    <Screen
      title={messages.locked}
      onBack={null}
      actions={<ThemeSwitchButton />}
      isFullWidth
      footer={
        <Button
          label={messages.unlock}
          variant="primary"
          icon={LockOpen}
          onPress={() => setIsUnlocking(true)}
        />
      }
    >
      {children}
    </Screen>
  );
}
