import {
  canUseBiometricAuthentication,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  type SecureStoreOptions,
} from 'expo-secure-store';
import type { SecureStore } from '../core/ports/secure-store';

const ITEM_OPTIONS: SecureStoreOptions = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** A separate service, so that a change of enrolment invalidates only the biometric items. */
const BIOMETRIC_ITEM_OPTIONS: SecureStoreOptions = {
  ...ITEM_OPTIONS,
  keychainService: 'biometric',
  requireAuthentication: true,
};

export const secureStore: SecureStore = {
  getItem: (key) => getItemAsync(key, ITEM_OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, ITEM_OPTIONS),
  deleteItem: (key) => deleteItemAsync(key, ITEM_OPTIONS),
  canUseBiometrics: async () => canUseBiometricAuthentication(),
  getBiometricItem: (key, promptText) =>
    getItemAsync(key, { ...BIOMETRIC_ITEM_OPTIONS, authenticationPrompt: promptText }),
  setBiometricItem: (key, value, promptText) =>
    setItemAsync(key, value, { ...BIOMETRIC_ITEM_OPTIONS, authenticationPrompt: promptText }),
  deleteBiometricItem: (key) => deleteItemAsync(key, BIOMETRIC_ITEM_OPTIONS),
};
