import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme/scales';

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

function resolveGap(gap: LayoutProps['gap'] = 'sm'): number {
  return typeof gap === 'number' ? gap : SPACING[gap];
}

export function Row({
  gap,
  align = 'center',
  justify,
  isWrapping,
  style,
  ...viewProps
}: RowProps): ReactNode {
  const rowStyle = { gap: resolveGap(gap), alignItems: align, justifyContent: justify };
  return (
    <View {...viewProps} style={[layoutStyles.row, isWrapping && layoutStyles.wrapping, rowStyle, style]} />
  );
}

export function Column({ gap, align, style, ...viewProps }: LayoutProps): ReactNode {
  return <View {...viewProps} style={[{ gap: resolveGap(gap), alignItems: align }, style]} />;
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
