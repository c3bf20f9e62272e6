import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { addLogEntry, createDeployment, updateUnit } from '../../../test/support/commands';
import { readPdfPages } from '../../../test/support/read-pdf';
import { createTestDeployment } from '../../../test/support/test-context';
import { listActivityRecords } from '../../core/activity/activity-records';
import { runExport } from '../../core/exports/run-export';
import { searchPersonalData } from '../../core/personal-data/search-personal-data';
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

async function exportPersonalData(context, name, format) {
  const result = await searchPersonalData(context.database, name);
  return runExport(context, createPersonalDataJob(result, format, 'en'));
}

test('"MÜLLER" finds "Müller" and "Mueller" in all deployments @req:personal-data-export', async () => {
  const { context } = await createTwoDeployments();

  expect((await searchPersonalData(context.database, ' MÜLLER ')).deployments).toMatchObject([
    { name: 'Storm', records: [{ seq: 2, roles: ['mentioned'] }] },
    {
      name: 'Flood',
      records: [
        { seq: 2, roles: ['contact'] },
        { seq: 3, fields: [{ field: 'contact_phone', value: '0171 1111111' }] },
      ],
    },
  ]);
  expect(await searchPersonalData(context.database, 'example, alex')).toMatchObject({
    profiles: [{ name: 'Alex Example' }],
  });
  await expect(searchPersonalData(context.database, '%')).rejects.toMatchObject({
    fields: { name: { code: 'value_invalid' } },
  });
});

test('both exports hide other people, and no record holds the name @req:personal-data-export', async () => {
  const { context } = await createTwoDeployments();
  const jsonFile = await exportPersonalData(context, 'müller', 'json');
  const pdfFile = await exportPersonalData(context, 'müller', 'pdf');

  for (const text of [
    readFileSync(jsonFile.uri, 'utf8'),
    (await readPdfPages(readFileSync(pdfFile.uri))).map((pdfPage) => pdfPage.text).join(' '),
  ]) {
    expect(text).toContain('Anna Müller');
    expect(text).toContain('0171 1111111');
    expect(text).toContain('Mueller met [anonymised]');
    expect(text).not.toMatch(/Kemal|Aydin|0172 2222222|Alex/);
  }
  const records = await listActivityRecords(context.database, ['export']);
  expect(records).toHaveLength(2);
  expect(JSON.stringify([records, jsonFile.name, pdfFile.name])).not.toMatch(/ller|anna/i);
});

test("an ambiguous name exports nobody's contact details", async () => {
  const { context, checkInTestUnit } = await createTwoDeployments();
  await checkInTestUnit({ contact_name: 'Bernd Müller', contact_phone: '0173 3333333' });
  const readExport = async (name) =>
    readFileSync((await exportPersonalData(context, name, 'json')).uri, 'utf8');

  expect((await searchPersonalData(context.database, 'Müller')).matchingNames).toEqual([
    'Anna Müller',
    'Bernd Müller',
  ]);
  expect(await readExport('Müller')).not.toMatch(/Anna|Bernd|0171 1111111|0173 3333333/);
  const exactExport = await readExport('Bernd Müller');
  expect(exactExport).toContain('0173 3333333');
  expect(exactExport).not.toMatch(/Anna|0171 1111111/);
});
