import { expect, test } from 'vitest';
import { buildFieldError, createUnitScenario, toTestTime } from '../../../test/support/unit-scenario';
import { HOUR_MS } from '../../domain/time/timestamp';
import { getRecentDeployedDurations } from './recent-deployed-time';

const PLATOON = {
  callsign: 'Florian 1',
  leaders: 1,
  subleaders: 3,
  crew: 18,
  vehicle: 'ELW 1',
  additional_vehicles: [{ type: 'LF 20', plate: 'ABC123' }],
};
const SQUAD = { leaders: 0, subleaders: 1, crew: 8, vehicle_indexes: [1] };

test('a split keeps the totals, the waiting time and the person-hours', async () => {
  const scenario = await createUnitScenario();
  const { id } = await scenario.checkInTestUnit(PLATOON);
  const { total } = await scenario.getForceSummary();
  scenario.setTime('14:00');
  const { newUnit } = await scenario.splitUnit(id, SQUAD);
  scenario.setTime('15:00');

  expect(newUnit).toMatchObject({
    status_since: toTestTime('12:00'),
    checked_in_at: toTestTime('14:00'),
    vehicles: [{ plate: 'ABC123' }],
  });
  expect((await scenario.getForceSummary()).total).toEqual({ ...total, unitCount: 2 });
  expect((await scenario.getPersonHours(id)) + (await scenario.getPersonHours(newUnit.id))).toBe(3 * 22);
});

test('a split-off unit stays on the task, and its recent deployed time includes the time in the parent', async () => {
  const scenario = await createUnitScenario();
  const { context, deploymentId, clock } = scenario;
  const { id } = await scenario.checkInTestUnit(PLATOON);
  const task = await scenario.createTask({ title: 'Dike', unit_ids: [id] });
  scenario.setTime('15:00');
  const { newUnit } = await scenario.splitUnit(id, SQUAD);
  scenario.setTime('16:00');
  await scenario.releaseUnits(task.id, { unit_ids: [newUnit.id] });
  clock.setNow('2025-03-15T13:00:00+01:00');

  const durations = await getRecentDeployedDurations(
    context.database,
    deploymentId,
    [newUnit.id],
    clock.getNow(),
  );
  expect([...durations]).toEqual([[newUnit.id, 3 * HOUR_MS]]);
});

test('refuses a split that the unit cannot supply, and a strength change before a split', async () => {
  const scenario = await createUnitScenario();
  const { id } = await scenario.checkInTestUnit(PLATOON);
  scenario.setTime('14:00');
  for (const [input, expectedError] of [
    [{ crew: 19 }, buildFieldError('crew', 'number_out_of_range')],
    [{ subleaders: 0, crew: 0 }, buildFieldError('strength', 'strength_empty')],
    [{ leaders: 1, subleaders: 3, crew: 18 }, buildFieldError('strength', 'split_remainder_empty')],
    [{ vehicle_indexes: [2] }, buildFieldError('vehicle_indexes', 'value_invalid')],
    [{ callsign: 'florian 1' }, { code: 'duplicate_unit' }],
  ]) {
    await expect(scenario.splitUnit(id, { ...SQUAD, ...input })).rejects.toMatchObject(expectedError);
  }

  await scenario.splitUnit(id, SQUAD);
  await expect(scenario.updateUnit(id, { crew: 5, occurred_at: toTestTime('13:00') })).rejects.toMatchObject(
    buildFieldError('occurred_at', 'time_before_split'),
  );
});

test('a unit that is split off in the past shares a task and a reservation that have ended since', async () => {
  const scenario = await createUnitScenario();
  const { id } = await scenario.checkInTestUnit(PLATOON);
  const task = await scenario.createTask({ title: 'Dike', unit_ids: [id] });
  const request = await scenario.createTask({ title: 'Pump', reserved_unit_ids: [id] });
  scenario.setTime('15:00');
  await scenario.completeTask(task.id);
  const cancellation = await scenario.cancelTask(request.id);
  const { newUnit } = await scenario.splitUnit(id, { ...SQUAD, occurred_at: toTestTime('14:00') });

  expect(newUnit).toMatchObject({ status: 'resting', reserved_task_id: null });
  expect(await scenario.getDeployedMinutes(newUnit.id)).toBe(60);
  await scenario.revertEntries(cancellation);
  expect(await scenario.getUnit(newUnit.id)).toMatchObject({ reserved_task_id: request.id });
});
