import { expect, test } from 'vitest';
import { dumpTables } from '../../../test/support/test-backups';
import { createUnitScenario, toTestTime } from '../../../test/support/unit-scenario';
import { listActiveAlerts } from '../../domain/alerts/active-alerts';
import { listDeadlines } from '../alerts/list-deadlines';
import { getSnoozes, snoozeAlert } from '../alerts/snooze-alert';
import { anonymiseDeployment } from '../anonymisation/anonymise-deployment';

/** Two units arrive at 12:00, and the first is reserved for a task. */
async function createScenario(taskInput) {
  const scenario = await createUnitScenario();
  const { context, clock } = scenario;
  const [unitId, otherId] = await scenario.checkInTestUnits(2);
  const { id: task_id } = await scenario.createTask({
    title: 'Dike',
    reserved_unit_ids: [unitId],
    ...taskInput,
  });
  async function findReliefAlert() {
    const alerts = listActiveAlerts(
      await listDeadlines(context.database, clock.getNow()),
      await getSnoozes(context.database),
      clock.getNow(),
    );
    return alerts.find(({ kind }) => kind === 'deployment_time');
  }
  return {
    ...scenario,
    unitId,
    otherId,
    task_id,
    selection: { task_id, unit_ids: [unitId] },
    findReliefAlert,
  };
}

test('a reservation starts no timer, is inherited by a split and becomes an assignment', async () => {
  const scenario = await createScenario();
  const { unitId, otherId, task_id } = scenario;
  const { newUnit } = await scenario.splitUnit(unitId, { leaders: 0, subleaders: 0, crew: 2 });
  expect(newUnit).toMatchObject({ status: 'resting', reserved_task_id: task_id });
  expect((await scenario.listUnits({ status: 'available' })).units).toMatchObject([{ id: otherId }]);
  await expect(
    scenario.executeCommand('dispatchUnits', { task_id, unit_ids: [otherId] }),
  ).rejects.toMatchObject({ code: 'unit_not_reserved' });

  scenario.setTime('13:00');
  await scenario.executeCommand('dispatchUnits', { task_id });
  expect(await scenario.getUnit(newUnit.id)).toMatchObject({
    task_id,
    reserved_task_id: null,
    deployed_since: toTestTime('13:00'),
  });
  await scenario.executeCommand('releaseUnits', scenario.selection);
  expect(await scenario.getTask(task_id)).toMatchObject({
    unit_ids: [newUnit.id],
    dispatched_unit_ids: [unitId, newUnit.id],
  });
});

test.each(['cancelReservations', 'checkOutUnits', 'voidUnit', 'cancelTask'])(
  '%s ends a reservation until it is reverted',
  async (name) => {
    const scenario = await createScenario();
    const { unitId, task_id } = scenario;
    const receipt = await scenario.executeCommand(name, { ...scenario.selection, unit_id: unitId });
    expect(await scenario.getUnit(unitId)).toMatchObject({ reserved_task_id: null });
    await scenario.revertEntries(receipt);
    expect(await scenario.getUnit(unitId)).toMatchObject({ reserved_task_id: task_id });
  },
);

test.each([
  ['unit_not_operational', 'changeUnitStatus', { status: 'not_operational' }],
  ['unit_in_rest_period', 'setRestPeriod', { rest_until: toTestTime('20:00') }],
  ['unit_reserved', 'reserveUnits', {}],
  ['task_outlasts_availability', 'updateUnit', { available_until: toTestTime('17:00') }],
])('sending a unit requires the confirmation %s', async (reason, name, input) => {
  const scenario = await createScenario();
  const { otherId, task_id } = scenario;
  const unit_ids = [otherId];
  await scenario.executeCommand(name, { ...input, task_id, unit_ids, unit_id: otherId });
  const taskInput = { title: 'Pump', unit_ids, planned_end_at: toTestTime('18:00') };

  await expect(scenario.createTask(taskInput)).rejects.toMatchObject({ parameters: { reason } });
  scenario.setTime('17:30');
  await expect(scenario.changeUnitStatus({ unit_ids, status: 'deployed' })).rejects.toMatchObject({
    parameters: { reason },
  });
  expect(await scenario.createTask(taskInput, { confirmations: [reason] })).toMatchObject({ unit_ids });
});

test('completion requires an answer on whether a unit that was Deployed before its task is back, and the gate can release it', async () => {
  const scenario = await createScenario();
  const unit_ids = [scenario.otherId];
  await scenario.changeUnitStatus({ unit_ids, status: 'deployed' });
  const { id } = await scenario.createTask({ title: 'Pump', unit_ids });
  const getStatus = async () => (await scenario.getUnit(scenario.otherId)).status;

  await expect(scenario.completeTask(id)).rejects.toMatchObject({ parameters: { reason: 'unit_back' } });
  const receipt = await scenario.completeTask(id, {}, { confirmations: ['unit_back:is_back'] });
  expect(await getStatus()).toBe('resting');
  await scenario.revertEntries(receipt);
  await scenario.completeTask(id, {}, { confirmations: ['unit_back:still_deployed'] });
  expect(await getStatus()).toBe('deployed');
  await scenario.executeCommand('releaseUnits', { task_id: null, unit_ids });
  expect(await getStatus()).toBe('resting');
});

