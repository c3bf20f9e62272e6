import type { PresentStatus, Strength } from '../entities/unit';
import type { Organization } from '../organizations/organization';
import { sumStrengths } from './strength';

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
  /** Resting, with no rest period running. */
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
