import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native/pure';
import { router } from 'expo-router';
import { createDevicePorts } from '../../src/adapters/device-ports';
import { generalErrorMessages } from '../../src/i18n/errors/general-error-messages';
import { shellMessages } from '../../src/i18n/shell-messages';
import { ROUTE_PATTERNS, seedRouteParameters } from '../support/app-routes';
import { createTestDevice, TEST_PIN } from '../support/test-device';
import { bootApp, enterPin, listAncestors, openRoute, resizeWindow, setUpPhone } from './phone-app';

const { unexpected, storage_failed, not_found } = generalErrorMessages.en;
const FAILURE_TEXTS = [shellMessages.en.screenFailed, unexpected, storage_failed, not_found];

let resolveRoute;

const listControls = () =>
  screen.container.queryAll(({ type, props }) => type === 'TextInput' || props.onClick);
const getControlName = ({ props }) => props.accessibilityLabel ?? props['aria-label'] ?? props.role;

/** VoiceOver treats an accessible view as one element, so it cannot reach a control inside it. */
function listNestedControls() {
  return listControls()
    .filter((control) => listAncestors(control).some(({ props }) => props.accessible))
    .map(getControlName);
}

/** The library's mock renders plain views, so its components are identified by their props. */
const avoidsKeyboard = ({ props }) =>
  props.bottomOffset !== undefined || (props.enabled && (props.offset || props.automaticOffset));

function listControlsBehindKeyboard() {
  return listControls()
    .filter(
      (control) =>
        !listAncestors(control).some((view) => view.props.role === 'banner' || avoidsKeyboard(view)),
    )
    .filter((control) => !isHiddenFromAccessibility(control))
    .map(getControlName);
}

setUpPhone();

beforeAll(async () => {
  resolveRoute = await createTestDevice(createDevicePorts()).seedDeployment(seedRouteParameters);
  await bootApp();
  await enterPin(TEST_PIN);
  await screen.findByTestId('total-strength');
});

describe.each([
  ['phone', 390, 844],
  ['tablet', 1180, 820],
])('on a %s', (_, width, height) => {
  beforeAll(() => resizeWindow(width, height));

  test.each(ROUTE_PATTERNS)('%s renders', async (pattern) => {
    await openRoute(resolveRoute(pattern));
    expect(screen.getAllByRole('heading')[0]).toBeVisible();
    expect(FAILURE_TEXTS.filter((text) => screen.queryAllByText(text).length > 0)).toEqual([]);
    expect(listNestedControls()).toEqual([]);
    const isTab = screen.queryAllByRole('tab').length > 0;
    if (!isTab) expect(listControlsBehindKeyboard()).toEqual([]);
    await act(() => router.dismissTo('/dashboard'));
  });
});
