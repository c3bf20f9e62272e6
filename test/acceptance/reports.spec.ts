import { strFromU8, unzipSync } from 'fflate';
import { HOUR_MS, toTimestamp } from '../../src/domain/time/timestamp';
import { expect, test } from '../support/app-fixture';
import { archiveDeployment, createTask } from '../support/commands';
import { readPdfPages, readPdfText } from '../support/read-pdf';
import { downloadWithButton, pressButton } from '../support/ui-steps';

test('a task gives its written order as text and as a PDF', async ({ app, page }) => {
  const task = await app.seedDeployment(async ({ context, deploymentId, checkInTestUnit }) => {
    const unit = await checkInTestUnit({ callsign: 'Florian 1', contact_phone: '0171 3920012' });
    return createTask(context, deploymentId, {
      title: 'Pump',
      destination: 'Norddeich',
      unit_ids: [unit.id],
    });
  });
  await app.openUnlocked(`/task/${task.id}`);

  await pressButton(page, 'Written order');
  await expect(
    page.getByText(/Destination: Norddeich.*#1 Florian 1 · 0\/1\/8\/9 · 0171 3920012/s),
  ).toBeVisible();
  const { buffer } = await downloadWithButton(page, 'Share as PDF');

  expect(await readPdfText(buffer)).toMatch(/Written order no\. 1.*Norddeich.*0171 3920012/);
});

test.describe('in the US', () => {
  test.use({ locale: 'en-US' });

  test('an archive shows its chart, offers ICS 211 first, and exports the workbook', async ({
    app,
    page,
  }) => {
    await app.seedDeployment(async ({ context, deploymentId, checkInTestUnit }) => {
      for (const hourCount of [6, 3]) {
        await checkInTestUnit({
          callsign: `Engine ${hourCount}`,
          occurred_at: toTimestamp(Date.now() - hourCount * HOUR_MS),
        });
      }
      await archiveDeployment(context, deploymentId);
    });
    await app.openUnlocked('/dashboard');
    await expect(page.getByRole('img', { name: /Resting: at most 18/ })).toBeVisible();

    await app.openUnlocked('/exports');
    await page
      .getByRole('button', { name: /\(PDF\)/ })
      .first()
      .click();
    const [form] = await readPdfPages((await downloadWithButton(page, 'Create and share')).buffer);
    expect(form).toMatchObject({ width: 792, text: expect.stringMatching(/ICS 211.*Engine 6.*Engine 3/) });

    await pressButton(page, 'Back');
    await page.getByRole('button', { name: /Excel workbook/ }).click();
    const entries = unzipSync((await downloadWithButton(page, 'Create and share')).buffer);
    expect(strFromU8(entries['xl/worksheets/sheet1.xml'])).toContain('Engine 6');
  });
});
