import { createDecipheriv } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import {
  addLogEntry,
  announceUnits,
  archiveDeployment,
  cancelTask,
  correctLogEntry,
  createTask,
  fileSituationReport,
  handOverShift,
  runInCommandScope,
  saveMealPlan,
  updateDeployment,
  updateUnit,
  voidUnit,
} from '../../../test/support/commands';
import { exportFile, exportLog } from '../../../test/support/export-files';
import { readPdfPages } from '../../../test/support/read-pdf';
import {
  createTestDeployment,
  createTestPorts,
  executeRawSql,
  TEST_CREDENTIALS,
} from '../../../test/support/test-context';
import { FREE_TEXT_FIELDS } from '../../domain/log/logged-fields';
import { verifyLogFile } from '../../reports/json/verify-log-file';
import { listActivityRecords } from '../activity/activity-records';
import { TABLE_BY_ENTITY_TYPE } from '../database/entity-rows';
import { getDeployment } from '../deployments/deployment-queries';
import { saveDraft } from '../drafts/drafts';
import { verifyChain } from '../hash-chain/verify-chain';
import { createProfile } from '../profiles/profile-commands';
import { getUnit } from '../units/get-unit';
import { anonymiseDeployment } from './anonymise-deployment';
import { LOG_CATALOGS } from './log-templates';
import { runPendingVacuum } from './pending-vacuum';
import { countTerm, previewAnonymisation } from './preview-anonymisation';

const NAME = 'Marabel Quöll';
const PERSONAL_PATTERN = /marabel|qu(ö|oe)ll|1234.?5678|example\.org/i;

const fillFields = (fields) => Object.fromEntries(fields.split(' ').map((field) => [field, NAME]));

/** Every byte of every page, free ones included: AES-256-CBC, with the IV at the start of the 80 reserved bytes. */
function decryptDatabase(fileBytes) {
  const pages = [];
  for (let offset = 0; offset < fileBytes.length; offset += 4096) {
    const page = fileBytes.subarray(offset, offset + 4096);
    const decipher = createDecipheriv(
      'aes-256-cbc',
      Buffer.from(TEST_CREDENTIALS.keyHex, 'hex'),
      page.subarray(4016, 4032),
    );
    pages.push(decipher.setAutoPadding(false).update(page.subarray(offset === 0 ? 16 : 0, 4016)));
  }
  return Buffer.concat(pages);
}

function listFilesWithPersonalData(dataDirectory) {
  return readdirSync(dataDirectory, { recursive: true }).filter((fileName) => {
    const filePath = path.join(dataDirectory, fileName);
    if (!statSync(filePath).isFile()) return false;
    const bytes = fileName.endsWith('.db') ? decryptDatabase(readFileSync(filePath)) : readFileSync(filePath);
    // Hashes and ids are random and could contain the phone number's digits.
    return PERSONAL_PATTERN.test(fileName + bytes.toString().replace(/[0-9a-f-]{32,}/g, ''));
  });
}

async function writeNameToAllTextFields({ context, deploymentId, checkInTestUnit }) {
  await addLogEntry(context, deploymentId, { text: 'QUOELL (marabel@example.org) announces 0171/1234-5678' });
  await updateDeployment(context, deploymentId, fillFields('name incident_number address'));
  const unitFields = fillFields('org callsign home_station formation contact_name contact_phone notes');
  const unit = await checkInTestUnit({
    ...unitFields,
    ...fillFields('vehicle plate parking_area station_name'),
  });
  await announceUnits(context, deploymentId, [{ ...unitFields, vehicles: [fillFields('type plate')] }]);
  const task = await createTask(context, deploymentId, {
    ...fillFields('title description requester destination'),
    unit_ids: [unit.id],
  });
  await fileSituationReport(context, deploymentId, {
    ...fillFields('recipient medium'),
    edits: { events: { text: NAME, base_lines: [] } },
  });
  await cancelTask(context, deploymentId, task.id, { reason: NAME });
  await updateUnit(context, deploymentId, unit.id, { callsign: `${NAME} 2`, notes: `Call ${NAME}` });
  await voidUnit(context, deploymentId, (await checkInTestUnit()).id, { reason: NAME });
  await correctLogEntry(
    context,
    deploymentId,
    2,
    fillFields('subject text sender recipient medium control_mark'),
  );
  await saveMealPlan(context, deploymentId, {
    title: NAME,
    persons: 9,
    dishes: [{ dish_id: 'pea_stew', serving_count: 1 }],
    extra_items: [{ name: NAME, quantity: '2', display_unit: 'kg' }],
  });
  // Enough rows to split pages, which leaves copies of cells in their unused space.
  for (let index = 0; index < 150; index++) await checkInTestUnit({ contact_name: NAME });
  await saveDraft(context, { deploymentId, key: 'entry' }, { text: NAME });
  return unit;
}

