import { omitFields } from '../collections';
import { STATUS_FIELDS } from '../history/arrival-fact';
import { decodeUnitFacts } from '../history/decode-unit-facts';
import type { UnitDraft } from '../history/history-draft';
import type { Blocker } from '../history/invariants';
import type { LoggedChange } from '../history/logged-change';
import type { FactValues, LoggedFact, UnitFact } from '../history/unit-fact';
import type { Timestamp } from '../time/timestamp';
import { buildUnitHistory, findStateAt } from '../units/unit-history';
import {
  getFileEntity,
  listEarlierChanges,
  mapIds,
  toDeviceId,
  toDeviceSeq,
  type FieldValues,
  type MergeState,
  type Rejection,
} from './merge-state';
import { mergeThreeWay } from './merge-values';

/** The invariants that depend on the order of one unit's facts alone. */
const STAY_ERROR_CODES = [
  'arrival_after_change',
  'time_before_arrival',
  'time_before_last_change',
  'time_after_departure',
];

function toFieldValues(fact: UnitFact | undefined): FieldValues {
  return { ...fact?.value, valid_from: fact?.valid_from };
}

export function listValueRejections(
  change: LoggedChange,
  fileValues: FieldValues,
  deviceValues: FieldValues,
): Rejection[] {
  return Object.keys(fileValues).length > 0
    ? [{ reason: 'value_differs', change, fileValues, deviceValues }]
    : [];
}

/** The values of `fact` that are not taken from the file's correction: combined, or derived again by `reconcileDraft`. */
function listSkippedFields(
  state: MergeState,
  change: LoggedChange,
  fact: UnitFact | undefined,
): readonly string[] {
  if (fact?.value.is_task_end && change.event.changes.some(({ field_values }) => 'done_at' in field_values))
    return ['valid_from'];
  if (fact?.attribute !== 'arrival') return [];
  return fact.value.transfer ? STATUS_FIELDS : (state.combinedFieldsById.get(change.entity_id) ?? []);
}

function mergeCorrection(
  state: MergeState,
  unit: UnitDraft,
  change: LoggedChange,
  correction: LoggedFact,
): Rejection[] {
  const { attribute, supersedes_seq = 0, field_values, ...time } = correction;
  const findFact = (facts: readonly UnitFact[], seq: number | undefined): UnitFact | undefined =>
    facts.find((fact) => fact.attribute === attribute && (fact.seq === seq || attribute === 'arrival'));
  const baseFact = findFact(decodeUnitFacts(listEarlierChanges(state, change)), supersedes_seq);
  const finalFact = findFact(decodeUnitFacts(getFileEntity(state, change.entity_id).changes), supersedes_seq);
  const deviceFact = findFact(unit.storedHistory.facts, toDeviceSeq(state, supersedes_seq));
  const values = omitFields({ ...field_values, ...time }, listSkippedFields(state, change, baseFact));
  if (!deviceFact)
    return finalFact && Object.keys(values).length > 0 ? [{ reason: 'target_missing', change }] : [];

  const deviceValues = toFieldValues(deviceFact);
  const { acceptedValues, rejectedValues } = mergeThreeWay(values, {
    ...mapIds(state, { baseValues: toFieldValues(baseFact), finalValues: toFieldValues(finalFact) }),
    deviceValues,
  });
  // The values of one fact, such as the three ranks, only make sense together.
  if (Object.keys(rejectedValues).length > 0)
    return [
      {
        reason: 'value_differs',
        change,
        fileValues: values,
        deviceValues,
        blockingSeq: deviceFact.correctionSeqs.at(-1),
      },
    ];
  const { valid_from, ...factValues } = acceptedValues as FactValues & { valid_from?: Timestamp };
  if (Object.keys(acceptedValues).length > 0)
    unit.correctFact(deviceFact, { valid_from, field_values: factValues });
  return [];
}

/** A list of vehicles is stated whole, so it would overwrite a plate that this device has corrected before that time. */
function checkVehicles(
  state: MergeState,
  unit: UnitDraft,
  change: LoggedChange,
  fact: LoggedFact,
): Rejection[] {
  const { valid_from, field_values: { vehicles } = {} } = fact;
  if (!vehicles || !valid_from) return [];
  const baseHistory = buildUnitHistory(listEarlierChanges(state, change));
  const deviceValues = { vehicles: findStateAt(unit.storedHistory, valid_from)?.vehicles };
  const { acceptedValues } = mergeThreeWay(
    { vehicles },
    { baseValues: { ...findStateAt(baseHistory, valid_from) }, deviceValues, finalValues: {} },
  );
  return acceptedValues.vehicles ? [] : listValueRejections(change, { vehicles }, deviceValues);
}

/** Adds the facts and corrections of the file's `change` to `unit`, except its arrival, and returns the rejections. */
export function mergeFacts(state: MergeState, unit: UnitDraft, change: LoggedChange): Rejection[] {
  return mapIds(state, change.facts ?? []).flatMap((fact) => {
    if (fact.supersedes_seq !== undefined) return mergeCorrection(state, unit, change, fact);
    if (fact.attribute === 'arrival') return [];
    const rejections = checkVehicles(state, unit, change, fact);
    const { field_values: values } = fact;
    // The unit did return, although its task stays open on this device.
    if (values?.is_task_end && unit.draft.findTask(values.task_id)?.done_at === null)
      delete values.is_task_end;
    if (rejections.length === 0) unit.addFact(fact);
    return rejections;
  });
}

/** Whether `change` states, corrects or retracts one side of a split or a join. */
export function affectsTransfer(state: MergeState, change: LoggedChange): boolean {
  const { facts = [], retracts = [], field_values } = change;
  if ('split_from_unit_id' in field_values || facts.some((fact) => fact.field_values?.transfer)) return true;
  const seqs = [...facts.map(({ supersedes_seq }) => supersedes_seq), ...retracts.map(({ seq }) => seq)];
  return listEarlierChanges(state, change).some(
    (earlierChange) => seqs.includes(earlierChange.seq) && affectsTransfer(state, earlierChange),
  );
}

/**
 * The file's log alone can have a fact outside the stay, from 0.2.0 or a wrong clock. That is no conflict between
 * devices.
 */
export function isViolatedInFile(
  state: MergeState,
  changes: readonly LoggedChange[],
  { code, unit }: Blocker,
): boolean {
  const change = changes.find(({ entity_id }) => toDeviceId(state, entity_id) === unit.row.id);
  if (!change || !STAY_ERROR_CODES.includes(code)) return false;
  const formatTimes = (facts: readonly UnitFact[]): string =>
    facts.map(({ attribute, timeMs }) => `${attribute} ${timeMs}`).join();
  return (
    formatTimes(unit.history.facts) ===
    formatTimes(decodeUnitFacts([...listEarlierChanges(state, change), change]))
  );
}
