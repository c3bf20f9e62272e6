import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { UnitDetail } from '../../core/units/get-unit-detail';
import { formatDuration, formatTime } from '../../domain/time/format-time';
import { getPeriodDurationMs } from '../../domain/units/period-durations';
import type { Period } from '../../domain/units/unit-history';
import type { TimelineItem } from '../../domain/units/unit-timeline';
import { SPACING, TARGET_SIZES } from '../../theme/scales';
import { createThemedStyles, useDeployment, useDeploymentClockValue, useLanguage } from '../application';
import { Icon, Surface, Text } from '../components';
import { openFact } from '../history/open-fact';
import { getItemDescription, getItemTitle } from './describe-timeline-item';

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: TARGET_SIZES.standard, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  figure: { flexShrink: 0 },
  content: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderLeftWidth: SPACING.xs,
    borderColor: colors.background,
  },
  deployedContent: { borderColor: colors.text },
}));

export function PeriodDuration({ period }: { period: Period }): ReactNode {
  const duration = useDeploymentClockValue((now) => formatDuration(getPeriodDurationMs(period, { now })));
  return (
    <Text variant="label" style={useStyles().figure}>
      {duration}
    </Text>
  );
}

export function TimelineRow({ item, detail }: { item: TimelineItem; detail: UnitDetail }): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const { isReadOnly } = useDeployment();
  const description = getItemDescription(item, detail, language);
  const isDeployed = item.kind === 'status' && item.period.status === 'deployed';
  return (
    <Surface
      kind="neutral"
      testID="timeline-row"
      onPress={isReadOnly ? undefined : () => openFact(detail.unit.id, item.fact)}
      style={styles.row}
    >
      <Text variant="label" style={styles.figure}>
        {formatTime(item.time)}
      </Text>
      <View style={[styles.content, isDeployed && styles.deployedContent]}>
        <Text variant="label">{getItemTitle(item, detail, language)}</Text>
        {!!description && (
          <Text variant="detail" color="secondaryText">
            {description}
          </Text>
        )}
      </View>
      {item.kind === 'status' && <PeriodDuration period={item.period} />}
      {!isReadOnly && <Icon icon={Pencil} size={18} color="secondaryText" />}
    </Surface>
  );
}