/** Also covers the fields that no command above takes, and values in a nested `field_values`, as a fact has. */
function writeNameToAllTextColumns({ context, deploymentId }) {
  return runInCommandScope(context, deploymentId, async ({ transaction, appendLogEntry }) => {
    for (const [entity_type, table] of Object.entries(TABLE_BY_ENTITY_TYPE)) {
      const row = await transaction.selectFrom(table).selectAll().executeTakeFirstOrThrow();
      const field_values = fillFields(
        Object.keys(row)
          .filter((column) => FREE_TEXT_FIELDS.has(column))
          .join(' '),
      );
      await appendLogEntry({
        subject: NAME,
        text: NAME,
        writer: { id: 'station-1', name: NAME, role: NAME },
        event: {
          type: 'entry_added',
          changes: [{ entity_type, entity_id: row.id, field_values }],
          details: [{ field_values }],
        },
      });
    }
    await transaction
      .insertInto('live_backups')
      .values({
        deployment_id: deploymentId,
        station_id: '1',
        station_name: NAME,
        status: 'active',
        stream_id: '1',
        confirmed_seq: 0,
      })
      .execute();
  });
}

async function readExportText(environment, kind) {
  const { bytes, name } = await exportFile(environment, kind);
  if (kind.endsWith('_pdf')) return name + (await readPdfPages(bytes)).map(({ text }) => text).join(' ');
  return name + bytes.toString(kind.endsWith('_csv') ? 'utf16le' : 'utf8');
}

test('a name typed into every free-text field is removed from all files and exports @req:anonymisation', async () => {
  const environment = await createTestDeployment();
  const { context, deploymentId, dataDirectory, ports } = environment;
  const unit = await writeNameToAllTextFields(environment);
  await writeNameToAllTextColumns(environment);
  const { master_hash } = await archiveDeployment(context, deploymentId, {});
  await exportLog({ context, deploymentId });
  expect(listFilesWithPersonalData(dataDirectory)).toHaveLength(2);

  const result = await anonymiseDeployment(context, deploymentId);

  const logFile = await exportLog({ context, deploymentId });
  expect(listFilesWithPersonalData(dataDirectory)).toEqual([]);
  for (const kind of ['logbook_csv', 'units_csv', 'logbook_pdf', 'force_report_pdf']) {
    const text = await readExportText(environment, kind);
    expect(text).toContain('[anonymised]');
    expect(text).not.toMatch(PERSONAL_PATTERN);
  }
  expect(result).toMatchObject({
    chainBreak: null,
    earlierCopies: [{ type: 'export', detail: { kind: 'logbook_json' } }],
  });
  expect(await getDeployment(context.database, deploymentId)).toMatchObject({
    anonymised: true,
    master_hash,
  });
  expect(await getUnit(context.database, deploymentId, unit.id)).toMatchObject({
    contact_name: '[anonymised]',
    crew: 8,
  });
  expect(await listActivityRecords(context.database, ['anonymised'])).toHaveLength(1);

  const listFailures = (file) =>
    verifyLogFile(file, ports.cryptoProvider.computeSha256, master_hash).failures;
  expect(listFailures(logFile)).toEqual([]);
  const alterations = [
    (content) => (content.subject = content.subject.replace('Check-in', 'Checkout')),
    (content) => (content.event.changes[0].field_values.crew = 80),
  ];
  for (const alterContent of alterations) {
    const alteredFile = structuredClone(logFile);
    expect(alteredFile.entries[3].content).toHaveProperty('redaction_proofs');
    alterContent(alteredFile.entries[3].content);
    expect(listFailures(alteredFile)).toMatchObject([{ seq: 4, cause: 'content' }]);
  }
});

