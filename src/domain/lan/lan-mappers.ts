import type { Strength, Unit } from '../entities/unit';
import type { ForceCount } from '../units/force-summary';
import { getStrengthTotal } from '../units/strength';
import { isUnitAvailable, isUnitOverdue } from '../units/unit-state';
import type { LanForceCount, LanStrength, LanUnit } from './lan-api';

function toLanStrength({ leaders, subleaders, crew }: Strength): LanStrength {
  return { leaders, subleaders, crew, total: getStrengthTotal({ leaders, subleaders, crew }) };
}

export function toLanForceCount(forceCount: ForceCount): LanForceCount {
  return {
    strength: toLanStrength(forceCount.strength),
    unit_count: forceCount.unitCount,
    vehicle_count: forceCount.vehicleCount,
    trailer_count: forceCount.trailerCount,
  };
}

/** Lists each field explicitly, so that a new unit field never reaches the network by default. */
export function toLanUnit(unit: Unit, now: Date, deployWarnMin: number): LanUnit {
  return {
    id: unit.id,
    unit_number: unit.unit_number,
    callsign: unit.callsign,
    org_name: unit.org_name,
    org_abbreviation: unit.org_abbreviation,
    org_color: unit.org_color,
    vehicles: unit.vehicles,
    strength: toLanStrength(unit),
    status: unit.status,
    status_since: unit.status_since,
    deployed_since: unit.deployed_since,
    rest_until: unit.rest_until,
    checked_in_at: unit.checked_in_at,
    is_available: isUnitAvailable(unit, now),
    is_overdue: isUnitOverdue(unit, now, deployWarnMin),
  };
}
