import { toCallsignKey } from '../../domain/check-in/callsign-key';
import type { Unit } from '../../domain/entities/unit';
import { toPlateKey } from '../../domain/identity/plate-identity';
import { findDuplicateUnit } from '../check-in/find-duplicate-unit';
import type { DatabaseReader } from '../database/schema';

/** Checks only the keys that `changedUnit` adds to the present units, so a confirmed duplicate is not reported again. */
export async function findNewDuplicate(
  reader: DatabaseReader,
  unit: Unit,
  changedUnit: Unit,
): Promise<Unit | null> {
  if (changedUnit.status === 'checked_out') return null;
  if (unit.status === 'checked_out') return findDuplicateUnit(reader, changedUnit);
  const plateKeys = new Set(unit.vehicles.map(({ plate }) => toPlateKey(plate)));
  const hasSameCallsign =
    unit.org_id === changedUnit.org_id &&
    toCallsignKey(unit.callsign ?? '') === toCallsignKey(changedUnit.callsign ?? '');
  const vehicles = changedUnit.vehicles.filter(({ plate }) => !plateKeys.has(toPlateKey(plate)));
  if (hasSameCallsign && vehicles.length === 0) return null;
  return findDuplicateUnit(reader, {
    ...changedUnit,
    vehicles,
    callsign: hasSameCallsign ? null : changedUnit.callsign,
  });
}
