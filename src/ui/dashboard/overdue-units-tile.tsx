import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';
import type { OverdueUnits } from '../../core/dashboard/get-dashboard';
import type { Unit } from '../../domain/entities/unit';
import { formatDuration } from '../../domain/time/format-time';
import { getDurationMs } from '../../domain/time/timestamp';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { useShownAlert } from '../alerts/use-shown-alert';
import { useDeployment, useDeploymentClockValue, useMessages } from '../application';
import { layoutStyles, Row, Text, Tile } from '../components';
import { getUnitTitle } from '../identity/get-unit-title';
import { useLinkHandlerFactory } from './dashboard-links';

function DeployedTime({ unit }: { unit: Unit }): ReactNode {
  const deployedSince = unit.deployed_since ?? unit.status_since;
  return (
    <Text variant="heading">
      {useDeploymentClockValue((now) => formatDuration(getDurationMs(deployedSince, now)))}
    </Text>
  );
}

export function OverdueUnitsTile({
  overdue: { unitCount, longestDeployed },
  isCaptionHidden = false,
}: {
  overdue: OverdueUnits;
  isCaptionHidden?: boolean;
}): ReactNode {
  const messages = useMessages(dashboardMessages);
  const createLinkHandler = useLinkHandlerFactory();
  if (unitCount === 0) return null;
  return (
    <Tile
      tone="alarm"
      icon={ClockAlert}
      caption={isCaptionHidden ? undefined : messages.overdue(unitCount)}
      isCompact
      testID="overdue-units"
      onPress={createLinkHandler('/units?status=overdue')}
    >
      {longestDeployed.map((unit) => (
        <Row key={unit.id}>
          <Text variant="label" numberOfLines={2} style={layoutStyles.fill}>
            {getUnitTitle(unit)}
          </Text>
          <DeployedTime unit={unit} />
        </Row>
      ))}
    </Tile>
  );
}

/** Omits the caption while the alert bar above it shows the same text. */
export function OverdueUnitsBelowAlertBar({ overdue }: { overdue: OverdueUnits }): ReactNode {
  const { id } = useDeployment().deployment;
  const alert = useShownAlert();
  const isAlertShown = alert?.kind === 'deployment_time' && alert.deploymentId === id;
  return <OverdueUnitsTile overdue={overdue} isCaptionHidden={isAlertShown} />;
}
