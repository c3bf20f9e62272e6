import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { addLogEntry, createDeployment, createTask, updateUnit } from '../../../test/support/commands';
import { readPdfText } from '../../../test/support/read-pdf';
import { createTestDeployment } from '../../../test/support/test-context';
import { listActivityRecords } from '../../core/activity/activity-records';
import { runExport } from '../../core/exports/run-export';
import { collectRecords } from '../../core/personal-data/collect-records';
import { searchPersonalData } from '../../core/personal-data/search-personal-data';
import {
  applyReview,
  EMPTY_REVIEW,
  listRecordWords,
  setInclusion,
  toggleRecordWord,
} from '../../domain/personal-data/record-review';
import { createPersonalDataJob } from './personal-data-exports';

async function createTwoDeployments() {
  const environment = await createTestDeployment();
  const { context, deploymentId, clock, checkInTestUnit } = environment;
  const unit = await checkInTestUnit({ contact_name: 'Anna Müller', notes: 'Relieved by Kemal Aydin' });
  await updateUnit(context, deploymentId, unit.id, { contact_phone: '0171 1111111' });
  await checkInTestUnit({ contact_name: 'Kemal Aydin', contact_phone: '0172 2222222' });
  clock.advanceMinutes(60);
  const { id } = await createDeployment(context, { name: 'Storm' });
  await addLogEntry(context, id, { text: 'Mueller met Aydin (0172 2222222) in the Müllerstraße' });
  await addLogEntry(context, id, { text: 'Müllerstraße is closed' });
  return environment;
}

/** Ticks the proposed spellings and `additionalSpellings`. */
async function collectCandidates({ database }, name, additionalSpellings = []) {
  const result = await searchPersonalData(database, name);
  const spellings = result.spellings.filter(
    ({ text, isProposed }) => isProposed || additionalSpellings.includes(text),
  );
  return collectRecords(
    database,
    result,
    spellings.map(({ key }) => key),
  );
}

function includeAllRecords(candidates) {
  return setInclusion(EMPTY_REVIEW, candidates.records, true);
}

/** The exported texts, with `_` for the placeholder. */
async function getExportedText(candidates, review = includeAllRecords(candidates)) {
  const { deployments } = await applyReview(candidates, review);
  return deployments
    .flatMap(({ records }) => records)
    .flatMap(({ subject, text, fields }) => [subject, text, ...fields.map(({ value }) => value)])
    .join('\n')
    .replaceAll('[anonymised]', '_');
}

function toggleWords(record, review, texts) {
  return listRecordWords(record, review)
    .flat()
    .filter(({ text }) => texts.includes(text))
    .reduce(toggleRecordWord, review);
}

test('"MÜLLER" finds "Müller" and "Mueller" in all deployments @req:personal-data-export', async () => {
  const { context } = await createTwoDeployments();
  const candidates = await collectCandidates(context, ' MÜLLER ', ['Anna Müller']);

  expect((await applyReview(candidates, includeAllRecords(candidates))).deployments).toMatchObject([
    { name: 'Storm', records: [{ seq: 2, roles: ['mentioned'] }] },
    {
      name: 'Flood',
      records: [
        { seq: 2, roles: ['contact'] },
        { seq: 3, fields: [{ field: 'contact_phone', value: '0171 1111111' }] },
      ],
    },
  ]);
  await expect(searchPersonalData(context.database, '%')).rejects.toMatchObject({
    fields: { name: { code: 'value_invalid' } },
  });
});

test('both exports hide other people, and no record holds the name @req:personal-data-export', async () => {
  const { context } = await createTwoDeployments();
  const candidates = await collectCandidates(context, 'anna müller', ['Mueller']);
  const exportFile = (format) =>
    runExport(context, createPersonalDataJob(candidates, includeAllRecords(candidates), format, 'en'));
  const jsonFile = await exportFile('json');
  const pdfFile = await exportFile('pdf');

  for (const text of [readFileSync(jsonFile.uri, 'utf8'), await readPdfText(readFileSync(pdfFile.uri))]) {
    expect(text).toContain('Anna Müller');
    expect(text).toContain('0171 1111111');
    expect(text).toContain('Mueller met [anonymised]');
    expect(text).not.toMatch(/Kemal|Aydin|0172 2222222|Alex/);
  }
  const records = await listActivityRecords(context.database, ['export']);
  expect(records).toHaveLength(2);
  expect(JSON.stringify([records, jsonFile.name, pdfFile.name])).not.toMatch(/ller|anna/i);
});

test("a writer's entries are listed without their text and need no review", async () => {
  const { context } = await createTwoDeployments();
  const candidates = await collectCandidates(context, 'example, alex');
  expect(await applyReview(candidates, EMPTY_REVIEW)).toMatchObject({
    profiles: [{ name: 'Alex Example' }],
    omitted_record_count: 0,
  });
  expect((await getExportedText(candidates)).split('\n').filter(Boolean)).toEqual(
    Array(7).fill('Alex Example'),
  );
});

