import BellRing from 'lucide-react-native/icons/bell-ring';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { alertMessages } from '../../i18n/alert-messages';
import { shareMessages } from '../../i18n/share-messages';
import { useMessages } from '../application';
import { Banner } from '../components';
import { useHasDisconnectedStation, useShareState } from '../share/use-share-state';
import { useReportTimer } from '../situation-reports/use-report-timer';

/** The warnings of `TabHeader` for kiosk mode. `stationName` is omitted, because it can be personal data. */
export function KioskBanners(): ReactNode {
  const { notifications } = useMessages(alertMessages);
  const messages = useMessages(shareMessages);
  const isReportDue = useReportTimer()?.isDue;
  const { session } = useShareState();
  const hasDisconnectedStation = useHasDisconnectedStation();
  return (
    <>
      {isReportDue && <Banner tone="alarm" icon={BellRing} title={notifications.report.title} />}
      {session?.error && <Banner tone="alarm" icon={WifiOff} title={messages.interrupted} />}
      {hasDisconnectedStation && (
        <Banner
          tone="warning"
          icon={WifiOff}
          title={messages.disconnectionNotification.title}
          message={messages.disconnectedHint}
        />
      )}
    </>
  );
}
