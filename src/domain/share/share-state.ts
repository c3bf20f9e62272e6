import type { AppError } from '../errors/app-error';
import { LAN_PATHS, LINK_KEY_PARAMETER, TOKEN_PARAMETER } from '../lan/lan-api';
import type { LanPageName } from '../lan/lan-pages';
import type { StationLevel, StationReport, TokenLevel } from '../lan/station-api';
import type { Timestamp } from '../time/timestamp';

export interface ShareSecrets {
  tokens: Record<TokenLevel, string>;
  /** Encrypt a station's commands and queries. Each level has a separate key, so a gate cannot read the desk's traffic. */
  linkKeys: Record<StationLevel, string>;
}

/** A gate or desk, which may hold commands that the phone has not received. The queue is as it last reported it. */
export interface StationStatus {
  id: string;
  deploymentId: string;
  level: StationLevel;
  stationName: string | null;
  operatorName: string | null;
  isConnected: boolean;
  /** The last contact of a disconnected station; null if that was before the app started. */
  disconnectedAt: Timestamp | null;
  /** Includes the refused commands. */
  queueLength: number;
  refusedCount: number;
  refusals: StationReport['refusals'];
}

/** Exists from "Start server" to "Stop server", also while a lock or the background keeps the socket closed. */
export interface ShareSessionState extends ShareSecrets {
  deploymentId: string;
  port: number;
  /** Null if the phone's address is unknown, as on a hotspot. */
  address: string | null;
  isListening: boolean;
  /** Why the last restart failed. The controller keeps retrying. */
  error: AppError | null;
  /** Devices with an authenticated request in the last few seconds. */
  clientCount: number;
}

export interface ShareState {
  session: ShareSessionState | null;
  stations: StationStatus[];
}

export function buildPageUrl(
  pageName: LanPageName,
  { address, port, tokens, linkKeys }: ShareSessionState,
): string {
  const urlPrefix = `http://${address}:${port}${LAN_PATHS[pageName]}?${TOKEN_PARAMETER}=`;
  if (pageName === 'dashboard') return urlPrefix + tokens.viewer;
  return `${urlPrefix}${tokens[pageName]}#${LINK_KEY_PARAMETER}=${linkKeys[pageName]}`;
}

/** The stations of a deployment that are disconnected or still hold commands. */
export function listUnsyncedStations({ stations }: ShareState, deploymentId: string): StationStatus[] {
  return stations.filter(
    (station) => station.deploymentId === deploymentId && (!station.isConnected || station.queueLength > 0),
  );
}
