/** @jsxImportSource preact */
import { render, type ComponentChildren } from 'preact';
import type { StationLevel } from '../../domain/lan/station-api';
import { startLiveBackup } from '../live-backup/start-live-backup';
import { createPageServices } from '../shared/page-services';
import { startPolling } from '../shared/poller';
import { PreferencesProvider } from '../shared/preferences';
import { useStoreState } from '../shared/use-store-state';
import { createStationClient, STATION_POLL_INTERVAL_MS } from './station-client';
import type { Station } from './station-context';

function StationPreferences({
  client,
  deviceStorage,
  children,
}: Pick<Station, 'client' | 'deviceStorage'> & { children: ComponentChildren }): ComponentChildren {
  const { region } = useStoreState(client);
  return (
    <PreferencesProvider storage={deviceStorage} region={region}>
      {children}
    </PreferencesProvider>
  );
}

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
    <StationPreferences client={client} deviceStorage={services.deviceStorage}>
      {renderPage({ ...services, client, pollNow, liveBackup })}
    </StationPreferences>,
    document.getElementById('page') as HTMLElement,
  );
}
