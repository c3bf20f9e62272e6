import { gcm } from '@noble/ciphers/aes.js';
import { randomBytes } from '@noble/hashes/utils.js';
import type { Cipher } from '../../domain/lan/station-channel';

/** Pure JavaScript, because a page on plain HTTP has no `crypto.subtle`. */
export const nobleCipher: Cipher = {
  createRandomBytes: randomBytes,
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
