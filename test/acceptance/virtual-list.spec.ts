import { expect, test } from '../support/app-fixture';
import { getUnitRows } from '../support/ui-steps';

/** Defers the timers that a ResizeObserver's callback starts, which deliver the layout events. */
function deferLayoutEvents() {
  const { setTimeout, ResizeObserver } = window;
  window.deferredCallbacks = [];
  window.ResizeObserver = class extends ResizeObserver {
    constructor(onResize) {
      super((...callbackArguments) => {
        window.setTimeout = (callback) => window.deferredCallbacks.push(callback);
        onResize(...callbackArguments);
        window.setTimeout = setTimeout;
      });
    }
  };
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
