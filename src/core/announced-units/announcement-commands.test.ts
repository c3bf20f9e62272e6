import { expect, test } from 'vitest';
import { announceUnit, announceUnits, cancelAnnouncements, voidUnit } from '../../../test/support/commands';
import { mergeAndListConflicts, setUpSpareDevice } from '../../../test/support/diverged-devices';
import { createTestDeployment } from '../../../test/support/test-context';
import { listQueryAlternatives } from '../../domain/check-in/unit-suggestions';
import { createCommandExecutor } from '../commands/execute-command';
import { verifyChain } from '../hash-chain/verify-chain';
import { getForceSummary } from '../units/get-force-summary';
import { countExpectedUnits, listExpectedUnits, summarizeExpectedUnits } from './announced-unit-queries';

const ANNOUNCEMENT = {
  org: 'FF',
  callsign: 'Florian Sinzig 1/46-1',
  vehicles: [{ type: 'HLF 20', plate: 'AW-FW 46' }],
  strength: '1/8',
  formation: 'Zug 1',
  contact_name: 'Mara Test',
  contact_phone: '0171 3920012',
};
const MANY_ANNOUNCEMENTS = Array.from({ length: 120 }, (_, index) => ({ callsign: `Heros ${index}` }));

async function createAnnouncedDeployment(inputs = [ANNOUNCEMENT]) {
  const environment = await createTestDeployment();
  const { context, deploymentId } = environment;
  const ids = await announceUnits(context, deploymentId, inputs);
  return {
    ...environment,
    ids,
    getExpectedUnitCount: () => countExpectedUnits(context.database, deploymentId),
  };
}

test('announced units are logged and paged, and count toward no strength', async () => {
  const { context, deploymentId, clock, ids } = await createAnnouncedDeployment([
    ANNOUNCEMENT,
    ...MANY_ANNOUNCEMENTS,
  ]);
  const { database } = context;
  const firstPage = await listExpectedUnits(database, deploymentId, { limit: 100 });
  const lastPage = await listExpectedUnits(database, deploymentId, {
    limit: 100,
    cursor: firstPage.nextCursor,
  });

  expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(ids);
  expect(lastPage.nextCursor).toBeNull();
  expect(await summarizeExpectedUnits(database, deploymentId)).toEqual({
    unitCount: 121,
    unknownStrengthCount: 120,
    strength: { leaders: 0, subleaders: 1, crew: 8 },
  });
  expect((await getForceSummary(database, deploymentId, clock.getNow())).total.unitCount).toBe(0);
  expect(JSON.stringify(await database.selectFrom('log_entries').selectAll().execute())).not.toContain(
    'Mara',
  );
  expect((await verifyChain(context, deploymentId)).chainBreak).toBeNull();
});

test('an invalid or cancelled import announces nothing', async () => {
  const { context, deploymentId, getExpectedUnitCount } = await createAnnouncedDeployment([]);
  const controller = new AbortController();
  const progress = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(announceUnits(context, deploymentId, [...MANY_ANNOUNCEMENTS, {}])).rejects.toMatchObject({
    code: 'invalid_input',
  });
  await expect(announceUnits(context, deploymentId, MANY_ANNOUNCEMENTS, progress)).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(await getExpectedUnitCount()).toBe(0);
});

test.each([
  [{ plate: 'aw fw46' }, 0, { formation: 'Zug 1', contact_name: 'Mara Test' }],
  [{ callsign: 'Fl. Sinzig 01-46-01', contact_name: 'Bea' }, 0, { contact_name: 'Bea', contact_phone: null }],
  [{ callsign: ANNOUNCEMENT.callsign, org: 'THW' }, 1, { formation: null }],
  [{ callsign: 'Sinzig 1/46-1' }, 0, { formation: 'Zug 1' }],
  [{ callsign: 'Heros Sinzig 1/46-1' }, 1, { formation: null }],
  [{ callsign: 'Florian Sinzig 1/46' }, 1, { formation: null }],
])('the check-in %j leaves %i expected', async (input, expectedCount, expectedFields) => {
  const { checkInTestUnit, getExpectedUnitCount } = await createAnnouncedDeployment();
  expect(await checkInTestUnit(input)).toMatchObject(expectedFields);
  expect(await getExpectedUnitCount()).toBe(expectedCount);
});

test('a prefilled arrival keeps cleared fields empty, ignores an outdated id, and can be voided', async () => {
  const { context, deploymentId, checkInTestUnit, getExpectedUnitCount, ids } =
    await createAnnouncedDeployment();
  const unit = await checkInTestUnit({ announced_unit_id: ids[0], is_prefilled: true });
  expect([unit.contact_name, await getExpectedUnitCount()]).toEqual([null, 0]);
  for (const announcedUnitId of [ids[0], 'unknown']) {
    expect((await checkInTestUnit({ announced_unit_id: announcedUnitId })).contact_name).toBeNull();
  }
  await voidUnit(context, deploymentId, unit.id);
  expect(await getExpectedUnitCount()).toBe(1);
});

