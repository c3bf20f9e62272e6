import { expect, test } from 'vitest';
import { addLogEntry, correctLogEntry, handOverShift } from '../../../test/support/commands';
import {
  mergeAndListConflicts,
  mergeEntries,
  setUpSpareDevice,
} from '../../../test/support/diverged-devices';
import { listEntries } from '../../../test/support/test-backups';
import { toTestTime } from '../../../test/support/unit-scenario';
import { createProfile } from '../profiles/profile-commands';

test('an entry that ends with a hash is no copy', async () => {
  const { first, spare, deploymentId } = await setUpSpareDevice();
  const { hash } = await addLogEntry(first.context, deploymentId, { text: 'Bridge closed' });
  await handOverShift(first.context, (await createProfile(first.context, { name: 'Jo Night' })).id);
  await addLogEntry(spare.context, deploymentId, { text: `Last printed hash: ${hash}` });

  expect((await mergeEntries(first, spare, (_entry, index) => index === 0)).mergedCount).toBe(1);
  expect((await mergeEntries(first, spare)).mergeActions).toEqual(['merged', 'text']);
});

test('a correction refers to the copy or the original of its entry, in either direction', async () => {
  const { first, spare, deploymentId } = await setUpSpareDevice();
  const original = await addLogEntry(first.context, deploymentId, { text: 'Gauge at 3 m' });
  const lastVersion = await correctLogEntry(first.context, deploymentId, original.seq, {
    text: 'Gauge at 4 m',
  });
  await mergeEntries(first, spare);
  const [copy, correction] = (await listEntries(spare.context, deploymentId)).slice(-2);
  expect(correction).toMatchObject({ kind: 'correction', corrects_id: copy.id });

  await correctLogEntry(spare.context, deploymentId, copy.seq, { text: copy.text.replace('3 m', '5 m') });
  await mergeEntries(spare, first);
  expect(await first.getLastEntry()).toMatchObject({
    corrects_id: lastVersion.id,
    text: expect.stringContaining('Gauge at 5 m'),
  });
});

test('an entry that is picked after a later one replaces no newer value', async () => {
  const { first, spare, unitIds } = await setUpSpareDevice();
  await first.updateUnit(unitIds[0], { crew: 5 });
  await first.changeUnitStatus({ unit_ids: unitIds.slice(0, 2), status: 'deployed' });
  first.setTime('13:00');
  await first.updateUnit(unitIds[0], { crew: 6 });
  await first.changeUnitStatus({ unit_ids: [unitIds[0]], status: 'resting' });
  await mergeEntries(first, spare, (_entry, index) => index >= 2);

  expect(await mergeAndListConflicts(first, spare)).toHaveLength(2);
  expect((await spare.listUnits()).units).toMatchObject([
    { crew: 6, status: 'resting' },
    { status: 'deployed' },
    { status: 'resting' },
  ]);
});

test('a check-in that is picked after its later entries gets their changes', async () => {
  const { first, spare } = await setUpSpareDevice();
  const { id } = await first.checkInTestUnit();
  await first.createTask({ title: 'Dike', unit_ids: [id] });
  await first.splitUnit(id, { leaders: 0, subleaders: 0, crew: 2 });
  first.setTime('13:00');
  await first.checkOutUnits({ unit_ids: [id] });
  await mergeEntries(first, spare, (_entry, index) => index > 0);

  expect(await mergeAndListConflicts(first, spare)).toEqual([]);
  const [parent, child] = (await spare.listUnits({ status: 'all' })).units.slice(3);
  expect(parent).toMatchObject({ crew: 6, checked_out_at: toTestTime('13:00') });
  expect(await spare.listTasks({ state: 'all' })).toMatchObject([{ unit_ids: [child.id] }]);
  expect((await mergeEntries(first, spare)).mergedCount).toBe(0);
});

test('the edit of a merged unit applies to its original', async () => {
  const { first, spare } = await setUpSpareDevice();
  const { id } = await first.checkInTestUnit();
  await mergeEntries(first, spare);
  await spare.updateUnit((await spare.listUnits()).units[3].id, { crew: 4 });

  expect(await mergeAndListConflicts(spare, first)).toEqual([]);
  expect((await first.getUnit(id)).crew).toBe(4);
});
