import { captureDownload } from './browser-actions';

// `scope` is a page or a locator.

/** A visited tab stays in the page as an inert subtree, which Playwright's locators still match. */
function filterActiveScreen(locator) {
  return locator.locator('xpath=self::*[not(ancestor::*[@inert])]').filter({ visible: true });
}

export function getButton(scope, name) {
  return filterActiveScreen(scope.getByRole('button', { name, exact: true }));
}

export function getField(scope, name) {
  return filterActiveScreen(scope.getByRole('textbox', { name, exact: true }));
}

export function getText(scope, text) {
  return filterActiveScreen(scope.getByText(text));
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

/** Selects a chip or a segment. */
export function selectOption(scope, name) {
  return filterActiveScreen(scope.getByRole('radio', { name, exact: true })).click();
}

/** `valuesByLabel` maps each field's label to its text. */
export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await filterActiveScreen(scope.getByLabel(label, { exact: true })).fill(value);
}

export function toggleCheckbox(scope, name) {
  return filterActiveScreen(scope.getByRole('checkbox', { name })).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Ticks the acknowledgement of an irreversible action, then confirms it. */
export async function acknowledgeAndConfirm(page, name) {
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('checkbox').click();
  await pressButton(dialog, name);
}

export function getUnitRows(scope) {
  return scope.getByTestId('unit-row').filter({ visible: true });
}

/** Presses one button after the other. */
export async function pressButtons(page, ...names) {
  for (const name of names) await pressButton(page, name);
}

export function downloadWithButton(page, name) {
  return captureDownload(page, () => pressButton(page, name));
}
