import type { Unit } from '../../domain/entities/unit';
import { AppError } from '../../domain/errors/app-error';
import { formatStrength } from '../../domain/units/strength';
import { formatVehicles } from '../../domain/units/unit-labels';
import type { DatabaseReader } from '../database/schema';
import { findUnitMatches } from '../identity/find-unit-matches';

/** Another present unit with one of the same plates, or with the same organization and callsign. */
export async function findDuplicateUnit(
  reader: DatabaseReader,
  unit: Pick<Unit, 'id' | 'deployment_id' | 'org_id' | 'callsign' | 'vehicles'>,
): Promise<Unit | null> {
  const { present } = await findUnitMatches(reader, unit.deployment_id, unit);
  return present.find((match) => match.isDuplicate && match.unit.id !== unit.id)?.unit ?? null;
}

/** The parameters describe the existing unit for the duplicate dialog, without its contact or notes. */
export function createDuplicateError(existingUnit: Unit): AppError {
  return new AppError('duplicate_unit', `Duplicate of unit_number=${existingUnit.unit_number}`, {
    parameters: {
      unit_id: existingUnit.id,
      unit_number: existingUnit.unit_number,
      org_name: existingUnit.org_name,
      callsign: existingUnit.callsign ?? '',
      vehicles: formatVehicles(existingUnit.vehicles),
      strength: formatStrength(existingUnit),
      status: existingUnit.status,
      checked_in_at: existingUnit.checked_in_at,
    },
  });
}
