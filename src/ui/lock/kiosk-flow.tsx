import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useState, type ReactNode } from 'react';
import { lockMessages } from '../../i18n/lock-messages';
import { useMessages, useOptionalDeployment } from '../application';
import { Button, Screen, ThemeSwitchButton } from '../components';
import { UnlockFlow } from './unlock-flow';

/** An abandoned PIN pad must not replace the dashboard for good. */
const PIN_PAD_TIMEOUT_MS = 60_000;

export function KioskFlow({ children }: { children: ReactNode }): ReactNode {
  const messages = useMessages(lockMessages);
  const title = useOptionalDeployment()?.deployment.name ?? messages.locked;
  const [isUnlocking, setIsUnlocking] = useState(false);
  useEffect(() => {
    if (!isUnlocking) return;
    const timer = setTimeout(() => setIsUnlocking(false), PIN_PAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isUnlocking]);

  if (isUnlocking) return <UnlockFlow shouldPrompt onReturnToKiosk={() => setIsUnlocking(false)} />;
  return (
    <Screen
      title={title}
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
