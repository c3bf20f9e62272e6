import { expect, test } from 'vitest';
import {
  addLogEntry,
  announceUnits,
  archiveDeployment,
  checkOutUnits,
  correctLogEntry,
  handOverShift,
  splitUnit,
  updateUnit,
  voidUnit,
} from '../../../test/support/commands';
import { mergeEntries, reviewMerge, setUpSpareDevice } from '../../../test/support/diverged-devices';
import { dumpTables, getChainBreak, listEntries } from '../../../test/support/test-backups';
import { executeRawSql } from '../../../test/support/test-context';
import { anonymiseDeployment } from '../anonymisation/anonymise-deployment';
import { createProfile } from '../profiles/profile-commands';
import { listUnits } from '../units/list-units';
import { applyMerge } from './merge-backup';

test('appends the entries backdated, with their original hashes', async () => {
  const { first, spare, deploymentId } = await setUpSpareDevice();
  const details = {
    callsign: 'Florian 7',
    contact_name: 'Jo Driver',
    contact_phone: '0170 1234567',
    diesel_liters: 80,
  };
  const unit = await first.checkInTestUnit({
    ...details,
    vehicle: 'LF 20',
    additional_vehicles: [{ plate: 'AW-8', is_trailer: true }],
  });
  await correctLogEntry(first.context, deploymentId, 2, { text: 'Plate is AW-11', sender: 'Gate' });
  const originals = await listEntries(first.context, deploymentId);
  first.clock.advanceMinutes(90);

  await mergeEntries(first, spare);
  const expectCitation = ({ hash, occurred_at }) => ({
    occurred_at,
    text: expect.stringContaining(hash),
    writer_name: 'Kim Spare',
  });
  expect((await listEntries(spare.context, deploymentId)).slice(6)).toMatchObject([
    expectCitation(originals[4]),
    { ...expectCitation(originals[5]), kind: 'correction', corrects_id: originals[1].id, sender: 'Gate' },
  ]);
  const mergedUnit = await spare.context.database
    .selectFrom('units')
    .selectAll()
    .where('unit_number', '=', 4)
    .executeTakeFirst();
  expect(mergedUnit).toMatchObject({
    ...details,
    crew: 8,
    org_id: unit.org_id,
    checked_in_at: unit.checked_in_at,
  });
  expect(JSON.parse(mergedUnit.vehicles)).toEqual(unit.vehicles);
  expect(await getChainBreak(spare.context, deploymentId)).toBeNull();
});

test('merges nothing twice, in either direction', async () => {
  const { first, spare, deploymentId } = await setUpSpareDevice();
  await first.checkInTestUnit();
  await addLogEntry(first.context, deploymentId, { text: 'Bridge closed' });

  expect((await mergeEntries(first, spare)).entries).toHaveLength(2);
  expect((await mergeEntries(first, spare)).entries).toEqual([]);
  expect((await mergeEntries(spare, first)).entries).toMatchObject([
    { subject: 'Continued from a backup' },
    { text: 'Spare phone in use' },
  ]);
  expect((await mergeEntries(first, spare)).entries).toEqual([]);
});

test('counts no unit twice that was also checked in on the spare device, manually or by a terminal', async () => {
  const { first, spare } = await setUpSpareDevice();
  for (const device of [first, spare]) {
    await device.checkInTestUnit({ plate: 'AW-7' });
    await device.checkInTestUnit({ idempotency_key: 'delivered-before-merge' });
    await device.checkInTestUnit({ org: 'Spedition Klein', callsign: 'Kipper 1' });
  }
  await first.checkInTestUnit({ idempotency_key: 'delivered-after-merge' });

  expect((await mergeEntries(first, spare)).pairs).toHaveLength(2);
  await spare.checkInTestUnit({ idempotency_key: 'delivered-after-merge' });
  expect((await dumpTables(spare.context)).units).toHaveLength(7);
});

