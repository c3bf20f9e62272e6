import { expect, test } from 'vitest';
import { createTestDeployment } from '../../../test/support/test-context';
import { loadDeadlines } from './load-deadlines';

test('calls share a running query, but neither a finished one nor one that started before a commit', async () => {
  const { context } = await createTestDeployment();
  const firstLoad = loadDeadlines(context);
  const concurrentLoad = loadDeadlines(context);
  context.changes.emit(['units']);
  const loadAfterCommit = loadDeadlines(context);

  expect(await concurrentLoad).toBe(await firstLoad);
  expect(await loadAfterCommit).not.toBe(await firstLoad);
  expect(await loadDeadlines(context)).not.toBe(await loadAfterCommit);
});
