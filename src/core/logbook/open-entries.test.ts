import { expect, test } from 'vitest';
import { announceUnits, fileSituationReport, runInCommandScope } from '../../../test/support/commands';
import { mergeEntries, setUpSpareDevice } from '../../../test/support/diverged-devices';
import { createTestDeployment } from '../../../test/support/test-context';
import { summarizeEntry } from '../../i18n/format-entry-version';
import { anonymiseDeployment } from '../anonymisation/anonymise-deployment';
import { createCommandExecutor } from '../commands/execute-command';
import { findHandoverNote } from '../handover/find-handover-note';
import { reindexLog } from '../hash-chain/rebuild-rows';
import { createProfile } from '../profiles/profile-commands';
import { getEntryDetails, getLogEntry, listLogEntries } from './entry-queries';
import { listOpenEntries } from './open-entry-queries';

/** Entry 2 is open. */
async function createScenario() {
  const { context, deploymentId } = await createTestDeployment();
  const executeCommand = createCommandExecutor(context, deploymentId);
  await executeCommand('addLogEntry', { subject: 'Order diesel', control_mark: 'Open' });
  const listOpenSeqs = async () =>
    (await listOpenEntries(context.database, deploymentId, { limit: 40 })).items.map(({ seq }) => seq);
  async function expectOpenSeqs(expectedSeqs) {
    expect(await listOpenSeqs()).toEqual(expectedSeqs);
    await context.runTransaction([], (transaction) => reindexLog(transaction, deploymentId));
    expect(await listOpenSeqs()).toEqual(expectedSeqs);
  }
  return { context, deploymentId, executeCommand, expectOpenSeqs };
}

test('an entry stays open until Done appends a linked entry, and can be reopened', async () => {
  const { context, deploymentId, executeCommand, expectOpenSeqs } = await createScenario();
  await executeCommand('addLogEntry', { text: 'Toiletten', control_mark: ' OFFEN!' });
  await executeCommand('addLogEntry', { text: 'Road', control_mark: 'Not open' });
  await expectOpenSeqs([2, 3]);

  for (const [seq, expectedSeqs] of [
    [2, [5]],
    [2, []],
    [4, []],
  ])
    expect((await executeCommand('resolveEntry', { seq })).seqs).toEqual(expectedSeqs);
  await expectOpenSeqs([3]);
  expect(await getEntryDetails(context.database, deploymentId, 2)).toMatchObject({
    entry: { item_state: 'done' },
    resolutionSeq: 5,
  });
  expect(await getEntryDetails(context.database, deploymentId, 5)).toMatchObject({
    entry: { subject: 'No. 2 done', text: 'Order diesel' },
    resolvedSeq: 2,
  });

  await executeCommand('reopenEntry', { seq: 2 });
  await expectOpenSeqs([2, 3]);
});

test('the latest version decides: it keeps the position and the resolution, and can change the mark', async () => {
  const { executeCommand, expectOpenSeqs } = await createScenario();
  const correctEntry = (original_seq, control_mark) =>
    executeCommand('correctLogEntry', { original_seq, text: 'Corrected', control_mark });
  await executeCommand('addLogEntry', { text: 'Order water' });
  await correctEntry(3, 'Open');
  await correctEntry(2, 'Open');
  await expectOpenSeqs([5, 4]);
  await executeCommand('resolveEntry', { seq: 2 });
  await correctEntry(2, 'Open');
  await correctEntry(3, 'Noted');
  await expectOpenSeqs([]);
  await executeCommand('reopenEntry', { seq: 5 });
  await expectOpenSeqs([7]);
});

