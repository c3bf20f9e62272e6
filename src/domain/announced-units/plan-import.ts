import { chooseAllFields, combineRecords } from '../identity/combine-records';
import { compareRecords } from '../identity/compare-records';
import { listUnitMatches } from '../identity/match-unit';
import { createUnitIndex } from '../identity/unit-match-index';
import { createTimeSlicer } from '../progress';
import { listChangedFields } from './announced-details';
import {
  getCounterpartKey,
  type ImportPlan,
  type KnownUnit,
  type ListedUnit,
  type PlannedRow,
  type RowAnswers,
} from './import-plan';
import { pairKnownUnits, serializeRecord } from './pair-known-units';

const LIST_CHOICES = chooseAllFields('candidate');
/** Keeps the work linear when a wrongly mapped column gives every row the same callsign. */
const MAX_SIMILAR_ROW_COUNT = 10;

/** The list's values replace the announced ones. An empty cell clears no value. */
function planKnownRow(record: ListedUnit, knownUnit: KnownUnit): Pick<PlannedRow, 'status' | 'update'> {
  if (knownUnit.state === 'present' || knownUnit.state === 'departed') return { status: knownUnit.state };
  const isEqual = serializeRecord(record) === serializeRecord(knownUnit);
  const updatedUnit = isEqual ? knownUnit : combineRecords(knownUnit, record, LIST_CHOICES);
  const changedFields = isEqual ? [] : listChangedFields(knownUnit, updatedUnit);
  const status = changedFields.length > 0 ? 'changed' : 'unchanged';
  return {
    status: knownUnit.state === 'cancelled' ? 'cancelled' : status,
    update: { knownUnit, updatedUnit, changedFields },
  };
}

/** Decides for each row whether it is a new unit, a known one or a repetition, or that the user must be asked. */
export async function planImport(
  listedUnits: readonly ListedUnit[],
  knownUnits: readonly KnownUnit[],
  answers: RowAnswers,
): Promise<ImportPlan> {
  const slicer = createTimeSlicer();
  const { pairs, earlierListIds, knownIndex } = await pairKnownUnits(listedUnits, knownUnits, slicer);
  const claimedIds = new Set([...pairs.values()].map(({ id }) => id));
  const rowByNumber = new Map<number, PlannedRow>();
  // Rows with only a similar description are distinct units of the list, unless they are equal in every value.
  const rowIndex = createUnitIndex<ListedUnit>();
  const recordByJson = new Map<string, ListedUnit>();

  /** A later row can name `knownUnit` by a plate or callsign that `record` lacks. */
  function indexRecord(record: ListedUnit, knownUnit?: KnownUnit): void {
    const json = serializeRecord(record);
    rowIndex.addUnit(record);
    recordByJson.set(json, record);
    if (!knownUnit) return;
    knownIndex.removeUnit(knownUnit);
    if (serializeRecord(knownUnit) !== json)
      rowIndex.addUnit({ ...record, callsign: knownUnit.callsign, vehicles: knownUnit.vehicles });
  }

  function planUnpairedRow(record: ListedUnit): Pick<PlannedRow, 'status' | 'counterpart'> {
    const answer = answers[record.rowNumber];
    const rowMatches = listUnitMatches(record, rowIndex);
    const repeatedRow = rowMatches[0]?.verdict === 'match' ? rowMatches[0].unit : undefined;
    const candidates = [
      repeatedRow,
      ...listUnitMatches(record, knownIndex).flatMap(({ unit }) => (claimedIds.has(unit.id) ? [] : unit)),
      recordByJson.get(serializeRecord(record)),
      ...rowMatches.map(({ unit }) => unit),
    ].filter((candidate) => candidate !== undefined);
    if (answer === 'another_unit' || !candidates[0]) {
      if (rowMatches.length < MAX_SIMILAR_ROW_COUNT) indexRecord(record);
      return { status: 'new' };
    }

    const confirmedUnit = candidates.find(
      (candidate) => getCounterpartKey(candidate) === answer?.counterpartKey,
    );
    const counterpart = confirmedUnit ?? candidates[0];
    if ('id' in counterpart) {
      claimedIds.add(counterpart.id);
      indexRecord(record, counterpart);
      return { status: confirmedUnit ? 'unchanged' : 'undecided', counterpart };
    }
    const firstRow = rowByNumber.get(counterpart.rowNumber) as PlannedRow;
    const choices = (confirmedUnit && answer?.choices) || {};
    const hasAllChoices = compareRecords(firstRow.record, record).differingFields.every(
      (field) => choices[field],
    );
    if (!hasAllChoices || !(confirmedUnit ?? repeatedRow))
      return { status: 'undecided', counterpart: firstRow.record };
    firstRow.record = combineRecords(firstRow.record, record, choices);
    return { status: 'repeated', counterpart };
  }

  for (const record of listedUnits) {
    const counterpart = pairs.get(record);
    rowByNumber.set(record.rowNumber, {
      rowNumber: record.rowNumber,
      status: 'unchanged',
      record,
      counterpart,
    });
    if (counterpart && pairs.size < listedUnits.length) indexRecord(record, counterpart);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  const rows = [...rowByNumber.values()];
  for (const row of rows) {
    if (!row.counterpart) Object.assign(row, planUnpairedRow(row.record));
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  // Last, because a repetition can add values to a row.
  for (const row of rows) {
    if (row.status === 'unchanged')
      Object.assign(row, planKnownRow(row.record, row.counterpart as KnownUnit));
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }

  const missingUnits = knownUnits.filter(
    ({ id, state, list_id }) =>
      state === 'expected' && !claimedIds.has(id) && earlierListIds.includes(list_id),
  );
  return { rows, missingUnits, listId: earlierListIds.find(Boolean) ?? null };
}
