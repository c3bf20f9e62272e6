/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { stationMessages } from '../../i18n/station-messages';
import { useMessages } from '../shared/preferences';
import type { Station } from '../station/station-context';
import { StationShell } from '../station/station-shell';
import { DRAFT_COMMAND_NAMES } from './drafts/draft-commands';
import { DraftPanel } from './drafts/draft-panel';
import { EditCommandButton } from './drafts/edit-command-button';
import { LogPanel } from './log/log-panel';
import { OpenEntryList } from './open-entry-list';
import { TaskList } from './task-list';

export function DeskPage({ station }: { station: Station }): ComponentChildren {
  return (
    <StationShell
      station={station}
      title={useMessages(stationMessages).titles.desk}
      sidePanel={
        <>
          <OpenEntryList />
          <TaskList />
        </>
      }
      renderRefusalActions={(command) =>
        DRAFT_COMMAND_NAMES.includes(command.commandName) ? <EditCommandButton command={command} /> : null
      }
    >
      <DraftPanel />
      <LogPanel />
    </StationShell>
  );
}
