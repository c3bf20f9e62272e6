import { createCommandExecutor } from '../../src/core/commands/execute-command';
import { HOUR_MS } from '../../src/domain/time/timestamp';
import { expect, test } from '../support/app-fixture';
import { changeUnitStatus, createTask, setRestPeriod } from '../support/commands';
import {
  fillFields,
  getButton,
  getText,
  getUnitRows,
  openTab,
  pressButton,
  pressButtons,
  toggleCheckbox,
} from '../support/ui-steps';

test('acceptance 3: a task deploys a resting unit, and its completion restores it @req:acceptance-3 @req:task-assignment @req:tasks', async ({
  app,
  page,
}) => {
  await app.seedDeployment(({ checkInTestUnit }) => checkInTestUnit({ callsign: 'Florian 1' }));
  await app.openUnlocked('/tasks');

  await pressButton(page, 'New task');
  await pressButton(page, 'Choose units');
  await page.getByRole('checkbox', { name: /Florian 1.*Available/ }).click();
  await pressButton(page, 'Done (1)');
  await pressButton(page, 'Create task');
  await expect(page.getByLabel('Title')).toHaveAttribute('aria-invalid', 'true');
  await page.getByLabel('Title').fill('Pump out cellar');
  await getButton(page, 'Create task').dblclick();
  await expect(page.getByTestId('task-row')).toHaveText([/Pump out cellar.*Florian 1/]);
  await openTab(page, 'Units');
  await expect(getUnitRows(page)).toHaveText([/Pump out cellar.*Deployed/]);

  await openTab(page, 'Tasks');
  await page.getByTestId('task-row').click();
  await pressButton(page, 'Complete');
  await pressButton(page, 'Complete task');
  await expect(page.getByTestId('task-facts')).toContainText('Completed');
  await pressButton(page, 'Back');
  await openTab(page, 'Units');
  await expect(getUnitRows(page)).toHaveText([/Available/]);

  await openTab(page, 'Logbook');
  await expect(page.getByTestId('entry-3')).toHaveText(/Task 1 issued.*Florian 1 · Resting → Deployed/s);
  await expect(page.getByTestId('entry-4')).toHaveText(/Task 1 completed.*Florian 1 · Deployed → Resting/s);
});

test('the picker sorts by availability and asks about unavailable units; a release offers a rest @req:tasks', async ({
  app,
  page,
}) => {
  const task = await app.seedDeployment(async ({ context, deploymentId, clock, checkInTestUnit }) => {
    const checkInCallsign = async (callsign) => [(await checkInTestUnit({ callsign })).id];
    const setStatus = (unit_ids, status) => changeUnitStatus(context, deploymentId, { unit_ids, status });
    clock.advanceMinutes(-180);
    await setStatus(await checkInCallsign('Defective'), 'not_operational');
    const rest_until = new Date(Date.now() + 5 * HOUR_MS).toISOString();
    await setRestPeriod(context, deploymentId, { unit_ids: await checkInCallsign('Asleep'), rest_until });
    const returnedIds = await checkInCallsign('Returned');
    await checkInCallsign('Waiting');
    await setStatus(returnedIds, 'deployed');
    clock.advanceMinutes(130);
    await setStatus(returnedIds, 'resting');
    return createTask(context, deploymentId, { title: 'Dike', unit_ids: await checkInCallsign('Assigned') });
  });
  await app.openUnlocked(`/task/${task.id}`);

  await pressButton(page, 'Add units');
  await expect(getUnitRows(page)).toHaveText([
    /Waiting/,
    /Returned.*24 h: 2\sh 10\smin/,
    /Asleep/,
    /Assigned/,
    /Defective/,
  ]);
  await expect(page.getByRole('checkbox', { name: /Assigned/ })).toBeDisabled();
  await page.getByRole('checkbox', { name: /Asleep/ }).click();
  await pressButton(page, 'Assign 1 unit');
  await expect(page.getByRole('dialog')).toContainText('#2 Asleep · rest until');
  await pressButton(page, 'Use anyway');
  await expect(getUnitRows(page)).toHaveText([/Asleep.*Deployed/, /Assigned.*Deployed/]);

  await pressButton(page, 'Release #5 Assigned');
  await page.getByRole('radio', { name: '4 h' }).click();
  await pressButton(page, 'Release');
  await pressButton(page, 'Edit task');
  await page.getByLabel('Destination').fill('North bridge');
  await pressButton(page, 'Save');
  await expect(page.getByTestId('task-facts')).toContainText('North bridge');

  await page.getByTestId('past-assignment').click();
  await expect(page.getByTestId('unit-heading')).toContainText('Rest period · until');
  await pressButton(page, 'Task');
  await page.getByLabel('Title').fill('Sandbags');
  await pressButton(page, 'Create task');
  await pressButton(page, 'Use anyway');
  await page.getByRole('button', { name: /^Task 2: Sandbags/ }).click();
  await pressButton(page, 'Cancel task');
  await pressButton(page.getByRole('dialog'), 'Cancel task');
  await expect(page.getByTestId('task-facts').filter({ visible: true })).toContainText('Cancelled');
  await pressButton(page, 'Reopen task');
  await pressButton(page, 'Yes, never came back');
  await expect(getButton(page, 'Complete')).toBeVisible();
});