test('a contact field with two persons gives only the own name, and the number that the user reveals', async () => {
  const { context, checkInTestUnit } = await createTestDeployment();
  await checkInTestUnit({
    contact_name: 'Eva Lang / Karl Roth',
    contact_phone: '0171 1111111 / 0172 2222222',
  });
  const candidates = await collectCandidates(context, 'Eva Lang');

  expect(await getExportedText(candidates, EMPTY_REVIEW)).toBe('');
  expect(await getExportedText(candidates)).toContain('Eva Lang / _ _\n_ _ _ _ _');
  const review = toggleWords(candidates.records[0], includeAllRecords(candidates), ['0171', '1111111']);
  expect(await getExportedText(candidates, review)).toContain('Eva Lang / _ _\n0171 1111111 _ _ _');
});

test('a longer name and two adjacent names are offered, and are not the person', async () => {
  const { context, deploymentId, checkInTestUnit } = await createTestDeployment();
  await checkInTestUnit({ contact_name: 'Hans-Peter Meier', contact_phone: '0171 1111111' });
  for (const text of [
    'Anna-Lena Müller is pregnant and collapsed',
    'Anna Schmidt, Peter Müller',
    'Hans Peter Meier left',
  ])
    await addLogEntry(context, deploymentId, { text });

  for (const name of ['Peter Meier', 'Anna Müller'])
    expect((await collectCandidates(context, name)).records).toEqual([]);
  expect((await searchPersonalData(context.database, 'Anna Müller')).spellings).toMatchObject([
    { text: 'Anna-Lena Müller', isFullMatch: true, entryCount: 1 },
    { text: 'Anna Schmidt', isFullMatch: false },
    { text: 'Peter Müller', isFullMatch: false },
  ]);
});

test('a typed text is exported only after its review, without other people and tapped words', async () => {
  const { context, deploymentId, checkInTestUnit } = await createTestDeployment();
  await checkInTestUnit({ callsign: 'Bagger Schneider', contact_name: 'Heinz Schneider' });
  await addLogEntry(context, deploymentId, {
    subject: 'Call',
    sender: 'Eva Lang',
    text: 'Bagger Schneider: Herr Schneider is drunk, Schneider hit Okonkwo',
  });
  const candidates = await collectCandidates(context, 'Eva Lang');

  expect(await applyReview(candidates, EMPTY_REVIEW)).toMatchObject({
    deployments: [],
    omitted_record_count: 1,
  });
  const review = toggleWords(candidates.records[0], includeAllRecords(candidates), ['Okonkwo']);
  expect(await getExportedText(candidates, review)).toBe(
    'Call\nBagger Schneider: _ _ is drunk, _ hit _\nEva Lang',
  );
  expect(await getExportedText(candidates, setInclusion(review, candidates.records, false))).toBe('');
});

test("a title and a country code do not hide the person's own data", async () => {
  const { context, deploymentId, checkInTestUnit } = await createTestDeployment();
  await checkInTestUnit({ contact_name: 'Sabine Koch', contact_phone: '0171 1111111' });
  await checkInTestUnit({ contact_name: 'Dr. Sabine Koch', contact_phone: '0228 333333' });
  await addLogEntry(context, deploymentId, {
    subject: 'Call',
    text: 'Call +49 171 1111111, not +49 172 2222222',
  });
  await createTask(context, deploymentId, {
    title: 'Pump',
    reporting_contact: 'Koch, Sabine',
    radio_channel: 'via Sabine Koch',
  });
  const candidates = await collectCandidates(context, 'Sabine Koch');

  expect(await getExportedText(candidates, EMPTY_REVIEW)).toMatch(
    /Sabine Koch\n0171 1111111[^]*Dr. Sabine Koch\n0228 333333/,
  );
  expect(await getExportedText(candidates)).toMatch(
    /Call \+49 171 1111111, not _ _ _[^]*via Sabine Koch\nKoch, Sabine/,
  );
});

test.each([
  { contact_name: 'Eva Lang / Zugführer 0172 2222222' },
  { contact_name: 'Eva Lang', contact_phone: '0172 2222222 (karl)' },
  { contact_name: 'Eva Lang i.V. Karl Roth', contact_phone: '0172 2222222' },
  { contact_name: 'Eva Lang o. Karl Roth', contact_phone: '0172 2222222' },
])('the contact %j is found, and not exported before its review', async (contact) => {
  const { context, checkInTestUnit } = await createTestDeployment();
  await checkInTestUnit(contact);
  expect(await applyReview(await collectCandidates(context, 'Eva Lang'), EMPTY_REVIEW)).toMatchObject({
    deployments: [],
    omitted_record_count: 1,
  });
});
