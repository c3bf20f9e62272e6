import { expect, test } from '../support/app-fixture';
import { captureDownload } from '../support/browser-actions';
import { addLogEntry, archiveDeployment } from '../support/commands';
import { readPdfText } from '../support/read-pdf';
import { pressButton, selectOption, toggleCheckbox } from '../support/ui-steps';

async function hideWord(page, word) {
  await page.getByRole('button', { name: word }).click();
  await toggleCheckbox(page, word);
  await pressButton(page, 'Done');
  await expect(page.getByText(word)).toHaveCount(0);
}

test('acceptance 8: an anonymised contact reads "[anonymised]", verifies and is recorded @req:anonymisation @req:personal-data-export', async ({
  app,
  page,
}) => {
  const unit = await app.seedDeployment(async ({ context, deploymentId, checkInTestUnit }) => {
    const checkedInUnit = await checkInTestUnit({ callsign: 'Florian 1', contact_name: 'Mara Test' });
    await addLogEntry(context, deploymentId, {
      subject: 'Leak',
      sender: 'Kaya',
      text: 'Mara Test and Okonkwo report a leak to Kaya',
    });
    await archiveDeployment(context, deploymentId, {});
    return checkedInUnit;
  });
  await app.openUnlocked('/personal-data');
  await page.getByLabel('Name').fill('MARA TEST');
  await page.getByRole('button', { name: 'Search all deployments' }).click();
  await expect(page.getByRole('checkbox', { name: /^Mara Test In 2\sentries/ })).toBeChecked();
  await pressButton(page, 'Continue');
  await expect(page.getByText('1 entry not checked yet')).toBeVisible();
  await hideWord(page, 'Okonkwo');
  await page.getByRole('radio', { name: 'Include' }).first().click();
  const download = await captureDownload(page, () =>
    page.getByRole('button', { name: 'Export JSON' }).click(),
  );
  expect(JSON.parse(download.buffer.toString())).toMatchObject({
    name: 'Mara Test',
    deployments: [
      {
        name: 'Flood',
        records: [{ seq: 2 }, { text: 'Mara Test and [anonymised] report a leak to [anonymised]' }],
      },
    ],
  });

  await page.clock.setFixedTime('2040-03-14T15:30:00+01:00');
  await app.openUnlocked('/deployments');
  await expect(page.getByText('This archive has held names for')).toBeVisible();
  await pressButton(page, 'Anonymise');
  await selectOption(page, 'Person');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('checkbox', { name: /^Mara Test In 1\sentry/ })).toBeChecked();
  await pressButton(page, 'Continue');
  await hideWord(page, 'Okonkwo');
  await page.getByRole('button', { name: 'Anonymise deployment' }).click();
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await page.getByRole('button', { name: 'Anonymise', exact: true }).click();
  await expect(page.getByText('Verification passed')).toBeVisible();
  await expect(page.getByText('Delete these files')).toBeVisible();

  await app.openUnlocked(`/unit/${unit.id}`);
  await expect(page.getByText('[anonymised]').first()).toBeVisible();
  await expect(page.getByText('Mara')).toHaveCount(0);
  await app.openUnlocked('/activity');
  await expect(page.getByText(/^Anonymi/).first()).toBeVisible();
  expect(await app.executeRawSql('SELECT text FROM log_entries WHERE seq = 3')).toEqual([
    { text: '[anonymised] [anonymised] and [anonymised] report a leak to [anonymised]' },
  ]);
});

for (const [route, requirementId, expectedTexts] of [
  [
    '/privacy',
    'privacy-section',
    ['Storage on this device', 'Sharing over the local network', 'Rights of recorded persons'],
  ],
  ['/procedure', 'procedure-documentation', ['locks after 5 min', 'Integrity']],
  ['/compliance', 'compliance-report', ['Master hash', 'Works fully offline']],
]) {
  test(`${route} is shown and exports as PDF @req:${requirementId}`, async ({ app, page }) => {
    await app.seedDeployment();
    await app.openUnlocked(route);
    for (const text of expectedTexts) await expect(page.getByText(text).first()).toBeVisible();

    const download = await captureDownload(page, () =>
      page.getByRole('button', { name: 'Export PDF' }).click(),
    );

    const pdfText = await readPdfText(download.buffer);
    for (const text of expectedTexts) expect(pdfText).toContain(text);
  });
}
