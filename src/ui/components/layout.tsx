import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme/scales';
import { createStyleCache } from './style-cache';

interface LayoutProps extends ViewProps {
  /** A value or a key of `SPACING`. */
  gap?: number | keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
}

interface RowProps extends LayoutProps {
  justify?: ViewStyle['justifyContent'];
  isWrapping?: boolean;
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  centeredText: { textAlign: 'center' },
});

const getLayoutStyle = createStyleCache(
  (
    flexDirection: 'row' | 'column',
    gap: LayoutProps['gap'] = 'sm',
    alignItems?: LayoutProps['align'],
    justifyContent?: RowProps['justify'],
  ): ViewStyle => ({
    flexDirection,
    gap: typeof gap === 'number' ? gap : SPACING[gap],
    alignItems,
    justifyContent,
  }),
);

export function Row({
  gap,
  align = 'center',
  justify,
  isWrapping,
  style,
  ...viewProps
}: RowProps): ReactNode {
  const rowStyle = getLayoutStyle('row', gap, align, justify);
  return <View {...viewProps} style={[rowStyle, isWrapping && layoutStyles.wrapping, style]} />;
}

export function Column({ gap, align, style, ...viewProps }: LayoutProps): ReactNode {
  return <View {...viewProps} style={[getLayoutStyle('column', gap, align), style]} />;
}

/** Lays its children out side by side with equal widths. */
export function Columns({ children, align = 'stretch', ...rowProps }: LayoutProps): ReactNode {
  return (
    <Row align={align} {...rowProps}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={layoutStyles.fill}>
            {child}
          </View>
        ))}
    </Row>
  );
}
