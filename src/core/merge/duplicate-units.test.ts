import fc from 'fast-check';
import { expect, test } from 'vitest';
import { announceUnits } from '../../../test/support/commands';
import {
  mergeAndListConflicts,
  mergeEntries,
  reviewMerge,
  setUpSpareDevice,
} from '../../../test/support/diverged-devices';
import {
  createSpellingVariant,
  ORIGINAL_RECORDS,
  spellingVariationArbitrary,
} from '../../../test/support/spelling-variants';
import { toTestTime } from '../../../test/support/unit-scenario';
import { chooseAllFields } from '../../domain/identity/combine-records';
import { listExpectedUnits } from '../announced-units/announced-unit-queries';
import { executeStationCommand } from '../share/execute-station-command';
import { applyMerge, previewMerge } from './merge-backup';

const STRENGTH = { leaders: 0, subleaders: 1, crew: 8 };
const ORIGINAL = {
  ...{
    org: 'THW',
    callsign: 'Heros Sinzig 22/51',
    vehicle: 'GKW',
    plate: 'THW-1',
    leaders: 1,
    subleaders: 2,
    crew: 12,
  },
  ...{ additional_vehicles: [{ type: 'MTW', plate: 'THW-2' }], contact_name: 'Jo Driver' },
};
const DUPLICATE = {
  org: 'THW',
  callsign: 'heros sinzig 2251',
  vehicle: 'GKW',
  parking_area: 'B3',
  ...STRENGTH,
};

async function setUpDuplicateUnit(original = ORIGINAL, duplicate = DUPLICATE, changeOriginal) {
  const devices = await setUpSpareDevice();
  const fileUnit = await devices.first.checkInTestUnit(original);
  devices.first.setTime('13:00');
  await changeOriginal?.(devices.first, fileUnit.id);
  devices.spare.setTime('15:00');
  return { ...devices, fileId: fileUnit.id, deviceId: (await devices.spare.checkInTestUnit(duplicate)).id };
}

test.each([
  [
    { callsign: 'Florian 1/44', plate: 'AW-F 1' },
    { callsign: 'Florian 1/44', plate: 'BN-F 2', vehicle: 'TSF', crew: 5 },
  ],
  [
    { callsign: 'Kipper 1', org: 'Spedition Klein' },
    { callsign: 'Kipper 1', org: 'Bauhof' },
  ],
  [{ plate: 'AW-F 1' }, { callsign: 'Florian 1/44' }],
  [{ callsign: 'Florian 1/44' }, { callsign: 'Florian 1/44-1' }],
])('%j and %j require an answer, and "Another unit" keeps both', async (...records) => {
  const { first, spare } = await setUpDuplicateUnit(
    ...records.map((record) => ({ org: 'Feuerwehr', vehicle: 'LF 20', ...STRENGTH, ...record })),
  );
  const { branch, review } = await reviewMerge(first, spare);
  expect(review.pairs.map(({ choices }) => choices)).toEqual([undefined]);
  await expect(applyMerge(spare.context, branch, review)).rejects.toThrow();

  expect((await mergeEntries(first, spare, null)).conflicts).toEqual([]);
  expect((await spare.listUnits()).totalCount).toBe(5);
  expect(await mergeEntries(spare, first)).toMatchObject({
    pairs: [],
    conflicts: [],
    addedUnits: { length: 1 },
  });
});

test('combining fills the empty fields, takes the chosen values and holds in later merges', async () => {
  const { first, spare, fileId, deviceId } = await setUpDuplicateUnit();
  const expectedUnit = {
    ...{ crew: 12, contact_name: 'Jo Driver', parking_area: 'B3', checked_in_at: toTestTime('12:00') },
    vehicles: [{ plate: 'THW-1' }, { plate: 'THW-2' }],
  };
  await mergeEntries(first, spare, { vehicles: 'candidate', strength: 'candidate' });
  expect((await spare.listUnits()).units.slice(3)).toMatchObject([{ id: deviceId, ...expectedUnit }]);

  await first.changeUnitStatus({ unit_ids: [fileId], status: 'deployed' });
  expect(await mergeEntries(first, spare)).toMatchObject({ pairs: [], conflicts: [] });
  expect(await mergeEntries(spare, first)).toMatchObject({ pairs: [], conflicts: [] });
  for (const device of [first, spare])
    expect((await device.listUnits()).units.slice(3)).toMatchObject([
      { ...expectedUnit, status: 'deployed' },
    ]);
});

