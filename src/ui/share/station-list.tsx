import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import LogIn from 'lucide-react-native/icons/log-in';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { joinTextParts } from '../../domain/join-text-parts';
import type { StationStatus } from '../../domain/share/share-state';
import { formatDateTime } from '../../domain/time/format-time';
import { shareMessages } from '../../i18n/share-messages';
import { useApplication, useLanguage } from '../application';
import { Banner, ListRow } from '../components';
import { useShareState } from './use-share-state';

export const PAGE_ICONS = { dashboard: LayoutDashboard, terminal: LogIn, desk: NotebookPen };

function StationRow({ station }: { station: StationStatus }): ReactNode {
  const language = useLanguage();
  const messages = shareMessages[language];
  const { share } = useApplication();
  const { id, level, isConnected, disconnectedAt, queueLength, refusedCount, refusals } = station;
  return (
    <>
      <ListRow
        icon={PAGE_ICONS[level]}
        title={joinTextParts([station.stationName ?? messages.pages[level], station.operatorName])}
        subtitle={joinTextParts([
          isConnected && messages.connected,
          queueLength > refusedCount && messages.waitingCount(queueLength - refusedCount),
          refusedCount > 0 && messages.refusedCount(refusedCount),
        ])}
      />
      {!isConnected && (
        <Banner
          tone="warning"
          icon={WifiOff}
          title={
            disconnectedAt
              ? messages.lastContact(formatDateTime(disconnectedAt, language))
              : messages.noContactSinceStart
          }
          message={messages.disconnectedHint}
          action={{ label: messages.dismissStation, onPress: () => share.dismissStation(id) }}
        />
      )}
      {refusals.map(({ label, reason }, index) => (
        <Banner key={index} tone="warning" title={label} message={reason} />
      ))}
    </>
  );
}

export function StationList({ deploymentId }: { deploymentId: string }): ReactNode {
  return useShareState()
    .stations.filter((station) => station.deploymentId === deploymentId)
    .map((station) => <StationRow key={station.id} station={station} />);
}