test('a whole formation is selected for a task @req:task-assignment', async ({ app, page }) => {
  await app.seedDeployment(async ({ checkInTestUnit }) => {
    await checkInTestUnit({ callsign: 'Florian 1', formation: 'Convoy North' });
    await checkInTestUnit({ callsign: 'Florian 2', formation: 'Convoy South' });
    await checkInTestUnit({ callsign: 'Florian 3', formation: 'Convoy North' });
  });
  await app.openUnlocked('/tasks');

  await pressButton(page, 'New task');
  await page.getByLabel('Title').fill('Secure the dike');
  await pressButton(page, 'Choose units');
  await pressButton(page, 'Formation');
  await page.getByRole('dialog', { name: 'Formation' }).getByText('Convoy North').click();
  await pressButton(page, 'Done (2)');
  await pressButton(page, 'Create task');
  await openTab(page, 'Units');
  await expect(getUnitRows(page)).toHaveText([
    /Florian 3.*Secure the dike/,
    /Florian 2.*Available/,
    /Florian 1.*Secure the dike/,
  ]);
});

test('a category leads to its request, whose edit can be undone and whose times corrected @req:tasks', async ({
  app,
  page,
}) => {
  await app.seedDeployment(async ({ context, deploymentId, clock, checkInTestUnit }) => {
    clock.advanceMinutes(-60);
    await checkInTestUnit({ callsign: 'Florian 1', vehicle: 'TSA' });
    await checkInTestUnit({ callsign: 'Heros 1', vehicle: 'Bagger' });
    clock.advanceMinutes(60);
    const input = {
      title: '2 Pumps for Dike',
      destination: 'Dike',
      required_category: 'pump',
      required_count: 2,
    };
    await createTask(context, deploymentId, input);
  });
  await app.openUnlocked();

  await page.getByTestId('category-pump').click();
  await toggleCheckbox(page, /Florian 1/);
  await page.getByRole('searchbox').last().fill('excavator');
  await expect(getText(page, '1 match in other categories')).toBeVisible();
  await pressButtons(page, 'Assign', 'Send now', /^Open requests: 1/i, /Missing: 1\sPump/, 'Edit task');
  await fillFields(page, { Destination: 'Mill' });
  await pressButton(page, 'Save');
  await expect(page.getByTestId('task-facts')).toContainText('2 Pumps for Mill');
  await pressButton(page, 'Undo');
  await expect(page.getByTestId('task-facts')).toHaveText(/2 Pumps for Dike.*DestinationDike/);

  await pressButtons(page, 'Complete', 'Complete task', 'Correct times');
  await page.getByRole('radio', { name: '−30 min' }).first().click();
  await pressButton(page, 'Save');
  await expect(page.getByTestId('task-facts')).toHaveText(/Completed.*3\d\smin/);
});

test('a return that was entered twice is marked, and its task shows that no unit remains', async ({
  app,
  page,
}) => {
  const task = await app.seedDeployment(async ({ context, deploymentId, clock, checkInTestUnit }) => {
    const executeCommand = createCommandExecutor(context, deploymentId);
    clock.advanceMinutes(-60);
    const unit_ids = [(await checkInTestUnit()).id];
    const { id } = await createTask(context, deploymentId, { title: 'Dike', unit_ids });
    clock.advanceMinutes(30);
    const returnTime = clock.getNow().toISOString();
    clock.advanceMinutes(30);
    for (const occurred_at of [undefined, returnTime])
      await executeCommand('releaseUnits', { task_id: id, unit_ids, occurred_at, is_back: true });
    return { id };
  });
  await app.openUnlocked(`/task/${task.id}`);

  await expect(page.getByText('No unit left on site')).toBeVisible();
  await page.getByTestId('past-assignment').click();
  await expect(getButton(page, /Already recorded earlier/)).toHaveCount(1);
  await expect(getButton(page, /Deployed.*Dike.*30\smin/)).toBeVisible();
});
