import type { SecureStore } from '../../src/core/ports/secure-store';
import { showSystemDialog } from './system-dialog';

const AUTHENTICATE_LABEL = 'Authenticate';

/** The host's store behind a fake biometric prompt, which appears on a read only, as on iOS. */
export function createRelayedSecureStore(host: SecureStore): SecureStore {
  return {
    getItem: host.getItem,
    setItem: host.setItem,
    deleteItem: host.deleteItem,
    canUseBiometrics: host.canUseBiometrics,
    setBiometricItem: host.setBiometricItem,
    deleteBiometricItem: host.deleteBiometricItem,
    async getBiometricItem(key, promptText) {
      const label = await showSystemDialog('Simulated biometrics', promptText, [
        AUTHENTICATE_LABEL,
        'Cancel',
      ]);
      if (label !== AUTHENTICATE_LABEL) throw new Error('The biometric prompt was cancelled');
      return host.getBiometricItem(key, promptText);
    },
  };
}
