export interface ScryptParameters {
  N: number;
  r: number;
  p: number;
}

export interface AesGcmParameters {
  key: Uint8Array;
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

export interface CryptoProvider {
  /** Lowercase hex SHA-256 of the UTF-8 encoding of `text`. */
  computeSha256: (text: string) => string;
  createRandomBytes: (byteCount: number) => Uint8Array;
  createUuid: () => string;
  /** Derives 32 bytes from the UTF-8 encoding of `password`. */
  deriveScryptKey: (password: string, salt: Uint8Array, parameters: ScryptParameters) => Promise<Uint8Array>;
  /** AES-256-GCM. Returns the ciphertext followed by the 16-byte tag. */
  encryptAesGcm: (plaintext: Uint8Array, parameters: AesGcmParameters) => Uint8Array;
  /** Returns null if authentication fails. */
  decryptAesGcm: (ciphertext: Uint8Array, parameters: AesGcmParameters) => Uint8Array | null;
}
