import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import type { ReactNode } from 'react';
import type { DeploymentOverview } from '../../core/deployments/get-selection';
import { getOverdueRetentionDays } from '../../domain/anonymisation/retention';
import { formatDateTime } from '../../domain/time/format-time';
import { anonymisationMessages } from '../../i18n/anonymisation-messages';
import { deploymentMessages } from '../../i18n/deployment-messages';
import { useClockValue, useLanguage, useOptionalDeployment } from '../application';
import { Badge, Banner, IconButton, ListRow, Row } from '../components';

interface DeploymentRowProps {
  overview: DeploymentOverview;
  onPress: () => void;
  onAnonymise: () => void;
}

export function DeploymentRow({ overview, onPress, onAnonymise }: DeploymentRowProps): ReactNode {
  const { deployment, isReadOnly, transferredAt, chainBreak } = overview;
  const language = useLanguage();
  const messages = deploymentMessages[language];
  const isSelected = useOptionalDeployment()?.deployment.id === deployment.id;
  const startTime = formatDateTime(deployment.started_at, language);
  const period = deployment.ended_at
    ? `${startTime} – ${formatDateTime(deployment.ended_at, language)}`
    : messages.since(startTime);
  const retentionDayCount = useClockValue((now) => getOverdueRetentionDays(deployment, now));
  const editButton = (
    <IconButton
      icon={Pencil}
      label={messages.editDeployment}
      onPress={() => router.navigate('/deployment/edit')}
    />
  );
  return (
    <>
      <ListRow
        title={deployment.name}
        subtitle={[period, deployment.address].filter(Boolean).join('\n')}
        onPress={onPress}
        action={isSelected && !isReadOnly && editButton}
      >
        <Row gap="xs" isWrapping>
          {isSelected && <Badge tone="selected" icon={Check} label={messages.selected} />}
          {deployment.is_exercise && <Badge tone="warning" icon={TrafficCone} label={messages.exercise} />}
          {transferredAt !== null && <Badge icon={Send} label={messages.transferred} />}
          {deployment.anonymised && <Badge icon={EyeOff} label={messages.anonymised} />}
          {chainBreak && <Badge tone="alarm" icon={OctagonAlert} label={messages.tampered} />}
        </Row>
      </ListRow>
      {retentionDayCount !== null && (
        <Banner
          tone="warning"
          message={anonymisationMessages[language].retentionHint(retentionDayCount)}
          action={{ label: anonymisationMessages[language].title, onPress: onAnonymise }}
        />
      )}
    </>
  );
}
