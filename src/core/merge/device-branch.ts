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
import type { FileBranch } from './file-branch';

export interface DeviceIds {
  entryId: string;
  /** The unit or task that the entry created. */
  createdId: string | undefined;
}

export interface DeviceBranch {
  /** Has the hash of each entry and of each merged original. */
  idsByHash: Map<string, DeviceIds>;
  conflictedHashes: Set<string>;
  /** By entity id, the fields that were set on this device, neither by a merge nor known to the file. */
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

function addEntry(branch: DeviceBranch, entry: BranchEntry, file: FileBranch): void {
  const { idsByHash, ownFieldsById, lastSeenMsById } = branch;
  const { hash, citedHash, eventType, changes } = entry;
  const ids = { entryId: entry.id, createdId: findCreatedId(changes) };
  idsByHash.set(hash, ids);
  if (citedHash) {
    if (ids.createdId || !idsByHash.has(citedHash)) idsByHash.set(citedHash, ids);
    if (eventType === CONFLICT_EVENT_TYPE) branch.conflictedHashes.add(citedHash);
    else if (changes.length > 0) branch.conflictedHashes.delete(citedHash);
    return;
  }
  collectTaskUnitIds(branch.unitIdsByTaskId, entry);
  const isAppliedInFile = file.copyByHash.get(hash)?.eventType === eventType;
  for (const { entity_id, field_values } of changes) {
    const fields = isAppliedInFile ? [] : Object.keys(field_values);
    ownFieldsById.set(entity_id, new Set([...(ownFieldsById.get(entity_id) ?? []), ...fields]));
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
  file: FileBranch,
): Promise<DeviceBranch> {
  const branch: DeviceBranch = {
    idsByHash: new Map(),
    conflictedHashes: new Set(),
    ownFieldsById: new Map(),
    lastSeenMsById: new Map(),
    unitIdsByTaskId: new Map(),
  };
  for await (const page of readEntryPages(reader, deploymentId, firstDifferingSeq - 1, BRANCH_COLUMNS))
    for (const entry of page) addEntry(branch, toBranchEntry(entry), file);
  return branch;
}

/** Finds this device's copy of `fileEntry`, or its original. */
export function findDeviceIds({ idsByHash }: DeviceBranch, fileEntry: BranchEntry): DeviceIds | undefined {
  return idsByHash.get(fileEntry.hash) ?? idsByHash.get(fileEntry.citedHash);
}

export function hasOwnChange(
  { ownFieldsById }: DeviceBranch,
  entityId: string,
  fields: readonly string[],
): boolean {
  return fields.some((field) => ownFieldsById.get(entityId)?.has(field));
}
