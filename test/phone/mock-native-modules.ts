import '@shopify/flash-list/jestSetup';

// Only third-party modules are replaced. jest-expo stubs the native half of the remaining Expo modules.

jest.mock('expo-file-system', () => jest.requireActual('../adapters/fakes/expo-file-system'));
jest.mock('expo-location/next', () => ({}));
jest.mock('expo-notifications', () => jest.requireActual('../adapters/fakes/expo-notifications'));
jest.mock('expo-secure-store', () => jest.requireActual('../adapters/fakes/expo-secure-store'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => jest.requireActual('../adapters/fakes/expo-sqlite'));
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

Object.assign(jest.requireMock('react-native/Libraries/BatchedBridge/NativeModules').default, {
  RNCameraKitModule: { requestDeviceCameraAuthorization: jest.fn(async () => true) },
  TcpSockets: { addListener: jest.fn(), removeListeners: jest.fn() },
});
