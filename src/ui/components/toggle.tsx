import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CONTROL_BORDER, SPACING, TARGET_SIZES } from '../../theme/scales';
import { createThemedStyles } from '../application';
import { CheckMark } from './check-mark';
import type { ValueProps } from './field';
import { Icon } from './icon';
import { layoutStyles } from './layout';
import { memoizeControl } from './memoize-control';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ToggleProps extends ValueProps<boolean> {
  label: string;
  description?: string;
  isDisabled?: boolean;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: TARGET_SIZES.standard, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  track: {
    ...CONTROL_BORDER,
    width: 58,
    padding: 3,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  checkedTrack: { alignItems: 'flex-end', borderColor: colors.text, backgroundColor: colors.text },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.border,
  },
  checkedThumb: { backgroundColor: colors.field },
}));

const BooleanRow = memoizeControl(function BooleanRow({
  role,
  label,
  description,
  value,
  onChange,
  isDisabled,
}: ToggleProps & { role: 'switch' | 'checkbox' }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {role === 'checkbox' && <CheckMark isChecked={value} />}
      <View style={layoutStyles.fill}>
        <Text variant="strong">{label}</Text>
        {!!description && (
          <Text variant="detail" color="secondaryText">
            {description}
          </Text>
        )}
      </View>
      {role === 'switch' && (
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={[styles.thumb, value && styles.checkedThumb]}>
            {value && <Icon icon={Check} size={18} />}
          </View>
        </View>
      )}
    </Touchable>
  );
});

export function Toggle(props: ToggleProps): ReactNode {
  return <BooleanRow {...props} role="switch" />;
}

export function Checkbox(props: ToggleProps): ReactNode {
  return <BooleanRow {...props} role="checkbox" />;
}
