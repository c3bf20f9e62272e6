import { expect, test } from 'vitest';
import { CHECK_IN_INPUT } from '../../../test/support/core-access';
import { createTestBrowser } from '../../../test/support/test-browser';
import { startTestServer } from '../../../test/support/test-server';
import { bindUnitScenario, toTestTime } from '../../../test/support/unit-scenario';
import { resolveIdentity } from '../../domain/gate/resolve-identity';
import { buildSameUnitDraft, formatUnitState } from './gate-commands';
import { resolveAsSameUnit } from './resolve-as-same-unit';

const UNIT_INPUT = { ...CHECK_IN_INPUT, callsign: 'Florian 1/44' };

async function startGate() {
  const server = await startTestServer();
  await server.share.setKioskEnabled(true);
  const phone = bindUnitScenario({ ...server, context: server.getContext() });
  return { phone, gate: await createTestBrowser(server).openConnectedTab() };
}

test('a unit that the gate and the leader both checked in keeps the earlier arrival and every value', async () => {
  const { phone, gate } = await startGate();
  gate.enqueueUnit({
    ...UNIT_INPUT,
    crew: 5,
    vehicle: 'LF 20',
    contact_name: 'Mara Test',
    notes: 'Needs diesel',
  });
  phone.setTime('12:30');
  const { id } = await phone.checkInTestUnit(UNIT_INPUT);
  await phone.createTask({ title: 'Pump', unit_ids: [id] });
  phone.setTime('13:00');
  gate.enqueueAction('1/44');
  phone.setTime('14:00');
  gate.enqueueUnit({ ...resolveIdentity(gate.getView(), UNIT_INPUT).input, callsign: 'Florian 2/44' });
  await gate.synchronize();
  const view = gate.getView();
  resolveAsSameUnit({ client: gate, view, language: 'en' }, gate.getState().entries[0], view.findUnit(id));
  await gate.synchronize();

  expect(gate.getState().entries).toEqual([]);
  expect(await phone.getUnit(id)).toMatchObject({
    crew: 8,
    vehicles: [],
    contact_name: 'Mara Test',
    notes: expect.stringMatching(/Needs diesel\nStrength: 0\/1\/5.*LF.20/),
  });
  expect([await phone.getPersonHours(id), await phone.getDeployedMinutes(id)]).toEqual([9, 30]);
  expect((await phone.listUnits()).units).toMatchObject([{ previous_unit_id: id }]);
});

test('"Same unit" applies to a queued check-in, adds nothing twice, and can be reverted', async () => {
  const { phone, gate } = await startGate();
  gate.enqueueUnit(UNIT_INPUT);
  const [unit] = gate.getView().units;
  const enqueueSameUnit = () =>
    gate.enqueueCommand(
      buildSameUnitDraft(gate.getView(), { ...UNIT_INPUT, crew: 5, bed_count: 4 }, unit, 'en'),
    );
  const [firstId, secondId] = [enqueueSameUnit(), enqueueSameUnit()];
  await gate.synchronize();
  expect(gate.getState().deliveries.map(({ receipt }) => receipt.seqs)).toEqual([[2], [3], []]);
  for (const commandId of [secondId, firstId]) gate.revertCommand(commandId, 'Undo');
  await gate.synchronize();
  expect(gate.getState().entries).toEqual([]);
  expect((await phone.listUnits()).units).toMatchObject([{ bed_count: null, notes: null }]);
});

const LEADER_CHANGES = {
  'sent it to another task': async (phone, task, unit_ids) => {
    await phone.releaseUnits(task.id, { unit_ids });
    await phone.createTask({ title: 'Dike', unit_ids });
  },
  'checked it out': (phone, task, unit_ids) => phone.checkOutUnits({ unit_ids }),
};

test.each([
  ['sent it to another task', 'unit_not_assigned'],
  ['checked it out', 'unit_checked_out'],
])('a queued return waits with its reason if the leader has %s', async (changeName, code) => {
  const { phone, gate } = await startGate();
  const unit_ids = await phone.checkInTestUnits(1);
  const task = await phone.createTask({ title: 'Pump', unit_ids });
  await gate.synchronize();
  await LEADER_CHANGES[changeName](phone, task, unit_ids);
  phone.setTime('13:00');
  gate.enqueueAction('#1');
  await gate.synchronize();
  expect(gate.getState().entries).toMatchObject([{ refusal: { code } }]);
});

test('a formation departs at its time without the unit that is no longer reserved', async () => {
  const { phone, gate } = await startGate();
  const units = [
    await phone.checkInTestUnit({ formation: 'Zug 1' }),
    await phone.checkInTestUnit({ formation: 'Zug 1' }),
  ];
  const task = await phone.createTask({ title: 'Pump', reserved_unit_ids: units.map(({ id }) => id) });
  await gate.synchronize();
  for (const commandName of ['dispatchUnits', 'releaseUnits'])
    await phone.executeCommand(commandName, { task_id: task.id, unit_ids: [units[0].id] });
  phone.setTime('13:00');
  const commandId = gate.enqueueAction('zug');
  phone.setTime('14:00');
  await gate.synchronize();
  expect(gate.getState().entries[0].refusal.parameters).toEqual({
    reason: 'skip_changed_units',
    units: expect.stringContaining('#1'),
  });
  gate.resubmitEntry(commandId, { confirmations: ['skip_changed_units'] });
  await gate.synchronize();
  expect((await phone.listUnits()).units).toMatchObject([
    { deployed_since: null },
    { deployed_since: toTestTime('13:00') },
  ]);
});

test('a formation is checked out at its time without the unit that has a later change', async () => {
  const { phone, gate } = await startGate();
  const changedUnit = await phone.checkInTestUnit({ formation: 'Zug 1' });
  const otherUnit = await phone.checkInTestUnit({ formation: 'Zug 1' });
  await gate.synchronize();
  phone.setTime('13:00');
  const commandId = gate.enqueueAction('zug');
  phone.setTime('14:00');
  await phone.createTask({ title: 'Pump', unit_ids: [changedUnit.id] });
  await gate.synchronize();
  expect(gate.getState().entries[0].refusal.parameters).toEqual({
    reason: 'skip_changed_units',
    units: expect.stringContaining('#1'),
  });
  gate.resubmitEntry(commandId, { confirmations: ['skip_changed_units'] });
  await gate.synchronize();
  expect([await phone.getUnit(changedUnit.id), await phone.getUnit(otherUnit.id)]).toMatchObject([
    { checked_out_at: null },
    { checked_out_at: toTestTime('13:00') },
  ]);
});

test('the gate names each state as the unit list does', async () => {
  const { phone, gate } = await startGate();
  const unitIds = await phone.checkInTestUnits(3);
  await phone.setRestPeriod({ unit_ids: [unitIds[1]], rest_until: toTestTime('13:00') });
  await phone.createTask({ title: 'Pump', reserved_unit_ids: [unitIds[2]] });
  await gate.synchronize();
  const view = gate.getView();
  expect(unitIds.map((id) => formatUnitState(view, view.findUnit(id), phone.clock.getNow(), 'en'))).toEqual([
    'Available',
    'Rest period',
    'Reserved',
  ]);
});
