import type { Unit } from '../entities/unit';
import type { Timestamp } from '../time/timestamp';
import { countForce, sumForceCounts, type ForceCount } from '../units/force-summary';
import { getStrengthTotal } from '../units/strength';
import type { CountedStrengthPeriod, Stay } from './stays';

export interface ResourceMinutes {
  durationMin: number;
  personMin: number;
  vehicleMin: number;
  trailerMin: number;
}

interface ForceTotals extends ResourceMinutes {
  /** The units that were present when the number of persons first reached its maximum. */
  peak: ForceCount;
  peakAt: Timestamp | null;
}

export function sumResourceMinutes(periods: readonly CountedStrengthPeriod[]): ResourceMinutes {
  const sum = { durationMin: 0, personMin: 0, vehicleMin: 0, trailerMin: 0 };
  for (const { durationMin, strength, vehicleCount, trailerCount } of periods) {
    sum.durationMin += durationMin;
    sum.personMin += durationMin * getStrengthTotal(strength);
    sum.vehicleMin += durationMin * vehicleCount;
    sum.trailerMin += durationMin * trailerCount;
  }
  return sum;
}

function findPeak(periods: readonly CountedStrengthPeriod[]): Pick<ForceTotals, 'peak' | 'peakAt'> {
  const intervals = periods.map((period) => {
    const startMs = Date.parse(period.start);
    // A stay without duration still counts at its instant.
    const endMs = period.isOpen ? Number.MAX_SAFE_INTEGER : Math.max(Date.parse(period.end), startMs + 1);
    return { period, startMs, endMs };
  });
  const steps = intervals
    .flatMap(({ period, startMs, endMs }) => [
      { period, timeMs: startMs, delta: getStrengthTotal(period.strength) },
      { period, timeMs: endMs, delta: -getStrengthTotal(period.strength) },
    ])
    // Departures sort first, so that a period and its successor never count together.
    .sort((first, second) => first.timeMs - second.timeMs || first.delta - second.delta);
  let personCount = 0;
  let maximum = { personCount, timeMs: NaN, time: null as Timestamp | null };
  for (const { period, timeMs, delta } of steps) {
    personCount += delta;
    if (personCount > maximum.personCount) maximum = { personCount, timeMs, time: period.start };
  }
  const peakIntervals = intervals.filter(
    ({ startMs, endMs }) => startMs <= maximum.timeMs && maximum.timeMs < endMs,
  );
  return { peak: sumForceCounts(peakIntervals.map(({ period }) => period)), peakAt: maximum.time };
}

export function computeForceTotals(stays: readonly Stay[]): ForceTotals {
  const periods = stays.flatMap(({ strengthPeriods }) => strengthPeriods);
  return { ...sumResourceMinutes(periods), ...findPeak(periods) };
}

export function countPresentForces(items: readonly { unit: Unit }[]): ForceCount {
  return countForce(items.map(({ unit }) => unit).filter(({ status }) => status !== 'checked_out'));
}
