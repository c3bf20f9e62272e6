/** @jsxImportSource preact */
import { render, type ComponentChildren } from 'preact';
import { createPageServices } from '../shared/page-services';
import { startPolling } from '../shared/poller';
import { PreferencesProvider } from '../shared/preferences';
import { useStoreState } from '../shared/use-store-state';
import { BOARD_POLL_INTERVAL_MS, createDashboardClient } from './dashboard-client';
import { DashboardPage } from './dashboard-page';

const services = createPageServices('tab');
const client = createDashboardClient(services);
startPolling(client.synchronize, BOARD_POLL_INTERVAL_MS);

function Dashboard(): ComponentChildren {
  const region = useStoreState(client).data?.summary.region;
  return (
    <PreferencesProvider storage={services.deviceStorage} region={region}>
      <DashboardPage client={client} clock={services.clock} />
    </PreferencesProvider>
  );
}

render(<Dashboard />, document.getElementById('page') as HTMLElement);
