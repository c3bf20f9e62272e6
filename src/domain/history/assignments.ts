import type { Transition, UnitHistory } from '../units/unit-history';

/** One uninterrupted time of a unit on a task. */
export interface Assignment {
  taskId: string;
  start: Transition;
  /** Null while the unit is on the task. */
  end: Transition | null;
}

export function listAssignments({ transitions }: UnitHistory): Assignment[] {
  const assignments: Assignment[] = [];
  let currentAssignment: Assignment | undefined;
  for (const transition of transitions) {
    if (transition.isAfterDeparture) break;
    const taskId = transition.fact.attribute === 'departure' ? null : transition.state.task_id;
    if (taskId === (currentAssignment?.taskId ?? null)) continue;
    if (currentAssignment) currentAssignment.end = transition;
    currentAssignment = taskId ? { taskId, start: transition, end: null } : undefined;
    if (currentAssignment) assignments.push(currentAssignment);
  }
  return assignments;
}

/** Has each task that the unit was ever on. True if it still is, or was when the task ended. */
export function getTaskMemberships(history: UnitHistory): Map<string, boolean> {
  return new Map(
    listAssignments(history).map(({ taskId, end }) => [taskId, !end || !!end.fact.value.is_task_end]),
  );
}
