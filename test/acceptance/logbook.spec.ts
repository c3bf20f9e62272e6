import { createProfile } from '../../src/core/profiles/profile-commands';
import { expect, test } from '../support/app-fixture';
import { setPageVisibility } from '../support/browser-actions';
import { createTask, updateDeployment } from '../support/commands';
import { getField, pressButton } from '../support/ui-steps';

test('acceptance 5: a correction references the original, which stays unchanged @req:corrections @req:manual-entries', async ({
  app,
  page,
}) => {
  await app.seedDeployment();
  await app.openUnlocked('/logbook');
  await pressButton(page, 'New entry');
  await pressButton(page, 'Save entry');
  await expect(page.getByText('This field is required.')).toBeVisible();
  await getField(page, 'Subject').fill('Bridge closed');
  await getField(page, 'Text').fill('Mara Test reports the north bridge');
  await pressButton(page, 'Sender, recipient, control mark');
  await getField(page, 'Sender').fill('HQ');
  await page.getByRole('radio', { name: 'Radio' }).click();
  await pressButton(page, 'Flag names');
  await pressButton(page, 'Flag Mara Test');
  await pressButton(page, 'Save entry');

  await page.getByTestId('entry-2').click();
  const originalRows = await app.executeRawSql('SELECT * FROM log_entries WHERE seq = 2');
  await pressButton(page, 'Correct');
  await expect(getField(page, 'Subject')).toHaveValue('Correction of no. 2: Bridge closed');
  await pressButton(page, 'Save correction');
  await expect(page.getByText('Nothing is corrected yet.')).toBeVisible();
  await getField(page, 'Text').fill('It is the south bridge');
  await pressButton(page, 'Save correction');
  await page.getByRole('button', { name: 'Corrected by no. 3' }).click();
  await expect(page.getByRole('heading', { name: 'Entry no. 3' })).toBeVisible();
  await expect(page.getByText('Mara Test', { exact: true })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByTestId('entry-3')).toContainText(/Alex Example.*south bridge.*Corrects no\. 2/);
  await expect(page.getByTestId('entry-2')).toContainText(/north bridge.*HQ.*Radio.*Corrected by no\. 3/);
  expect(await app.executeRawSql('SELECT * FROM log_entries WHERE seq = 2')).toEqual(originalRows);

  await page.getByRole('searchbox').fill('BRIDGE');
  await expect(page.getByTestId(/^entry-\d/)).toHaveCount(2);
  await pressButton(page, 'Filter');
  await page.getByRole('radio', { name: 'Correction' }).click();
  await expect(page.getByTestId(/^entry-\d/)).toHaveText([/south bridge/]);
});

test('300 typed characters survive a lock and a reload, and a typed time keeps its meaning', async ({
  app,
  page,
}) => {
  const text = 'Pegel Müsch 3,20 m, steigend. '.repeat(10);
  await app.seedDeployment();
  await page.clock.setFixedTime('2040-03-14T14:20:00+01:00');
  await app.openUnlocked('/entry/new');
  await getField(page, 'Time of event').fill('1350');
  await expect(page.getByText('Today 13:50 · 30 min ago')).toBeVisible();
  await getField(page, 'Text').fill(text.slice(0, 270));
  await getField(page, 'Text').pressSequentially(text.slice(270));

  await setPageVisibility(page, 'hidden');
  await page.clock.setFixedTime('2040-03-15T14:20:00+01:00');
  await setPageVisibility(page, 'visible');
  await app.enterPin();
  await expect(getField(page, 'Text')).toHaveValue(text);
  await app.restartDevice();
  await app.openUnlocked('/logbook');
  await pressButton(page, 'New entry');
  await expect(getField(page, 'Text')).toHaveValue(text);
  await expect(page.getByText('Yesterday 13:50')).toBeVisible();

  await pressButton(page, 'Save entry');
  await expect(page.getByTestId('entry-2')).toContainText(
    /2040-03-14 13:50.*Backdated, recorded 2040-03-15 14:20/,
  );
  await expect(page.getByRole('heading', { name: 'Thursday, 2040-03-15' })).toBeVisible();
  await pressButton(page, 'New entry');
  await expect(getField(page, 'Text')).toHaveValue('');
});

