import { expect, test } from 'vitest';
import { mergeAndListConflicts, setUpSpareDevice } from '../../../test/support/diverged-devices';
import { createTestDeployment } from '../../../test/support/test-context';
import { countExpectedUnits, getAnnouncedUnit } from '../announced-units/announced-unit-queries';
import { createCommandExecutor } from '../commands/execute-command';
import { getUnit } from './get-unit';

const CALLSIGN = 'Florian Sinzig 1/44-1';

async function createScenario() {
  const { context, deploymentId, checkInTestUnit } = await createTestDeployment();
  return {
    executeCommand: createCommandExecutor(context, deploymentId),
    checkInCallsign: (callsign) => checkInTestUnit({ org: 'Feuerwehr', callsign, plate: '' }),
    readUnit: (id) => getUnit(context.database, deploymentId, id),
    readAnnouncement: (id) => getAnnouncedUnit(context.database, deploymentId, id),
  };
}

test('an edit reports a new possible match once', async () => {
  const { executeCommand, checkInCallsign } = await createScenario();
  await checkInCallsign(CALLSIGN);
  const edit = { unit_id: (await checkInCallsign('Kipper 1')).id, callsign: 'Florian Sinzig 1/44' };
  await expect(executeCommand('updateUnit', edit)).rejects.toMatchObject({ code: 'duplicate_unit' });
  await executeCommand('updateUnit', { ...edit, confirm_duplicate: true });
  expect((await executeCommand('updateUnit', { ...edit, notes: 'Winch' })).seqs).toHaveLength(1);
});

test('a split reports a possible match with any unit but its parent', async () => {
  const { executeCommand, checkInCallsign } = await createScenario();
  await checkInCallsign(CALLSIGN);
  const split = {
    unit_id: (await checkInCallsign('Florian Bonn 2/46')).id,
    leaders: 0,
    subleaders: 0,
    crew: 1,
  };
  await expect(
    executeCommand('splitUnit', { ...split, callsign: 'Florian Sinzig 1/44' }),
  ).rejects.toMatchObject({
    code: 'duplicate_unit',
  });
  expect(
    (await executeCommand('splitUnit', { ...split, callsign: 'Florian Bonn 2/46-2' })).seqs,
  ).toHaveLength(1);
});

test('correcting a callsign to an announced one is that unit’s arrival, until it is reverted', async () => {
  const { executeCommand, checkInCallsign, readUnit, readAnnouncement } = await createScenario();
  const [announcedId] = (await executeCommand('announceUnit', { callsign: CALLSIGN, request_number: 'A-17' }))
    .entity_ids;
  const unit = await checkInCallsign('Florian Sinzig 1/45-1');

  const receipt = await executeCommand('updateUnit', { unit_id: unit.id, callsign: CALLSIGN });
  expect(await readAnnouncement(announcedId)).toMatchObject({ state: 'arrived', unit_id: unit.id });
  expect(await readUnit(unit.id)).toMatchObject({ request_number: 'A-17' });

  await executeCommand('revertEntries', receipt);
  expect(await readAnnouncement(announcedId)).toMatchObject({ state: 'expected', unit_id: null });
  expect(await readUnit(unit.id)).toEqual(unit);
});

test('announced_unit_id marks the announcement as arrived, also if no field changes', async () => {
  const { executeCommand, checkInCallsign, readAnnouncement } = await createScenario();
  const [announcedId] = (await executeCommand('announceUnit', { callsign: CALLSIGN })).entity_ids;
  const unit = await checkInCallsign('Florian Sinzig 1/44');
  await executeCommand('updateUnit', { unit_id: unit.id, announced_unit_id: announcedId });
  expect(await readAnnouncement(announcedId)).toMatchObject({ state: 'arrived', unit_id: unit.id });
});

test('an arrival by an edit is merged', async () => {
  const { first, spare, deploymentId } = await setUpSpareDevice();
  await first.executeCommand('announceUnit', { callsign: 'Heros 22/51', vegan_count: 2 });
  const { id } = await first.checkInTestUnit({ callsign: 'Heros 22/15' });
  await first.executeCommand('updateUnit', { unit_id: id, callsign: 'Heros 22/51' });

  expect(await mergeAndListConflicts(first, spare)).toEqual([]);
  expect(await countExpectedUnits(spare.context.database, deploymentId)).toBe(0);
  expect((await spare.listUnits()).units.at(-1)).toMatchObject({ callsign: 'Heros 22/51', vegan_count: 2 });
});
