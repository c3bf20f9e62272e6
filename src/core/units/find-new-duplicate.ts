import type { Unit } from '../../domain/entities/unit';
import { matchUnit } from '../../domain/identity/match-unit';
import { findDuplicateUnit } from '../check-in/find-duplicate-unit';
import type { DatabaseReader } from '../database/schema';
import { findUnitMatches } from '../identity/find-unit-matches';

/** Another present unit that `changedUnit` is or may be. One that `unit` matched as closely is not reported again. */
export async function findNewDuplicate(
  reader: DatabaseReader,
  unit: Unit,
  changedUnit: Unit,
): Promise<Unit | null> {
  if (changedUnit.status === 'checked_out') return null;
  if (unit.status === 'checked_out') return findDuplicateUnit(reader, changedUnit);
  const { present } = await findUnitMatches(reader, unit.deployment_id, changedUnit);
  const newMatch = present.find(({ unit: otherUnit, isDuplicate }) => {
    if (otherUnit.id === unit.id) return false;
    const oldMatch = matchUnit(unit, [otherUnit]);
    return oldMatch.verdict === 'non_match' || (isDuplicate && !oldMatch.isDuplicate);
  });
  return newMatch?.unit ?? null;
}
