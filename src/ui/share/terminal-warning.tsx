import type { ReactNode } from 'react';
import type { StationStatus } from '../../domain/share/share-state';
import { formatTime } from '../../domain/time/format-time';
import { shareMessages } from '../../i18n/share-messages';
import { useApplication, useMessages } from '../application';
import { Banner } from '../components';
import { useUnsyncedStations } from './use-share-state';

function TerminalBanner({ terminal }: { terminal: StationStatus }): ReactNode {
  const messages = useMessages(shareMessages);
  const { share } = useApplication();
  const { id, isConnected, disconnectedAt, queueLength } = terminal;
  const stationName = terminal.stationName ?? messages.pages.terminal;
  if (isConnected) {
    return (
      <Banner
        tone="warning"
        title={messages.terminalQueue(stationName, queueLength)}
        message={messages.terminalQueueHint}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      title={messages.terminalCutOff(stationName)}
      message={disconnectedAt ? messages.cutOffSince(formatTime(disconnectedAt)) : messages.cutOffHint}
      action={{ label: messages.dismissTerminal, onPress: () => share.dismissStation(id) }}
    />
  );
}

/** One banner for each terminal whose check-ins may be missing from the selected deployment. */
export function TerminalWarning(): ReactNode {
  return useUnsyncedStations().map((terminal) => <TerminalBanner key={terminal.id} terminal={terminal} />);
}
