import { expect, test } from 'vitest';
import { createTestDeployment } from '../../../test/support/test-context';
import { createCommandExecutor } from '../commands/execute-command';
import { reindexUnits } from '../hash-chain/rebuild-rows';
import { ROW_LOOKUP_TABLES } from './lookup-tables';

test('the lookup rows equal rebuilt ones after each change of status', async () => {
  const { context, deploymentId, checkInTestUnit } = await createTestDeployment();
  const executeCommand = createCommandExecutor(context, deploymentId);
  const unit_ids = [
    (await checkInTestUnit({ callsign: 'Florian 1', vehicle: 'LF 20', formation: 'Zug 1' })).id,
  ];
  const readLookupRows = () =>
    Promise.all(ROW_LOOKUP_TABLES.map((table) => context.database.selectFrom(table).selectAll().execute()));

  async function executeAndCompare(commandName, input) {
    const receipt = await executeCommand(commandName, input);
    const lookupRows = await readLookupRows();
    await context.runTransaction([], (transaction) => reindexUnits(transaction, deploymentId));
    expect(lookupRows, commandName).toEqual(await readLookupRows());
    return receipt;
  }

  await executeAndCompare('createTask', { title: 'Pump', destination: 'Sinzig', unit_ids });
  await executeAndCompare('changeUnitStatus', { unit_ids, status: 'resting' });
  await executeAndCompare('changeUnitStatus', {
    unit_ids,
    status: 'not_operational',
    status_reason: 'Flat tyre',
  });
  await executeAndCompare('revertEntries', await executeAndCompare('checkOutUnits', { unit_ids }));
});
