import { expect } from '@playwright/test';
import { TEST_PIN } from './test-device';
import { fillFields, pressButton } from './ui-steps';

const DEFAULT_IDLE_MS = 5 * 60_000;

/** Freezes the device's date at `time` (`HH:MM`), so that no duration depends on the machine's speed. Timers keep running. */
function setTime(page, time) {
  return page.clock.setFixedTime(new Date(`2026-07-15T${time}:00+02:00`));
}

async function submitPin(page) {
  await fillFields(page, { PIN: TEST_PIN });
  await page.getByTestId('pin-submit').click();
}

/** Starts a new installation at `time`, presses `buttonName` on the first screen, and sets the PIN. */
export async function setUpDevice({ page, openPage }, time, buttonName) {
  await page.clock.install();
  await setTime(page, time);
  await openPage();
  await pressButton(page, buttonName);
  await submitPin(page);
  await expect(page.getByLabel('PIN', { exact: true })).toBeEmpty();
  await submitPin(page);
}

export async function lockByIdleTimeout(page) {
  await page.clock.fastForward(DEFAULT_IDLE_MS);
  await expect(page.getByTestId('pin-submit')).toBeVisible();
}

export async function lockByIdleTimeoutAt(page, time) {
  await setTime(page, time);
  await lockByIdleTimeout(page);
}

export async function unlockDevice(page) {
  await submitPin(page);
  await expect(page.getByTestId('pin-submit')).toBeHidden();
}

/** Lets the idle lock engage, and unlocks at `time`. */
export async function lockAndUnlockAt(page, time) {
  await lockByIdleTimeoutAt(page, time);
  await unlockDevice(page);
}
