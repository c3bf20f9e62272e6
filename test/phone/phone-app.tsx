import { toBeVisible, toHaveTextContent } from '@testing-library/react-native/matchers';
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { router } from 'expo-router';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { format } from 'node:util';
import { AppRegistry, AppState, Dimensions, StyleSheet } from 'react-native';
import { createEventEmitter } from '../../src/domain/event-emitter';
import { mountSandbox } from '../adapters/fakes/expo-file-system';

expect.extend({ toBeVisible, toHaveTextContent });
configure({ asyncUtilTimeout: 30_000 });

const appStateChanges = createEventEmitter();
let clockOffsetMs = 0;

/** Gives the test file an empty app sandbox, and fails each test during which React or the app logs an error. */
export function setUpPhone() {
  const sandboxDirectory = mkdtempSync(path.join(tmpdir(), 'staging-area-'));
  const errorMessages = [];
  beforeAll(() => {
    mountSandbox(sandboxDirectory);
    jest.spyOn(console, 'error').mockImplementation((...values) => errorMessages.push(format(...values)));
    AppState.addEventListener.mockImplementation((_, listener) => ({
      remove: appStateChanges.subscribe(listener),
    }));
    const readClock = performance.now.bind(performance);
    performance.now = () => readClock() + clockOffsetMs;
    return resizeWindow(390, 844);
  });
  afterEach(() => expect(errorMessages.splice(0)).toEqual([]));
  afterAll(async () => {
    // Closes the database and stops its timers.
    await lockInBackground();
    await cleanup();
    rmSync(sandboxDirectory, { recursive: true, force: true });
  });
}

export async function resizeWindow(width, height) {
  const metrics = { width, height, scale: 3, fontScale: 1 };
  await act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

/** Evaluates the production entry point and renders the component that it registers. */
export async function bootApp() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const App = getRootComponent();
  await render(<App />);
}

export const listAncestors = ({ parent }) => (parent ? [parent, ...listAncestors(parent)] : []);

/** Waits until the element exists and no double-tap guard blocks it. */
async function pressElement(getElement) {
  const isBlocking = ({ props }) => StyleSheet.flatten(props.style)?.pointerEvents === 'box-only';
  await waitFor(() => expect(listAncestors(getElement()).some(isBlocking)).toBe(false));
  await fireEvent.press(getElement());
}

export const pressButton = (name) =>
  pressElement(() => screen.getByRole('button', { name, disabled: false }));

export async function enterPin(pin) {
  for (const digit of pin) await pressElement(() => screen.getByTestId(`pin-key-${digit}`));
  await pressElement(() => screen.getByTestId('pin-submit'));
}

export async function openRoute(route) {
  await act(() => router.navigate(route));
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
}

/** Leaves the app in the background for 31 s on the monotonic clock. */
export async function lockInBackground() {
  await act(() => appStateChanges.emit('background'));
  clockOffsetMs += 31_000;
  await act(() => appStateChanges.emit('active'));
  await screen.findByText('Enter PIN');
}
