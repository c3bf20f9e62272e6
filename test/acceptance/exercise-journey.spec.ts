import { expect, test } from '../support/app-fixture';
import { lockAndUnlockAt, setUpDevice } from '../support/device-steps';
import { readPdfText } from '../support/read-pdf';
import {
  acknowledgeAndConfirm,
  downloadWithButton,
  fillFields,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  pressButtons,
  selectOption,
  toggleCheckbox,
} from '../support/ui-steps';

/** 61 persons of the fire service and 15 of THW. Without `Strength`, the preset's 9 apply. */
const FIRST_ARRIVALS = [
  { Vehicle: 'ELW 1', Callsign: 'Florian 11', Strength: '1/1/2' },
  ...[41, 42, 43, 44].map((number) => ({ Vehicle: 'LF 20', Callsign: `Florian ${number}` })),
  ...[45, 46].map((number) => ({ Vehicle: 'HLF 20', Callsign: `Florian ${number}` })),
  { Vehicle: 'Turntable ladder', Callsign: 'Florian 33', Strength: '0/1/2' },
  { Vehicle: 'GKW', Callsign: 'Heros 22/51' },
  { Vehicle: 'MzKW', Callsign: 'Heros 24/54', Strength: '0/1/5' },
];

/** 4 persons of the Red Cross, once the typing error in the second strength is corrected. */
const LATE_ARRIVALS = [
  { Vehicle: 'RTW', Callsign: 'Rotkreuz 83/1' },
  { Vehicle: 'RTW', Callsign: 'Rotkreuz 83/2', Strength: '0/1/11' },
];

async function startExercise(page) {
  await fillFields(page, { Name: 'Kim Carter' });
  await pressButton(page, 'Continue');
  await fillFields(page, { 'Deployment name': 'Summer drill', 'Location or address': 'Fairground' });
  await page.getByRole('switch', { name: 'Exercise' }).click();
  await pressButton(page, 'Start deployment');
  await openTab(page, 'More');
  await pressButtons(page, 'Settings', /^Deployment-time warning/);
  await fillFields(page, { Minutes: '120' });
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Back');
  await openTab(page, 'Dashboard');
}

async function checkInUnits(page, units) {
  await pressButton(page, 'Check in');
  for (const unit of units) {
    await fillFields(page, unit);
    await pressButton(page, unit === units.at(-1) ? 'Check in' : 'Save and next');
    await expect(getText(page, `${unit.Callsign} checked in`)).toBeVisible();
  }
}

async function issueTask(page) {
  await openTab(page, 'Tasks');
  await pressButton(page, 'New task');
  await fillFields(page, { Title: 'Lay the supply line' });
  await selectOption(page, 'High');
  await pressButton(page, 'Choose units');
  for (const callsign of ['Florian 41', 'Florian 42']) await toggleCheckbox(page, callsign);
  await pressButtons(page, 'Done (2)', 'Create task');
  await openTab(page, 'Dashboard');
  await expect(getButton(page, 'Deployed 2 units 0/2/16/18')).toBeVisible();
}

async function fileDueReport(page, time) {
  await lockAndUnlockAt(page, time);
  await pressButtons(page, 'Situation report due', 'File report');
  await expect(getText(page, 'Report filed')).toBeVisible();
}

async function shareFiledReport(page, expectedStrength) {
  const { buffer } = await downloadWithButton(page, 'Share as text');
  expect(buffer.toString()).toContain(`Total: ${expectedStrength} · 12\u00a0units · 12\u00a0vehicles`);
  await pressButton(page, 'Done');
  await expect(page.getByTestId('alert-bar')).toBeHidden();
}

