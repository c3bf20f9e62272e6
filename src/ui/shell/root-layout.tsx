import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type Theme as NavigationTheme } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../theme/themes';
import { useApplication, useTheme } from '../application';
import { layoutStyles } from '../components';
import { UserActivityView } from '../components/user-activity-view';
import { KioskDashboard } from '../dashboard/kiosk-dashboard';
import { ExportDialog } from '../exports/export-dialog';
import { LockGate } from '../lock/lock-gate';
import { RepeatedTapOverlay } from './repeated-tap-overlay';
import { renderScreenLayout } from './screen-layout';
import { useWorkspaceAccess, WorkspaceProvider } from './workspace-provider';

const styles = StyleSheet.create({
  // `display: 'none'` would detach the native screens from their navigator, as would view flattening.
  hidden: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

function toNavigationTheme({ name, colors }: Theme): NavigationTheme {
  const { primary, background, bar, text, border, alarm } = colors;
  return {
    ...(name === 'light' ? DefaultTheme : DarkTheme),
    colors: { primary, background, card: bar, text, border, notification: alarm },
  };
}

function RootNavigator(): ReactNode {
  const isUnlocked = useWorkspaceAccess() === 'unlocked';
  const isNight = useTheme().name === 'night';
  return (
    <View
      collapsable={false}
      aria-hidden={!isUnlocked}
      style={isUnlocked ? layoutStyles.fill : styles.hidden}
    >
      {/* The system bars contain white, so the night theme hides them. */}
      <Stack
        screenOptions={{
          headerShown: false,
          statusBarStyle: 'light',
          statusBarHidden: isNight,
          navigationBarHidden: isNight,
          autoHideHomeIndicator: isNight,
        }}
        screenLayout={renderScreenLayout}
      />
      {isUnlocked && <ExportDialog />}
      <RepeatedTapOverlay />
    </View>
  );
}

export function RootLayout(): ReactNode {
  const theme = useTheme();
  const backgroundColor = theme.colors.background;
  const { deviceControls } = useApplication().ports;
  const colorScheme = theme.name === 'light' ? 'light' : 'dark';
  useEffect(() => hideSplashScreen(), []);
  useEffect(() => void setBackgroundColorAsync(backgroundColor), [backgroundColor]);
  useEffect(() => deviceControls.setNavigationBarScheme(colorScheme), [deviceControls, colorScheme]);
  return (
    <ThemeProvider value={toNavigationTheme(theme)}>
      <UserActivityView style={[layoutStyles.fill, { backgroundColor }]}>
        <WorkspaceProvider>
          <RootNavigator />
          <View style={styles.overlay}>
            <LockGate kioskView={<KioskDashboard />} />
          </View>
        </WorkspaceProvider>
      </UserActivityView>
    </ThemeProvider>
  );
}
