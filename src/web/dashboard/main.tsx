/** @jsxImportSource preact */
import { render } from 'preact';
import { createPageServices } from '../shared/page-services';
import { PreferencesProvider } from '../shared/preferences';
import { startDashboardClient } from './dashboard-client';
import { DashboardPage } from './dashboard-page';

const services = createPageServices('tab');

render(
  <PreferencesProvider storage={services.deviceStorage}>
    <DashboardPage client={startDashboardClient(services)} clock={services.clock} />
  </PreferencesProvider>,
  document.getElementById('page') as HTMLElement,
);
