import type { TaskFields } from '../../domain/entities/task';
import type { UnitFields } from '../../domain/entities/unit';
import { ARCHIVE_EVENT_TYPE } from '../../domain/log/log-entry';
import { UNDO_EVENT_TYPE } from '../../domain/units/unit-history';
import { collectTaskUnitIds, type BranchEntry } from './branch-entry';

export interface FileBranch {
  /** The intact entries, in `seq` order. */
  entries: readonly BranchEntry[];
  entryById: Map<string, BranchEntry>;
  /** By the hash of its original, the last entry that the file's device appended when it merged that. */
  copyByHash: Map<string, BranchEntry>;
  /** By entity id, the last value of each field that `entries` set. */
  valuesById: Map<string, Partial<UnitFields & TaskFields>>;
  /** The entries that must change nothing on this device: an undone one, its undo, and the effects of archiving. */
  inertSeqs: Set<number>;
  /** Every unit that was on the task at some time. */
  unitIdsByTaskId: Map<string, string[]>;
}

const CLOSING_EVENT_TYPES = ['unit_checked_out', 'task_completed', 'task_cancelled'];

/** A user's correction of a copy starts from its text, and can therefore end with the same citation. */
export function isCopy({ entryById }: FileBranch, { citedHash, corrects_id }: BranchEntry): boolean {
  return citedHash !== '' && citedHash !== entryById.get(corrects_id ?? '')?.citedHash;
}

export function createFileBranch(entries: readonly BranchEntry[]): FileBranch {
  const branch: FileBranch = {
    entries,
    entryById: new Map(entries.map((entry) => [entry.id, entry])),
    copyByHash: new Map(),
    valuesById: new Map(),
    inertSeqs: new Set(),
    unitIdsByTaskId: new Map(),
  };
  const archivedAt = entries.find(({ eventType }) => eventType === ARCHIVE_EVENT_TYPE)?.ts;
  const seqsByEntityId = new Map<string, number[]>();
  for (const entry of entries) {
    const { seq, ts, eventType, changes } = entry;
    if (isCopy(branch, entry)) branch.copyByHash.set(entry.citedHash, entry);
    collectTaskUnitIds(branch.unitIdsByTaskId, entry);
    if (ts === archivedAt && CLOSING_EVENT_TYPES.includes(eventType)) branch.inertSeqs.add(seq);
    for (const { entity_id, field_values } of changes) {
      branch.valuesById.set(
        entity_id,
        Object.assign(branch.valuesById.get(entity_id) ?? {}, field_values as object),
      );
      const seqs = seqsByEntityId.get(entity_id) ?? [];
      seqsByEntityId.set(entity_id, seqs);
      if (eventType !== UNDO_EVENT_TYPE) seqs.push(seq);
      else for (const undoneSeq of seqs.splice(-1)) branch.inertSeqs.add(undoneSeq).add(seq);
    }
  }
  return branch;
}