test('operational data survives a writer named Florian, and a second run redacts further terms @req:anonymisation', async () => {
  const { context, deploymentId, checkInTestUnit } = await createTestDeployment();
  await handOverShift(context, (await createProfile(context, { name: 'Florian' })).id);
  const unit = await checkInTestUnit({ callsign: 'Florian Sinzig 1/46-1', plate: 'AW-FW 112' });
  const text =
    'Florian Sinzig 1/46-1 (AW-FW 112) 1/3/18/22 seit 14.03.2025 08:00 laut Leitstelle und Okonkwo';
  await addLogEntry(context, deploymentId, { text, sender: 'Leitstelle' });
  await archiveDeployment(context, deploymentId, {});
  expect((await previewAnonymisation(context.database, deploymentId)).correspondents).toMatchObject([
    { text: 'Leitstelle', likelyType: 'post', isCertain: true },
  ]);

  await anonymiseDeployment(context, deploymentId);
  const { entries } = await exportLog({ context, deploymentId });
  expect(entries[1].content.text).not.toMatch(/Florian|Alex/);
  expect(entries[3].content.text).toBe(text);
  expect(await getUnit(context.database, deploymentId, unit.id)).toMatchObject({
    callsign: unit.callsign,
    vehicles: unit.vehicles,
  });

  const { chainBreak } = await anonymiseDeployment(context, deploymentId, { terms: ['okonkwo', 'Leader'] });
  expect(chainBreak).toBeNull();
  expect((await exportLog({ context, deploymentId })).entries[3].content.text).toBe(
    text.replace('Okonkwo', '[anonymised]'),
  );
});

test.each([
  ["UPDATE log_personal_data SET writer_name = 'Other' WHERE seq = 2", 'personal_data'],
  ["UPDATE log_entries SET text = 'Altered' WHERE seq = 2", 'content'],
  ['DELETE FROM log_entries WHERE seq = 2', 'link'],
])('the break of "%s" survives, and so does the unit', async (statement, cause) => {
  const { context, deploymentId, dataDirectory, ports, checkInTestUnit } = await createTestDeployment();
  const unit = await checkInTestUnit({ contact_name: NAME });
  await archiveDeployment(context, deploymentId, {});
  await executeRawSql(ports, statement);

  await anonymiseDeployment(context, deploymentId);

  expect((await verifyChain(context, deploymentId)).chainBreak).toEqual({ seq: 2, cause });
  expect(await getUnit(context.database, deploymentId, unit.id)).toMatchObject({ crew: 8 });
  expect(listFilesWithPersonalData(dataDirectory)).toEqual([]);
});

test('an active deployment is refused, and a cancelled run changes nothing', async () => {
  const { context, deploymentId, checkInTestUnit } = await createTestDeployment();
  const unit = await checkInTestUnit({ contact_name: NAME });
  await expect(anonymiseDeployment(context, deploymentId)).rejects.toMatchObject({
    code: 'deployment_not_archived',
  });
  await archiveDeployment(context, deploymentId, {});

  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: (fraction) => fraction > 0.5 && controller.abort(),
  };
  await expect(anonymiseDeployment(context, deploymentId, options)).rejects.toMatchObject({
    code: 'cancelled',
  });

  expect(await getUnit(context.database, deploymentId, unit.id)).toMatchObject({ contact_name: NAME });
  expect((await verifyChain(context, deploymentId)).chainBreak).toBeNull();
});

test('a failed VACUUM is retried', async () => {
  const { sqlDriver } = createTestPorts().ports;
  let vacuumCount = 0;
  async function openConnection(fileName) {
    const connection = await sqlDriver.openConnection(fileName);
    function executeQuery(sql, parameters) {
      if (sql === 'VACUUM' && ++vacuumCount === 1) throw new Error('database or disk is full');
      return connection.executeQuery(sql, parameters);
    }
    return { ...connection, executeQuery };
  }
  const { context, deploymentId } = await createTestDeployment({ sqlDriver: { openConnection } });
  await archiveDeployment(context, deploymentId, {});

  expect(await anonymiseDeployment(context, deploymentId)).toMatchObject({ chainBreak: null });
  await runPendingVacuum(context);
  await runPendingVacuum(context);

  expect(vacuumCount).toBe(2);
});

