import type { PresentStatus, Unit } from '../../domain/entities/unit';
import type { Timestamp } from '../../domain/time/timestamp';
import {
  buildAssignmentValues,
  buildStatusValues,
  type UnitValues,
} from '../../domain/units/status-transitions';
import type { StatusPeriod } from '../../domain/units/unit-history';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { appendUnitEntries, type UnitUpdate } from '../units/unit-entries';
import { getUnitHistory } from '../units/unit-history-queries';
import { hasOwnChange } from './device-branch';
import { listChangedUnits, type MergeStep } from './merge-step';

/** The task that the units of an entry join or leave. */
export interface TaskTransition {
  taskId: string;
  isAssignment: boolean;
  /** Null for an open task. */
  doneAt: Timestamp | null;
}

async function findPeriodAtEntry(
  { scope, occurredAt }: MergeStep,
  unit: Unit,
): Promise<StatusPeriod | undefined> {
  const { statusPeriods } = await getUnitHistory(scope.transaction, scope.deploymentId, unit.id);
  const timeMs = Date.parse(occurredAt);
  return statusPeriods.find(
    ({ start, end }) => Date.parse(start) <= timeMs && (!end || timeMs < Date.parse(end)),
  );
}

function buildCurrentValues(
  { scope: { now }, occurredAt }: MergeStep,
  unit: Unit,
  { status, rest_until }: UnitValues,
  transition: TaskTransition | undefined,
): UnitValues {
  if (!status) return { rest_until };
  if (transition?.isAssignment) return buildAssignmentValues(unit, transition.taskId, { occurredAt, now });
  return buildStatusValues(
    unit,
    status as PresentStatus,
    { occurredAt, now },
    {
      rest_until: rest_until ?? (transition ? unit.rest_until : null),
    },
  );
}

/** Null if the unit needs no change. A status that this device has since replaced enters only the unit's history. */
async function buildStatusUpdate(
  step: MergeStep,
  unit: Unit,
  loggedValues: UnitValues,
  transition: TaskTransition | undefined,
): Promise<UnitUpdate | 'conflict' | null> {
  const period = await findPeriodAtEntry(step, unit);
  if (!period) return 'conflict';
  // Only a rest period of a resting unit is logged without a status.
  const status = (loggedValues.status ?? 'resting') as PresentStatus;
  const task_id = transition?.isAssignment ? transition.taskId : null;
  const isRecorded = period.status === status && period.taskId === task_id;
  const { rest_until = unit.rest_until } = loggedValues;
  if (isRecorded && (period.end || rest_until === unit.rest_until)) return null;
  if (!isRecorded && !loggedValues.status) return 'conflict';
  const expectedTaskId = transition?.isAssignment ? null : transition?.taskId;
  if (!isRecorded && transition && period.taskId !== expectedTaskId) return 'conflict';
  const doneAt = task_id && transition?.doneAt;
  if (doneAt && (!period.end || Date.parse(period.end) > Date.parse(doneAt))) return 'conflict';
  if (period.end)
    return { unit, values: {}, insertedStatus: { status, status_since: step.occurredAt, task_id } };
  if (unit.rest_until && hasOwnChange(step.state.device, unit.id, ['rest_until'])) return 'conflict';
  const remark =
    !loggedValues.status && !loggedValues.rest_until && unitLogMessages[step.scope.language].restEnded;
  return {
    unit,
    values: buildCurrentValues(step, unit, loggedValues, transition),
    remark: remark || undefined,
  };
}

export async function listStatusUpdates(step: MergeStep, transition?: TaskTransition): Promise<UnitUpdate[]> {
  const updates: UnitUpdate[] = [];
  for (const { unit, loggedValues } of await listChangedUnits(step)) {
    const update = await buildStatusUpdate(step, unit, loggedValues, transition);
    if (update === 'conflict') step.reportConflict();
    else if (update) updates.push(update);
  }
  return updates;
}

export async function mergeStatusChange(step: MergeStep): Promise<void> {
  const eventType = step.entry.eventType as 'unit_status_changed' | 'unit_rest_changed';
  await appendUnitEntries(step.scope, eventType, await listStatusUpdates(step), step.occurredAt);
}
