import { describe, expect, test } from 'vitest';
import {
  addLogEntry,
  archiveDeployment,
  correctLogEntry,
  createDeployment,
  fileSituationReport,
  handOverShift,
} from '../../../test/support/commands';
import { createTestDeployment, START_TIME } from '../../../test/support/test-context';
import { createEntryFormValues } from '../../domain/logbook/entry-form-values';
import { suggestNames } from '../../domain/logbook/flagged-names';
import { formatBackdatingNote, formatWriter, listCorrectionNotes } from '../../i18n/format-entry';
import { formatCorrectionSubject, formatLatestVersion } from '../../i18n/format-entry-version';
import { anonymiseDeployment } from '../anonymisation/anonymise-deployment';
import { createProfile } from '../profiles/profile-commands';
import { getUnit } from '../units/get-unit';
import { getEntryDetails, getLogEntry, listLogEntries } from './entry-queries';
import { listEntryWriters } from './list-entry-writers';

async function createLogbook() {
  const environment = await createTestDeployment();
  const { context, deploymentId } = environment;
  return {
    ...environment,
    addEntry: (input) => addLogEntry(context, deploymentId, input),
    getEntry: (seq) => getLogEntry(context.database, deploymentId, seq),
    listSeqs: async (filter) =>
      (await listLogEntries(context.database, deploymentId, filter)).items.map(({ seq }) => seq),
  };
}

describe('addLogEntry', () => {
  test('@req:manual-entries stores the control fields, the flagged names and the writer', async () => {
    const { addEntry, getEntry } = await createLogbook();
    const fields = {
      subject: 'Fuel',
      text: 'Mara Test brings 200 l',
      sender: 'HQ',
      recipient: 'BR 1',
      medium: 'Radio',
      control_mark: 'Done',
    };
    const { seq } = await addEntry({ ...fields, flagged_names: [' Mara Test', 'Mara Test', ''] });

    const entry = await getEntry(seq);
    expect(entry).toMatchObject({
      ...fields,
      kind: 'manual',
      flagged_names: ['Mara Test'],
      occurred_at: START_TIME,
    });
    expect(formatWriter(entry, 'en')).toBe('Alex Example (Leader)');
    expect(formatBackdatingNote(entry, 'en')).toBeNull();
  });

  test.each([
    ['2025-03-14T11:30:00+01:00', 'Nachtrag, erfasst 12:00'],
    ['2025-03-13T23:50:00+01:00', 'Nachtrag, erfasst 14.03.2025 12:00'],
  ])('an entry backdated to %s keeps both times', async (occurred_at, expectedNote) => {
    const { addEntry, getEntry } = await createLogbook();
    const entry = await getEntry((await addEntry({ text: 'Road closed', occurred_at })).seq);
    expect([entry.occurred_at, formatBackdatingNote(entry, 'de')]).toEqual([occurred_at, expectedNote]);
  });

  test.each([
    [{ subject: ' ', text: '\n' }, 'subject', 'value_required'],
    [{ text: 'x'.repeat(10_001) }, 'text', 'text_too_long'],
    [{ text: 'Later', occurred_at: '2025-03-14T12:30:00+01:00' }, 'occurred_at', 'time_in_future'],
  ])('refuses invalid input and names its field (%#)', async (input, path, code) => {
    const { addEntry, listSeqs } = await createLogbook();
    await expect(addEntry(input)).rejects.toMatchObject({ fields: { [path]: { code } } });
    expect(await listSeqs()).toEqual([1]);
  });
});

