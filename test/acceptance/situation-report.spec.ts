import { expect, test } from '../support/app-fixture';
import { captureDownload } from '../support/browser-actions';
import { checkInUnit } from '../support/commands';

test('a due report is drafted, restored with current figures, shared and filed @req:situation-report', async ({
  app,
  page,
}) => {
  const deploymentId = await app.seedDeployment(async ({ deploymentId, checkInTestUnit }) => {
    await checkInTestUnit();
    return deploymentId;
  });
  await app.openUnlocked('/dashboard');
  await page.getByTestId('alert-bar').getByText('Situation report due').click();
  await page.getByTestId('report-strength').click();
  const strengthField = page.getByRole('textbox', { name: '3. Strength and vehicles' });
  await strengthField.fill(`${await strengthField.inputValue()}\nOwn staff: 4`);
  await expect
    .poll(async () => JSON.stringify(await app.executeRawSql('SELECT value FROM drafts')))
    .toContain('Own staff');

  await app.restartDevice();
  await app.runInCore(({ context }) =>
    checkInUnit(context, deploymentId, { org: 'THW', leaders: 1, subleaders: 0, crew: 3 }),
  );
  await app.openUnlocked('/situation-report');
  await expect(strengthField).toHaveValue(/^Total: 1\/1\/11\/13[^]*Own staff: 4$/);
  const { buffer } = await captureDownload(page, () =>
    page.getByRole('button', { name: 'Share as text' }).click(),
  );
  expect(buffer.toString()).toMatch(
    /^Situation report no\. 1\n[^]*Total: 1\/1\/11\/13[^]*Own staff: 4[^]*hash( [0-9a-f]{4}){5}$/,
  );

  await page.getByRole('button', { name: 'File report' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Next situation report at' })).toBeVisible();
});
