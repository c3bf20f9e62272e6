import type { ReactNode } from 'react';
import { useOptionalDeployment } from '../application';
import { ExerciseStrip } from '../shell/deployment-banners';
import { DashboardLinksContext } from './dashboard-links';
import { DashboardTiles } from './dashboard-tiles';
import { KioskBanners } from './kiosk-banners';

/** The dashboard of the `kiosk` lock state: no link, no command and no personal data. */
export function KioskDashboard(): ReactNode {
  const selection = useOptionalDeployment();
  if (!selection) return null;
  return (
    <DashboardLinksContext value={false}>
      {selection.deployment.is_exercise && <ExerciseStrip />}
      <KioskBanners />
      <DashboardTiles />
    </DashboardLinksContext>
  );
}
