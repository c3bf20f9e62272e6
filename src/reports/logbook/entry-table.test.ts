import { expect, test } from 'vitest';
import { exportFile } from '../../../test/support/export-files';
import { readPdfPages } from '../../../test/support/read-pdf';
import { createUnitScenario } from '../../../test/support/unit-scenario';

test('a printed entry points to the later entry that corrects or reverts it @req:corrections', async () => {
  const scenario = await createUnitScenario();
  const unit_ids = await scenario.checkInTestUnits(1);
  scenario.setTime('13:00');
  const { seqs } = await scenario.executeCommand('checkOutUnits', { unit_ids });
  await scenario.executeCommand('revertEntries', { seqs });
  await scenario.executeCommand('correctFacts', {
    facts: [{ unit_id: unit_ids[0], seq: 2, attribute: 'arrival' }],
    strength: { leaders: 0, subleaders: 1, crew: 2 },
  });

  const pages = await readPdfPages((await exportFile(scenario, 'logbook_pdf')).bytes);

  expect(
    pages
      .map(({ text }) => text)
      .join(' ')
      .match(/Check-in:|Checkout:|Corrected by no\. \d|Undo in no\. \d/g),
  ).toEqual(['Check-in:', 'Corrected by no. 5', 'Checkout:', 'Undo in no. 4', 'Checkout:']);
});
