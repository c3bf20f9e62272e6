/** @jsxImportSource preact */
import { render } from 'preact';
import { createPageServices } from '../shared/page-services';
import { startPolling } from '../shared/poller';
import { PreferencesProvider } from '../shared/preferences';
import { BOARD_POLL_INTERVAL_MS, createDashboardClient } from './dashboard-client';
import { DashboardPage } from './dashboard-page';

const services = createPageServices('tab');
const client = createDashboardClient(services);
startPolling(client.synchronize, BOARD_POLL_INTERVAL_MS);

render(
  <PreferencesProvider storage={services.deviceStorage}>
    <DashboardPage client={client} clock={services.clock} />
  </PreferencesProvider>,
  document.getElementById('page') as HTMLElement,
);
