import { expect, test } from 'vitest';
import { buildFieldError, createUnitScenario, toTestTime } from '../../../test/support/unit-scenario';

/** A unit of 9 persons arrives at 12:00, and the clock reads 18:00. */
async function createScenario() {
  const scenario = await createUnitScenario();
  const [unit_id] = await scenario.checkInTestUnits(1);
  const task = await scenario.createTask({ title: 'Dike' });
  scenario.setTime('18:00');
  return {
    ...scenario,
    unit_id,
    async executeAt(time, commandName, input) {
      const references = { unit_ids: [unit_id], task_id: task.id, occurred_at: toTestTime(time) };
      return (await scenario.executeCommand(commandName, { ...references, ...input })).seqs[0];
    },
    correctTime: (seq, attribute, time) =>
      scenario.executeCommand('correctFacts', {
        facts: [{ unit_id, seq, attribute }],
        valid_from: toTestTime(time),
      }),
  };
}

test.each([
  ['checkOutUnits', 'departure', [3 * 9, 0]],
  ['changeUnitStatus', 'status', [6 * 9, 180]],
  ['assignUnits', 'assignment', [6 * 9, 180]],
])('the corrected time counts although %s was entered twice', async (commandName, attribute, expected) => {
  const { unit_id, executeAt, correctTime, getPersonHours, getDeployedMinutes } = await createScenario();
  await executeAt('14:00', commandName, { status: 'deployed' });
  await correctTime(await executeAt('13:50', commandName, { status: 'deployed' }), attribute, '15:00');
  expect([await getPersonHours(unit_id), await getDeployedMinutes(unit_id)]).toEqual(expected);
});

test('a return that was entered twice moves as one, but not beyond the end of its task', async () => {
  const { unit_id, executeAt, correctTime, getDeployedMinutes } = await createScenario();
  await executeAt('13:00', 'assignUnits');
  await executeAt('16:00', 'completeTask');
  await executeAt('14:00', 'releaseUnits');
  const seq = await executeAt('13:50', 'releaseUnits');
  await expect(correctTime(seq, 'release', '17:00')).rejects.toMatchObject(
    buildFieldError('valid_from', 'time_after_task'),
  );
  await correctTime(seq, 'release', '15:00');
  expect(await getDeployedMinutes(unit_id)).toBe(120);
});

test('an assignment and its release cannot change their order', async () => {
  const { executeAt, correctTime } = await createScenario();
  const [startSeq, endSeq] = [
    await executeAt('13:00', 'assignUnits'),
    await executeAt('14:00', 'releaseUnits'),
  ];
  await expect(correctTime(startSeq, 'assignment', '14:30')).rejects.toMatchObject({
    fields: { valid_from: { code: 'time_after_return', parameters: { seq: endSeq } } },
  });
  await expect(correctTime(endSeq, 'release', '12:30')).rejects.toMatchObject({
    fields: { valid_from: { code: 'time_before_last_change', parameters: { seq: startSeq } } },
  });
});

test('a return that is corrected to Not operational keeps its reason', async () => {
  const { unit_id, executeAt, executeCommand, getUnit } = await createScenario();
  await executeAt('13:00', 'assignUnits');
  const facts = [{ unit_id, seq: await executeAt('14:00', 'releaseUnits'), attribute: 'release' }];
  const values = { status: 'not_operational', status_reason: 'Flat tire' };
  await executeCommand('correctFacts', { facts, ...values });
  expect(await getUnit(unit_id)).toMatchObject(values);
});
