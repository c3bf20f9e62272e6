import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useSyncExternalStore, type ReactNode } from 'react';
import { themeMessages } from '../../i18n/theme-messages';
import { THEME_NAMES } from '../../theme/themes';
import { useApplication, useCommand, useMessages } from '../application';
import { Segmented, THEME_ICONS } from '../components';

const PREFERENCES = ['system', ...THEME_NAMES] as const;
const PREFERENCE_ICONS = { ...THEME_ICONS, system: SunMoon };

export function ThemeSelector(): ReactNode {
  const messages = useMessages(themeMessages);
  const { subscribe, getPreference, setPreference } = useApplication().themePreference;
  const preference = useSyncExternalStore(subscribe, getPreference);
  const selectThemeCommand = useCommand(setPreference);
  const options = PREFERENCES.map((value) => ({
    value,
    label: messages.names[value],
    icon: PREFERENCE_ICONS[value],
  }));
  return (
    <Segmented
      label={messages.theme}
      options={options}
      value={preference}
      onChange={selectThemeCommand.run}
    />
  );
}
