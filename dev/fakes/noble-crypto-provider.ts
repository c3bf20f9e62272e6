import { gcm } from '@noble/ciphers/aes.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { CryptoProvider } from '../../src/core/ports/crypto-provider';

/** Pure JavaScript, for the browser, whose own cryptography API is asynchronous. */
export const nobleCryptoProvider: CryptoProvider = {
  computeSha256: (text) => bytesToHex(sha256(utf8ToBytes(text))),
  createRandomBytes: randomBytes,
  createUuid: () => crypto.randomUUID(),
  deriveScryptKey: (password, salt, parameters) => scryptAsync(password, salt, { ...parameters, dkLen: 32 }),
  encryptAesGcm: (plaintext, { key, nonce, associatedData }) =>
    gcm(key, nonce, associatedData).encrypt(plaintext),
  decryptAesGcm(ciphertext, { key, nonce, associatedData }) {
    try {
      return gcm(key, nonce, associatedData).decrypt(ciphertext);
    } catch {
      return null;
    }
  },
};
