import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getContrastRatio, getReadableTextColor } from './contrast';
import { getLargeSurfaceColors, getSurfaceColors } from './surfaces';
import { THEMES } from './themes';

const SURFACE_KINDS = [
  'neutral',
  'control',
  'bar',
  'selected',
  'selectedOnBar',
  'primary',
  'warning',
  'alarm',
];

test('getContrastRatio matches the WCAG reference values', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrastRatio('#FFFFFF', '#767676')).toBeCloseTo(4.54);
  expect(getContrastRatio('#FF0000', '#000000')).toBeCloseTo(5.25);
});

test.each([
  ['light', 7],
  ['dark', 7],
  ['night', 5],
])('all text of the %s theme has a contrast ratio of at least %d', (themeName, minRatio) => {
  const theme = THEMES[themeName];
  const { text, secondaryText, placeholder, alarm, background, tile, field } = theme.colors;
  const surfaces = SURFACE_KINDS.flatMap((kind) => [
    getSurfaceColors(theme, kind),
    getLargeSurfaceColors(theme, kind),
  ]);
  const colorPairs = [
    ...[text, secondaryText].flatMap((color) => [background, tile, field].map((fill) => [color, fill])),
    [placeholder, field],
    [alarm, tile],
    [alarm, field],
    ...surfaces.map(({ color, backgroundColor }) => [color, backgroundColor]),
  ];
  expect(colorPairs.filter(([color, background]) => getContrastRatio(color, background) < minRatio)).toEqual(
    [],
  );
});

test('the night theme uses the red channel only', () => {
  for (const color of Object.values(THEMES.night.colors)) expect(color.slice(3, 7)).toBe('0000');
});

test('getReadableTextColor reaches a ratio of 4.5 on any organization color', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 0xffffff }), (rgb) => {
      const color = `#${rgb.toString(16).padStart(6, '0')}`;
      expect(getContrastRatio(color, getReadableTextColor(color))).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1 },
  );
});
