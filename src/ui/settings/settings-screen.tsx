import BedSingle from 'lucide-react-native/icons/bed-single';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Lock from 'lucide-react-native/icons/lock';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { settingsMessages } from '../../i18n/settings-messages';
import { NotificationPermissionRow } from '../alerts/notification-permission-row';
import { useMessages } from '../application';
import { BackupAge } from '../backup/backup-age';
import { Screen, SectionHeader, Tile } from '../components';
import { LinkRow } from '../shell/link-row';
import { RegionRow } from './region-row';
import { SettingRow } from './setting-row';
import { ThemeSelector } from './theme-selector';

export function SettingsScreen(): ReactNode {
  const { title, sections } = useMessages(settingsMessages);
  return (
    <Screen title={title}>
      <Tile>
        <ThemeSelector />
      </Tile>
      <RegionRow />
      <SectionHeader title={sections.timers} />
      <SettingRow name="report_interval_min" icon={RadioTower} />
      <SettingRow name="deploy_warn_min" icon={ClockAlert} />
      <SettingRow name="rest_period_min" icon={BedSingle} />
      <NotificationPermissionRow />
      <SectionHeader title={sections.security} />
      <SettingRow name="idle_min" icon={Lock} />
      <LinkRow route="security" />
      <LinkRow route="backup">
        <BackupAge />
      </LinkRow>
      <LinkRow route="restore" />
      <SectionHeader title={sections.network} />
      <SettingRow name="server_port" icon={Wifi} />
      <SectionHeader title={sections.documents} />
      <LinkRow route="privacy" />
      <LinkRow route="procedure" />
      <LinkRow route="compliance" />
      <LinkRow route="activity" />
      <LinkRow route="about" />
    </Screen>
  );
}
