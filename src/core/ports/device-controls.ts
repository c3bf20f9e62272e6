/** Best-effort device features: no method throws. */
export interface DeviceControls {
  setKeepAwake(isEnabled: boolean): void;
  /** Hides the app's content in the app switcher until the process ends. */
  protectScreen(): void;
  /** Whether local times differ from the system's, because its time zone changed after the app had started. */
  isTimeZoneOutdated(): boolean;
  /** Applies to the surfaces that the system draws, such as text selection menus and the share sheet. */
  setColorScheme(colorScheme: 'auto' | 'light' | 'dark'): void;
  /** Android picks the bar's colors once, from the system's color scheme at launch. */
  setNavigationBarScheme(colorScheme: 'light' | 'dark'): void;
  /** Opens the system's page for the app, where a denied permission can be granted. */
  openSystemSettings(): void;
  /** Hands `dialString`, digits with an optional leading +, to the phone app. The user confirms the call there. */
  openDialer(dialString: string): void;
  playHaptic(kind: 'selection' | 'success' | 'warning'): void;
}