test('corrections that all reference the original, as in 0.2.0, are versions of one item', async () => {
  const { context, deploymentId, expectOpenSeqs } = await createScenario();
  const { id: corrects_id } = await getLogEntry(context.database, deploymentId, 2);
  for (const [control_mark, expectedSeqs] of [
    ['Open', [3]],
    ['Offen', [4]],
    ['Erledigt', []],
  ]) {
    const event = { type: 'entry_corrected', changes: [] };
    await runInCommandScope(context, deploymentId, ({ appendLogEntry }) =>
      appendLogEntry({ kind: 'correction', subject: '', text: 'Diesel', control_mark, corrects_id, event }),
    );
    await context.database
      .withoutPlugins()
      .updateTable('log_entries')
      .set({ event: null })
      .where('seq', '>', 1)
      .execute();
    await expectOpenSeqs(expectedSeqs);
  }
});

test('a situation report lists open entries and announced units, and repeats the free capacity', async () => {
  const { context, deploymentId, executeCommand } = await createScenario();
  await announceUnits(context, deploymentId, [
    { org: 'THW', callsign: 'Heros 1' },
    { org: 'FF', callsign: 'Florian 2', expected_at: '2025-03-14T14:00:00+01:00' },
  ]);
  const location = { text: 'Free capacity: – 20 vehicles', base_lines: [] };
  const firstReport = await fileSituationReport(context, deploymentId, { edits: { location } });
  expect(firstReport.text).toContain(
    'Announced units: 2 (Florian 2 at 141400MAR25; Heros 1)\nOpen entries: 1 (No. 2 Order diesel)',
  );

  await executeCommand('resolveEntry', { seq: 2 });
  const { text } = await fileSituationReport(context, deploymentId, {});
  expect(text).toContain('Free capacity: 20 vehicles\n');
  expect(text).toContain('Open entries: 0\n');
});

test('anonymisation reaches the quotations of an open entry, a handover note and a rename', async () => {
  const { context, deploymentId, executeCommand } = await createScenario();
  await executeCommand('addLogEntry', {
    text: 'Call Mara Lenz on 0171 5550123',
    flagged_names: ['Mara Lenz'],
    control_mark: 'Open',
  });
  await executeCommand('fileSituationReport', {});
  await executeCommand('resolveEntry', { seq: 3 });
  const { id: writer_id } = await createProfile(context, { name: 'Kim Sample' });
  const note = 'Generator needs oil.\nAsk 0171 5550999';
  await executeCommand('handOverShift', { writer_id, note });
  await executeCommand('updateWriter', { writer_id, name: 'Kim Renamed' });
  expect(await findHandoverNote(context.database, deploymentId)).toBe(note);

  await executeCommand('archiveDeployment', {});
  await anonymiseDeployment(context, deploymentId, {});
  const { items } = await listLogEntries(context.database, deploymentId);
  expect(items.map(({ text }) => text).join()).not.toMatch(/Lenz|5550|Kim/);
});

test('a summary ends before a phone number that it would cut', () => {
  const text = `${'Pump '.repeat(14)}0171 555 0123 is the number`;
  expect(summarizeEntry({ subject: '', text })).toBe(`${'Pump '.repeat(14)}…`);
});

test('a merge applies Done and Reopen, for common and for copied entries', async () => {
  const addOpenEntry = async ({ context, deploymentId }, subject) =>
    (await createCommandExecutor(context, deploymentId)('addLogEntry', { subject, control_mark: 'Open' }))
      .seqs[0];
  const seqs = [];
  const { first, spare, deploymentId } = await setUpSpareDevice(async (device) =>
    seqs.push(await addOpenEntry(device, 'Diesel')),
  );
  for (const subject of ['Water', 'Toilets']) seqs.push(await addOpenEntry(first, subject));
  const executeCommand = createCommandExecutor(first.context, deploymentId);
  for (const seq of seqs) await executeCommand('resolveEntry', { seq });
  await executeCommand('reopenEntry', { seq: seqs[2] });
  await addOpenEntry(spare, 'Beds');

  await mergeEntries(first, spare);
  const { items } = await listOpenEntries(spare.context.database, deploymentId, { limit: 40 });
  expect(items.map(({ subject }) => subject)).toEqual(['Beds', 'Toilets']);
});
