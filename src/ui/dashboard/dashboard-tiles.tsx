import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import type { Dashboard } from '../../core/dashboard/get-dashboard';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { useDeployment, useIsWide, useMessages } from '../application';
import { Banner, QueryView, TileColumns } from '../components';
import { AvailableUnitsTile } from './available-units-tile';
import { DeploymentTiles } from './deployment-tiles';
import { OrganizationBars } from './organization-bars';
import { OverdueUnitsBelowAlertBar, OverdueUnitsTile } from './overdue-units-tile';
import { StatusRows, StrengthTiles } from './strength-tiles';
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

  function renderTiles({ summary, availableCategories, overdue }: Dashboard): ReactNode {
    const hasUnits = summary.total.unitCount > 0;
    const breakdownTiles = hasUnits && (
      <>
        <StatusRows summary={summary} />
        <OrganizationBars organizations={summary.organizations} />
      </>
    );
    return (
      <TileColumns
        first={
          <>
            {overdue.unitCount > 0 && <OverdueTile overdue={overdue} />}
            <DeploymentTiles />
            {leadingTiles}
            <StrengthTiles total={summary.total} />
            {isWide && breakdownTiles}
          </>
        }
        second={
          <>
            {hasUnits ? (
              <AvailableUnitsTile available={summary.available} categories={availableCategories} />
            ) : (
              <Banner icon={Truck} message={isReadOnly ? messages.noUnitsPresent : messages.noUnits} />
            )}
            {middleTiles}
            {!isWide && breakdownTiles}
            {trailingTiles}
          </>
        }
      />
    );
  }

  return <QueryView query={useDashboard()}>{renderTiles}</QueryView>;
}
