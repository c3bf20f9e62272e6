import { listUnitMatches, type UnitMatch } from '../identity/match-unit';
import type { UnitRecord } from '../identity/unit-identity';
import { createUnitIndex } from '../identity/unit-match-index';
import type { GateUnit } from './gate-roster';

export type UnitMatcher = (candidate: UnitRecord, units: readonly GateUnit[]) => UnitMatch<GateUnit>[];

/** `listUnitMatches` that indexes only the units that have changed since its previous call. */
export function createUnitMatcher(): UnitMatcher {
  const unitIndex = createUnitIndex<GateUnit>();
  let indexedUnits = new Set<GateUnit>();
  return (candidate, units) => {
    const currentUnits = new Set(units);
    for (const unit of indexedUnits) if (!currentUnits.has(unit)) unitIndex.removeUnit(unit);
    for (const unit of currentUnits) if (!indexedUnits.has(unit)) unitIndex.addUnit(unit);
    indexedUnits = currentUnits;
    return listUnitMatches(candidate, unitIndex);
  };
}
