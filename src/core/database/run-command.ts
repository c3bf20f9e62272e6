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

interface DeviceCommandScope {
  readonly transaction: DatabaseTransaction;
  markChanged: (table: TableName) => void;
  /** Checks the seal. The deployment is as it was before the command. */
  openScope: (deploymentId: string) => Promise<{ scope: CommandScope; deployment: Deployment }>;
  /** For a deployment that its first entry is about to create. */
  openCreationScope: (deploymentId: string) => Promise<CommandScope>;
}

async function prepareDeployment(
  scope: CommandScope,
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
    await scope.appendLogEntry(JSON.parse(state.pendingEntry));
    await writeDeploymentState(transaction, deploymentId, { pending_entry: null });
    scope.markChanged('deployment_states');
  }
  return { scope, deployment };
}

/** One serialized transaction that can write to the logs of several deployments. */
export function runDeviceCommand<Result>(
  context: CoreContext,
  handler: (scope: DeviceCommandScope) => Promise<Result>,
): Promise<Result> {
  const { cryptoProvider } = context.ports;
  const changedTables = new Set<TableName>();
  const lastEntryByDeploymentId = new Map<string, AppendedEntry>();
  const markChanged = (table: TableName): void => void changedTables.add(table);

  async function createScope(transaction: DatabaseTransaction, deploymentId: string): Promise<CommandScope> {
    const writer = await getActiveWriter(transaction);
    if (!writer) throw new AppError('writer_required', 'No writer profile is active');
    const now = getNow(context);
    return {
      transaction,
      deploymentId,
      now,
      language: getLanguage(context),
      writer,
      createId: cryptoProvider.createUuid,
      markChanged,
      async appendLogEntry(draft) {
        const previous =
          lastEntryByDeploymentId.get(deploymentId) ??
          (await findAppendPosition(transaction, deploymentId, context.checkpoints.get(deploymentId)));
        const entry = await appendLogEntry(
          { transaction, cryptoProvider, deploymentId, now, writer, previous },
          draft,
        );
        lastEntryByDeploymentId.set(deploymentId, entry);
        markChanged('log_entries');
        for (const change of draft.event?.changes ?? [])
          markChanged(TABLE_BY_ENTITY_TYPE[change.entity_type]);
        return entry;
      },
    };
  }

  return context.trackWork(() =>
    context.commandMutex.runExclusive(async () => {
      const result = await context.runTransaction(changedTables, (transaction) =>
        handler({
          transaction,
          markChanged,
          openScope: async (deploymentId) => prepareDeployment(await createScope(transaction, deploymentId)),
          openCreationScope: (deploymentId) => createScope(transaction, deploymentId),
        }),
      );
      for (const [deploymentId, { seq, hash }] of lastEntryByDeploymentId)
        context.checkpoints.advance(deploymentId, { seq, hash, anonymised: false });
      return result;
    }),
  );
}

/** `runCommand` without the seal check, for the command whose first entry creates the deployment. */
export function runCreationCommand<Result>(
  context: CoreContext,
  deploymentId: string,
  handler: (scope: CommandScope) => Promise<Result>,
): Promise<Result> {
  return runDeviceCommand(context, async ({ openCreationScope }) =>
    handler(await openCreationScope(deploymentId)),
  );
}

/**
 * The way to change a deployment: one serialized transaction that checks the seal, appends the log entries and
 * applies their changes. `handler` receives the deployment as it was before the command.
 */
export function runCommand<Result>(
  context: CoreContext,
  deploymentId: string,
  handler: (scope: CommandScope, deployment: Deployment) => Promise<Result>,
): Promise<Result> {
  return runDeviceCommand(context, async ({ openScope }) => {
    const { scope, deployment } = await openScope(deploymentId);
    return handler(scope, deployment);
  });
}
