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

  expect((await mergeEntries(first, spare)).entries).toHaveLength(2);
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

test('a revert and a correction apply to an entry that an earlier merge copied', async () => {
  const { first, spare, unitIds } = await setUpSpareDevice();
  first.setTime('14:00');
  const { seqs } = await first.executeCommand('changeUnitStatus', { unit_ids: unitIds, status: 'deployed' });
  await mergeEntries(first, spare);
  await first.executeCommand('revertEntries', { seqs, unit_ids: [unitIds[0]] });
  await first.executeCommand('correctStatusStarts', {
    unit_ids: [unitIds[1]],
    status_since: toTestTime('13:00'),
  });

  expect(await mergeAndListConflicts(first, spare)).toEqual([]);
  expect((await spare.listUnits()).units).toMatchObject([
    { status: 'resting' },
    { deployed_since: toTestTime('13:00') },
    { deployed_since: toTestTime('14:00') },
  ]);
});

test('the edit of a merged unit applies to its original', async () => {
  const { first, spare } = await setUpSpareDevice();
  const { id } = await first.checkInTestUnit();
  await mergeEntries(first, spare);
  await spare.updateUnit((await spare.listUnits()).units[3].id, { crew: 4 });

  expect(await mergeAndListConflicts(spare, first)).toEqual([]);
  expect((await first.getUnit(id)).crew).toBe(4);
});
