import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LogOut from 'lucide-react-native/icons/log-out';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Save from 'lucide-react-native/icons/save';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPen from 'lucide-react-native/icons/user-pen';
import UserSearch from 'lucide-react-native/icons/user-search';
import Utensils from 'lucide-react-native/icons/utensils';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { shellMessages } from '../../i18n/shell-messages';
import { useMessages, useOptionalDeployment } from '../application';
import { ListRow } from '../components';
import { MenuTile } from './menu-tile';

const ICONS_BY_ROUTE = {
  about: Info,
  activity: ShieldCheck,
  announced: CalendarClock,
  anonymise: EyeOff,
  archive: Archive,
  backup: Save,
  checkout: LogOut,
  compliance: ListChecks,
  'deployment/edit': Pencil,
  deployments: Flag,
  exports: FileDown,
  handover: ClipboardCheck,
  import: FileSpreadsheet,
  meals: Utensils,
  organizations: Palette,
  'personal-data': UserSearch,
  privacy: Shield,
  procedure: BookOpenText,
  profiles: UserPen,
  restore: ArchiveRestore,
  scan: ScanQrCode,
  security: KeyRound,
  settings: Settings,
  share: Wifi,
  'situation-report': RadioTower,
  successor: CopyPlus,
  transfer: Send,
  weather: CloudSun,
};

export type LinkedRoute = keyof typeof ICONS_BY_ROUTE;

interface LinkRowProps {
  route: LinkedRoute;
  subtitle?: string;
  children?: ReactNode;
}

/** A menu row that opens `route`. */
export function LinkRow({ route, ...rowProps }: LinkRowProps): ReactNode {
  const { links, archiveDetails } = useMessages(shellMessages);
  const isArchived = useOptionalDeployment()?.deployment.status === 'archived';
  return (
    <ListRow
      {...rowProps}
      icon={ICONS_BY_ROUTE[route]}
      title={route === 'archive' && isArchived ? archiveDetails : links[route]}
      onPress={() => router.navigate(`/${route}`)}
    />
  );
}

/** A half-width menu item for a `TileRow` that opens `route`. */
export function LinkTile({ route }: { route: LinkedRoute }): ReactNode {
  const { links } = useMessages(shellMessages);
  return (
    <MenuTile
      icon={ICONS_BY_ROUTE[route]}
      label={links[route]}
      onPress={() => router.navigate(`/${route}`)}
    />
  );
}
