import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsScreenFocused } from '../application';
import type { HeaderProps } from './header';

/** With a null `onBack`, the button leaves the app instead of popping the routes behind the lock screen. */
function useAndroidBackButton(onBack: HeaderProps['onBack']): void {
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || onBack === undefined || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (onBack) onBack();
      else BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, isFocused]);
}

function useIosBackGesture(isEnabled: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (Platform.OS !== 'ios' || isEnabled) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isEnabled]);
}

/** Keeps the system's back navigation from bypassing `onBack`. If `onBack` is undefined, the navigator handles it. */
export function useSystemBack(onBack: HeaderProps['onBack']): void {
  useAndroidBackButton(onBack);
  useIosBackGesture(!onBack);
}