test('a term counts once for each entry, also if texts repeat', async () => {
  const { context, deploymentId } = await createTestDeployment();
  for (const text of ['Kaya called Kaya', 'Kaya called Kaya', 'No name'])
    await addLogEntry(context, deploymentId, { subject: text.slice(0, 11), text, sender: 'Kaya' });
  const terms = ['Kaya', 'Okonkwo'].map((text) => countTerm(context.database, deploymentId, text));
  expect(await Promise.all(terms)).toMatchObject([
    { entryCount: 2, example: 'Kaya called' },
    { entryCount: 0, example: null },
  ]);
});

test('template text is preserved, and the same words are redacted in user input', async () => {
  const { context, deploymentId } = await createTestDeployment();
  const task = await createTask(context, deploymentId, {
    title: 'Call Ann High',
    priority: 'high',
    requester: 'Tom Task',
  });
  await cancelTask(context, deploymentId, task.id, { reason: 'Task and High left' });
  await createTask(context, deploymentId, { title: 'Pump', requester: 'Low' });
  await addLogEntry(context, deploymentId, { text: 'Priority: High' });
  await archiveDeployment(context, deploymentId, {});

  const terms = ['Task', 'High', 'Low', 'Priority', 'Deployment'];
  expect((await anonymiseDeployment(context, deploymentId, { terms })).chainBreak).toBeNull();

  const { entries } = await exportLog({ context, deploymentId });
  const texts = entries.map(({ content }) =>
    `${content.subject}\n${content.text}`.replaceAll('[anonymised]', '_'),
  );
  expect(texts[0]).toContain('Deployment opened');
  expect(texts[1]).toMatch(/^Task 1 issued: Call Ann _\n[^]*Priority: High[^]*Requested by: Tom _/);
  expect(texts[2]).toContain('_ and _ left');
  expect(texts[3]).toContain('Requested by: _');
  expect(texts[4]).not.toMatch(/Priority|High/);
});

test('LOG_CATALOGS has every catalog of log messages', async () => {
  for (const fileName of readdirSync('src/i18n').filter((name) => name.endsWith('-log-messages.ts'))) {
    const catalogs = Object.values(await import(path.resolve('src/i18n', fileName)));
    expect(
      catalogs.some((catalog) => LOG_CATALOGS.includes(catalog)),
      fileName,
    ).toBe(true);
  }
});

test('the preview lists typed texts and reasons, and marks those with a new word', async () => {
  const { context, deploymentId, checkInTestUnit } = await createTestDeployment();
  await voidUnit(context, deploymentId, (await checkInTestUnit()).id, { reason: 'Okonkwo is ill' });
  for (const text of ['Level 3 m', 'Level 4 m'])
    await addLogEntry(context, deploymentId, { subject: text, text });
  await archiveDeployment(context, deploymentId, {});

  const { texts } = await previewAnonymisation(context.database, deploymentId);

  expect(texts.filter(({ seq }) => seq > 2)).toMatchObject([
    { text: expect.stringContaining('Okonkwo is ill'), hasNewWord: true },
    { text: 'Level 3 m', hasNewWord: true },
    { text: 'Level 4 m', hasNewWord: false },
  ]);
  expect(texts.map(({ text }) => text)).toContain('Flood');
});

test('a number in an automatic entry is proposed only if it was typed', async () => {
  const { context, deploymentId, checkInTestUnit } = await createTestDeployment();
  await voidUnit(context, deploymentId, (await checkInTestUnit()).id, { reason: 'No. 987655' });
  await saveMealPlan(context, deploymentId, {
    persons: 12_000,
    dishes: [{ dish_id: 'pea_stew', serving_count: 1 }],
  });
  await fileSituationReport(context, deploymentId, {});
  const { terms } = await previewAnonymisation(context.database, deploymentId);
  expect(terms.filter(({ kind }) => kind === 'number')).toMatchObject([{ text: '987655', isSelected: true }]);
});
