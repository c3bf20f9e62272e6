import { hasImplicitArrival, toArrivalFact } from './arrival-fact';
import { translateLegacyChanges } from './legacy-changes';
import { listSurvivingChanges, type LoggedChange } from './logged-change';
import { toFactKey, type LoggedFact, type UnitFact } from './unit-fact';

function addFact(factByKey: Map<string, UnitFact>, seq: number, loggedFact: LoggedFact): void {
  const { attribute, valid_from, field_values: value = {}, supersedes_seq } = loggedFact;
  const time = valid_from && { valid_from, timeMs: Date.parse(valid_from) };
  const key = toFactKey({ seq: supersedes_seq ?? seq, attribute });
  const original = factByKey.get(key);
  if (original) {
    Object.assign(original, time, { value: { ...original.value, ...value } });
    if (original.correctionSeqs.at(-1) !== seq) original.correctionSeqs.push(seq);
  } else if (time && supersedes_seq === undefined) {
    factByKey.set(key, {
      seq,
      attribute,
      valid_from: time.valid_from,
      timeMs: time.timeMs,
      value,
      originalValue: value,
      correctionSeqs: [],
    });
  }
}

function compareFacts(first: UnitFact, second: UnitFact): number {
  return (
    Number(second.attribute === 'arrival') - Number(first.attribute === 'arrival') ||
    first.timeMs - second.timeMs ||
    first.seq - second.seq ||
    Number(second.attribute === 'release') - Number(first.attribute === 'release')
  );
}

/**
 * The surviving facts of one unit, from its `changes` in `seq` order: the arrival, then the others by `valid_from` and
 * `seq`. Retracting a fact also voids its corrections.
 */
export function decodeUnitFacts(changes: readonly LoggedChange[]): UnitFact[] {
  const factByKey = new Map<string, UnitFact>();
  for (const { seq, field_values, facts, retracts } of listSurvivingChanges(
    translateLegacyChanges(changes),
  )) {
    if (hasImplicitArrival({ field_values, facts })) addFact(factByKey, seq, toArrivalFact(field_values));
    facts?.forEach((fact) => addFact(factByKey, seq, fact));
    retracts?.forEach((retraction) => factByKey.delete(toFactKey(retraction)));
  }
  return [...factByKey.values()].sort(compareFacts);
}
