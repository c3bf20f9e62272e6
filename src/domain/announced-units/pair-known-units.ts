import { listUnitMatches, matchUnit } from '../identity/match-unit';
import type { UnitRecord } from '../identity/unit-identity';
import { createUnitIndex, type UnitIndex } from '../identity/unit-match-index';
import type { TimeSlicer } from '../progress';
import { toAnnouncement } from './announced-details';
import { KNOWN_STATES, type KnownUnit, type ListedUnit } from './import-plan';

type ListId = KnownUnit['list_id'];
type KnownUnitByRow = Map<ListedUnit, KnownUnit>;

interface Pairing {
  /** One to one. */
  pairs: KnownUnitByRow;
  /** The earlier lists of which this one is a version, the most similar first. */
  earlierListIds: ListId[];
  /** Holds at least every known unit that is not in `pairs`. */
  knownIndex: UnitIndex<KnownUnit>;
}

export function serializeRecord(record: UnitRecord): string {
  return JSON.stringify(Object.values(toAnnouncement(record)));
}

function compareStates(first: KnownUnit, second: KnownUnit): number {
  return KNOWN_STATES.indexOf(first.state) - KNOWN_STATES.indexOf(second.state);
}

function countByListId(units: Iterable<KnownUnit>): Map<ListId, number> {
  const counts = new Map<ListId, number>();
  for (const { list_id } of units)
    if (list_id !== undefined) counts.set(list_id, (counts.get(list_id) ?? 0) + 1);
  return counts;
}

/** Two lists are versions of one if they share at least half of the shorter one's units. */
function findEarlierListIds(
  pairs: KnownUnitByRow,
  rowCount: number,
  knownUnits: readonly KnownUnit[],
): ListId[] {
  const sizeByListId = countByListId(knownUnits);
  return [...countByListId(pairs.values())]
    .filter(([listId, pairCount]) => 2 * pairCount >= Math.min(rowCount, sizeByListId.get(listId) ?? 0))
    .sort((first, second) => second[1] - first[1])
    .map(([listId]) => listId);
}

/**
 * Pairs the rows that need no question: first those equal to a known unit in every value, then each `match`. Without a
 * callsign or plate, equal values identify a unit only within the versions of one list.
 */
export async function pairKnownUnits(
  rows: readonly ListedUnit[],
  knownUnits: readonly KnownUnit[],
  slicer: TimeSlicer,
): Promise<Pairing> {
  const pairs: KnownUnitByRow = new Map();
  const pairedIds = new Set<string>();
  function addPair(row: ListedUnit, candidates: readonly KnownUnit[] = []): void {
    const unit = candidates.find(({ id }) => !pairedIds.has(id));
    if (!unit) return;
    pairs.set(row, unit);
    pairedIds.add(unit.id);
  }

  const knownIndex = createUnitIndex<KnownUnit>([], { matchesByDescription: true });
  const unitsByJson = new Map<string, KnownUnit[]>();
  for (const unit of [...knownUnits].sort(compareStates)) {
    const json = serializeRecord(unit);
    if (!unitsByJson.get(json)?.push(unit)) unitsByJson.set(json, [unit]);
    knownIndex.addUnit(unit);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  const listEqualUnits = (row: ListedUnit): KnownUnit[] => unitsByJson.get(serializeRecord(row)) ?? [];
  const candidateSources = [
    (row: ListedUnit) =>
      listEqualUnits(row).filter(({ state }) => state === 'expected' || state === 'present'),
    (row: ListedUnit) =>
      listUnitMatches(row, knownIndex)
        .flatMap(({ verdict, unit }) => (verdict === 'match' ? unit : []))
        .sort(compareStates),
    listEqualUnits,
  ];
  for (const listCandidates of knownUnits.length > 0 ? candidateSources : []) {
    for (const row of rows) {
      if (!pairs.has(row)) addPair(row, listCandidates(row));
      if (slicer.isExpired()) await slicer.yieldToEventLoop();
    }
  }

  const earlierListIds = findEarlierListIds(pairs, rows.length, knownUnits);
  for (const [row, unit] of pairs) {
    if (!earlierListIds.includes(unit.list_id) && matchUnit(row, [unit]).verdict !== 'match')
      pairs.delete(row);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return { pairs, earlierListIds, knownIndex };
}
