import type { DatabaseReader } from '../database/schema';

/** The note of the last handover, which follows the first line of its entry. */
export async function findHandoverNote(reader: DatabaseReader, deploymentId: string): Promise<string | null> {
  const entry = await reader
    .selectFrom('log_entries')
    .select('text')
    .where('deployment_id', '=', deploymentId)
    .where('kind', '=', 'handover')
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return entry?.text.split('\n').slice(1).join('\n') || null;
}
