import type { Unit, UnitFields } from '../../domain/entities/unit';
import { listUnitMatches } from '../../domain/identity/match-unit';
import type { DatabaseReader } from '../database/schema';
import { findUnits } from '../units/get-unit';
import { listChanges } from './branch-entry';
import { hasOverlappingStay } from './match-retyped-entities';
import { toDeviceId, type MergeState } from './merge-state';

/**
 * A unit can leave and return in the file, while this device used or checked out its first stay afterwards. The return
 * is linked to that stay, since a second one would overlap it, and the departure in between becomes a conflict.
 */
export async function linkReturnedUnits(
  reader: DatabaseReader,
  deploymentId: string,
  state: MergeState,
): Promise<void> {
  const { file, device, deviceIdByFileId } = state;
  const departedIds = [...file.valuesById]
    .flatMap(([fileId, { checked_out_at, voided_at }]) =>
      checked_out_at || voided_at ? toDeviceId(state, fileId) : [],
    )
    .filter((id) => device.ownFieldsById.has(id));
  const units = (await findUnits(reader, deploymentId, departedIds)).filter(({ voided_at }) => !voided_at);
  const departureMsByUnit = new Map<Unit, number>();

  function linkReturn(fileId: string, fileUnit: UnitFields): void {
    const previousId = toDeviceId(state, fileUnit.previous_unit_id ?? '');
    for (const [unit, departureMs] of departureMsByUnit) {
      const lastSeenMs = Math.max(
        device.lastSeenMsById.get(unit.id) ?? 0,
        unit.checked_out_at ? Date.parse(fileUnit.checked_in_at) : 0,
      );
      if (lastSeenMs <= departureMs || !hasOverlappingStay(unit, fileUnit)) continue;
      if (unit.id !== previousId && !listUnitMatches(fileUnit, [unit])[0]?.isDuplicate) continue;
      deviceIdByFileId.set(fileId, unit.id);
      state.retypedIds.add(fileId);
      device.lastSeenMsById.set(unit.id, lastSeenMs);
      // A correction of the return's time must not move the first arrival.
      device.ownFieldsById.get(unit.id)?.add('checked_in_at');
      departureMsByUnit.delete(unit);
      return;
    }
  }

  for (const entry of file.entries.filter(({ seq }) => !file.inertSeqs.has(seq))) {
    for (const { entity_id, field_values } of listChanges(entry, 'unit')) {
      const deviceId = toDeviceId(state, entity_id);
      const unit = units.find(({ id }) => id === deviceId);
      if (unit && field_values.checked_out_at)
        departureMsByUnit.set(unit, Date.parse(field_values.checked_out_at));
      if (unit && field_values.voided_at) departureMsByUnit.set(unit, 0);
      const fileUnit = file.valuesById.get(entity_id) as UnitFields;
      if (entry.eventType === 'unit_checked_in' && !fileUnit.voided_at && !deviceIdByFileId.has(entity_id))
        linkReturn(entity_id, fileUnit);
    }
  }
}
