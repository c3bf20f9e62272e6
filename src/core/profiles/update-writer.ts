import * as z from 'zod';
import { AppError } from '../../domain/errors/app-error';
import { profileSchema } from '../../domain/profiles/writer-profile';
import { formatNameAndRole } from '../../i18n/format-entry';
import { profileMessages } from '../../i18n/profile-messages';
import { defineCommand } from '../commands/define-command';
import type { DatabaseReader } from '../database/schema';
import { selectWritableDeployments } from '../deployments/list-writable-deployments';
import { assertUniqueName, findProfile, getActiveWriter } from './profile-queries';

/** The writable deployments in which the writer is on duty or has written. None while no writer can sign an entry. */
async function listAffectedDeployments(reader: DatabaseReader, writerId: string): Promise<{ id: string }[]> {
  const activeWriter = await getActiveWriter(reader);
  if (!activeWriter) return [];
  const query = selectWritableDeployments(reader).select('id');
  if (activeWriter.id === writerId) return query.execute();
  return query
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('log_personal_data')
          .select('seq')
          .whereRef('deployment_id', '=', 'deployments.id')
          .where('writer_id', '=', writerId),
      ),
    )
    .execute();
}

/** Logs a writer's new name or role. Existing entries keep the name and role that they were written with. */
export const updateWriter = defineCommand({
  inputSchema: profileSchema.extend({ writer_id: z.string() }),
  scope: 'device',
  accessLevel: 'leader',
  async handleCommand({ transaction, markChanged, openScope }, { writer_id, ...values }) {
    const profile = await findProfile(transaction, writer_id);
    if (!profile) throw new AppError('not_found', `No profile with id=${writer_id}`);
    if (values.name !== profile.name) await assertUniqueName(transaction, values.name, writer_id);
    else if (values.role === profile.role) return;

    for (const { id } of await listAffectedDeployments(transaction, writer_id)) {
      const { scope } = await openScope(id);
      await scope.appendLogEntry({
        subject: profileMessages[scope.language].logSubject,
        text: `${formatNameAndRole(profile)} → ${formatNameAndRole(values)}`,
        flagged_names: [...new Set([profile.name, values.name])],
        event: { type: 'writer_renamed', changes: [] },
      });
    }
    await transaction.updateTable('writer_profiles').set(values).where('id', '=', writer_id).execute();
    markChanged('writer_profiles');
  },
});
