import type { ForceValues, UnitValues } from '../entities/unit';
import { FORCE_FIELDS, pickFields } from '../history/arrival-fact';
import { decodeUnitFacts } from '../history/decode-unit-facts';
import { correctCurrentForce } from '../history/fact-corrections';
import type { UnitDraft } from '../history/history-draft';
import type { UnitFact } from '../history/unit-fact';
import { chooseAllFields, combineRecords } from '../identity/combine-records';
import { COMPARED_FIELDS, listFieldColumns } from '../identity/compare-records';
import { pickChangedValues } from '../log/logged-fields';
import { getLaterTimestamp, toTimestamp } from '../time/timestamp';
import type { UnitPair } from './merge-review';
import type { FileEntity } from './merge-state';

const SECOND_MS = 1000;

const DESCRIPTION_FIELDS = COMPARED_FIELDS.filter(
  (field) => field !== 'strength' && field !== 'vehicles',
).flatMap(listFieldColumns);

function hasSameForce(first: Partial<ForceValues>, second: Partial<ForceValues>): boolean {
  return Object.keys(pickChangedValues(first, pickFields(second, FORCE_FIELDS))).length === 0;
}

/** Leaves the time up to `lastForceFact` to the file's strength periods. The retyped force holds from then on. */
function deferRetypedForce(unit: UnitDraft, fileFacts: [UnitFact, UnitFact], fileForce: ForceValues): void {
  const [fileArrival, lastForceFact] = fileFacts;
  const arrival = unit.history.arrival as UnitFact;
  unit.correctFact(arrival, { field_values: pickFields(fileArrival.originalValue, FORCE_FIELDS) });
  if (hasSameForce(arrival.value, fileForce)) return;
  unit.addFact({
    attribute: 'force',
    valid_from: getLaterTimestamp(arrival.valid_from, toTimestamp(lastForceFact.timeMs + SECOND_MS)),
    field_values: pickFields(arrival.value, FORCE_FIELDS),
  });
}

/**
 * Gives `unit` the combined record of `pair` and the earlier arrival. Returns the fields whose later edits in the file
 * that record already includes.
 */
export function combineUnit(unit: UnitDraft, { fileUnit, choices }: UnitPair, entity: FileEntity): string[] {
  const { row } = unit;
  const combinedUnit = combineRecords(row, fileUnit, { ...chooseAllFields('known'), ...choices });
  // A station names a unit by this key until it knows the id.
  combinedUnit.idempotency_key ??= fileUnit.idempotency_key ?? null;
  const { leaders, subleaders, crew, vehicles, ...values } = pickChangedValues<UnitValues>(row, combinedUnit);
  unit.setValues(values);
  correctCurrentForce(unit, { ...pickFields(combinedUnit, FORCE_FIELDS), vehicles });

  const [fileArrival, ...fileFacts] = decodeUnitFacts(entity.changes);
  const lastForceFact = fileFacts.findLast(({ attribute }) => attribute === 'force');
  const { arrival } = unit.history;
  if (arrival && fileArrival) {
    if (lastForceFact && hasSameForce(entity.finalValues, fileUnit))
      deferRetypedForce(unit, [fileArrival, lastForceFact], fileUnit);
    if (fileArrival.timeMs < arrival.timeMs)
      unit.correctFact(arrival, { valid_from: fileArrival.valid_from });
  }
  return [...DESCRIPTION_FIELDS, 'valid_from', ...(lastForceFact ? [] : FORCE_FIELDS)];
}
