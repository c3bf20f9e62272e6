/** The device keystore. Keys match `/^[\w.-]+$/`, and values stay under 2 KB. */
export interface SecureStore {
  /** Null means missing or invalidated; it does not imply a first start. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
  canUseBiometrics(): Promise<boolean>;
  /** Shows the biometric prompt. Rejects when it is cancelled; null means invalidated. */
  getBiometricItem(key: string, promptText: string): Promise<string | null>;
  setBiometricItem(key: string, value: string, promptText: string): Promise<void>;
  deleteBiometricItem(key: string): Promise<void>;
}
