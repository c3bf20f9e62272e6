import type { ForceValues, PresentStatus, UnitFields } from '../entities/unit';
import { getLaterTimestamp, MINUTE_MS, toTimestamp, type Timestamp } from '../time/timestamp';
import { FORCE_FIELDS, pickFields, STATUS_FIELDS } from './arrival-fact';
import type { FactValues, UnitFact } from './unit-fact';

/** The result of applying a unit's facts up to some time. A departure does not change it. */
export interface UnitHistoryState
  extends ForceValues, Pick<UnitFields, (typeof STATUS_FIELDS)[number] | 'strength_since'> {
  status: PresentStatus;
  /** The task whose release started the current status. */
  endedTaskId: string | null;
}

export function createArrivalState({ valid_from, value }: UnitFact): UnitHistoryState {
  const status_since = value.status_since ?? valid_from;
  return {
    ...{ leaders: 0, subleaders: 0, crew: 0, vehicles: [], strength_since: valid_from },
    ...{ status: 'resting', prev_status: null, status_reason: null, rest_until: null },
    ...{ task_id: null, endedTaskId: null, reserved_task_id: null, relieved_at: null },
    ...pickFields(value, [...FORCE_FIELDS, ...STATUS_FIELDS]),
    status_since,
    deployed_since: value.status === 'deployed' ? (value.deployed_since ?? status_since) : null,
  };
}

/** Ends the assignment. A running deployment timer continues. */
function enterStatus(state: UnitHistoryState, status: PresentStatus, time: Timestamp): UnitHistoryState {
  const isDeployed = status === 'deployed';
  return {
    ...state,
    status,
    status_since: time,
    prev_status: null,
    task_id: null,
    endedTaskId: null,
    deployed_since: isDeployed ? (state.deployed_since ?? time) : null,
    relieved_at: isDeployed ? state.relieved_at : null,
  };
}

function applyStatus(state: UnitHistoryState, value: FactValues, time: Timestamp): UnitHistoryState {
  const { status = 'resting', status_reason = null, rest_until = null } = value;
  if (status === state.status && value.task_id !== null)
    return status_reason ? { ...state, status_reason } : state;
  return Object.assign(enterStatus(state, status, time), { status_reason, rest_until });
}

/** Keeps `rest_until`, so that an interrupted rest period resumes after the task. */
function applyAssignment(state: UnitHistoryState, value: FactValues, time: Timestamp): UnitHistoryState {
  const { task_id = null, rest_until = state.rest_until } = value;
  if (task_id === state.task_id) return state;
  return {
    ...enterStatus(state, 'deployed', time),
    ...{ task_id, rest_until, prev_status: state.prev_status ?? state.status, relieved_at: null },
    reserved_task_id: state.reserved_task_id === task_id ? null : state.reserved_task_id,
  };
}

/** A second release from the same task adds only its rest period or `is_back`. */
function applyRelease(state: UnitHistoryState, value: FactValues, time: Timestamp): UnitHistoryState {
  const { task_id = null, rest_period_min, is_back } = value;
  const startsPeriod = state.task_id === task_id || value.status !== undefined;
  if (!startsPeriod && state.endedTaskId !== task_id) return state;
  let { status = state.prev_status ?? state.status, rest_until = state.rest_until } = value;
  if (status === 'deployed' && (is_back || rest_period_min)) status = 'resting';
  if (status === 'resting' && rest_period_min) {
    const restEnd = toTimestamp(Date.parse(time) + rest_period_min * MINUTE_MS);
    rest_until = getLaterTimestamp(restEnd, rest_until ?? restEnd);
  }
  const nextState = startsPeriod || status !== state.status ? enterStatus(state, status, time) : state;
  return { ...nextState, ...pickFields(value, ['status_reason']), rest_until, endedTaskId: task_id };
}

/** The state after `fact`, which takes effect at `time`. */
export function applyFact(
  state: UnitHistoryState,
  { attribute, value }: Pick<UnitFact, 'attribute' | 'value'>,
  time: Timestamp,
): UnitHistoryState {
  switch (attribute) {
    case 'status':
      return applyStatus(state, value, time);
    case 'assignment':
      return applyAssignment(state, value, time);
    case 'release':
      return applyRelease(state, value, time);
    case 'rest_period': {
      // A unit that is already resting keeps its waiting time.
      const { rest_until = null } = value;
      return { ...(rest_until ? applyStatus(state, { status: 'resting' }, time) : state), rest_until };
    }
    case 'reservation':
      if (value.task_id && value.task_id === state.task_id) return state;
      return { ...state, reserved_task_id: value.task_id ?? null };
    case 'relief':
      return state.status === 'deployed' ? { ...state, relieved_at: time } : state;
    case 'crew_change':
      return { ...state, deployed_since: state.deployed_since && time, relieved_at: null, rest_until: null };
    case 'force':
      return { ...state, ...pickFields(value, FORCE_FIELDS), strength_since: time };
    default:
      return state;
  }
}
