import { listDescriptionIndexKeys, listDescriptionQueryKeys } from './description-similarity';
import {
  listIndexKeys,
  listQueryKeys,
  parseUnitIdentity,
  type UnitIdentity,
  type UnitRecord,
} from './unit-identity';

/** Bounds the work for one candidate, since hundreds of units can share a vehicle type or a head count. */
const MAX_SIMILAR_UNITS_PER_KEY = 20;

interface UnitIndexOptions {
  /** Also returns units that have no plate or callsign to compare but a similar description. For an import or a merge. */
  matchesByDescription?: boolean;
}

export interface UnitIndex<Unit extends UnitRecord> extends Required<UnitIndexOptions> {
  addUnit(unit: Unit): void;
  /** For matching one to one: a removed unit is not returned again. */
  removeUnit(unit: Unit): void;
  /** The units that share a key with `candidate`. `matchUnit` decides about them. */
  listIdentities(candidate: UnitIdentity): UnitIdentity<Unit>[];
}

export function createUnitIndex<Unit extends UnitRecord>(
  units: readonly Unit[] = [],
  { matchesByDescription = false }: UnitIndexOptions = {},
): UnitIndex<Unit> {
  const bucketsByKey = new Map<string, Map<Unit, UnitIdentity<Unit>>>();

  function listStoredKeys(identity: UnitIdentity): string[] {
    return [...listIndexKeys(identity), ...(matchesByDescription ? listDescriptionIndexKeys(identity) : [])];
  }

  function readBucket(key: string, limit = Infinity): UnitIdentity<Unit>[] {
    const identities: UnitIdentity<Unit>[] = [];
    for (const identity of bucketsByKey.get(key)?.values() ?? []) {
      if (identities.push(identity) === limit) break;
    }
    return identities;
  }

  function addUnit(unit: Unit): void {
    const identity = parseUnitIdentity(unit);
    for (const key of listStoredKeys(identity))
      bucketsByKey.set(key, (bucketsByKey.get(key) ?? new Map()).set(unit, identity));
  }

  units.forEach(addUnit);
  return {
    matchesByDescription,
    addUnit,
    removeUnit(unit) {
      for (const key of listStoredKeys(parseUnitIdentity(unit))) bucketsByKey.get(key)?.delete(unit);
    },
    listIdentities(candidate) {
      const descriptionKeys = matchesByDescription ? listDescriptionQueryKeys(candidate) : [];
      return [
        ...new Set([
          ...listQueryKeys(candidate).flatMap((key) => readBucket(key)),
          ...descriptionKeys.flatMap((key) => readBucket(key, MAX_SIMILAR_UNITS_PER_KEY)),
        ]),
      ];
    },
  };
}
