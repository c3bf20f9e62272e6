import { PermissionsAndroid, type Permission } from 'react-native';

export async function requestAndroidPermission(permission: Permission): Promise<boolean> {
  return (await PermissionsAndroid.request(permission)) === 'granted';
}
