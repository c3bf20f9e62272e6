import type { TaskFields } from '../entities/task';
import type { Unit } from '../entities/unit';
import { createTimeSlicer } from '../progress';
import { toEpochMinutes } from './epoch-minutes';
import type { ExportTimeRange } from './export-options';
import { sumResourceMinutes, type ResourceMinutes } from './force-totals';
import type { LogSnapshot } from './log-snapshot';
import { listStaySegments, type Stay, type StaySegment } from './stays';

export interface TaskTotals extends ResourceMinutes {
  task: TaskFields;
  /** Every unit that was on the task in the time range. */
  units: Unit[];
}

function isOpenInRange({ created_at, done_at }: TaskFields, { from, until }: ExportTimeRange): boolean {
  if (until && toEpochMinutes(created_at) >= toEpochMinutes(until)) return false;
  return !from || !done_at || toEpochMinutes(done_at) >= toEpochMinutes(from);
}

/** The tasks that were open in `range`, with the time that `stays`, which are cut to it, spent on each. */
export async function computeTaskTotals(
  { tasksById }: LogSnapshot,
  stays: readonly Stay[],
  range: ExportTimeRange,
  signal?: AbortSignal,
): Promise<TaskTotals[]> {
  const slicer = createTimeSlicer(signal);
  const usageByTaskId = new Map<
    string | null,
    { task: TaskFields; units: Set<Unit>; segments: StaySegment[] }
  >();
  for (const [id, task] of tasksById) usageByTaskId.set(id, { task, units: new Set(), segments: [] });
  for (const stay of stays) {
    for (const { taskId } of stay.statusPeriods) usageByTaskId.get(taskId)?.units.add(stay.unit);
    for (const segment of listStaySegments(stay)) usageByTaskId.get(segment.taskId)?.segments.push(segment);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  const totals: TaskTotals[] = [];
  for (const { task, units, segments } of usageByTaskId.values()) {
    if (units.size > 0 || isOpenInRange(task, range))
      totals.push({ task, units: [...units], ...sumResourceMinutes(segments) });
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return totals;
}
