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
  /** A second control, in its own cell at the end of the row. It replaces the chevron. */
  action?: ReactNode;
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
  cells: { flexDirection: 'row', gap: SPACING.gap },
  mainCell: { flexGrow: 1 },
  actionCell: { justifyContent: 'center' },
  content: { flex: 1, gap: SPACING.gap },
});

function RowContent({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isSelected,
  isChecked,
  children,
  action,
  ...surfaceProps
}: ListRowProps): ReactNode {
  const isCheckbox = isChecked !== undefined;
  const hasChevron = trailing === undefined && surfaceProps.onPress !== undefined && !isCheckbox && !action;
  return (
    <Surface
      {...surfaceProps}
      {...(isCheckbox && { role: 'checkbox', 'aria-checked': isChecked })}
      {...(isSelected && { 'aria-current': true, accessibilityState: { selected: true } })}
      kind={isSelected ? 'selected' : 'neutral'}
      isLarge
      style={[styles.row, !!action && styles.mainCell]}
    >
      {isCheckbox && <CheckMark isChecked={isChecked} />}
      {icon && <Icon icon={icon} />}
      {leading}
      <View style={styles.content}>
        <Text variant="strong">{title}</Text>
        {!!subtitle && (
          <Text variant="detail" color="secondaryText">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {hasChevron ? <Icon icon={ChevronRight} size={20} color="secondaryText" /> : trailing}
    </Surface>
  );
}

export function ListRow(props: ListRowProps): ReactNode {
  const { action } = props;
  if (!action) return <RowContent {...props} />;
  return (
    <View style={styles.cells}>
      <View style={styles.content}>
        <RowContent {...props} />
      </View>
      <Surface kind="neutral" style={styles.actionCell}>
        {action}
      </Surface>
    </View>
  );
}
