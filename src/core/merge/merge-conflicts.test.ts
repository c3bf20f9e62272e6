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
import { toTestTime } from '../../../test/support/unit-scenario';
import { listExpectedUnits } from '../announced-units/announced-unit-queries';
import { getDeployment } from '../deployments/deployment-queries';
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

  expect(await mergeAndListConflicts(first, spare)).toEqual(['Checkout: 3\u00a0units']);
  const { units } = await spare.listUnits({ status: 'all' });
  expect(units.map(({ checked_out_at }) => checked_out_at)).toEqual([
    toTestTime('13:00'),
    toTestTime('13:00'),
    null,
  ]);
  expect((await spare.getLastEntry()).text).toContain('Not applied in full');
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

test('an earlier stay of a unit that returned to the spare device is added', async () => {
  const { first, spare } = await setUpSpareDevice();
  const { id } = await first.checkInTestUnit({ plate: 'AW-7' });
  first.setTime('13:00');
  await first.checkOutUnits({ unit_ids: [id] });
  spare.setTime('15:00');
  await spare.checkInTestUnit({ plate: 'AW-7' });

  expect(await mergeAndListConflicts(first, spare)).toEqual([]);
  expect((await spare.listUnits({ status: 'all', search: 'AW-7' })).units).toMatchObject([
    { checked_in_at: toTestTime('15:00'), checked_out_at: null },
    { checked_in_at: toTestTime('12:00'), checked_out_at: toTestTime('13:00') },
  ]);
});

test('an edit leaves the fields that the spare device edited too', async () => {
  const { first, spare, unitIds } = await setUpSpareDevice();
  await first.updateUnit(unitIds[0], { crew: 5, callsign: 'Florian 1', contact_name: 'Jo Driver' });
  await spare.updateUnit(unitIds[0], { crew: 6 });

  expect(await mergeAndListConflicts(first, spare)).toEqual(['Unit corrected: #1 Florian 1']);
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

test('one check-in without a plate or callsign to compare is a possible duplicate of each similar unit', async () => {
  const { first, spare } = await setUpSpareDevice();
  const details = { org: 'THW', vehicle: 'GKW', crew: 8 };
  for (const values of [{ callsign: 'Heros 2' }, { crew: 5 }, { plate: 'THW-1' }, { plate: 'THW-2' }])
    await first.checkInTestUnit({ ...details, ...values });
  await spare.checkInTestUnit({ ...details, callsign: 'Heros 1' });

  const { mergeActions } = await mergeEntries(first, spare);
  expect(mergeActions).toEqual(['check_in', 'check_in', 'similar_check_in', 'check_in']);
  expect((await spare.listUnits({ search: 'GKW' })).totalCount).toBe(5);
});

test('a return is a new stay, unless the spare device used or checked out the first stay afterwards', async () => {
  const { first, spare } = await setUpSpareDevice((device) => device.checkInTestUnit());
  const unitIds = (await first.listUnits()).units.map(({ id }) => id);
  first.setTime('13:00');
  await first.voidUnit(unitIds[2]);
  await first.checkOutUnits({ unit_ids: unitIds.toSpliced(2, 1) });
  first.setTime('14:00');
  await first.checkInTestUnit({ plate: 'AW-1', previous_unit_id: unitIds[0] });
  await first.checkInTestUnit({ plate: 'AW-2' });
  await first.checkInTestUnit({ plate: 'AW-3', occurred_at: toTestTime('12:00') });
  await first.checkInTestUnit({ previous_unit_id: unitIds[3] });
  spare.setTime('15:00');
  await spare.checkOutUnits({ unit_ids: [unitIds[1]] });
  await spare.changeUnitStatus({ unit_ids: unitIds.slice(2), status: 'deployed' });

  expect(await mergeAndListConflicts(first, spare)).toHaveLength(2);
  expect((await spare.listUnits({ status: 'all' })).units).toMatchObject([
    { checked_out_at: toTestTime('13:00') },
    { checked_out_at: toTestTime('15:00') },
    { status: 'deployed' },
    { status: 'deployed' },
    { status: 'resting', previous_unit_id: unitIds[0] },
  ]);
});

test('an edit does not confirm a duplicate of a unit that was entered on the spare device', async () => {
  const { first, spare, unitIds } = await setUpSpareDevice();
  await first.updateUnit(unitIds[0], { plate: 'AW-11' });
  await spare.checkInTestUnit({ plate: 'AW-11' });

  expect(await mergeAndListConflicts(first, spare)).toEqual(['Unit corrected: #1 AW-11']);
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

  expect(await mergeAndListConflicts(first, spare)).toEqual(['Unit split: #4 AW-7']);
  expect((await spare.listUnits()).totalCount).toBe(4);
});
