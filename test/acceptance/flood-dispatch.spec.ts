import { updateSettings } from '../../src/core/settings/settings';
import { MINUTE_MS } from '../../src/domain/time/timestamp';
import { expect, test } from '../support/app-fixture';
import { createTask } from '../support/commands';
import { createWriterAndDeployment } from '../support/core-access';
import { lockAndUnlockAt } from '../support/device-steps';
import {
  fillFields,
  getButton,
  getField,
  getText,
  getUnitRows,
  openTab,
  pressButton,
  pressButtons,
  selectOption,
  toggleCheckbox,
} from '../support/ui-steps';

/** The day before that of `lockAndUnlockAt`. */
const START_TIME = new Date('2026-07-14T10:00:00+02:00');
const UNIT_COUNT = 150;
const DESTINATIONS = ['Norddeich', 'Kläranlage', 'Altstadt', 'Brücke Süd'];
const VEHICLE_TYPES = ['LF 20', 'TSF-W', 'RTW', 'MTW'];

test.use({ locale: 'de', viewport: { width: 360, height: 640 } });

async function seedFlood({ context, clock }) {
  clock.advanceMinutes((START_TIME - clock.getNow()) / MINUTE_MS - UNIT_COUNT);
  const { deploymentId, checkInTestUnit } = await createWriterAndDeployment(context);
  await updateSettings(context, { report_interval_min: 240 });
  const thwUnits = [
    { callsign: 'Heros 22/51', vehicle: 'GKW', contact_phone: '0171 3920012' },
    { callsign: 'Heros 41/72', vehicle: 'Bagger' },
    { callsign: 'Heros 24/51', vehicle: 'GKW', available_until: '2026-07-15T08:00:00+02:00' },
    ...[1, 2, 3, 4, 5].map((number) => ({
      callsign: `Heros 47/${number}`,
      vehicle: 'Anh SwPu',
      parking_area: `B${number}`,
      contact_phone: `0171 392002${number}`,
    })),
  ];
  const unitIds = [];
  for (let index = 0; index < UNIT_COUNT; index++) {
    const input = thwUnits[index]
      ? { ...thwUnits[index], org: 'THW' }
      : { callsign: `Florian ${index}`, vehicle: VEHICLE_TYPES[index % VEHICLE_TYPES.length] };
    unitIds.push((await checkInTestUnit(input)).id);
    clock.advanceMinutes(1);
  }
  const addTask = (title, destination, unitId) =>
    createTask(context, deploymentId, { title, destination, unit_ids: [unitId] });
  await addTask('Deich abstützen', 'Norddeich', unitIds[0]);
  await addTask('Treibgut räumen', 'Brücke Süd', unitIds[1]);
  for (const [index, unitId] of unitIds.slice(-49).entries())
    await addTask(`Abschnitt ${index + 1}`, DESTINATIONS[index % DESTINATIONS.length], unitId);
}

const getAlertBar = (page) => page.getByTestId('alert-bar').filter({ visible: true });
const fillSearchField = (scope, text) => scope.getByRole('searchbox').last().fill(text);

/** Runs `runSteps` from the dashboard and counts the page's pointer events, of which typing causes none. */
async function countTaps(page, runSteps) {
  await openTab(page, 'Übersicht');
  await page.evaluate(() => {
    window.tapCount = 0;
    window.countTap ??= () => window.tapCount++;
    window.addEventListener('pointerdown', window.countTap, true);
  });
  await runSteps(page);
  const tapCount = await page.evaluate(() => window.tapCount);
  if (await getButton(page, 'Zurück').isVisible()) await pressButton(page, 'Zurück');
  return tapCount;
}

async function chooseTwoPumps(page) {
  await page.getByTestId('category-pump').click();
  for (const index of [0, 1]) await page.getByRole('checkbox').nth(index).click();
  await pressButton(page, 'Weiter (2)');
  await selectOption(page, 'Norddeich');
  await expect(getField(page, 'Titel')).toHaveValue('2 Pumpen für Norddeich');
}

async function sendPumps(page) {
  await chooseTwoPumps(page);
  await pressButton(page, 'Jetzt entsenden');
  await expect(page.getByTestId('category-pump')).toHaveText(/^3 von 5/);
}

async function showDestination(page) {
  await pressButton(page, /^Norddeich/);
  await expect(getText(page, '0171 3920012')).toBeVisible();
  await expect(page.getByTestId('destination-forces')).toHaveText(/^0\/16\/128\/144.*2\sPumpen/);
}

