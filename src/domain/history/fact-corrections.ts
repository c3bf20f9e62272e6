import { RANKS } from '../check-in/parse-strength';
import type { ForceValues, Strength, Vehicle } from '../entities/unit';
import { pickChangedValues } from '../log/logged-fields';
import type { Timestamp } from '../time/timestamp';
import { formatStrength, getStrengthTotal, subtractStrength, sumStrengths } from '../units/strength';
import { findTransition } from '../units/unit-history';
import { pickFields } from './arrival-fact';
import type { UnitDraft } from './history-draft';
import type { FactReference, UnitFact } from './unit-fact';
import {
  applyReplacements,
  findVehicleIndex,
  listReplacements,
  type VehicleReplacement,
} from './vehicle-replacements';

// A split only moves persons and vehicles, so the force before it is the sum of its two parts. One corrected part
// therefore corrects the check-in, while opposite corrections of both parts correct only the split.

/** A fact states the three ranks together, and the vehicles independently of them. */
type ForceField = 'crew' | 'vehicles';

/** Also moves the other side of a split or a join. */
export function correctFactTime(unit: UnitDraft, fact: UnitFact, valid_from: Timestamp): void {
  if (Date.parse(valid_from) === fact.timeMs) return;
  const counterpart = unit.findCounterpart(fact);
  unit.correctFact(fact, { valid_from });
  if (counterpart?.fact) counterpart.unit.correctFact(counterpart.fact, { valid_from });
}

/** The last fact that states `field`: before `laterFact`, or of all. */
export function findForceSource(
  { history }: UnitDraft,
  field: ForceField,
  laterFact?: FactReference,
): UnitFact | undefined {
  const transition = laterFact && findTransition(history, laterFact);
  const facts = transition ? history.facts.slice(0, history.facts.indexOf(transition.fact)) : history.facts;
  return facts.findLast(({ value }) => field in value);
}

/** An unchanged vehicle keeps its index in `previousVehicles`, and a corrected one takes the first free index. */
function restoreVehicleOrder(vehicles: readonly Vehicle[], previousVehicles: readonly Vehicle[]): Vehicle[] {
  const remainingVehicles = [...vehicles];
  const unchangedVehicles = previousVehicles.map((previousVehicle) => {
    const index = findVehicleIndex(remainingVehicles, previousVehicle);
    return index < 0 ? undefined : remainingVehicles.splice(index, 1)[0];
  });
  return unchangedVehicles
    .flatMap((vehicle) => vehicle ?? remainingVehicles.shift() ?? [])
    .concat(remainingVehicles);
}

/** Corrects each vehicle in the part that had it before the join. An added vehicle counts for the first of `sides`. */
function replaceVehiclesBeforeJoin(
  sides: readonly { unit: UnitDraft; fact: UnitFact }[],
  joinedVehicles: readonly Vehicle[],
): void {
  const sources = sides.map(({ unit, fact }) => ({ unit, source: findForceSource(unit, 'vehicles', fact) }));
  let replacements = listReplacements(
    sources.flatMap(({ source }) => source?.value.vehicles ?? []),
    joinedVehicles,
  );
  for (const { unit, source } of sources) {
    const { vehicles, applied, skipped } = applyReplacements(source?.value.vehicles ?? [], replacements);
    replacements = skipped;
    if (!source || applied.length === 0) continue;
    unit.correctFact(source, { field_values: { vehicles } });
    recalculateBeforeTransfer(unit, source, 'vehicles');
  }
}

