import type { Period, UnitHistory } from './unit-history';

interface TimeRange {
  /** Ends a period that is still open. */
  now: Date;
  fromMs?: number;
  untilMs?: number;
}

/** The milliseconds of `period` that lie within the range; never negative. */
export function getPeriodDurationMs(
  { start, end }: Period,
  { now, fromMs = -Infinity, untilMs = Infinity }: TimeRange,
): number {
  const startMs = Math.max(Date.parse(start), fromMs);
  const endMs = Math.min(end ? Date.parse(end) : now.getTime(), untilMs);
  return Math.max(0, endMs - startMs);
}

export function getDeployedDurationMs({ statusPeriods }: UnitHistory, range: TimeRange): number {
  return statusPeriods
    .filter(({ status }) => status === 'deployed')
    .reduce((sum, period) => sum + getPeriodDurationMs(period, range), 0);
}
