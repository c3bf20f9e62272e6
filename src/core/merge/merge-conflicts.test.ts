import { expect, test } from 'vitest';
import {
  announceUnits,
  archiveDeployment,
  cancelAnnouncements,
  saveMealPlan,
  updateDeployment,
} from '../../../test/support/commands';
import {
  mergeAndListConflicts,
  mergeEntries,
  setUpSpareDevice,
} from '../../../test/support/diverged-devices';
import { listEntries } from '../../../test/support/test-backups';
import { toTestTime } from '../../../test/support/unit-scenario';
import { filterUnitRecords } from '../../domain/exports/filter-unit-records';
import { listExpectedUnits } from '../announced-units/announced-unit-queries';
import { getDeployment } from '../deployments/deployment-queries';
import { findLatestStay } from '../identity/find-latest-stay';
import { listMealPlans } from '../meals/meal-queries';
import { getTaskDetail } from '../tasks/task-units';

test('a task that ended before the spare device used its units enters only their histories', async () => {
  const { first, spare, unitIds, deploymentId } = await setUpSpareDevice();
  first.setTime('13:00');
  const { id } = await first.createTask({ title: 'Dike', unit_ids: unitIds });
  first.setTime('14:00');
  await first.completeTask(id);
  spare.setTime('15:00');
  await spare.createTask({ title: 'Pump', unit_ids: [unitIds[0]] });
  await spare.checkOutUnits({ unit_ids: [unitIds[1]] });
  spare.setTime('15:30');

  expect(await mergeAndListConflicts(first, spare)).toEqual([]);
  const { units } = await spare.listUnits({ status: 'all' });
  expect(units.map(({ status }) => status)).toEqual(['deployed', 'checked_out', 'resting']);
  expect(await Promise.all(unitIds.map(spare.getDeployedMinutes))).toEqual([90, 60, 60]);
  const [task] = await spare.listTasks({ state: 'closed' });
  expect(task).toMatchObject({ task_number: 2, title: 'Dike', done_at: toTestTime('14:00') });
  expect((await getTaskDetail(spare.context.database, deploymentId, task.id)).pastAssignments).toHaveLength(
    3,
  );
  expect((await spare.verifyChain()).chainBreak).toBeNull();
});

test('a checkout applies with its time, except to a unit that the spare device used later', async () => {
  const { first, spare, unitIds } = await setUpSpareDevice();
  first.setTime('13:00');
  await first.checkOutUnits({ unit_ids: unitIds });
  spare.setTime('15:00');
  await spare.checkOutUnits({ unit_ids: [unitIds[1]] });
  await spare.changeUnitStatus({ unit_ids: [unitIds[2]], status: 'deployed' });

  expect(await mergeAndListConflicts(first, spare)).toEqual(['change_blocked #3 AW-3']);
  const { units } = await spare.listUnits({ status: 'all' });
  expect(units.map(({ checked_out_at }) => checked_out_at)).toEqual([
    toTestTime('13:00'),
    toTestTime('13:00'),
    null,
  ]);
  expect((await listEntries(spare.context, spare.deploymentId)).slice(-2)).toMatchObject([
    { text: expect.stringContaining('Not applied in full') },
    { text: expect.stringContaining('#3 AW-3'), control_mark: 'Open' },
  ]);
});

test('a unit and a task that were entered again are not added, and take the original times', async () => {
  const { first, spare } = await setUpSpareDevice();
  first.setTime('13:00');
  const original = await first.checkInTestUnit({ org: 'Spedition Klein', callsign: 'Kipper 1', crew: 2 });
  await first.createTask({ title: 'Sandbags', unit_ids: [original.id] });
  spare.setTime('15:00');
  const { id } = await spare.checkInTestUnit({ org: 'Spedition Klein', callsign: 'kipper 1', crew: 2 });
  await spare.createTask({ title: 'sandbags', unit_ids: [id] });
  spare.setTime('16:00');
  await spare.checkOutUnits({ unit_ids: [id] });

  expect(await mergeAndListConflicts(first, spare)).toEqual([]);
  expect((await spare.listUnits({ status: 'all' })).totalCount).toBe(4);
  expect(await spare.listTasks({ state: 'all' })).toHaveLength(1);
  expect(await spare.getPersonHours(id)).toBe(3 * 3);
  expect(await spare.getDeployedMinutes(id)).toBe(180);
});

