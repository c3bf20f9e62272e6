import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import type { Dashboard } from '../../core/dashboard/get-dashboard';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { useDeployment, useIsWide, useMessages } from '../application';
import { Banner, QueryView, TileColumns } from '../components';
import { AvailableUnitsTile } from './available-units-tile';
import { DeploymentStrip } from './deployment-strip';
import { LeavingUnitsRow } from './leaving-units-row';
import { OrganizationBars } from './organization-bars';
import { OverdueUnitsBelowAlertBar, OverdueUnitsTile } from './overdue-units-tile';
import { RequestsTile } from './requests-tile';
import { UnavailableRows } from './state-rows';
import { StrengthTile } from './strength-tile';
import { useDashboard } from './use-dashboard';

/** Tiles that the caller creates do not re-render when the figures change. */
interface DashboardTilesProps {
  leadingTiles?: ReactNode;
  middleTiles?: ReactNode;
  trailingTiles?: ReactNode;
  isBelowAlertBar?: boolean;
}

export function DashboardTiles({
  leadingTiles,
  middleTiles,
  trailingTiles,
  isBelowAlertBar,
}: DashboardTilesProps): ReactNode {
  const messages = useMessages(dashboardMessages);
  const { isReadOnly } = useDeployment();
  const isWide = useIsWide();
  const OverdueTile = isBelowAlertBar ? OverdueUnitsBelowAlertBar : OverdueUnitsTile;

  function renderTiles(dashboard: Dashboard): ReactNode {
    const { summary, categories, destinations, requests, dueReliefs, leavingUnitCount } = dashboard;
    const organizationBars = <OrganizationBars organizations={summary.organizations} />;
    return (
      <TileColumns
        first={
          <>
            <DeploymentStrip />
            {leadingTiles}
            <StrengthTile total={summary.total} />
            <RequestsTile requests={requests} />
            {dueReliefs.unitCount > 0 && <OverdueTile {...dueReliefs} />}
            {summary.total.unitCount > 0 ? (
              <AvailableUnitsTile available={summary.available} categories={categories} />
            ) : (
              <Banner icon={Truck} message={isReadOnly ? messages.noUnitsPresent : messages.noUnits} />
            )}
            {isWide && organizationBars}
          </>
        }
        second={
          <>
            <UnavailableRows summary={summary} destinations={destinations} />
            <LeavingUnitsRow unitCount={leavingUnitCount} />
            {middleTiles}
            {!isWide && organizationBars}
            {trailingTiles}
          </>
        }
      />
    );
  }

  return <QueryView query={useDashboard()}>{renderTiles}</QueryView>;
}
