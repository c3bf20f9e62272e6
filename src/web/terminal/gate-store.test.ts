import { expect, test } from 'vitest';
import {
  announceUnits,
  checkOutUnits,
  completeTask,
  createTask,
  voidUnit,
} from '../../../test/support/commands';
import { createTestBrowser } from '../../../test/support/test-browser';
import { startTestServer } from '../../../test/support/test-server';
import { createCommandExecutor } from '../../core/commands/execute-command';
import { getGateAction } from '../../domain/gate/gate-actions';
import { GATE_ROSTER_QUERY } from '../../domain/gate/gate-roster';
import { markAsDistinct, resolveIdentity } from '../../domain/gate/resolve-identity';
import { buildArrivalDraft, formatDirections, getTargetLabel } from './gate-commands';
import { resolveAsSameUnit } from './resolve-as-same-unit';

async function startGate() {
  const server = await startTestServer();
  const browser = createTestBrowser(server);
  const runCommand = (command, ...parameters) =>
    command(server.getContext(), server.deploymentId, ...parameters);
  return { server, browser, runCommand, gate: await browser.openConnectedTab() };
}

const listResults = (gate, query) =>
  gate
    .searchTargets(query)
    .map((target) => `${getGateAction(target.units[0])} ${getTargetLabel(target, 'en')}`.replace(/\s/g, ' '));

test('one search finds expected, present and departed units, each with its action @req:lan-terminal', async () => {
  const { server, browser, gate, runCommand } = await startGate();
  const units = [];
  for (const number of [1, 2, 3, 4, 5])
    units.push(
      await server.checkInTestUnit({
        callsign: `Florian Mühle ${number}/44`,
        plate: `AW-F 10${number}`,
        contact_name: 'Mara Test',
      }),
    );
  await runCommand(announceUnits, [{ callsign: 'Florian Mühle 6/44', notes: 'Private note' }]);
  const task = await runCommand(createTask, {
    title: 'Private title',
    destination: 'Sinzig',
    radio_channel: '307',
    unit_ids: [units[2].id],
  });
  await runCommand(createCommandExecutor)('reserveUnits', { task_id: task.id, unit_ids: [units[1].id] });
  await runCommand(checkOutUnits, { unit_ids: [units[3].id] });
  await gate.synchronize();
  await runCommand(voidUnit, units[4].id);
  await gate.synchronize();

  expect(listResults(gate, 'MUEHLE')).toEqual([
    'return #3 Florian Mühle 3/44',
    'depart #2 Florian Mühle 2/44',
    'checkIn Florian Mühle 6/44',
    'checkOut #1 Florian Mühle 1/44',
    'checkIn #4 Florian Mühle 4/44',
  ]);
  for (const query of ['2', '#2', 'aw f102', '2/44', '2-44', 'muhle 2/44'])
    expect(listResults(gate, query), query).toEqual(['depart #2 Florian Mühle 2/44']);
  expect(listResults(gate, 'sinzig')).toHaveLength(2);
  expect(formatDirections(gate.getView(), gate.searchTargets('#2')[0], 'en')).toBe(
    'Destination: Sinzig · Task 1 · Radio: 307',
  );
  expect(JSON.stringify(browser.localStorage)).not.toMatch(/Mara Test|Private (note|title)/);
});

test('while the phone is unreachable, a reopened gate queues a departure, return and checkout with their times @req:lan-terminal', async () => {
  const { server, browser, gate: closedGate, runCommand } = await startGate();
  const units = [
    await server.checkInTestUnit({ formation: 'Zug 1', callsign: 'Florian 1/44' }),
    await server.checkInTestUnit({ formation: 'zug1' }),
  ];
  const task = await runCommand(createTask, { title: 'Pump' });
  await runCommand(createCommandExecutor)('reserveUnits', {
    task_id: task.id,
    unit_ids: units.map(({ id }) => id),
  });
  await closedGate.synchronize();
  await server.lockPhone();
  const gate = browser.openTab();
  expect(listResults(gate, '1/44')).toEqual(['depart #1 Florian 1/44', 'depart Zug 1, 2 units']);
  for (const action of ['depart', 'return', 'checkOut']) {
    server.clock.advanceMinutes(10);
    expect(listResults(gate, 'zug')[0]).toBe(`${action} Zug 1, 2 units`);
    gate.enqueueAction('zug');
  }
  server.clock.advanceMinutes(10);
  await server.unlockPhone();
  await gate.synchronize();
  expect(gate.getState().entries).toEqual([]);
  const entries = await server
    .getContext()
    .database.selectFrom('log_entries')
    .select('occurred_at')
    .where('writer_number', '=', 2)
    .orderBy('seq')
    .execute();
  expect([...new Set(entries.map(({ occurred_at }) => occurred_at.slice(11, 16)))]).toEqual([
    '12:10',
    '12:20',
    '12:30',
  ]);
  expect(await server.listUnits()).toEqual([]);
});

