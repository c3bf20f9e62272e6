import type { TaskFields } from '../../domain/entities/task';
import type { UnitFields } from '../../domain/entities/unit';
import { findUnitByIdempotencyKey } from '../check-in/check-in-unit';
import { getLanguage, type CoreContext } from '../context';
import { listOrganizations } from '../organizations/organization-queries';
import { getTasks } from '../tasks/task-queries';
import { findUnits } from '../units/get-unit';
import { findCreatedId, type BranchEntry } from './branch-entry';
import { hasOwnChange, readDeviceBranch, type DeviceBranch } from './device-branch';
import { createFileBranch, type FileBranch } from './file-branch';
import { createUnitMatcher, isSameTask, isSimilarUnit } from './match-retyped-entities';

export interface MergeState {
  file: FileBranch;
  device: DeviceBranch;
  /** Maps a unit or task that the file's branch creates to the same one on this device. */
  deviceIdByFileId: Map<string, string>;
  /** The keys of `deviceIdByFileId` that were also entered by hand on this device. */
  retypedIds: Set<string>;
  /** The file's units that resemble one entered on this device. Only the user can tell whether they are the same. */
  similarIds: Set<string>;
}

export function toDeviceId({ deviceIdByFileId }: MergeState, fileId: string): string {
  return deviceIdByFileId.get(fileId) ?? fileId;
}

/** Links what an earlier merge copied in either direction, and what a terminal delivered to both devices. */
async function linkCopiedEntities(
  { database }: CoreContext,
  deploymentId: string,
  state: MergeState,
): Promise<void> {
  const { createdIdByHash } = state.device;
  for (const { hash, citedHash, changes } of state.file.entries) {
    const fileId = findCreatedId(changes);
    if (!fileId) continue;
    const idempotencyKey = state.file.valuesById.get(fileId)?.idempotency_key;
    const deviceId =
      createdIdByHash.get(hash) ??
      createdIdByHash.get(citedHash) ??
      (idempotencyKey && (await findUnitByIdempotencyKey(database, deploymentId, idempotencyKey))?.id);
    if (deviceId) state.deviceIdByFileId.set(fileId, deviceId);
  }
}

async function linkRetypedEntities(
  context: CoreContext,
  deploymentId: string,
  state: MergeState,
): Promise<void> {
  const { database } = context;
  const { file, device, deviceIdByFileId } = state;
  const linkedIds = new Set(deviceIdByFileId.values());
  const listOwnIds = (numberField: string): string[] =>
    [...device.ownFieldsById.keys()].filter(
      (id) => !linkedIds.has(id) && hasOwnChange(device, id, [numberField]),
    );
  const unlinkedEntities = [...file.valuesById].filter(
    ([id, { voided_at }]) => !voided_at && !deviceIdByFileId.has(id),
  );

  function linkEntity(fileId: string, deviceId: string | undefined): void {
    if (!deviceId) return;
    deviceIdByFileId.set(fileId, deviceId);
    state.retypedIds.add(fileId);
    linkedIds.add(deviceId);
  }

  const units = (await findUnits(database, deploymentId, listOwnIds('unit_number'))).filter(
    ({ voided_at }) => !voided_at,
  );
  const fileUnits = unlinkedEntities.filter(([, { unit_number }]) => unit_number) as [string, UnitFields][];
  const matchUnit = createUnitMatcher(units, await listOrganizations(database, getLanguage(context)));
  for (const [id, fileUnit] of fileUnits) linkEntity(id, matchUnit(fileUnit)?.id);
  for (const [id, fileUnit] of fileUnits.filter(([fileId]) => !deviceIdByFileId.has(fileId))) {
    const similarUnit = units.find((unit) => !linkedIds.has(unit.id) && isSimilarUnit(unit, fileUnit));
    if (!similarUnit) continue;
    state.similarIds.add(id);
    linkedIds.add(similarUnit.id);
  }

  const tasks = (await getTasks(database, deploymentId, listOwnIds('task_number'))).map((task) => ({
    ...task,
    unit_ids: device.unitIdsByTaskId.get(task.id) ?? [],
  }));
  for (const [id, values] of unlinkedEntities.filter(([, { task_number }]) => task_number)) {
    const unit_ids = file.unitIdsByTaskId.get(id)?.map((unitId) => toDeviceId(state, unitId));
    const fileTask = { ...values, unit_ids } as TaskFields;
    linkEntity(id, tasks.find((task) => !linkedIds.has(task.id) && isSameTask(task, fileTask))?.id);
  }
}

/** `entries` are the file's intact entries that the device lacks. */
export async function createMergeState(
  context: CoreContext,
  deploymentId: string,
  firstDifferingSeq: number,
  entries: readonly BranchEntry[],
): Promise<MergeState> {
  const state: MergeState = {
    file: createFileBranch(entries),
    device: await readDeviceBranch(context.database, deploymentId, firstDifferingSeq),
    deviceIdByFileId: new Map(),
    retypedIds: new Set(),
    similarIds: new Set(),
  };
  await linkCopiedEntities(context, deploymentId, state);
  await linkRetypedEntities(context, deploymentId, state);
  return state;
}
