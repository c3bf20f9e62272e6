import type { ShareState } from '../domain/share/share-state';

export interface ShareController {
  /** Returns the same object until the state changes. */
  getState: () => ShareState;
  subscribe: (listener: () => void) => () => void;
  /**
   * Shares a deployment in place of the current one, until `stopSharing`, also across a restart of the app.
   * Selecting another deployment does not change what is shared. An archived or transferred one stays readable until
   * the app restarts. Port 0 takes a free port.
   */
  startSharing: (deploymentId: string, port: number) => Promise<void>;
  stopSharing: () => Promise<void>;
  /** Invalidates all QR codes. */
  rotateTokens: () => Promise<void>;
  /** Null removes the PIN. */
  setStationPin: (stationPin: string | null) => Promise<void>;
  setKioskEnabled: (isEnabled: boolean) => Promise<void>;
  /** Overrides the detected address in the QR codes; blank restores it. Errors are reported for the field `address`. */
  setAddress: (address: string) => Promise<void>;
  /** Ends the warning about a station that is no longer in use. */
  dismissStation: (stationId: string) => void;
}
