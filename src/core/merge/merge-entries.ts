import { toAppError } from '../../domain/errors/app-error';
import { UNIT_ERROR_STATUSES } from '../../domain/errors/unit-errors';
import { createTimeSlicer, scaleProgress, type ProgressOptions } from '../../domain/progress';
import { isEntryIntact, selectMissingEntries } from '../backup/compare-logs';
import { readBackup, type OpenBackup } from '../backup/read-backup';
import { runCommandTransaction, type CommandScope } from '../commands/command-transaction';
import type { CoreContext } from '../context';
import type { StoredEntry } from '../hash-chain/stored-entries';
import { findCreatedId, toBranchEntry, type BranchEntry } from './branch-entry';
import { buildTextCopy, citeOriginal } from './cite-original';
import { MERGE_HANDLERS } from './classify-entry';
import { createMergeState } from './create-merge-state';
import type { DeviceIds } from './device-branch';
import type { MergeState } from './merge-state';
import { clampToNow } from './merge-step';
import { createEntryPlanner, type EntryPlan } from './plan-entry-merge';

/** Their reason is only in the text, which is therefore copied too. */
const EVENT_TYPES_WITH_REASON = ['unit_voided', 'task_cancelled'];

/** Whether a rule refused the change, as opposed to a failure of the storage or a sealed deployment. */
function isRefusal(error: unknown): boolean {
  const { code } = toAppError(error);
  return code === 'invalid_input' || code === 'not_found' || code in UNIT_ERROR_STATUSES;
}

/** One command that applies `changes`. It copies the text if it applies none of the original's changes, or not all. */
function appendMergedEntries(
  context: CoreContext,
  state: MergeState,
  original: StoredEntry,
  { action, changes }: EntryPlan,
): Promise<void> {
  return runCommandTransaction(context, {}, async ({ openScope }) => {
    const { scope: commandScope } = await openScope(original.deployment_id);
    const originalEntry = toBranchEntry(original);
    const entry = { ...originalEntry, changes };
    const appendedIds: DeviceIds[] = [];
    let hasConflict = action === 'conflict';
    const scope: CommandScope = {
      ...commandScope,
      async appendLogEntry(draft) {
        const appendedEntry = await commandScope.appendLogEntry(citeOriginal(commandScope, draft, original));
        appendedIds.push({ entryId: appendedEntry.id, createdId: findCreatedId(draft.event?.changes) });
        return appendedEntry;
      },
    };
    const reportConflict = (): void => void (hasConflict = true);
    const step = { scope, state, entry, occurredAt: clampToNow(scope, entry.occurred_at), reportConflict };
    if (action !== 'text' && action !== 'conflict') {
      if (changes.length < originalEntry.changes.length) reportConflict();
      if (changes.length > 0) await MERGE_HANDLERS.get(entry.eventType)?.(step, original);
    }
    if (hasConflict || appendedIds.length === 0 || EVENT_TYPES_WITH_REASON.includes(entry.eventType))
      await scope.appendLogEntry(await buildTextCopy(step, original, hasConflict));

    const [fileId, deviceIds] = [findCreatedId(changes), appendedIds[0]];
    if (deviceIds) state.device.idsByHash.set(original.hash, deviceIds);
    if (fileId && deviceIds?.createdId) state.deviceIdByFileId.set(fileId, deviceIds.createdId);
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
  const originalByEntry = new Map<BranchEntry, StoredEntry>();
  let firstDifferingSeq: number | undefined;

  async function visitEntries(page: StoredEntry[]): Promise<void> {
    for (const entry of await selectMissingEntries(context.database, deploymentId, page)) {
      firstDifferingSeq ??= entry.seq;
      if (isEntryIntact(context, entry)) originalByEntry.set(toBranchEntry(entry), entry);
    }
  }

  async function mergeSelectedEntries(): Promise<number> {
    await readBackup(
      backup,
      async ({ id }) => (id === deploymentId ? { visitEntries } : null),
      scaleProgress(options, 0, 0.5),
    );
    if (firstDifferingSeq === undefined) return 0;
    const state = await createMergeState(context, deploymentId, firstDifferingSeq, [
      ...originalByEntry.keys(),
    ]);
    const planEntry = createEntryPlanner(state);
    const slicer = createTimeSlicer(options.signal);
    let mergedCount = 0;
    for (const [entry, original] of originalByEntry) {
      if (slicer.isExpired()) await slicer.yieldToEventLoop();
      const plan = planEntry(entry, seqs.has(entry.seq));
      if (!plan) continue;
      await appendMergedEntries(context, state, original, plan).catch((error: unknown) => {
        if (!isRefusal(error)) throw error;
        return appendMergedEntries(context, state, original, { action: 'conflict', changes: [] });
      });
      mergedCount++;
      options.onProgress?.(0.5 + 0.5 * Math.min(1, mergedCount / seqs.size));
    }
    return mergedCount;
  }

  return context.trackWork(() => context.chainMutex.runExclusive(mergeSelectedEntries));
}
