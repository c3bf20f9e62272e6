import type { DatabaseReader } from '../database/schema';

/** The entries that revert one of `revertedSeqs`, wholly or in part, in ascending order. */
export async function listRevertLinks(
  reader: DatabaseReader,
  deploymentId: string,
  revertedSeqs: readonly number[],
): Promise<{ seq: number; revertedSeq: number }[]> {
  const rows = await reader
    .selectFrom('log_relations')
    .select(['seq', 'target'])
    .where('relation_type', '=', 'reverts_seq')
    .where('target', 'in', revertedSeqs.map(String))
    .where('deployment_id', '=', deploymentId)
    .orderBy('seq')
    .execute();
  return rows.map(({ seq, target }) => ({ seq, revertedSeq: Number(target) }));
}
