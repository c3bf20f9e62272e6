import { concatBytes } from '@noble/hashes/utils.js';
import type * as NodeCrypto from 'node:crypto';
import type { CryptoProvider } from '../core/ports/crypto-provider';

/** The part of `node:crypto` that react-native-quick-crypto also implements. */
export type CryptoModule = Pick<
  typeof NodeCrypto,
  'createCipheriv' | 'createDecipheriv' | 'hash' | 'randomBytes' | 'randomUUID' | 'scrypt'
>;

const KEY_BYTE_COUNT = 32;
const TAG_BYTE_COUNT = 16;
/** The default `maxmem` of 32 MiB is too small for N = 2^17. */
const SCRYPT_MAX_MEMORY = 256 * 1024 * 1024;

export function createCryptoProvider(cryptoModule: CryptoModule): CryptoProvider {
  return {
    computeSha256: (text) => cryptoModule.hash('sha256', text, 'hex'),
    createRandomBytes: (byteCount) => new Uint8Array(cryptoModule.randomBytes(byteCount)),
    createUuid: () => cryptoModule.randomUUID(),
    deriveScryptKey: (password, salt, parameters) =>
      new Promise((resolve, reject) => {
        cryptoModule.scrypt(
          password,
          salt,
          KEY_BYTE_COUNT,
          { ...parameters, maxmem: SCRYPT_MAX_MEMORY },
          (error, key) => (error ? reject(error) : resolve(new Uint8Array(key))),
        );
      }),
    encryptAesGcm(plaintext, { key, nonce, associatedData }) {
      const cipher = cryptoModule.createCipheriv('aes-256-gcm', key, nonce);
      cipher.setAAD(associatedData);
      return concatBytes(cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
    },
    decryptAesGcm(ciphertext, { key, nonce, associatedData }) {
      if (ciphertext.length < TAG_BYTE_COUNT) return null;
      const decipher = cryptoModule.createDecipheriv('aes-256-gcm', key, nonce);
      decipher.setAAD(associatedData);
      decipher.setAuthTag(ciphertext.slice(-TAG_BYTE_COUNT));
      const plaintext = decipher.update(ciphertext.subarray(0, -TAG_BYTE_COUNT));
      try {
        return concatBytes(plaintext, decipher.final());
      } catch {
        return null;
      }
    },
  };
}
