import { expect, test } from 'vitest';
import { createUnitScenario } from '../../../test/support/unit-scenario';
import { MAX_UNITS_PER_ENTRY } from './unit-entries';

test('undo appends an entry that puts the unit back on its task with its timer @req:unit-status', async () => {
  const scenario = await createUnitScenario();
  const { id } = await scenario.checkInTestUnit({ callsign: 'Florian 1', contact_name: 'Mara Test' });
  scenario.setTime('13:00');
  const { seqs, ...task } = await scenario.createTask({ title: 'Pump', unit_ids: [id] });
  const expectedUnit = await scenario.getUnit(id);
  scenario.setTime('14:00');
  const receipt = await scenario.changeUnitStatus({ unit_ids: [id], status: 'resting' });
  await scenario.undoChange(receipt);

  expect(await scenario.getUnit(id)).toEqual(expectedUnit);
  expect(await scenario.getTask(task.id)).toEqual(task);
  expect(await scenario.listStatusStarts(id)).toEqual(['12:00 resting', '13:00 deployed']);
  expect(await scenario.getLastEntry()).toMatchObject({
    seq: 5,
    subject: 'Undone: Status change: #1 Florian 1',
    text: 'Reverts entry no. 4\n#1 Florian 1 · Resting → Deployed',
  });
  await expect(scenario.undoChange(receipt)).rejects.toMatchObject({ code: 'undo_conflict' });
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

  await scenario.undoChange(receipt);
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

  await expect(scenario.undoChange(receiptWithPlate)).rejects.toMatchObject({ code: 'undo_conflict' });
  await expect(scenario.undoChange(receiptWithoutPlate)).rejects.toMatchObject({ code: 'undo_conflict' });
});

test('a voided unit counts nowhere until the voiding is undone', async () => {
  const scenario = await createUnitScenario();
  const unit = await scenario.checkInTestUnit();
  scenario.setTime('13:00');
  const receipt = await scenario.voidUnit(unit.id, { reason: 'Entered twice' });

  expect((await scenario.listUnits({ status: 'all' })).totalCount).toBe(0);
  expect(await scenario.getPersonHours(unit.id)).toBe(0);
  await expect(scenario.updateUnit(unit.id, { crew: 1 })).rejects.toMatchObject({ code: 'unit_voided' });
  await scenario.undoChange(receipt);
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
    await scenario.undoChange(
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
  await scenario.undoChange(task);

  expect(await scenario.getUnit(unit.id)).toEqual(unit);
  expect(await scenario.listStatusStarts(unit.id)).toEqual(['12:00 resting']);
  expect(await scenario.getTask(task.id)).toMatchObject({ state: 'cancelled', unit_ids: [] });
});

test('an edit cannot be undone once another unit has checked in with the previous plate', async () => {
  const scenario = await createUnitScenario();
  const { id } = await scenario.checkInTestUnit({ plate: 'AW-1' });
  const receipt = await scenario.updateUnit(id, { plate: 'AW-2' });
  await scenario.checkInTestUnit({ plate: 'AW-1' });
  await expect(scenario.undoChange(receipt)).rejects.toMatchObject({ code: 'undo_conflict' });
});
