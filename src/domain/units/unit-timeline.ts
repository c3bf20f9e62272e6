import type { Timestamp } from '../time/timestamp';
import type { StatusPeriod, StrengthPeriod, UnitHistory } from './unit-history';

export type TimelineItem = { time: Timestamp } & (
  | { kind: 'arrival' | 'strength'; period: StrengthPeriod }
  | { kind: 'status'; period: StatusPeriod }
  | { kind: 'departure' }
);

/** The arrival, the status periods, the strength changes and the departure, newest first. */
export function buildUnitTimeline({ statusPeriods, strengthPeriods }: UnitHistory): TimelineItem[] {
  const items: TimelineItem[] = [
    ...strengthPeriods.map((period, index): TimelineItem => ({
      kind: index === 0 ? 'arrival' : 'strength',
      time: period.start,
      period,
    })),
    ...statusPeriods.map((period): TimelineItem => ({ kind: 'status', time: period.start, period })),
  ];
  const departure = statusPeriods.at(-1)?.end;
  if (departure) items.push({ kind: 'departure', time: departure });
  return items.sort((first, second) => Date.parse(first.time) - Date.parse(second.time)).reverse();
}
