import type { Unit } from '../entities/unit';
import { FORCE_FIELDS, pickFields } from '../history/arrival-fact';
import { decodeUnitFacts } from '../history/decode-unit-facts';
import { listUnitMatches, type UnitMatch } from '../identity/match-unit';
import { createUnitIndex, type UnitIndex } from '../identity/unit-match-index';
import { createTimeSlicer } from '../progress';
import type { Timestamp } from '../time/timestamp';
import type { MergeAnswers, UnitPair } from './merge-review';
import { getFileEntity, type MergeState } from './merge-state';

interface PairMatch extends UnitMatch<Unit> {
  fileUnit: Unit;
}

export function isBeforeEnd(start: Timestamp, end: Timestamp | null | undefined): boolean {
  return !end || Date.parse(start) < Date.parse(end);
}

/** Lower for better evidence. */
function getMatchRank({ verdict, isDuplicate, differingFields }: PairMatch): number {
  return 4 * Number(verdict !== 'match') + 2 * Number(!isDuplicate) + Number(differingFields.length > 0);
}

/** A duplicate can have the unit's arrival values, although the file has since split off the vehicle that identifies it. */
function listPairMatches(state: MergeState, finalUnit: Unit, unitIndex: UnitIndex<Unit>): PairMatch[] {
  const listMatches = (fileUnit: Unit): PairMatch[] =>
    listUnitMatches(fileUnit, unitIndex)
      .filter(
        ({ unit }) =>
          isBeforeEnd(unit.checked_in_at, fileUnit.checked_out_at) &&
          isBeforeEnd(fileUnit.checked_in_at, unit.checked_out_at),
      )
      .map((match) => ({ ...match, fileUnit }));
  const [arrival, ...facts] = decodeUnitFacts(getFileEntity(state, finalUnit.id).changes);
  const matches = listMatches(finalUnit);
  if (!arrival || !facts.some(({ value }) => value.vehicles) || matches.some((match) => match.isDuplicate))
    return matches;
  return [...matches, ...listMatches({ ...finalUnit, ...pickFields(arrival.value, FORCE_FIELDS) })];
}

/** Only a `match` without a differing field needs no answer. */
function resolveChoices(match: PairMatch, answer: UnitPair['choices']): UnitPair['choices'] {
  const choices = answer === undefined && match.verdict === 'match' ? {} : answer;
  return choices && match.differingFields.some((field) => !choices[field]) ? undefined : choices;
}

/** Pairs the units one to one, the best evidence first. "Another unit" frees both for their next matches. */
export async function pairUnits(
  state: MergeState,
  fileUnits: readonly Unit[],
  deviceUnits: readonly Unit[],
  answers: MergeAnswers,
): Promise<UnitPair[]> {
  const slicer = createTimeSlicer();
  const isCheckedIn = (unit: Unit): boolean => !unit.voided_at && !unit.split_from_unit_id;
  const unitIndex = createUnitIndex<Unit>([], { matchesByDescription: true });
  for (const unit of deviceUnits.filter(isCheckedIn)) {
    unitIndex.addUnit(unit);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  const matches: PairMatch[] = [];
  for (const unit of fileUnits.filter(isCheckedIn)) {
    matches.push(...listPairMatches(state, unit, unitIndex));
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  const pairByKey = new Map<string, UnitPair>();
  const pairedIds = new Set<string>();
  for (const match of matches.sort((first, second) => getMatchRank(first) - getMatchRank(second))) {
    const { fileUnit, unit: deviceUnit } = match;
    const key = `${fileUnit.id} ${deviceUnit.id}`;
    if (pairedIds.has(fileUnit.id) || pairedIds.has(deviceUnit.id) || pairByKey.has(key)) continue;
    const choices = resolveChoices(match, answers[key]);
    pairByKey.set(key, { key, deviceUnit, fileUnit, choices });
    if (choices !== null) pairedIds.add(fileUnit.id).add(deviceUnit.id);
  }
  return [...pairByKey.values()].sort(
    (first, second) => first.deviceUnit.unit_number - second.deviceUnit.unit_number,
  );
}
