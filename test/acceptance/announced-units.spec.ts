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

test('pasted cells without a header are mapped by hand; a unit is announced, cancelled and restored', async ({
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
  await pressButton(page, 'No longer expect Florian 1');
  await expect(page.getByText('2 units expected')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(getButton(page, 'Florian 1')).toBeVisible();
});
