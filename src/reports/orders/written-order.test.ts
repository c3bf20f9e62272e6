import { expect, test } from 'vitest';
import { cancelTask, createTask, updateDeployment } from '../../../test/support/commands';
import { exportJob } from '../../../test/support/export-files';
import { readPdfPages } from '../../../test/support/read-pdf';
import { createTestDeployment } from '../../../test/support/test-context';
import { createCommandExecutor } from '../../core/commands/execute-command';
import { getWrittenOrder } from '../../core/tasks/get-written-order';
import { formatWrittenOrder } from '../../i18n/format-written-order';
import { createWrittenOrderJob } from './written-order-pdf';

async function createOrder(unitCount) {
  const environment = await createTestDeployment();
  const { context, deploymentId, checkInTestUnit } = environment;
  await updateDeployment(context, deploymentId, { address: 'Festplatz', is_exercise: true });
  const unit_ids = [];
  for (let index = 10; index < 10 + unitCount; index++) {
    const input = {
      callsign: `Florian ${index}`,
      vehicle: 'LF 20',
      contact_name: 'Mara Test',
      contact_phone: `0171 39200${index}`,
    };
    unit_ids.push((await checkInTestUnit(input)).id);
  }
  const task = await createTask(context, deploymentId, {
    title: 'Pump <b>out</b>',
    destination: 'Norddeich',
    priority: 'high',
    reporting_contact: 'Sector North',
    radio_channel: '310_F',
    due_at: '2025-03-14T14:00:00+01:00',
    planned_end_at: '2025-03-14T20:00:00+01:00',
    unit_ids,
  });
  const readText = async () =>
    formatWrittenOrder(await getWrittenOrder(context.database, deploymentId, task.id), 'en');
  return { ...environment, task, readText };
}

test('the text names the task, the assigned and the reserved units, and omits empty fields', async () => {
  const { context, deploymentId, task, checkInTestUnit, readText } = await createOrder(1);
  const reservedUnit = await checkInTestUnit({ vehicle: 'GKW', plate: 'THW-80001', crew: 2 });
  await checkInTestUnit({ callsign: 'Unassigned' });
  await createCommandExecutor(context, deploymentId)('reserveUnits', {
    task_id: task.id,
    unit_ids: [reservedUnit.id],
  });

  expect(await readText()).toMatchInlineSnapshot(`
    "EXERCISE · Written order no. 1
    Flood

    Task: Pump <b>out</b>
    Destination: Norddeich
    Report to: Sector North
    Report by: 2025-03-14 14:00
    Radio channel: 310_F
    Return to: Staging area · Festplatz
    Planned end: 2025-03-14 20:00
    Priority: High
    Issued: 2025-03-14 12:00 · Alex Example (Leader)

    Units: 0/2/10/12
    #1 Florian 10 · LF 20 · 0/1/8/9 · Mara Test · 0171 3920010
    #2 GKW (THW-80001) · 0/1/2/3 · reserved"
  `);
});

test('the order of a cancelled task has the state in its title', async () => {
  const { context, deploymentId, task, readText } = await createOrder(0);
  await cancelTask(context, deploymentId, task.id);

  expect(await readText()).toMatch(/^EXERCISE · Written order no\. 1 \(Cancelled\)/);
});

test('the PDF of ten units has one page', async () => {
  const { context, deploymentId, task } = await createOrder(10);

  const file = await exportJob(context, createWrittenOrderJob(deploymentId, task.id, 'de'));

  const pages = await readPdfPages(file.bytes);
  expect(file.name).toBe('Flood_2025-03-14_1200_Einsatzauftrag-Nr-1.pdf');
  expect(pages).toHaveLength(1);
  for (const expectedText of [
    'ÜBUNG',
    'Auftrag Pump <b>out</b>',
    'Melden bis 14.03.2025 14:00',
    'Mara Test 0171 3920019',
    'Gesamt 0/10/80/90',
  ]) {
    expect(pages[0].text).toContain(expectedText);
  }
});
