export interface QrPreviewProps {
  /** Fires repeatedly while a code is in view. */
  onScan: (text: string) => void;
  /** Fires if the camera cannot start, for example because another app uses it. */
  onError: () => void;
}

/** `Component` is the UI framework's component type, which the core does not import. */
export interface QrScanner<Component> {
  requestPermission(): Promise<boolean>;
  /** Fills its parent with the camera image. Render it only after the permission is granted. */
  Preview: Component;
}
