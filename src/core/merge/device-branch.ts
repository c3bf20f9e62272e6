import type { DatabaseReader } from '../database/schema';
import { readEntryPages } from '../hash-chain/stored-entries';
import {
  BRANCH_COLUMNS,
  collectTaskUnitIds,
  CONFLICT_EVENT_TYPE,
  findCreatedId,
  toBranchEntry,
  type BranchEntry,
} from './branch-entry';

export interface DeviceBranch {
  /** Has the hash of each entry and of each merged original. The value is the unit or task that the entry created. */
  createdIdByHash: Map<string, string | undefined>;
  conflictedHashes: Set<string>;
  /** By entity id, the fields that were set on this device, and not by a merge. */
  ownFieldsById: Map<string, Set<string>>;
  /** By entity id, the latest `occurred_at` at which an entry of this device shows a unit to be present. */
  lastSeenMsById: Map<string, number>;
  /** Every unit that was on the task at some time. */
  unitIdsByTaskId: Map<string, string[]>;
}

/** These also change a unit that has left unnoticed. */
const INDIRECT_EVENT_TYPES = [
  'unit_checked_out',
  'unit_corrected',
  'task_units_released',
  'task_completed',
  'task_cancelled',
];

function addEntry(branch: DeviceBranch, entry: BranchEntry): void {
  const { createdIdByHash, ownFieldsById, lastSeenMsById } = branch;
  const { hash, citedHash, eventType, changes } = entry;
  const createdId = findCreatedId(changes);
  createdIdByHash.set(hash, createdId);
  if (citedHash) {
    createdIdByHash.set(citedHash, createdIdByHash.get(citedHash) ?? createdId);
    if (eventType === CONFLICT_EVENT_TYPE) branch.conflictedHashes.add(citedHash);
    return;
  }
  collectTaskUnitIds(branch.unitIdsByTaskId, entry);
  for (const { entity_id, field_values } of changes) {
    ownFieldsById.set(
      entity_id,
      new Set([...(ownFieldsById.get(entity_id) ?? []), ...Object.keys(field_values)]),
    );
    if (!INDIRECT_EVENT_TYPES.includes(eventType))
      lastSeenMsById.set(
        entity_id,
        Math.max(lastSeenMsById.get(entity_id) ?? 0, Date.parse(entry.occurred_at)),
      );
  }
}

export async function readDeviceBranch(
  reader: DatabaseReader,
  deploymentId: string,
  firstDifferingSeq: number,
): Promise<DeviceBranch> {
  const branch: DeviceBranch = {
    createdIdByHash: new Map(),
    conflictedHashes: new Set(),
    ownFieldsById: new Map(),
    lastSeenMsById: new Map(),
    unitIdsByTaskId: new Map(),
  };
  for await (const page of readEntryPages(reader, deploymentId, firstDifferingSeq - 1, BRANCH_COLUMNS))
    for (const entry of page) addEntry(branch, toBranchEntry(entry));
  return branch;
}

export function hasOwnChange(
  { ownFieldsById }: DeviceBranch,
  entityId: string,
  fields: readonly string[],
): boolean {
  return fields.some((field) => ownFieldsById.get(entityId)?.has(field));
}
