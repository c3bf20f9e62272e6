// expo-secure-store in memory, with one keystore key for each `keychainService`.

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 'when-unlocked-this-device-only';

export const keystore = {
  itemsByService: new Map(),
  promptTexts: [],
  isPromptCancelled: false,
  reset() {
    Object.assign(keystore, { itemsByService: new Map(), promptTexts: [], isPromptCancelled: false });
  },
  /** Invalidates every service that holds a biometric item. */
  changeEnrolment() {
    for (const items of keystore.itemsByService.values()) {
      if ([...items.values()].some(({ options }) => options.requireAuthentication)) items.clear();
    }
  },
  /** Keeps only the items that an iOS backup includes. */
  moveToNewDevice() {
    for (const items of keystore.itemsByService.values()) {
      for (const [key, { options }] of items) {
        if (options.keychainAccessible === WHEN_UNLOCKED_THIS_DEVICE_ONLY) items.delete(key);
      }
    }
  },
};

function getItems(key, { keychainService = 'app' }) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key: ${key}`);
  if (!keystore.itemsByService.has(keychainService)) keystore.itemsByService.set(keychainService, new Map());
  return keystore.itemsByService.get(keychainService);
}

export const canUseBiometricAuthentication = () => true;

export async function getItemAsync(key, options = {}) {
  const item = getItems(key, options).get(key);
  if (item?.options.requireAuthentication) {
    keystore.promptTexts.push(options.authenticationPrompt);
    if (keystore.isPromptCancelled) throw new Error('User canceled the authentication');
  }
  return item?.value ?? null;
}

export async function setItemAsync(key, value, options = {}) {
  if (value.length > 2048) throw new Error(`value has ${value.length} characters, at most 2048 are allowed`);
  getItems(key, options).set(key, { value, options });
}

export async function deleteItemAsync(key, options = {}) {
  getItems(key, options).delete(key);
}
