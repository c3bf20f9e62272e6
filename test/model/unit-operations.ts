import { listCorrectableFields } from '../../src/domain/units/unit-timeline';
import { START_TIME } from '../support/test-context';

export function toModelTimestamp(minute) {
  return new Date(Date.parse(START_TIME) + minute * 60_000).toISOString();
}

export const toStrength = (crew) => ({ leaders: 0, subleaders: 0, crew });

async function buildFactCorrection({ scenario, unit_id, crew, status, minute }) {
  const fact = (await scenario.getUnitHistory(unit_id)).facts.at(-1) ?? {
    seq: 0,
    attribute: 'status',
    value: {},
  };
  const fields = listCorrectableFields(fact).filter((field) => field !== 'vehicles');
  const field = fields[crew % fields.length];
  const values = { valid_from: toModelTimestamp(minute), status, strength: toStrength(crew) };
  return { facts: [{ unit_id, seq: fact.seq, attribute: fact.attribute }], [field]: values[field] };
}

/** By command name, builds the input of a step. The runner adds `unit_id`, `unit_ids`, `task_id` and `occurred_at`. */
export const INPUT_BUILDERS = {
  checkInUnit: ({ crew }) => ({ org: 'THW', ...toStrength(crew + 10) }),
  changeUnitStatus: ({ status }) => ({ status }),
  setRestPeriod: ({ restMinutes, now }) => ({ rest_until: restMinutes && toModelTimestamp(now + 600) }),
  changeCrew: ({ crew }) => ({ strength: toStrength(crew) }),
  checkOutUnits: () => ({}),
  voidUnit: () => ({}),
  updateUnit: ({ crew }) => ({ ...toStrength(crew), parking_area: `P${crew}`, mode: 'change' }),
  splitUnit: () => toStrength(2),
  joinUnits: ({ state }) => ({ unit_ids: state.lastSplitIds }),
  correctFacts: buildFactCorrection,
  correctStatusStarts: ({ minute }) => ({ status_since: toModelTimestamp(minute) }),
  createTask: () => ({ title: 'Task' }),
  updateTask: ({ crew }) => ({ title: `Task ${crew}` }),
  assignUnits: () => ({}),
  releaseUnits: ({ unit_id, restMinutes }) => ({
    unit_ids: [unit_id],
    rest_period_min: restMinutes,
    is_back: true,
  }),
  relieveUnit: ({ state }) => ({ relief_unit_ids: state.unitIds.slice(0, 1) }),
  reserveUnits: ({ state }) => ({ task_id: state.taskIds.at(-1) }),
  cancelReservations: () => ({}),
  dispatchUnits: ({ unit }) => ({ unit_ids: [unit.id], task_id: unit.reserved_task_id }),
  completeTask: ({ restMinutes }) => ({ rest_period_min: restMinutes, is_back: false }),
  cancelTask: () => ({}),
  reopenTask: ({ state }) => ({ task_id: state.taskIds[0] }),
  correctTaskTimes: ({ minute }) => ({ created_at: toModelTimestamp(minute) }),
};
