import { expect, test } from 'vitest';
import { buildFieldError, createUnitScenario, toTestTime } from '../../../test/support/unit-scenario';
import { getTaskDetail } from './task-units';

test('completion keeps a defect and restores the other unit @req:task-assignment', async () => {
  const scenario = await createUnitScenario();
  const [defectiveId, otherId] = await scenario.checkInTestUnits(2);
  const task = await scenario.createTask({ title: 'Pump', unit_ids: [defectiveId, otherId] });
  await scenario.changeUnitStatus({ unit_ids: [defectiveId], status: 'not_operational' });
  expect((await scenario.getLastEntry()).text).toBe(
    '#1 Fire service · Deployed → Not operational · released from task 1',
  );
  await scenario.completeTask(task.id);

  expect(await scenario.getUnit(defectiveId)).toMatchObject({ status: 'not_operational', task_id: null });
  expect(await scenario.getUnit(otherId)).toMatchObject({
    status: 'resting',
    task_id: null,
    deployed_since: null,
  });
  expect(await scenario.getTask(task.id)).toMatchObject({ state: 'done', unit_ids: [otherId] });
  await expect(scenario.completeTask(task.id)).rejects.toMatchObject({ code: 'task_closed' });
});

test('refuses a second open task for one unit, and writes nothing @req:task-assignment', async () => {
  const scenario = await createUnitScenario();
  const [unassignedId, assignedId] = await scenario.checkInTestUnits(2);
  await scenario.createTask({ title: 'First', unit_ids: [assignedId] });
  const emptyTask = await scenario.createTask({ title: 'Second' });
  const expectedError = { code: 'unit_already_assigned', parameters: { unit_number: 2 } };

  await expect(
    scenario.createTask({ title: 'Third', unit_ids: [unassignedId, assignedId] }),
  ).rejects.toMatchObject(expectedError);
  await expect(scenario.assignUnits(emptyTask.id, { unit_ids: [assignedId] })).rejects.toMatchObject(
    expectedError,
  );
  expect(await scenario.listTasks({ state: 'all' })).toHaveLength(2);
  expect(await scenario.getUnit(unassignedId)).toMatchObject({ status: 'resting' });
});

test('a released, a checked-out and a remaining unit get separate deployed times @req:tasks', async () => {
  const scenario = await createUnitScenario();
  const unitIds = await scenario.checkInTestUnits(3);
  scenario.setTime('13:00');
  const task = await scenario.createTask({ title: 'Sandbags', unit_ids: unitIds });
  scenario.setTime('13:45');
  await scenario.releaseUnits(task.id, { unit_ids: [unitIds[0]] });
  scenario.setTime('14:30');
  await scenario.checkOutUnits({ unit_ids: [unitIds[1]] });
  scenario.setTime('16:00');
  await scenario.completeTask(task.id);
  scenario.setTime('20:00');

  expect(await Promise.all(unitIds.map(scenario.getDeployedMinutes))).toEqual([45, 90, 180]);
  const { pastAssignments } = await getTaskDetail(scenario.context.database, scenario.deploymentId, task.id);
  expect(pastAssignments.map(({ unit, period }) => [unit.status, period.end])).toEqual([
    ['resting', toTestTime('13:45')],
    ['checked_out', toTestTime('14:30')],
    ['resting', toTestTime('16:00')],
  ]);
});

test('a rest period starts at the completion, and neither hides a defect nor shortens a longer rest', async () => {
  const scenario = await createUnitScenario();
  const unitIds = await scenario.checkInTestUnits(3);
  await scenario.changeUnitStatus({ unit_ids: [unitIds[1]], status: 'not_operational' });
  await scenario.setRestPeriod({ unit_ids: [unitIds[2]], rest_until: toTestTime('20:00') });
  const task = await scenario.createTask(
    { title: 'Pump', unit_ids: unitIds },
    { confirmations: ['unit_not_operational', 'unit_in_rest_period'] },
  );
  scenario.setTime('15:00');
  await scenario.completeTask(task.id, { occurred_at: toTestTime('14:30'), rest_period_min: 60 });

  expect((await scenario.listUnits()).units).toMatchObject([
    { status: 'resting', rest_until: toTestTime('15:30') },
    { status: 'not_operational', rest_until: null },
    { status: 'resting', rest_until: toTestTime('20:00') },
  ]);
});

test('a task does not restart the deployment timer of a deployed unit @req:deployment-warning', async () => {
  const scenario = await createUnitScenario();
  const unit_ids = await scenario.checkInTestUnits(1);
  await scenario.changeUnitStatus({ unit_ids, status: 'deployed' });
  scenario.setTime('15:00');
  const task = await scenario.createTask({ title: 'Pump', unit_ids });
  scenario.setTime('16:00');
  expect((await scenario.listUnits({ status: 'overdue' })).totalCount).toBe(1);

  await scenario.cancelTask(
    task.id,
    { reason: 'Road closed' },
    { confirmations: ['unit_back:still_deployed'] },
  );
  expect(await scenario.getUnit(unit_ids[0])).toMatchObject({
    status: 'deployed',
    deployed_since: toTestTime('12:00'),
  });
});

test('a task cannot end before it began or before a unit joined it', async () => {
  const scenario = await createUnitScenario();
  const unit_ids = await scenario.checkInTestUnits(1);
  scenario.setTime('15:00');
  const task = await scenario.createTask({ title: 'Pump', occurred_at: toTestTime('13:00') });
  await scenario.assignUnits(task.id, { unit_ids, occurred_at: toTestTime('14:00') });

  for (const [time, code] of [
    ['12:30', 'time_before_task'],
    ['13:30', 'time_before_last_change'],
    ['15:30', 'time_in_future'],
  ]) {
    await expect(scenario.completeTask(task.id, { occurred_at: toTestTime(time) })).rejects.toMatchObject(
      buildFieldError('occurred_at', code),
    );
  }
});

test('sorts open tasks by priority and logs an edit as old → new @req:tasks @req:automatic-entries', async () => {
  const scenario = await createUnitScenario();
  const firstTask = await scenario.createTask({ title: 'A', priority: 'low', destination: 'Bridge' });
  await scenario.createTask({ title: 'B' });
  await scenario.createTask({ title: 'C', priority: 'high' });
  const listTitles = async () => (await scenario.listTasks({ state: 'open' })).map(({ title }) => title);
  expect(await listTitles()).toEqual(['C', 'B', 'A']);

  expect(await scenario.updateTask(firstTask.id, { priority: 'high' })).toMatchObject({
    destination: 'Bridge',
  });
  expect(await listTitles()).toEqual(['A', 'C', 'B']);
  expect(await scenario.getLastEntry()).toMatchObject({
    subject: 'Task 1 changed: A',
    text: 'Priority: Low → High',
  });
});