test('acceptance 11: a handover entry names both writers, and the new one is briefed @req:handover', async ({
  app,
  page,
}) => {
  await app.seedDeployment(async ({ context, deploymentId, clock, checkInTestUnit }) => {
    await createProfile(context, { name: 'Kim Sample' });
    clock.advanceMinutes(-300);
    const unit = await checkInTestUnit({ callsign: 'Florian 1' });
    await createTask(context, deploymentId, { title: 'Pump cellar', unit_ids: [unit.id] });
  });
  await app.openUnlocked('/profiles');
  await page.getByRole('button', { name: 'Kim Sample Hand over' }).click();

  await expect(page.getByTestId('total-strength')).toHaveText('0/1/8/9');
  await expect(page.getByTestId('open-tasks')).toContainText('Pump cellar');
  await expect(page.getByTestId('overdue-units')).toContainText('Florian 1');
  await expect(page.getByText('Situation report due since')).toBeVisible();
  await pressButton(page, 'Open dashboard');
  await expect(page).toHaveURL(/\/dashboard$/);
  await page.getByRole('tab', { name: 'Logbook' }).click();
  await expect(page.getByTestId('entry-4')).toContainText('From Alex Example (Leader) to Kim Sample');
});

test('an open entry survives a correction and a handover, until it is done', async ({ app, page }) => {
  await app.seedDeployment(({ context }) => createProfile(context, { name: 'Kim Sample' }));
  await app.openUnlocked('/logbook');
  await page.getByRole('searchbox').fill('flood');
  await pressButton(page, 'New entry');
  await getField(page, 'Text').fill('Order 20 l diesel');
  await page.getByRole('switch', { name: 'Needs follow-up' }).click();
  await pressButton(page, 'Save entry');
  await page.getByTestId('entry-2').click();
  for (const [currentText, correctedText] of [
    ['Order 20 l diesel', 'Order 200 l diesel'],
    ['Order 200 l diesel', 'Order 200 l petrol'],
  ]) {
    await pressButton(page, 'Correct');
    await expect(getField(page, 'Text')).toHaveValue(currentText);
    await getField(page, 'Text').fill(correctedText);
    await pressButton(page, 'Save correction');
  }
  await expect(page.getByRole('button', { name: 'Corrected by no. 4' })).toContainText('200 l petrol');
  await pressButton(page, 'Back');

  await pressButton(page, 'Writer: Alex Example');
  await getField(page, 'Note for the next shift (optional)').fill('Generator needs oil');
  await pressButton(page, 'Kim Sample Hand over');
  await expect(page.getByTestId('handover-note')).toContainText('Generator needs oil');
  await page.getByTestId('open-entries').getByText('Order 200 l petrol').click();
  await pressButton(page, 'Mark no. 4 as done');
  await expect(page.getByText('Nothing is open')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(page.getByTestId('open-entry-4')).toBeVisible();
});

test('a time that is four minutes ahead is a question, and so is one before the start', async ({
  app,
  page,
}) => {
  await app.seedDeployment(({ context, deploymentId }) =>
    updateDeployment(context, deploymentId, { started_at: '2040-03-14T08:00:00+01:00' }),
  );
  await page.clock.setFixedTime('2040-03-14T08:44:00+01:00');
  await app.openUnlocked('/logbook');
  await pressButton(page, 'New entry');
  await getField(page, 'Text').fill('Alarm');
  await getField(page, 'Time of event').fill('0848');
  await pressButton(page, 'Save entry');
  await expect(page.getByText('Which day is meant?')).toBeVisible();
  await page.getByRole('radio', { name: 'Yesterday 08:48' }).click();
  await pressButton(page, 'Save entry');
  await pressButton(page, 'Save and move the start');
  await expect(page.getByTestId('entry-4')).toContainText('2040-03-14 08:00 → 2040-03-13 08:48');
});
