import { expect, test } from 'vitest';
import { archiveDeployment, checkOutUnits, createTask, voidUnit } from '../../../test/support/commands';
import { createTestDeployment } from '../../../test/support/test-context';
import { createUnitScenario, toTestTime } from '../../../test/support/unit-scenario';
import { getDeployment } from '../deployments/deployment-queries';
import { verifyChain } from '../hash-chain/verify-chain';
import { listTasks } from '../tasks/task-queries';
import { getUnit } from '../units/get-unit';

test('archiving closes units and tasks at the end time, and the last hash is the master hash @req:sealed-archive', async () => {
  const { context, deploymentId, clock, checkInTestUnit } = await createTestDeployment();
  const deployedUnit = await checkInTestUnit();
  const departedUnit = await checkInTestUnit();
  await createTask(context, deploymentId, { title: 'Sandbags', unit_ids: [deployedUnit.id] });
  await createTask(context, deploymentId, { title: 'Unserved request' });
  clock.advanceMinutes(60);
  await checkOutUnits(context, deploymentId, { unit_ids: [departedUnit.id] });
  clock.advanceMinutes(600);

  const ended_at = '2025-03-14T18:00:00+01:00';
  const deployment = await archiveDeployment(context, deploymentId, { ended_at });

  const { chainBreak, verifiedHead } = await verifyChain(context, deploymentId);
  expect(chainBreak).toBeNull();
  expect(deployment).toMatchObject({ status: 'archived', ended_at, master_hash: verifiedHead.hash });
  expect(await getUnit(context.database, deploymentId, deployedUnit.id)).toMatchObject({
    status: 'checked_out',
    checked_out_at: ended_at,
    task_id: null,
  });
  expect(await getUnit(context.database, deploymentId, departedUnit.id)).toMatchObject({
    checked_out_at: '2025-03-14T13:00:00+01:00',
  });
  expect(await listTasks(context.database, deploymentId, { state: 'all' })).toMatchObject([
    { state: 'done', done_at: ended_at, unit_ids: [deployedUnit.id] },
    { state: 'cancelled', done_at: ended_at },
  ]);
});

test.each([
  ['2025-03-14T11:59:00+01:00', 'end_before_start'],
  ['2025-03-14T12:59:00+01:00', 'end_before_entry'],
  ['2025-03-14T13:10:00+01:00', 'time_in_future'],
])('ended_at=%s is refused with %s', async (ended_at, expectedCode) => {
  const { context, deploymentId, clock, checkInTestUnit } = await createTestDeployment();
  clock.advanceMinutes(60);
  await checkInTestUnit();

  await expect(archiveDeployment(context, deploymentId, { ended_at })).rejects.toMatchObject({
    fields: { ended_at: { code: expectedCode } },
  });
  expect(await getDeployment(context.database, deploymentId)).toMatchObject({ status: 'active' });
});

test('a voided check-in does not limit the end time', async () => {
  const { context, deploymentId, clock, checkInTestUnit } = await createTestDeployment();
  clock.advanceMinutes(120);
  await voidUnit(context, deploymentId, (await checkInTestUnit()).id);

  const ended_at = '2025-03-14T13:00:00+01:00';
  expect(await archiveDeployment(context, deploymentId, { ended_at })).toMatchObject({ ended_at });
});

test('an end before any recorded change is refused, naming its entry', async () => {
  const scenario = await createUnitScenario();
  const [unit_id] = await scenario.checkInTestUnits(1);
  for (const [time, name, input] of [
    ['14:00', 'changeCrew', { unit_id }],
    ['15:00', 'updateUnit', { unit_id, crew: 2, mode: 'change' }],
    ['16:00', 'createTask', { title: 'Pump' }],
  ]) {
    scenario.setTime(time);
    const { seqs } = await scenario.executeCommand(name, input);
    await expect(
      scenario.executeCommand('archiveDeployment', { ended_at: toTestTime('12:00') }),
    ).rejects.toMatchObject({
      fields: { ended_at: { parameters: { seq: seqs[0] } } },
    });
  }
});
