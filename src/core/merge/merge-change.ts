import type { Task } from '../../domain/entities/task';
import type { Unit } from '../../domain/entities/unit';
import { pickFields, STATUS_FIELDS } from '../../domain/history/arrival-fact';
import { PENDING_SEQ, type HistoryDraft, type UnitDraft } from '../../domain/history/history-draft';
import { omitLegacyKeys, translateLegacyChanges } from '../../domain/history/legacy-changes';
import type { LoggedChange } from '../../domain/history/logged-change';
import { listStatedValues } from '../../domain/history/stated-values';
import type { UnitRecord } from '../../domain/identity/unit-identity';
import type { EntityChange } from '../../domain/log/log-entry';
import { omitNullValues } from '../../domain/log/logged-fields';
import { combineUnit } from '../../domain/merge/combine-unit';
import { listValueRejections, mergeFacts } from '../../domain/merge/merge-facts';
import { mergeRetractions } from '../../domain/merge/merge-retractions';
import {
  getFileEntity,
  isCreation,
  listEarlierChanges,
  listSharedSeqs,
  mapIds,
  replayValues,
  toDeviceId,
  type FieldValues,
  type MergeState,
  type Rejection,
} from '../../domain/merge/merge-state';
import {
  mergeDuplicateRecord,
  mergeDuplicateTask,
  mergeStatedValues,
  type ValueMerge,
} from '../../domain/merge/merge-values';
import type { Timestamp } from '../../domain/time/timestamp';
import { findTransition } from '../../domain/units/unit-history';
import type { CommandScope } from '../commands/command-transaction';
import { readEntityChanges } from '../history/read-entity-changes';
import { getNextNumber } from '../units/next-number';

const EMPTY_DERIVED_VALUES = Object.fromEntries(
  [...STATUS_FIELDS, 'checked_out_at'].map((field) => [field, null]),
);

interface MergeStep {
  scope: CommandScope;
  state: MergeState;
  /** Has the units and tasks of the file's entry loaded. */
  draft: HistoryDraft;
  /** When the file's entry was recorded. */
  time: Timestamp;
}

/** Keeps the other keys of `change`, such as a meal plan's `menu`. */
function addValues({ state, draft }: MergeStep, change: LoggedChange, field_values: object): void {
  const { seq, event, facts, retracts, ...otherKeys } = omitLegacyKeys(change);
  draft.addChange({
    ...otherKeys,
    entity_id: toDeviceId(state, change.entity_id),
    field_values,
  } as EntityChange);
}

/** The entity keeps its id, and gets this device's next number. */
async function createEntity(step: MergeStep, change: LoggedChange): Promise<void> {
  const { scope, state, draft } = step;
  const { entity_type, entity_id: id } = change;
  const values = mapIds(state, change.field_values) as Unit & Task;
  const keys = { id, deployment_id: scope.deploymentId };
  if (entity_type === 'task') {
    Object.assign(values, {
      task_number: await getNextNumber(scope, 'task'),
      unit_ids: [],
      dispatched_unit_ids: [],
    });
    draft.storedTasks.set(id, { ...values, ...keys, done_at: null });
  } else if (entity_type === 'unit') {
    const parent = draft.units.get(values.split_from_unit_id ?? '');
    const split = parent && findTransition(parent.history, { seq: PENDING_SEQ, attribute: 'force' });
    Object.assign(values, split && pickFields(split.state, STATUS_FIELDS));
    values.unit_number = await getNextNumber(scope, 'unit');
    if (state.missingIds.has(values.previous_unit_id ?? '')) values.previous_unit_id = null;
    draft.addUnit({ ...EMPTY_DERIVED_VALUES, ...values, ...keys }, []);
  }
  addValues(step, change, omitNullValues(values));
}

/** `change` creates an entity that this device has under another id. */
function mergeDuplicateEntity(
  { state, draft }: MergeStep,
  change: LoggedChange,
  deviceValues: FieldValues,
): ValueMerge {
  if (change.entity_type === 'task') return mergeDuplicateTask(change, deviceValues);
  const pair = state.pairByFileId.get(change.entity_id);
  const merge = mergeDuplicateRecord(
    pair?.fileUnit ?? (change.field_values as UnitRecord),
    deviceValues as UnitRecord,
  );
  const unit = draft.units.get(toDeviceId(state, change.entity_id));
  if (!unit) return merge;
  if (pair) {
    const entity = getFileEntity(state, change.entity_id);
    state.combinedFieldsById.set(change.entity_id, combineUnit(unit, mapIds(state, pair), entity));
  }
  const { vehicles, ...filledValues } = merge.acceptedValues;
  return {
    acceptedValues: pair ? {} : filledValues,
    rejectedValues: pair?.choices ? {} : merge.rejectedValues,
  };
}

/** Voiding a unit would discard what only this device has recorded about it. */
function checkVoiding(
  state: MergeState,
  { row, history, storedHistory }: UnitDraft,
  change: LoggedChange,
): Rejection[] {
  if (row.voided_at || !history.unit.voided_at) return [];
  const sharedSeqs = listSharedSeqs(state, change.entity_id);
  const blockingSeq = storedHistory.facts
    .filter(({ value }) => !value.is_task_end)
    .flatMap(({ seq, correctionSeqs }) => [seq, ...correctionSeqs])
    .findLast((seq) => !sharedSeqs.has(seq));
  return blockingSeq ? [{ reason: 'change_blocked', change, blockingSeq }] : [];
}

/** Adds what the file's `change` states to the draft. Returns the parts that contradict this device's statements. */
export async function mergeChange(step: MergeStep, change: LoggedChange): Promise<Rejection[]> {
  const { scope, state, draft, time } = step;
  const id = toDeviceId(state, change.entity_id);
  const rejections: Rejection[] = [];
  if (state.missingIds.has(id)) {
    await createEntity(step, change);
  } else if (change.retracts?.length || listStatedValues(change).length > 0) {
    const changesById = await readEntityChanges(scope.transaction, scope.deploymentId, [id], {
      isUnmasked: true,
    });
    const deviceChanges = translateLegacyChanges(changesById.get(id) ?? []);
    const deviceValues = replayValues(deviceChanges);
    const { acceptedValues, rejectedValues } =
      isCreation(change) && id !== change.entity_id
        ? mergeDuplicateEntity(step, change, deviceValues)
        : mergeStatedValues(state, change, deviceValues);
    if (Object.keys(acceptedValues).length > 0) addValues(step, change, acceptedValues);
    const blockingSeq = deviceChanges.findLast(({ field_values }) =>
      Object.keys(rejectedValues).some((field) => field in field_values),
    )?.seq;
    rejections.push(
      ...listValueRejections(change, rejectedValues, deviceValues).map((rejection) => ({
        ...rejection,
        blockingSeq,
      })),
      ...mergeRetractions(state, draft, change, { deviceChanges, time }),
    );
  }
  const unit = draft.units.get(id);
  if (!unit) return change.entity_type === 'unit' ? [{ reason: 'target_missing', change }] : rejections;
  rejections.push(...mergeFacts(state, unit, change), ...checkVoiding(state, unit, change));
  const isVoidedOnlyOnDevice =
    unit.row.voided_at && !replayValues(listEarlierChanges(state, change)).voided_at;
  return isVoidedOnlyOnDevice && !getFileEntity(state, change.entity_id).finalValues.voided_at
    ? [{ reason: 'unit_voided', change }]
    : rejections;
}
