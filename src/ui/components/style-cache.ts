import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/** Memoizes a style that depends on a few tokens, so that equal elements share one registered style. */
export function createStyleCache<
  Tokens extends (string | number | boolean | undefined)[],
  Style extends ViewStyle | TextStyle,
>(buildStyle: (...tokens: Tokens) => Style): (...tokens: Tokens) => Style {
  const stylesByKey: Record<string, Style> = {};
  return (...tokens) =>
    (stylesByKey[tokens.join()] ??= StyleSheet.create({ style: buildStyle(...tokens) }).style);
}
