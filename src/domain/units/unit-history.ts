import type { ForceValues, PresentStatus, Strength, UnitFields, Vehicle } from '../entities/unit';
import type { InsertedStatus, PeriodCorrection } from '../log/log-entry';
import { getLaterTimestamp, type Timestamp } from '../time/timestamp';

/** Its entry reverts the preceding change of each entity that it lists. */
export const UNDO_EVENT_TYPE = 'change_undone';
/** Its entry replaces the current period, where every other entry starts a new one. */
export const CORRECTION_EVENT_TYPE = 'unit_corrected';

export interface SplitRecord {
  parentId: string;
  childId: string;
  /** What the split left with the parent, without later corrections. */
  remainder: ForceValues;
}

/** What one log entry changed on one unit. */
export interface UnitChange {
  eventType: string;
  fieldValues: Partial<UnitFields>;
  correctedPeriods?: PeriodCorrection[];
  insertedStatus?: InsertedStatus;
  /** Set for both units of a split. */
  split?: SplitRecord;
}

export interface Period {
  start: Timestamp;
  /** Null for the current period of a unit that is present. */
  end: Timestamp | null;
}

export interface StatusPeriod extends Period {
  status: PresentStatus;
  taskId: string | null;
}

export interface StrengthPeriod extends Period {
  strength: Strength;
  vehicles: Vehicle[];
  /** The split that started the period. */
  split?: SplitRecord;
}

/** Each list covers the stay in order, with no gap or overlap. Both are empty for a voided unit. */
export interface UnitHistory {
  /** The final logged values. A field that was never set is missing, and personal fields hold the placeholder. */
  unit: UnitFields;
  statusPeriods: StatusPeriod[];
  strengthPeriods: StrengthPeriod[];
  /** The `rest_until` that the unit last had while it was present. */
  lastRestUntil: Timestamp | null;
}

/** The fields that a strength period holds. */
export const FORCE_FIELDS: readonly string[] = ['leaders', 'subleaders', 'crew', 'vehicles'];

export function hasStrengthValues(values: Partial<UnitFields>): boolean {
  return FORCE_FIELDS.some((field) => field in values);
}

function removeUndoneChanges(changes: readonly UnitChange[]): UnitChange[] {
  const remainingChanges: UnitChange[] = [];
  for (const change of changes) {
    if (change.eventType === UNDO_EVENT_TYPE) remainingChanges.pop();
    else remainingChanges.push(change);
  }
  return remainingChanges;
}

/** The index of the first period, other than the initial one, that starts after `time`; else the length. */
function findLaterIndex(periods: readonly Period[], time: Timestamp): number {
  const timeMs = Date.parse(time);
  const laterIndex = periods.findIndex(({ start }, index) => index > 0 && Date.parse(start) > timeMs);
  return laterIndex < 0 ? periods.length : laterIndex;
}

/**
 * Drops the periods that start after `period`. The first one always stays, as does one that starts in the same second:
 * it has no duration now, but gains one if the arrival is corrected to an earlier time.
 */
function startPeriod<Item extends Period>(periods: Item[], period: Item): void {
  periods.length = findLaterIndex(periods, period.start);
  periods.push(period);
}

function applyStatusChange(periods: StatusPeriod[], unit: UnitFields, change: UnitChange): void {
  if (!change.fieldValues.status_since || unit.status === 'checked_out') return;
  if (change.eventType === CORRECTION_EVENT_TYPE) periods.pop();
  startPeriod(periods, {
    start: unit.status_since,
    end: null,
    status: unit.status,
    taskId: unit.task_id ?? null,
  });
}

function insertStatusPeriod(
  periods: StatusPeriod[],
  { status, status_since, task_id }: InsertedStatus,
): void {
  periods.splice(findLaterIndex(periods, status_since), 0, {
    start: status_since,
    end: null,
    status,
    taskId: task_id,
  });
}

