import { expect, test } from 'vitest';
import {
  addLogEntry,
  archiveDeployment,
  correctLogEntry,
  updateDeployment,
} from '../../../test/support/commands';
import { exportFile } from '../../../test/support/export-files';
import { readPdfPages } from '../../../test/support/read-pdf';
import { createTestDeployment, executeRawSql } from '../../../test/support/test-context';

test('the logbook PDF holds every entry and every hash @req:logbook-pdf @req:integrity-page', async () => {
  const environment = await createTestDeployment({ language: 'de' });
  const { context, ports, deploymentId, clock, checkInTestUnit } = environment;
  const longTextWords = Array.from({ length: 1000 }, (_, index) => `Wort${10_000 + index}`);
  const texts = [
    'Größe der Überflutung: äußerst groß',
    'Zażółć gęślą jaźń, Łódź',
    'İğneada’da şiddetli yağış, ılık çöküş',
    '<script>alert(1)</script> <b>&amp;</b> </table>',
    ...Array.from({ length: 60 }, (_, index) => `Meldung ${index} erhalten`),
  ];
  await updateDeployment(context, deploymentId, { name: 'Powódź Повінь', is_exercise: true });
  await checkInTestUnit();
  await addLogEntry(context, deploymentId, { text: `${longTextWords.join(' ')}.` });
  for (const text of texts) await addLogEntry(context, deploymentId, { text });
  clock.advanceMinutes(30);
  await correctLogEntry(context, deploymentId, 5, {
    subject: 'Pegel',
    sender: 'Leitstelle',
    occurred_at: '2025-03-14T12:10:00+01:00',
  });
  const { master_hash } = await archiveDeployment(context, deploymentId);

  const file = await exportFile(environment, 'logbook_pdf', { language: 'de' });

  const pages = await readPdfPages(file.bytes);
  const text = pages.map((page) => page.text).join(' ');
  const entries = await executeRawSql(
    ports,
    'SELECT subject, hash, length(text) AS text_length FROM log_entries',
  );
  expect(entries.map(({ text_length }) => text_length)).toContain(10_000);
  const expectedTexts = [
    ...texts,
    ...longTextWords,
    ...entries.flatMap(({ subject, hash }) => [subject, hash]),
    'Korrigiert Nr. 5',
    'Korrigiert durch Nr. 69',
    'Nachtrag, erfasst 12:30',
    'Von Leitstelle',
    'Gesamt 1 0/1/8/9 4,50',
    'Bestanden',
    'Alex Example Leader 71 1 71',
    'Unterschrift Tagebuchführung',
  ];
  expect(expectedTexts.filter((expectedText) => !text.includes(expectedText))).toEqual([]);
  expect(file.name).toBe('Powódź-Повінь_2025-03-14_1230_Einsatztagebuch.pdf');
  for (const [index, page] of pages.entries()) {
    expect(page).toMatchObject({ width: 595, height: 842 });
    for (const stamp of [`Seite ${index + 1} / ${pages.length}`, master_hash, 'ÜBUNG', 'Powódź Повінь']) {
      expect(page.text).toContain(stamp);
    }
  }
});

test('the PDF of a tampered log reports the chain break on page 1 and still holds the later entries @req:tamper-detection @req:integrity-page', async () => {
  const environment = await createTestDeployment();
  const { context, ports, deploymentId } = environment;
  for (const text of ['Before', 'Original', 'After the break'])
    await addLogEntry(context, deploymentId, { text });
  await executeRawSql(ports, "UPDATE log_entries SET text = 'Altered' WHERE seq = 3");

  const pages = await readPdfPages((await exportFile(environment, 'logbook_pdf')).bytes);

  expect(pages[0].text).toContain('Hash chain broken at entry no. 3 The content of the entry was changed.');
  expect(pages[0].text).toContain('Altered Hash chain broken here');
  expect(pages[0].text).toContain('After the break');
  expect(pages[1].text).toContain('Chain verification Failed');
  expect(pages[1].text).toContain('HASH CHAIN BROKEN AT ENTRY NO. 3');
});
