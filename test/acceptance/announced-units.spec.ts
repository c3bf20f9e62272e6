import { expect, test } from '../support/app-fixture';
import { pickFile } from '../support/browser-actions';
import { buildWorkbook } from '../support/build-workbook';
import { createTapCounter } from '../support/tap-counter';
import { getButton, pressButton } from '../support/ui-steps';

test('a workbook is imported row by row, and an arrival takes 3 taps', async ({ app, page }) => {
  const chooseFile = (name, buffer) =>
    pickFile(page, { name, buffer }, () => pressButton(page, 'Choose file'));
  await app.seedDeployment(({ checkInTestUnit }) => checkInTestUnit({ plate: 'AW-FW 46' }));
  await app.openUnlocked('/import');
  await chooseFile('units.csv', Buffer.from('Funkrufname;Stärke\nFlorian 1;1/8', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('not UTF-8 text');
  await pressButton(page, /^Read as Excel CSV/);
  await expect(page.getByText('Funkrufname · Stärke')).toBeVisible();
  await pressButton(page, 'Back');

  const rows = [
    ['Kräfteliste'],
    ['Funkrufname', 'Organisation', 'Kennzeichen', 'Stärke', 'Ansprechpartner'],
    ['Heros Sinzig 22/51', 'THW', 'THW-99001', '0/2/7/9', 'Mara Test'],
    ['Akkon Bonn 83/2', 'JUH', null, new Date('2006-02-01')],
    ['Florian 1/46', 'FF', 'aw fw 46', '1/8'],
  ];
  await chooseFile('units.xlsx', buildWorkbook({ Units: rows }));
  await expect(page.getByText('This strength looks like a date')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /Already checked in/ })).not.toBeChecked();
  await pressButton(page, 'Keep unreadable values as notes');
  await pressButton(page, 'Import 2 units');
  await expect(page.getByText('1 without a strength')).toBeVisible();

  const counter = createTapCounter(page);
  await app.openUnlocked('/dashboard');
  await counter.tapButton('2 units expected');
  await counter.tapButton(/^Heros Sinzig 22\/51/);
  await counter.tapButton('Check in');
  await expect(page.getByText('#2 Heros Sinzig 22/51 checked in, 0/2/7/9')).toBeVisible();
  await expect(getButton(page, /^Heros Sinzig 22\/51/)).toBeHidden();
  expect(counter.tapCount).toBeLessThanOrEqual(3);
  expect(await app.executeRawSql('SELECT contact_name FROM units WHERE unit_number = 2')).toEqual([
    { contact_name: 'Mara Test' },
  ]);
});

test('pasted cells without a header are mapped by hand; a unit is announced, edited, cancelled and restored', async ({
  app,
  page,
}) => {
  await app.seedDeployment();
  await app.openUnlocked('/announced');
  await pressButton(page, 'Import list');
  await page.getByLabel('Or paste cells').fill('x\tFlorian 1\ny\tFlorian 2');
  await pressButton(page, 'Show preview');
  await pressButton(page, /^Column 2/);
  await page.getByRole('radio', { name: 'Callsign' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Import 2 units');

  await pressButton(page, 'Announce unit');
  await page.getByLabel('Callsign').fill('Heros 22/51');
  await pressButton(page, 'Announce unit');
  await expect(page.getByText('3 units expected')).toBeVisible();
  await pressButton(page, 'Edit Florian 2');
  await page.getByLabel('Strength', { exact: true }).fill('1/5');
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Florian 2/)).toContainText('0/1/5/6');
  await pressButton(page, 'Edit Florian 1');
  await pressButton(page, 'No longer expect');
  await expect(page.getByText('2 units expected')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(getButton(page, 'Florian 1')).toBeVisible();
});

test('a corrected list is applied, and its formation of 25 arrives in 5 taps with one missing', async ({
  app,
  page,
}) => {
  const buildRow = (number, headCount = '') =>
    `Florian Mainz ${number}/46;LF 20;MZ-FW ${number};Zug 1;${headCount}`;
  async function pasteRows(rows) {
    await pressButton(page, 'Import list');
    await page
      .getByLabel('Or paste cells')
      .fill(['Callsign;Type;Plate;Formation;Personnel', ...rows].join('\n'));
    await pressButton(page, 'Show preview');
  }
  const rows = Array.from({ length: 25 }, (_, index) => buildRow(index + 1));
  await app.seedDeployment();
  await app.openUnlocked('/announced');
  await pasteRows(rows);
  await pressButton(page, 'Import 25 units');

  await pasteRows([
    buildRow(1, '6'),
    buildRow(3).replace('MZ-FW 3', 'MZ-X 7'),
    buildRow(26),
    ...rows.slice(3),
  ]);
  await pressButton(page, /^One sub-leader/);
  await pressButton(page, 'Compare 1 unclear row');
  await pressButton(page, 'Same unit');
  for (const name of [/1\s+New/, /2\s+Changed/, /1\s+Gone/, /22\s+Unchanged/])
    await expect(page.getByRole('radio', { name })).toBeVisible();
  await page.getByRole('checkbox', { name: 'No longer expect the unit that is gone' }).click();
  await pressButton(page, 'Apply 4 changes');
  await expect(page.getByText('4 changes applied')).toBeVisible();

  const counter = createTapCounter(page);
  await app.openUnlocked('/dashboard');
  await counter.tapButton('25 units expected');
  await counter.tapButton(/^Check in Zug 1/);
  await counter.tapCheckbox(/^Florian Mainz 3\/46/);
  await expect(getButton(page, 'Check in 24 units')).toBeDisabled();
  await counter.tapCheckbox('The 23 suggested strengths are correct');
  await counter.tapButton('Check in 24 units');
  await expect(page.getByText('24 units checked in')).toBeVisible();
  expect(counter.tapCount).toBe(5);
  await expect(getButton(page, /^Florian Mainz 3\/46/)).toContainText('MZ-X 7');
  expect(await app.executeRawSql('SELECT sum(subleaders + crew) AS person_count FROM units')).toEqual([
    { person_count: 23 * 9 + 6 },
  ]);
  await pressButton(page, 'Undo');
  await expect(getButton(page, /^Check in Zug 1/)).toContainText('25 units');
});

test('"Same unit" about a present unit ends its announcement and keeps the announced diets', async ({
  app,
  page,
}) => {
  await app.seedDeployment(({ checkInTestUnit }) =>
    checkInTestUnit({ callsign: 'Florian Sinzig 1/44', plate: '' }),
  );
  await app.openUnlocked('/announced');
  await pressButton(page, 'Announce unit');
  await page.getByLabel('Callsign').fill('Florian Sinzig 1/44-1');
  await page.getByLabel('Strength', { exact: true }).fill('1/8');
  await pressButton(page, /^More details/);
  await page.getByLabel('Vegans').fill('2');
  await pressButton(page, 'Announce unit');
  await pressButton(page, 'Another unit');

  await pressButton(page, /^Florian Sinzig 1\/44-1/);
  await pressButton(page, 'Check in');
  await pressButton(page, 'Same unit');
  await page.getByRole('radio', { name: /1\/44-1/ }).click();
  await pressButton(page, 'Apply');
  await expect(page.getByText('#1 Florian Sinzig 1/44-1 updated')).toBeVisible();
  expect(
    await app.executeRawSql(
      'SELECT state, units.vegan_count FROM units LEFT JOIN announced_units ON unit_id = units.id',
    ),
  ).toEqual([{ state: 'arrived', vegan_count: 2 }]);
});
