import type { Unit } from '../../domain/entities/unit';
import { listDuplicateParts } from '../../domain/merge/list-duplicate-parts';
import type { MergeConflict, MergeReview, UnitPair } from '../../domain/merge/merge-review';
import { listCounterpartSeqs } from '../../domain/merge/merge-state';
import type { ProgressOptions } from '../../domain/progress';
import { visitInTimeSlices } from '../../domain/visit-in-time-slices';
import { transferLogMessages } from '../../i18n/transfer-log-messages';
import type { CommandScope } from '../commands/command-transaction';
import { getChainHead } from '../hash-chain/stored-entries';
import { findUnits } from '../units/get-unit';
import { checkMergedUnit, type MergeSides } from './check-merged-unit';
import { linkArrival } from './link-arrival';
import { linkOrganizations } from './link-organizations';
import { mergeEntry } from './merge-entry';
import { listPendingEntries, type Branches } from './read-branches';

export type MergeResult = Pick<MergeReview, 'entries' | 'addedUnits' | 'conflicts'>;

const MAX_LOGGED_CONFLICT_COUNT = 50;
const ENTRY_PROGRESS_FRACTION = 0.9;

async function getMergeSides(
  scope: CommandScope,
  { deviceEntries, state }: Branches,
  pairs: UnitPair[],
): Promise<MergeSides> {
  const counterpartSeqs = listCounterpartSeqs(state);
  const deviceOnlyEntries = deviceEntries.filter(({ seq }) => !counterpartSeqs.has(seq));
  return {
    headSeq: (await getChainHead(scope.transaction, scope.deploymentId)).seq,
    deviceOnlySeqs: new Set(deviceOnlyEntries.map(({ seq }) => seq)),
    changedIds: new Set(
      deviceOnlyEntries.flatMap(({ event }) => event.changes.map(({ entity_id }) => entity_id)),
    ),
    pairs,
  };
}

/** An open entry, so that the conflicts reach the next shift if they are not checked now. */
async function appendConflictList(
  { appendLogEntry, language }: CommandScope,
  conflicts: readonly MergeConflict[],
): Promise<void> {
  const messages = transferLogMessages[language];
  const lines = [
    ...new Set(conflicts.map(({ title, reason }) => `${title}: ${messages.conflictReasons[reason]}`)),
  ];
  if (lines.length === 0) return;
  if (lines.length > MAX_LOGGED_CONFLICT_COUNT) lines.splice(MAX_LOGGED_CONFLICT_COUNT, Infinity, '…');
  await appendLogEntry({
    ...messages.conflictList,
    text: lines.join('\n'),
    event: { type: 'merge_conflicted', changes: [] },
  });
}

/** Appends the file's entries that this device lacks. The duplicate entities must be linked already. */
export async function mergeBranches(
  scope: CommandScope,
  branches: Branches,
  pairs: UnitPair[],
  { signal, onProgress }: ProgressOptions,
): Promise<MergeResult> {
  const { state } = branches;
  const result: MergeResult = { entries: [], addedUnits: [], conflicts: [] };
  const pendingEntries = listPendingEntries(branches);
  if (pendingEntries.length === 0) return result;
  const sides = await getMergeSides(scope, branches, pairs);
  const addedIds = new Set(state.missingIds);
  const initialUnits = new Map<string, Unit>();
  await linkOrganizations(scope, state);

  await visitInTimeSlices(
    pendingEntries,
    async (entry, index) => {
      const { summary, draft, conflicts } = await mergeEntry(scope, branches, entry);
      result.entries.push(summary);
      result.conflicts.push(...conflicts);
      for (const { row, change } of draft.units.values())
        if (change && !initialUnits.has(row.id))
          initialUnits.set(row.id, addedIds.has(row.id) ? { ...row, status: 'checked_out' } : row);
      onProgress?.((ENTRY_PROGRESS_FRACTION * (index + 1)) / pendingEntries.length);
    },
    signal,
  );

  const idsNewToDevice = new Set(addedIds);
  await visitInTimeSlices(
    [...initialUnits.values()],
    async (initialUnit) => {
      if (!initialUnit.checked_out_at) idsNewToDevice.add(initialUnit.id);
      if (sides.changedIds.size > 0)
        result.conflicts.push(...(await checkMergedUnit(scope, sides, initialUnit)));
    },
    signal,
  );
  const deviceOnlyUnits: Unit[] = [];
  await visitInTimeSlices(
    [...addedIds, ...state.deviceOnlyIds],
    async (id) => {
      const [unit] = await findUnits(scope.transaction, scope.deploymentId, [id]);
      if (!unit) return;
      if (!unit.voided_at) (addedIds.has(id) ? result.addedUnits : deviceOnlyUnits).push(unit);
      const unsyncedIds = addedIds.has(id) ? sides.changedIds : idsNewToDevice;
      if (unsyncedIds.size > 0) await linkArrival(scope, unit, unsyncedIds);
    },
    signal,
  );
  const listedTitles = new Set(result.conflicts.map(({ title }) => title));
  const duplicateParts = await listDuplicateParts(result.addedUnits, deviceOnlyUnits);
  result.conflicts.push(...duplicateParts.filter(({ title }) => !listedTitles.has(title)));
  await appendConflictList(scope, result.conflicts);
  return result;
}
