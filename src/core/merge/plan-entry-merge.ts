import { isMergeable, type MergeAction } from '../../domain/backup/restore-plan';
import { hasForceValues } from '../../domain/history/arrival-fact';
import type { EntityChange } from '../../domain/log/log-entry';
import { findCreatedId, type BranchEntry } from './branch-entry';
import { classifyEntry, MERGE_HANDLERS } from './classify-entry';
import type { MergeState } from './merge-state';

export interface EntryPlan {
  action: MergeAction;
  /** The part of the entry's changes to apply. */
  changes: EntityChange[];
}

/** One key for each field, and the same key for fields that depend on each other. */
function listFieldKeys({ entity_id, field_values }: EntityChange): string[] {
  return (
    Object.keys(field_values)
      // A task's `unit_ids` are derived from the changes of its units.
      .filter((field) => !field.endsWith('unit_ids'))
      .map((field) => (hasForceValues({ [field]: true }) ? 'strength_since' : field))
      .map((field) => (['status', 'rest_until'].includes(field) ? 'status_since' : field))
      .map((field) => `${entity_id} ${field}`)
  );
}

/**
 * Returns a function to call for each of the file's entries in order; null skips the entry. A user can pick an entry
 * after later ones were merged. It then leaves out the changes that those supersede, unless it is a check-in, whose
 * later entries are repeated for the new unit.
 */
export function createEntryPlanner(
  state: MergeState,
): (entry: BranchEntry, isSelected: boolean) => EntryPlan | null {
  const { file, device, deviceIdByFileId } = state;
  const mergedEntries = new Set(
    file.entries.filter(({ seq, hash }) => device.idsByHash.has(hash) && !file.inertSeqs.has(seq)),
  );
  const lastSeqByKey = new Map(
    [...mergedEntries].flatMap(({ seq, changes }) =>
      changes.flatMap(listFieldKeys).map((key) => [key, seq] as const),
    ),
  );
  const newUnitIds = new Set<string>();

  function planEntry(entry: BranchEntry, isSelected: boolean): EntryPlan | null {
    const { seq, eventType, changes } = entry;
    if (
      mergedEntries.has(entry) &&
      MERGE_HANDLERS.has(eventType) &&
      changes.some(({ entity_id }) => newUnitIds.has(entity_id))
    ) {
      const isMissing = ({ entity_type, entity_id }: EntityChange): boolean =>
        entity_type !== 'unit' || newUnitIds.has(entity_id) || entity_id === findCreatedId(changes);
      return { action: 'change', changes: changes.filter(isMissing) };
    }
    const action = classifyEntry(state, entry);
    if (!isSelected || !isMergeable({ mergeAction: action })) return null;
    const isCurrent = (change: EntityChange): boolean =>
      eventType === 'unit_checked_in' ||
      listFieldKeys(change).every((key) => (lastSeqByKey.get(key) ?? 0) < seq);
    return { action, changes: changes.filter(isCurrent) };
  }

  return (entry, isSelected) => {
    const plan = planEntry(entry, isSelected);
    const createdId = findCreatedId(plan?.changes.filter(({ entity_type }) => entity_type === 'unit'));
    if (createdId && !deviceIdByFileId.has(createdId)) newUnitIds.add(createdId);
    return plan;
  };
}
