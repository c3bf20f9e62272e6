import { isMergeable, type MergeAction } from '../../domain/backup/restore-plan';
import { toAppError } from '../../domain/errors/app-error';
import { UNIT_ERROR_STATUSES } from '../../domain/errors/unit-errors';
import { scaleProgress, throwIfCancelled, type ProgressOptions } from '../../domain/progress';
import { isEntryIntact, selectMissingEntries } from '../backup/compare-logs';
import { readBackup, type OpenBackup } from '../backup/read-backup';
import type { CoreContext } from '../context';
import { runCommand, type CommandScope } from '../database/run-command';
import type { LogEntryDraft } from '../hash-chain/append-log-entry';
import type { StoredEntry } from '../hash-chain/stored-entries';
import { findCreatedId, toBranchEntry, type BranchEntry } from './branch-entry';
import { buildTextCopy, citeOriginal } from './cite-original';
import { classifyEntry, MERGE_HANDLERS } from './classify-entry';
import { createMergeState, type MergeState } from './merge-state';
import { clampToNow } from './merge-step';

/** Their reason is only in the text, which is therefore copied too. */
const EVENT_TYPES_WITH_REASON = ['unit_voided', 'task_cancelled'];

/** Whether a rule refused the change, as opposed to a failure of the storage or a sealed deployment. */
function isRefusal(error: unknown): boolean {
  const { code } = toAppError(error);
  return code === 'invalid_input' || code === 'not_found' || code in UNIT_ERROR_STATUSES;
}

/** One command. It copies the text if it applies none of the changes, or not all. */
function appendMergedEntries(
  context: CoreContext,
  state: MergeState,
  original: StoredEntry,
  action: MergeAction,
): Promise<void> {
  return runCommand(context, original.deployment_id, async (commandScope) => {
    const entry = toBranchEntry(original);
    const drafts: LogEntryDraft[] = [];
    let hasConflict = action === 'conflict';
    const scope: CommandScope = {
      ...commandScope,
      appendLogEntry(draft) {
        drafts.push(draft);
        return commandScope.appendLogEntry(citeOriginal(commandScope, draft, original));
      },
    };
    const reportConflict = (): void => void (hasConflict = true);
    const step = { scope, state, entry, occurredAt: clampToNow(scope, entry.occurred_at), reportConflict };
    if (action !== 'text' && action !== 'conflict')
      await MERGE_HANDLERS.get(entry.eventType)?.(step, original);
    if (hasConflict || drafts.length === 0 || EVENT_TYPES_WITH_REASON.includes(entry.eventType))
      await scope.appendLogEntry(await buildTextCopy(scope, original, hasConflict));

    const [fileId, deviceId] = [findCreatedId(entry.changes), findCreatedId(drafts[0]?.event?.changes)];
    if (fileId && deviceId) state.deviceIdByFileId.set(fileId, deviceId);
  });
}

/**
 * Repeats the diverged file's entries with the given `seqs` as backdated entries, and returns their count. Each is
 * its own command, and one that was merged before is skipped, so an interrupted call can be repeated.
 */
export function mergeExtraEntries(
  context: CoreContext,
  backup: OpenBackup,
  { deploymentId, seqs }: { deploymentId: string; seqs: ReadonlySet<number> },
  options: ProgressOptions = {},
): Promise<number> {
  const branchEntries: BranchEntry[] = [];
  const selectedEntries: StoredEntry[] = [];
  let firstDifferingSeq: number | undefined;

  async function visitEntries(page: StoredEntry[]): Promise<void> {
    for (const entry of await selectMissingEntries(context.database, deploymentId, page)) {
      firstDifferingSeq ??= entry.seq;
      if (!isEntryIntact(context, entry)) continue;
      branchEntries.push(toBranchEntry(entry));
      if (seqs.has(entry.seq)) selectedEntries.push(entry);
    }
  }

  async function mergeSelectedEntries(): Promise<number> {
    await readBackup(
      backup,
      async ({ id }) => (id === deploymentId ? { visitEntries } : null),
      scaleProgress(options, 0, 0.5),
    );
    if (firstDifferingSeq === undefined) return 0;
    const state = await createMergeState(context, deploymentId, firstDifferingSeq, branchEntries);
    let mergedCount = 0;
    for (const entry of selectedEntries) {
      throwIfCancelled(options.signal);
      const mergeAction = classifyEntry(state, toBranchEntry(entry));
      if (!isMergeable({ mergeAction })) continue;
      await appendMergedEntries(context, state, entry, mergeAction).catch((error: unknown) => {
        if (!isRefusal(error)) throw error;
        return appendMergedEntries(context, state, entry, 'conflict');
      });
      mergedCount++;
      options.onProgress?.(0.5 + (0.5 * mergedCount) / selectedEntries.length);
    }
    return mergedCount;
  }

  return context.trackWork(() => context.chainMutex.runExclusive(mergeSelectedEntries));
}
