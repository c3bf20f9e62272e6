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
import { findStateAt } from '../units/unit-history';
import type { FileEntity, UnitCombination } from './merge-state';

const SECOND_MS = 1000;

const DESCRIPTION_FIELDS = COMPARED_FIELDS.filter(
  (field) => field !== 'strength' && field !== 'vehicles',
).flatMap(listFieldColumns);

function hasSameForce(first: Partial<ForceValues>, second: Partial<ForceValues>): boolean {
  return Object.keys(pickChangedValues(first, pickFields(second, FORCE_FIELDS))).length === 0;
}

/** Applies the file's strength periods up to `lastForceFact`, and the force entered on this device after it. */
function deferDeviceForce(unit: UnitDraft, fileFacts: [UnitFact, UnitFact], fileForce: ForceValues): void {
  const [fileArrival, lastForceFact] = fileFacts;
  const arrival = unit.history.arrival as UnitFact;
  const valid_from = getLaterTimestamp(arrival.valid_from, toTimestamp(lastForceFact.timeMs + SECOND_MS));
  const field_values = pickFields(findStateAt(unit.history, valid_from) ?? fileForce, FORCE_FIELDS);
  unit.correctFact(arrival, { field_values: pickFields(fileArrival.originalValue, FORCE_FIELDS) });
  if (!hasSameForce(field_values, fileForce)) unit.addFact({ attribute: 'force', valid_from, field_values });
}

/** Returns whether the first force is final, so that the file's corrections of it must be skipped. */
function combineForce(
  unit: UnitDraft,
  force: ForceValues,
  combination: UnitCombination,
  entity: FileEntity,
): boolean {
  const { fileUnit, choices, combinedSeq } = combination;
  const [fileArrival, ...fileFacts] = decodeUnitFacts(entity.changes);
  const forceFacts = fileFacts.filter(({ attribute }) => attribute === 'force');
  const { arrival } = unit.history;
  if (!arrival || !fileArrival) return true;
  if (combinedSeq) {
    if (!choices) return true;
    unit.correctFact(arrival, { field_values: pickFields(fileArrival.value, FORCE_FIELDS) });
    for (const { valid_from, originalValue } of forceFacts.filter(({ seq }) => seq === combinedSeq))
      unit.addFact({ attribute: 'force', valid_from, field_values: originalValue });
    return true;
  }
  correctCurrentForce(unit, { ...force, vehicles: pickChangedValues(unit.row, force).vehicles });
  const lastForceFact = forceFacts.at(-1);
  if (lastForceFact && hasSameForce(entity.finalValues, fileUnit))
    deferDeviceForce(unit, [fileArrival, lastForceFact], fileUnit);
  return !lastForceFact;
}

/**
 * Gives `unit` the combined record and the earlier arrival. Returns the fields whose later edits in the file that record
 * already includes.
 */
export function combineUnit(unit: UnitDraft, combination: UnitCombination, entity: FileEntity): string[] {
  const { row, history } = unit;
  const { fileUnit, choices } = combination;
  const combinedUnit = combineRecords(row, fileUnit, { ...chooseAllFields('known'), ...choices });
  // A station names a unit by this key until it knows the id.
  combinedUnit.idempotency_key ??= fileUnit.idempotency_key ?? null;
  const { leaders, subleaders, crew, vehicles, ...values } = pickChangedValues<UnitValues>(row, combinedUnit);
  unit.setValues(values);
  const isForceFinal = combineForce(unit, pickFields(combinedUnit, FORCE_FIELDS), combination, entity);
  if (history.arrival && Date.parse(fileUnit.checked_in_at) < history.arrival.timeMs)
    unit.correctFact(history.arrival, { valid_from: fileUnit.checked_in_at });
  return [...DESCRIPTION_FIELDS, 'valid_from', ...(isForceFinal ? FORCE_FIELDS : [])];
}
