import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { decodeQR } from 'qr/decode.js';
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
    await phone.stopPhone();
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

/** Shows the QR code of a LAN page on the share screen, and returns the URL that it encodes. */
export async function scanQrCode(page, pageName) {
  await page.getByRole('radio', { name: pageName }).click();
  const screenshot = await page.getByRole('img', { name: new RegExp(`^QR.* ${pageName}$`) }).screenshot();
  const { pixels, width, height } = await page.evaluate(async (base64) => {
    const image = await createImageBitmap(
      new Blob([Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))]),
    );
    const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
    canvas.drawImage(image, 0, 0);
    return {
      pixels: canvas.getImageData(0, 0, image.width, image.height).data.join(),
      width: image.width,
      height: image.height,
    };
  }, screenshot.toString('base64'));
  return decodeQR(
    { data: Uint8ClampedArray.from(pixels.split(',')), width, height },
    { timeLimit: Infinity },
  );
}

/** Submits the sign-in form of a gate or desk, in either language. */
export async function signIn(page, { operatorName = 'Robin Test', stationName = '' } = {}) {
  await page.getByLabel(/^(Your name|Eigener Name)$/).fill(operatorName);
  await page.getByLabel(/^(Station name|Name der Station)$/).fill(stationName);
  await page.getByRole('button', { name: /^(Continue|Weiter)$/ }).click();
  return page;
}

export { expect };
