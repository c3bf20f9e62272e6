export interface LocalNetwork {
  /** Resolves to whether the app may accept LAN connections. */
  requestPermission(): Promise<boolean>;
  /** The IPv4 address on Wi-Fi or Ethernet; null if unknown, as on a hotspot. */
  getAddress(): Promise<string | null>;
}