/** If `fact` is one side of a split or a join, recalculates `field` before it, and so on towards the check-in. */
function recalculateBeforeTransfer(unit: UnitDraft, fact: UnitFact, field: ForceField): void {
  const counterpart = unit.findCounterpart(fact);
  if (!counterpart?.fact) return;
  if (fact.attribute === 'arrival')
    return recalculateBeforeTransfer(counterpart.unit, counterpart.fact, field);
  const { previousState, state } = findTransition(unit.history, fact) ?? {};
  const source = findForceSource(unit, field, fact);
  const isSplit = fact.value.transfer === 'split';
  if (!previousState || !state || !source) return;
  if (!isSplit && field === 'vehicles')
    return replaceVehiclesBeforeJoin(
      [
        { unit, fact },
        { unit: counterpart.unit, fact: counterpart.fact },
      ],
      state.vehicles,
    );

  const emptyForce = { ...sumStrengths([]), vehicles: [] };
  const part = findTransition(counterpart.unit.history, counterpart.fact)?.state ?? emptyForce;
  const strength = isSplit ? sumStrengths([state, part]) : subtractStrength(state, part);
  const field_values: Partial<ForceValues> =
    field === 'crew'
      ? strength
      : { vehicles: restoreVehicleOrder([...state.vehicles, ...part.vehicles], previousState.vehicles) };
  if (Object.keys(pickChangedValues(previousState, field_values)).length === 0) return;
  unit.correctFact(source, { field_values });
  recalculateBeforeTransfer(unit, source, field);
}

/** Adds `difference` to the strengths of `facts`. A split or a join always propagates it, also into the joined unit. */
function shiftStrengths(
  unit: UnitDraft,
  facts: readonly UnitFact[],
  difference: Strength,
  shouldShift: () => boolean,
): void {
  for (const fact of facts) {
    const target = fact.attribute === 'departure' ? unit.findCounterpart(fact) : undefined;
    if (target?.fact) {
      const targetFacts = target.unit.history.facts;
      return shiftStrengths(
        target.unit,
        targetFacts.slice(targetFacts.indexOf(target.fact)),
        difference,
        shouldShift,
      );
    }
    if (!('crew' in fact.value)) continue;
    if (!fact.value.transfer && !shouldShift()) return;
    unit.correctFact(fact, { field_values: sumStrengths([fact.value as Strength, difference]) });
  }
}

/** `shouldShift` is called if a later change states another strength, and returns whether that shifts by the same amount. */
export function correctStrength(
  unit: UnitDraft,
  reference: FactReference,
  strength: Strength,
  shouldShift: () => boolean,
): void {
  const { facts } = unit.history;
  const transition = findTransition(unit.history, reference);
  if (!transition || formatStrength(transition.state) === formatStrength(strength)) return;
  const { fact, state } = transition;
  unit.correctFact(fact, { field_values: pickFields(strength, RANKS) });
  shiftStrengths(unit, facts.slice(facts.indexOf(fact) + 1), subtractStrength(strength, state), shouldShift);
  recalculateBeforeTransfer(unit, fact, 'crew');
}

/** Applies `replacements` to the vehicles of `firstFact` and the facts after it, following each into a split-off or joined unit. */
function replaceLaterVehicles(
  unit: UnitDraft,
  firstFact: UnitFact | undefined,
  replacements: readonly VehicleReplacement[],
  shouldPropagate: () => boolean,
): void {
  const { facts } = unit.history;
  let remainingReplacements = replacements;
  for (const fact of firstFact ? facts.slice(facts.indexOf(firstFact)) : []) {
    const { transfer, vehicles: statedVehicles } = fact.value;
    const other = unit.findCounterpart(fact);
    if (fact.attribute === 'departure' && other)
      return replaceLaterVehicles(other.unit, other.fact, remainingReplacements, shouldPropagate);
    if (!statedVehicles) continue;
    // A later change that states an added vehicle has already recorded it.
    const candidates = remainingReplacements.filter(
      ({ oldVehicle, newVehicle }) =>
        transfer || oldVehicle || !newVehicle || findVehicleIndex(statedVehicles, newVehicle) < 0,
    );
    // A join may already have been corrected through the other part.
    const currentVehicles = findTransition(unit.history, fact)?.state.vehicles ?? statedVehicles;
    const { vehicles, applied, skipped } = applyReplacements(currentVehicles, candidates);
    if (other && transfer === 'split' && fact.attribute === 'force')
      replaceLaterVehicles(other.unit, other.fact, skipped, shouldPropagate);
    if (applied.length === 0 || (!transfer && !shouldPropagate())) return;
    unit.correctFact(fact, { field_values: { vehicles } });
    remainingReplacements = applied;
  }
}

