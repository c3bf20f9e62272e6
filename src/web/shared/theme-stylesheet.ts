import { CONTROL_BORDER, FONT_SIZES, SPACING, TARGET_SIZES } from '../../theme/scales';
import { THEMES } from '../../theme/themes';

const PIXELS_PER_REM = 16;

function declareVariables(prefix: string, tokens: object): string {
  return Object.entries(tokens)
    .map(([name, value]) => {
      const kebabName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
      return `--${prefix}${kebabName}:${typeof value === 'number' ? `${value / PIXELS_PER_REM}rem` : value};`;
    })
    .join('');
}

/** The design tokens as CSS variables. Sizes are in rem, so a wall screen scales them with the root font size. */
export function buildThemeStylesheet(): string {
  const scales = { 'space-': SPACING, 'font-': FONT_SIZES, 'target-': TARGET_SIZES, '': CONTROL_BORDER };
  const scaleVariables = Object.entries(scales).map(([prefix, tokens]) => declareVariables(prefix, tokens));
  const themeRules = Object.values(THEMES).map(
    ({ name, colors }) => `[data-theme=${name}]{${declareVariables('', colors)}}`,
  );
  return `:root{${scaleVariables.join('')}}${themeRules.join('')}`;
}
