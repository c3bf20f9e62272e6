import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import type { LiveBackupClient } from '../live-backup/live-backup-client';
import type { PageServices } from '../shared/page-services';
import type { Poller } from '../shared/poller';
import type { StationClient, StationState } from './station-state';

export interface Station extends PageServices, Poller {
  client: StationClient;
  liveBackup: LiveBackupClient;
}

export const StationContext = createContext<(Station & { state: StationState }) | null>(null);

/** Renders the caller after each poll. */
export function useStation(): Station & { state: StationState } {
  const station = useContext(StationContext);
  if (!station) throw new Error('useStation requires a StationShell ancestor');
  return station;
}