async function requestExcavators(page) {
  await pressButtons(page, 'Anforderung', /^Benötigte Art/);
  await fillSearchField(page, 'Bagger');
  await pressButtons(page, /^Bagger/, /^Benötigte Anzahl erhöhen/, /^Benötigte Anzahl erhöhen/);
  await fillFields(page, { 'Melden bis': '1400' });
  await pressButton(page, 'Anforderung speichern');
  await expect(getText(page, 'Offene Anforderungen: 1')).toBeVisible();
}

async function reservePumps(page) {
  await chooseTwoPumps(page);
  await fillFields(page, { 'Melden bis': 'morgen 6:00' });
  await pressButton(page, 'Vormerken');
  await expect(page.getByTestId('category-pump')).toHaveText(/^1 von 5/);
}

async function relieveUnit(page) {
  await openTab(page, 'Einheiten');
  await fillSearchField(page, '22/51');
  await pressButton(page, /Heros 22\/51/);
  await pressButton(page, 'Ablösen');
  await expect(getUnitRows(page)).toHaveText([/Heros 24\/51/, /Heros 22\/51/]);
  await toggleCheckbox(page, /Heros 24\/51/);
  await pressButton(page, 'Ablösung entsenden');
  await expect(getText(page, 'Ablösung für #1 Heros 22/51 entsandt')).toBeVisible();
  await expect(page.getByTestId('unit-heading')).toContainText('Im Einsatz');
}

async function showLeavingUnits(page) {
  await page.getByTestId('leaving-units').click();
  await expect(getUnitRows(page)).toHaveText([/Heros 24\/51/]);
}

async function showStrength(page) {
  await pressButton(page, /^Stärke/);
  await expect(page.getByTestId('strength-line')).toHaveText([/150\sEinheiten/, /Einheiten/, /Einheiten/]);
}

async function assignReturningExcavator(page) {
  await openTab(page, 'Aufträge');
  await fillSearchField(page, '41/72');
  await pressButtons(page, /^Treibgut räumen/, /^THW.*#2 Heros 41\/72/, 'Rückkehr');
  await page.getByRole('switch', { name: 'Auftrag abschließen' }).click();
  await pressButtons(page, 'Rückkehr erfassen');
  await expect(getText(page, 'Passt zu dieser Anforderung')).toBeVisible();
  await pressButton(page, 'Zurück');
  await expect(page.getByTestId('task-facts')).toContainText('Erledigt');
  await pressButton(page, 'Zurück');
  await expect(getText(page, '1 Treffer bei den beendeten Aufträgen')).toBeVisible();
  await openTab(page, 'Übersicht');
  await page.getByTestId('open-requests').click();
  await expect(getButton(page, /^3 × Bagger.*Fehlt noch: 3/)).toBeInViewport();
  await pressButton(getAlertBar(page), /^Passende Einheit verfügbar/);
  await toggleCheckbox(page, /Heros 41\/72/);
  await pressButton(page, 'Jetzt entsenden');
}

async function dispatchReservedPumps(page) {
  await pressButton(getAlertBar(page), /^Abmarsch fällig/);
  await expect(getText(page, /Stellplatz/)).toHaveText([/B3/, /B4/]);
  await pressButton(page, 'Abmarsch (2)');
  await expect(getUnitRows(page)).toHaveText([/47\/3.*Im Einsatz/, /47\/4.*Im Einsatz/]);
}

test('a flood day with 150 units takes few taps for each order of incident command @req:tasks', async ({
  app,
  page,
}) => {
  test.slow();
  await app.runInCore(seedFlood);
  await page.clock.install();
  await page.clock.setFixedTime(START_TIME);
  await app.openUnlocked();

  expect(await countTaps(page, sendPumps)).toBe(6);
  expect(await countTaps(page, showDestination)).toBe(1);
  expect(await countTaps(page, requestExcavators)).toBe(6);
  expect(await countTaps(page, reservePumps)).toBe(6);
  expect(await countTaps(page, relieveUnit)).toBe(5);
  expect(await countTaps(page, showLeavingUnits)).toBe(1);
  expect(await countTaps(page, showStrength)).toBe(1);
  await assignReturningExcavator(page);

  await lockAndUnlockAt(page, '06:00');
  expect(await countTaps(page, dispatchReservedPumps)).toBe(2);
  await expect(getAlertBar(page)).toContainText('Lagemeldung fällig');
  await pressButton(page, 'Später');
  // 49 sections, 2 pumps, the excavator and the relief, but not the relieved unit.
  await pressButton(getAlertBar(page), /^53\sAblösungen überfällig/);
  await expect(getButton(page, 'Ablösen').first()).toBeVisible();
  await pressButton(page, 'Zurück');
  await pressButton(getAlertBar(page), /^Anforderung fällig/);
  await expect(page.getByTestId('task-facts')).toContainText('Fehlt noch: 2 × Bagger');
});
