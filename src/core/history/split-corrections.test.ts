import { expect, test } from 'vitest';
import { archiveDeployment } from '../../../test/support/commands';
import { dumpTables } from '../../../test/support/test-backups';
import { createUnitScenario, toTestTime } from '../../../test/support/unit-scenario';
import { formatStrength } from '../../domain/units/strength';
import { formatVehicles } from '../../domain/units/unit-labels';
import { anonymiseDeployment } from '../anonymisation/anonymise-deployment';

const FULL_STRENGTH = { leaders: 1, subleaders: 2, crew: 9 };

/** 1/2/9 arrive at 12:00, 0/1/3 are split off at 14:00, and the clock reads 15:00. */
async function createSplitScenario() {
  const scenario = await createUnitScenario();
  const { id } = await scenario.checkInTestUnit({
    ...FULL_STRENGTH,
    callsign: 'Florian 1',
    contact_name: 'Mara Test',
    vehicle: 'ELW 1',
    additional_vehicles: [{ type: 'LF 20' }, { type: 'MTW' }],
  });
  scenario.setTime('14:00');
  const split = { leaders: 0, subleaders: 1, crew: 3, vehicle_indexes: [1] };
  const { newUnit } = await scenario.splitUnit(id, split);
  scenario.setTime('15:00');
  const listPeriods = async (unitId) => (await scenario.getUnitHistory(unitId)).strengthPeriods;
  return {
    ...scenario,
    parentId: id,
    childId: newUnit.id,
    listStrengths: async (unitId = id) =>
      (await listPeriods(unitId)).map(({ strength }) => formatStrength(strength)),
    listVehicles: async () => (await listPeriods(id)).map(({ vehicles }) => formatVehicles(vehicles)),
  };
}

test('a correction of the parent propagates back to the arrival', async () => {
  const scenario = await createSplitScenario();
  await scenario.updateUnit(scenario.parentId, { crew: 5 });

  expect(await scenario.getPersonHours(scenario.parentId)).toBe(2 * 11 + 7);
  expect(await scenario.getPersonHours(scenario.childId)).toBe(4);
  expect((await scenario.getLastEntry()).text.split('\n')).toEqual([
    'Strength: 1/1/6/8 → 1/1/5/7 · applies retroactively from 2025-03-14 14:00',
    '#1 Florian 1 before the split · Strength: 1/2/9/12 → 1/2/8/11 · applies retroactively from 2025-03-14 12:00',
  ]);
});

test('a correction propagates back through several splits, also into a parent that has checked out', async () => {
  const scenario = await createSplitScenario();
  const { newUnit } = await scenario.splitUnit(scenario.childId, { leaders: 0, subleaders: 0, crew: 2 });
  await scenario.checkOutUnits({ unit_ids: [scenario.parentId] });
  await scenario.updateUnit(newUnit.id, { crew: 1 });

  expect(await scenario.listStrengths(scenario.childId)).toEqual(['0/1/2/3', '0/1/1/2']);
  expect(await scenario.listStrengths()).toEqual(['1/2/8/11', '1/1/6/8']);
  expect((await scenario.verifyChain()).chainBreak).toBeNull();
});

test('opposite corrections of both units correct only the split', async () => {
  const scenario = await createSplitScenario();
  await scenario.updateUnit(scenario.parentId, { crew: 5 });
  await scenario.updateUnit(scenario.childId, { crew: 4 });
  expect(await scenario.listStrengths()).toEqual(['1/2/9/12', '1/1/5/7']);
});

test('a correction stops at the last change', async () => {
  const scenario = await createSplitScenario();
  await scenario.updateUnit(scenario.parentId, { crew: 4, occurred_at: toTestTime('14:30') });
  await scenario.updateUnit(scenario.parentId, { crew: 3 });
  expect(await scenario.listStrengths()).toEqual(['1/2/9/12', '1/1/6/8', '1/1/3/5']);
});

test.each([
  ['voidChild', 'restoreParent'],
  ['restoreParent', 'voidChild'],
])('reverting a split by %s and %s counts no person twice', async (...stepNames) => {
  const scenario = await createSplitScenario();
  const additional_vehicles = [{ type: 'MTW' }, { type: 'LF 20' }];
  const steps = {
    voidChild: () => scenario.voidUnit(scenario.childId),
    restoreParent: () => scenario.updateUnit(scenario.parentId, { ...FULL_STRENGTH, additional_vehicles }),
  };
  for (const name of stepNames) await steps[name]();

  expect(await scenario.listStrengths()).toEqual(['1/2/9/12', '1/2/9/12']);
  expect(await scenario.listVehicles()).toEqual(['ELW 1, LF 20, MTW', 'ELW 1, MTW, LF 20']);
});

test('voiding a split-off unit alone leaves the hours before the split', async () => {
  const scenario = await createSplitScenario();
  await scenario.voidUnit(scenario.childId);
  expect(await scenario.listStrengths()).toEqual(['1/2/9/12', '1/1/6/8']);
});

test('a corrected vehicle keeps its index before the split, and can be anonymised there', async () => {
  const scenario = await createSplitScenario();
  const { context, deploymentId } = scenario;
  await scenario.updateUnit(scenario.childId, { vehicle: 'Pkw Mara Test' });
  expect(await scenario.listVehicles()).toEqual(['ELW 1, Pkw Mara Test, MTW', 'ELW 1, MTW']);

  await archiveDeployment(context, deploymentId, {});
  await anonymiseDeployment(context, deploymentId);
  expect(JSON.stringify(await dumpTables(context))).not.toContain('Mara');
  expect((await scenario.verifyChain()).chainBreak).toBeNull();
});

test.each(['split', 'join'])(
  'reverting a %s requires a confirmation for a later strength, so that each person counts once',
  async (name) => {
    const scenario = await createUnitScenario();
    const { id } = await scenario.checkInTestUnit();
    scenario.setTime('13:00');
    const split = await scenario.splitUnit(id, { leaders: 0, subleaders: 0, crew: 3 });
    const { seqs } =
      name === 'split'
        ? split
        : await scenario.executeCommand('joinUnits', { unit_ids: [id, split.newUnit.id] });
    scenario.setTime('14:00');
    await scenario.updateUnit(id, { crew: (await scenario.getUnit(id)).crew - 1, mode: 'change' });
    await expect(scenario.revertEntries({ seqs })).rejects.toMatchObject({
      parameters: { reason: 'later_strengths' },
    });
    const receipt = await scenario.executeCommand(
      'revertEntries',
      { seqs },
      { confirmations: ['later_strengths:shift_later'] },
    );
    expect((await scenario.getForceSummary()).total.strength.crew).toBe(7);
    await scenario.revertEntries(receipt);
    expect((await scenario.getForceSummary()).total.strength.crew).toBe(7);
  },
);

test('reverting an added vehicle removes it from a later change on request', async () => {
  const scenario = await createUnitScenario();
  const { id } = await scenario.checkInTestUnit({ vehicle: 'LF 20' });
  const setVehicles = (...types) =>
    scenario.updateUnit(id, { additional_vehicles: types.map((type) => ({ type })), mode: 'change' });
  const { seqs } = await setVehicles('MTW');
  await setVehicles('MTW', 'GKW');
  await scenario.executeCommand(
    'revertEntries',
    { seqs },
    { confirmations: ['later_vehicles:correct_later'] },
  );
  expect((await scenario.getUnit(id)).vehicles).toMatchObject([{ type: 'LF 20' }, { type: 'GKW' }]);
});
