import { getCalendars, getLocales } from 'expo-localization';
import { getIpAddressAsync, getNetworkStateAsync } from 'expo-network';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { expect, test, vi } from 'vitest';
import { appStateSource } from '../../src/adapters/app-state-source';
import { deviceControls } from '../../src/adapters/device-controls';
import { localNetwork } from '../../src/adapters/local-network';
import { localeSource } from '../../src/adapters/locale-source';

// Plain functions, because `vi.fn` marks a rejection as handled; Vitest fails the run on an unhandled one.
const { calledNames, firstArguments, createRejectingModule } = vi.hoisted(() => {
  const calledNames = [];
  const firstArguments = [];
  const rejectCall = async (name, firstArgument) => {
    firstArguments.push(firstArgument);
    calledNames.push(name);
    throw new Error(`${name}: no current activity`);
  };
  const createRejectingModule = (...names) =>
    Object.fromEntries(names.map((name) => [name, (firstArgument) => rejectCall(name, firstArgument)]));
  return { calledNames, firstArguments, createRejectingModule };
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
vi.mock('expo-localization', () => ({ getCalendars: vi.fn(), getLocales: vi.fn() }));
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
  ['android', 'WIFI', '192.168.1.10', '192.168.1.10'],
  ['android', 'ETHERNET', '10.0.0.5', '10.0.0.5'],
  ['android', 'CELLULAR', '100.70.1.2', null],
  ['android', 'WIFI', '0.0.0.0', null],
  ['ios', 'CELLULAR', '192.168.1.10', '192.168.1.10'],
  ['ios', 'CELLULAR', '169.254.7.1', null],
  ['ios', 'WIFI', new Error('getifaddrs failed'), null],
])('on %s and %s with %s, the LAN address is %s', async (OS, type, result, expectedAddress) => {
  Platform.OS = OS;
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

test('Android sets FLAG_SECURE with a new key on each return, since the Activity can be a new one', () => {
  Platform.OS = 'android';
  firstArguments.length = 0;
  deviceControls.protectScreen();
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  for (const state of ['background', 'active', 'background', 'active']) emitState(state);
  expect(calledNames.splice(0)).toEqual(Array(3).fill('preventScreenCaptureAsync'));
  expect(new Set(firstArguments).size).toBe(3);
});

test.each([
  ['Europe/Berlin', false],
  ['Europe/Vienna', false],
  ['Europe/London', true],
  ['Asia/Kolkata', true],
  ['No/Such_Zone', false],
  [null, false],
])('with the system in %s, a runtime in Europe/Berlin is outdated: %s', (timeZone, isOutdated) => {
  getCalendars.mockReturnValue([{ timeZone }]);
  expect(deviceControls.isTimeZoneOutdated()).toBe(isOutdated);
});
