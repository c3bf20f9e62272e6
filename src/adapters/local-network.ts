import { getIpAddressAsync, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { Platform } from 'react-native';
import type { LocalNetwork } from '../core/ports/local-network';
import { requestAndroidPermission } from './android-permission';

/** From Android 17 on, incoming connections time out without the permission. iOS needs none to listen. */
const FIRST_RESTRICTED_API_LEVEL = 37;
/** iOS reports its last `en` interface, which can be a USB link with such an address. */
const LINK_LOCAL_PREFIX = '169.254.';

async function readAddress(): Promise<string | null> {
  // Android reports the default network's address. That is the mobile one on a hotspot, or on a Wi-Fi without internet.
  if (Platform.OS === 'android') {
    const { type } = await getNetworkStateAsync();
    if (type !== NetworkStateType.WIFI && type !== NetworkStateType.ETHERNET) return null;
  }
  const address = await getIpAddressAsync();
  return address === '0.0.0.0' || address.startsWith(LINK_LOCAL_PREFIX) ? null : address;
}

export const localNetwork: LocalNetwork = {
  async requestPermission() {
    if (Platform.OS !== 'android' || Platform.Version < FIRST_RESTRICTED_API_LEVEL) return true;
    return requestAndroidPermission('android.permission.ACCESS_LOCAL_NETWORK');
  },
  getAddress: () => readAddress().catch(() => null),
};
