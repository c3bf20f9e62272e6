import type { TaskFields } from '../entities/task';
import type { PresentStatus, UnitFields } from '../entities/unit';
import { ARCHIVE_EVENT_TYPE, type LogEvent, type LogHeader } from '../log/log-entry';
import type { Timestamp } from '../time/timestamp';
import { FORCE_FIELDS, hasForceValues, pickFields } from './arrival-fact';
import type { LoggedChange } from './logged-change';
import type { FactReference, FactValues, LoggedFact, Retraction } from './unit-fact';

// Releases 0.1.0 and 0.2.0 logged resulting values and no facts. Only this module knows their conventions. The periods
// that they give have been signed, and must not change.

const UNDO_EVENT_TYPE = 'change_undone';
const TASK_END_EVENT_TYPES: readonly unknown[] = ['task_completed', 'task_cancelled'];
const ARCHIVING_EVENT_TYPES = [...TASK_END_EVENT_TYPES, 'unit_checked_out', ARCHIVE_EVENT_TYPE];
/** The end of a merged entry's text, in either language. */
const ORIGIN_REFERENCE_PATTERN =
  /(?:Carried over from another device, there no\.|Von anderem Gerät nachgetragen, dort Nr\.) (\d+) (?:with hash|mit Hash) ([0-9a-f]{64})$/;

interface LegacyPeriod extends FactReference {
  startMs: number;
}

/** The first period of both lists is the arrival. */
interface LegacyState {
  unit: UnitFields;
  statusPeriods: LegacyPeriod[];
  forcePeriods: LegacyPeriod[];
  departure?: FactReference;
}

interface Translation {
  facts: LoggedFact[];
  retracts: Retraction[];
}

/** An undo reverted the entity's preceding change. Maps the `seq` of each undo to that of the change. */
function findUndoneSeqs(changes: readonly LoggedChange[]): Map<number, number> {
  const undoneSeqs = new Map<number, number>();
  const seqs: number[] = [];
  for (const { seq, event } of changes) {
    if (event.type !== UNDO_EVENT_TYPE) seqs.push(seq);
    else undoneSeqs.set(seq, seqs.pop() ?? 0);
  }
  return undoneSeqs;
}

/** The status, assignment or release that `change` logged. It states its result, because later entries relied on that. */
function translateLegacyStatus(change: LoggedChange): LoggedFact | null {
  const values: Partial<UnitFields> = change.inserted_status ?? change.field_values;
  const { status, status_since: valid_from, task_id } = values;
  if (!valid_from || !status || status === 'checked_out') return null;
  const restValues = pickFields(values, ['rest_until']);
  if (task_id) return { attribute: 'assignment', valid_from, field_values: { ...restValues, task_id } };
  const { type, changes } = change.event;
  const is_task_end = TASK_END_EVENT_TYPES.includes(type);
  const result = { ...restValues, status: status as PresentStatus };
  return is_task_end || type === 'task_units_released'
    ? {
        attribute: 'release',
        valid_from,
        field_values: { ...result, is_task_end, task_id: changes[0]?.entity_id },
      }
    : { attribute: 'status', valid_from, field_values: { ...result, task_id: null } };
}

function addCorrection(
  { facts }: Translation,
  target: FactReference | undefined,
  correction: Pick<LoggedFact, 'valid_from' | 'field_values'>,
): void {
  if (target) facts.push({ attribute: target.attribute, supersedes_seq: target.seq, ...correction });
}

/** Retracts the `periods` that start after `startMs`, except the first. */
function retractLaterPeriods({ retracts }: Translation, periods: LegacyPeriod[], startMs: number): void {
  const index = Math.max(1, periods.findLastIndex((period) => period.startMs <= startMs) + 1);
  for (const { seq, attribute } of periods.splice(index)) retracts.push({ seq, attribute });
}

function addPeriod(translation: Translation, periods: LegacyPeriod[], seq: number, fact: LoggedFact): void {
  const startMs = Date.parse(fact.valid_from ?? '');
  const index = Math.max(1, periods.findLastIndex((period) => period.startMs <= startMs) + 1);
  periods.splice(index, 0, { seq, attribute: fact.attribute, startMs });
  translation.facts.push(fact);
}

