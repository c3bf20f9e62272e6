import * as z from 'zod';
import { createFieldError } from '../input/parse-input';
import { pairVehicles } from './combine-vehicles';
import { COMPARED_FIELDS, compareRecords, listFieldColumns, type ComparedField } from './compare-records';
import type { UnitRecord } from './unit-identity';

const fieldChoiceSchema = z.enum(['known', 'candidate', 'both']);

/** For each differing field, the record whose value the user chose. */
export const fieldChoicesSchema = z.partialRecord(z.enum(COMPARED_FIELDS), fieldChoiceSchema);

export type FieldChoice = z.output<typeof fieldChoiceSchema>;
export type FieldChoices = z.output<typeof fieldChoicesSchema>;

/** Whether the choice `both` gives a value that neither record has alone. */
export function canCombineValues(known: UnitRecord, candidate: UnitRecord, field: ComparedField): boolean {
  if (field !== 'vehicles') return field === 'notes';
  const addedCount = pairVehicles(known.vehicles, candidate.vehicles).unpairedVehicles.length;
  return addedCount > 0 && known.vehicles.length + addedCount > candidate.vehicles.length;
}

/** `choice` is undefined for a field that does not differ. */
function combineField(
  known: UnitRecord,
  candidate: UnitRecord,
  field: ComparedField,
  choice: FieldChoice | undefined,
): Partial<UnitRecord> {
  const [chosenRecord, otherRecord] = choice === 'candidate' ? [candidate, known] : [known, candidate];
  if (field === 'vehicles') {
    const { filledVehicles, unpairedVehicles } = pairVehicles(chosenRecord.vehicles, otherRecord.vehicles);
    return {
      vehicles: !choice || choice === 'both' ? [...filledVehicles, ...unpairedVehicles] : filledVehicles,
    };
  }
  if (field === 'notes' && choice === 'both') return { notes: `${known.notes}\n${candidate.notes}` };
  if (choice === 'both') throw createFieldError(`choices.${field}`, 'value_invalid');
  return Object.fromEntries(
    listFieldColumns(field).flatMap((column) => {
      const isEmpty = (chosenRecord[column] ?? '') === '';
      const value = (isEmpty && !choice ? otherRecord[column] : chosenRecord[column]) ?? null;
      return value === null && known[column] === undefined ? [] : [[column, value]];
    }),
  );
}

/**
 * `known` with its empty fields filled from `candidate`, and each differing field as chosen. Throws `invalid_input` if
 * `choices` lacks a differing field, so that no value is discarded silently. An organization chosen from a record without
 * `org_id` sets `org_id` to null; the caller resolves `org_name` again.
 */
export function combineRecords<Known extends UnitRecord>(
  known: Known,
  candidate: UnitRecord,
  choices: FieldChoices,
): Known {
  const { differingFields } = compareRecords(known, candidate);
  const combinedRecord = { ...known };
  for (const field of COMPARED_FIELDS) {
    const isDiffering = differingFields.includes(field);
    if (isDiffering && !choices[field]) throw createFieldError(`choices.${field}`, 'value_required');
    Object.assign(
      combinedRecord,
      combineField(known, candidate, field, isDiffering ? choices[field] : undefined),
    );
  }
  return combinedRecord;
}

/** Chooses one record's value for every field. */
export function chooseAllFields(choice: Exclude<FieldChoice, 'both'>): FieldChoices {
  return Object.fromEntries(COMPARED_FIELDS.map((field) => [field, choice]));
}
