import { getLocales } from 'expo-localization';
import { getIpAddressAsync, getNetworkStateAsync } from 'expo-network';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { expect, test, vi } from 'vitest';
import { appStateSource } from '../../src/adapters/app-state-source';
import { deviceControls } from '../../src/adapters/device-controls';
import { localNetwork } from '../../src/adapters/local-network';
import { localeSource } from '../../src/adapters/locale-source';

// Plain functions, because `vi.fn` marks a rejection as handled; Vitest fails the run on an unhandled one.
const { calledNames, createRejectingModule } = vi.hoisted(() => {
  const calledNames = [];
  const rejectCall = async (name) => {
    calledNames.push(name);
    throw new Error(`${name}: no current activity`);
  };
  const createRejectingModule = (...names) =>
    Object.fromEntries(names.map((name) => [name, () => rejectCall(name)]));
  return { calledNames, createRejectingModule };
});

vi.mock('react-native', () => ({
  AppState: { currentState: 'active', addEventListener: vi.fn() },
  PermissionsAndroid: { request: vi.fn() },
  Platform: {},
}));
vi.mock('expo-haptics', () => ({
  ...createRejectingModule('notificationAsync', 'selectionAsync'),
  NotificationFeedbackType: {},
}));
vi.mock('expo-keep-awake', () => createRejectingModule('activateKeepAwakeAsync', 'deactivateKeepAwake'));
vi.mock('expo-navigation-bar', () => ({}));
vi.mock('expo-screen-capture', () =>
  createRejectingModule('enableAppSwitcherProtectionAsync', 'preventScreenCaptureAsync'),
);
vi.mock('expo-localization', () => ({ getLocales: vi.fn() }));
vi.mock('expo-network', () => ({
  getIpAddressAsync: vi.fn(),
  getNetworkStateAsync: vi.fn(),
  NetworkStateType: { WIFI: 'WIFI', ETHERNET: 'ETHERNET' },
}));

test('reports the background, but not the inactive state of a Face ID prompt', () => {
  const subscription = { remove: vi.fn() };
  AppState.addEventListener.mockReturnValue(subscription);
  const listener = vi.fn();
  const unsubscribe = appStateSource.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  for (const state of ['inactive', 'active', 'inactive', 'background', 'inactive', 'active'])
    emitState(state);
  expect(listener.mock.calls.flat()).toEqual(['background', 'foreground']);
  unsubscribe();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test.each([
  ['android', 'preventScreenCaptureAsync'],
  ['ios', 'enableAppSwitcherProtectionAsync'],
])('on %s the controls use %s and survive every rejection', (platform, expectedName) => {
  Platform.OS = platform;
  deviceControls.protectScreen();
  for (const isEnabled of [true, false]) deviceControls.setKeepAwake(isEnabled);
  for (const kind of ['selection', 'warning']) deviceControls.playHaptic(kind);
  expect(calledNames.splice(0)).toEqual([
    expectedName,
    'activateKeepAwakeAsync',
    'deactivateKeepAwake',
    'selectionAsync',
    'notificationAsync',
  ]);
});

test.each([
  ['ios', '37.0', 'denied', true],
  ['android', 36, 'denied', true],
  ['android', 37, 'never_ask_again', false],
  ['android', 37, 'granted', true],
])('on %s %s with the answer "%s", LAN access is %s', async (OS, Version, answer, isAllowed) => {
  Object.assign(Platform, { OS, Version });
  PermissionsAndroid.request.mockImplementation(
    async (name) => name === 'android.permission.ACCESS_LOCAL_NETWORK' && answer,
  );
  expect(await localNetwork.requestPermission()).toBe(isAllowed);
});

test.each([
  ['WIFI', '192.168.1.10', '192.168.1.10'],
  ['ETHERNET', '10.0.0.5', '10.0.0.5'],
  ['CELLULAR', '100.70.1.2', null],
  ['WIFI', '0.0.0.0', null],
  ['WIFI', new Error('getifaddrs failed'), null],
])('on %s with %s, the LAN address is %s', async (type, result, expectedAddress) => {
  getNetworkStateAsync.mockResolvedValue({ type });
  getIpAddressAsync.mockImplementation(() => (result instanceof Error ? Promise.reject(result) : result));
  expect(await localNetwork.getAddress()).toBe(expectedAddress);
});

test('follows a change of language without a restart', () => {
  for (const [languageTag, regionCode] of [
    ['de-AT', 'AT'],
    ['en', null],
  ]) {
    getLocales.mockReturnValue([{ languageTag, regionCode }]);
    expect([localeSource.getLanguageTag(), localeSource.getRegionCode()]).toEqual([languageTag, regionCode]);
  }
});