test('an earlier stay of a unit that returned to the spare device is added and linked', async () => {
  const { first, spare } = await setUpSpareDevice();
  const { id } = await first.checkInTestUnit({ plate: 'AW-7' });
  first.setTime('13:00');
  await first.checkOutUnits({ unit_ids: [id] });
  spare.setTime('15:00');
  await spare.checkInTestUnit({ plate: 'AW-7' });

  expect(await mergeAndListConflicts(first, spare)).toEqual([]);
  expect((await spare.listUnits({ status: 'all', search: 'AW-7' })).units).toMatchObject([
    { checked_in_at: toTestTime('15:00'), checked_out_at: null, previous_unit_id: id },
    { checked_in_at: toTestTime('12:00'), checked_out_at: toTestTime('13:00') },
  ]);
  const records = (await spare.listUnits({ status: 'all' })).units.map((unit) => ({ unit }));
  expect(filterUnitRecords(records, { unit_id: id })).toHaveLength(2);
  expect((await findLatestStay(spare.context.database, await spare.getUnit(id))).unit_number).toBe(4);
});

test('an edit leaves the fields that the spare device edited too', async () => {
  const { first, spare, unitIds } = await setUpSpareDevice();
  await first.updateUnit(unitIds[0], { crew: 5, callsign: 'Florian 1', contact_name: 'Jo Driver' });
  await spare.updateUnit(unitIds[0], { crew: 6 });

  expect((await mergeEntries(first, spare)).conflicts).toMatchObject([
    { title: '#1 Florian 1', values: [{ label: 'Strength', deviceText: '0/1/6/7', fileText: '0/1/5/6' }] },
  ]);
  expect(await spare.getUnit(unitIds[0])).toMatchObject({
    crew: 6,
    callsign: 'Florian 1',
    contact_name: 'Jo Driver',
  });
});

test('a task stays open for a unit that the spare device added to it', async () => {
  const { first, spare, unitIds } = await setUpSpareDevice((device) => device.createTask({ title: 'Dike' }));
  const [{ id }] = await first.listTasks({ state: 'open' });
  await first.assignUnits(id, { unit_ids: [unitIds[0]] });
  first.setTime('13:00');
  await first.completeTask(id);
  spare.setTime('15:00');
  await spare.assignUnits(id, { unit_ids: [unitIds[1]] });

  expect(await mergeAndListConflicts(first, spare)).toHaveLength(1);
  expect(await spare.getTask(id)).toMatchObject({ state: 'open', unit_ids: [unitIds[1]] });
  expect(await spare.getDeployedMinutes(unitIds[0])).toBe(60);
});

test('a later change finds a unit that was merged before, in either direction', async () => {
  const { first, spare } = await setUpSpareDevice();
  const { id } = await first.checkInTestUnit();
  await mergeAndListConflicts(first, spare);
  await first.changeUnitStatus({ unit_ids: [id], status: 'deployed' });
  await mergeAndListConflicts(first, spare);
  const { units } = await spare.listUnits({ status: 'deployed' });
  spare.setTime('15:00');
  await spare.checkOutUnits({ unit_ids: [units[0].id] });

  expect(await mergeAndListConflicts(spare, first)).toEqual([]);
  expect(await first.getUnit(id)).toMatchObject({ checked_out_at: toTestTime('15:00') });
});

