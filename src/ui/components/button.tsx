import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { CONTROL_BORDER, MAX_FONT_SCALES, SPACING, TARGET_SIZES } from '../../theme/scales';
import { Icon, type IconComponent } from './icon';
import { layoutStyles } from './layout';
import { memoizeControl } from './memoize-control';
import { Spinner } from './spinner';
import { Surface } from './surface';
import { Text } from './text';
import { Touchable } from './touchable';

const SURFACE_BY_VARIANT = { primary: 'primary', secondary: 'control', destructive: 'alarm' } as const;

export interface ButtonProps {
  label: string;
  /** Replaces `label` as the accessible name, where several buttons have the same text. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof SURFACE_BY_VARIANT;
  icon?: IconComponent;
  isLarge?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const controlStyles = StyleSheet.create({
  button: {
    ...CONTROL_BORDER,
    minHeight: TARGET_SIZES.standard,
    minWidth: TARGET_SIZES.standard,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  large: { minHeight: TARGET_SIZES.large },
  square: {
    width: TARGET_SIZES.standard,
    minHeight: TARGET_SIZES.standard,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export const Button = memoizeControl(function Button({
  label,
  accessibilityLabel,
  variant = 'secondary',
  icon,
  isLarge,
  isSelected,
  isBusy,
  style,
  ...pressProps
}: ButtonProps): ReactNode {
  const emphasizedTextVariant = isLarge ? 'title' : 'heading';
  return (
    <Surface
      {...pressProps}
      kind={isSelected ? 'selected' : SURFACE_BY_VARIANT[variant]}
      isLarge
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      style={[controlStyles.button, isLarge && controlStyles.large, style]}
    >
      {isBusy ? <Spinner aria-hidden /> : icon && <Icon icon={icon} />}
      {label !== '' && (
        <Text
          variant={variant === 'secondary' ? 'label' : emphasizedTextVariant}
          maxFontSizeMultiplier={isLarge ? MAX_FONT_SCALES.fixedWidth : MAX_FONT_SCALES.label}
          style={layoutStyles.centeredText}
        >
          {label}
        </Text>
      )}
    </Surface>
  );
});

interface IconButtonProps extends Pick<ButtonProps, 'onPress' | 'isDisabled' | 'isSelected'> {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  /** Adds the border and background of a control, for use beside fields and buttons. */
  hasBorder?: boolean;
}

export const IconButton = memoizeControl(function IconButton({
  icon,
  label,
  hasBorder,
  isSelected,
  ...pressProps
}: IconButtonProps): ReactNode {
  const buttonProps = { ...pressProps, 'aria-label': label, children: <Icon icon={icon} /> };
  if (!hasBorder && !isSelected) return <Touchable {...buttonProps} style={controlStyles.square} />;
  return (
    <Surface
      {...buttonProps}
      kind={isSelected ? 'selected' : 'control'}
      style={[controlStyles.square, CONTROL_BORDER]}
    />
  );
});
