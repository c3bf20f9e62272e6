/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';
import { stationMessages } from '../../i18n/station-messages';
import { useMessages } from '../shared/preferences';
import type { QueueEntry } from '../station/queue/queue-entry';
import type { Station } from '../station/station-context';
import { StationShell } from '../station/station-shell';
import { CheckInDetail, CheckInRefusalActions } from './check-in-entry';
import { DeliveryList } from './command-status';
import { GatePanel } from './gate-panel';

export function TerminalPage({ station }: { station: Station }): ComponentChildren {
  const [editedCommandId, setEditedCommandId] = useState<string | null>(null);
  const isCheckIn = (entry: QueueEntry): boolean => entry.commandName === 'checkInUnit';

  function editEntry({ commandId }: QueueEntry): void {
    setEditedCommandId(commandId);
    scrollTo(0, 0);
  }

  return (
    <StationShell
      station={station}
      title={useMessages(stationMessages).titles.terminal}
      sidePanel={<DeliveryList />}
      renderDetail={(entry) =>
        isCheckIn(entry) || entry.commandName === 'repeatCheckIn' ? <CheckInDetail entry={entry} /> : null
      }
      renderRefusalActions={(entry) =>
        isCheckIn(entry) ? <CheckInRefusalActions entry={entry} onEdit={() => editEntry(entry)} /> : null
      }
    >
      <GatePanel editedCommandId={editedCommandId} onEditEnd={() => setEditedCommandId(null)} />
    </StationShell>
  );
}
