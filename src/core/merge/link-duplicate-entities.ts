import { splitIntoChunks } from '../../domain/collections';
import type { Task } from '../../domain/entities/task';
import type { AnnouncedUnit, Unit } from '../../domain/entities/unit';
import { chooseAllFields } from '../../domain/identity/combine-records';
import { COMPARED_FIELDS, hasFieldValue } from '../../domain/identity/compare-records';
import { listUnitMatches } from '../../domain/identity/match-unit';
import { createUnitIndex } from '../../domain/identity/unit-match-index';
import { toCompactKey } from '../../domain/input/text';
import type { EntityType } from '../../domain/log/log-entry';
import { listLinkedIds } from '../../domain/merge/link-branches';
import type { MergeAnswers, UnitPair } from '../../domain/merge/merge-review';
import {
  getFileEntity,
  isCreation,
  listCounterpartSeqs,
  toDeviceId,
  type MergeState,
} from '../../domain/merge/merge-state';
import { isBeforeEnd, pairUnits } from '../../domain/merge/pair-units';
import { visitInTimeSlices } from '../../domain/visit-in-time-slices';
import { getAnnouncedUnits } from '../announced-units/announced-unit-queries';
import { ROW_PAGE_SIZE } from '../database/entity-rows';
import type { DatabaseReader } from '../database/schema';
import type { ReadScope } from '../history/load-draft';
import { readEntityChanges } from '../history/read-entity-changes';
import { getTasks } from '../tasks/task-queries';
import { findUnits } from '../units/get-unit';
import type { Branches } from './read-branches';

// Users enter missing records again on the spare device, so the same one can exist in both branches under two ids.

/** The entities of `entityType` that only the file has, and those that only this device has. */
async function listUnlinkedRows<Row>(
  { transaction, deploymentId }: ReadScope,
  { deviceEntries, state }: Branches,
  entityType: EntityType,
  readRows: (reader: DatabaseReader, deploymentId: string, ids: string[]) => Promise<Row[]>,
): Promise<[fileRows: Row[], deviceRows: Row[]]> {
  const fileRows = [...state.missingIds]
    .map((id) => getFileEntity(state, id))
    .flatMap((entity) =>
      entity.entityType === entityType && entity.changes.some(isCreation) ? [entity.finalValues as Row] : [],
    );
  const deviceIds = deviceEntries.flatMap(({ event }) =>
    event.changes.flatMap((change) =>
      change.entity_type === entityType && state.deviceOnlyIds.has(change.entity_id) ? change.entity_id : [],
    ),
  );
  const deviceRows: Row[] = [];
  if (fileRows.length > 0) {
    await visitInTimeSlices(splitIntoChunks([...new Set(deviceIds)], ROW_PAGE_SIZE), async (ids) =>
      deviceRows.push(...(await readRows(transaction, deploymentId, ids))),
    );
  }
  return [fileRows, deviceRows];
}

export function linkEntity(state: MergeState, fileId: string, deviceId: string): void {
  state.deviceIdByFileId.set(fileId, deviceId);
  state.missingIds.delete(fileId);
}

/**
 * The user has combined these units on the file's device. Its record takes precedence, unless this device changed the
 * unit since.
 */
async function addCombinedUnits(scope: ReadScope, { fileEntries, state }: Branches): Promise<void> {
  const { transaction, deploymentId } = scope;
  const counterpartSeqs = listCounterpartSeqs(state);
  const links = fileEntries.flatMap((entry) =>
    listLinkedIds([entry]).map((ids) => [...ids, entry.seq] as const),
  );
  await visitInTimeSlices(links, async ([deviceId, fileId, combinedSeq]) => {
    if (state.fileEntities.get(fileId)?.entityType !== 'unit' || toDeviceId(state, fileId) !== deviceId)
      return;
    const changes = (await readEntityChanges(transaction, deploymentId, [deviceId])).get(deviceId);
    const choices = changes?.every(({ seq }) => counterpartSeqs.has(seq))
      ? chooseAllFields('candidate')
      : undefined;
    const fileUnit = getFileEntity(state, fileId).finalValues as unknown as Unit;
    state.pairByFileId.set(fileId, { fileUnit, choices, combinedSeq });
  });
}

/** The same title, an overlapping time, and a common unit or, if one of them has no unit, the same destination. */
function isSameTask(task: Task, fileTask: Task, fileUnitIds: readonly string[]): boolean {
  return (
    isBeforeEnd(task.created_at, fileTask.done_at) &&
    isBeforeEnd(fileTask.created_at, task.done_at) &&
    (fileUnitIds.length === 0 || task.dispatched_unit_ids.length === 0
      ? toCompactKey(task.destination ?? '') === toCompactKey(fileTask.destination ?? '')
      : fileUnitIds.some((unitId) => task.dispatched_unit_ids.includes(unitId))) &&
    toCompactKey(task.title) === toCompactKey(fileTask.title)
  );
}

async function linkTasks(state: MergeState, fileTasks: Task[], deviceTasks: Task[]): Promise<void> {
  await visitInTimeSlices(fileTasks, async (fileTask) => {
    const unitIds = getFileEntity(state, fileTask.id)
      .changes.flatMap(({ field_values }) => (field_values as Partial<Task>).unit_ids ?? [])
      .concat(fileTask.dispatched_unit_ids ?? [])
      .map((unitId) => toDeviceId(state, unitId));
    const index = deviceTasks.findIndex((task) => isSameTask(task, fileTask, unitIds));
    for (const task of index < 0 ? [] : deviceTasks.splice(index, 1)) linkEntity(state, fileTask.id, task.id);
  });
}

/**
 * A duplicate announcement counts in no strength, so only a `match` or an equal record is linked, without a
 * confirmation.
 */
async function linkAnnouncements(
  state: MergeState,
  fileUnits: AnnouncedUnit[],
  deviceUnits: AnnouncedUnit[],
): Promise<void> {
  const unitIndex = createUnitIndex<AnnouncedUnit>([], { matchesByDescription: true });
  await visitInTimeSlices(deviceUnits, async (unit) => unitIndex.addUnit(unit));
  await visitInTimeSlices(fileUnits, async (fileUnit) => {
    const match = listUnitMatches(fileUnit, unitIndex).find(
      ({ verdict, unit, agreeingFields }) =>
        verdict === 'match' ||
        COMPARED_FIELDS.every(
          (field) =>
            agreeingFields.includes(field) || !(hasFieldValue(unit, field) || hasFieldValue(fileUnit, field)),
        ),
    );
    if (!match) return;
    unitIndex.removeUnit(match.unit);
    linkEntity(state, fileUnit.id, match.unit.id);
  });
}

/** Links the records that were entered on both devices, and returns the pairs of units. */
export async function linkDuplicateEntities(
  scope: ReadScope,
  branches: Branches,
  answers: MergeAnswers,
): Promise<UnitPair[]> {
  const { state } = branches;
  await addCombinedUnits(scope, branches);
  const pairs = await pairUnits(
    state,
    ...(await listUnlinkedRows(scope, branches, 'unit', findUnits)),
    answers,
  );
  for (const pair of pairs.filter(({ choices }) => choices)) {
    linkEntity(state, pair.fileUnit.id, pair.deviceUnit.id);
    state.pairByFileId.set(pair.fileUnit.id, pair);
  }
  await linkTasks(state, ...(await listUnlinkedRows(scope, branches, 'task', getTasks)));
  await linkAnnouncements(
    state,
    ...(await listUnlinkedRows(scope, branches, 'announced_unit', getAnnouncedUnits)),
  );
  return pairs;
}
