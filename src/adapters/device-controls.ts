import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Appearance, AppState, Linking, Platform } from 'react-native';
import type { DeviceControls } from '../core/ports/device-controls';
import { isTimeZoneOutdated } from './time-zone';

const KEEP_AWAKE_TAG = 'lan-server';
const MAX_BLUR_INTENSITY = 1;
const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
};

/** These calls reject on Android while no activity is attached, and on devices without the hardware. */
function ignoreRejection(promise: Promise<void>): void {
  promise.catch(() => undefined);
}

function protectScreen(): void {
  if (Platform.OS === 'ios') return ignoreRejection(enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY));
  // A recreated Activity has no FLAG_SECURE, and the module skips a key that it has seen.
  let keyCount = 0;
  const setSecureFlag = (): void => ignoreRejection(preventScreenCaptureAsync(`activity-${keyCount++}`));
  setSecureFlag();
  AppState.addEventListener('change', (state) => state === 'active' && setSecureFlag());
}

export const deviceControls: DeviceControls = {
  setKeepAwake: (isEnabled) =>
    ignoreRejection(isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG)),
  protectScreen,
  isTimeZoneOutdated,
  setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
  setNavigationBarScheme(colorScheme) {
    // The style is the color of the buttons.
    if (Platform.OS === 'android') NavigationBar.setStyle(colorScheme === 'light' ? 'dark' : 'light');
  },
  openSystemSettings: () => ignoreRejection(Linking.openSettings()),
  openDialer: (dialString) => ignoreRejection(Linking.openURL(`tel:${dialString}`)),
  playHaptic: (kind) =>
    ignoreRejection(kind === 'selection' ? selectionAsync() : notificationAsync(FEEDBACK_TYPES[kind])),
};
