declare module 'whatwg-encoding' {
  /** The Encoding Standard's "decode": a byte order mark overrides `encodingName`, and invalid bytes give U+FFFD. */
  export function decode(bytes: Uint8Array, encodingName: string): string;
}
