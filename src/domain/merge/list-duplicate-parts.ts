import type { Unit } from '../entities/unit';
import { listUnitMatches } from '../identity/match-unit';
import { createUnitIndex } from '../identity/unit-match-index';
import { joinTextParts } from '../join-text-parts';
import { getUnitLabel } from '../units/unit-labels';
import { visitInTimeSlices } from '../visit-in-time-slices';
import type { MergeConflict } from './merge-review';
import { isBeforeEnd } from './pair-units';

/** A split-off unit is never combined, so it is listed if the other device checked in one that it may be. */
export async function listDuplicateParts(
  addedUnits: readonly Unit[],
  deviceOnlyUnits: readonly Unit[],
): Promise<MergeConflict[]> {
  if (![...addedUnits, ...deviceOnlyUnits].some((unit) => unit.split_from_unit_id)) return [];
  const conflicts: MergeConflict[] = [];
  const unitIndex = createUnitIndex<Unit>([], { matchesByDescription: true });
  await visitInTimeSlices(deviceOnlyUnits, async (unit) => unitIndex.addUnit(unit));
  await visitInTimeSlices(addedUnits, async (addedUnit) => {
    for (const { unit } of listUnitMatches(addedUnit, unitIndex)) {
      const parentIds = [unit, addedUnit].flatMap(({ split_from_unit_id }) => split_from_unit_id ?? []);
      const isOverlapping =
        isBeforeEnd(unit.checked_in_at, addedUnit.checked_out_at) &&
        isBeforeEnd(addedUnit.checked_in_at, unit.checked_out_at);
      if (parentIds.length !== 1 || parentIds[0] === unit.id || !isOverlapping) continue;
      const title = joinTextParts([unit, addedUnit].map(getUnitLabel));
      conflicts.push({ key: `${addedUnit.id} ${unit.id} part`, reason: 'parts_unclear', title });
    }
  });
  return conflicts;
}