describe('correctLogEntry', () => {
  test('@req:corrections links both ways and changes neither the original nor its unit', async () => {
    const { context, deploymentId, checkInTestUnit, getEntry } = await createLogbook();
    const unit = await checkInTestUnit();
    const original = await getEntry(2);
    for (const originalSeq of [2, 2, 3])
      await correctLogEntry(context, deploymentId, originalSeq, { text: 'Crew is 7' });

    expect(await getEntry(2)).toEqual({ ...original, corrected_by_seqs: [3] });
    expect(listCorrectionNotes(await getEntry(3), 'en').map(({ text }) => text)).toEqual([
      'Corrects no. 2',
      'Corrected by no. 4',
    ]);
    expect(await getUnit(context.database, deploymentId, unit.id)).toEqual(unit);
    await expect(correctLogEntry(context, deploymentId, 99, { text: 'x' })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('keeps the time of the latest version, and refuses a correction of an outdated one', async () => {
    const { context, deploymentId, clock, addEntry } = await createLogbook();
    const correctEntry = (input, options) => correctLogEntry(context, deploymentId, 2, input, options);
    await addEntry({ text: '20 sandbags' });
    clock.advanceMinutes(33);
    expect((await correctEntry({ text: '200 sandbags' }, { base_seq: 2 })).occurred_at).toBe(START_TIME);
    await expect(correctEntry({ text: '20 big bags' }, { base_seq: 2 })).rejects.toMatchObject({
      code: 'entry_already_corrected',
      parameters: { seq: 3 },
    });
    const occurred_at = '2025-03-14T12:10:00+01:00';
    await correctEntry({ text: '200 sandbags', occurred_at });
    await correctEntry({ text: '200 big bags' });
    for (const seq of [2, 4, 5]) {
      expect(await getEntryDetails(context.database, deploymentId, seq)).toMatchObject({
        original: { seq: 2 },
        latest: { seq: 5, text: '200 big bags', occurred_at },
      });
    }
  });

  test('every version of a situation report shares the corrected text, with a note', async () => {
    const { context, deploymentId, getEntry } = await createLogbook();
    await fileSituationReport(context, deploymentId, {
      edits: { events: { text: 'Road OPEN', base_lines: [] } },
    });
    for (const [seq, language] of [
      [2, 'de'],
      [3, 'en'],
    ]) {
      const latest = await getEntry(seq);
      const { subject, text } = createEntryFormValues(formatCorrectionSubject(latest, language), latest);
      await correctLogEntry(context, deploymentId, seq, { subject, text: text.replace('OPEN', 'CLOSED') });
    }
    expect((await getEntry(4)).subject).toBe('Correction of no. 3: Situation report no. 1');
    for (const seq of [2, 3, 4]) {
      expect(formatLatestVersion(await getEntryDetails(context.database, deploymentId, seq), 'en')).toMatch(
        /^CORRECTED VERSION of 2025-03-14 12:00\nSituation report no\. 1\n\n1\. Report\n.*Road CLOSED/s,
      );
    }
  });
});

describe('listLogEntries', () => {
  test('pages newest first with no gap or repetition while entries are added', async () => {
    const { context, deploymentId, addEntry } = await createLogbook();
    for (let index = 0; index < 79; index++) await addEntry({ text: `Message ${index}` });
    const seqs = [];
    let cursor = null;
    do {
      const page = await listLogEntries(context.database, deploymentId, {}, cursor);
      seqs.push(...page.items.map(({ seq }) => seq));
      cursor = page.nextCursor;
      await addEntry({ text: 'Added meanwhile' });
    } while (cursor !== null);
    expect(seqs).toEqual(Array.from({ length: 80 }, (_, index) => 80 - index));
  });

  test('combines the search with the filters by kind and writer, within one deployment', async () => {
    const { context, deploymentId, addEntry, listSeqs } = await createLogbook();
    await addEntry({ subject: 'Brücke gesperrt', sender: 'Leitstelle' });
    await handOverShift(context, (await createProfile(context, { name: 'Kim Sample' })).id);
    await addEntry({ text: 'BRUECKE frei, Tank 5%' });
    await correctLogEntry(context, deploymentId, 2, { text: 'Andere Brücke' });
    await addLogEntry(context, (await createDeployment(context, { name: 'Other' })).id, {
      text: 'Tank leer',
    });

    expect(await listSeqs({ searchText: 'brücke' })).toEqual([5, 4, 2]);
    expect(await listSeqs({ searchText: ' leitstelle  bruecke ' })).toEqual([2]);
    expect(await listSeqs({ searchText: 'brucke' })).toEqual([5, 4, 2]);
    expect(await listSeqs({ searchText: 'kim tank' })).toEqual([4]);
    expect(await listSeqs({ searchText: '%' })).toEqual([4]);
    expect(await listSeqs({ searchText: 'tank' })).toEqual([4]);
    expect(await listSeqs({ searchText: 'Nr. 2' })).toEqual([2]);
    expect(await listSeqs({ kind: 'manual' })).toEqual([4, 2]);
    expect(await listSeqs({ writerNumber: 2 })).toEqual([5, 4]);
    expect(await listSeqs({ searchText: 'brücke', kind: 'manual', writerNumber: 2 })).toEqual([4]);
  });
});

test('an anonymised log shows writers by number and role, and the placeholder only for a correspondent that it had', async () => {
  const { context, deploymentId, addEntry, getEntry } = await createLogbook();
  await addEntry({ text: 'Call back', sender: 'Mara Test' });
  await handOverShift(context, (await createProfile(context, { name: 'Kim Sample' })).id);
  await archiveDeployment(context, deploymentId, {});
  await anonymiseDeployment(context, deploymentId, {});

  const writers = await listEntryWriters(context.database, deploymentId);
  expect(writers.map((writer) => formatWriter(writer, 'en'))).toEqual(['Writer 1 (Leader)', 'Writer 2']);
  expect(await getEntry(1)).toMatchObject({ sender: null, recipient: null });
  expect(await getEntry(2)).toMatchObject({ sender: '[anonymised]', recipient: null });
  expect((await getEntry(3)).text).not.toMatch(/Alex|Example|Kim|Sample/);
  const searchRows = await context.database.selectFrom('log_search').select('search_text').execute();
  expect(JSON.stringify(searchRows)).not.toMatch(/alex|kim|mara/);
});

test.each([
  ['Call from Mara Test about fuel', [], ['Mara Test']],
  [
    'Zugführer Tom Berg meldet, Frau Dr. Öztürk-Meyer kommt. Die Brücke ist frei.',
    [],
    ['Öztürk-Meyer', 'Tom Berg'],
  ],
  ["Sean O'Brien and Mara Test left", ['mara test'], ["Sean O'Brien"]],
])('suggests the names in %j', (text, flaggedNames, expected) => {
  expect(suggestNames(text, flaggedNames)).toEqual(expected);
});
