import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { StationStatus } from '../../domain/share/share-state';
import { formatTime } from '../../domain/time/format-time';
import { shareMessages } from '../../i18n/share-messages';
import { useApplication, useMessages } from '../application';
import { Banner } from '../components';
import { useUnsyncedStations } from './use-share-state';

function StationWarning({ station }: { station: StationStatus }): ReactNode {
  const messages = useMessages(shareMessages);
  const { share } = useApplication();
  const { id, isConnected, disconnectedAt, queueLength } = station;
  const stationName = station.stationName ?? messages.pages[station.level];
  if (isConnected)
    return (
      <Banner
        tone="warning"
        title={`${stationName}: ${messages.waitingCount(queueLength)}`}
        message={messages.waitingHint}
      />
    );
  return (
    <Banner
      tone="warning"
      title={messages.stationDisconnected(stationName)}
      message={
        disconnectedAt ? messages.disconnectedSince(formatTime(disconnectedAt)) : messages.disconnectedHint
      }
      action={{ label: messages.dismissStation, onPress: () => share.dismissStation(id) }}
    />
  );
}

/** One banner for each station whose commands may be missing from the selected deployment. */
export function StationWarnings(): ReactNode {
  return useUnsyncedStations().map((station) => <StationWarning key={station.id} station={station} />);
}

/** One banner for each station that holds refused commands. */
export function RefusalBanners(): ReactNode {
  const messages = useMessages(shareMessages);
  return useUnsyncedStations()
    .filter(({ refusedCount }) => refusedCount > 0)
    .map(({ id, level, stationName, refusedCount, refusals }) => (
      <Banner
        key={id}
        tone="warning"
        title={`${stationName ?? messages.pages[level]}: ${messages.refusedCount(refusedCount)}`}
        message={refusals[0]?.label}
        action={{ label: messages.show, onPress: () => router.navigate('/share') }}
      />
    ));
}
