import { expect, test } from 'vitest';
import { createUnitScenario, toTestTime } from '../../../test/support/unit-scenario';
import { buildUnitTimeline } from '../../domain/units/unit-timeline';
import { countMovements } from '../situation-reports/count-movements';
import { listJoinableUnits } from '../units/join-units';

const toStrength = (crew) => ({ leaders: 0, subleaders: 1, crew });
const PAIR = { leaders: 0, subleaders: 0, crew: 2 };

/** A unit of 0/1/18 arrives at 12:00, and the clock reads 16:00. */
async function createScenario() {
  const scenario = await createUnitScenario();
  const { id, seqs } = await scenario.checkInTestUnit({ crew: 18, vehicle: 'LF 20' });
  scenario.setTime('16:00');
  return {
    ...scenario,
    id,
    unit_ids: [id],
    correctArrival: (values, ...confirmations) =>
      scenario.executeCommand(
        'correctFacts',
        { facts: [{ unit_id: id, seq: seqs[0], attribute: 'arrival' }], ...values },
        { confirmations },
      ),
    listCrews: async () =>
      (await scenario.getUnitHistory(id)).strengthPeriods.map(({ strength }) => strength.crew),
  };
}

test.each([
  ['shift_later', [8, 6]],
  ['keep_later', [8, 16]],
])('an earlier strength is corrected with the answer %s', async (answer, expectedCrews) => {
  const scenario = await createScenario();
  await scenario.updateUnit(scenario.id, { crew: 16, mode: 'change' });
  const correction = { strength: toStrength(8) };

  await expect(scenario.correctArrival(correction)).rejects.toMatchObject({
    parameters: { reason: 'later_strengths' },
  });
  await scenario.correctArrival(correction, `later_strengths:${answer}`);
  expect(await scenario.listCrews()).toEqual(expectedCrews);
  expect((await scenario.getLastEntry()).text).toContain('#1 LF 20 · Strength: 0/1/18/19 → 0/1/8/9');
});

test('joined parts count no person twice, and a corrected check-in propagates through the split and the join', async () => {
  const scenario = await createScenario();
  const { id, context, deploymentId } = scenario;
  const split = await scenario.splitUnit(id, { ...PAIR, vehicle_indexes: [0] });
  expect(await listJoinableUnits(context.database, deploymentId, id)).toEqual([split.newUnit]);
  scenario.setTime('17:00');
  await scenario.executeCommand('joinUnits', { unit_ids: [split.newUnit.id, id] });
  scenario.setTime('18:00');
  await scenario.correctArrival({ strength: toStrength(8) });

  expect((await scenario.listUnits()).units).toMatchObject([{ id, crew: 8, vehicles: [{ type: 'LF 20' }] }]);
  expect((await scenario.getPersonHours(id)) + (await scenario.getPersonHours(split.newUnit.id))).toBe(6 * 9);
  expect(await countMovements(context.database, deploymentId, 0)).toMatchObject({
    arrivalCount: 1,
    departureCount: 0,
  });
  await expect(scenario.correctArrival({ strength: toStrength(1) })).rejects.toMatchObject({
    code: 'strength_negative',
    parameters: { seq: split.seqs[0] },
  });
  const unrelatedIds = [id, ...(await scenario.checkInTestUnits(1))];
  await expect(scenario.executeCommand('joinUnits', { unit_ids: unrelatedIds })).rejects.toMatchObject({
    code: 'units_not_split',
  });
});

test('backdating Deployed over a mistaken Resting requires a confirmation, and restores the task and the timer', async () => {
  const scenario = await createScenario();
  const { id, unit_ids } = scenario;
  await scenario.createTask({ title: 'Dike', unit_ids, occurred_at: toTestTime('12:00') });
  const expectedUnit = await scenario.getUnit(id);
  const { seqs } = await scenario.changeUnitStatus({ unit_ids, status: 'resting' });
  const input = { unit_ids, status: 'deployed', occurred_at: toTestTime('12:00') };

  await expect(scenario.changeUnitStatus(input)).rejects.toMatchObject({
    parameters: { reason: 'later_changes', seq: seqs[0] },
  });
  await scenario.changeUnitStatus(input, { confirmations: ['later_changes:revert_later'] });
  expect(await scenario.getUnit(id)).toEqual(expectedUnit);
});

