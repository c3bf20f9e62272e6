import type { ChainBreak, ChainBreakCause } from '../../domain/log/log-entry';
import type { Timestamp } from '../../domain/time/timestamp';
import type { DatabaseReader, DatabaseTransaction, DeploymentStateRow } from '../database/schema';

/** See `DeploymentStateRow`. */
export interface DeploymentState {
  transferredAt: Timestamp | null;
  pendingEntry: string | null;
  verifiedAt: Timestamp | null;
  chainBreak: ChainBreak | null;
  inheritedBreak: ChainBreak | null;
}

function toChainBreak(seq?: number | null, cause?: ChainBreakCause | null): ChainBreak | null {
  return seq && cause ? { seq, cause } : null;
}

export async function getDeploymentState(
  reader: DatabaseReader,
  deploymentId: string,
): Promise<DeploymentState> {
  const row = await reader
    .selectFrom('deployment_states')
    .selectAll()
    .where('deployment_id', '=', deploymentId)
    .executeTakeFirst();
  return {
    transferredAt: row?.transferred_at ?? null,
    pendingEntry: row?.pending_entry ?? null,
    verifiedAt: row?.verified_at ?? null,
    chainBreak: toChainBreak(row?.break_seq, row?.break_cause),
    inheritedBreak: toChainBreak(row?.inherited_break_seq, row?.inherited_break_cause),
  };
}

export async function writeDeploymentState(
  transaction: DatabaseTransaction,
  deploymentId: string,
  values: Partial<Omit<DeploymentStateRow, 'deployment_id'>>,
): Promise<void> {
  await transaction
    .insertInto('deployment_states')
    .values({ ...values, deployment_id: deploymentId })
    .onConflict((conflict) => conflict.column('deployment_id').doUpdateSet(values))
    .execute();
}
