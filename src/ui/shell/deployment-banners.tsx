import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Flag from 'lucide-react-native/icons/flag';
import Send from 'lucide-react-native/icons/send';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shellMessages } from '../../i18n/shell-messages';
import { SPACING } from '../../theme/scales';
import { useDeadlines } from '../alerts/use-deadlines';
import { useActiveWriter, useApplication, useMessages, useOptionalDeployment } from '../application';
import { Banner, Icon, Surface, Text } from '../components';
import { FutureTimesBanner } from '../history/future-times-banner';

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
  },
  name: { flexShrink: 1 },
});

export function ExerciseStrip(): ReactNode {
  return (
    <Surface kind="warning" isLarge style={styles.strip}>
      <Icon icon={TrafficCone} size={16} />
      <Text variant="caption">{useMessages(shellMessages).exercise}</Text>
    </Surface>
  );
}

/** An alert can switch the deployment, so each tab names it while there is more than one to write to. */
function DeploymentNameStrip({ name }: { name: string }): ReactNode {
  const writableCount = useDeadlines()?.length ?? 0;
  if (writableCount < 2) return null;
  return (
    <Surface kind="bar" testID="deployment-name" style={styles.strip}>
      <Icon icon={Flag} size={16} />
      <Text variant="tag" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </Surface>
  );
}

function TimeZoneBanner(): ReactNode {
  const messages = useMessages(shellMessages);
  const { appStateSource, deviceControls } = useApplication().ports;
  const [isOutdated, setIsOutdated] = useState(() => deviceControls.isTimeZoneOutdated());
  useEffect(
    () => appStateSource.subscribe(() => setIsOutdated(deviceControls.isTimeZoneOutdated())),
    [appStateSource, deviceControls],
  );
  return (
    isOutdated && (
      <Banner tone="warning" title={messages.timeZoneChanged} message={messages.timeZoneChangedHint} />
    )
  );
}

/** The abnormal states of the selected deployment. */
export function DeploymentBanners(): ReactNode {
  const messages = useMessages(shellMessages);
  const selection = useOptionalDeployment();
  const writer = useActiveWriter();
  if (!selection) return null;
  const { deployment, isReadOnly, chainBreak } = selection;
  const isArchived = deployment.status === 'archived';
  return (
    <>
      <DeploymentNameStrip name={deployment.name} />
      {deployment.is_exercise && <ExerciseStrip />}
      <TimeZoneBanner />
      {!isReadOnly && <FutureTimesBanner />}
      {!writer && !isReadOnly && (
        <Banner
          tone="warning"
          title={messages.noActiveWriter}
          action={{ label: messages.chooseWriter, onPress: () => router.navigate('/profiles') }}
        />
      )}
      {chainBreak && (
        <Banner
          tone="alarm"
          title={messages.chainBreak(chainBreak.seq)}
          action={{ label: messages.details, onPress: () => router.navigate('/activity') }}
        />
      )}
      {isArchived && (
        <Banner
          icon={Archive}
          title={deployment.anonymised ? messages.anonymised : messages.archived}
          action={{ label: messages.links.exports, onPress: () => router.navigate('/exports') }}
        />
      )}
      {isReadOnly && !isArchived && (
        <Banner
          tone="warning"
          icon={Send}
          title={messages.transferred}
          action={{ label: messages.details, onPress: () => router.navigate('/transfer') }}
        />
      )}
    </>
  );
}
