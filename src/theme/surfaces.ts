import type { Theme, ThemeColors } from './themes';

export type Tone = 'neutral' | 'warning' | 'alarm';
export type SurfaceKind = Tone | 'primary' | 'selected' | 'control' | 'bar' | 'selectedOnBar';

export interface SurfaceColors {
  backgroundColor: string;
  borderColor: string;
  color: string;
}

type ColorToken = keyof ThemeColors;

const TOKENS_BY_KIND: Record<SurfaceKind, [background: ColorToken, border: ColorToken, text: ColorToken]> = {
  neutral: ['tile', 'border', 'text'],
  control: ['field', 'border', 'text'],
  bar: ['bar', 'border', 'onBar'],
  selected: ['text', 'text', 'field'],
  selectedOnBar: ['onBar', 'onBar', 'bar'],
  primary: ['primary', 'primary', 'onPrimary'],
  warning: ['warning', 'warning', 'onWarning'],
  alarm: ['alarm', 'alarm', 'onAlarm'],
};

/** The colors of a small filled area, such as a badge or a chip. */
export function getSurfaceColors({ colors }: Theme, kind: SurfaceKind): SurfaceColors {
  const [background, border, text] = TOKENS_BY_KIND[kind];
  return { backgroundColor: colors[background], borderColor: colors[border], color: colors[text] };
}

/**
 * Like `getSurfaceColors`, except in the night theme: a thick outline replaces a bright fill, to limit glare, and a
 * tile gets a thin outline, because its fill is too dark to stand out from the background.
 */
export function getLargeSurfaceColors(
  theme: Theme,
  kind: SurfaceKind,
): SurfaceColors & { borderWidth?: number } {
  const surface = getSurfaceColors(theme, kind);
  if (theme.name !== 'night') return surface;
  const { text, field, divider } = theme.colors;
  if (kind === 'neutral') return { ...surface, borderColor: divider, borderWidth: 1 };
  return surface.backgroundColor === text
    ? { backgroundColor: field, borderColor: text, color: text, borderWidth: 3 }
    : surface;
}
