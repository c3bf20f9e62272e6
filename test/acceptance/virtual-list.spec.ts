import { expect, test } from '../support/app-fixture';
import { getUnitRows } from '../support/ui-steps';

/** react-native-web measures a resized view in a timeout of 0 ms, whose callback checks `isConnected`. */
function deferLayoutEvents() {
  const { setTimeout } = window;
  window.deferredCallbacks = [];
  window.setTimeout = (callback, delayMs, ...callbackArguments) =>
    delayMs === 0 && String(callback).includes('isConnected')
      ? window.deferredCallbacks.push(callback)
      : setTimeout(callback, delayMs, ...callbackArguments);
}

test('a layout event that arrives after the list has shrunk throws no error', async ({ app, page }) => {
  await app.seedDeployment(async ({ checkInTestUnit }) => {
    for (const callsign of ['Heros 1', 'Florian 1', 'Florian 2']) await checkInTestUnit({ callsign });
  });
  await page.addInitScript(deferLayoutEvents);
  await app.openUnlocked('/units');
  await expect(getUnitRows(page)).toHaveCount(3);
  await page.getByRole('searchbox').click();
  await page.getByRole('searchbox').fill('Heros');
  await expect(getUnitRows(page)).toHaveCount(1);

  const eventCount = await page.evaluate(() => window.deferredCallbacks.map((callback) => callback()).length);

  expect(eventCount).toBeGreaterThan(0);
});