/** A correction replaced the last period. `fact` describes the replacement. */
function replaceLastPeriod(
  translation: Translation,
  periods: LegacyPeriod[],
  seq: number,
  fact: LoggedFact & { valid_from: Timestamp },
  correctedValues?: FactValues,
): void {
  const period = periods.pop() as LegacyPeriod;
  const startMs = Date.parse(fact.valid_from);
  retractLaterPeriods(translation, periods, startMs);
  const previousPeriod = periods.at(-1);
  // A corrected fact keeps its `seq`, so it would sort before a newer one with the same time.
  if (previousPeriod?.startMs === startMs && previousPeriod.seq > period.seq) {
    translation.retracts.push({ seq: period.seq, attribute: period.attribute });
    return addPeriod(translation, periods, seq, fact);
  }
  periods.push({ ...period, startMs });
  addCorrection(translation, period, { valid_from: fact.valid_from, field_values: correctedValues });
}

function translateCorrection(translation: Translation, state: LegacyState, change: LoggedChange): void {
  const { unit, statusPeriods, forcePeriods } = state;
  const values: Partial<UnitFields> = change.field_values;
  const [arrival] = statusPeriods;
  if (values.checked_in_at) addCorrection(translation, arrival, { valid_from: values.checked_in_at });
  if (values.checked_out_at)
    addCorrection(translation, state.departure, { valid_from: values.checked_out_at });
  const statusFact = values.status_since && translateLegacyStatus({ ...change, field_values: unit });
  if (statusFact && statusPeriods.length > 1) {
    replaceLastPeriod(translation, statusPeriods, change.seq, {
      ...statusFact,
      valid_from: unit.status_since,
    });
  } else if (statusFact) {
    const status_since = unit.status_since === unit.checked_in_at ? null : unit.status_since;
    const timerValues = pickFields(values, ['deployed_since']);
    addCorrection(translation, arrival, { field_values: { ...timerValues, status_since } });
  }
  if (!hasForceValues(values) && !values.strength_since) return;
  const field_values = pickFields(unit, FORCE_FIELDS);
  if (forcePeriods.length <= 1) return addCorrection(translation, arrival, { field_values });
  const fact = { attribute: 'force' as const, valid_from: unit.strength_since, field_values };
  replaceLastPeriod(translation, forcePeriods, change.seq, fact, field_values);
}

function translateChange(translation: Translation, state: LegacyState, change: LoggedChange): void {
  const { unit, statusPeriods, forcePeriods } = state;
  const { seq, event } = change;
  const values: Partial<UnitFields> = change.field_values;
  const statusFact = translateLegacyStatus(change);
  if (statusFact) {
    if (!change.inserted_status)
      retractLaterPeriods(translation, statusPeriods, Date.parse(unit.status_since));
    addPeriod(translation, statusPeriods, seq, statusFact);
  } else if ('rest_until' in values && !values.status) {
    addCorrection(translation, statusPeriods.at(-1), { field_values: { rest_until: values.rest_until } });
  }
  if (values.checked_out_at && !values.voided_at) {
    state.departure = { seq, attribute: 'departure' };
    translation.facts.push({ attribute: 'departure', valid_from: values.checked_out_at });
  } else if (values.checked_in_at) {
    addCorrection(translation, statusPeriods[0], { valid_from: values.checked_in_at });
  }
  if (!hasForceValues(values) && !values.strength_since) return;
  const field_values: FactValues = {
    ...pickFields(unit, FORCE_FIELDS),
    ...(event.type === 'unit_split' && { transfer: 'split', other_unit_id: event.changes[1]?.entity_id }),
  };
  retractLaterPeriods(translation, forcePeriods, Date.parse(unit.strength_since));
  addPeriod(translation, forcePeriods, seq, {
    attribute: 'force',
    valid_from: unit.strength_since,
    field_values,
  });
}

/** `unit_updated` started a strength period, and could correct the times of the stay as well. */
function translateUpdate(translation: Translation, state: LegacyState, change: LoggedChange): void {
  const { checked_out_at, ...values }: Partial<UnitFields> = change.field_values;
  if (checked_out_at) addCorrection(translation, state.departure, { valid_from: checked_out_at });
  const statusValues = values.status_since && pickFields(state.unit, ['status', 'task_id', 'rest_until']);
  translateChange(translation, state, { ...change, field_values: { ...values, ...statusValues } });
}