test('a gate’s queued commands are backdated, and each change that the leader made too keeps the earlier time', async () => {
  const scenario = await createScenario();
  const { unitId, task_id, selection } = scenario;
  const deliverCommand = (name, time) =>
    scenario.executeCommand(name, { ...selection, is_back: true, occurred_at: toTestTime(time) });
  scenario.setTime('13:30');
  await scenario.executeCommand('dispatchUnits', selection);
  scenario.setTime('15:00');
  await scenario.completeTask(task_id, { rest_period_min: 60 });
  scenario.setTime('15:30');

  await deliverCommand('dispatchUnits', '13:00');
  await deliverCommand('releaseUnits', '14:00');
  expect(await scenario.listStatusStarts(unitId)).toEqual([
    '12:00 resting',
    '13:00 deployed',
    '14:00 resting',
  ]);
  expect(await scenario.getUnit(unitId)).toMatchObject({ rest_until: toTestTime('16:00') });
  await scenario.checkOutUnits(selection);
  await deliverCommand('checkOutUnits', '14:30');
  for (const [name, time] of [
    ['dispatchUnits', '13:10'],
    ['releaseUnits', '14:10'],
    ['checkOutUnits', '14:40'],
  ])
    expect((await deliverCommand(name, time)).seqs).toEqual([]);
  expect(await scenario.getUnit(unitId)).toMatchObject({ checked_out_at: toTestTime('14:30') });
});

test('a queued dispatch and release end before the unit’s next task', async () => {
  const scenario = await createScenario();
  const { unitId, selection } = scenario;
  scenario.setTime('15:00');
  const { id } = await scenario.createTask(
    { title: 'Pump', unit_ids: [unitId] },
    { confirmations: ['unit_reserved'] },
  );
  await scenario.executeCommand('dispatchUnits', { ...selection, occurred_at: toTestTime('13:00') });
  await scenario.executeCommand('releaseUnits', { ...selection, occurred_at: toTestTime('14:00') });

  expect(await scenario.getUnit(unitId)).toMatchObject({
    task_id: id,
    reserved_task_id: null,
    deployed_since: toTestTime('15:00'),
  });
  expect(await scenario.getDeployedMinutes(unitId)).toBe(60);
});

test('the relief alert is due at the planned end, and not for a unit whose relief was sent', async () => {
  const scenario = await createScenario({ planned_end_at: toTestTime('18:00') });
  const { unitId, otherId, task_id } = scenario;
  await scenario.executeCommand('dispatchUnits', { task_id });
  scenario.setTime('17:59');
  expect(await scenario.findReliefAlert()).toBeUndefined();
  scenario.setTime('18:00');
  expect(await scenario.findReliefAlert()).toMatchObject({ dueCount: 1 });

  await scenario.executeCommand('relieveUnit', { unit_id: unitId, relief_unit_ids: [otherId] });
  expect(await scenario.getTask(task_id)).toMatchObject({ unit_ids: [unitId, otherId] });
  expect(await scenario.findReliefAlert()).toBeUndefined();
  scenario.setTime('22:00');
  expect(await scenario.findReliefAlert()).toMatchObject({ dueCount: 1 });
});

test('a snoozed alert returns for a unit that is backdated past the limit', async () => {
  const scenario = await createScenario();
  await scenario.executeCommand('dispatchUnits', scenario.selection);
  scenario.setTime('17:00');
  await snoozeAlert(scenario.context, (await scenario.findReliefAlert()).key);
  expect(await scenario.findReliefAlert()).toBeUndefined();
  await scenario.changeUnitStatus({
    unit_ids: [scenario.otherId],
    status: 'deployed',
    occurred_at: toTestTime('12:00'),
  });
  expect(await scenario.findReliefAlert()).toMatchObject({ dueCount: 2 });
});

test('a crew change restarts the timer with the new strength, and its names can be anonymised', async () => {
  const scenario = await createScenario({ reporting_contact: 'Udo Pfandl', required_count: 2 });
  const { unitId, task_id, context, deploymentId } = scenario;
  expect(JSON.stringify(await scenario.getLastEntry())).toMatch(/^(?!.*Pfandl).*Number needed: 2/);
  await scenario.executeCommand('dispatchUnits', { task_id });
  scenario.setTime('16:00');
  const strength = { leaders: 0, subleaders: 1, crew: 5 };
  await scenario.executeCommand('changeCrew', { unit_id: unitId, strength, contact_name: 'Mara Probe' });
  scenario.setTime('17:00');

  expect(await scenario.getUnit(unitId)).toMatchObject({
    task_id,
    deployed_since: toTestTime('16:00'),
    contact_name: 'Mara Probe',
  });
  expect(await scenario.getPersonHours(unitId)).toBe(4 * 9 + 6);
  expect(await scenario.getDeployedMinutes(unitId)).toBe(300);
  await scenario.changeUnitStatus({
    unit_ids: [unitId],
    status: 'not_operational',
    status_reason: 'Mara Probe is ill',
  });
  await scenario.executeCommand('archiveDeployment', {});
  await anonymiseDeployment(context, deploymentId);
  expect(JSON.stringify(await dumpTables(context))).not.toMatch(/Mara|Pfandl/);
  expect((await scenario.verifyChain()).chainBreak).toBeNull();
});

test('the log names a reservation in a new task, and a return as such', async () => {
  const scenario = await createScenario();
  expect((await scenario.getLastEntry()).text).toMatch(/Resting · reserved$/);
  await scenario.executeCommand('dispatchUnits', scenario.selection);
  await scenario.executeCommand('releaseUnits', { ...scenario.selection, is_back: true });
  expect((await scenario.getLastEntry()).subject).toBe('Task 1 – units back: Dike');
});