test('a dispatch that is entered into the past counts in the situation report', async () => {
  const scenario = await createScenario();
  const { id, unit_ids, context, deploymentId } = scenario;
  const { seqs } = await scenario.changeUnitStatus({
    unit_ids,
    status: 'not_operational',
    status_reason: 'Flat tire',
  });
  await scenario.changeUnitStatus(
    { unit_ids, status: 'deployed', occurred_at: toTestTime('14:00') },
    { confirmations: ['later_changes:keep_later'] },
  );

  expect(await scenario.getUnit(id)).toMatchObject({ status: 'not_operational', status_reason: 'Flat tire' });
  expect(await scenario.getDeployedMinutes(id)).toBe(120);
  expect((await scenario.getLastEntry()).text).toBe('#1 LF 20 · Deployed · until the next recorded change');
  expect(await countMovements(context.database, deploymentId, seqs[0])).toEqual({
    arrivalCount: 0,
    dispatchCount: 1,
    departureCount: 0,
  });
});

test.each([
  ['changeUnitStatus', { status: 'deployed' }],
  ['splitUnit', PAIR],
])('a checkout before %s is refused, naming its entry', async (name, input) => {
  const scenario = await createScenario();
  const { id, unit_ids } = scenario;
  const { seqs } = await scenario.executeCommand(name, { ...input, unit_id: id, unit_ids });
  await expect(scenario.checkOutUnits({ unit_ids, occurred_at: toTestTime('15:00') })).rejects.toMatchObject({
    fields: { occurred_at: { code: 'time_before_last_change', parameters: { seq: seqs[0] } } },
  });
});

test('the status of several units is backdated together, and a timeline row gets another status', async () => {
  const scenario = await createUnitScenario();
  const unit_ids = await scenario.checkInTestUnits(2);
  scenario.setTime('15:00');
  await scenario.changeUnitStatus({ unit_ids, status: 'deployed' });
  await scenario.executeCommand('correctStatusStarts', { unit_ids, status_since: toTestTime('13:00') });
  expect(await Promise.all(unit_ids.map(scenario.getDeployedMinutes))).toEqual([120, 120]);

  const [{ fact }] = buildUnitTimeline(await scenario.getUnitHistory(unit_ids[0]));
  await scenario.executeCommand('correctFacts', {
    facts: [{ ...fact, unit_id: unit_ids[0] }],
    status: 'not_operational',
  });
  expect(await scenario.listStatusStarts(unit_ids[0])).toEqual(['12:00 resting', '13:00 not_operational']);
});

test.each([
  ['still_on_task', 120],
  ['stay_released', 60],
])('a task is reopened with the answer %s', async (answer, expectedMinutes) => {
  const scenario = await createScenario();
  const { id: task_id } = await scenario.createTask({ title: 'Dike', unit_ids: scenario.unit_ids });
  scenario.setTime('17:00');
  await scenario.completeTask(task_id);
  scenario.setTime('18:00');
  await scenario.executeCommand(
    'reopenTask',
    { task_id },
    { confirmations: [`reopened_task_units:${answer}`] },
  );

  expect(await scenario.getTask(task_id)).toMatchObject({
    state: 'open',
    done_at: null,
    unit_ids: answer === 'still_on_task' ? scenario.unit_ids : [],
  });
  expect(await scenario.getDeployedMinutes(scenario.id)).toBe(expectedMinutes);
});

test.each([
  ['revert_later', ['12:00 resting', '12:30 deployed']],
  ['keep_later', ['12:00 resting', '12:30 deployed', '13:00 not_operational', '14:00 deployed']],
])(
  'a status that is backdated before another change stays the current one: %s',
  async (answer, expectedStarts) => {
    const scenario = await createUnitScenario();
    const unit_ids = await scenario.checkInTestUnits(1);
    scenario.setTime('13:00');
    await scenario.changeUnitStatus({ unit_ids, status: 'not_operational' });
    scenario.setTime('14:00');
    await scenario.changeUnitStatus(
      { unit_ids, status: 'deployed' },
      { confirmations: ['unit_not_operational'] },
    );

    const input = { unit_ids, status_since: toTestTime('12:30') };
    await scenario.executeCommand('correctStatusStarts', input, {
      confirmations: [`later_changes:${answer}`],
    });
    expect(await scenario.listStatusStarts(unit_ids[0])).toEqual(expectedStarts);
  },
);
