import type { Deployment } from '../../domain/entities/deployment';
import { AppError } from '../../domain/errors/app-error';
import type { Language } from '../../domain/language';
import type { ProgressOptions } from '../../domain/progress';
import type { Timestamp } from '../../domain/time/timestamp';
import { getLanguage, getNow, type CoreContext } from '../context';
import { TABLE_BY_ENTITY_TYPE } from '../database/entity-rows';
import type { DatabaseTransaction, TableName } from '../database/schema';
import { getDeployment } from '../deployments/deployment-queries';
import { getDeploymentState, writeDeploymentState } from '../deployments/deployment-state';
import {
  appendLogEntry,
  findAppendPosition,
  type AppendedEntry,
  type EntryAuthor,
  type LogEntryDraft,
} from '../hash-chain/append-log-entry';
import { getActiveWriter } from '../profiles/profile-queries';
import type { CommandEntry } from './command-receipts';

export interface CommandScope {
  /** For reads, and for writes to device data. Name the written table in `markChanged`. */
  readonly transaction: DatabaseTransaction;
  readonly deploymentId: string;
  readonly now: Timestamp;
  readonly language: Language;
  readonly writer: EntryAuthor;
  /** The request's `base_seq`. */
  readonly baseSeq: number | undefined;
  /** Read through `requireConfirmation`. */
  readonly confirmations: readonly string[];
  readonly progress: ProgressOptions;
  createId: () => string;
  /** Appends the entry and applies its event's changes to the rows. */
  appendLogEntry: (draft: LogEntryDraft) => Promise<AppendedEntry>;
  /** Like `appendLogEntry`, for an entry that is neither in the command's receipt nor reverted with it. */
  appendSeparateEntry: (draft: LogEntryDraft) => Promise<AppendedEntry>;
  markChanged: (table: TableName) => void;
}

export interface DeviceCommandScope {
  readonly transaction: DatabaseTransaction;
  markChanged: (table: TableName) => void;
  /** Checks the seal. The deployment is as it was before the command. */
  openScope: (deploymentId: string) => Promise<{ scope: CommandScope; deployment: Deployment }>;
  /** For a deployment that its first entry is about to create. */
  openCreationScope: () => Promise<CommandScope>;
}

interface TransactionOptions extends Partial<
  Pick<CommandScope, 'writer' | 'baseSeq' | 'confirmations' | 'progress'>
> {
  /** Logged in the event of each entry. */
  commandId?: string;
  onEntry?: (entry: CommandEntry) => void;
}

/** `appendPendingEntry` appends an entry that is no part of the command. */
async function prepareDeployment(
  scope: CommandScope,
  appendPendingEntry: CommandScope['appendLogEntry'],
): Promise<{ scope: CommandScope; deployment: Deployment }> {
  const { transaction, deploymentId } = scope;
  const deployment = await getDeployment(transaction, deploymentId);
  if (deployment.status !== 'active') throw new AppError('deployment_sealed', 'Deployment sealed');
  const state = await getDeploymentState(transaction, deploymentId);
  if (state.transferredAt) {
    throw new AppError(
      'deployment_transferred',
      `Deployment is read-only: transferred_at=${state.transferredAt}`,
    );
  }
  if (state.pendingEntry) {
    await appendPendingEntry(JSON.parse(state.pendingEntry));
    await writeDeploymentState(transaction, deploymentId, { pending_entry: null });
    scope.markChanged('deployment_states');
  }
  return { scope, deployment };
}

/** One serialized transaction that can write to the logs of several deployments. For `executeCommand` and the merge. */
export function runCommandTransaction<Result>(
  context: CoreContext,
  { commandId, baseSeq, confirmations = [], progress = {}, onEntry, ...options }: TransactionOptions,
  handler: (scope: DeviceCommandScope) => Promise<Result>,
): Promise<Result> {
  const { cryptoProvider } = context.ports;
  const changedTables = new Set<TableName>();
  const lastEntryByDeploymentId = new Map<string, AppendedEntry>();
  const markChanged = (table: TableName): void => void changedTables.add(table);

  async function appendEntry(
    { transaction, deploymentId, now, writer }: CommandScope,
    draft: LogEntryDraft,
  ): Promise<AppendedEntry> {
    const previous =
      lastEntryByDeploymentId.get(deploymentId) ??
      (await findAppendPosition(transaction, deploymentId, await context.checkpoints.get(deploymentId)));
    const entry = await appendLogEntry(
      { transaction, cryptoProvider, deploymentId, now, writer, previous },
      draft,
    );
    lastEntryByDeploymentId.set(deploymentId, entry);
    markChanged('log_entries');
    for (const change of draft.event.changes) markChanged(TABLE_BY_ENTITY_TYPE[change.entity_type]);
    return entry;
  }

  async function createScope(transaction: DatabaseTransaction, deploymentId: string): Promise<CommandScope> {
    const writer = options.writer ?? (await getActiveWriter(transaction));
    if (!writer) throw new AppError('writer_required', 'No writer profile is active');
    const scope: CommandScope = {
      transaction,
      deploymentId,
      now: getNow(context),
      language: getLanguage(context),
      writer,
      baseSeq,
      confirmations,
      progress,
      createId: cryptoProvider.createUuid,
      markChanged,
      async appendLogEntry(draft) {
        const event = { command_id: commandId, ...draft.event };
        const entry = await appendEntry(scope, { ...draft, event });
        onEntry?.({ seq: entry.seq, event });
        return entry;
      },
      appendSeparateEntry: (draft) => appendEntry(scope, draft),
    };
    return scope;
  }

  async function openScope(
    transaction: DatabaseTransaction,
    deploymentId: string,
  ): ReturnType<DeviceCommandScope['openScope']> {
    const scope = await createScope(transaction, deploymentId);
    // The device's writer restored the deployment, also if a station's command is the first to follow.
    return prepareDeployment(scope, async (draft) =>
      appendEntry({ ...scope, writer: (await getActiveWriter(transaction)) ?? scope.writer }, draft),
    );
  }

  return context.trackWork(() =>
    context.commandMutex.runExclusive(async () => {
      const result = await context.runTransaction(changedTables, (transaction) =>
        handler({
          transaction,
          markChanged,
          openScope: (deploymentId) => openScope(transaction, deploymentId),
          openCreationScope: () => createScope(transaction, cryptoProvider.createUuid()),
        }),
      );
      for (const [deploymentId, { seq, hash }] of lastEntryByDeploymentId)
        context.checkpoints.advance(deploymentId, { seq, hash, anonymised: false });
      return result;
    }),
  );
}
