import { setUpDevice } from '../support/device-steps';
import { expect, scanQrCode, signIn, test } from '../support/lan-fixture';
import { readPdfPages } from '../support/read-pdf';
import { createStablePort } from '../support/test-phone';
import {
  downloadWithButton,
  fillFields,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  pressButtons,
  selectOption,
} from '../support/ui-steps';

test.use({ locale: 'en-US', timezoneId: 'America/Los_Angeles' });

/** "Deutsch" is allowed, as the name of a language switch. */
const FOREIGN_TEXT_PATTERNS = [
  /[äöüß]|Florian|Heros|wehr|wacht|bogen|Bauhof|Firma|Sonstige|German|Deutsche/,
  /\b([HT]?LF|ELW|TSF|[KMR]TW|GKW|[LP]KW|Anh|THW|DRK|DLRG|FW|RD|KatS|Zug)\b/,
  /\b[Tt]anker|Petrol|[Ll]itre|°C|km\/h|\d\s(l|k?g)\b|\((l|k?g)\)|\d{4}-\d\d-\d\d/,
];

/** Records every text, label and placeholder that `page` shows from now on. */
function recordTexts(page) {
  return page.evaluate(() => {
    window.shownTexts = new Set();
    const recordPage = () => {
      for (const line of document.body.innerText.split('\n')) window.shownTexts.add(line);
      for (const name of ['aria-label', 'placeholder', 'title'])
        for (const element of document.querySelectorAll(`[${name}]`))
          window.shownTexts.add(element.getAttribute(name));
    };
    recordPage();
    new MutationObserver(recordPage).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
  });
}

async function assertNoForeignText(page) {
  const texts = await page.evaluate(() => [...window.shownTexts]);
  expect(texts.join()).toContain('WT-44');
  expect(texts.filter((text) => FOREIGN_TEXT_PATTERNS.some((pattern) => pattern.test(text)))).toEqual([]);
}

async function checkInFirstResources(page) {
  await pressButtons(page, 'Check in', 'USFS, US Forest Service', 'Engine T3', /^More details/);
  await fillFields(page, {
    Callsign: 'E-31',
    'Strike team or task force': 'ST 3600C',
    'Request number': 'E-12',
    'Available until': '8/1 1800',
    'Diesel (gal)': '50',
  });
  await expect(getField(page, 'Diesel (gal)')).toHaveValue('50');
  await expect(getText(page, 'Saturday, 08/01/2026 18:00')).toBeVisible();
  await pressButton(page, 'Check in');
  await expect(getText(page, 'E-31 checked in')).toBeVisible();

  await pressButtons(page, 'Check in', 'FD, Fire department', 'Tender');
  await fillFields(page, { Callsign: 'WT-44' });
  await pressButton(page, 'Check in');
  await expect(page.getByTestId('available-units')).toContainText('Water tender');
  await pressButtons(page, /Request$/, /: Any/);
  await expect(page.getByRole('dialog')).toContainText('Water tenders');
  await pressButtons(page, 'Close', 'Back');
  await openTab(page, 'Units');
  await pressButton(page, /E-31/);
  await expect(getText(page, /^Diesel \(gal\)\s*50$/)).toBeVisible();
  await pressButton(page, 'Back');
}

async function planSupply(page) {
  await pressButton(page, /^Weather/);
  await selectOption(page, 'Clear');
  await page.getByRole('textbox', { name: /Temperature.*°F/ }).fill('101');
  await page.getByRole('textbox', { name: /Wind.*mph/ }).fill('25');
  await pressButtons(page, 'Save forecast', /^Meals and supply/);
  await expect(getButton(page, /Diesel: 50\sgal/)).toBeVisible();
  await pressButton(page, 'New meal plan');
  await fillFields(page, { 'Cheese: Total (lb)': '3' });
  await pressButtons(page, 'Save plan', /^Sack lunch/);
  await expect(page.getByTestId('meal-plan')).toContainText(/Cheese\s*3\slb/);
  await pressButtons(page, 'Back', 'Back');
}

async function checkInAtGate(page, openLanPage) {
  await pressButton(page, /^Stations/);
  await fillFields(page, { Port: String(createStablePort()) });
  await pressButtons(page, 'Start server', 'Lock and pause');
  const board = await openLanPage(await scanQrCode(page, 'Wall board'));
  const gate = await openLanPage(await scanQrCode(page, 'Gate'));
  await Promise.all([board, gate].map(recordTexts));
  await signIn(gate);
  await pressButtons(gate, 'BLM, Bureau of Land Management', 'Hand Crew');
  await fillFields(gate, { Callsign: 'Crew 7' });
  await pressButton(gate, 'Check in');
  await expect(board.getByText('Crew 7')).toBeVisible();
  await fillFields(gate, { 'Find a unit or scan its sheet': 'WT' });
  await expect(gate.getByText('WT-44').first()).toBeVisible();
  await Promise.all([board, gate].map(assertNoForeignText));
  await pressButton(page, 'Back');
}

test('a US wildfire morning leads from the first start to ICS 211 on Letter paper without a German word or preset', async ({
  app,
  page,
  openLanPage,
}) => {
  await setUpDevice(app, '15:00', 'Set up');
  await recordTexts(page);
  await fillFields(page, { Name: 'Kim Carter' });
  await pressButton(page, 'Continue');
  await fillFields(page, { 'Deployment name': 'Ridge Fire', 'Location or address': 'Fairgrounds' });
  await pressButton(page, 'Start deployment');
  await checkInFirstResources(page);
  for (const tabName of ['Tasks', 'Logbook', 'More']) await openTab(page, tabName);
  await checkInAtGate(page, openLanPage);
  await planSupply(page);
  await openTab(page, 'Dashboard');
  await expect(page.getByTestId('weather-strip')).toContainText('101');

  await openTab(page, 'More');
  await pressButton(page, /^Situation report/);
  await expect(getText(page, /50\sgal Diesel/)).toBeVisible();
  await pressButtons(page, 'Back', /^Exports/);
  await getButton(page, /\(PDF\)/)
    .first()
    .click();
  const [form] = await readPdfPages((await downloadWithButton(page, 'Create and share')).buffer);
  expect(form).toMatchObject({ width: 792, height: 612 });
  expect(form.text).toMatch(/ICS 211.*USFS\s+Engine\s+3\s+E-31.*FD.*Water\s*tender.*WT-44.*BLM.*Crew 7/);
  for (const pattern of FOREIGN_TEXT_PATTERNS) expect(form.text).not.toMatch(pattern);
  await assertNoForeignText(page);
  expect(await app.executeRawSql('SELECT diesel_liters FROM units WHERE unit_number = 1')).toEqual([
    { diesel_liters: 189 },
  ]);
});

test('the region setting changes the units and presets at once', async ({ app, page }) => {
  await app.seedDeployment(({ checkInTestUnit }) => checkInTestUnit({ diesel_liters: 189 }));
  await app.openUnlocked('/more');
  await pressButtons(page, /^Settings/, /^Region.*United States/);
  await page.getByText('Other country').click();
  await expect(getButton(page, /^Region.*Other country/)).toBeVisible();
  await pressButtons(page, 'Back', /^Meals and supply/);
  await expect(getButton(page, /Diesel: 189\sl/)).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Dashboard');
  await pressButton(page, 'Check in');
  await expect(getButton(page, 'Fire engine')).toBeVisible();
});
