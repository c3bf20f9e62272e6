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
  neutral: ['tile', 'border', 'ink'],
  control: ['field', 'border', 'ink'],
  bar: ['bar', 'border', 'onBar'],
  selected: ['ink', 'ink', 'field'],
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

/** Like `getSurfaceColors`, but the night theme replaces a bright fill with a thick outline, to limit glare. */
export function getLargeSurfaceColors(
  theme: Theme,
  kind: SurfaceKind,
): SurfaceColors & { borderWidth?: number } {
  const surface = getSurfaceColors(theme, kind);
  const { ink, field } = theme.colors;
  return theme.name === 'night' && surface.backgroundColor === ink
    ? { backgroundColor: field, borderColor: ink, color: ink, borderWidth: 3 }
    : surface;
}
