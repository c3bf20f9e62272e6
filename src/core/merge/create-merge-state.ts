import type { TaskFields } from '../../domain/entities/task';
import type { UnitFields } from '../../domain/entities/unit';
import { findUnitByIdempotencyKey } from '../check-in/check-in-unit';
import { type CoreContext } from '../context';
import { getTasks } from '../tasks/task-queries';
import { findUnits } from '../units/get-unit';
import { findCreatedId, type BranchEntry } from './branch-entry';
import { findDeviceIds, hasOwnChange, readDeviceBranch } from './device-branch';
import { createFileBranch } from './file-branch';
import { linkReturnedUnits } from './link-returned-units';
import { createUnitMatcher, isSameTask } from './match-retyped-entities';
import { toDeviceId, type MergeState } from './merge-state';

/** Links what an earlier merge copied in either direction, and what a terminal delivered to both devices. */
async function linkCopiedEntities(
  { database }: CoreContext,
  deploymentId: string,
  state: MergeState,
): Promise<void> {
  for (const entry of state.file.entries) {
    const fileId = findCreatedId(entry.changes);
    if (!fileId) continue;
    const idempotencyKey = state.file.valuesById.get(fileId)?.idempotency_key;
    const deviceId =
      findDeviceIds(state.device, entry)?.createdId ??
      (idempotencyKey && (await findUnitByIdempotencyKey(database, deploymentId, idempotencyKey))?.id);
    if (deviceId) state.deviceIdByFileId.set(fileId, deviceId);
  }
}

/** The check-in of a unit that was split later includes the split-off part, so it takes that part's link. */
function findUnlinkedAncestorId(state: MergeState, fileId: string): string {
  const { valuesById } = state.file;
  const parentId = valuesById.get(fileId)?.split_from_unit_id ?? '';
  const isUnlinked = valuesById.get(parentId)?.unit_number && !state.deviceIdByFileId.has(parentId);
  return isUnlinked ? findUnlinkedAncestorId(state, parentId) : fileId;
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
  const findDeviceUnit = createUnitMatcher(units);
  for (const [id, fileUnit] of fileUnits)
    linkEntity(
      findUnlinkedAncestorId(state, id),
      findDeviceUnit(fileUnit, ({ isDuplicate }) => isDuplicate)?.id,
    );
  await linkReturnedUnits(database, deploymentId, state);
  // Records with no differing field are paired first, so that a weaker resemblance does not take their counterpart.
  for (const acceptsDifferences of [false, true]) {
    for (const [id, fileUnit] of fileUnits) {
      if (deviceIdByFileId.has(id) || state.similarIds.has(id)) continue;
      const similarUnit = findDeviceUnit(
        fileUnit,
        ({ unit, differingFields }) =>
          !linkedIds.has(unit.id) && (acceptsDifferences || differingFields.length === 0),
      );
      if (similarUnit) state.similarIds.add(id);
    }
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
  const file = createFileBranch(entries);
  const state: MergeState = {
    file,
    device: await readDeviceBranch(context.database, deploymentId, firstDifferingSeq, file),
    deviceIdByFileId: new Map(),
    retypedIds: new Set(),
    similarIds: new Set(),
  };
  await linkCopiedEntities(context, deploymentId, state);
  await linkRetypedEntities(context, deploymentId, state);
  return state;
}