test('commands refer to a queued check-in or formation arrival, and wait behind a refused one', async () => {
  const { server, gate, runCommand } = await startGate();
  const announcedIds = await runCommand(
    announceUnits,
    ['Heros 21/10', 'Heros 22/51'].map((callsign) => ({ callsign, formation: 'TZ' })),
  );
  await gate.synchronize();
  await server.checkInTestUnit({ callsign: 'Florian 1/44' });
  const overrides = Object.fromEntries(announcedIds.map((id) => [id, { org: 'THW', strength: '0/1/3' }]));
  gate.enqueueCommand(buildArrivalDraft(gate.getView(), gate.searchTargets('TZ')[0], overrides, 'en'));
  for (const callsign of ['Florian 1/44', 'Florian 2/44']) gate.enqueueUnit({ callsign });
  for (const query of ['1/44', '2/44', '21/10']) gate.enqueueAction(query);
  await gate.synchronize();
  expect(await server.listUnits()).toMatchObject([
    { callsign: 'Florian 1/44' },
    { callsign: 'Heros 22/51', crew: 3 },
  ]);
  expect(gate.getState().entries).toMatchObject([
    { refusal: { code: 'duplicate_unit' } },
    { commandName: 'checkOutUnits', isAttempted: false },
  ]);
  expect(server.share.getState().stations).toMatchObject([
    {
      operatorName: 'Robin Test',
      queueLength: 2,
      refusedCount: 1,
      refusals: [{ label: 'Check-in: Florian 1/44' }],
    },
  ]);
});

test('a queued return keeps its time although the leader has closed the task since', async () => {
  const { server, gate, runCommand } = await startGate();
  const task = await runCommand(createTask, {
    title: 'Pump',
    unit_ids: [(await server.checkInTestUnit()).id],
  });
  await gate.synchronize();
  server.clock.advanceMinutes(1);
  gate.enqueueAction('#1');
  server.clock.advanceMinutes(3);
  await runCommand(completeTask, task.id);
  await gate.synchronize();
  expect(gate.getState().entries).toEqual([]);
  expect(await server.listUnits()).toMatchObject([
    { status: 'resting', status_since: '2025-03-14T12:01:00+01:00' },
  ]);
});

test('a check-in that is identified as a deployed unit becomes its return, and later commands follow', async () => {
  const { server, gate, runCommand } = await startGate();
  const unit = await server.checkInTestUnit({ callsign: 'Florian 1/44' });
  await runCommand(createTask, { title: 'Pump', unit_ids: [unit.id] });
  server.clock.advanceMinutes(1);
  gate.enqueueUnit({ callsign: 'Florian 1/44' });
  server.clock.advanceMinutes(1);
  gate.enqueueAction('1/44');
  server.clock.advanceMinutes(1);
  await gate.synchronize();
  const view = gate.getView();
  resolveAsSameUnit(
    { client: gate, view, language: 'en' },
    gate.getState().entries[0],
    view.findUnit(unit.id),
  );
  await gate.synchronize();
  const entries = await server
    .getContext()
    .database.selectFrom('log_entries')
    .selectAll()
    .where('writer_number', '=', 2)
    .orderBy('seq')
    .execute();
  expect(
    entries.map(({ event, occurred_at }) => [JSON.parse(event).type, occurred_at.slice(11, 16)]),
  ).toEqual([
    ['task_units_released', '12:01'],
    ['unit_checked_out', '12:02'],
  ]);
});

