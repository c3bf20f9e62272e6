// Follows "Facts" in docs/log-format.md, with no code of the application.

function listSurvivingFacts(changes) {
  const removedSeqs = new Set();
  for (const { seq, retracts = [] } of changes.toReversed())
    for (const retraction of removedSeqs.has(seq) ? [] : retracts)
      if (!retraction.attribute) removedSeqs.add(retraction.seq);
  const facts = new Map();
  for (const change of changes.filter(({ seq }) => !removedSeqs.has(seq))) {
    const { seq, field_values, facts: listedFacts = [], retracts = [] } = change;
    if ('unit_number' in field_values && !listedFacts.some(({ attribute }) => attribute === 'arrival'))
      facts.set(`${seq} arrival`, {
        ...field_values,
        seq,
        attribute: 'arrival',
        timeMs: Date.parse(field_values.checked_in_at),
      });
    for (const { attribute, valid_from, field_values: factValues, supersedes_seq } of listedFacts) {
      const values = { ...factValues, ...(valid_from && { timeMs: Date.parse(valid_from) }) };
      if (supersedes_seq) Object.assign(facts.get(`${supersedes_seq} ${attribute}`) ?? {}, values);
      else facts.set(`${seq} ${attribute}`, { ...values, seq, attribute });
    }
    for (const retraction of retracts) facts.delete(`${retraction.seq} ${retraction.attribute}`);
  }
  const compareAttributes = (first, second, attribute) =>
    (second.attribute === attribute) - (first.attribute === attribute);
  return [...facts.values()].sort(
    (first, second) =>
      compareAttributes(first, second, 'arrival') ||
      first.timeMs - second.timeMs ||
      first.seq - second.seq ||
      compareAttributes(first, second, 'release'),
  );
}

function applyStatusFact(state, { attribute, status, task_id, prev_status, ...fact }) {
  const setStatus = (nextStatus) => (nextStatus === state.status ? state : { status: nextStatus });
  if (attribute === 'arrival') return { status, task_id, prev_status };
  if (attribute === 'status') return setStatus(status);
  if (attribute === 'rest_period' && fact.rest_until) return setStatus('resting');
  if (attribute === 'assignment')
    return { status: 'deployed', task_id, prev_status: state.prev_status ?? state.status };
  if (attribute !== 'release' || !(status || [state.task_id, state.releasedTaskId].includes(task_id)))
    return state;
  const nextStatus = status ?? state.prev_status ?? state.status;
  const isBack = nextStatus === 'deployed' && (fact.is_back || fact.rest_period_min);
  return { status: isBack ? 'resting' : nextStatus, releasedTaskId: task_id };
}

/** `events` are a log's events with their `seq`. `nowMs` ends the stay of a present unit. */
export function readPeriods(events, unitId, nowMs) {
  const changes = events.flatMap(({ seq, changes: entryChanges }) =>
    entryChanges.filter(({ entity_id }) => entity_id === unitId).map((change) => ({ ...change, seq })),
  );
  const facts = listSurvivingFacts(changes);
  const { voided_at } = Object.assign({}, ...changes.map(({ field_values }) => field_values));
  if (voided_at || facts[0]?.attribute !== 'arrival') return [];
  const endMs = facts.find(({ attribute }) => attribute === 'departure')?.timeMs ?? nowMs;
  const clampTime = (timeMs = endMs) => Math.max(facts[0].timeMs, Math.min(timeMs, endMs));
  let [state, personCount] = [{}, 0];
  return facts.map((fact, index) => {
    state = applyStatusFact(state, fact);
    if ('crew' in fact) personCount = fact.leaders + fact.subleaders + fact.crew;
    return {
      status: state.status,
      personCount,
      durationMs: clampTime(facts[index + 1]?.timeMs) - clampTime(fact.timeMs),
    };
  });
}
