import { memo, type ReactNode } from 'react';
import type { Deployment } from '../../domain/entities/deployment';
import { joinTextParts } from '../../domain/join-text-parts';
import { formatLocation } from '../../domain/location/location-values';
import { formatDuration } from '../../domain/time/format-time';
import { getDurationMs } from '../../domain/time/timestamp';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { useDeployment, useDeploymentClockValue, useMessages } from '../application';
import { FigureTile, ListRow, TacticalClock, Text, TileRow } from '../components';
import { useLinkHandlerFactory } from './dashboard-links';

function DeploymentDuration({ deployment: { started_at, ended_at } }: { deployment: Deployment }): ReactNode {
  return (
    <Text variant="title">
      {useDeploymentClockValue((now) => formatDuration(getDurationMs(started_at, ended_at ?? now)))}
    </Text>
  );
}

export const DeploymentTiles = memo(function DeploymentTiles(): ReactNode {
  const messages = useMessages(dashboardMessages);
  const createLinkHandler = useLinkHandlerFactory();
  const { deployment } = useDeployment();
  return (
    <>
      <ListRow
        title={deployment.name}
        subtitle={joinTextParts([deployment.incident_number, formatLocation(deployment)])}
        onPress={createLinkHandler('/deployments')}
      />
      <TileRow>
        <FigureTile caption={messages.tacticalTime} value={<TacticalClock variant="title" />} />
        <FigureTile caption={messages.duration} value={<DeploymentDuration deployment={deployment} />} />
      </TileRow>
    </>
  );
});
