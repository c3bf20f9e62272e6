import { expect, test } from 'vitest';
import { createTask } from '../../../test/support/commands';
import { createTestDeployment } from '../../../test/support/test-context';
import { createCommandExecutor } from '../commands/execute-command';
import { listUnits } from './list-units';

async function createSearchEnvironment() {
  const { context, deploymentId, clock, checkInTestUnit } = await createTestDeployment();
  const units = [
    await checkInTestUnit({ vehicle: 'MLW IV', additional_vehicles: [{ type: 'Anh SwPu' }] }),
    await checkInTestUnit({ vehicle: 'GKW', unit_type: 'Bergungsgruppe' }),
    await checkInTestUnit({ vehicle: 'HLF 20' }),
  ];
  async function searchUnitNumbers(search) {
    return (await listUnits(context.database, deploymentId, clock.getNow(), { search })).units.map(
      (unit) => unit.unit_number,
    );
  }
  return { context, deploymentId, units, searchUnitNumbers };
}

test('finds a unit by category, long vehicle name and unit type, in both languages', async () => {
  const { searchUnitNumbers } = await createSearchEnvironment();
  const expectedNumbers = {
    Pumpe: 1,
    Pumpen: 1,
    pumps: 1,
    Gerätekraftwagen: 2,
    bergung: 2,
    Löschfahrzeuge: 3,
    engines: 3,
  };
  for (const [search, unitNumber] of Object.entries(expectedNumbers))
    expect(await searchUnitNumbers(search), search).toEqual([unitNumber]);
});

test('finds assigned and reserved units by the current destination of their task', async () => {
  const { context, deploymentId, units, searchUnitNumbers } = await createSearchEnvironment();
  const executeCommand = createCommandExecutor(context, deploymentId);
  const searchBothDestinations = async () => [
    await searchUnitNumbers('Norddeich'),
    await searchUnitNumbers('Klärwerk'),
  ];
  const { id: task_id } = await createTask(context, deploymentId, {
    title: 'Drain',
    destination: 'Norddeich',
    unit_ids: [units[0].id],
    reserved_unit_ids: [units[1].id],
  });
  expect(await searchBothDestinations()).toEqual([[1, 2], []]);
  const { seqs } = await executeCommand('updateTask', { task_id, destination: 'Klär-Werk' });
  expect(await searchBothDestinations()).toEqual([[], [1, 2]]);
  await executeCommand('revertEntries', { seqs });
  expect(await searchBothDestinations()).toEqual([[1, 2], []]);
  await executeCommand('cancelTask', { task_id });
  expect(await searchBothDestinations()).toEqual([[], []]);
});
