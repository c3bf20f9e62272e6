import { expect, test } from 'vitest';
import { addLogEntry, saveMealPlan } from '../../../test/support/commands';
import { createUnitScenario } from '../../../test/support/unit-scenario';
import { countExpectedUnits } from '../announced-units/announced-unit-queries';
import { getDeployment } from '../deployments/deployment-queries';
import { getSavedMealPlan, listMealPlans } from '../meals/meal-queries';
import { MAX_UNITS_PER_ENTRY } from '../units/unit-entries';
import { readRevertibleEntry } from './revertible-entry';

test('undo appends an entry that puts the unit back on its task with its timer @req:unit-status', async () => {
  const scenario = await createUnitScenario();
  const { id } = await scenario.checkInTestUnit({ callsign: 'Florian 1', contact_name: 'Mara Test' });
  scenario.setTime('13:00');
  const { seqs, ...task } = await scenario.createTask({ title: 'Pump', unit_ids: [id] });
  const expectedUnit = await scenario.getUnit(id);
  scenario.setTime('14:00');
  const receipt = await scenario.changeUnitStatus({ unit_ids: [id], status: 'resting' });
  await scenario.revertEntries(receipt);

  expect(await scenario.getUnit(id)).toEqual(expectedUnit);
  expect(await scenario.getTask(task.id)).toEqual(task);
  expect(await scenario.listStatusStarts(id)).toEqual(['12:00 resting', '13:00 deployed']);
  expect(await scenario.getLastEntry()).toMatchObject({
    seq: 5,
    subject: 'Undone: Status change: #1 Florian 1',
    text: 'Reverts entry no. 4\n#1 Florian 1 · Resting → Deployed · on task 1',
  });
  await expect(scenario.revertEntries(receipt)).rejects.toMatchObject({ code: 'entry_already_reverted' });
});

test('a checkout that spans several entries is undone as a whole @req:batch-checkout', async () => {
  const scenario = await createUnitScenario();
  const unit_ids = await scenario.checkInTestUnits(MAX_UNITS_PER_ENTRY + 2);
  const { seqs, ...task } = await scenario.createTask({ title: 'Dike', unit_ids });
  const expectedPage = await scenario.listUnits();

  const receipt = await scenario.checkOutUnits({ unit_ids });
  expect(receipt.seqs).toHaveLength(2);
  expect((await scenario.listUnits()).totalCount).toBe(0);
  expect(await scenario.getTask(task.id)).toMatchObject({ state: 'open', unit_ids: [] });

  await scenario.revertEntries(receipt);
  expect(await scenario.listUnits()).toEqual(expectedPage);
  expect(await scenario.getTask(task.id)).toEqual(task);
});

test('a checkout cannot be undone once the unit has checked in again', async () => {
  const scenario = await createUnitScenario();
  const unitWithPlate = await scenario.checkInTestUnit({ plate: 'ABC123' });
  const unitWithoutPlate = await scenario.checkInTestUnit();
  const receiptWithPlate = await scenario.checkOutUnits({ unit_ids: [unitWithPlate.id] });
  const receiptWithoutPlate = await scenario.checkOutUnits({ unit_ids: [unitWithoutPlate.id] });
  await scenario.checkInTestUnit({ plate: 'ABC 123' });
  await scenario.checkInTestUnit({ previous_unit_id: unitWithoutPlate.id });

  await expect(scenario.revertEntries(receiptWithPlate)).rejects.toMatchObject({
    code: 'revert_blocked',
    parameters: { seq: 6 },
  });
  await expect(scenario.revertEntries(receiptWithoutPlate)).rejects.toMatchObject({
    code: 'revert_blocked',
    parameters: { seq: 7 },
  });
});

test('a voided unit counts nowhere until the voiding is undone', async () => {
  const scenario = await createUnitScenario();
  const unit = await scenario.checkInTestUnit();
  scenario.setTime('13:00');
  const receipt = await scenario.voidUnit(unit.id, { reason: 'Entered twice' });

  expect((await scenario.listUnits({ status: 'all' })).totalCount).toBe(0);
  expect(await scenario.getPersonHours(unit.id)).toBe(0);
  await expect(scenario.updateUnit(unit.id, { crew: 1 })).rejects.toMatchObject({ code: 'unit_voided' });
  await scenario.revertEntries(receipt);
  expect(await scenario.getUnit(unit.id)).toEqual(unit);
  expect(await scenario.getPersonHours(unit.id)).toBe(9);
});

test.each(['correction', 'change'])(
  'undoing a %s restores the contact and the hours before a split',
  async (mode) => {
    const scenario = await createUnitScenario();
    const { id } = await scenario.checkInTestUnit({ contact_name: 'Mara Test' });
    scenario.setTime('13:00');
    await scenario.splitUnit(id, { leaders: 0, subleaders: 0, crew: 2 });
    const expectedUnit = await scenario.getUnit(id);
    await scenario.revertEntries(
      await scenario.updateUnit(id, { mode, crew: 1, contact_name: 'Jo', notes: 'Wet' }),
    );
    scenario.setTime('14:00');

    expect(await scenario.getUnit(id)).toEqual(expectedUnit);
    expect(await scenario.getPersonHours(id)).toBe(9 + 7);
    const entry = await scenario.getLastEntry();
    expect(entry.text).toContain('Strength: 0/1/1/2 → 0/1/6/7');
    expect(JSON.stringify(entry)).not.toContain('Mara');
    expect((await scenario.verifyChain()).chainBreak).toBeNull();
  },
);

