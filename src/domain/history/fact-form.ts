import type * as z from 'zod';
import { createFormValues, type CheckInFormValues } from '../check-in/form-values';
import { parseStrengthField } from '../check-in/strength-input';
import { pickEditedValues } from '../drafts/edit-draft';
import type { PresentStatus, Unit } from '../entities/unit';
import { createFieldError } from '../input/parse-input';
import type { Language } from '../language';
import { HOUR_MS, toTimestamp, type Timestamp } from '../time/timestamp';
import {
  createTimestampInput,
  previewTimestampInput,
  resolveTimestampInput,
  type TimestampInput,
} from '../time/timestamp-input';
import { listCorrectableFields, type CorrectableField } from '../units/unit-timeline';
import type { UnitHistoryState } from './apply-fact';
import type { factCorrectionSchema } from './history-schemas';
import type { UnitFact } from './unit-fact';

/** A fact of a log entry, with the unit's state after it. */
export interface EntryFact {
  unit: Unit;
  fact: UnitFact;
  state: UnitHistoryState;
}

/** Of `CheckInFormValues`, it uses `strength` and `vehicles`. */
export interface FactFormValues extends CheckInFormValues {
  unit_ids: string[];
  valid_from: TimestampInput;
  status: PresentStatus | null;
  status_reason: string;
}

function findCommonValue<Value>(values: readonly Value[]): Value | null {
  return new Set(values).size === 1 ? (values[0] as Value) : null;
}

/** Null if the facts' times differ. */
export function findCommonTime(items: readonly EntryFact[]): Timestamp | null {
  return findCommonValue(items.map(({ fact }) => fact.valid_from));
}

/** The fields that apply to all `items`. A strength and vehicles belong to one fact. */
export function listCommonFields(items: readonly EntryFact[]): CorrectableField[] {
  const [fields = [], ...otherFields] = items.map(({ fact }) => listCorrectableFields(fact));
  return fields.filter((field) =>
    otherFields.every((others) => others.includes(field) && field !== 'strength' && field !== 'vehicles'),
  );
}

export function createFactFormValues(
  items: readonly EntryFact[],
  now: Date,
  language: Language,
): FactFormValues {
  const time = findCommonTime(items);
  return {
    ...createFormValues({ org_name: items[0]?.unit.org_name, ...items[0]?.state }),
    unit_ids: [...new Set(items.map(({ unit }) => unit.id))],
    valid_from: time === null ? null : createTimestampInput(time, now, language),
    status: findCommonValue(items.map(({ state }) => state.status)),
    status_reason: findCommonValue(items.map(({ state }) => state.status_reason)) ?? '',
  };
}

/**
 * A time without a date can mean the day of `recordedTime`, or its last occurrence. Returns both if they differ, and
 * otherwise none.
 */
export function listDayChoices(input: TimestampInput, recordedTime: Timestamp | null): Timestamp[] {
  const referenceMs = Date.parse(recordedTime ?? '') + 12 * HOUR_MS;
  if (!input || !(referenceMs < Date.parse(input.typedAt))) return [];
  const nearTime = previewTimestampInput({ ...input, typedAt: toTimestamp(referenceMs) });
  const lastTime = previewTimestampInput(input);
  return nearTime && nearTime !== lastTime ? [nearTime, lastTime ?? []].flat() : [];
}

/** The input of `correctFacts`, with only the edited fields. Throws `invalid_input`. */
export function toFactCorrectionInput(
  items: readonly EntryFact[],
  values: FactFormValues,
  storedValues: FactFormValues,
): z.input<typeof factCorrectionSchema> {
  const edits: Partial<FactFormValues> = pickEditedValues({ ...values }, { ...storedValues });
  if (listDayChoices(edits.valid_from ?? null, findCommonTime(items)).length > 0)
    throw createFieldError('valid_from', 'day_ambiguous');
  return {
    facts: items
      .filter(({ unit }) => values.unit_ids.includes(unit.id))
      .map(({ unit, fact: { seq, attribute } }) => ({ unit_id: unit.id, seq, attribute })),
    valid_from: resolveTimestampInput(edits.valid_from, 'valid_from'),
    status: 'status' in edits || 'status_reason' in edits ? values.status : null,
    status_reason: values.status_reason,
    strength: edits.strength === undefined ? null : parseStrengthField(edits.strength),
    vehicles: edits.vehicles,
  };
}