async function correctStrength(page) {
  await openTab(page, 'Logbook');
  await pressButtons(page, /Check-in: #12/, '#12 Rotkreuz 83/2', 'Edit unit');
  await fillFields(page, { Strength: '0/1/1' });
  await pressButton(page, 'Save');
  await selectOption(page, 'Correction');
  await pressButton(page.getByRole('dialog'), 'Save');
  await expect(getButton(page, 'Edit unit')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Correct')).toBeVisible();
  await pressButton(page, 'Back');
}

async function addInterruptedEntry(page) {
  await pressButton(page, 'New entry');
  await fillFields(page, { Subject: 'Hydrant 7 is dry' });
  await lockAndUnlockAt(page, '09:20');
  await expect(getField(page, 'Subject')).toHaveValue('Hydrant 7 is dry');
  await pressButton(page, 'Save entry');
  await expect(getButton(page, /Hydrant 7 is dry/)).toBeVisible();
}

async function relieveOverdueUnits(page) {
  await pressButton(page.getByTestId('alert-bar'), '2 units overdue for relief');
  await pressButtons(page, /Florian 41.*2\sh 05\smin/, /^Task 1: Lay the supply line/, 'Complete');
  await selectOption(page, '1 h');
  await lockAndUnlockAt(page, '10:45');
  await pressButton(page, 'Complete task');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Back');
  await expect(getText(page, 'until 11:45').first()).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getText(page, 'Nothing is due any more')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Dashboard');
  await expect(page.getByTestId('available-units')).toContainText('10 units');
}

async function checkOutLateArrivals(page) {
  await openTab(page, 'More');
  await pressButton(page, 'Batch checkout');
  await page.getByRole('searchbox').last().fill('Rotkreuz');
  for (const { Callsign } of LATE_ARRIVALS) await toggleCheckbox(page, Callsign);
  await pressButton(page, 'Preview (2)');
  await expect(page.getByRole('dialog')).toContainText(/Leaving0\/2\/2\/4.*Remaining1\/11\/64\/76/s);
  await pressButton(page, 'Check out 2 units');
  await expect(getButton(page, 'Archive deployment')).toBeVisible();
}

async function exportPdfText(page, name) {
  await pressButton(page, name);
  const { buffer } = await downloadWithButton(page, 'Create and share');
  await pressButton(page, 'Back');
  return readPdfText(buffer);
}

test('a new user runs a four-hour exercise with twelve vehicles @req:force-report-pdf @req:idle-lock', async ({
  app,
  page,
}) => {
  test.slow();
  await setUpDevice(app, '08:00', 'Set up');
  await startExercise(page);
  await checkInUnits(page, FIRST_ARRIVALS);
  await expect(page.getByTestId('total-strength')).toHaveText('1/11/64/76');

  await lockAndUnlockAt(page, '08:30');
  await checkInUnits(page, LATE_ARRIVALS);
  await issueTask(page);
  await fileDueReport(page, '09:00');
  // A lock while the report is read out must not open the next draft.
  await lockAndUnlockAt(page, '09:05');
  await shareFiledReport(page, '1/13/76/90');
  await correctStrength(page);
  await addInterruptedEntry(page);
  await fileDueReport(page, '10:00');
  await shareFiledReport(page, '1/13/66/80');
  await lockAndUnlockAt(page, '10:35');
  await relieveOverdueUnits(page);
  await fileDueReport(page, '11:00');
  await pressButton(page, 'Done');
  await checkOutLateArrivals(page);

  await lockAndUnlockAt(page, '12:00');
  await pressButtons(page, 'Archive deployment', 'Archive');
  await acknowledgeAndConfirm(page, 'Archive and seal');
  const masterHash = await getText(page, /^[0-9a-f]{64}$/).textContent();
  await pressButton(page, 'Exports');

  // A row holds stays, peak strength, person-hours and vehicle-hours: 61 × 4 h, 15 × 4 h and 4 × 2.5 h.
  const forceReport = await exportPdfText(page, /^Force verification report/);
  expect(forceReport).toContain('Fire service 8 1/8/52/61 244.00 32.00');
  expect(forceReport).toContain('Technical Relief 2 0/3/12/15 60.00 8.00');
  expect(forceReport).toContain('German Red Cross 2 0/2/2/4 10.00 5.00');
  expect(forceReport).toContain('Total 12 1/13/66/80 314.00 45.00');
  const logbook = await exportPdfText(page, /^Logbook \(PDF\)/);
  for (const text of [
    'EXERCISE',
    'Situation report no. 3',
    'Hydrant 7 is dry',
    'Kim Carter',
    'Passed',
    masterHash,
  ])
    expect(logbook).toContain(text);
});
