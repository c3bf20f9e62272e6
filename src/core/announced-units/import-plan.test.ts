import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestDeployment } from '../../../test/support/test-context';
import { buildImportInput } from '../../domain/announced-units/build-import-input';
import { getCounterpartKey } from '../../domain/announced-units/import-plan';
import { parseUnitList } from '../../domain/announced-units/parse-unit-list';
import { createCommandExecutor } from '../commands/execute-command';
import { verifyChain } from '../hash-chain/verify-chain';
import { listExpectedUnits } from './announced-unit-queries';
import { loadImportPlan } from './load-import-plan';

const HEADER = 'Funkrufname;Organisation;Fahrzeug;Kennzeichen;Stärke;Ankunft;Bemerkung';
const FLORIAN = 'Florian Sinzig 1/46-1;Feuerwehr;LF 20;AW-FW 46;1/8;15:30';
const HEROS = 'Heros Sinzig 22/51;THW;GKW;THW-99001;0/2/7';
const AKKON = 'Akkon Bonn 1/83;JUH;KTW;BN-JU 83;1/1';
const UNNAMED = ';DRK;RTW;;1/1';

const listStatuses = ({ rows }) => rows.map(({ status }) => status);
const confirmCounterpart = ({ rowNumber, counterpart }, choices = {}) => ({
  [rowNumber]: { counterpartKey: getCounterpartKey(counterpart), choices },
});

async function createImportEnvironment(initialRows = []) {
  const environment = await createTestDeployment();
  const { context, deploymentId, clock } = environment;
  const executeCommand = createCommandExecutor(context, deploymentId);
  async function planRows(rows, answers) {
    const { sheets } = await parseUnitList(Buffer.from([HEADER, ...rows].join('\n')), 'a.csv', {
      now: clock.getNow(),
    });
    return loadImportPlan(context.database, deploymentId, sheets[0].results, answers);
  }
  const applyPlan = async (plan, selection) =>
    executeCommand('announceUnits', await buildImportInput(plan, selection));
  const listUnits = async () =>
    (await listExpectedUnits(context.database, deploymentId, { limit: 100 })).items;
  if (initialRows.length > 0) await applyPlan(await planRows(initialRows));
  const ids = (await listUnits()).map(({ id }) => id);
  return { ...environment, executeCommand, planRows, applyPlan, listUnits, ids };
}

test('a corrected list adds, changes and keeps units, and cancels a missing one only on request', async () => {
  const { context, deploymentId, planRows, applyPlan, listUnits, ids } = await createImportEnvironment([
    FLORIAN,
    HEROS,
    UNNAMED,
  ]);
  const rows = ['Fl. Sinzig 01-46-01;FF;;aw fw46;1/5;17:00;Mara fährt', UNNAMED, AKKON];
  const plan = await planRows(rows);
  expect(listStatuses(plan)).toEqual(['changed', 'unchanged', 'new']);
  expect(plan.rows[0].update.changedFields).toEqual(['strength', 'expected_at', 'notes']);
  expect(plan.missingUnits).toMatchObject([{ id: ids[1] }]);

  await applyPlan(plan);
  expect(await listUnits()).toMatchObject([
    { id: ids[0], crew: 5, expected_at: '2025-03-14T17:00:00+01:00', vehicles: [{ type: 'LF 20' }] },
    { id: ids[1] },
    { id: ids[2] },
    { callsign: 'Akkon Bonn 1/83' },
  ]);
  expect((await applyPlan(await planRows(rows))).seqs).toEqual([]);
  await applyPlan(await planRows(rows), { [ids[1]]: true });
  expect(await listUnits()).toHaveLength(3);
  expect((await planRows(rows.slice(0, 2))).missingUnits).toMatchObject([{ callsign: 'Akkon Bonn 1/83' }]);
  expect(
    JSON.stringify(await context.database.selectFrom('log_entries').selectAll().execute()),
  ).not.toContain('Mara');
  expect((await verifyChain(context, deploymentId)).chainBreak).toBeNull();
});

test('a reverted import restores the earlier values, and its units are new again', async () => {
  const { executeCommand, planRows, applyPlan, listUnits, ids } = await createImportEnvironment([
    FLORIAN,
    HEROS,
  ]);
  const initialUnits = await listUnits();
  const rows = [FLORIAN.replace('1/8', '1/5'), AKKON];
  const { seqs } = await applyPlan(await planRows(rows), { [ids[1]]: true });
  await executeCommand('revertEntries', { seqs });
  expect(await listUnits()).toEqual(initialUnits);
  expect(listStatuses(await planRows(rows))).toEqual(['changed', 'new']);
});

test('cancelled, present and departed units return only when they are selected', async () => {
  const rows = [FLORIAN, HEROS, AKKON, UNNAMED];
  const { executeCommand, planRows, applyPlan, listUnits, ids } = await createImportEnvironment(rows);
  await executeCommand('cancelAnnouncements', { announced_unit_ids: [ids[0]] });
  const { entity_ids } = await executeCommand('checkInAnnouncedUnits', { announced_unit_ids: ids.slice(1) });
  await executeCommand('checkOutUnits', { unit_ids: [entity_ids[0]] });
  const plan = await planRows(rows);
  expect(listStatuses(plan)).toEqual(['cancelled', 'departed', 'present', 'present']);
  expect((await applyPlan(plan)).seqs).toEqual([]);

  await applyPlan(plan, { 2: true, 3: true });
  expect(await listUnits()).toMatchObject([{ id: ids[0] }, { callsign: 'Heros Sinzig 22/51' }]);
  expect(listStatuses(await planRows(rows))).toEqual(['unchanged', 'unchanged', 'present', 'present']);
});

