import type { UnitFields } from '../entities/unit';
import { getDurationMs, MINUTE_MS } from '../time/timestamp';

export function isUnitAvailable(unit: Pick<UnitFields, 'status' | 'rest_until'>, now: Date): boolean {
  return (
    unit.status === 'resting' && (unit.rest_until === null || Date.parse(unit.rest_until) <= now.getTime())
  );
}

export function isUnitOverdue(
  unit: Pick<UnitFields, 'deployed_since'>,
  now: Date,
  deployWarnMin: number,
): boolean {
  return unit.deployed_since !== null && getDurationMs(unit.deployed_since, now) >= deployWarnMin * MINUTE_MS;
}
