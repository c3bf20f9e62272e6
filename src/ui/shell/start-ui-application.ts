import { createThemePreferenceStore } from '../../core/preferences/theme-preference';
import { createApplication, type GeneratedAssets } from '../../create-application';
import type { UiApplication, UiPorts } from '../application/application-context';
import { createQueryClient } from '../application/query-client';
import { createRepeatedTapStore } from '../application/repeated-tap-store';
import { createTicker } from '../application/ticker';
import { createToastStore } from '../application/toast-store';

const COLOR_SCHEME_BY_PREFERENCE = { system: 'auto', light: 'light', dark: 'dark', night: 'dark' } as const;

export function startUiApplication(ports: UiPorts, assets: GeneratedAssets): UiApplication {
  const application = createApplication(ports, assets);
  const { lock } = application;
  const queryClient = createQueryClient(lock);
  const themePreference = createThemePreferenceStore(ports.secureStore);
  const toasts = createToastStore();
  // A toast can name a unit, and its Undo writes.
  lock.subscribe(() => {
    if (lock.getState().status !== 'unlocked') toasts.dismissToast();
  });
  themePreference.subscribe(() =>
    ports.deviceControls.setColorScheme(
      COLOR_SCHEME_BY_PREFERENCE[themePreference.getPreference() ?? 'system'],
    ),
  );
  void themePreference.load();
  void lock.start();
  return {
    ...application,
    ports,
    queryClient,
    themePreference,
    toasts,
    ticker: createTicker(),
    repeatedTaps: createRepeatedTapStore(),
  };
}
