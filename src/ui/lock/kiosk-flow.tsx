import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { lockMessages } from '../../i18n/lock-messages';
import { SPACING } from '../../theme/scales';
import { useMessages } from '../application';
import { Button, layoutStyles } from '../components';
import { UnlockFlow } from './unlock-flow';

/** An abandoned PIN pad must not replace the dashboard for good. */
const PIN_PAD_TIMEOUT_MS = 60_000;

const styles = StyleSheet.create({ footer: { padding: SPACING.sm } });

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
    <>
      <View style={layoutStyles.fill}>{children}</View>
      <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.footer}>
        <Button
          label={messages.unlock}
          variant="primary"
          icon={LockOpen}
          onPress={() => setIsUnlocking(true)}
        />
      </SafeAreaView>
    </>
  );
}
