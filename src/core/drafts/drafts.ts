import type { CoreContext } from '../context';
import type { DatabaseReader } from '../database/schema';

export interface DraftKey {
  /** The empty string for a form that belongs to no deployment. Anonymisation deletes a deployment's drafts. */
  deploymentId: string;
  key: string;
}

export async function readDraft(reader: DatabaseReader, { deploymentId, key }: DraftKey): Promise<unknown> {
  const row = await reader
    .selectFrom('drafts')
    .select('value')
    .where('deployment_id', '=', deploymentId)
    .where('key', '=', key)
    .executeTakeFirst();
  return row ? JSON.parse(row.value) : null;
}

export async function saveDraft(
  context: CoreContext,
  { deploymentId, key }: DraftKey,
  value: unknown,
): Promise<void> {
  await context.runStatement('drafts', (database) =>
    database.replaceInto('drafts').values({ deployment_id: deploymentId, key, value: JSON.stringify(value) }),
  );
}

export async function deleteDraft(context: CoreContext, { deploymentId, key }: DraftKey): Promise<void> {
  await context.runStatement('drafts', (database) =>
    database.deleteFrom('drafts').where('deployment_id', '=', deploymentId).where('key', '=', key),
  );
}
