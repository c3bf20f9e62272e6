import BedDouble from 'lucide-react-native/icons/bed-double';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import LogOut from 'lucide-react-native/icons/log-out';
import Siren from 'lucide-react-native/icons/siren';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UnitStatus } from '../../domain/entities/unit';
import type { UnitState } from '../../domain/units/unit-state';
import { CONTROL_BORDER, SPACING } from '../../theme/scales';
import type { Tone } from '../../theme/surfaces';
import { Icon, type IconComponent } from './icon';
import { Surface } from './surface';
import { Text } from './text';

interface BadgeProps {
  label: string;
  icon?: IconComponent;
  tone?: Tone | 'selected';
  testID?: string;
}

export const STATUS_ICONS: Record<UnitStatus | UnitState, IconComponent> = {
  available: CircleCheck,
  reserved: Bookmark,
  rest_period: BedDouble,
  resting: CirclePause,
  deployed: Siren,
  not_operational: Wrench,
  checked_out: LogOut,
};

const styles = StyleSheet.create({
  // Keeps the badge at its content's size in both a row and a column.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    ...CONTROL_BORDER,
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs + SPACING.gap,
    paddingVertical: SPACING.gap,
  },
});

export function Badge({ label, icon, tone = 'neutral', testID }: BadgeProps): ReactNode {
  return (
    <View style={styles.container}>
      <Surface kind={tone} style={styles.badge} testID={testID}>
        {icon && <Icon icon={icon} size={16} />}
        <Text variant="tag">{label}</Text>
      </Surface>
    </View>
  );
}
