import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { CryptoProvider } from '../../src/core/ports/crypto-provider';
import { nobleCipher } from '../../src/web/station/noble-cipher';

/** Pure JavaScript, for the browser, whose own cryptography API is asynchronous. */
export const nobleCryptoProvider: CryptoProvider = {
  ...nobleCipher,
  computeSha256: (text) => bytesToHex(sha256(utf8ToBytes(text))),
  createUuid: () => crypto.randomUUID(),
  deriveScryptKey: (password, salt, parameters) => scryptAsync(password, salt, { ...parameters, dkLen: 32 }),
};
