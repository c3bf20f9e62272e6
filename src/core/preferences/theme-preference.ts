import { createEventEmitter } from '../../domain/event-emitter';
import { THEME_NAMES, type ThemeName } from '../../theme/themes';
import type { SecureStore } from '../ports/secure-store';

const STORAGE_KEY = 'theme';

export type ThemePreference = ThemeName | 'system';

/** Kept outside the database, because the lock screen needs it. */
export interface ThemePreferenceStore {
  /** Null until `load` has finished. */
  getPreference: () => ThemePreference | null;
  subscribe: (listener: () => void) => () => void;
  load: () => Promise<void>;
  /** Applies the preference at once, and resolves when it is stored. */
  setPreference: (preference: ThemePreference) => Promise<void>;
}

export function createThemePreferenceStore(secureStore: SecureStore): ThemePreferenceStore {
  const changes = createEventEmitter();
  let currentPreference: ThemePreference | null = null;
  return {
    getPreference: () => currentPreference,
    subscribe: changes.subscribe,
    async load() {
      // An unreadable secure store must not block startup: the lock screen reports it.
      const storedValue = await secureStore.getItem(STORAGE_KEY).catch(() => null);
      currentPreference = THEME_NAMES.find((name) => name === storedValue) ?? 'system';
      changes.emit();
    },
    setPreference(preference) {
      currentPreference = preference;
      changes.emit();
      return secureStore.setItem(STORAGE_KEY, preference);
    },
  };
}
