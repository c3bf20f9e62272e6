import { createContext, use } from 'react';
import type { ThemeColors } from '../../theme/themes';
import { useTheme } from '../application';

/** Set by a filled surface. It overrides the color token of all text and icons on it, so they stay readable. */
export const ForegroundColorContext = createContext<string | null>(null);

export function useForegroundColor(token: keyof ThemeColors = 'text'): string {
  const { colors } = useTheme();
  return use(ForegroundColorContext) ?? colors[token];
}
