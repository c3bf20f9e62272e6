import canonicalize from 'canonicalize';
import { omitFields } from '../collections';
import { pickFields } from '../history/arrival-fact';
import type { LoggedChange } from '../history/logged-change';
import { listStatedValues } from '../history/stated-values';
import { chooseAllFields, combineRecords } from '../identity/combine-records';
import { compareRecords, listFieldColumns } from '../identity/compare-records';
import type { UnitRecord } from '../identity/unit-identity';
import { toCompactKey } from '../input/text';
import { pickChangedValues } from '../log/logged-fields';
import {
  getFileEntity,
  listEarlierChanges,
  mapIds,
  replayValues,
  type FieldValues,
  type MergeState,
} from './merge-state';

export interface ValueMerge {
  acceptedValues: FieldValues;
  rejectedValues: FieldValues;
}

/** The times of events that both devices can record. The earlier record counts. */
const EVENT_TIME_FIELDS = ['done_at', 'voided_at'];

function isSameValue(first: unknown, second: unknown): boolean {
  return canonicalize(first ?? null) === canonicalize(second ?? null);
}

function isEarlier(first: unknown, second: unknown): boolean {
  return Date.parse(String(first)) < Date.parse(String(second));
}

/**
 * A three-way merge: a field is accepted if this device has the value that it replaced in the file, or the new one. Any
 * other is rejected, unless the file did not change it or has replaced it again.
 */
export function mergeThreeWay(
  values: FieldValues,
  { baseValues, deviceValues, finalValues }: Record<`${'base' | 'device' | 'final'}Values`, FieldValues>,
): ValueMerge {
  const merge: ValueMerge = { acceptedValues: {}, rejectedValues: {} };
  for (const [field, value] of Object.entries(values)) {
    if (isSameValue(deviceValues[field], baseValues[field]) || isSameValue(deviceValues[field], value))
      merge.acceptedValues[field] = value;
    else if (!isSameValue(value, baseValues[field]) && isSameValue(value, finalValues[field]))
      merge.rejectedValues[field] = value;
  }
  return merge;
}

/** Merges the fields without a history that `change` states for an existing entity. */
export function mergeStatedValues(
  state: MergeState,
  change: LoggedChange,
  deviceValues: FieldValues,
): ValueMerge {
  const values = omitFields(
    mapIds(state, Object.fromEntries(listStatedValues(change))),
    state.combinedFieldsById.get(change.entity_id) ?? [],
  );
  const baseValues = mapIds(state, replayValues(listEarlierChanges(state, change)));
  const finalValues = mapIds(state, getFileEntity(state, change.entity_id).finalValues);
  const timeField = EVENT_TIME_FIELDS.find(
    (field) => values[field] && deviceValues[field] && !baseValues[field],
  );
  if (timeField && isSameValue(values.state, deviceValues.state))
    return {
      acceptedValues: isEarlier(values[timeField], deviceValues[timeField]) ? values : {},
      rejectedValues: {},
    };

  const merge = mergeThreeWay(values, { baseValues, deviceValues, finalValues });
  const isAtomic = 'state' in values || change.entity_type === 'meal_plan';
  const isPartial = Object.keys(merge.acceptedValues).length < Object.keys(values).length;
  return isAtomic && isPartial ? { ...merge, acceptedValues: {} } : merge;
}

/** For the creation of a task that was also entered on this device: fills empty fields and takes the earlier start. */
export function mergeDuplicateTask(change: LoggedChange, deviceValues: FieldValues): ValueMerge {
  const { task_number, state, created_at, ...values } = Object.fromEntries(listStatedValues(change));
  const merge: ValueMerge = {
    acceptedValues: isEarlier(created_at, deviceValues.created_at) ? { created_at } : {},
    rejectedValues: {},
  };
  for (const [field, value] of Object.entries(values)) {
    if (isSameValue(deviceValues[field], null)) merge.acceptedValues[field] = value;
    else if (toCompactKey(String(value)) !== toCompactKey(String(deviceValues[field])))
      merge.rejectedValues[field] = value;
  }
  return merge;
}

/** For two records of a unit about which the user is not asked: fills the empty fields, and rejects the differing ones. */
export function mergeDuplicateRecord(fileRecord: UnitRecord, deviceRecord: UnitRecord): ValueMerge {
  const { differingFields } = compareRecords(deviceRecord, fileRecord);
  return {
    acceptedValues: pickChangedValues(
      deviceRecord,
      combineRecords(deviceRecord, fileRecord, chooseAllFields('known')),
    ),
    rejectedValues: pickFields(fileRecord, differingFields.flatMap(listFieldColumns)),
  };
}
