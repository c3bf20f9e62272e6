import { expect, test } from '../support/app-fixture';

test('acceptance 6: an altered row appears as tamper_detected at its seq @req:acceptance-6 @req:tamper-detection', async ({
  app,
  page,
}) => {
  await app.seedDeployment(async ({ checkInTestUnit }) => {
    for (const callsign of ['Florian 1', 'Florian 2', 'Florian 3']) await checkInTestUnit({ callsign });
  });
  const [{ text: originalText }] = await app.executeRawSql('SELECT text FROM log_entries WHERE seq = 3');
  await app.executeRawSql('UPDATE log_entries SET text = ? WHERE seq = 3', ['Altered']);
  await app.openUnlocked();

  await expect(page.getByText('Tampering detected at entry 3')).toBeVisible();
  await page.getByRole('button', { name: 'Details' }).click();
  const tamperRecord = page.getByTestId('activity-tamper_detected');
  await expect(tamperRecord).toContainText('tamper_detected');
  await expect(tamperRecord).toContainText('Entry 3');
  await expect(page.getByTestId('integrity-result')).toContainText('Broken at entry 3');

  await app.executeRawSql('UPDATE log_entries SET text = ? WHERE seq = 3', [originalText]);
  await page.getByRole('button', { name: 'Verify now' }).click();
  await expect(page.getByTestId('integrity-result')).toContainText('Intact');
  await expect(tamperRecord).toHaveCount(1);
});
