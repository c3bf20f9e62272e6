import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme/scales';
import { controlStyles } from './button';
import { ChipStrip } from './chip-strip';
import { Field, type FieldProps } from './field';
import { Icon, type IconComponent } from './icon';
import { layoutStyles } from './layout';
import { memoizeControl } from './memoize-control';
import { Surface } from './surface';
import { Text } from './text';

interface ChipContent {
  label: string;
  accessibilityLabel?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** For a filter: how many items it matches. */
  matchCount?: number;
  isDisabled?: boolean;
}

interface ChipProps extends ChipContent {
  onPress: () => void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  style?: StyleProp<ViewStyle>;
}

export interface ChoiceProps<Value> extends FieldProps {
  options: readonly (ChipContent & { value: Value })[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
  wrappingChip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  chips: { flexDirection: 'row', gap: SPACING.xs },
  segments: { flexDirection: 'row', gap: SPACING.gap },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'column',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gap,
  },
  contentWidth: { flexBasis: 'auto' },
});

export const Chip = memoizeControl(function Chip({
  label,
  accessibilityLabel,
  icon,
  leading,
  matchCount,
  isSelected,
  role = 'button',
  style,
  ...pressProps
}: ChipProps): ReactNode {
  const stateProps =
    role === 'button'
      ? { 'aria-pressed': isSelected, accessibilityState: { selected: isSelected } }
      : { 'aria-checked': isSelected };
  return (
    <Surface
      {...pressProps}
      {...stateProps}
      kind={isSelected ? 'selected' : 'control'}
      role={role}
      aria-label={accessibilityLabel}
      {...(matchCount !== undefined && {
        'aria-label': accessibilityLabel ?? label,
        accessibilityHint: String(matchCount),
      })}
      style={[controlStyles.button, styles.chip, style]}
    >
      {icon && <Icon icon={icon} size={20} />}
      {leading}
      {label !== '' && (
        <Text variant="label" style={layoutStyles.centeredText}>
          {label}
        </Text>
      )}
      {matchCount !== undefined && <Text variant="heading">{matchCount}</Text>}
    </Surface>
  );
});

function renderRadioChips<Value>(
  { options, value: selectedValue, onChange, isDisabled }: ChoiceProps<Value>,
  style?: StyleProp<ViewStyle>,
): ReactNode {
  return options.map(({ value, ...content }) => (
    <Chip
      key={String(value)}
      isDisabled={isDisabled}
      {...content}
      role="radio"
      isSelected={value === selectedValue}
      onPress={() => onChange(value)}
      style={style}
    />
  ));
}

/** A single choice. The chips wrap and fill their lines, or with `isScrollable` stay in one line. */
export function ChipGroup<Value>(props: ChoiceProps<Value> & { isScrollable?: boolean }): ReactNode {
  const chips = (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.chips, !props.isScrollable && layoutStyles.wrapping]}
    >
      {renderRadioChips(props, !props.isScrollable && styles.wrappingChip)}
    </View>
  );
  return <Field {...props}>{props.isScrollable ? <ChipStrip>{chips}</ChipStrip> : chips}</Field>;
}

/** A single choice among two to four options of equal width. With an enlarged font they wrap instead. */
export function Segmented<Value>(props: ChoiceProps<Value> & { isLarge?: boolean }): ReactNode {
  const isWrapping = useWindowDimensions().fontScale > 1;
  return (
    <Field {...props}>
      <View
        role="radiogroup"
        aria-label={props.label}
        style={[styles.segments, isWrapping && layoutStyles.wrapping]}
      >
        {renderRadioChips(props, [
          styles.segment,
          isWrapping && styles.contentWidth,
          props.isLarge && controlStyles.large,
        ])}
      </View>
    </Field>
  );
}
