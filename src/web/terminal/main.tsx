/** @jsxImportSource preact */
import './prepare-runtime';
import { render } from 'preact';
import { createPageServices } from '../shared/page-services';
import { startPolling } from '../shared/poller';
import { PreferencesProvider } from '../shared/preferences';
import { createTerminalClient } from './queue/terminal-client';
import { TerminalPage } from './terminal-page';

const POLL_INTERVAL_MS = 2000;

const services = createPageServices('device');
const client = createTerminalClient(services);
const { pollNow } = startPolling(client.synchronize, POLL_INTERVAL_MS);

// A closed page delivers nothing, and a reload fails while the phone is unreachable.
addEventListener('beforeunload', (event) => {
  const { entries, failure } = client.getState();
  if (entries.length > 0 || failure?.status === 0) event.preventDefault();
});

render(
  <PreferencesProvider storage={services.deviceStorage}>
    <TerminalPage services={{ ...services, client, pollNow }} />
  </PreferencesProvider>,
  document.getElementById('page') as HTMLElement,
);
