import type { PageServices } from '../shared/page-services';
import type { Poller } from '../shared/poller';
import type { TerminalClient, TerminalState } from './queue/terminal-client';

export interface TerminalServices extends PageServices, Poller {
  client: TerminalClient;
}

export interface TerminalProps {
  services: TerminalServices;
  state: TerminalState;
}