test('announced units, meal plans and deployment details are merged, and archiving is not', async () => {
  const { first, spare, deploymentId } = await setUpSpareDevice();
  const { database } = spare.context;
  const announcements = ['Heros 1', 'Heros 2', 'Heros 3', 'Heros 4'].map((callsign) => ({ callsign }));
  const ids = await announceUnits(first.context, deploymentId, announcements);
  await announceUnits(spare.context, deploymentId, announcements.slice(0, 1));
  await cancelAnnouncements(first.context, deploymentId, [ids[2]]);
  await first.checkInTestUnit(announcements[3]);
  const menu = { persons: 9, dishes: [{ dish_id: 'pea_stew', serving_count: 1 }] };
  const plan = await saveMealPlan(first.context, deploymentId, menu);
  await updateDeployment(first.context, deploymentId, { incident_number: '4711' });
  await archiveDeployment(first.context, deploymentId, {});

  expect(await mergeAndListConflicts(first, spare)).toEqual([]);
  const { items } = await listExpectedUnits(database, deploymentId, { limit: 10 });
  expect(items).toMatchObject(announcements.slice(0, 2));
  expect(await listMealPlans(database, deploymentId)).toEqual([plan]);
  expect(await getDeployment(database, deploymentId)).toMatchObject({
    incident_number: '4711',
    status: 'active',
  });
  expect((await spare.listUnits()).totalCount).toBe(4);
});

test('a return is a new stay, unless the spare device used the first stay afterwards', async () => {
  const { first, spare, unitIds } = await setUpSpareDevice();
  first.setTime('13:00');
  await first.checkOutUnits({ unit_ids: unitIds });
  first.setTime('14:00');
  for (const plate of ['AW-1', 'AW-2', 'AW-3']) await first.checkInTestUnit({ plate });
  spare.setTime('15:00');
  await spare.checkOutUnits({ unit_ids: [unitIds[1]] });
  await spare.changeUnitStatus({ unit_ids: [unitIds[2]], status: 'deployed' });

  expect(await mergeAndListConflicts(first, spare)).toEqual([
    'change_blocked #3 AW-3',
    'departure_unclear #5 AW-2',
  ]);
  expect((await spare.listUnits({ status: 'all' })).units).toMatchObject([
    { checked_out_at: toTestTime('13:00') },
    { checked_out_at: toTestTime('13:00') },
    { status: 'deployed' },
    { previous_unit_id: unitIds[0] },
    { previous_unit_id: unitIds[1] },
  ]);
});

test('a unit that the two devices sent to different tasks is listed, unless it was back in between', async () => {
  const { first, spare, unitIds } = await setUpSpareDevice();
  const { id } = await first.createTask({ title: 'Dike', unit_ids: unitIds });
  first.setTime('13:00');
  await first.releaseUnits(id, { unit_ids: unitIds.slice(1) });
  spare.setTime('14:00');
  await spare.createTask({ title: 'Pump', unit_ids: unitIds });

  expect(await mergeAndListConflicts(first, spare)).toEqual([
    'assignments_overlap #1 AW-1 · Task 2: Dike · Task 1: Pump',
  ]);
});

test('voiding a unit that the other device used is a conflict in either direction', async () => {
  const { first, spare, unitIds } = await setUpSpareDevice();
  await first.voidUnit(unitIds[0]);
  await spare.changeUnitStatus({ unit_ids: [unitIds[0]], status: 'deployed' });

  expect(await mergeAndListConflicts(first, spare)).toEqual(['change_blocked #1 AW-1']);
  expect(await mergeAndListConflicts(spare, first)).toEqual(['unit_voided #1 AW-1']);
  expect((await spare.getUnit(unitIds[0])).status).toBe('deployed');
});

