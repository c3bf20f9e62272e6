import type { Unit } from '../entities/unit';
import { createTimeSlicer } from '../progress';
import { getLaterTimestamp, type Timestamp } from '../time/timestamp';
import { countForce, type ForceCount } from '../units/force-summary';
import type { Period, StatusPeriod, StrengthPeriod } from '../units/unit-history';
import { toEpochMinutes } from './epoch-minutes';
import type { ExportTimeRange, StayFilter } from './export-options';
import { filterUnitRecords } from './filter-unit-records';
import { getAsOfTime, type LogSnapshot } from './log-snapshot';

interface CountedTime {
  end: Timestamp;
  /** The period continues; `end` is the time of the snapshot. */
  isOpen: boolean;
  durationMin: number;
}

export type CountedStrengthPeriod = StrengthPeriod & CountedTime & ForceCount;

/** The part of a unit's stay that lies in the report's time range. */
export interface Stay {
  unit: Unit;
  strengthPeriods: CountedStrengthPeriod[];
  firstPeriod: CountedStrengthPeriod;
  lastPeriod: CountedStrengthPeriod;
  statusPeriods: (StatusPeriod & CountedTime)[];
}

/** `range` is half-open, so adjacent ranges share no minute. */
function clipPeriods<Item extends Period>(
  periods: readonly Item[],
  { from, until }: Partial<ExportTimeRange>,
  now: Timestamp,
): (Item & CountedTime)[] {
  const fromMinute = from ? toEpochMinutes(from) : -Infinity;
  const untilMinute = until ? toEpochMinutes(until) : Infinity;
  return periods.flatMap((period) => {
    const fullEnd = period.end ?? getLaterTimestamp(now, period.start);
    const [startMinute, endMinute] = [toEpochMinutes(period.start), toEpochMinutes(fullEnd)];
    if (startMinute >= untilMinute || (startMinute < fromMinute && endMinute <= fromMinute)) return [];
    const start = from && startMinute < fromMinute ? from : period.start;
    const end = until && endMinute >= untilMinute ? until : fullEnd;
    const durationMin = toEpochMinutes(end) - toEpochMinutes(start);
    return [{ ...period, start, end, durationMin, isOpen: period.end === null && end === fullEnd }];
  });
}

function* generateStays(snapshot: LogSnapshot, filter: Partial<StayFilter>): Generator<Stay> {
  const asOf = getAsOfTime(snapshot);
  for (const record of filterUnitRecords(snapshot.unitRecords, filter)) {
    const strengthPeriods = clipPeriods(record.strengthPeriods, filter, asOf).map((period) => ({
      ...period,
      ...countForce([{ ...period.strength, vehicles: period.vehicles }]),
    }));
    const [firstPeriod, lastPeriod] = [strengthPeriods[0], strengthPeriods.at(-1)];
    if (!firstPeriod || !lastPeriod) continue;
    const statusPeriods = clipPeriods(record.statusPeriods, filter, asOf);
    yield { unit: record.unit, strengthPeriods, firstPeriod, lastPeriod, statusPeriods };
  }
}

export async function collectStays(
  snapshot: LogSnapshot,
  filter: Partial<StayFilter> = {},
  signal?: AbortSignal,
): Promise<Stay[]> {
  const slicer = createTimeSlicer(signal);
  const stays: Stay[] = [];
  for (const stay of generateStays(snapshot, filter)) {
    stays.push(stay);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return stays;
}

/** A time of at least a minute in which a stay has one status, one task and one strength. */
export type StaySegment = CountedStrengthPeriod & Pick<StatusPeriod, 'status' | 'taskId'>;

export function listStaySegments({ statusPeriods, strengthPeriods }: Stay): StaySegment[] {
  return statusPeriods.flatMap(({ start, end, status, taskId }) =>
    clipPeriods(strengthPeriods, { from: start, until: end }, end)
      .filter(({ durationMin }) => durationMin > 0)
      .map((period) => ({ ...period, status, taskId })),
  );
}

/** The minutes with the status Deployed, optionally only those within one of the stay's strength periods. */
export function getDeployedMinutes({ statusPeriods }: Stay, period?: CountedStrengthPeriod): number {
  return statusPeriods
    .filter(({ status }) => status === 'deployed')
    .flatMap((deployed) => clipPeriods([deployed], { from: period?.start, until: period?.end }, deployed.end))
    .reduce((sum, { durationMin }) => sum + durationMin, 0);
}
