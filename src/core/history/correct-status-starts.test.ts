import { expect, test } from 'vitest';
import { createSuccessorDeployment } from '../../../test/support/commands';
import {
  bindUnitScenario,
  buildFieldError,
  createUnitScenario,
  toTestTime,
} from '../../../test/support/unit-scenario';

const correctStart = (scenario, unit_ids, time, ...confirmations) =>
  scenario.executeCommand(
    'correctStatusStarts',
    { unit_ids, status_since: toTestTime(time) },
    { confirmations },
  );

test('a status start moves in both directions, but not before the arrival', async () => {
  const scenario = await createUnitScenario();
  const unit_ids = await scenario.checkInTestUnits(1);
  scenario.setTime('16:00');
  await scenario.changeUnitStatus({ unit_ids, status: 'deployed' });
  for (const time of ['14:00', '14:30']) {
    await correctStart(scenario, unit_ids, time);
    expect(await scenario.getUnit(unit_ids[0])).toMatchObject({ deployed_since: toTestTime(time) });
    expect(await scenario.listStatusStarts(unit_ids[0])).toEqual(['12:00 resting', `${time} deployed`]);
  }
  await expect(correctStart(scenario, unit_ids, '11:30')).rejects.toMatchObject(
    buildFieldError('status_since', 'time_before_arrival'),
  );
});

test.each([
  ['keep_arrival', 4 * 9],
  ['move_arrival', 2 * 9],
])('the start of the first status changes the hours only on request: %s', async (answer, expectedHours) => {
  const scenario = await createUnitScenario();
  const unitIds = await scenario.checkInTestUnits(1);
  scenario.setTime('16:00');
  await expect(correctStart(scenario, unitIds, '14:00')).rejects.toMatchObject({
    parameters: { reason: 'status_since_arrival' },
  });
  await correctStart(scenario, unitIds, '14:00', `status_since_arrival:${answer}`);
  expect(await scenario.getUnit(unitIds[0])).toMatchObject({ status_since: toTestTime('14:00') });
  expect(await scenario.getPersonHours(unitIds[0])).toBe(expectedHours);
  expect((await scenario.getLastEntry()).text).toMatch(/→ .*14:00/);
});

test.each([
  ['12:30', 210],
  ['13:30', 150],
  ['15:00', 60],
])(
  'an inherited status start is corrected to %s for both parts, and the split keeps its time',
  async (time, expectedMinutes) => {
    const scenario = await createUnitScenario();
    const [parentId] = await scenario.checkInTestUnits(1);
    scenario.setTime('13:00');
    await scenario.changeUnitStatus({ unit_ids: [parentId], status: 'deployed' });
    scenario.setTime('14:00');
    const { newUnit } = await scenario.splitUnit(parentId, { leaders: 0, subleaders: 0, crew: 2 });
    scenario.setTime('16:00');
    await expect(correctStart(scenario, [newUnit.id], time)).rejects.toMatchObject({
      parameters: { reason: 'status_before_split' },
    });
    const receipt = await correctStart(scenario, [newUnit.id], time, 'status_before_split');
    expect(await scenario.getUnit(newUnit.id)).toMatchObject({
      deployed_since: toTestTime(time),
      checked_in_at: toTestTime('14:00'),
    });
    expect(await scenario.getDeployedMinutes(parentId)).toBe(expectedMinutes);
    await scenario.revertEntries(receipt);
    expect(await scenario.getUnit(newUnit.id)).toEqual(newUnit);
  },
);

test('a continued unit gets an earlier timer, but no hours that the archive already counts', async () => {
  const predecessor = await createUnitScenario();
  await predecessor.changeUnitStatus({ unit_ids: await predecessor.checkInTestUnits(1), status: 'deployed' });
  predecessor.setTime('15:00');
  await predecessor.executeCommand('archiveDeployment', {});
  const successor = await createSuccessorDeployment(predecessor.context, predecessor.deploymentId, {
    name: 'Day 2',
    includes_units: true,
  });
  const scenario = bindUnitScenario({ ...predecessor, deploymentId: successor.id });
  scenario.setTime('16:00');
  const [{ id }] = (await scenario.listUnits()).units;
  await correctStart(scenario, [id], '13:00', 'time_before_start:keep_start');
  expect(await scenario.getUnit(id)).toMatchObject({ deployed_since: toTestTime('13:00') });
  await correctStart(scenario, [id], '15:30');
  await expect(scenario.updateUnit(id, { checked_in_at: toTestTime('14:00') })).rejects.toMatchObject(
    buildFieldError('checked_in_at', 'start_before_predecessor_end'),
  );
  expect([await scenario.getPersonHours(id), await scenario.getDeployedMinutes(id)]).toEqual([9, 30]);
});
