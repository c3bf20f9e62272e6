import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { addLogEntry, completeTask, createTask, updateUnit } from '../../../test/support/commands';
import { exportFile, readForceTotals } from '../../../test/support/export-files';
import { createTestDeployment, executeRawSql } from '../../../test/support/test-context';
import { getChainHead } from '../../core/hash-chain/stored-entries';
import { parseUnitList } from '../../domain/announced-units/parse-unit-list';
import { toCellValue } from './create-sheet';

/** The serial number of 2025-03-14 12:00. */
const START_SERIAL = 45_730.5;

const UNIT_DETAILS = {
  callsign: '1/44',
  home_station: 'Köln-Porz',
  unit_type: 'Löschgruppe',
  request_number: '0017',
  available_until: '2025-03-16T18:00:00+01:00',
  parking_area: '1-2',
  contact_name: 'Ayşe Müller',
  contact_phone: '+49 171 3920012',
  notes: '=SUM(A1:A9)\n<b> & more',
};

/** A row is an object keyed by column title. A text cell gives a string, and any other a number. */
function parseSheet(xml) {
  const [titles, ...rows] = xml.match(/<row .*?<\/row>/gs).map((rowXml) => {
    const cells = rowXml.matchAll(
      /<c r="([A-Z]+)[^>/]*>(?:<is><t[^>]*>(.*?)<\/t>|(?:<f>.*?<\/f>)?<v>(.*?)<\/v>)/gs,
    );
    return new Map([...cells].map(([, column, text, number]) => [column, text ?? Number(number)]));
  });
  return {
    xml,
    rows: rows.map((row) =>
      Object.fromEntries([...row].map(([column, value]) => [titles.get(column), value])),
    ),
  };
}

async function exportSheets(environment, options) {
  const entries = unzipSync((await exportFile(environment, 'workbook_xlsx', options)).bytes);
  return [1, 2, 3, 4, 5].map((number) => parseSheet(strFromU8(entries[`xl/worksheets/sheet${number}.xml`])));
}

/** 12:00 nine persons arrive and go on a task; 13:00 three leave, five others arrive; 14:00 the task ends; now is 14:20. */
async function createSettlement() {
  const environment = await createTestDeployment();
  const { context, deploymentId, clock, checkInTestUnit } = environment;
  const unit = await checkInTestUnit({ ...UNIT_DETAILS, vehicle: 'LF 20' });
  const task = await createTask(context, deploymentId, {
    title: '=1+1',
    destination: '#N/A',
    unit_ids: [unit.id],
  });
  clock.advanceMinutes(60);
  await updateUnit(context, deploymentId, unit.id, { crew: 5, mode: 'change' });
  await checkInTestUnit({ callsign: 'Florian 2', home_station: 'koeln porz', crew: 4 });
  clock.advanceMinutes(60);
  await completeTask(context, deploymentId, task.id);
  clock.advanceMinutes(20);
  return environment;
}

test('the workbook has real dates and numbers, the hours of the force report, and the head hash', async () => {
  const environment = await createSettlement();
  const head = await getChainHead(environment.context.database, environment.deploymentId);
  const personHours = (await readForceTotals(environment)).personMin / 60;

  const [stays, hours, tasks, logbook, deployment] = await exportSheets(environment);

  expect(stays.rows).toMatchObject([
    {
      Callsign: '1/44',
      Arrival: START_SERIAL,
      'Person-hours': 17,
      'Hours deployed': 2,
      'Request number': '0017',
    },
    { Callsign: 'Florian 2', 'Person-hours': 400 / 60 },
  ]);
  expect(hours.rows).toMatchObject([
    { Stays: 2, 'Person-hours': personHours },
    { Organization: 'Total', 'Person-hours': personHours },
  ]);
  expect(tasks.rows).toMatchObject([
    { Title: '=1+1', Units: '#1 1/44', 'Person-hours': 15, 'Vehicle-hours': 2 },
  ]);
  expect(logbook.rows).toHaveLength(head.seq);
  expect(logbook.rows[0]).toMatchObject({ 'No.': 1, 'Time of event': START_SERIAL });
  expect(deployment.xml).toContain(head.hash);
  for (const { xml } of [stays, hours, tasks, logbook])
    expect(xml).toMatch(/ySplit="1".*<autoFilter ref="A1:/s);
  for (const { xml } of [stays, tasks, logbook, deployment]) expect(xml).not.toMatch(/<f[ >]| t="e"/);
});

test('a time range limits the hours of stays and tasks', async () => {
  const environment = await createSettlement();

  const [stays, , tasks] = await exportSheets(environment, { until: '2025-03-14T12:30:00+01:00' });
  const [, , laterTasks] = await exportSheets(environment, { from: '2025-03-14T14:10:00+01:00' });

  expect([...stays.rows, ...tasks.rows].map((row) => row['Person-hours'])).toEqual([4.5, 4.5]);
  expect(laterTasks.rows).toEqual([]);
});

test.each(['de', 'en'])('the stays of the workbook in %s import as announced units', async (language) => {
  const environment = await createSettlement();
  const { bytes, name } = await exportFile(environment, 'workbook_xlsx', { language });

  const { units, errors } = await parseUnitList(bytes, name, { now: environment.clock.getNow() });

  expect(errors).toEqual([]);
  expect(units).toMatchObject([
    { ...UNIT_DETAILS, strength: { crew: 5 } },
    { callsign: 'Florian 2', strength: { crew: 4 } },
  ]);
});

test('the first sheet of a tampered log reports the chain break', async () => {
  const environment = await createSettlement();
  await executeRawSql(environment.ports, "UPDATE log_entries SET occurred_at = 'altered' WHERE seq = 3");

  const [stays, , , logbook] = await exportSheets(environment);

  expect(stays.rows[0].Verification).toBe('Hash chain broken at entry no. 3');
  expect(logbook.rows[2]['Time of event']).toBe('altered');
});

test('a long logbook is compressed whole, and its export can be cancelled', async () => {
  const environment = await createTestDeployment();
  const text = 'Überflutung PK '.repeat(600).trim();
  for (let index = 0; index < 30; index++)
    await addLogEntry(environment.context, environment.deploymentId, { text });
  const controller = new AbortController();
  const progress = {
    signal: controller.signal,
    onProgress: (fraction) => fraction > 0.9 && controller.abort(),
  };

  expect((await exportFile(environment, 'workbook_xlsx')).bytes.length).toBeLessThan(30_000);
  expect((await exportSheets(environment))[3].rows.filter((row) => row.Text === text)).toHaveLength(30);
  await expect(exportFile(environment, 'workbook_xlsx', {}, progress)).rejects.toMatchObject({
    code: 'cancelled',
  });
});

test('text is truncated to the maximum cell length and escaped', () => {
  expect(toCellValue('x'.repeat(40_000))).toMatch(/^x{32763} \[…\]$/);
  expect(toCellValue('_x0041_ \uffff')).toBe('_x005F_x0041_ \ufffd');
});
