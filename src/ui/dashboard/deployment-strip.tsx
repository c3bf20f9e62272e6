import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatDuration } from '../../domain/time/format-time';
import { getDurationMs } from '../../domain/time/timestamp';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { SPACING } from '../../theme/scales';
import { useDeployment, useDeploymentClockValue, useMessages } from '../application';
import { layoutStyles, Surface, Text } from '../components';

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});

/** The deployment's name and duration in one line. */
export const DeploymentStrip = memo(function DeploymentStrip(): ReactNode {
  const messages = useMessages(dashboardMessages);
  const { name, started_at, ended_at } = useDeployment().deployment;
  const duration = useDeploymentClockValue((now) =>
    formatDuration(getDurationMs(started_at, ended_at ?? now)),
  );
  return (
    <Surface kind="neutral" style={styles.strip}>
      <Text variant="label" numberOfLines={2} style={layoutStyles.fill}>
        {name}
      </Text>
      <Text variant="tag" color="secondaryText">
        {messages.shortDuration}
      </Text>
      <Text variant="label">{duration}</Text>
    </Surface>
  );
});