export function applyPeriodCorrection(periods: StrengthPeriod[], correction: PeriodCorrection): void {
  const period = periods[correction.period_index];
  if (!period) return;
  const { vehicles = period.vehicles, ...strength } = correction.field_values;
  periods[correction.period_index] = { ...period, strength: { ...period.strength, ...strength }, vehicles };
}

function applyStrengthChange(periods: StrengthPeriod[], unit: UnitFields, change: UnitChange): void {
  if (!hasStrengthValues(change.fieldValues) && !change.fieldValues.strength_since) return;
  const replacedPeriod = change.eventType === CORRECTION_EVENT_TYPE ? periods.pop() : undefined;
  const { leaders, subleaders, crew, vehicles } = unit;
  startPeriod(periods, {
    start: unit.strength_since,
    end: null,
    strength: { leaders, subleaders, crew },
    vehicles,
    split: change.fieldValues.strength_since ? change.split : replacedPeriod?.split,
  });
}

/** Clamps or extends `periods` to the stay. A stay without duration keeps its last period. */
function fitPeriodsToStay<Item extends Period>(periods: readonly Item[], unit: UnitFields): Item[] {
  const arrival = unit.checked_in_at;
  const departure = unit.checked_out_at ? getLaterTimestamp(arrival, unit.checked_out_at) : null;
  const starts = periods.map(({ start }, index) => {
    if (index === 0) return arrival;
    return departure && Date.parse(start) > Date.parse(departure)
      ? departure
      : getLaterTimestamp(arrival, start);
  });
  const fittedPeriods = periods.map((period, index) => ({
    ...period,
    start: starts[index] ?? arrival,
    end: starts[index + 1] ?? departure,
  }));
  const nonEmptyPeriods = fittedPeriods.filter(
    ({ start, end }) => !end || Date.parse(end) > Date.parse(start),
  );
  return nonEmptyPeriods.length > 0 ? nonEmptyPeriods : fittedPeriods.slice(-1);
}

/** The periods as logged: without an `end`, not fitted to the stay, and also for a voided unit. */
export function replayUnitChanges(changes: readonly UnitChange[]): UnitHistory {
  const unit = {} as UnitFields;
  const statusPeriods: StatusPeriod[] = [];
  const strengthPeriods: StrengthPeriod[] = [];
  let lastRestUntil: Timestamp | null = null;
  for (const change of removeUndoneChanges(changes)) {
    Object.assign(unit, change.fieldValues);
    if (unit.status !== 'checked_out') lastRestUntil = unit.rest_until ?? null;
    applyStatusChange(statusPeriods, unit, change);
    if (change.insertedStatus) insertStatusPeriod(statusPeriods, change.insertedStatus);
    applyStrengthChange(strengthPeriods, unit, change);
    for (const correction of change.correctedPeriods ?? [])
      applyPeriodCorrection(strengthPeriods, correction);
  }
  return { unit, lastRestUntil, statusPeriods, strengthPeriods };
}

/** Derives a unit's periods from its logged `changes`, given in `seq` order. */
export function buildUnitHistory(changes: readonly UnitChange[]): UnitHistory {
  const { unit, lastRestUntil, statusPeriods, strengthPeriods } = replayUnitChanges(changes);
  // `unit_number` is missing if the entry that created the unit was undone, or removed from the file.
  if (!unit.unit_number || unit.voided_at)
    return { unit, lastRestUntil, statusPeriods: [], strengthPeriods: [] };
  return {
    unit,
    lastRestUntil,
    statusPeriods: fitPeriodsToStay(statusPeriods, unit),
    strengthPeriods: fitPeriodsToStay(strengthPeriods, unit),
  };
}

/** Whether no change or split has started a strength period since the check-in, not even in the same second. */
export function hasInitialStrength(changes: readonly UnitChange[]): boolean {
  return removeUndoneChanges(changes)
    .slice(1)
    .every(
      ({ eventType, fieldValues }) => eventType === CORRECTION_EVENT_TYPE || !fieldValues.strength_since,
    );
}
