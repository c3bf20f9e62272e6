import AxeBuilder from '@axe-core/playwright';
import { renderSVG } from 'uqr';
import { createCommandExecutor } from '../../src/core/commands/execute-command';
import { vectors } from '../fixtures/eeb-vectors.json';
import { announceUnits, createTask } from '../support/commands';
import { expect, signIn, test } from '../support/lan-fixture';
import { fillFields, getButton, pressButton } from '../support/ui-steps';

const SEARCH_LABEL = 'Find a unit or scan its sheet';

test('a formation arrives, departs and returns, and a retyped unit is offered its return @req:lan-terminal', async ({
  phone,
  openLanPage,
}) => {
  const deployment = [phone.getContext(), phone.deploymentId];
  await announceUnits(
    ...deployment,
    ['LF 20', 'Unimog', 'LF 10'].map((type, index) => ({
      callsign: `Florian ${index + 1}/44`,
      vehicles: [{ type }],
      formation: 'Zug 1',
    })),
  );
  const page = await signIn(await openLanPage(phone.getPageUrl('terminal')));
  const listStatuses = async () => (await phone.listUnits()).map(({ status }) => status);
  await page.getByLabel(SEARCH_LABEL).fill('zug');
  await page.getByRole('button', { name: 'Check in: Zug 1' }).click();
  await pressButton(page.getByRole('dialog'), 'Florian 3/44');
  await pressButton(page, 'Check in 2 units');
  await expect(page.getByRole('group', { name: 'Florian 2/44' }).getByLabel('Strength')).toBeFocused();
  await page.keyboard.type('0/1/1');
  await pressButton(page, 'Check in 2 units');
  await expect.poll(phone.listUnits).toMatchObject([{ crew: 8 }, { crew: 1 }]);

  const task = await createTask(...deployment, { title: 'Pump', destination: 'Sinzig' });
  const unit_ids = (await phone.listUnits()).map(({ id }) => id);
  await createCommandExecutor(...deployment)('reserveUnits', { task_id: task.id, unit_ids });
  await pressButton(page, 'To depart 2');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await page.getByRole('button', { name: 'Depart: Zug 1' }).click();
  await expect(page.getByRole('region', { name: 'Last entries' })).toContainText('Departure: Zug 1');
  await expect(page.getByText('Destination: Sinzig')).toBeVisible();
  await pressButton(page, 'Deployed 2');
  await page.getByRole('button', { name: 'Back: Zug 1' }).dblclick();
  await expect(page.getByRole('region', { name: 'Last entries' })).toContainText('Return: Zug 1');
  expect(await listStatuses()).toEqual(['resting', 'resting']);
  await pressButton(page, 'Undo');
  await pressButton(page, 'Deployed 2');

  await fillFields(page, { Callsign: 'florian 1-44', Strength: '0/1/8' });
  await pressButton(page, 'Check in');
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText([
    'Same unit: it is back',
    'Another unit',
    'Back to the form',
  ]);
  await page.clock.install();
  await pressButton(page, 'Same unit: it is back');
  await expect.poll(listStatuses).toEqual(['resting', 'deployed']);
  await expect(getButton(page, 'Undo')).toBeVisible();
  await page.clock.fastForward('16:00');
  await expect(getButton(page, 'Undo')).toBeHidden();
});

test('a sheet is read from a keyboard scanner, a photo and a pasted link while the phone is unreachable @req:lan-terminal', async ({
  phone,
  openLanPage,
}) => {
  const [firstPart, secondPart, ...otherParts] = new Set(
    vectors.find(({ id }) => id === 'segments-unordered-duplicate').qr_texts,
  );
  const sheetPage = await openLanPage('about:blank');
  await sheetPage.setContent(
    `<div style="width: 300px; margin: 40px; rotate: 8deg; filter: blur(0.7px)">${renderSVG(secondPart, { ecc: 'M' })}</div>`,
  );
  const photo = {
    name: 'sheet.jpg',
    mimeType: 'image/jpeg',
    buffer: await sheetPage.screenshot({ type: 'jpeg' }),
  };
  await sheetPage.setContent(`<textarea autofocus>Our sheet: ${otherParts.join('\n')}</textarea>`);
  await sheetPage.getByRole('textbox').selectText();
  await sheetPage.keyboard.press('ControlOrMeta+c');

  const page = await signIn(await openLanPage(phone.getPageUrl('terminal')));
  await phone.lockPhone();
  await page.getByLabel('Callsign').pressSequentially(firstPart.slice(0, 20));
  await page.keyboard.insertText(firstPart.slice(20));
  await page.keyboard.press('Enter');
  await page.locator('[accept="image/*"]').setInputFiles(photo);
  await expect(page.getByText(/^2 of \d+\sparts read$/)).toBeVisible();
  await page.keyboard.press('ControlOrMeta+v');
  await expect(page.getByLabel('Strength', { exact: true })).toHaveValue('1/8/31');
  await pressButton(page, 'Check in');
  await phone.unlockPhone();
  await expect.poll(phone.listUnits).toMatchObject([{ org_abbreviation: 'THW' }]);

  await page.getByLabel(SEARCH_LABEL).fill([firstPart, secondPart, ...otherParts].join(' '));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Check out: #1' })).toBeVisible();
});
