import type { Insertable } from 'kysely';
import type { DeploymentPlan } from '../../domain/backup/restore-plan';
import { splitIntoChunks } from '../../domain/collections';
import { AppError, hasErrorCode } from '../../domain/errors/app-error';
import { createTimeSlicer, scaleProgress, type ProgressOptions } from '../../domain/progress';
import type { CoreContext } from '../context';
import {
  ENTITY_TABLES,
  getDeploymentColumn,
  ROW_PAGE_SIZE,
  withUntypedRows,
  type EntityTable,
} from '../database/entity-rows';
import { insertRows } from '../database/insert-rows';
import type { DatabaseSchema, DatabaseTransaction } from '../database/schema';
import { getDeploymentState, writeDeploymentState } from '../deployments/deployment-state';
import { listDifferingRows } from '../hash-chain/compare-rows';
import { EntryVerifier } from '../hash-chain/entry-verifier';
import { rebuildRows, reindexLog, reindexUnits } from '../hash-chain/rebuild-rows';
import { replayEntry, type Replay } from '../hash-chain/replay';
import { readEntryPages, type StoredEntry } from '../hash-chain/stored-entries';
import { indexEntries, insertEntries } from '../hash-chain/write-entries';
import type { BackupRow, DeploymentSection } from './backup-records';
import type { SectionVisitor } from './read-backup';

interface RestoreScope {
  context: CoreContext;
  transaction: DatabaseTransaction;
  plan: DeploymentPlan;
  progress: ProgressOptions;
}

const REPAIR_INSERT_PROGRESS_FRACTION = 0.6;

function reportPageProgress(
  { onProgress }: ProgressOptions,
  plan: DeploymentPlan,
  page: readonly StoredEntry[],
): void {
  onProgress?.((page[0]?.seq ?? 0) / plan.fileHead.seq);
}

/** The device's rows that differ from the replay of its log, for example because the last entries were removed. */
async function readUnloggedRows(
  { transaction, plan, progress: { signal } }: RestoreScope,
  replay: Replay,
): Promise<BackupRow[]> {
  const rows: BackupRow[] = [];
  for (const { table, id } of await listDifferingRows(
    transaction,
    plan.deploymentId,
    replay,
    createTimeSlicer(signal),
  )) {
    const columns = await withUntypedRows(transaction)
      .selectFrom(table)
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (columns) rows.push({ table, columns });
  }
  return rows;
}

/** Replaces or adds `rows`. It never overwrites a row of another deployment. */
async function overlayRows(
  { transaction, plan: { deploymentId } }: RestoreScope,
  rows: readonly BackupRow[],
): Promise<void> {
  if (rows.length === 0) return;
  for (const table of ENTITY_TABLES) {
    const deploymentColumn = getDeploymentColumn(table);
    const tableRows = rows
      .filter((row) => row.table === table && row.columns[deploymentColumn] === deploymentId)
      .map(({ columns }) => columns);
    for (const page of splitIntoChunks(tableRows, ROW_PAGE_SIZE)) {
      const ids = page.map(({ id }) => String(id));
      await withUntypedRows(transaction)
        .deleteFrom(table)
        .where(deploymentColumn, '=', deploymentId)
        .where('id', 'in', ids)
        .execute();
      await insertRows(transaction, table, page as Insertable<DatabaseSchema[EntityTable]>[], 'IGNORE');
    }
  }
  await reindexUnits(transaction, deploymentId);
}

/** True if the file is broken only where the device has intact entries. */
async function isBreakSuperseded({ context, transaction, plan }: RestoreScope): Promise<boolean> {
  if (plan.deviceBreak || !plan.fileBreak || plan.fileBreak.seq > plan.deviceHead.seq) return false;
  const verifier = new EntryVerifier(context.ports.cryptoProvider.computeSha256);
  verifier.head = plan.deviceHead;
  for await (const page of readEntryPages(transaction, plan.deploymentId, plan.deviceHead.seq))
    if (page.some((entry) => verifier.verifyEntry(entry))) return false;
  return true;
}

async function createRepairVisitor({ transaction, plan, progress }: RestoreScope): Promise<SectionVisitor> {
  const { deploymentId, fileHead } = plan;
  for (const table of ['log_entries', 'log_personal_data'] as const)
    await transaction
      .deleteFrom(table)
      .where('deployment_id', '=', deploymentId)
      .where('seq', '<=', fileHead.seq)
      .execute();
  await writeDeploymentState(transaction, deploymentId, {
    inherited_break_seq: null,
    inherited_break_cause: null,
  });
  return {
    visitEntries(page) {
      reportPageProgress(scaleProgress(progress, 0, REPAIR_INSERT_PROGRESS_FRACTION), plan, page);
      return insertEntries(transaction, page);
    },
    async finishSection() {
      const replay = await reindexLog(
        transaction,
        deploymentId,
        scaleProgress(progress, REPAIR_INSERT_PROGRESS_FRACTION, 1),
      );
      await rebuildRows(transaction, deploymentId, replay, progress.signal);
    },
  };
}

async function createAppendVisitor(
  scope: RestoreScope,
  { chain_break: declaredBreak }: DeploymentSection,
): Promise<SectionVisitor> {
  const { transaction, plan, progress } = scope;
  const { deploymentId, deviceHead } = plan;
  const { signal } = progress;
  const replay = await reindexLog(transaction, deploymentId, { signal });
  const unloggedRows = plan.deviceBreak ? await readUnloggedRows(scope, replay) : [];
  // Entries that were removed from the database can have orphaned personal data.
  await transaction
    .deleteFrom('log_personal_data')
    .where('deployment_id', '=', deploymentId)
    .where('seq', '>', deviceHead.seq)
    .where('seq', '<=', plan.fileHead.seq)
    .execute();

  async function finishSection(fileRows: BackupRow[]): Promise<void> {
    if (!declaredBreak || (await isBreakSuperseded(scope))) {
      await rebuildRows(transaction, deploymentId, replay, signal).catch((cause: unknown) => {
        if (declaredBreak || !plan.fileBreak || hasErrorCode(cause, 'cancelled')) throw cause;
        throw new AppError(
          'backup_damaged',
          `A log without rows cannot be replayed: seq=${plan.fileBreak.seq}`,
          { cause },
        );
      });
      return overlayRows(scope, unloggedRows);
    }
    // Altered events may not fit the tables. Those beside an unreadable page are authentic and replace unreadable rows.
    if (declaredBreak.cause === 'unreadable_page')
      await rebuildRows(transaction, deploymentId, replay, signal);
    await overlayRows(scope, unloggedRows);
    await overlayRows(scope, fileRows);
    const { seq, cause } =
      (await getDeploymentState(transaction, deploymentId)).inheritedBreak ?? declaredBreak;
    await writeDeploymentState(transaction, deploymentId, {
      inherited_break_seq: seq,
      inherited_break_cause: cause,
    });
  }

  return {
    async visitEntries(page) {
      reportPageProgress(progress, plan, page);
      const newEntries = page.filter(({ seq }) => seq > deviceHead.seq);
      await insertEntries(transaction, newEntries);
      await indexEntries(transaction, newEntries);
      for (const entry of newEntries) replayEntry(replay, entry);
    },
    finishSection,
  };
}

/** The visitor that applies a plan with the outcome `added`, `extended` or `repaired`. */
export function createRestoreVisitor(
  scope: RestoreScope,
  section: DeploymentSection,
): Promise<SectionVisitor> {
  return scope.plan.outcome === 'repaired' ? createRepairVisitor(scope) : createAppendVisitor(scope, section);
}
