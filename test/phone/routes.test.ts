import { act, screen } from '@testing-library/react-native/pure';
import { router } from 'expo-router';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { createDevicePorts } from '../../src/adapters/device-ports';
import { createTask } from '../../src/core/tasks/task-commands';
import { generalErrorMessages } from '../../src/i18n/errors/general-error-messages';
import { shellMessages } from '../../src/i18n/shell-messages';
import { createTestDevice, TEST_PIN } from '../support/test-device';
import { bootApp, enterPin, listAncestors, openRoute, resizeWindow, setUpPhone } from './phone-app';

const ROUTE_PATTERNS = readdirSync('src/app', { recursive: true })
  .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
  .map((filePath) => `/${filePath.replaceAll(path.sep, '/').replace(/\(\w+\)\/|(\/?index)?\.tsx$/g, '')}`);

const { unexpected, storage_failed, not_found } = generalErrorMessages.en;
const FAILURE_TEXTS = [shellMessages.en.screenFailed, unexpected, storage_failed, not_found];

let routesByPattern;

function resolveRoute(pattern) {
  return pattern.replace(/^.*\]/, (prefix) => {
    if (!routesByPattern[prefix]) throw new Error(`routesByPattern has no value for ${prefix}`);
    return routesByPattern[prefix];
  });
}

/** VoiceOver treats an accessible view as one element, so it cannot reach a control inside it. */
function listNestedControls() {
  return screen.container
    .queryAll(({ type, props }) => type === 'TextInput' || props.onClick)
    .filter((control) => listAncestors(control).some(({ props }) => props.accessible))
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label'] ?? props.role);
}

setUpPhone();

beforeAll(async () => {
  routesByPattern = await createTestDevice(createDevicePorts()).seedDeployment(
    async ({ context, deploymentId, writer, checkInTestUnit }) => {
      const unit = await checkInTestUnit({
        callsign: 'Florian 1',
        vehicles: [{ type: 'LF 20', plate: 'ABC123' }],
      });
      const task = await createTask(context, deploymentId, { title: 'Fill sandbags', unit_ids: [unit.id] });
      return {
        '/entry/[seq]': '/entry/2',
        '/export/[kind]': '/export/force_report_pdf',
        '/profile/[id]': `/profile/${writer.id}`,
        '/task/[id]': `/task/${task.id}`,
        '/unit/[id]': `/unit/${unit.id}`,
      };
    },
  );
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
    await act(() => router.dismissTo('/dashboard'));
  });
});
