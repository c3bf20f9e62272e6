import { listEquivalentKeys } from '../../domain/check-in/callsign-designators';
import { listDuplicateKeys } from '../../domain/check-in/duplicate-keys';
import type { Unit } from '../../domain/entities/unit';
import { AppError } from '../../domain/errors/app-error';
import { formatStrength } from '../../domain/units/strength';
import { formatVehicles } from '../../domain/units/unit-labels';
import type { DatabaseReader } from '../database/schema';
import { getUnit } from '../units/get-unit';

/** Another present unit with one of the same plates, or with the same organization and callsign. */
export async function findDuplicateUnit(
  reader: DatabaseReader,
  unit: Pick<Unit, 'id' | 'deployment_id' | 'org_id' | 'callsign' | 'vehicles'>,
): Promise<Unit | null> {
  const keys = listDuplicateKeys(unit).flatMap(listEquivalentKeys);
  if (keys.length === 0) return null;
  const match = await reader
    .selectFrom('unit_keys')
    .select('unit_id')
    .where('deployment_id', '=', unit.deployment_id)
    .where('key', 'in', keys)
    .where('unit_id', '!=', unit.id)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('units')
          .select('id')
          .whereRef('id', '=', 'unit_keys.unit_id')
          .whereRef('units.deployment_id', '=', 'unit_keys.deployment_id'),
      ),
    )
    .limit(1)
    .executeTakeFirst();
  return match ? getUnit(reader, unit.deployment_id, match.unit_id) : null;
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
