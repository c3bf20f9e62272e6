import { AppError } from '../../domain/errors/app-error';
import { parseInput } from '../../domain/input/parse-input';
import { profileSchema, type ProfileInput, type WriterProfile } from '../../domain/profiles/writer-profile';
import { getNow, type CoreContext } from '../context';
import type { DraftKey } from '../drafts/drafts';
import { activeWriterIdValue, assertUniqueName, getActiveWriter } from './profile-queries';

export function getProfileDraftKey(profileId = 'new'): DraftKey {
  return { deploymentId: '', key: `profile:${profileId}` };
}

/** The profile becomes the active writer if there is none. */
export function createProfile(context: CoreContext, input: ProfileInput): Promise<WriterProfile> {
  return context.runTransaction(['writer_profiles', 'device_values'], async (transaction) => {
    const profile = {
      ...parseInput(profileSchema, input),
      id: context.ports.cryptoProvider.createUuid(),
      created_at: getNow(context),
    };
    await assertUniqueName(transaction, profile.name);
    await transaction.insertInto('writer_profiles').values(profile).execute();
    if (!(await getActiveWriter(transaction))) await activeWriterIdValue.write(transaction, profile.id);
    return profile;
  });
}

/** The active writer cannot be removed, because the change of writer would go unlogged. */
export function deleteProfile(context: CoreContext, profileId: string): Promise<void> {
  return context.runTransaction(['writer_profiles'], async (transaction) => {
    if ((await activeWriterIdValue.read(transaction)) === profileId) {
      throw new AppError('writer_in_use', `profileId=${profileId} is the active writer`);
    }
    await transaction.deleteFrom('writer_profiles').where('id', '=', profileId).execute();
    await transaction.deleteFrom('drafts').where('key', '=', getProfileDraftKey(profileId).key).execute();
  });
}
