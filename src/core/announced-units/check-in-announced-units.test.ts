import { expect, test } from 'vitest';
import { createTestDeployment } from '../../../test/support/test-context';
import { listArrivalRows } from '../../domain/announced-units/arrival-form';
import { createCommandExecutor } from '../commands/execute-command';
import { countExpectedUnits } from './announced-unit-queries';
import { listArrivalCandidates, listExpectedFormations } from './formation-queries';

const buildAnnouncement = (unitNumber, fields) => ({
  callsign: `Florian Sinzig ${unitNumber}/46`,
  vehicles: [{ type: 'LF 20', plate: `AW-FW ${unitNumber}` }],
  strength: '1/8',
  formation: 'Zug 1',
  ...fields,
});

async function createFormationEnvironment(units) {
  const environment = await createTestDeployment();
  const { context, deploymentId } = environment;
  const executeCommand = createCommandExecutor(context, deploymentId);
  const { entity_ids: ids } = await executeCommand('announceUnits', { units });
  return {
    ...environment,
    ids,
    executeCommand,
    checkInFormation: (input, options) =>
      executeCommand('checkInAnnouncedUnits', { announced_unit_ids: ids, ...input }, options),
    listUnits: () => context.database.selectFrom('units').selectAll().orderBy('unit_number').execute(),
    getExpectedCount: () => countExpectedUnits(context.database, deploymentId),
  };
}

test('the selected units arrive with their announced values, each only once', async () => {
  const details = {
    unit_type: 'Löschgruppe',
    available_until: '2025-03-16T18:00:00+01:00',
    request_number: 'A-17',
    parking_area: 'P3',
    contact_name: 'Mara Test',
    vegan_count: 2,
  };
  const { checkInFormation, listUnits, getExpectedCount, ids } = await createFormationEnvironment(
    [1, 2, 3].map((unitNumber) => buildAnnouncement(unitNumber, details)),
  );
  await checkInFormation({ announced_unit_ids: [ids[0], ids[0], ids[2]] });
  expect(await listUnits()).toMatchObject(Array(2).fill({ ...details, org_abbreviation: 'FW', crew: 8 }));
  expect(await getExpectedCount()).toBe(1);
  await checkInFormation();
  expect(await listUnits()).toHaveLength(3);
});

test('a reverted arrival leaves the units expected, and they can arrive again', async () => {
  const { checkInFormation, executeCommand, getExpectedCount } = await createFormationEnvironment([
    buildAnnouncement(1),
    buildAnnouncement(2),
  ]);
  await executeCommand('revertEntries', await checkInFormation());
  expect(await getExpectedCount()).toBe(2);
  expect((await checkInFormation()).seqs).toHaveLength(2);
});

test('a strength that was not announced must be stated, or no unit arrives', async () => {
  const { checkInFormation, listUnits, ids } = await createFormationEnvironment([
    buildAnnouncement(1),
    buildAnnouncement(2, { strength: null }),
  ]);
  await expect(checkInFormation()).rejects.toMatchObject({
    code: 'announced_unit_incomplete',
    parameters: { unit: 'Florian Sinzig 2/46' },
  });
  expect(await listUnits()).toEqual([]);
  await checkInFormation({ overrides: { [ids[1]]: { strength: '1/5' } } });
  expect(await listUnits()).toMatchObject([{ crew: 8 }, { crew: 5 }]);
});

test('a possible duplicate stays expected after a confirmation that names it', async () => {
  const { checkInFormation, checkInTestUnit, executeCommand, listUnits, getExpectedCount, ids } =
    await createFormationEnvironment([buildAnnouncement(1)]);
  await checkInTestUnit({ plate: 'AW-FW 2' });
  const { entity_ids } = await executeCommand('announceUnits', { units: [buildAnnouncement(2)] });
  const input = { announced_unit_ids: [...ids, ...entity_ids] };
  await expect(checkInFormation(input)).rejects.toMatchObject({
    parameters: { reason: 'skip_possible_duplicates', units: 'Florian Sinzig 2/46' },
  });
  await checkInFormation(input, { confirmations: ['skip_possible_duplicates'] });
  expect([(await listUnits()).length, await getExpectedCount()]).toEqual([2, 1]);
});

test('similar announcements both arrive, and so does one that was cancelled meanwhile', async () => {
  const { checkInFormation, executeCommand, listUnits, getExpectedCount, ids } =
    await createFormationEnvironment(
      [1, 2].map((unitNumber) => buildAnnouncement(unitNumber, { callsign: 'Florian 1/46' })),
    );
  await executeCommand('cancelAnnouncements', { announced_unit_ids: [ids[0]] });
  await checkInFormation();
  expect([(await listUnits()).length, await getExpectedCount()]).toEqual([2, 0]);
});

test('formations are grouped regardless of spelling, and their rows say what is missing', async () => {
  const { context, deploymentId } = await createFormationEnvironment([
    buildAnnouncement(1),
    buildAnnouncement(2, { formation: 'ZUG-1', strength: null }),
    { callsign: 'Bagger 3', formation: 'Zug1' },
    buildAnnouncement(4, { formation: null }),
  ]);
  const formations = await listExpectedFormations(context.database, deploymentId);
  expect(formations).toMatchObject([{ unitCount: 3 }, { key: '', unitCount: 1 }]);
  const candidates = await listArrivalCandidates(context.database, deploymentId, formations[0].key, 'de');
  expect(listArrivalRows(candidates, { selectedIds: [], overrides: {} })).toMatchObject([
    { status: 'ready' },
    { status: 'unconfirmed', strength: '0/1/8' },
    { status: 'incomplete' },
  ]);
});
