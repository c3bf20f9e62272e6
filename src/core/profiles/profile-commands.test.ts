import { expect, test } from 'vitest';
import { createTestDeployment } from '../../../test/support/test-context';
import { readDraft, saveDraft } from '../drafts/drafts';
import { createProfile, deleteProfile, getProfileDraftKey, updateProfile } from './profile-commands';
import { getActiveWriter, listProfiles } from './profile-queries';

test('only the first profile becomes the active writer', async () => {
  const { context, writer } = await createTestDeployment();
  await createProfile(context, { name: 'Bea Sample' });
  expect(await getActiveWriter(context.database)).toEqual(writer);
  await expect(createProfile(context, { name: '' })).rejects.toMatchObject({
    fields: { name: { code: 'value_required' } },
  });
});

test('renaming a writer leaves existing entries unchanged', async () => {
  const { context, writer, checkInTestUnit } = await createTestDeployment();
  await updateProfile(context, writer.id, { name: 'Alex Renamed' });
  await checkInTestUnit();
  const rows = await context.database
    .selectFrom('log_personal_data')
    .select('writer_name')
    .orderBy('seq')
    .execute();
  expect(rows.map((row) => row.writer_name)).toEqual(['Alex Example', 'Alex Renamed']);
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
