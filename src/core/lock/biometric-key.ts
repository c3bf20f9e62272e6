import { AppError } from '../../domain/errors/app-error';
import type { DatabaseCredentials } from '../database/open-database';
import type { SecureStore } from '../ports/secure-store';
import type { BiometricsStatus } from './lock-controller';

// Reading the biometric item shows a prompt, so a non-biometric item records that it exists. The flag is written first and
// deleted last: a crash can leave a flag without a key, but never a usable key that the settings show as disabled.
const getFlagItemKey = (fileName: string): string => `biometrics-enabled.${fileName}`;
const getBiometricItemKey = (fileName: string): string => `database-key.${fileName}`;

export async function readBiometricsStatus(
  secureStore: SecureStore,
  fileName: string,
): Promise<BiometricsStatus> {
  if (!(await secureStore.canUseBiometrics())) return 'unsupported';
  return (await secureStore.getItem(getFlagItemKey(fileName))) === null ? 'disabled' : 'enabled';
}

export async function deleteBiometricKey(secureStore: SecureStore, fileName: string): Promise<void> {
  await secureStore.deleteBiometricItem(getBiometricItemKey(fileName));
  await secureStore.deleteItem(getFlagItemKey(fileName));
}

export async function saveBiometricKey(
  secureStore: SecureStore,
  { fileName, keyHex }: DatabaseCredentials,
  promptText: string,
): Promise<void> {
  await secureStore.setItem(getFlagItemKey(fileName), 'true');
  try {
    await secureStore.setBiometricItem(getBiometricItemKey(fileName), keyHex, promptText);
  } catch (cause) {
    await deleteBiometricKey(secureStore, fileName);
    throw new AppError('cancelled', 'setBiometricItem was rejected', { cause });
  }
}

export async function readBiometricCredentials(
  secureStore: SecureStore,
  fileName: string,
  promptText: string,
): Promise<DatabaseCredentials> {
  const keyHex = await secureStore
    .getBiometricItem(getBiometricItemKey(fileName), promptText)
    .catch((cause) => {
      throw new AppError('cancelled', 'getBiometricItem was rejected', { cause });
    });
  if (keyHex !== null) return { fileName, keyHex };
  await deleteBiometricKey(secureStore, fileName);
  throw new AppError('biometrics_invalidated', `The biometric item is invalidated: fileName=${fileName}`);
}