test('cancels and restores only expected units', async () => {
  const { context, deploymentId, checkInTestUnit, getExpectedUnitCount, ids } =
    await createAnnouncedDeployment([ANNOUNCEMENT, { org: 'THW' }]);
  await checkInTestUnit({ plate: 'AW-FW 46' });
  expect(await cancelAnnouncements(context, deploymentId, 'all')).toEqual([ids[1]]);
  const receipt = await createCommandExecutor(context, deploymentId)('announceUnits', {
    units: [],
    restored_ids: ids,
  });
  expect(receipt.entity_ids).toEqual([ids[1]]);
  expect(await getExpectedUnitCount()).toBe(1);
});

test('refuses to announce an expected or present unit', async () => {
  const { context, deploymentId, checkInTestUnit } = await createAnnouncedDeployment();
  await expect(announceUnit(context, deploymentId, ANNOUNCEMENT)).rejects.toMatchObject({
    code: 'announced_unit_duplicate',
  });
  await checkInTestUnit({ plate: 'AW-FW 46' });
  await expect(announceUnit(context, deploymentId, ANNOUNCEMENT)).rejects.toMatchObject({
    code: 'duplicate_unit',
  });
});

test('announces a similar unit once it is declared distinct', async () => {
  const { context, deploymentId, ids, getExpectedUnitCount } = await createAnnouncedDeployment();
  const input = { ...ANNOUNCEMENT, vehicles: [{ plate: 'AW-XY 1' }] };
  await expect(announceUnit(context, deploymentId, input)).rejects.toMatchObject({
    code: 'announced_unit_duplicate',
  });
  await announceUnit(context, deploymentId, { ...input, distinct_unit_ids: ids });
  expect(await getExpectedUnitCount()).toBe(2);
});

test('an edit changes only the patched fields of an expected unit', async () => {
  const { context, deploymentId, ids, checkInTestUnit } = await createAnnouncedDeployment([
    ANNOUNCEMENT,
    { callsign: 'Heros 22/51' },
  ]);
  const updateUnit = (index, patch, options) =>
    createCommandExecutor(context, deploymentId)(
      'updateAnnouncedUnit',
      { announced_unit_id: ids[index], patch },
      options,
    );
  const patch = { strength: '1/5', formation: '', parking_area: 'P3' };
  const base_seq = (await updateUnit(0, patch)).seqs[0] - 1;
  await expect(updateUnit(0, { strength: '1/4' }, { base_seq })).rejects.toMatchObject({
    code: 'edit_conflict',
    parameters: { stored_value: '0/1/5/6', edited_value: '0/1/4/5' },
  });
  await updateUnit(0, { request_number: 'A-17' }, { base_seq });
  expect((await listExpectedUnits(context.database, deploymentId, { limit: 1 })).items).toMatchObject([
    { crew: 5, formation: null, parking_area: 'P3', contact_name: 'Mara Test' },
  ]);
  expect((await updateUnit(0, patch)).seqs).toEqual([]);
  await expect(updateUnit(1, { callsign: '' })).rejects.toMatchObject({ code: 'invalid_input' });
  await expect(updateUnit(1, { vehicles: [{ plate: 'AW-FW 46' }] })).rejects.toMatchObject({
    parameters: { reason: 'similar_announcement' },
  });
  await checkInTestUnit({ plate: 'AW-FW 46' });
  await expect(updateUnit(0, patch)).rejects.toMatchObject({ code: 'announced_unit_not_expected' });
});

test('an edit made on another device is merged', async () => {
  const { first, spare, deploymentId } = await setUpSpareDevice();
  const [announced_unit_id] = await announceUnits(first.context, deploymentId, [{ callsign: 'Heros 22/51' }]);
  await createCommandExecutor(first.context, deploymentId)('updateAnnouncedUnit', {
    announced_unit_id,
    patch: { strength: '1/5' },
  });
  expect(await mergeAndListConflicts(first, spare)).toEqual([]);
  expect((await listExpectedUnits(spare.context.database, deploymentId, { limit: 2 })).items).toMatchObject([
    { crew: 5 },
  ]);
});

test('the search finds announced units by category, long vehicle name and unit type', async () => {
  const { context, deploymentId } = await createAnnouncedDeployment([
    ANNOUNCEMENT,
    { callsign: 'Heros 22/51', vehicles: [{ type: 'GKW' }], unit_type: 'Bergungsgruppe' },
  ]);
  async function searchCallsigns(query) {
    const options = { alternatives: listQueryAlternatives(query), limit: 10 };
    const { items } = await listExpectedUnits(context.database, deploymentId, options);
    return items.map(({ callsign }) => callsign);
  }

  expect(await searchCallsigns('Löschfahrzeuge')).toEqual([ANNOUNCEMENT.callsign]);
  expect(await searchCallsigns('Gerätekraftwagen')).toEqual(['Heros 22/51']);
  expect(await searchCallsigns('bergungsgr')).toEqual(['Heros 22/51']);
});
