import type { QueryClient } from '@tanstack/react-query';
import { createContext, use, useSyncExternalStore, type ComponentType, type Context } from 'react';
import type { CoreContext } from '../../core/context';
import type { LockState } from '../../core/lock/lock-controller';
import type { Ports } from '../../core/ports/ports';
import type { QrPreviewProps, QrScanner } from '../../core/ports/qr-scanner';
import type { ThemePreferenceStore } from '../../core/preferences/theme-preference';
import type { Application } from '../../create-application';
import type { RepeatedTapStore } from './repeated-tap-store';
import type { Ticker } from './ticker';
import type { ToastStore } from './toast-store';

export type UiPorts = Ports & { qrScanner: QrScanner<ComponentType<QrPreviewProps>> };

export interface UiApplication extends Application {
  readonly ports: UiPorts;
  readonly queryClient: QueryClient;
  readonly themePreference: ThemePreferenceStore;
  readonly ticker: Ticker;
  readonly toasts: ToastStore;
  readonly repeatedTaps: RepeatedTapStore;
}

export const ApplicationContext = createContext<UiApplication | null>(null);

/** Null while the app is locked. */
export const OpenDatabaseContext = createContext<CoreContext | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`${contextName} is null: the component is outside its provider`);
  return value;
}

export function useApplication(): UiApplication {
  return useRequiredContext(ApplicationContext, 'ApplicationContext');
}

export function useCoreContext(): CoreContext {
  return useRequiredContext(OpenDatabaseContext, 'OpenDatabaseContext');
}

export function useLockState(): LockState {
  const { lock } = useApplication();
  return useSyncExternalStore(lock.subscribe, lock.getState);
}
