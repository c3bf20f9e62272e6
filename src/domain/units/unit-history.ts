import type { PresentStatus, Strength, UnitFields, Vehicle } from '../entities/unit';
import { applyFact, createArrivalState, type UnitHistoryState } from '../history/apply-fact';
import { decodeUnitFacts } from '../history/decode-unit-facts';
import type { LoggedChange } from '../history/logged-change';
import type { FactReference, UnitFact } from '../history/unit-fact';
import type { Timestamp } from '../time/timestamp';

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
}

/** A fact, with the states before and after it. */
export interface Transition {
  fact: UnitFact;
  /** The fact's time, clamped to the stay. */
  time: Timestamp;
  /** Null for the arrival. */
  previousState: UnitHistoryState | null;
  state: UnitHistoryState;
  isAfterDeparture: boolean;
}

export interface UnitHistory {
  /** The final logged values. A field that was never set is missing, and personal fields hold the placeholder. */
  unit: UnitFields;
  facts: UnitFact[];
  /** Null if the check-in or split was reverted, or removed from the file. */
  arrival: UnitFact | null;
  /** The earliest one, if it was stated twice. */
  departure: UnitFact | null;
  /** One for each fact. This and the period lists are empty for a voided unit. */
  transitions: Transition[];
  /** Each list covers the stay in order, with no gap or overlap. */
  statusPeriods: StatusPeriod[];
  strengthPeriods: StrengthPeriod[];
}

function listTransitions(
  facts: readonly UnitFact[],
  arrival: UnitFact,
  departure: UnitFact | null,
): Transition[] {
  let previousTransition: Transition | undefined;
  return facts.map((fact) => {
    const isAfterDeparture =
      !!previousTransition && (previousTransition.isAfterDeparture || previousTransition.fact === departure);
    const clampedTime = fact.timeMs > arrival.timeMs ? fact.valid_from : arrival.valid_from;
    const time = previousTransition && isAfterDeparture ? previousTransition.time : clampedTime;
    const state = previousTransition
      ? applyFact(previousTransition.state, fact, clampedTime)
      : createArrivalState(fact);
    previousTransition = {
      fact,
      time,
      previousState: previousTransition?.state ?? null,
      state,
      isAfterDeparture,
    };
    return previousTransition;
  });
}

export function startsStatusPeriod({ previousState, state }: Transition): boolean {
  return previousState?.status !== state.status || previousState.task_id !== state.task_id;
}

export function toStatusPeriod({ time, state }: Transition, end: Timestamp | null): StatusPeriod {
  return { start: time, end, status: state.status, taskId: state.task_id };
}

export function toStrengthPeriod({ time, state }: Transition, end: Timestamp | null): StrengthPeriod {
  const { leaders, subleaders, crew, vehicles } = state;
  return { start: time, end, strength: { leaders, subleaders, crew }, vehicles };
}

/** Omits the periods without duration. A stay without duration keeps its last one. */
function buildPeriods<Item extends Period>(
  starts: readonly Transition[],
  departedAt: Timestamp | null,
  toPeriod: (transition: Transition, end: Timestamp | null) => Item,
): Item[] {
  const periods = starts.map((start, index) => toPeriod(start, starts[index + 1]?.time ?? departedAt));
  const nonEmptyPeriods = periods.filter(({ start, end }) => !end || Date.parse(end) > Date.parse(start));
  return nonEmptyPeriods.length > 0 ? nonEmptyPeriods : periods.slice(-1);
}

/** Derives a unit's periods from its logged `changes`, given in `seq` order. */
export function buildUnitHistory(changes: readonly LoggedChange[]): UnitHistory {
  const unit = {} as UnitFields;
  for (const { field_values } of changes) Object.assign(unit, field_values);
  const facts = decodeUnitFacts(changes);
  const arrival = facts[0]?.attribute === 'arrival' ? facts[0] : null;
  const departure = facts.find(({ attribute }) => attribute === 'departure') ?? null;
  const transitions = arrival && !unit.voided_at ? listTransitions(facts, arrival, departure) : [];
  const departedAt = (departure && transitions.at(-1)?.time) ?? null;
  const strengthStarts = transitions.filter(({ fact }) => fact === arrival || fact.attribute === 'force');
  return {
    ...{ unit, facts, arrival, departure, transitions },
    statusPeriods: buildPeriods(transitions.filter(startsStatusPeriod), departedAt, toStatusPeriod),
    strengthPeriods: buildPeriods(strengthStarts, departedAt, toStrengthPeriod),
  };
}

/** The state that a new fact at `time` follows. Undefined for a voided unit. */
export function findStateAt({ transitions }: UnitHistory, time: Timestamp): UnitHistoryState | undefined {
  const timeMs = Date.parse(time);
  return (transitions.findLast(({ fact }) => fact.timeMs <= timeMs) ?? transitions[0])?.state;
}

export function findTransition(
  { transitions }: UnitHistory,
  reference: FactReference,
): Transition | undefined {
  return transitions.findLast(
    ({ fact }) => fact.seq === reference.seq && fact.attribute === reference.attribute,
  );
}
