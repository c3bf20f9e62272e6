import { HOUR_MS } from '../time/timestamp';
import { getStrengthTotal } from './strength';
import type { Period, UnitHistory } from './unit-history';

export interface TimeRange {
  from?: Date;
  /** Also ends a period that is still open. */
  until: Date;
}

/** The milliseconds of `period` that lie within `range`; never negative. */
export function getPeriodDurationMs({ start, end }: Period, { from, until }: TimeRange): number {
  const startMs = Math.max(Date.parse(start), from?.getTime() ?? -Infinity);
  const endMs = Math.min(end ? Date.parse(end) : Infinity, until.getTime());
  return Math.max(0, endMs - startMs);
}

export function getDeployedDurationMs({ statusPeriods }: UnitHistory, range: TimeRange): number {
  return statusPeriods
    .filter(({ status }) => status === 'deployed')
    .reduce((sum, period) => sum + getPeriodDurationMs(period, range), 0);
}

export function getPersonHours({ strengthPeriods }: UnitHistory, range: TimeRange): number {
  const personMs = strengthPeriods.reduce(
    (sum, period) => sum + getStrengthTotal(period.strength) * getPeriodDurationMs(period, range),
    0,
  );
  return personMs / HOUR_MS;
}
