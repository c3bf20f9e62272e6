import { expect, test } from 'vitest';
import { createTestDeployment } from '../../../test/support/test-context';
import { createCommandExecutor } from '../commands/execute-command';
import { readDraft, saveDraft } from '../drafts/drafts';
import { getLogEntry, listLogEntries } from '../logbook/entry-queries';
import { listEntryWriters } from '../logbook/list-entry-writers';
import { createProfile, deleteProfile, getProfileDraftKey } from './profile-commands';
import { getActiveWriter, listProfiles } from './profile-queries';

const renameWriter = (context, { id }, name) =>
  createCommandExecutor(context)('updateWriter', { writer_id: id, name });

test('only the first profile becomes the active writer', async () => {
  const { context, writer } = await createTestDeployment();
  await createProfile(context, { name: 'Bea Sample' });
  expect(await getActiveWriter(context.database)).toEqual(writer);
  await expect(createProfile(context, { name: '' })).rejects.toMatchObject({
    fields: { name: { code: 'value_required' } },
  });
});

test('a rename is logged, and each entry keeps its writer name', async () => {
  const { context, deploymentId, writer, checkInTestUnit } = await createTestDeployment();
  for (const name of ['Alex Second', 'Alex Third']) {
    await renameWriter(context, writer, name);
    await renameWriter(context, writer, name);
    await checkInTestUnit();
  }
  const { text, writer_name } = await getLogEntry(context.database, deploymentId, 2);
  expect([text, writer_name]).toEqual(['Alex Example (Leader) → Alex Second', 'Alex Example']);
  const seqsByName = {};
  for (const { writer_name: writerName } of await listEntryWriters(context.database, deploymentId)) {
    const { items } = await listLogEntries(context.database, deploymentId, { writerNumber: 1, writerName });
    seqsByName[writerName] = items.map(({ seq }) => seq);
  }
  expect(seqsByName).toEqual({ 'Alex Example': [2, 1], 'Alex Second': [4, 3], 'Alex Third': [5] });
});

test('refuses the name of another writer in any spelling, and logs no rename of an uninvolved one', async () => {
  const { context, writer } = await createTestDeployment();
  const otherWriter = await createProfile(context, { name: 'Bea Müller' });
  const expectedError = { fields: { name: { code: 'writer_name_taken' } } };
  await expect(createProfile(context, { name: 'alex  example' })).rejects.toMatchObject(expectedError);
  await expect(renameWriter(context, writer, 'Bea Mueller')).rejects.toMatchObject(expectedError);
  expect((await renameWriter(context, otherWriter, 'Bea Mueller')).seqs).toEqual([]);
  expect((await listProfiles(context.database))[1].name).toBe('Bea Mueller');
});

test('removal deletes a profile with its draft, and refuses the active writer', async () => {
  const { context, writer } = await createTestDeployment();
  const { id } = await createProfile(context, { name: 'Bea Sample' });
  await saveDraft(context, getProfileDraftKey(id), { name: 'Beatrice Sample' });
  await deleteProfile(context, id);
  await expect(deleteProfile(context, writer.id)).rejects.toMatchObject({ code: 'writer_in_use' });
  expect(await listProfiles(context.database)).toEqual([writer]);
  expect(await readDraft(context.database, getProfileDraftKey(id))).toBeNull();
});
