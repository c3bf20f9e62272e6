import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { use, type ReactNode } from 'react';
import type { DueReliefs } from '../../core/dashboard/get-dashboard';
import type { Unit } from '../../domain/entities/unit';
import { formatDuration } from '../../domain/time/format-time';
import { getDurationMs } from '../../domain/time/timestamp';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { useVisibleAlert } from '../alerts/use-visible-alert';
import { useDeployment, useDeploymentClockValue, useMessages } from '../application';
import { layoutStyles, Row, Text, Tile } from '../components';
import { getUnitTitle } from '../identity/get-unit-title';
import { DashboardLinksContext, useLinkHandlerFactory } from './dashboard-links';

function DeployedTime({ unit }: { unit: Unit }): ReactNode {
  const deployedSince = unit.deployed_since ?? unit.status_since;
  return (
    <Text variant="heading">
      {useDeploymentClockValue((now) => formatDuration(getDurationMs(deployedSince, now)))}
    </Text>
  );
}

export function OverdueUnitsTile({ unitCount, longestDue }: DueReliefs): ReactNode {
  const messages = useMessages(dashboardMessages);
  const createLinkHandler = useLinkHandlerFactory();
  // Kiosk mode must not show the contact's name, which a title can contain.
  const getName = use(DashboardLinksContext) ? getUnitTitle : getUnitLabel;
  if (unitCount === 0) return null;
  return (
    <Tile
      tone="alarm"
      icon={ClockAlert}
      caption={messages.overdue(unitCount)}
      isCompact
      testID="overdue-units"
      onPress={createLinkHandler('/due-reliefs')}
    >
      {longestDue.map((unit) => (
        <Row key={unit.id}>
          <Text variant="label" numberOfLines={2} style={layoutStyles.fill}>
            {getName(unit)}
          </Text>
          <DeployedTime unit={unit} />
        </Row>
      ))}
    </Tile>
  );
}

/** Replaces `AlertBar` while the `deployment_time` alert is snoozed. It lists one unit, for a similar height. */
export function OverdueUnitsBelowAlertBar({ unitCount, longestDue }: DueReliefs): ReactNode {
  const { id } = useDeployment().deployment;
  const alert = useVisibleAlert();
  const isAlertShown = alert?.kind === 'deployment_time' && alert.deploymentId === id;
  return !isAlertShown && <OverdueUnitsTile unitCount={unitCount} longestDue={longestDue.slice(0, 1)} />;
}
