import { expect, test } from '../support/app-fixture';
import { getUnitRows } from '../support/ui-steps';

const MIN_VIRTUALIZED_ROW_COUNT = 13;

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
    await checkInTestUnit({ callsign: 'Heros 1' });
    for (let unitNumber = 2; unitNumber <= MIN_VIRTUALIZED_ROW_COUNT; unitNumber++)
      await checkInTestUnit({ callsign: `Florian ${unitNumber}` });
  });
  await page.addInitScript(deferLayoutEvents);
  await app.openUnlocked('/units');
  await expect(getUnitRows(page)).toHaveCount(MIN_VIRTUALIZED_ROW_COUNT);
  await page.getByRole('searchbox').click();
  await page.getByRole('searchbox').fill('Heros');
  await expect(getUnitRows(page)).toHaveCount(1);

  const eventCount = await page.evaluate(() => window.deferredCallbacks.map((callback) => callback()).length);

  expect(eventCount).toBeGreaterThan(0);
});
