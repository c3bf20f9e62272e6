import Eclipse from 'lucide-react-native/icons/eclipse';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { themeMessages } from '../../i18n/theme-messages';
import { useApplication, useCommand, useMessages, useTheme } from '../application';
import { IconButton } from './button';

export const THEME_ICONS = { light: Sun, dark: Eclipse, night: Moon };

const NEXT_THEME_NAMES = { light: 'dark', dark: 'night', night: 'light' } as const;

/** Cycles through the three themes. It works while the app is locked. */
export function ThemeSwitchButton(): ReactNode {
  const messages = useMessages(themeMessages);
  const { name } = useTheme();
  const switchThemeCommand = useCommand(useApplication().themePreference.setPreference);
  const nextName = NEXT_THEME_NAMES[name];
  return (
    <IconButton
      icon={THEME_ICONS[name]}
      label={messages.switchTo(messages.names[nextName])}
      onPress={() => switchThemeCommand.run(nextName)}
    />
  );
}
