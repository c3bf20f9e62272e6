import type { CoreContext } from '../context';
import { ENTITY_TABLES } from '../database/entity-rows';
import type { DatabaseTransaction, TableName } from '../database/schema';

const REWRITABLE_TABLES: readonly TableName[] = [
  ...ENTITY_TABLES,
  'log_entries',
  'writer_profiles',
  'organizations',
  'settings',
  'activity_records',
  'deployment_states',
  'device_values',
  'live_backups',
  'drafts',
];

/**
 * One transaction that may update and delete log entries, for anonymisation and restore only. It excludes
 * `verifyChain`, so calling that inside `handler` deadlocks; call it afterwards to move the checkpoint.
 */
export function runLogRewrite<Result>(
  context: CoreContext,
  handler: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return context.trackWork(() =>
    context.chainMutex.runExclusive(() =>
      context.runTransaction(REWRITABLE_TABLES, (transaction) => handler(transaction.withoutPlugins())),
    ),
  );
}
