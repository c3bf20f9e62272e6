import { act, fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import { NavigationBar } from 'expo-navigation-bar';
import { shareAsync } from 'expo-sharing';
import { readFileSync } from 'node:fs';
import {
  DeviceEventEmitter,
  Linking,
  NativeModules,
  PermissionsAndroid,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Directory, Paths } from '../adapters/fakes/expo-file-system';
import { vectors } from '../fixtures/eeb-vectors.json';
import { TEST_PIN } from '../support/test-device';
import {
  bootApp,
  enterPin,
  listAncestors,
  lockInBackground,
  openRoute,
  pressButton,
  resizeWindow,
  setUpPhone,
} from './phone-app';

// jest-expo's region is US, which has other vehicle types and no registration sheets.
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'en-DE', regionCode: 'DE' }],
}));

setUpPhone();

async function expectStrength(expectedText) {
  await waitFor(() => expect(screen.getByTestId('total-strength')).toHaveTextContent(expectedText));
}

/** iOS has no such button, and ignores the event. */
async function pressHardwareBack() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function setUpDeployment() {
  await pressButton('Set up');
  await enterPin(TEST_PIN);
  await enterPin(TEST_PIN);
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Kim Example');
  await pressButton('Continue');
  await pressButton('Start deployment');
  await expectStrength('0/0/0/0');
}

async function checkInAcrossRotationAndLock() {
  await pressButton('Check in');
  await pressButton('LF 20');
  await fireEvent.changeText(screen.getByLabelText('Plate'), 'ABC123');
  await fireEvent.changeText(screen.getByLabelText('Strength'), '1/1/7');
  await resizeWindow(844, 390);

  await lockInBackground();
  expect(screen.queryByDisplayValue('ABC123', { includeHiddenElements: true })).toBeNull();
  // The lock screen must not pass the button on to the navigator behind it.
  await pressHardwareBack();
  await enterPin(TEST_PIN);

  await screen.findByDisplayValue('ABC123');
  await resizeWindow(390, 844);
  await pressButton('Check in');
  await expectStrength('1/1/7/9');
}

function setCameraPermission(isGranted) {
  NativeModules.RNCameraKitModule.requestDeviceCameraAuthorization.mockResolvedValue(isGranted);
  jest
    .spyOn(PermissionsAndroid, 'request')
    .mockImplementation(async (name) =>
      isGranted && name === 'android.permission.CAMERA' ? 'granted' : 'denied',
    );
}

async function grantCameraPermissionInSettings() {
  setCameraPermission(false);
  Linking.openSettings.mockImplementation(async () => setCameraPermission(true));
  await openRoute('/scan');
  await pressButton('Open settings');
  await pressButton('Try again');
}

async function scanCodeAndGoBack() {
  const camera = await waitFor(() => {
    const cameras = screen.container.queryAll(({ props }) => props.scanBarcode);
    expect(cameras).toHaveLength(1);
    return cameras[0];
  });
  await fireEvent(camera, 'readCode', { nativeEvent: { codeStringValue: vectors[0].qr_texts[0] } });
  await screen.findByDisplayValue('Heros Musterstadt 22/51');
  await (Platform.OS === 'android' ? pressHardwareBack() : pressButton('Back'));
  await expectStrength('1/1/7/9');
}

/** Jest computes no layout, so the field's position and the keyboard are simulated. */
async function openKeyboardInDialog() {
  await openRoute('/security');
  await pressButton(/^Lock when idle/);
  const field = await screen.findByDisplayValue('5');
  const dialogBody = listAncestors(field).find(({ type }) => type === 'RCTScrollView');
  const focusedInput = { measureLayout: (_content, onSuccess) => onSuccess(0, 232) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(focusedInput);
  KeyboardController.isVisible.mockReturnValueOnce(true);
  await fireEvent(dialogBody, 'layout');
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 200 });
  await pressButton('Close');
}

async function switchThemes() {
  const setStyle = jest.spyOn(NavigationBar, 'setStyle');
  await openRoute('/settings');
  for (const name of ['Night', 'Light', 'Dark']) await fireEvent.press(screen.getByRole('radio', { name }));
  expect(setStyle.mock.calls.flat()).toEqual(Platform.OS === 'android' ? ['light', 'dark', 'light'] : []);
}

/** iOS does not dismiss a modal that presents the share sheet, so it would cover the lock screen. */
async function shareBackupWithoutModal() {
  shareAsync.mockReturnValue(new Promise(() => undefined));
  await openRoute('/backup');
  for (const label of ['Password', 'Repeat password'])
    await fireEvent.changeText(screen.getByLabelText(label), 'Sandbags-4711');
  await pressButton('Create backup');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  await waitFor(() => expect(screen.container.queryAll(({ props }) => props.onRequestClose)).toHaveLength(0));
}

test('the production entry point goes from the first start to an encrypted check-in', async () => {
  await bootApp();
  await setUpDeployment();
  await checkInAcrossRotationAndLock();
  await grantCameraPermissionInSettings();
  await scanCodeAndGoBack();
  await openKeyboardInDialog();
  await switchThemes();
  await shareBackupWithoutModal();

  const [databaseFile] = new Directory(Paths.document, 'SQLite').list();
  expect(readFileSync(databaseFile.filePath, 'latin1')).not.toMatch(/ABC123|SQLite format/);
});
