import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Unit } from '../../domain/entities/unit';
import { joinTextParts } from '../../domain/join-text-parts';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { CONTROL_BORDER, MAX_FONT_SCALES, SPACING } from '../../theme/scales';
import { useMessages } from '../application';
import { Badge, Icon, Surface, Text } from '../components';
import { useStateDisplay } from './use-state-display';

interface UnitStateCellProps {
  unit: Unit;
  width: number;
  /** Puts the time beside the state. */
  isSingleLine: boolean;
  /** Makes the cell the button that shows and hides the row's status buttons. */
  onPress?: () => void;
  isExpanded?: boolean;
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'center', paddingHorizontal: SPACING.xs },
  singleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
  },
  time: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
});

const TEXT_PROPS = { variant: 'tag', maxFontSizeMultiplier: MAX_FONT_SCALES.fixedWidth } as const;

export function UnitStateBadge({ unit }: { unit: Unit }): ReactNode {
  const { label, timeText, icon, tone } = useStateDisplay(unit);
  return <Badge icon={icon} tone={tone} label={joinTextParts([label, timeText])} />;
}

/** The last cell of a unit's row. A clock tick re-renders the cell whose text changes, and no row. */
export function UnitStateCell({
  unit,
  width,
  isSingleLine,
  onPress,
  isExpanded,
}: UnitStateCellProps): ReactNode {
  const { changeStatusOf } = useMessages(unitListMessages);
  const { label, timeText, icon, tone } = useStateDisplay(unit);
  const kind = tone === 'neutral' && onPress ? 'control' : tone;
  return (
    <Surface
      kind={isExpanded ? 'selected' : kind}
      isLarge={kind === 'warning'}
      {...(onPress && {
        onPress,
        'aria-label': `${changeStatusOf(unit.unit_number)}: ${label}, ${timeText}`,
        'aria-expanded': isExpanded,
      })}
      testID={tone === 'alarm' ? 'overdue-badge' : undefined}
      style={[styles.cell, isSingleLine && styles.singleLine, onPress && CONTROL_BORDER, { width }]}
    >
      <Text {...TEXT_PROPS}>{label}</Text>
      <View style={styles.time}>
        <Icon icon={icon} size={16} />
        <Text {...TEXT_PROPS}>{timeText}</Text>
      </View>
    </Surface>
  );
}
