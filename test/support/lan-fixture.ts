import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as appTest, expect } from './app-fixture';
import { startTestPhone } from './test-phone';

/** Loopback is a secure context, and a LAN address is not. */
function removeSecureContextApis() {
  for (const name of ['randomUUID', 'subtle']) delete Crypto.prototype[name];
  for (const name of [
    'clipboard',
    'locks',
    'mediaDevices',
    'serviceWorker',
    'share',
    'storage',
    'wakeLock',
  ]) {
    delete Navigator.prototype[name];
  }
  for (const name of ['caches', 'showOpenFilePicker', 'showSaveFilePicker']) delete window[name];
  Object.defineProperty(window, 'isSecureContext', { value: false });
  addEventListener('securitypolicyviolation', (event) => {
    throw new Error(`CSP violation: directive=${event.violatedDirective}`);
  });
}

export const test = appTest.extend({
  /** A sharing application in the test process, for specs that need no app screen. */
  // eslint-disable-next-line no-empty-pattern
  phone: async ({}, runTest) => {
    const dataDirectory = await mkdtemp(path.join(tmpdir(), 'staging-area-'));
    const phone = await startTestPhone(dataDirectory);
    await runTest(phone);
    await phone.share.stopSharing().then(phone.lock.lock);
    await rm(dataDirectory, { recursive: true, force: true });
  },
  /** Opens a tab in the browser of a second device. */
  openLanPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    const pageErrors = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    await context.addInitScript(removeSecureContextApis);
    await runTest(async (url) => {
      const page = await context.newPage();
      await page.goto(url);
      return page;
    });
    await context.close();
    expect(pageErrors, 'uncaught errors in a LAN page').toEqual([]);
  },
});

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** `valuesByLabel` maps each field's label to its text. */
export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await page.getByLabel(label, { exact: true }).fill(value);
}

export { expect };
