import type { UnitFact } from '../history/unit-fact';
import type { Timestamp } from '../time/timestamp';
import {
  startsStatusPeriod,
  toStatusPeriod,
  toStrengthPeriod,
  type StatusPeriod,
  type StrengthPeriod,
  type UnitHistory,
} from './unit-history';

/** `fact` is what `correctFacts` and `revertEntries` address. */
export type TimelineItem = { time: Timestamp; fact: UnitFact } & (
  | { kind: 'arrival' | 'strength'; period: StrengthPeriod }
  | { kind: 'status'; period: StatusPeriod }
  | { kind: 'departure' }
  /** A fact that starts no period, such as a reservation, a crew change or a repeated status. */
  | { kind: 'fact' }
);

export type CorrectableField = 'valid_from' | 'status' | 'strength' | 'vehicles';

/** The inputs of `correctFacts` that apply to `fact`. */
export function listCorrectableFields({ attribute, value }: UnitFact): CorrectableField[] {
  if (attribute === 'status' || attribute === 'release') return ['valid_from', 'status'];
  if (attribute === 'arrival' && !value.transfer) return ['valid_from', 'status', 'strength', 'vehicles'];
  if (value.vehicles) return ['valid_from', 'strength', 'vehicles'];
  return attribute === 'force' ? ['valid_from', 'strength'] : ['valid_from'];
}

/** Whether an earlier item already states this departure or status, as when the gate and the leader both entered it. */
export function isRepeatedItem({ kind, fact }: TimelineItem): boolean {
  return (
    kind === 'fact' &&
    ['departure', 'status', 'assignment', 'release'].includes(fact.attribute) &&
    !fact.originalValue.status_reason
  );
}

/** One item for each fact, newest first. The arrival has a second one for the first status, if that lasted. */
export function buildUnitTimeline({ transitions }: UnitHistory): TimelineItem[] {
  const items: TimelineItem[] = [];
  let statusEnd: Timestamp | null = null;
  let strengthEnd: Timestamp | null = null;
  for (const transition of transitions.toReversed()) {
    const { fact, time, isAfterDeparture } = transition;
    const isArrival = fact.attribute === 'arrival';
    const itemCount = items.length;
    if (fact.attribute === 'departure' && !isAfterDeparture) {
      items.push({ kind: 'departure', time, fact });
      statusEnd = strengthEnd = time;
    }
    if (!isAfterDeparture && startsStatusPeriod(transition)) {
      if (!isArrival || statusEnd !== time)
        items.push({ kind: 'status', time, fact, period: toStatusPeriod(transition, statusEnd) });
      statusEnd = time;
    }
    if (!isAfterDeparture && (isArrival || fact.attribute === 'force')) {
      const kind = isArrival ? 'arrival' : 'strength';
      items.push({ kind, time, fact, period: toStrengthPeriod(transition, strengthEnd) });
      strengthEnd = time;
    }
    // The end of a task that the unit had already left is no event of the unit.
    if (items.length === itemCount && !fact.value.is_task_end)
      items.push({ kind: 'fact', time: fact.valid_from, fact });
  }
  return items;
}