test('undoing the creation of a task cancels it and restores the waiting time', async () => {
  const scenario = await createUnitScenario();
  const unit = await scenario.checkInTestUnit();
  scenario.setTime('13:00');
  const task = await scenario.createTask({ title: 'Pump', unit_ids: [unit.id] });
  await scenario.revertEntries(task);

  expect(await scenario.getUnit(unit.id)).toEqual(unit);
  expect(await scenario.listStatusStarts(unit.id)).toEqual(['12:00 resting']);
  expect(await scenario.getTask(task.id)).toMatchObject({ state: 'cancelled', unit_ids: [] });
});

test('undoing an edit requires a confirmation once another unit has checked in with the previous plate', async () => {
  const scenario = await createUnitScenario();
  const { id } = await scenario.checkInTestUnit({ plate: 'AW-1' });
  const receipt = await scenario.updateUnit(id, { plate: 'AW-2' });
  await scenario.checkInTestUnit({ plate: 'AW-1' });
  await expect(scenario.revertEntries(receipt)).rejects.toMatchObject({
    parameters: { reason: 'revert_duplicate' },
  });
});

test('one of several checked-out units comes back, and leaves a task that has ended since', async () => {
  const scenario = await createUnitScenario();
  const unit_ids = await scenario.checkInTestUnits(2);
  const task = await scenario.createTask({ title: 'Dike', unit_ids });
  scenario.setTime('13:00');
  const { seqs } = await scenario.checkOutUnits({ unit_ids });
  scenario.setTime('15:00');
  await scenario.completeTask(task.id);
  scenario.setTime('18:00');
  const revert = await scenario.executeCommand('revertEntries', {
    seqs,
    unit_ids: [unit_ids[0]],
    attribute: 'departure',
  });

  expect((await scenario.listUnits()).units).toMatchObject([{ id: unit_ids[0], status: 'resting' }]);
  expect(await Promise.all(unit_ids.map(scenario.getDeployedMinutes))).toEqual([180, 60]);
  expect(await readRevertibleEntry(scenario.context.database, scenario.deploymentId, seqs[0])).toMatchObject({
    revertibleIds: [unit_ids[1]],
    revertedBySeqs: revert.seqs,
  });
});

test('one unit cannot return to a task that stays completed', async () => {
  const scenario = await createUnitScenario();
  const unit_ids = await scenario.checkInTestUnits(1);
  const { seqs } = await scenario.completeTask((await scenario.createTask({ title: 'Dike', unit_ids })).id);
  await expect(scenario.executeCommand('revertEntries', { seqs, unit_ids })).rejects.toMatchObject({
    code: 'task_closed',
  });
});

test('a check-in, an announcement and their reverts can be reverted', async () => {
  const scenario = await createUnitScenario();
  const getCounts = async () => [
    await countExpectedUnits(scenario.context.database, scenario.deploymentId),
    (await scenario.listUnits()).totalCount,
  ];
  const announcement = await scenario.executeCommand('announceUnit', { org: 'THW', callsign: 'Heros 1' });
  const unit = await scenario.checkInTestUnit({ org: 'THW', callsign: 'Heros 1', contact_name: 'Mara Test' });

  const checkInRevert = await scenario.revertEntries(unit);
  expect(await getCounts()).toEqual([1, 0]);
  const announcementRevert = await scenario.revertEntries(announcement);
  expect(await getCounts()).toEqual([0, 0]);
  await scenario.revertEntries(announcementRevert);
  expect(await getCounts()).toEqual([1, 0]);
  await scenario.revertEntries(checkInRevert);
  expect(await getCounts()).toEqual([0, 1]);
  expect(await scenario.getUnit(unit.id)).toEqual(unit);
  expect((await scenario.verifyChain()).chainBreak).toBeNull();
});

test('meal plans and deployment details can be reverted, and a typed entry or the start cannot', async () => {
  const scenario = await createUnitScenario();
  const { context, deploymentId } = scenario;
  const plan = await saveMealPlan(context, deploymentId, {
    persons: 9,
    dishes: [{ dish_id: 'pea_stew', serving_count: 1 }],
  });
  const expectedPlan = await getSavedMealPlan(context.database, deploymentId, plan.id);
  const edit = { plan_id: plan.id, persons: 90, dishes: [{ dish_id: 'pea_stew', serving_count: 2 }] };
  await scenario.revertEntries(await saveMealPlan(context, deploymentId, edit));
  expect(await getSavedMealPlan(context.database, deploymentId, plan.id)).toEqual(expectedPlan);
  await scenario.revertEntries(plan);
  expect(await listMealPlans(context.database, deploymentId)).toEqual([]);

  const firstEdit = await scenario.executeCommand('updateDeployment', {
    name: 'Storm',
    incident_number: '1',
  });
  await scenario.executeCommand('updateDeployment', { name: 'Fire' });
  await scenario.revertEntries(firstEdit);
  expect(await getDeployment(context.database, deploymentId)).toMatchObject({
    name: 'Fire',
    incident_number: null,
  });
  for (const receipt of [{ seqs: [1] }, await addLogEntry(context, deploymentId, { text: 'Rain' })])
    await expect(scenario.revertEntries(receipt)).rejects.toMatchObject({ code: 'entry_not_revertible' });
});