test('a unit that left or was voided on the first device does not count toward the strength', async () => {
  const { first, spare, deploymentId } = await setUpSpareDevice();
  const departedUnit = await first.checkInTestUnit({ plate: 'AW-7' });
  await voidUnit(first.context, deploymentId, (await first.checkInTestUnit()).id, {});
  first.clock.advanceMinutes(30);
  await checkOutUnits(first.context, deploymentId, { unit_ids: [departedUnit.id] });
  first.clock.advanceMinutes(30);
  await first.checkInTestUnit({ plate: 'AW-7' });

  await mergeEntries(first, spare);
  expect(
    await spare.context.database
      .selectFrom('units')
      .selectAll()
      .where('unit_number', '>', 3)
      .orderBy('unit_number')
      .execute(),
  ).toMatchObject([
    { status: 'checked_out', checked_out_at: '2025-03-14T12:30:00+01:00' },
    { voided_at: '2025-03-14T12:00:00+01:00' },
    { status: 'resting', checked_in_at: '2025-03-14T13:00:00+01:00' },
  ]);
});

test('a merged unit has its later corrections and splits', async () => {
  const { first, spare, deploymentId } = await setUpSpareDevice();
  const correction = { crew: 8, callsign: 'Florian 7', checked_in_at: '2025-03-14T11:30:00+01:00' };
  await updateUnit(first.context, deploymentId, (await first.checkInTestUnit({ crew: 80 })).id, correction);
  await splitUnit(first.context, deploymentId, (await first.checkInTestUnit({ crew: 20 })).id, {
    leaders: 0,
    subleaders: 0,
    crew: 5,
  });

  await mergeEntries(first, spare);

  const { units } = await listUnits(spare.context.database, deploymentId, spare.clock.getNow());
  expect(units.slice(3)).toMatchObject([correction, { crew: 15 }, { crew: 5 }]);
});

test('does not merge an altered entry', async () => {
  const { first, spare, deploymentId } = await setUpSpareDevice();
  for (const text of ['First', 'Second']) await addLogEntry(first.context, deploymentId, { text });
  await executeRawSql(first.ports, "UPDATE log_entries SET text = 'Altered' WHERE seq = 5");
  expect(await mergeEntries(first, spare)).toMatchObject({ alteredSeqs: [5], entries: [{ text: 'Second' }] });
});

test('anonymisation removes a merged entry’s writer and contact, even if a callsign has their name', async () => {
  const { first, spare, deploymentId } = await setUpSpareDevice();
  await first.checkInTestUnit({ plate: 'AW-7' });
  await spare.checkInTestUnit({ plate: 'AW-7', callsign: 'Kipper Udo Pfandl', contact_name: 'Udo Pfandl' });
  await handOverShift(spare.context, (await createProfile(spare.context, { name: 'Florian' })).id);
  await spare.checkInTestUnit({ callsign: 'Florian 7' });
  await mergeEntries(spare, first);
  expect(JSON.stringify(await dumpTables(first.context))).toContain('Written by Kim Spare');
  await archiveDeployment(first.context, deploymentId, {});
  await anonymiseDeployment(first.context, deploymentId);
  expect(JSON.stringify(await dumpTables(first.context))).not.toMatch(/Kim|Pfandl|by Florian/);
  expect(await getChainBreak(first.context, deploymentId)).toBeNull();
});

test('voiding a split-off unit does not void the parent whose earlier period it corrects', async () => {
  const { first, spare, unitIds } = await setUpSpareDevice();
  const { newUnit } = await first.splitUnit(unitIds[0], { leaders: 0, subleaders: 0, crew: 2 });
  await first.updateUnit(unitIds[0], { crew: 8 });
  await first.voidUnit(newUnit.id);

  await mergeEntries(first, spare);
  expect((await spare.listUnits()).units.map(({ crew }) => crew)).toEqual([8, 8, 8]);
});

