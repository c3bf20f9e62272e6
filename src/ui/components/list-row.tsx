import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TARGET_SIZES } from '../../theme/scales';
import { CheckMark } from './check-mark';
import { Icon, type IconComponent } from './icon';
import { Surface } from './surface';
import { Text } from './text';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Replaces the chevron. In a row with `onPress` it must not contain a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Marks the row whose detail is shown beside the list. */
  isSelected?: boolean;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  isDisabled?: boolean;
  testID?: string;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET_SIZES.standard,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  content: { flex: 1, gap: SPACING.gap },
});

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isSelected,
  isChecked,
  children,
  ...surfaceProps
}: ListRowProps): ReactNode {
  const isCheckbox = isChecked !== undefined;
  const hasChevron = trailing === undefined && surfaceProps.onPress !== undefined && !isCheckbox;
  return (
    <Surface
      {...surfaceProps}
      {...(isCheckbox && { role: 'checkbox', 'aria-checked': isChecked })}
      {...(isSelected && { 'aria-current': true, accessibilityState: { selected: true } })}
      kind={isSelected ? 'selected' : 'neutral'}
      isLarge
      style={styles.row}
    >
      {isCheckbox && <CheckMark isChecked={isChecked} />}
      {icon && <Icon icon={icon} />}
      {leading}
      <View style={styles.content}>
        <Text variant="strong">{title}</Text>
        {!!subtitle && (
          <Text variant="detail" color="secondaryInk">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {hasChevron ? <Icon icon={ChevronRight} size={20} color="secondaryInk" /> : trailing}
    </Surface>
  );
}
