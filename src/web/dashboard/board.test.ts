import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/test-server';
import { createCommandExecutor } from '../../core/commands/execute-command';
import { toTimestamp } from '../../domain/time/timestamp';
import { createApiClient } from '../shared/api-client';
import { createJsonStorage } from '../shared/json-storage';
import { fitBoard } from './board-layout';
import { listBoardSections } from './board-sections';
import { createDashboardClient } from './dashboard-client';

/** The area of a 1920×1080 screen below the header, the exercise banner and the figures. */
const FULL_HD_AREA = { width: 1920, height: 905, minFontSize: 16 };

async function startBoard() {
  const server = await startTestServer();
  const clock = {
    getNowMs: () => server.clock.getNow().getTime(),
    toServerTimestamp: toTimestamp,
    synchronize: () => 0,
  };
  const sendRequest = createApiClient(
    server.getOrigin(),
    server.getSession().tokens.viewer,
    createJsonStorage(() => null),
  );
  const client = createDashboardClient({ sendRequest, clock });

  async function listRowTexts() {
    expect(await client.synchronize()).toBeNull();
    return listBoardSections(client.getState().data, clock, 'en')
      .filter(({ itemCount }) => itemCount)
      .map(({ rows }) =>
        rows.map(({ name, value, isAlarm }) =>
          [name, value, isAlarm && '!'].filter(Boolean).join(' ').replace(/\s/g, ' '),
        ),
      );
  }

  return {
    ...server,
    client,
    listRowTexts,
    executeCommand: createCommandExecutor(server.getContext(), server.deploymentId),
  };
}

test('categories itemCount vehicles and persons, and the API keeps its itemCount of units', async () => {
  const { checkInTestUnit, listRowTexts, client } = await startBoard();
  await checkInTestUnit({ callsign: 'Strike team', vehicle: '5x LF 20' });
  await checkInTestUnit({ callsign: 'Florian 1', vehicle: 'LF 20' });
  await checkInTestUnit({ vehicle: 'LF 20' });
  await checkInTestUnit({ callsign: 'Crew', subleaders: 1, crew: 19 });
  const [rowTexts] = await listRowTexts();
  expect(rowTexts.join()).toContain('7 Engines,Strike team 5×,Florian 1,#3 LF 20');
  expect(rowTexts.join()).toContain('20 Persons,Crew 20×');
  expect(client.getState().data.summary.available_categories.find(({ id }) => id === 'engine')).toMatchObject(
    { unit_count: 3, resource_count: 7 },
  );
});

test('the board follows each change, and receives no personal value', async () => {
  const { checkInTestUnit, executeCommand, listRowTexts, client, clock } = await startBoard();
  const personalValues = { contact_name: 'Secret', contact_phone: 'Secret', notes: 'Secret' };
  const unitIds = [];
  for (const callsign of ['A', 'B', 'C', 'D', 'E'])
    unitIds.push((await checkInTestUnit({ callsign, ...personalValues })).id);
  await listRowTexts();
  const task = {
    title: 'Secret',
    description: 'Secret',
    requester: 'Secret',
    reporting_contact: 'Secret',
    destination: 'Norddeich',
  };
  const due_at = '2025-03-14T12:02:00+01:00';
  const { entity_ids } = await executeCommand('createTask', { ...task, unit_ids: [unitIds[0]] });
  await executeCommand('createTask', { ...task, destination: 'nord-deich', unit_ids: [unitIds[1]] });
  await executeCommand('createTask', {
    ...task,
    due_at,
    required_count: 3,
    required_category: 'pump',
    reserved_unit_ids: [unitIds[2]],
  });
  await executeCommand('setRestPeriod', { unit_ids: [unitIds[3]], rest_until: '2025-03-15T06:00:00+01:00' });
  await executeCommand('changeUnitStatus', {
    unit_ids: [unitIds[4]],
    status: 'not_operational',
    status_reason: 'Secret',
  });
  await executeCommand('announceUnit', { callsign: 'F', org: 'THW', ...personalValues });
  clock.advanceMinutes(3);
  expect(await listRowTexts()).toEqual([
    ['Open requests', '2 Pumps → Norddeich 12:02 !'],
    ['Reserved', 'Norddeich', 'C 12:02 !'],
    ['Rest period', 'D until Sat 06:00'],
    ['Deployed', 'Norddeich', 'A 0:03 h', 'B 0:03 h'],
    ['Not operational', 'E'],
    ['Announced', 'F'],
  ]);
  expect(JSON.stringify(client.getState())).not.toMatch(/Secret|Alex/);

  const task_id = entity_ids.find((id) => !unitIds.includes(id));
  await executeCommand('updateTask', { task_id, destination: 'Harbor' });
  await executeCommand('checkOutUnits', { unit_ids: unitIds.slice(1) });
  expect(await listRowTexts()).toEqual([
    ['Open requests', '3 Pumps → Norddeich 12:02 !'],
    ['Deployed', 'Harbor', 'A 0:03 h'],
    ['Announced', 'F'],
  ]);
});

function createRows(groupSizesBySection) {
  return groupSizesBySection.flatMap((groupSizes, sectionIndex) => [
    { level: 0, name: `${sectionIndex}` },
    ...groupSizes.flatMap((length, groupIndex) => [
      { level: 1, name: `${sectionIndex}.${groupIndex}` },
      ...Array.from({ length }, (_, index) => ({ level: 2, name: `${sectionIndex}.${groupIndex}.${index}` })),
    ]),
  ]);
}

test('150 units fit one page although each has its own destination', () => {
  const { fontSize, columns, columnCount } = fitBoard(createRows([Array(150).fill(1), [6]]), FULL_HD_AREA);
  expect(fontSize).toBe(16);
  expect(columns.length).toBeLessThanOrEqual(columnCount);
});

test('every layout has each row once, within the height and below its headings', () => {
  const groupSizes = fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 1 });
  const length = fc.integer({ min: 200, max: 3000 });
  const property = fc.property(
    fc.array(groupSizes, { maxLength: 4 }),
    length,
    length,
    (sizes, width, height) => {
      const rows = createRows(sizes);
      const { fontSize, columns } = fitBoard(rows, { width, height, minFontSize: 16 });
      expect(columns.flat().filter(({ isContinuation }) => !isContinuation)).toEqual(rows);
      for (const column of columns) {
        expect(column.length * fontSize * 1.375).toBeLessThanOrEqual(height);
        expect([column[0].level, column[1].level, column.at(-1).level]).toEqual([0, 1, 2]);
        expect(column[2].name.startsWith(`${column[1].name}.`)).toBe(true);
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 50 });
});
