import { readFile } from 'node:fs/promises';

/** Runs `triggerDownload` and returns the file that the app hands to the share sheet. */
export async function captureDownload(page, triggerDownload) {
  const [download] = await Promise.all([page.waitForEvent('download', { timeout: 0 }), triggerDownload()]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Answers the file picker that `openPicker` opens. `file` is a path, or `{ name, buffer }` as from a download. */
export async function pickFile(page, file, openPicker) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await fileChooser.setFiles(
    typeof file === 'string' ? file : { mimeType: 'application/octet-stream', ...file },
  );
}

function reportOffline() {
  Object.defineProperty(navigator, 'onLine', { configurable: true, value: false });
  dispatchEvent(new Event('offline'));
}

/**
 * Blocks the network, also after a reload; `context.setOffline` would close the WebSocket to the host too. Returns a
 * live array of the non-loopback URLs that the page requests from now on.
 */
export async function goOffline(page) {
  const blockedUrls = [];
  await page.route(/^https?:\/\/(?!(localhost|127\.0\.0\.1)[:/])/, (route) => {
    blockedUrls.push(route.request().url());
    return route.abort('internetdisconnected');
  });
  await page.addInitScript(reportOffline);
  await page.evaluate(reportOffline);
  return blockedUrls;
}

/** `'hidden'` sends the app to the background, and `'visible'` brings it back. */
export async function setPageVisibility(page, visibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { configurable: true, value });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
