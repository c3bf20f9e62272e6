import { findTransition, startsStatusPeriod, type UnitHistory } from '../units/unit-history';
import { applyFact } from './apply-fact';
import type { FactReference, UnitFact } from './unit-fact';

/** The later facts that state the same departure or status change again, as when the gate and the leader both enter it. */
export function listRepeatedFacts(history: UnitHistory, reference: FactReference): UnitFact[] {
  const transition = findTransition(history, reference);
  if (!transition?.previousState) return [];
  const { previousState, state } = transition;
  const laterTransitions = history.transitions.slice(history.transitions.indexOf(transition) + 1);
  const laterFacts = laterTransitions.map(({ fact }) => fact);
  if (reference.attribute === 'departure')
    return laterFacts.filter(({ attribute }) => attribute === 'departure');
  if (!startsStatusPeriod(transition)) return [];
  const endIndex = laterTransitions.findIndex(startsStatusPeriod);
  return laterFacts.slice(0, endIndex < 0 ? undefined : endIndex).filter((fact) => {
    const { status, task_id } = applyFact(previousState, fact, fact.valid_from);
    return status === state.status && task_id === state.task_id;
  });
}
