import { expect, test } from 'vitest';
import {
  archiveDeployment,
  checkOutUnits,
  createSuccessorDeployment,
  createTask,
  setRestPeriod,
} from '../../../test/support/commands';
import { readForceTotals } from '../../../test/support/export-files';
import { createTestDeployment } from '../../../test/support/test-context';
import { bindUnitScenario, createUnitScenario, toTestTime } from '../../../test/support/unit-scenario';
import { countExpectedUnits } from '../announced-units/announced-unit-queries';
import { anonymiseDeployment } from '../anonymisation/anonymise-deployment';
import { verifyChain } from '../hash-chain/verify-chain';
import { listOpenEntries } from '../logbook/open-entry-queries';
import { listUnits } from '../units/list-units';

/** Two units of 9 persons for two hours; the second leaves just before archiving. The clock is one hour later. */
async function createArchive() {
  const environment = await createTestDeployment();
  const { context, deploymentId, clock, checkInTestUnit } = environment;
  const deployedUnit = await checkInTestUnit({ callsign: 'Florian 1', contact_name: 'Mara Test' });
  const departedUnit = await checkInTestUnit({ callsign: 'Florian 2' });
  await createTask(context, deploymentId, { title: 'Levee', unit_ids: [deployedUnit.id] });
  clock.advanceMinutes(120);
  await checkOutUnits(context, deploymentId, { unit_ids: [departedUnit.id] });
  const archive = await archiveDeployment(context, deploymentId);
  clock.advanceMinutes(60);

  async function createSuccessor(input = {}) {
    const successor = await createSuccessorDeployment(context, deploymentId, { name: 'Flood 2', ...input });
    return { ...successor, ...(await listUnits(context.database, successor.id, clock.getNow())) };
  }
  return { ...environment, archive, deployedUnit, createSuccessor };
}

test('a successor cites the master hash and continues the stays without a gap or an overlap @req:sealed-archive', async () => {
  const { context, deploymentId, archive, deployedUnit, createSuccessor } = await createArchive();

  const successor = await createSuccessor({ includes_units: true });

  expect(successor).toMatchObject({
    predecessor_master_hash: archive.master_hash,
    started_at: archive.ended_at,
    units: [
      {
        callsign: 'Florian 1',
        contact_name: 'Mara Test',
        status: 'deployed',
        deployed_since: deployedUnit.checked_in_at,
      },
    ],
  });
  expect((await readForceTotals({ context, deploymentId })).personMin).toBe(18 * 120);
  expect((await readForceTotals({ context, deploymentId: successor.id })).personMin).toBe(9 * 60);
  expect(await verifyChain(context, successor.id)).toMatchObject({ chainBreak: null });
  expect(await verifyChain(context, deploymentId)).toMatchObject({
    chainBreak: null,
    verifiedHead: { hash: archive.master_hash },
  });
  expect((await createSuccessor({ includes_units: true })).units).toEqual([]);
});

test('a successor without units starts now, and none starts before the end', async () => {
  const { createSuccessor } = await createArchive();

  expect(await createSuccessor()).toMatchObject({ started_at: '2025-03-14T15:00:00+01:00', units: [] });
  await expect(createSuccessor({ started_at: '2025-03-14T13:59:00+01:00' })).rejects.toMatchObject({
    fields: { started_at: { code: 'start_before_predecessor_end' } },
  });
});

test('the units of an anonymised archive continue without a contact', async () => {
  const { context, deploymentId, createSuccessor } = await createArchive();
  await anonymiseDeployment(context, deploymentId);

  expect((await createSuccessor({ includes_units: true })).units).toMatchObject([{ contact_name: null }]);
});

test('an active deployment has no successor', async () => {
  const { context, deploymentId } = await createTestDeployment();

  await expect(createSuccessorDeployment(context, deploymentId, { name: 'Flood 2' })).rejects.toMatchObject({
    code: 'deployment_not_archived',
  });
});

test('a rest period that archiving interrupted continues in the successor', async () => {
  const { context, deploymentId, clock, checkInTestUnit } = await createTestDeployment();
  const rest_until = '2025-03-14T18:00:00+01:00';
  await setRestPeriod(context, deploymentId, { unit_ids: [(await checkInTestUnit()).id], rest_until });
  await archiveDeployment(context, deploymentId);

  const { id } = await createSuccessorDeployment(context, deploymentId, {
    name: 'Flood 2',
    includes_units: true,
  });

  expect((await listUnits(context.database, id, clock.getNow())).units).toMatchObject([
    { status: 'resting', rest_until },
  ]);
});

test('a successor inherits waiting times, numbers, announced units and requests with their reservations', async () => {
  const scenario = await createUnitScenario();
  const { context, deploymentId } = scenario;
  const [reservedId, departedId] = await scenario.checkInTestUnits(2);
  await scenario.createTask({
    title: 'Pumps',
    required_count: 3,
    unit_ids: [departedId],
    reserved_unit_ids: [reservedId],
  });
  await scenario.cancelTask((await scenario.createTask({ title: 'Cancelled' })).id);
  await scenario.executeCommand('announceUnit', { callsign: 'Heros 1' });
  scenario.setTime('14:00');
  await scenario.checkOutUnits({ unit_ids: [departedId] });
  await archiveDeployment(context, deploymentId);

  const { id } = await createSuccessorDeployment(context, deploymentId, {
    name: 'Flood 2',
    includes_units: true,
  });
  const successor = bindUnitScenario({ ...scenario, deploymentId: id });
  await successor.executeCommand('checkInUnit', { org: 'THW', leaders: 0, subleaders: 0, crew: 1 });
  await successor.createTask({ title: 'New' });

  const tasks = await successor.listTasks({ state: 'open' });
  expect(tasks).toMatchObject([{ task_number: 1, title: 'Pumps', required_count: 2 }, { task_number: 3 }]);
  expect((await successor.listUnits()).units).toMatchObject([
    { unit_number: 1, status_since: toTestTime('12:00'), reserved_task_id: tasks[0].id },
    { unit_number: 3 },
  ]);
  expect(await countExpectedUnits(context.database, id)).toBe(1);
  expect((await successor.verifyChain()).chainBreak).toBeNull();
});

test('only the first successor inherits the open entries, in their latest versions', async () => {
  const { context, deploymentId, executeCommand } = await createUnitScenario();
  const values = { control_mark: 'Open', sender: 'Gate', flagged_names: ['Mara Test'] };
  for (const subject of ['Diesel', 'Water']) await executeCommand('addLogEntry', { ...values, subject });
  await executeCommand('resolveEntry', { seq: 3 });
  const correction = { original_seq: 2, subject: 'Correction of no. 2: Diesel', text: 'Ask Mara Test' };
  await executeCommand('correctLogEntry', { ...values, ...correction });
  await archiveDeployment(context, deploymentId);

  const text = expect.stringMatching(/^Ask Mara Test\nFrom the archived deployment, no\. 5 of /);
  for (const expectedEntries of [[{ ...values, subject: 'Diesel', text }], []]) {
    const { id } = await createSuccessorDeployment(context, deploymentId, { name: 'Flood 2' });
    expect((await listOpenEntries(context.database, id, { limit: 40 })).items).toMatchObject(expectedEntries);
  }
});