test('a gate reverts only its own last command @req:lan-authentication', async () => {
  const { server, gate } = await startGate();
  const otherGate = await createTestBrowser(server).openConnectedTab();
  const [firstId, secondId, thirdId] = [1, 2, 3].map((crew) => gate.enqueueUnit({ crew }));
  expect(gate.revertCommand(thirdId, 'Undo')).toBeNull();
  await gate.synchronize();
  for (const [station, commandId] of [
    [gate, firstId],
    [otherGate, secondId],
    [gate, secondId],
  ]) {
    station.revertCommand(commandId, 'Undo');
    await station.synchronize();
    expect(station.getState().entries).toMatchObject([{ refusal: { code: 'last_command_required' } }]);
  }
  expect((await server.sendCommand('revertEntries', { seqs: [2] })).error.code).toBe('last_command_required');
  expect(await server.listUnits()).toMatchObject([{ crew: 1 }]);
  expect(gate.getView().units).toMatchObject([{ crew: 1 }]);
});

test('a gate dispatches no unit without a reservation, and a desk enters a request without units @req:lan-authentication', async () => {
  const { server } = await startGate();
  const unit_ids = [(await server.checkInTestUnit()).id];
  const sendTask = (input) =>
    server.sendCommand('createTask', { title: 'Pump', ...input }, { level: 'desk' });
  for (const input of [{ unit_ids }, { reserved_unit_ids: unit_ids }])
    expect((await sendTask(input)).error.code).toBe('access_denied');
  expect((await sendTask({ required_category: 'Mara Test' })).error.fields).toHaveProperty(
    'required_category',
  );
  const release = { unit_ids, task_id: null, rest_period_min: 60 };
  expect((await server.sendCommand('releaseUnits', release)).error.code).toBe('access_denied');
  const [task_id] = (await sendTask({ required_count: 2 })).value.entity_ids;
  expect((await server.sendCommand('dispatchUnits', { task_id, unit_ids })).error.code).toBe(
    'unit_not_reserved',
  );
  expect(await server.listUnits()).toMatchObject([{ status: 'resting', reserved_task_id: null }]);
});

test('a typed unit is linked to its earlier stay, and compared with a present or similar one', async () => {
  const { server, gate } = await startGate();
  const input = { org: 'THW', plate: 'K-LE 112', leaders: 0, subleaders: 1, crew: 2 };
  gate.enqueueUnit(input);
  const { uncertainUnit } = resolveIdentity(gate.getView(), input);
  expect(resolveIdentity(gate.getView(), markAsDistinct(input, uncertainUnit)).uncertainUnit).toBeUndefined();
  gate.enqueueAction('K-LE');
  expect(resolveIdentity(gate.getView(), { ...input, plate: 'KL-E 112' }).uncertainUnit.state).toBe(
    'checked_out',
  );
  gate.enqueueUnit(resolveIdentity(gate.getView(), input).input);
  expect(listResults(gate, 'K-LE')).toEqual(['checkOut K-LE 112']);
  await gate.synchronize();
  expect(listResults(gate, 'K-LE')).toEqual(['checkOut #2 K-LE 112']);
  expect(await server.listUnits()).toMatchObject([{ previous_unit_id: expect.any(String) }]);
});

test('the roster arrives in pages, then as changes, and in full for a cursor from another log', async () => {
  const { server, runCommand } = await startGate();
  await runCommand(
    announceUnits,
    Array.from({ length: 250 }, (_, index) => ({ callsign: `Florian ${index + 1}/44` })),
  );
  expect(listResults(await createTestBrowser(server).openConnectedTab(), 'florian')).toEqual(
    Array.from({ length: 250 }, (_, index) => `checkIn Florian ${index + 1}/44`),
  );
  let cursor = null;
  async function readPage() {
    const { value } = await server.sendQuery(GATE_ROSTER_QUERY, { cursor });
    cursor = value.cursor;
    return [value.records.length, value.is_reset, value.has_more];
  }
  expect([await readPage(), await readPage()]).toEqual([
    [200, true, true],
    [50, false, false],
  ]);
  await server.checkInTestUnit();
  expect([await readPage(), await readPage()]).toEqual([
    [1, false, false],
    [0, false, false],
  ]);
  cursor.hash = 'other';
  expect(await readPage()).toEqual([200, true, true]);
});
