import type { PresentStatus, Strength, UnitFields } from '../entities/unit';
import type { Organization } from '../organizations/organization';
import { subtractStrength, sumStrengths } from './strength';
import type { PresentState } from './unit-state';

export interface ForceCount {
  strength: Strength;
  unitCount: number;
  /** Without trailers. */
  vehicleCount: number;
  trailerCount: number;
}

/** The units that are present. */
export interface ForceSummary {
  total: ForceCount;
  byStatus: Record<PresentStatus, ForceCount>;
  byState: Record<PresentState, ForceCount>;
  /** Resting, neither reserved nor in a rest period. */
  available: ForceCount;
  /** Strongest first. */
  organizations: (Organization & ForceCount)[];
}

export function sumForceCounts(counts: readonly ForceCount[]): ForceCount {
  return {
    strength: sumStrengths(counts.map(({ strength }) => strength)),
    unitCount: counts.reduce((sum, { unitCount }) => sum + unitCount, 0),
    vehicleCount: counts.reduce((sum, { vehicleCount }) => sum + vehicleCount, 0),
    trailerCount: counts.reduce((sum, { trailerCount }) => sum + trailerCount, 0),
  };
}

export function countForce(units: readonly Pick<UnitFields, keyof Strength | 'vehicles'>[]): ForceCount {
  const vehicles = units.flatMap((unit) => unit.vehicles);
  const trailerCount = vehicles.filter(({ is_trailer }) => is_trailer).length;
  return {
    strength: sumStrengths(units),
    unitCount: units.length,
    vehicleCount: vehicles.length - trailerCount,
    trailerCount,
  };
}

export function subtractForceCount(total: ForceCount, part: ForceCount): ForceCount {
  return {
    strength: subtractStrength(total.strength, part.strength),
    unitCount: total.unitCount - part.unitCount,
    vehicleCount: total.vehicleCount - part.vehicleCount,
    trailerCount: total.trailerCount - part.trailerCount,
  };
}
