/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { stationMessages } from '../../i18n/station-messages';
import { useMessages } from '../shared/preferences';
import type { Station } from '../station/station-context';
import { StationShell } from '../station/station-shell';

export function DeskPage({ station }: { station: Station }): ComponentChildren {
  return <StationShell station={station} title={useMessages(stationMessages).titles.desk} />;
}
