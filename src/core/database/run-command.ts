import type { Deployment } from '../../domain/entities/deployment';
import { AppError } from '../../domain/errors/app-error';
import type { Language } from '../../domain/language';
import type { WriterProfile } from '../../domain/profiles/writer-profile';
import type { Timestamp } from '../../domain/time/timestamp';
import { getLanguage, getNow, type CoreContext } from '../context';
import { getDeployment } from '../deployments/deployment-queries';
import { getDeploymentState, writeDeploymentState } from '../deployments/deployment-state';
import {
  appendLogEntry,
  findAppendPosition,
  type AppendedEntry,
  type LogEntryDraft,
} from '../hash-chain/append-log-entry';
import { getActiveWriter } from '../profiles/profile-queries';
import { TABLE_BY_ENTITY_TYPE } from './entity-rows';
import type { DatabaseTransaction, TableName } from './schema';

export interface CommandScope {
  /** For reads, and for writes to device data. Name the written table in `markChanged`. */
  readonly transaction: DatabaseTransaction;
  readonly deploymentId: string;
  readonly now: Timestamp;
  readonly language: Language;
  readonly writer: WriterProfile;
  createId: () => string;
  /** Appends the entry and applies its event's changes to the rows. */
  appendLogEntry: (draft: LogEntryDraft) => Promise<AppendedEntry>;
  markChanged: (table: TableName) => void;
}

/** `runCommand` without the seal check, for the command whose first entry creates the deployment. */
export function runCreationCommand<Result>(
  context: CoreContext,
  deploymentId: string,
  handler: (scope: CommandScope) => Promise<Result>,
): Promise<Result> {
  const { cryptoProvider } = context.ports;
  const changedTables = new Set<TableName>();
  let lastEntry: AppendedEntry | undefined;

  async function runHandler(transaction: DatabaseTransaction): Promise<Result> {
    const writer = await getActiveWriter(transaction);
    if (!writer) throw new AppError('writer_required', 'No writer profile is active');
    const now = getNow(context);
    return handler({
      transaction,
      deploymentId,
      now,
      language: getLanguage(context),
      writer,
      createId: cryptoProvider.createUuid,
      markChanged: (table) => void changedTables.add(table),
      async appendLogEntry(draft) {
        const previous =
          lastEntry ??
          (await findAppendPosition(transaction, deploymentId, context.checkpoints.get(deploymentId)));
        lastEntry = await appendLogEntry(
          { transaction, cryptoProvider, deploymentId, now, writer, previous },
          draft,
        );
        changedTables.add('log_entries');
        for (const change of draft.event?.changes ?? [])
          changedTables.add(TABLE_BY_ENTITY_TYPE[change.entity_type]);
        return lastEntry;
      },
    });
  }

  return context.trackWork(() =>
    context.commandMutex.runExclusive(async () => {
      const result = await context.runTransaction(changedTables, runHandler);
      if (lastEntry)
        context.checkpoints.advance(deploymentId, {
          seq: lastEntry.seq,
          hash: lastEntry.hash,
          anonymised: false,
        });
      return result;
    }),
  );
}

/**
 * The only way to change a deployment: one serialized transaction that checks the seal, appends the log entries and
 * applies their changes. `handler` receives the deployment as it was before the command.
 */
export function runCommand<Result>(
  context: CoreContext,
  deploymentId: string,
  handler: (scope: CommandScope, deployment: Deployment) => Promise<Result>,
): Promise<Result> {
  return runCreationCommand(context, deploymentId, async (scope) => {
    const deployment = await getDeployment(scope.transaction, deploymentId);
    if (deployment.status !== 'active') throw new AppError('deployment_sealed', 'Deployment sealed');
    const state = await getDeploymentState(scope.transaction, deploymentId);
    if (state.transferredAt) {
      throw new AppError(
        'deployment_transferred',
        `Deployment is read-only: transferred_at=${state.transferredAt}`,
      );
    }
    if (state.pendingEntry) {
      await scope.appendLogEntry(JSON.parse(state.pendingEntry));
      await writeDeploymentState(scope.transaction, deploymentId, { pending_entry: null });
      scope.markChanged('deployment_states');
    }
    return handler(scope, deployment);
  });
}
