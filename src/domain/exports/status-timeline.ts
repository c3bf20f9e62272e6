import type { PresentStatus } from '../entities/unit';
import { createTimeSlicer } from '../progress';
import type { Timestamp } from '../time/timestamp';
import { getStrengthTotal } from '../units/strength';
import { toEpochMinutes } from './epoch-minutes';
import { listStaySegments, type Stay } from './stays';

/** The persons in each status from `time` until the next step. */
export interface TimelineStep extends Record<PresentStatus, number> {
  time: Timestamp;
  epochMinute: number;
}

export function getStepTotal({ resting, deployed, not_operational }: TimelineStep): number {
  return resting + deployed + not_operational;
}

/** One step for each minute in which a period starts or ends. The last step ends the timeline and has a total of 0. */
export async function computeStatusTimeline(
  stays: readonly Stay[],
  signal?: AbortSignal,
): Promise<TimelineStep[]> {
  const slicer = createTimeSlicer(signal);
  const deltasByMinute = new Map<number, TimelineStep>();

  function addDelta(time: Timestamp, status: PresentStatus, personCount: number): void {
    const epochMinute = toEpochMinutes(time);
    const delta = deltasByMinute.get(epochMinute) ?? {
      time,
      epochMinute,
      resting: 0,
      deployed: 0,
      not_operational: 0,
    };
    delta[status] += personCount;
    deltasByMinute.set(epochMinute, delta);
  }

  for (const stay of stays) {
    for (const { start, end, status, strength } of listStaySegments(stay)) {
      addDelta(start, status, getStrengthTotal(strength));
      addDelta(end, status, -getStrengthTotal(strength));
    }
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  const sum = { resting: 0, deployed: 0, not_operational: 0 };
  return [...deltasByMinute.values()]
    .sort((first, second) => first.epochMinute - second.epochMinute)
    .map((delta) => {
      sum.resting += delta.resting;
      sum.deployed += delta.deployed;
      sum.not_operational += delta.not_operational;
      return { ...delta, ...sum };
    });
}
