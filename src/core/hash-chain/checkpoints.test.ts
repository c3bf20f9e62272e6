import { expect, test, vi } from 'vitest';
import { addLogEntry, archiveDeployment, createDeployment } from '../../../test/support/commands';
import { createTestDeployment, executeRawSql, openTestContext } from '../../../test/support/test-context';
import { listActivityRecords } from '../activity/activity-records';
import { verifyAllChains, verifyChain } from './verify-chain';

const FIRST_ITEM_KEY = 'checkpoint.test.db.0';

async function createClosedDatabase(archiveCount) {
  const { context, ports, deploymentId } = await createTestDeployment();
  let activeId = deploymentId;
  for (let index = 0; index < archiveCount; index++) {
    await archiveDeployment(context, activeId, {});
    activeId = (await createDeployment(context, { name: `Flood ${index}` })).id;
  }
  await addLogEntry(context, activeId, { text: 'Last entry' });
  await context.close();
  return { ports, firstId: deploymentId, activeId };
}

test.each([1, 12])(
  'with %i archives, opening reads no item and the first command reads two',
  async (archiveCount) => {
    const { ports, activeId } = await createClosedDatabase(archiveCount);
    const getItem = vi.spyOn(ports.secureStore, 'getItem');
    const context = await openTestContext(ports);
    expect(getItem).toHaveBeenCalledTimes(0);
    await addLogEntry(context, activeId, { text: 'After the restart' });
    await context.waitUntilIdle();
    expect(getItem).toHaveBeenCalledTimes(2);
  },
);

function rejectReads(secureStore, isRejected) {
  const { getItem } = secureStore;
  return vi
    .spyOn(secureStore, 'getItem')
    .mockImplementation((key) =>
      isRejected(key) ? Promise.reject(new Error('Cannot decrypt')) : getItem(key),
    );
}

test.each([
  ['rejected', (secureStore) => rejectReads(secureStore, (key) => key === FIRST_ITEM_KEY)],
  ['malformed', (secureStore) => secureStore.setItem(FIRST_ITEM_KEY, '{"seq":')],
  ['missing', (secureStore) => secureStore.deleteItem(FIRST_ITEM_KEY)],
])('a %s item is recorded once, and the later items still detect a truncation', async (_, damageItem) => {
  const { ports, firstId, activeId } = await createClosedDatabase(2);
  await damageItem(ports.secureStore);
  await executeRawSql(ports, 'DELETE FROM log_entries WHERE deployment_id = ? AND seq = 2', [activeId]);
  for (let startIndex = 0; startIndex < 2; startIndex++) {
    const context = await openTestContext(ports);
    const results = await verifyAllChains(context);
    expect(results.get(firstId).chainBreak).toBeNull();
    expect(results.get(activeId).chainBreak).toEqual({ seq: 2, cause: 'checkpoint' });
    expect(await listActivityRecords(context.database, ['checkpoint_unreadable'])).toMatchObject([
      { detail: { item_keys: [FIRST_ITEM_KEY] } },
    ]);
    await context.close();
  }
});

test('a secure store that rejects every read blocks no command and has no item overwritten', async () => {
  const { ports, activeId } = await createClosedDatabase(1);
  const expectedItem = await ports.secureStore.getItem(FIRST_ITEM_KEY);
  const getItem = rejectReads(ports.secureStore, () => true);
  const context = await openTestContext(ports);
  expect(await addLogEntry(context, activeId, { text: 'Next entry' })).toMatchObject({ seq: 3 });
  await context.close();
  getItem.mockRestore();
  expect(await ports.secureStore.getItem(FIRST_ITEM_KEY)).toBe(expectedItem);
});

test('each further alteration that changes the reported break gets one activity record', async () => {
  const { context, ports, deploymentId, checkInTestUnit } = await createTestDeployment();
  for (let index = 0; index < 5; index++) await checkInTestUnit();
  for (const statement of [
    'UPDATE units SET crew = 99 WHERE unit_number = 1',
    `UPDATE log_entries SET text = 'x' WHERE seq = 5`,
    `UPDATE log_entries SET text = 'x' WHERE seq = 3`,
  ]) {
    await executeRawSql(ports, statement);
    await verifyChain(context, deploymentId);
    await verifyChain(context, deploymentId);
  }
  expect((await listActivityRecords(context.database)).map(({ detail }) => detail)).toEqual([
    { seq: 3, cause: 'content' },
    { seq: 5, cause: 'content' },
    { seq: 2, cause: 'row' },
  ]);
});
