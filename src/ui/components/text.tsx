import { memo, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { FONT_SIZES, MAX_FONT_SCALES } from '../../theme/scales';
import type { ThemeColors } from '../../theme/themes';
import { FONT_FAMILIES } from './fonts';
import { useForegroundColor } from './foreground-color';
import { createStyleCache } from './style-cache';

const { regular, semibold, condensed } = FONT_FAMILIES;

const VARIANT_STYLES = {
  caption: {
    fontFamily: condensed,
    fontSize: FONT_SIZES.caption,
    lineHeight: 18,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  tag: { fontFamily: condensed, fontSize: FONT_SIZES.caption, lineHeight: 18 },
  detail: { fontFamily: regular, fontSize: FONT_SIZES.detail, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: FONT_SIZES.body, lineHeight: 24 },
  strong: { fontFamily: semibold, fontSize: FONT_SIZES.body, lineHeight: 24 },
  label: { fontFamily: condensed, fontSize: FONT_SIZES.body, lineHeight: 21 },
  heading: { fontFamily: condensed, fontSize: FONT_SIZES.heading, lineHeight: 25 },
  title: { fontFamily: condensed, fontSize: FONT_SIZES.title, lineHeight: 30 },
  figure: { fontFamily: condensed, fontSize: FONT_SIZES.figure, lineHeight: 40 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof VARIANT_STYLES;

const getTextStyle = createStyleCache((variant: TextVariant, color: string): TextStyle => ({
  ...VARIANT_STYLES[variant],
  color,
  flexShrink: 1,
  maxWidth: '100%',
  fontVariant: ['tabular-nums'],
}));

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
}

export function getMaxFontScale(variant: TextVariant): number {
  if (variant === 'figure') return MAX_FONT_SCALES.figure;
  if (variant === 'caption') return MAX_FONT_SCALES.caption;
  return VARIANT_STYLES[variant].fontFamily === condensed ? MAX_FONT_SCALES.label : MAX_FONT_SCALES.bodyText;
}

export const Text = memo(function Text({
  variant = 'body',
  color,
  style,
  ...textProps
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[getTextStyle(variant, useForegroundColor(color)), style]}
    />
  );
});
