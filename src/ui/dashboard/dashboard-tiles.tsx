import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { useDeployment, useMessages } from '../application';
import { Banner, QueryView, TileColumns } from '../components';
import { AvailableUnitsTile } from './available-units-tile';
import { DeploymentTiles } from './deployment-tiles';
import { OrganizationBars } from './organization-bars';
import { OverdueUnitsTile } from './overdue-units-tile';
import { StatusRows, StrengthTiles } from './strength-tiles';
import { useDashboard } from './use-dashboard';

/** Tiles that the caller creates do not re-render when the figures change. */
interface DashboardTilesProps {
  leadingTiles?: ReactNode;
  middleTiles?: ReactNode;
  trailingTiles?: ReactNode;
}

export function DashboardTiles({ leadingTiles, middleTiles, trailingTiles }: DashboardTilesProps): ReactNode {
  const messages = useMessages(dashboardMessages);
  const { isReadOnly } = useDeployment();
  return (
    <QueryView query={useDashboard()}>
      {({ summary, availableCategories, overdue }) => (
        <TileColumns
          first={
            <>
              <OverdueUnitsTile overdue={overdue} />
              <DeploymentTiles />
              {leadingTiles}
              <StrengthTiles total={summary.total} />
              {summary.total.unitCount === 0 ? (
                <Banner icon={Truck} message={isReadOnly ? messages.noUnitsPresent : messages.noUnits} />
              ) : (
                <AvailableUnitsTile available={summary.available} categories={availableCategories} />
              )}
              {middleTiles}
            </>
          }
          second={
            <>
              {summary.total.unitCount > 0 && <StatusRows summary={summary} />}
              <OrganizationBars organizations={summary.organizations} />
              {trailingTiles}
            </>
          }
        />
      )}
    </QueryView>
  );
}