/** `shouldPropagate` is called if a later change states vehicles too, and returns whether the correction applies to them. */
export function correctVehicles(
  unit: UnitDraft,
  reference: FactReference,
  vehicles: Vehicle[],
  shouldPropagate: () => boolean,
): void {
  const { fact, state } = findTransition(unit.history, reference) ?? {};
  const replacements = listReplacements(state?.vehicles ?? [], vehicles);
  if (!fact || replacements.length === 0) return;
  const { facts } = unit.history;
  replaceLaterVehicles(unit, facts[facts.indexOf(fact) + 1], replacements, shouldPropagate);
  unit.correctFact(fact, { field_values: { vehicles } });
  recalculateBeforeTransfer(unit, fact, 'vehicles');
}

/** A change that followed a retracted one was based on it. The callbacks return whether it is corrected too. */
export function correctAfterRetraction(
  unit: UnitDraft,
  shouldShift: () => boolean,
  shouldPropagate: () => boolean,
): void {
  const { transitions } = unit.storedHistory;
  const index = transitions.findIndex(
    ({ fact }) => fact.attribute === 'force' && !findTransition(unit.history, fact),
  );
  const { fact, previousState, state } = transitions[index] ?? {};
  if (!fact || !previousState || !state) return;
  const laterFacts = transitions
    .slice(index + 1)
    .flatMap((later) => findTransition(unit.history, later.fact)?.fact ?? []);
  const isRestated = (field: ForceField): boolean => {
    const nextFact = laterFacts.find(({ value }) => field in value);
    return field in fact.value && !!nextFact && !nextFact.value.transfer;
  };
  if (isRestated('vehicles'))
    replaceLaterVehicles(
      unit,
      laterFacts[0],
      listReplacements(state.vehicles, previousState.vehicles),
      shouldPropagate,
    );
  if (isRestated('crew') && formatStrength(previousState) !== formatStrength(state))
    shiftStrengths(unit, laterFacts, subtractStrength(previousState, state), shouldShift);
}

/** Replaces the current strength or vehicles, back to where they were stated. `values` has all three ranks or none. */
export function correctCurrentForce(unit: UnitDraft, values: Partial<ForceValues>): void {
  const strengthSource = 'crew' in values && findForceSource(unit, 'crew');
  if (strengthSource) correctStrength(unit, strengthSource, values as Strength, () => false);
  const vehicleSource = values.vehicles && findForceSource(unit, 'vehicles');
  if (!vehicleSource) return;
  unit.correctFact(vehicleSource, { field_values: { vehicles: values.vehicles } });
  recalculateBeforeTransfer(unit, vehicleSource, 'vehicles');
}

/**
 * For a split-off `unit` that the draft voids. If a correction has already returned its persons or vehicles to the
 * parent, the time before the split counts them twice until then.
 */
export function recalculateAfterVoiding(unit: UnitDraft): void {
  const { arrival } = unit.history;
  const parent = arrival && unit.findCounterpart(arrival);
  if (!parent?.fact) return;
  const [remainder, originalRemainder] = [parent.fact.value, parent.fact.originalValue] as [
    ForceValues,
    ForceValues,
  ];
  if (getStrengthTotal(remainder) > getStrengthTotal(originalRemainder))
    recalculateBeforeTransfer(parent.unit, parent.fact, 'crew');
  if (remainder.vehicles.length > originalRemainder.vehicles.length)
    recalculateBeforeTransfer(parent.unit, parent.fact, 'vehicles');
}
