import { getIpAddressAsync, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { Platform } from 'react-native';
import type { LocalNetwork } from '../core/ports/local-network';
import { requestAndroidPermission } from './android-permission';

/** From Android 17 on, incoming connections time out without the permission. iOS needs none to listen. */
const FIRST_RESTRICTED_API_LEVEL = 37;

async function readAddress(): Promise<string | null> {
  // The module reports the default network, which on a hotspot is the mobile one.
  const { type } = await getNetworkStateAsync();
  if (type !== NetworkStateType.WIFI && type !== NetworkStateType.ETHERNET) return null;
  const address = await getIpAddressAsync();
  return address === '0.0.0.0' ? null : address;
}

export const localNetwork: LocalNetwork = {
  async requestPermission() {
    if (Platform.OS !== 'android' || Platform.Version < FIRST_RESTRICTED_API_LEVEL) return true;
    return requestAndroidPermission('android.permission.ACCESS_LOCAL_NETWORK');
  },
  getAddress: () => readAddress().catch(() => null),
};
