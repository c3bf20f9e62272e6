import { defineMessages } from './define-messages';

export const themeMessages = defineMessages({
  en: {
    theme: 'Theme',
    names: { system: 'System', light: 'Light', dark: 'Dark', night: 'Night' },
    switchTo: (themeName: string) => `Switch theme to ${themeName}`,
  },
  de: {
    theme: 'Darstellung',
    names: { system: 'System', light: 'Hell', dark: 'Dunkel', night: 'Nacht' },
    switchTo: (themeName) => `Darstellung auf ${themeName} umschalten`,
  },
});
