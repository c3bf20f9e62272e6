import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { applyRegion, resolveLanguage } from '../../domain/language';
import { resolveRegion } from '../../domain/region/region';
import { SHORT_WINDOW_MAX_HEIGHT, WIDE_LAYOUT_MIN_WIDTH } from '../../theme/scales';
import { THEMES } from '../../theme/themes';
import { ApplicationContext, type UiApplication } from '../application/application-context';
import { WideLayoutContext } from '../application/use-is-wide';
import { LanguageContext } from '../application/use-language';
import { ThemeContext } from '../application/use-theme';
import { FONT_SOURCES } from '../components/fonts';

interface ApplicationProviderProps {
  application: UiApplication;
  children: ReactNode;
}

/** Provides the contexts that need no open database. */
export function ApplicationProvider({ application, children }: ApplicationProviderProps): ReactNode {
  const { ports, themePreference, queryClient } = application;
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const preference = useSyncExternalStore(themePreference.subscribe, themePreference.getPreference);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { width, height } = useWindowDimensions();
  const isWide = width >= WIDE_LAYOUT_MIN_WIDTH && height >= SHORT_WINDOW_MAX_HEIGHT;
  const language = useSyncExternalStore(
    (listener) => ports.appStateSource.subscribe(listener),
    () =>
      applyRegion(
        resolveLanguage(ports.localeSource.getLanguageTag()),
        resolveRegion(ports.localeSource.getRegionCode()),
      ),
  );
  if (preference === null || (!areFontsLoaded && !fontError)) return null;
  return (
    <ApplicationContext value={application}>
      <QueryClientProvider client={queryClient}>
        <LanguageContext value={language}>
          <ThemeContext value={THEMES[preference === 'system' ? systemThemeName : preference]}>
            <WideLayoutContext value={isWide}>
              <KeyboardProvider>{children}</KeyboardProvider>
            </WideLayoutContext>
          </ThemeContext>
        </LanguageContext>
      </QueryClientProvider>
    </ApplicationContext>
  );
}
