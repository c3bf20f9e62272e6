import type { TaskFields } from '../../domain/entities/task';
import type { UnitFields } from '../../domain/entities/unit';
import { findUndoneSeqs } from '../../domain/history/legacy-changes';
import type { LoggedChange } from '../../domain/history/logged-change';
import { hasStatement } from '../../domain/history/stated-values';
import { ARCHIVE_EVENT_TYPE } from '../../domain/log/log-entry';
import { collectTaskUnitIds, toLoggedChanges, type BranchEntry } from './branch-entry';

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

/** The `entries` that one of them reverts wholly, and those reverts. */
function findRevertedSeqs(entries: readonly BranchEntry[]): Set<number> {
  const changesBySeq = new Map(entries.map((entry) => [entry.seq, toLoggedChanges(entry)]));
  const changesByEntityId = new Map<string, LoggedChange[]>();
  for (const change of [...changesBySeq.values()].flat()) {
    const changes = changesByEntityId.get(change.entity_id) ?? [];
    changes.push(change);
    changesByEntityId.set(change.entity_id, changes);
  }
  const undoPairs = [...changesByEntityId.values()].flatMap((changes) => [...findUndoneSeqs(changes)]);
  const seqs = new Set(undoPairs.filter(([, undoneSeq]) => changesBySeq.has(undoneSeq)).flat());
  for (const { seq, revertsSeq = 0, changes } of entries.toReversed()) {
    const isReverted = ({ entity_id }: LoggedChange): boolean =>
      changes.some(
        (change) => change.entity_id === entity_id && change.retracts?.some(({ attribute }) => !attribute),
      );
    if (!seqs.has(seq) && changesBySeq.get(revertsSeq)?.filter(hasStatement).every(isReverted))
      seqs.add(seq).add(revertsSeq);
  }
  return seqs;
}

export function createFileBranch(entries: readonly BranchEntry[]): FileBranch {
  const branch: FileBranch = {
    entries,
    entryById: new Map(entries.map((entry) => [entry.id, entry])),
    copyByHash: new Map(),
    valuesById: new Map(),
    inertSeqs: findRevertedSeqs(entries),
    unitIdsByTaskId: new Map(),
  };
  const archivedAt = entries.find(({ eventType }) => eventType === ARCHIVE_EVENT_TYPE)?.ts;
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
    }
  }
  return branch;
}
