import type { Unit } from '../../domain/entities/unit';
import { HistoryDraft, PENDING_SEQ } from '../../domain/history/history-draft';
import type { Blocker } from '../../domain/history/invariants';
import type { LoggedChange } from '../../domain/history/logged-change';
import { listStatedValues } from '../../domain/history/stated-values';
import { affectsTransfer, isViolatedInFile } from '../../domain/merge/merge-facts';
import {
  isCreation,
  listEventUnitIds,
  toDeviceId,
  type MergeState,
  type Rejection,
} from '../../domain/merge/merge-state';
import { visitInTimeSlices } from '../../domain/visit-in-time-slices';
import type { CommandScope } from '../commands/command-transaction';
import { loadUnitRows } from '../history/load-draft';
import { getBlockingSeq, resolveDraft } from '../history/resolve-draft';
import { getTasks } from '../tasks/task-queries';
import { findUnits } from '../units/get-unit';
import { linkEntity } from './link-duplicate-entities';
import { mergeChange } from './merge-change';
import type { FileEntry } from './read-branches';

export interface EntryDraft {
  draft: HistoryDraft;
  rejections: Rejection[];
}

async function loadEntities(
  scope: CommandScope,
  state: MergeState,
  { event }: FileEntry,
): Promise<HistoryDraft> {
  const { transaction, deploymentId } = scope;
  const unitIds = listEventUnitIds(event).map((id) => toDeviceId(state, id));
  const taskIds = event.changes.flatMap((change) =>
    change.entity_type === 'task' ? toDeviceId(state, change.entity_id) : [],
  );
  const draft = new HistoryDraft();
  await loadUnitRows(scope, draft, await findUnits(transaction, deploymentId, unitIds));
  for (const task of await getTasks(transaction, deploymentId, taskIds)) draft.storedTasks.set(task.id, task);
  return draft;
}

/** The `changes` that name an entity which this device neither has nor gets from them. */
function listDanglingChanges({ missingIds }: MergeState, changes: readonly LoggedChange[]): LoggedChange[] {
  const createdIds = new Set<unknown>(changes.filter(isCreation).map(({ entity_id }) => entity_id));
  return changes.filter((change) => {
    const { previous_unit_id, ...values } = Object.fromEntries(listStatedValues(change));
    const factValues = (change.facts ?? []).flatMap(({ field_values = {} }) => Object.values(field_values));
    return [change.entity_id, ...Object.values(values), ...factValues].some(
      (value) => missingIds.has(value) && !createdIds.has(value),
    );
  });
}

/** Rejects the first that exists of: the changes of stored tasks, the change of `unit`, and all `changes`. */
async function toRejections(
  scope: CommandScope,
  state: MergeState,
  changes: readonly LoggedChange[],
  { unit, source }: Blocker,
): Promise<Rejection[]> {
  const seq = await getBlockingSeq(scope, source);
  const blockedChanges = [
    changes.filter(
      ({ entity_type, entity_id }) => entity_type === 'task' && !state.missingIds.has(entity_id),
    ),
    changes.filter(({ entity_id }) => toDeviceId(state, entity_id) === unit.row.id),
  ].find((candidates) => candidates.length > 0);
  const blockingSeq = seq === PENDING_SEQ ? undefined : seq;
  return (blockedChanges ?? changes).map((change) => ({ reason: 'change_blocked', change, blockingSeq }));
}

/** A split, a join and an announced unit's arrival apply to all their entities or to none. */
function isAtomicEntry(state: MergeState, changes: readonly LoggedChange[]): boolean {
  return changes.some((change) => change.entity_type === 'announced_unit' || affectsTransfer(state, change));
}

/** A unit that left and returned in the file keeps one stay if this device has refused the departure in between. */
function linkOverlappingStay(
  state: MergeState,
  changes: readonly LoggedChange[],
  blockers: readonly Blocker[],
): boolean {
  const creation = changes.find(
    ({ entity_type, entity_id }) => entity_type === 'unit' && state.missingIds.has(entity_id),
  );
  const previousId = (creation?.field_values as Partial<Unit> | undefined)?.previous_unit_id;
  if (!creation || !previousId || blockers.every(({ code }) => code !== 'stays_overlap')) return false;
  linkEntity(state, creation.entity_id, toDeviceId(state, previousId));
  return true;
}

/**
 * The one step that merges every kind of entry. It states `changes` again with this device's ids and `seq` numbers, and
 * derives the rows as a command does. It repeats that without the changes that break an invariant.
 */
export async function buildEntryDraft(
  scope: CommandScope,
  state: MergeState,
  entry: FileEntry,
  changes: readonly LoggedChange[],
): Promise<EntryDraft> {
  if (entry.event.changes.length === 0) return { draft: new HistoryDraft(), rejections: [] };
  const draft = await loadEntities(scope, state, entry);
  if (changes.length === 0) return { draft, rejections: [] };

  async function retryWithoutChanges(blockingRejections: Rejection[]): Promise<EntryDraft> {
    const isWholeEntry =
      blockingRejections.some(({ change }) => change.entity_type === 'unit') && isAtomicEntry(state, changes);
    const remainingChanges = changes.filter(
      (change) => !isWholeEntry && blockingRejections.every((rejection) => rejection.change !== change),
    );
    const result = await buildEntryDraft(scope, state, entry, remainingChanges);
    return { ...result, rejections: [...blockingRejections, ...result.rejections] };
  }

  const danglingChanges = listDanglingChanges(state, changes);
  if (danglingChanges.length > 0)
    return retryWithoutChanges(danglingChanges.map((change) => ({ reason: 'target_missing', change })));

  const rejections: Rejection[] = [];
  await visitInTimeSlices(changes, async (change) =>
    rejections.push(...(await mergeChange({ scope, state, draft, time: entry.ts }, change))),
  );
  // Any other rejection omits only the rejected part of a change.
  const blockingRejections = rejections.filter(
    ({ reason, change }) =>
      reason === 'change_blocked' ||
      (change.entity_type === 'unit' && reason !== 'unit_voided' && affectsTransfer(state, change)),
  );
  if (blockingRejections.length > 0) return retryWithoutChanges(blockingRejections);

  const blockers = (await resolveDraft(scope, draft)).filter(
    (blocker) => !isViolatedInFile(state, changes, blocker),
  );
  if (blockers.length === 0) return { draft, rejections };
  if (linkOverlappingStay(state, changes, blockers)) return retryWithoutChanges([]);
  for (const blocker of blockers)
    blockingRejections.push(...(await toRejections(scope, state, changes, blocker)));
  return retryWithoutChanges(blockingRejections);
}
