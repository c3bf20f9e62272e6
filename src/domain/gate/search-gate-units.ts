import { listQueryAlternatives } from '../check-in/unit-suggestions';
import { matchesSearchTerms, toSearchText } from '../input/text';
import { memoizeByText } from '../memoize-by-text';
import { buildDescriptionSearchText, toFormationKey } from '../units/unit-index';
import { GATE_ACTIONS, getGateAction, getGateUnitLabel, type GateTarget } from './gate-actions';
import type { GateUnit } from './gate-roster';
import type { GateView } from './gate-view';

/** The units that the gate is waiting for. */
export const GATE_FILTERS = {
  expected: (unit: GateUnit) => unit.state === 'expected',
  reserved: (unit: GateUnit) => getGateAction(unit) === 'depart',
  deployed: (unit: GateUnit) => unit.state === 'deployed',
};
export type GateFilter = keyof typeof GATE_FILTERS;

const LABEL_COLLATOR = new Intl.Collator('de', { numeric: true });
const getFormationKey = memoizeByText(toFormationKey);
const toDestinationText = memoizeByText(toSearchText);
const searchTextsByUnit = new WeakMap<GateUnit, string>();

function getSearchText(unit: GateUnit): string {
  const text = searchTextsByUnit.get(unit) ?? buildDescriptionSearchText(unit);
  searchTextsByUnit.set(unit, text);
  return text;
}

function compareUnits(first: GateUnit, second: GateUnit): number {
  const getRank = (unit: GateUnit): number =>
    unit.state === 'checked_out' ? GATE_ACTIONS.length : GATE_ACTIONS.indexOf(getGateAction(unit));
  return (
    getRank(first) - getRank(second) ||
    (first.unit_number ?? 0) - (second.unit_number ?? 0) ||
    LABEL_COLLATOR.compare(getGateUnitLabel(first), getGateUnitLabel(second))
  );
}

/** By number, callsign, plate, capability, organization, home station, formation or destination. A blank query matches all. */
export function searchGateUnits(view: GateView, query: string, filter: GateFilter | null = null): GateUnit[] {
  const units = filter ? view.units.filter(GATE_FILTERS[filter]) : [...view.units];
  if (!query.trim()) return units.sort(compareUnits);
  const [, numberSign, digits] = /^(#?)\s*(\d+)$/.exec(query.trim()) ?? [];
  const numberedUnits = units.filter(({ unit_number }) => unit_number === Number(digits));
  const alternatives = numberSign ? [] : listQueryAlternatives(query);
  const matchingUnits = units.filter((unit) => {
    const text = `${getSearchText(unit)}\n${toDestinationText(view.findTask(unit)?.destination ?? '')}`;
    return alternatives.some((terms) => matchesSearchTerms(text, terms));
  });
  return [...new Set([...numberedUnits, ...matchingUnits.sort(compareUnits)])];
}

/** Each of `units`, followed by their formations. A formation that was found whole and has the first unit's action leads. */
export function listGateTargets(view: GateView, units: readonly GateUnit[]): GateTarget[] {
  const formationsByKey = new Map<string, GateTarget>();
  for (const unit of view.units) {
    if (!unit.formation) continue;
    const key = [
      getFormationKey(unit.formation),
      getGateAction(unit),
      unit.state === 'expected',
      view.findTask(unit)?.id,
    ].join();
    const target = formationsByKey.get(key);
    if (target) target.units.push(unit);
    else formationsByKey.set(key, { formation: unit.formation, units: [unit] });
  }
  const foundUnits = new Set(units);
  const formations = [...formationsByKey.values()].filter(
    (target) =>
      target.units.length > 1 &&
      target.units.some((unit) => foundUnits.has(unit)) &&
      target.units[0].state !== 'checked_out',
  );
  // The order of `view.units` is arbitrary, and must not decide the spelling.
  for (const target of formations)
    target.formation = target.units.sort(compareUnits)[0].formation ?? target.formation;
  const firstAction = units[0] && getGateAction(units[0]);
  const isLeading = (target: GateTarget): boolean =>
    getGateAction(target.units[0]) === firstAction && target.units.every((unit) => foundUnits.has(unit));
  return [
    ...formations.filter(isLeading),
    ...units.map((unit): GateTarget => ({ units: [unit] })),
    ...formations.filter((target) => !isLeading(target)),
  ];
}
