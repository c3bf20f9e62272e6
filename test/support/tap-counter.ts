import { expect } from '@playwright/test';

/** Counts taps, a text field as one, and fails if a target would need scrolling. */
export function createTapCounter(page) {
  const counter = {
    tapCount: 0,
    tapButton: async (name) => (await findVisibleTarget('button', name)).click(),
    tapCheckbox: async (name) => (await findVisibleTarget('checkbox', name)).click(),
    fillField: async (name, text) => (await findVisibleTarget('textbox', name)).fill(text),
  };

  async function findVisibleTarget(role, name) {
    const target = page.getByRole(role, { name, exact: true });
    await expect(target).toBeInViewport({ ratio: 0.99 });
    counter.tapCount++;
    return target;
  }

  return counter;
}