test('a change that was undone in the file is no conflict until its undo is undone', async () => {
  const { first, spare, unitIds } = await setUpSpareDevice();
  const checkout = await first.executeCommand('checkOutUnits', { unit_ids: [unitIds[0]] });
  const revert = await first.executeCommand('revertEntries', checkout);
  spare.setTime('14:00');
  await spare.changeUnitStatus({ unit_ids: [unitIds[0]], status: 'deployed' });
  expect(await mergeAndListConflicts(first, spare)).toEqual([]);

  await first.executeCommand('revertEntries', revert);
  expect(await mergeAndListConflicts(first, spare)).toEqual(['target_missing #1 AW-1']);
});

test('a split that was repeated on the spare device moves no person twice', async () => {
  const { first, spare, unitIds } = await setUpSpareDevice();
  for (const device of [first, spare]) {
    device.clock.advanceMinutes(60);
    await device.splitUnit(unitIds[0], { leaders: 0, subleaders: 0, crew: 2 });
  }

  expect(await mergeAndListConflicts(first, spare)).toEqual(['change_blocked #1 AW-1']);
  expect((await spare.listUnits()).units.map(({ crew }) => crew)).toEqual([6, 8, 8, 2]);
});

test('an edit that duplicates a unit entered on the spare device is listed', async () => {
  const { first, spare, unitIds } = await setUpSpareDevice();
  await first.updateUnit(unitIds[0], { plate: 'AW-11' });
  await spare.checkInTestUnit({ plate: 'AW-11' });

  expect(await mergeAndListConflicts(first, spare)).toEqual(['unit_duplicated #4 AW-11 · #1 AW-11']);
});

test('an assignment does not outlast a task that the spare device closed', async () => {
  const { first, spare, unitIds } = await setUpSpareDevice((device) => device.createTask({ title: 'Dike' }));
  const [{ id }] = await first.listTasks({ state: 'open' });
  await first.assignUnits(id, { unit_ids: [unitIds[0]] });
  spare.setTime('13:00');
  await spare.cancelTask(id);
  spare.setTime('18:00');
  await spare.checkOutUnits({ unit_ids: [unitIds[0]] });

  expect(await mergeAndListConflicts(first, spare)).toEqual([]);
  expect(await spare.getDeployedMinutes(unitIds[0])).toBe(60);
});

test('a unit that was entered again is not added, even if a split has since moved its plate', async () => {
  const { first, spare } = await setUpSpareDevice();
  const { id } = await first.checkInTestUnit({ plate: 'AW-7' });
  await first.splitUnit(id, { vehicle_indexes: [0], leaders: 0, subleaders: 0, crew: 2 });
  await spare.checkInTestUnit({ plate: 'AW-7' });

  expect(await mergeAndListConflicts(first, spare)).toEqual([]);
  expect((await spare.listUnits()).units.slice(3)).toMatchObject([
    { crew: 6, vehicles: [] },
    { crew: 2, vehicles: [{ plate: 'AW-7' }] },
  ]);
});

const PART_STRENGTH = { leaders: 0, subleaders: 0, crew: 2 };

test.each([
  ['a strength', 'updateUnit', { crew: 7, mode: 'change' }],
  ['a checkout', 'checkOutUnits', {}],
  ['a check-in of the part', 'checkInUnit', { org: 'Feuerwehr', ...PART_STRENGTH }],
])(
  '%s that was entered without knowing a split is listed in either direction',
  async (_, commandName, input) => {
    for (const isSplitInFile of [true, false]) {
      const { first, spare, unitIds } = await setUpSpareDevice();
      const [splittingDevice, otherDevice] = isSplitInFile ? [first, spare] : [spare, first];
      first.setTime('13:00');
      await splittingDevice.splitUnit(unitIds[0], PART_STRENGTH);
      first.setTime('14:00');
      await otherDevice.executeCommand(commandName, {
        unit_id: unitIds[0],
        unit_ids: [unitIds[0]],
        ...input,
      });
      expect(await mergeAndListConflicts(first, spare)).toEqual([expect.stringMatching(/^parts_unclear /)]);
    }
  },
);
