import type { AppError } from '../errors/app-error';
import { LAN_PATHS, TOKEN_PARAMETER } from '../lan/lan-api';
import type { LanPageName } from '../lan/lan-pages';
import type { Timestamp } from '../time/timestamp';

export interface ShareTokens {
  viewer: string;
  terminal: string;
}

/** A terminal that may hold check-ins which the phone has not received. */
export interface TerminalStatus {
  id: string;
  deploymentId: string;
  stationName: string | null;
  isConnected: boolean;
  /** The last contact of a disconnected terminal; null if that was before the app started. */
  disconnectedAt: Timestamp | null;
  /** As last reported by the terminal. */
  queueLength: number;
}

/** Exists from "Start server" to "Stop server", also while a lock or the background keeps the socket closed. */
export interface ShareSessionState {
  deploymentId: string;
  port: number;
  /** Null if the phone's address is unknown, as on a hotspot. */
  address: string | null;
  tokens: ShareTokens;
  isListening: boolean;
  /** Why the last restart failed. The controller keeps retrying. */
  error: AppError | null;
  /** Devices with an authenticated request in the last few seconds. */
  clientCount: number;
}

export interface ShareState {
  session: ShareSessionState | null;
  terminals: TerminalStatus[];
}

export function buildPageUrl(pageName: LanPageName, { address, port, tokens }: ShareSessionState): string {
  const token = pageName === 'terminal' ? tokens.terminal : tokens.viewer;
  return `http://${address}:${port}${LAN_PATHS[pageName]}?${TOKEN_PARAMETER}=${token}`;
}

/** The terminals of a deployment that are cut off or still hold check-ins. */
export function listUnsyncedTerminals({ terminals }: ShareState, deploymentId: string): TerminalStatus[] {
  return terminals.filter(
    (terminal) =>
      terminal.deploymentId === deploymentId && (!terminal.isConnected || terminal.queueLength > 0),
  );
}
