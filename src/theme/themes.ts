export const THEME_NAMES = ['light', 'dark', 'night'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export interface ThemeColors {
  background: string;
  tile: string;
  field: string;
  bar: string;
  onBar: string;
  text: string;
  secondaryText: string;
  placeholder: string;
  border: string;
  /** Separates areas where the night theme has no visible fill. Elsewhere it equals `background`. */
  divider: string;
  primary: string;
  onPrimary: string;
  alarm: string;
  onAlarm: string;
  warning: string;
  onWarning: string;
  /** Translucent: the backdrop of a dialog. */
  scrim: string;
  /** Translucent: the highlight of selected text. */
  textSelection: string;
}

export interface Theme {
  name: ThemeName;
  colors: ThemeColors;
}

const RED = '#FF0000';
const BLACK = '#000000';

export const THEMES: Readonly<Record<ThemeName, Theme>> = {
  light: {
    name: 'light',
    colors: {
      background: '#CFD3D6',
      tile: '#EEF0F1',
      field: '#FFFFFF',
      bar: '#23292E',
      onBar: '#F4F6F7',
      text: '#111518',
      secondaryText: '#333B42',
      placeholder: '#505962',
      border: '#66707A',
      divider: '#CFD3D6',
      primary: '#0B3D6B',
      onPrimary: '#FFFFFF',
      alarm: '#9C0F14',
      onAlarm: '#FFFFFF',
      warning: '#FFC233',
      onWarning: '#1E1600',
      scrim: '#111518B3',
      textSelection: '#0B3D6B66',
    },
  },
  dark: {
    name: 'dark',
    colors: {
      background: '#0E1113',
      tile: '#20252A',
      field: '#121619',
      bar: '#2B3238',
      onBar: '#F4F6F7',
      text: '#F1F3F4',
      secondaryText: '#C2C9CE',
      placeholder: '#9BA5AD',
      border: '#7C8791',
      divider: '#0E1113',
      primary: '#A9D1F5',
      onPrimary: '#06192B',
      alarm: '#FF9A90',
      onAlarm: '#240200',
      warning: '#FFC233',
      onWarning: '#1E1600',
      scrim: '#000000B3',
      textSelection: '#A9D1F580',
    },
  },
  night: {
    name: 'night',
    colors: {
      background: BLACK,
      tile: '#0C0000',
      field: BLACK,
      bar: '#0C0000',
      onBar: RED,
      text: RED,
      secondaryText: RED,
      placeholder: RED,
      border: '#B00000',
      divider: '#480000',
      primary: RED,
      onPrimary: BLACK,
      alarm: RED,
      onAlarm: BLACK,
      warning: RED,
      onWarning: BLACK,
      scrim: '#000000D9',
      textSelection: '#FF000080',
    },
  },
};
