import { expect, test, vi } from 'vitest';
import { createTestPorts, openTestContext } from '../../../test/support/test-context';
import { createDraftWriter } from './draft-writer';
import { readDraft } from './drafts';

const DRAFT_KEY = { deploymentId: '', key: 'deployment' };

test('the last keystroke is stored when the database closes at once, in at most two writes', async () => {
  const { ports } = createTestPorts();
  const context = await openTestContext(ports);
  const onCommit = vi.fn();
  context.changes.subscribe(onCommit);
  const writeDraft = createDraftWriter(context, DRAFT_KEY);
  for (let length = 1; length <= 300; length++) void writeDraft({ text: 'x'.repeat(length) });
  await context.close();

  expect(await readDraft((await openTestContext(ports)).database, DRAFT_KEY)).toEqual({
    text: 'x'.repeat(300),
  });
  expect(onCommit).toHaveBeenCalledTimes(2);
});

test('null deletes the draft after a running write, and leaves other drafts', async () => {
  const context = await openTestContext(createTestPorts().ports);
  const otherKey = { ...DRAFT_KEY, key: 'profile:new' };
  await createDraftWriter(context, otherKey)({ name: 'Bea' });
  const writeDraft = createDraftWriter(context, DRAFT_KEY);
  void writeDraft({ text: 'x' });
  await writeDraft(null);

  expect(await readDraft(context.database, DRAFT_KEY)).toBeNull();
  expect(await readDraft(context.database, otherKey)).toEqual({ name: 'Bea' });
});
