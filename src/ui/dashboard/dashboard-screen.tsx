import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { NotificationPermissionRow } from '../alerts/notification-permission-row';
import { AnnouncedUnitsTile } from '../announced-units/announced-units-tile';
import { useDeployment, useMessages } from '../application';
import { BackupStatusRow } from '../backup/backup-offer';
import { Button, Pane, TileRow } from '../components';
import { OpenEntriesRow } from '../logbook/open-entries-row';
import { RefusalBanners } from '../share/station-warnings';
import { LinkTile } from '../shell/link-row';
import { WeatherStrip } from '../weather/weather-strip';
import { ArchiveTiles } from './archive-tiles';
import { DashboardTiles } from './dashboard-tiles';

export function DashboardScreen(): ReactNode {
  const messages = useMessages(dashboardMessages);
  const { deployment, isReadOnly } = useDeployment();
  // In a read-only deployment the button leads to the reason, and to the way to record a late arrival.
  const checkInButton = (
    <Button
      variant={isReadOnly ? 'secondary' : 'primary'}
      isLarge={!isReadOnly}
      icon={isReadOnly ? Lock : LogIn}
      label={messages.checkIn}
      onPress={() => router.navigate('/check-in')}
    />
  );
  if (deployment.status === 'archived') {
    return (
      <Pane footer={checkInButton}>
        <ArchiveTiles />
      </Pane>
    );
  }
  return (
    <Pane footer={checkInButton}>
      <DashboardTiles
        isBelowAlertBar
        leadingTiles={<RefusalBanners />}
        middleTiles={
          !isReadOnly && (
            <>
              <AnnouncedUnitsTile />
              <OpenEntriesRow />
              <BackupStatusRow />
              <NotificationPermissionRow isOffer />
            </>
          )
        }
        trailingTiles={
          <>
            <WeatherStrip />
            <TileRow>
              <LinkTile route="meals" />
              <LinkTile route="share" />
            </TileRow>
          </>
        }
      />
    </Pane>
  );
}
