import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useApplication, useLockState } from '../application';
import { KioskFlow } from './kiosk-flow';
import { SetupFlow } from './setup-flow';
import { UnavailableScreen } from './unavailable-screen';
import { UnlockFlow } from './unlock-flow';
import { UpgradeScreen } from './upgrade-screen';

const useStyles = createThemedStyles(({ colors }) => ({
  gate: { flex: 1, backgroundColor: colors.background },
}));

/**
 * True from the app's start or its return to the foreground until the next unlock. After an idle or manual lock it is
 * false, because face recognition would undo that lock at once.
 */
function useShouldPromptBiometrics(): boolean {
  const { lock, ports } = useApplication();
  const [shouldPrompt, setShouldPrompt] = useState(true);
  useEffect(() => {
    const isUnlocked = (): boolean => lock.getState().status === 'unlocked';
    const unsubscribeFromLock = lock.subscribe(() => isUnlocked() && setShouldPrompt(false));
    const unsubscribeFromAppState = ports.appStateSource.subscribe(
      (visibility) => visibility === 'foreground' && setShouldPrompt(!isUnlocked()),
    );
    return () => {
      unsubscribeFromLock();
      unsubscribeFromAppState();
    };
  }, [lock, ports]);
  return shouldPrompt;
}

/** Covers the app in every state but `unlocked`. `kioskView` is shown in the kiosk state. */
export function LockGate({ kioskView }: { kioskView: ReactNode }): ReactNode {
  const styles = useStyles();
  const state = useLockState();
  const shouldPrompt = useShouldPromptBiometrics();
  if (state.status === 'unlocked') return null;
  return (
    <View style={styles.gate}>
      {state.status === 'setup' && <SetupFlow />}
      {state.status === 'locked' &&
        (state.upgradeFraction === undefined ? (
          <UnlockFlow shouldPrompt={shouldPrompt} />
        ) : (
          <UpgradeScreen fraction={state.upgradeFraction} />
        ))}
      {state.status === 'unavailable' && <UnavailableScreen cause={state.cause} />}
      {state.status === 'kiosk' && <KioskFlow>{kioskView}</KioskFlow>}
    </View>
  );
}
