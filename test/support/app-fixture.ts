import { test as baseTest, expect } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WEB_EXPORT_DIRECTORY } from '../../dev/host/export-web-app';
import { createNodePorts } from '../../dev/host/node-ports';
import { startHost } from '../../dev/host/start-host';
import { createProxySource, createStaticSource } from '../../dev/host/web-app-source';
import { unlockDevice } from './device-steps';
import { createTestDevice, TEST_PIN } from './test-device';

const webAppSource = process.env.DEV_SERVER_URL
  ? createProxySource(process.env.DEV_SERVER_URL)
  : createStaticSource(WEB_EXPORT_DIRECTORY);

async function provideApp(page, locale, runTest) {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'staging-area-'));
  const localeSource = { getLanguageTag: () => locale, getRegionCode: () => null };
  const device = createTestDevice({ ...createNodePorts(dataDirectory), localeSource });
  const startDeviceHost = () => startHost({ port: 0, ports: device.ports, webAppSource });
  let host = await startDeviceHost();
  const pageErrors = [];
  page.context().on('weberror', (webError) => pageErrors.push(webError.error()));

  const app = {
    ...device,
    dataDirectory,
    page,
    /** Loads the page, which then shows the PIN setup or the lock screen. */
    openPage: (route = '/') => page.goto(host.url + route),
    async enterPin(pin = TEST_PIN) {
      for (const digit of pin) await page.getByTestId(`pin-key-${digit}`).click();
      await page.getByTestId('pin-submit').click();
    },
    async openUnlocked(route = '/') {
      await app.openPage(route);
      await unlockDevice(page);
    },
    /** Kills the page and the host, keeping only the files. Continue with `openPage` or `openUnlocked`. */
    async restartDevice() {
      await page.goto('about:blank');
      await host.close();
      host = await startDeviceHost();
    },
  };

  await runTest(app);
  await host.close();
  await rm(dataDirectory, { recursive: true, force: true });
  expect(pageErrors, 'uncaught errors in the page').toEqual([]);
}

export const test = baseTest.extend({
  /** The app in `page`, with its own host and data directory. */
  app: ({ page, locale }, runTest) => provideApp(page, locale, runTest),
  /** A second, independent device; its page is `secondApp.page`. */
  secondApp: async ({ browser, locale }, runTest) => {
    const context = await browser.newContext();
    await provideApp(await context.newPage(), locale, runTest).finally(() => context.close());
  },
});

export { expect };