test('another list makes no unit missing, and its equal unnamed row is undecided', async () => {
  const { planRows } = await createImportEnvironment([FLORIAN, HEROS, UNNAMED]);
  const plan = await planRows([AKKON, 'Akkon Bonn 2/83;JUH;KTW;BN-JU 84', UNNAMED]);
  expect(listStatuses(plan)).toEqual(['new', 'new', 'undecided']);
  expect(plan).toMatchObject({ missingUnits: [], listId: null });
});

test('an unnamed row with another strength is undecided, and changes the unit once confirmed', async () => {
  const { planRows, applyPlan, listUnits, ids } = await createImportEnvironment([HEROS, UNNAMED]);
  const rows = [HEROS, ';DRK;RTW;;1/2'];
  const plan = await planRows(rows);
  expect([listStatuses(plan), plan.missingUnits]).toEqual([['unchanged', 'undecided'], []]);
  expect((await planRows(rows, { 3: 'another_unit' })).missingUnits).toMatchObject([{ id: ids[1] }]);
  await applyPlan(await planRows(rows, confirmCounterpart(plan.rows[1])));
  expect(await listUnits()).toMatchObject([{ id: ids[0] }, { id: ids[1], crew: 2 }]);
});

test('a repeated row adds its values to the first, and a contradiction is undecided', async () => {
  const { planRows, applyPlan, listUnits } = await createImportEnvironment();
  const rows = [FLORIAN, `${FLORIAN};Allrad`, FLORIAN.replace('1/8', '1/5')];
  const plan = await planRows(rows);
  expect(listStatuses(plan)).toEqual(['new', 'repeated', 'undecided']);
  await applyPlan(await planRows(rows, confirmCounterpart(plan.rows[2], { strength: 'candidate' })));
  expect(await listUnits()).toMatchObject([{ crew: 5, notes: 'Allrad' }]);
  expect(listStatuses(await planRows(rows))).not.toContain('new');
});

test('equal unnamed rows are asked about once, and then pair one to one', async () => {
  const rows = [UNNAMED, UNNAMED, UNNAMED];
  const { planRows, applyPlan, listUnits } = await createImportEnvironment();
  expect(listStatuses(await planRows(rows))).toEqual(['new', 'undecided', 'undecided']);
  await applyPlan(await planRows(rows, { 3: 'another_unit', 4: 'another_unit' }));
  expect(await listUnits()).toHaveLength(3);
  expect(listStatuses(await planRows(rows))).toEqual(Array(3).fill('unchanged'));
  expect((await planRows(rows.slice(1))).missingUnits).toHaveLength(1);
});

test('two rows with one callsign and two plates can become one unit with both vehicles', async () => {
  const { planRows, applyPlan, listUnits } = await createImportEnvironment();
  const rows = [HEROS, 'Heros Sinzig 22/51;THW;MTW;THW-99002'];
  const plan = await planRows(rows);
  await applyPlan(await planRows(rows, confirmCounterpart(plan.rows[1], { vehicles: 'both' })));
  expect(await listUnits()).toMatchObject([{ crew: 7, vehicles: [{ type: 'GKW' }, { type: 'MTW' }] }]);
});

test('two rows that name one known unit, by its callsign and by its plate, add no unit', async () => {
  const { planRows } = await createImportEnvironment([HEROS]);
  expect(listStatuses(await planRows(['Heros Sinzig 22/51;THW', ';;GKW;THW-99001']))).toEqual([
    'unchanged',
    'repeated',
  ]);
});

test('a row with a spelling variant is never new, whether its unit is expected or was checked in manually', async () => {
  const announced = await createImportEnvironment([FLORIAN]);
  const present = await createImportEnvironment();
  await present.checkInTestUnit({
    org: 'Feuerwehr',
    callsign: 'Florian Sinzig 1/46-1',
    vehicle: 'LF 20',
    plate: 'AW-FW 46',
  });
  const cellsArbitrary = fc.tuple(
    fc.constantFrom(
      'FLORIAN SINZIG 1/46-1',
      'FlorianSinzig 1/46-1',
      'Fl. Sinzig 01-46-01',
      'Sinzig 1/46/1',
      '',
    ),
    fc.constantFrom('Feuerwehr', 'ff', ''),
    fc.constantFrom('LF 20', 'lf20'),
    fc.constantFrom('AW-FW 46', 'awfw46', 'AW FW 46', ''),
  );
  await fc.assert(
    fc.asyncProperty(cellsArbitrary, async (cells) => {
      for (const { planRows } of [announced, present])
        expect(listStatuses(await planRows([cells.join(';')]))).not.toContain('new');
    }),
    { seed: 14, numRuns: 60 },
  );
});
