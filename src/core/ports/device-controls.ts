/** Best-effort device features: no method throws. */
export interface DeviceControls {
  setKeepAwake(isEnabled: boolean): void;
  /** Hides the app's content in the app switcher. */
  protectScreen(): void;
  playHaptic(kind: 'selection' | 'success' | 'warning'): void;
}
