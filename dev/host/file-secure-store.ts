import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { SecureStore } from '../../src/core/ports/secure-store';

/** One unprotected file for each item. Biometric items are returned without a prompt. */
export function createFileSecureStore(directory: string): SecureStore {
  mkdirSync(directory, { recursive: true });

  function getFilePath(key: string): string {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`key must match /^[\\w.-]+$/, received "${key}"`);
    return path.join(directory, `${key}.item`);
  }

  const store: SecureStore = {
    getItem: async (key) => (existsSync(getFilePath(key)) ? readFileSync(getFilePath(key), 'utf8') : null),
    async setItem(key, value) {
      // The rename makes the write atomic, as a keystore's is.
      writeFileSync(`${getFilePath(key)}.tmp`, value, { mode: 0o600 });
      renameSync(`${getFilePath(key)}.tmp`, getFilePath(key));
    },
    deleteItem: async (key) => rmSync(getFilePath(key), { force: true }),
    canUseBiometrics: async () => true,
    getBiometricItem: (key) => store.getItem(`biometric.${key}`),
    setBiometricItem: (key, value) => store.setItem(`biometric.${key}`, value),
    deleteBiometricItem: (key) => store.deleteItem(`biometric.${key}`),
  };
  return store;
}
