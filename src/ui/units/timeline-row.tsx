import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { UnitDetail } from '../../core/units/get-unit-detail';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { formatDuration, formatTime } from '../../domain/time/format-time';
import { getPeriodDurationMs } from '../../domain/units/period-durations';
import { formatStrength } from '../../domain/units/strength';
import type { Period } from '../../domain/units/unit-history';
import { formatVehicles } from '../../domain/units/unit-labels';
import type { TimelineItem } from '../../domain/units/unit-timeline';
import { formatTaskLabel } from '../../i18n/format-task-label';
import { historyLogMessages } from '../../i18n/history-log-messages';
import { statusMessages } from '../../i18n/status-messages';
import { unitDetailMessages } from '../../i18n/unit-detail-messages';
import { SPACING } from '../../theme/scales';
import { createThemedStyles, useDeploymentClockValue, useLanguage } from '../application';
import { Row, Text } from '../components';
import { getUnitTitle } from '../identity/get-unit-title';

const useStyles = createThemedStyles(({ colors }) => ({
  figure: { flexShrink: 0 },
  content: {
    flex: 1,
    paddingLeft: SPACING.sm,
    paddingBottom: SPACING.sm,
    borderLeftWidth: SPACING.xs,
    borderColor: colors.ground,
  },
  deployedContent: { borderColor: colors.ink },
}));

function describeItem(
  item: TimelineItem,
  { tasks, parentUnit }: UnitDetail,
  language: Language,
): { title: string; description?: string } {
  const messages = unitDetailMessages[language];
  if (item.kind === 'departure') return { title: statusMessages[language].checked_out };
  if (item.kind === 'fact') {
    const { attribute, value } = item.fact;
    const task = tasks.find(({ id }) => id === value.task_id);
    return {
      title: historyLogMessages[language].attributes[attribute],
      description: joinTextParts([
        value.status && statusMessages[language][value.status],
        task && formatTaskLabel(task, language),
      ]),
    };
  }
  if (item.kind === 'status') {
    const task = tasks.find(({ id }) => id === item.period.taskId);
    return {
      title: statusMessages[language][item.period.status],
      description: task && formatTaskLabel(task, language),
    };
  }
  const arrivalTitle = parentUnit ? messages.splitFrom(getUnitTitle(parentUnit)) : messages.checkedIn;
  return {
    title: item.kind === 'arrival' ? arrivalTitle : messages.strengthChanged,
    description: joinTextParts([formatStrength(item.period.strength), formatVehicles(item.period.vehicles)]),
  };
}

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
  const { title, description } = describeItem(item, detail, useLanguage());
  const isDeployed = item.kind === 'status' && item.period.status === 'deployed';
  return (
    <Row align="flex-start" testID="timeline-row">
      <Text variant="label" style={styles.figure}>
        {formatTime(item.time)}
      </Text>
      <View style={[styles.content, isDeployed && styles.deployedContent]}>
        <Row justify="space-between" align="flex-start">
          <Text variant="label">{title}</Text>
          {item.kind === 'status' && <PeriodDuration period={item.period} />}
        </Row>
        {!!description && (
          <Text variant="detail" color="secondaryInk">
            {description}
          </Text>
        )}
      </View>
    </Row>
  );
}
