/** @jsxImportSource preact */
import { render, type ComponentChildren } from 'preact';
import type { StationLevel } from '../../domain/lan/station-api';
import { startLiveBackup } from '../live-backup/start-live-backup';
import { createPageServices } from '../shared/page-services';
import { startPolling } from '../shared/poller';
import { PreferencesProvider } from '../shared/preferences';
import { createStationClient, STATION_POLL_INTERVAL_MS } from './station-client';
import type { Station } from './station-context';

/** A page's entry point, after its import of `prepare-runtime`. `renderPage` is called once. */
export function startStation(level: StationLevel, renderPage: (station: Station) => ComponentChildren): void {
  const services = createPageServices('device');
  const client = createStationClient(services, level);
  const { pollNow } = startPolling(client.synchronize, STATION_POLL_INTERVAL_MS);
  const liveBackup = startLiveBackup(client, services.deviceStorage);

  // A closed page delivers nothing, and a reload fails while the phone is unreachable.
  addEventListener('beforeunload', (event) => {
    const { entries, failure } = client.getState();
    if (entries.length > 0 || failure?.status === 0) event.preventDefault();
  });

  render(
    <PreferencesProvider storage={services.deviceStorage}>
      {renderPage({ ...services, client, pollNow, liveBackup })}
    </PreferencesProvider>,
    document.getElementById('page') as HTMLElement,
  );
}
