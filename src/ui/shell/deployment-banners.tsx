import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Send from 'lucide-react-native/icons/send';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shellMessages } from '../../i18n/shell-messages';
import { SPACING } from '../../theme/scales';
import { useMessages, useOptionalDeployment } from '../application';
import { Banner, Icon, Surface, Text } from '../components';

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
  },
});

export function ExerciseStrip(): ReactNode {
  return (
    <Surface kind="warning" isLarge style={styles.strip}>
      <Icon icon={TrafficCone} size={16} />
      <Text variant="caption">{useMessages(shellMessages).exercise}</Text>
    </Surface>
  );
}

/** The abnormal states of the selected deployment. */
export function DeploymentBanners(): ReactNode {
  const messages = useMessages(shellMessages);
  const selection = useOptionalDeployment();
  if (!selection) return null;
  const { deployment, isReadOnly, chainBreak } = selection;
  const isArchived = deployment.status === 'archived';
  return (
    <>
      {deployment.is_exercise && <ExerciseStrip />}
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
