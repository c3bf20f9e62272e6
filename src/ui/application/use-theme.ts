import { createContext, use } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { THEMES, type Theme, type ThemeName } from '../../theme/themes';

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook whose style sheet is created once per theme. Call it at module level. */
export function createThemedStyles<const Styles extends Record<string, ViewStyle | TextStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme: Partial<Record<ThemeName, Styles>> = {};
  const getStyles = (theme: Theme): Styles =>
    (stylesByTheme[theme.name] ??= StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