test('a field that was cleared in the check-in form is not filled from the announcement', async () => {
  const { first, spare, deploymentId } = await setUpSpareDevice();
  const announcement = { callsign: 'Heros 1', contact_name: 'Jo Driver' };
  const [announcedUnitId] = await announceUnits(first.context, deploymentId, [announcement]);
  await first.checkInTestUnit({
    callsign: 'Heros 1',
    announced_unit_id: announcedUnitId,
    is_prefilled: true,
  });

  await mergeEntries(first, spare);
  expect((await spare.listUnits()).units[3]).toMatchObject({ callsign: 'Heros 1', contact_name: null });
});

test('a command that a station delivers to both devices counts once, before or after the merge', async () => {
  const { first, spare, deploymentId } = await setUpSpareDevice();
  const createTask = (device, digit) =>
    device.executeCommand('createTask', { title: `Request ${digit}` }, { command_id: digit.repeat(32) });
  const [task_id] = (await createTask(first, '1')).entity_ids;
  await createTask(spare, '1');
  await first.executeCommand('updateTask', { task_id, destination: 'Dike' });
  const { entity_ids } = await createTask(first, '2');

  expect((await mergeEntries(first, spare)).entries).toHaveLength(2);
  const entries = await listEntries(spare.context, deploymentId);
  expect(await createTask(spare, '2')).toEqual({ seqs: [entries.length], entity_ids });
  expect(await listEntries(spare.context, deploymentId)).toEqual(entries);
  expect((await spare.listTasks({ state: 'all' })).map(({ destination }) => destination).sort()).toEqual([
    'Dike',
    null,
  ]);
});

test('the review uses this device’s numbers and writes nothing', async () => {
  const { first, spare } = await setUpSpareDevice();
  await spare.checkInTestUnit({ plate: 'THW-1' });
  await spare.createTask({ title: 'Dike' });
  const { id } = await first.checkInTestUnit({ plate: 'AW-7' });
  await first.executeCommand(
    'revertEntries',
    await first.executeCommand('createTask', { title: 'Pump #4 east', unit_ids: [id] }),
  );
  const expectedDump = await dumpTables(spare.context);

  const { review } = await reviewMerge(first, spare);
  expect(review.addedUnits).toMatchObject([{ unit_number: 5 }]);
  expect(review.entries).toMatchObject([
    { subject: 'Check-in: #5 AW-7' },
    { subject: 'Task 2 issued: Pump #4 east', text: expect.stringContaining('#5 AW-7') },
    { subject: 'Undone: Task 2 issued: Pump #4 east', text: expect.stringContaining('Reverts entry no. 10') },
  ]);
  expect(await dumpTables(spare.context)).toEqual(expectedDump);
});

test('writes nothing if a conflict arose after the review, or if it is cancelled', async () => {
  const { first, spare, unitIds, deploymentId } = await setUpSpareDevice();
  await first.checkInTestUnit({ plate: 'AW-7' });
  await first.checkOutUnits({ unit_ids: unitIds });
  const { branch, review } = await reviewMerge(first, spare);
  spare.setTime('13:00');
  await spare.changeUnitStatus({ unit_ids: unitIds, status: 'deployed' });
  const expectedDump = await dumpTables(spare.context);
  const controller = new AbortController();
  const progress = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(applyMerge(spare.context, branch, review)).rejects.toMatchObject({
    code: 'restore_preview_outdated',
  });
  await expect(applyMerge(spare.context, branch, review, progress)).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(await dumpTables(spare.context)).toEqual(expectedDump);
  expect(await getChainBreak(spare.context, deploymentId)).toBeNull();
});

test('the later entries of a unit whose check-in is altered are conflicts', async () => {
  const { first, spare } = await setUpSpareDevice();
  await first.createTask({ title: 'Dike', unit_ids: [(await first.checkInTestUnit({ plate: 'AW-7' })).id] });
  await executeRawSql(first.ports, "UPDATE log_entries SET text = 'Altered' WHERE seq = 5");

  expect((await mergeEntries(first, spare)).conflicts).toMatchObject([{ reason: 'target_missing' }]);
  expect(await spare.listTasks({ state: 'open' })).toMatchObject([{ unit_ids: [] }]);
});
