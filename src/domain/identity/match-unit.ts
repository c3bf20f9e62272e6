import { compareCallsigns } from './callsign-identity';
import { compareRecords, type RecordComparison } from './compare-records';
import { hasSimilarDescription } from './description-similarity';
import { comparePlates, countSharedPlates } from './plate-identity';
import {
  compareNames,
  compareOrganizations,
  parseUnitIdentity,
  type UnitIdentity,
  type UnitRecord,
} from './unit-identity';
import { createUnitIndex, type UnitIndex } from './unit-match-index';

export interface UnitMatch<Unit extends UnitRecord> extends RecordComparison {
  verdict: 'match' | 'possible_match';
  unit: Unit;
  /** The same plate, or the same organization and callsign, in any spelling. */
  isDuplicate: boolean;
}

type MatchResult<Unit extends UnitRecord> = UnitMatch<Unit> | { verdict: 'non_match'; unit?: undefined };
type KnownUnits<Unit extends UnitRecord> = readonly Unit[] | UnitIndex<Unit>;
type Classification = Pick<UnitMatch<UnitRecord>, 'verdict' | 'isDuplicate'>;

/** "Florian Sinzig 1/44" exists once, while every station can have a "1/44" or a "Kipper 1". */
function hasUniqueCallsign({ callsign }: UnitIdentity): boolean {
  return Boolean(callsign?.prefix && callsign.names[0]);
}

/** Null for a `non_match`. */
function classifyPair(
  first: UnitIdentity,
  second: UnitIdentity,
  matchesByDescription: boolean,
): Classification | null {
  const plates = comparePlates(first.plates, second.plates);
  const callsigns = compareCallsigns(first.callsign, second.callsign);
  if (plates === 'unknown' && callsigns === 'unknown') {
    const isDescriptionSimilar = matchesByDescription && hasSimilarDescription(first.record, second.record);
    return isDescriptionSimilar ? { verdict: 'possible_match', isDuplicate: false } : null;
  }
  const hasOtherOrganization = compareOrganizations(first.record, second.record) === 'different';
  const hasOtherStation =
    !(hasUniqueCallsign(first) && hasUniqueCallsign(second)) &&
    compareNames(first.record.home_station, second.record.home_station) === 'different';
  const hasSameCallsign = callsigns === 'equal' && !hasOtherOrganization;
  const isDuplicate = hasSameCallsign || countSharedPlates(first.plates, second.plates) > 0;

  const isMatch =
    plates === 'equal'
      ? callsigns === 'equal' || callsigns === 'unknown'
      : plates === 'unknown' && hasSameCallsign && !hasOtherStation;
  if (isMatch) return { verdict: 'match', isDuplicate };
  const isPossibleMatch =
    plates === 'equal' ||
    plates === 'similar' ||
    callsigns === 'equal' ||
    (callsigns === 'similar' && plates === 'unknown' && !hasOtherStation);
  return isPossibleMatch ? { verdict: 'possible_match', isDuplicate } : null;
}

function compareMatchQuality(first: UnitMatch<UnitRecord>, second: UnitMatch<UnitRecord>): number {
  return (
    Number(second.verdict === 'match') - Number(first.verdict === 'match') ||
    Number(second.isDuplicate) - Number(first.isDuplicate) ||
    second.agreeingFields.length - first.agreeingFields.length ||
    first.differingFields.length - second.differingFields.length
  );
}

/** Every known unit that is or may be `candidate`, the best first. */
export function listUnitMatches<Unit extends UnitRecord>(
  candidate: UnitRecord,
  knownUnits: KnownUnits<Unit>,
): UnitMatch<Unit>[] {
  const unitIndex = 'listIdentities' in knownUnits ? knownUnits : createUnitIndex(knownUnits);
  const identity = parseUnitIdentity(candidate);
  return unitIndex
    .listIdentities(identity)
    .flatMap((knownIdentity) => {
      const classification = classifyPair(knownIdentity, identity, unitIndex.matchesByDescription);
      const unit = knownIdentity.record;
      return classification ? { ...classification, ...compareRecords(unit, candidate), unit } : [];
    })
    .sort(compareMatchQuality);
}

/** The one rule for whether two records are one unit. For many candidates, pass an index from `createUnitIndex`. */
export function matchUnit<Unit extends UnitRecord>(
  candidate: UnitRecord,
  knownUnits: KnownUnits<Unit>,
): MatchResult<Unit> {
  return listUnitMatches(candidate, knownUnits)[0] ?? { verdict: 'non_match' };
}