test.each([
  ['correction', 'known', 4 * 10],
  ['correction', 'candidate', 4 * 7],
  ['change', 'known', 9 + 2 * 7 + 10],
  ['change', 'candidate', 9 + 3 * 7],
])(
  'after a strength %s in the file, the choice %s gives %i person-hours',
  async (mode, side, expectedHours) => {
    const { first, spare, fileId, deviceId } = await setUpDuplicateUnit(
      DUPLICATE,
      { ...DUPLICATE, crew: 9 },
      (device, id) => device.updateUnit(id, { crew: 6, parking_area: 'C1', mode }),
    );
    spare.setTime('16:00');

    expect((await mergeEntries(first, spare, chooseAllFields(side))).conflicts).toEqual([]);
    expect(await spare.getPersonHours(deviceId)).toBe(expectedHours);
    expect((await spare.getUnit(deviceId)).parking_area).toBe(side === 'known' ? 'B3' : 'C1');

    await spare.updateUnit(deviceId, { crew: 3, mode: 'change' });
    spare.setTime('17:00');
    expect(await mergeAndListConflicts(spare, first)).toEqual([]);
    expect(await first.getPersonHours(fileId)).toBe(expectedHours + 4);
  },
);

test('a spelling variant of a unit is never added without confirmation @req:duplicate-check', async () => {
  const { first, spare } = await setUpSpareDevice();
  for (const record of ORIGINAL_RECORDS) await first.checkInTestUnit({ ...record, vehicle: 'MTW' });
  const { branch } = await reviewMerge(first, spare);
  for (const variation of fc.sample(spellingVariationArbitrary, { seed: 1, numRuns: 60 })) {
    const { org_name, callsign, plate, vehicles } = createSpellingVariant(variation);
    const { id } = await spare.checkInTestUnit({
      org: org_name || 'Bauhof',
      callsign,
      plate,
      vehicle: vehicles[0].type,
    });
    const { pairs } = await previewMerge(spare.context, branch);
    expect(pairs, callsign).toMatchObject([
      { fileUnit: { callsign: ORIGINAL_RECORDS[variation.index].callsign } },
    ]);
    await spare.voidUnit(id);
  }
});

test('an organization that both devices added has one id', async () => {
  const { first, spare } = await setUpDuplicateUnit(
    { org: 'Spedition Klein', plate: 'K-L 1' },
    { org: 'spedition klein', plate: 'BN-X 22' },
  );
  await mergeEntries(first, spare);
  expect(new Set((await spare.listUnits()).units.slice(3).map(({ org_id }) => org_id)).size).toBe(1);
});

test('announcements of both devices are combined, and one whose unit arrived on the other device is not expected', async () => {
  const { first, spare, deploymentId } = await setUpSpareDevice();
  const [announced_unit_id] = await announceUnits(first.context, deploymentId, [
    { callsign: 'Heros 1', contact_name: 'Jo Driver', formation: 'Zug 1' },
    { callsign: 'Heros 2' },
  ]);
  await first.executeCommand('updateAnnouncedUnit', { announced_unit_id, patch: { strength: '1/5' } });
  await first.checkInTestUnit({ callsign: 'Florian 3' });
  await announceUnits(spare.context, deploymentId, [
    { callsign: 'Heros 1', formation: 'Zug 2' },
    { callsign: 'Florian 3' },
  ]);
  await spare.checkInTestUnit({ callsign: 'Heros 2' });

  expect(await mergeAndListConflicts(first, spare)).toEqual(['value_differs Heros 1']);
  expect((await listExpectedUnits(spare.context.database, deploymentId, { limit: 10 })).items).toMatchObject([
    { callsign: 'Heros 1', contact_name: 'Jo Driver', formation: 'Zug 2', crew: 5 },
  ]);
});

test("a station's command that names the first phone's id applies to the combined unit", async () => {
  const { first, spare, deploymentId, fileId, deviceId } = await setUpDuplicateUnit(DUPLICATE);
  await mergeEntries(first, spare);
  spare.setTime('16:00');
  await executeStationCommand(spare.context, 'terminal', {
    command_id: 'a'.repeat(32),
    command_name: 'checkOutUnits',
    deployment_id: deploymentId,
    station: { id: 'gate', name: 'North gate', operator_name: 'Robin Test' },
    input: { unit_ids: [fileId] },
  });
  expect(await spare.getUnit(deviceId)).toMatchObject({ checked_out_at: toTestTime('16:00') });
});
