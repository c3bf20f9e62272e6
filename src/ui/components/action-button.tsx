import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { CONTROL_BORDER, MAX_FONT_SCALES, SPACING, TARGET_SIZES } from '../../theme/scales';
import { Icon, type IconComponent } from './icon';
import { layoutStyles } from './layout';
import { Surface } from './surface';
import { Text } from './text';

interface ActionButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** For the `action` of a row. */
  isInRow?: boolean;
  style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
  button: {
    ...CONTROL_BORDER,
    minWidth: TARGET_SIZES.large,
    minHeight: TARGET_SIZES.large,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.xs,
  },
  rowKey: { minHeight: TARGET_SIZES.standard, margin: SPACING.sm, gap: SPACING.gap },
});

/** A square button with its label below the icon, for a footer with several actions. */
export function ActionButton({ icon, label, isInRow, style, ...pressProps }: ActionButtonProps): ReactNode {
  return (
    <Surface {...pressProps} kind="control" style={[styles.button, isInRow && styles.rowKey, style]}>
      <Icon icon={icon} />
      <Text
        variant="tag"
        maxFontSizeMultiplier={MAX_FONT_SCALES.fixedWidth}
        style={layoutStyles.centeredText}
      >
        {label}
      </Text>
    </Surface>
  );
}
