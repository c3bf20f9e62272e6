import AxeBuilder from '@axe-core/playwright';
import { createCommandExecutor } from '../../src/core/commands/execute-command';
import { listLogEntries } from '../../src/core/logbook/entry-queries';
import { listTasks } from '../../src/core/tasks/task-queries';
import { expect, signIn, test } from '../support/lan-fixture';
import { getButton, pressButton } from '../support/ui-steps';

test.use({ viewport: { width: 1366, height: 700 } });

const getRow = (page, seq) => page.getByRole('article', { name: `No. ${seq}`, exact: true });
const getTextField = (page) => page.getByLabel('Text', { exact: true });
const listEntries = async (phone, kind) =>
  (await listLogEntries(phone.getContext().database, phone.deploymentId, { kind })).items.reverse();

/** A part in braces is a key. */
async function typeKeys(page, text) {
  for (const [index, part] of text.split(/[{}]/).entries())
    await (index % 2 ? page.keyboard.press(part) : page.keyboard.type(part));
}

test('a message, its reply and a request are entered with the keyboard only @req:lan-terminal', async ({
  phone,
  openLanPage,
}) => {
  await phone.checkInTestUnit({ callsign: 'Florian 1/44' });
  const page = await signIn(await openLanPage(phone.getPageUrl('desk')));
  await expect(getRow(page, 2)).toBeVisible();
  await typeKeys(
    page,
    '144{ArrowDown}{Enter}Florian 1/4{Enter}<b>Dike</b> leaks{Tab}{Space}{Control+Enter}{Control+Enter}',
  );
  await typeKeys(page, '{F4}Pumps follow{Control+Enter}');
  await typeKeys(page, '{F8}{Enter}2{Enter}Pum{Enter}North dike{Control+Enter}');
  await expect(page.getByText('Task 1: 2 Pumps')).toContainText('2 missing');
  expect(await listEntries(phone, 'manual')).toMatchObject([
    { sender: 'Florian 1/44', recipient: 'Florian 1/4', item_state: 'open', writer_name: 'Robin Test' },
    { sender: 'Florian 1/4', recipient: 'Florian 1/44', text: 'Pumps follow' },
  ]);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await pressButton(page, 'Undo');
  await expect(page.getByText('Open tasks')).toBeHidden();
  expect(await listTasks(phone.getContext().database, phone.deploymentId, { state: 'open' })).toEqual([]);

  await page.setViewportSize({ width: 1366, height: 560 });
  const futureTime = new Date(Date.now() + 1_200_000).toTimeString().slice(0, 5);
  await typeKeys(page, `{F2}{Tab}{Tab}Level{Tab}{Tab}${futureTime}{Control+Enter}`);
  await expect(page.getByRole('button', { name: new RegExp(`${futureTime}$`) })).toBeInViewport({ ratio: 1 });

  await typeKeys(page, '{Control+f}leaks');
  await expect(page.getByRole('article')).toHaveText([/<b>Dike<\/b> leaks/]);
  await getButton(getRow(page, 3), 'Mark no. 3 as done').dblclick();
  await expect(page.getByRole('article')).toHaveText([/No\. 3 done/, /Reopen/]);
  await expect(page.getByText('Open entries: 0')).toBeVisible();
});

test('drafts and queued entries survive a missing phone and a reload, and a conflicting correction is reviewed', async ({
  phone,
  openLanPage,
}) => {
  const executeCommand = (...command) =>
    createCommandExecutor(phone.getContext(), phone.deploymentId)(...command);
  await executeCommand('addLogEntry', { text: 'Level 5.10 m' });
  const firstTab = await signIn(await openLanPage(phone.getPageUrl('desk')));
  await pressButton(firstTab, 'Correct no. 2');
  await phone.lockPhone();
  await expect(firstTab.getByText('No connection to the phone')).toBeVisible();
  await typeKeys(firstTab, '{Control+Enter}');
  await expect(getTextField(firstTab)).toHaveAttribute('aria-invalid', 'true');
  await getTextField(firstTab).fill('Level 5.70 m');
  await typeKeys(firstTab, '{Control+Enter}{Enter}{Enter}Interrupted{F2}{Enter}{Enter}Urgnet{Control+Enter}');
  await pressButton(firstTab, 'Edit');
  await expect(getTextField(firstTab)).toHaveValue('Urgnet');
  await getTextField(firstTab).fill('Urgent');
  await pressButton(firstTab, 'Save entry');
  await expect(firstTab.getByText('Waiting to be sent (2)')).toBeVisible();
  await expect(getButton(firstTab, 'Unfinished: Interrupted')).toBeVisible();
  await firstTab.close();

  await phone.unlockPhone();
  await executeCommand('correctLogEntry', { original_seq: 2, text: 'Level 5.40 m' });
  const page = await openLanPage(phone.getPageUrl('desk'));
  await expect(getTextField(page)).toHaveValue('Interrupted');
  await expect(getRow(page, 4)).toContainText('Urgent');
  await pressButton(page, 'Edit');
  await expect(page.getByRole('form', { name: 'Correction of no. 3' })).toContainText('Level 5.40 m');
  await pressButton(page, 'Save correction');
  await pressButton(page, 'Corrects no. 3');
  await expect(getRow(page, 5)).toContainText(/Correction of no\. 3Level 5\.70 m.*Level 5\.40 m/);
  expect(await listEntries(phone, 'manual')).toHaveLength(2);
});