function translateUnitChange(state: LegacyState, change: LoggedChange): Translation {
  const translation: Translation = { facts: [], retracts: [] };
  Object.assign(state.unit, change.field_values);
  if ('unit_number' in change.field_values) {
    const arrival = { seq: change.seq, attribute: 'arrival' as const, startMs: -Infinity };
    Object.assign(state, { statusPeriods: [arrival], forcePeriods: [arrival] });
  } else if (change.event.type === 'unit_corrected') translateCorrection(translation, state, change);
  else if (change.event.type === 'unit_updated') translateUpdate(translation, state, change);
  else translateChange(translation, state, change);
  for (const { period_index, field_values } of change.corrected_periods ?? [])
    addCorrection(translation, state.forcePeriods[period_index], { field_values });
  return translation;
}

function copyState({ unit, statusPeriods, forcePeriods, departure }: LegacyState): LegacyState {
  return { unit: { ...unit }, statusPeriods: [...statusPeriods], forcePeriods: [...forcePeriods], departure };
}

/** Adds `facts` and `retracts` to those `changes` of one entity that have neither. */
export function translateLegacyChanges(changes: readonly LoggedChange[]): LoggedChange[] {
  const undoneSeqByUndoSeq = findUndoneSeqs(changes);
  const undoneSeqs = new Set(undoneSeqByUndoSeq.values());
  const previousStateBySeq = new Map<number, LegacyState>();
  let state: LegacyState = { unit: {} as UnitFields, statusPeriods: [], forcePeriods: [] };
  return changes.map((change) => {
    const undoneSeq = undoneSeqByUndoSeq.get(change.seq);
    if (undoneSeq !== undefined) {
      state = previousStateBySeq.get(undoneSeq) ?? state;
      return { ...change, retracts: [{ seq: undoneSeq }] };
    }
    if (change.facts || change.retracts || change.entity_type !== 'unit') return change;
    if (undoneSeqs.has(change.seq)) previousStateBySeq.set(change.seq, copyState(state));
    return { ...change, ...translateUnitChange(state, change) };
  });
}

/** The task of a status that a merge inserted into the past, which the task's `unit_ids` never listed. */
export function findInsertedTaskId(change: Pick<LoggedChange, 'inserted_status'>): string | null {
  return change.inserted_status?.task_id ?? null;
}

/** A translated `change` without the keys that its `facts` replace. */
export function omitLegacyKeys({
  corrected_periods,
  inserted_status,
  ...change
}: LoggedChange): LoggedChange {
  return change;
}

/**
 * Returns a function to call for consecutive entries. It gives a typed entry an event, and a merged one the `origin` that
 * only its text named. A user's correction of a merged entry can end with the same origin reference, and is no copy.
 */
export function createLegacyEventTranslator(): (
  entry: Pick<LogHeader, 'id' | 'corrects_id'> & { text: string },
  event: LogEvent | null,
) => LogEvent {
  const originHashById = new Map<string | null, string>();
  return ({ id, corrects_id, text }, loggedEvent) => {
    const event = loggedEvent ?? { type: corrects_id ? 'entry_corrected' : 'entry_added', changes: [] };
    const [, seq, hash] = (!event.command_id && !event.origin && ORIGIN_REFERENCE_PATTERN.exec(text)) || [];
    if (!hash) return event;
    originHashById.set(id, hash);
    return originHashById.get(corrects_id) === hash
      ? event
      : { ...event, origin: { seq: Number(seq), hash } };
  };
}

/** `event` as a merge logs it again. In another log, an undo would revert whatever happens to precede it. */
export function toCurrentEvent(event: LogEvent, translatedChanges: readonly LoggedChange[]): LogEvent {
  if (event.type !== UNDO_EVENT_TYPE) return event;
  return { ...event, type: 'entry_reverted', reverts_seq: translatedChanges[0]?.retracts?.[0]?.seq };
}

/** The entries that archiving wrote shared no `command_id`, only their `ts`. */
export function isLegacyArchiveEffect(
  { ts, event }: { ts: Timestamp; event: LogEvent },
  archiveEntry: { ts: Timestamp },
): boolean {
  return ts === archiveEntry.ts && ARCHIVING_EVENT_TYPES.includes(event.type);
}

/** The archive event did not list the tasks that it closed. */
export function isClosedByLegacyArchive(
  { command_id }: LoggedChange['event'],
  task: TaskFields,
  endedAt: Timestamp | null,
): boolean {
  return !command_id && task.done_at === endedAt;
}
