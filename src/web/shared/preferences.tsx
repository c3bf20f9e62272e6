/** @jsxImportSource preact */
import { createContext, type ComponentChildren } from 'preact';
import { useContext, useLayoutEffect, useMemo, useState } from 'preact/hooks';
import { applyRegion, resolveLanguage, type Language } from '../../domain/language';
import type { Region } from '../../domain/region/region';
import type { Catalog } from '../../i18n/define-messages';
import type { ThemeName } from '../../theme/themes';
import type { JsonStorage } from './json-storage';

const STORAGE_KEY = 'preferences';

interface Preferences {
  language: Language;
  themeName: ThemeName;
}

interface PreferenceControls extends Preferences {
  updatePreferences: (changes: Partial<Preferences>) => void;
}

const PreferencesContext = createContext<PreferenceControls>({
  language: 'en',
  themeName: 'light',
  updatePreferences: () => undefined,
});

/** Language and theme follow the browser until the user chooses them. */
export function PreferencesProvider({
  storage,
  region,
  children,
}: {
  storage: JsonStorage;
  /** The phone's region setting. */
  region?: Region | null;
  children: ComponentChildren;
}): ComponentChildren {
  const [overrides, setOverrides] = useState(() => storage.readValue<Partial<Preferences>>(STORAGE_KEY));
  const baseLanguage = overrides?.language ?? resolveLanguage(navigator.language);
  const language = region ? applyRegion(baseLanguage, region) : baseLanguage;
  const themeName =
    overrides?.themeName ?? (matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light');

  useLayoutEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.dataset.theme = themeName;
  }, [language, themeName]);

  const controls = useMemo(
    (): PreferenceControls => ({
      language,
      themeName,
      updatePreferences(changes) {
        storage.writeValue(STORAGE_KEY, { ...overrides, ...changes });
        setOverrides({ ...overrides, ...changes });
      },
    }),
    [language, themeName, storage, overrides],
  );

  return <PreferencesContext.Provider value={controls}>{children}</PreferencesContext.Provider>;
}

export function usePreferences(): PreferenceControls {
  return useContext(PreferencesContext);
}

export function useMessages<Messages>(catalog: Catalog<Messages>): Messages {
  return catalog[usePreferences().language];
}
