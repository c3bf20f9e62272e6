import { requireConfirmation } from '../../domain/commands/confirmations';
import { AppError } from '../../domain/errors/app-error';
import { correctStrength, correctVehicles } from '../../domain/history/fact-corrections';
import type { UnitDraft } from '../../domain/history/history-draft';
import { factCorrectionSchema, type FactCorrection } from '../../domain/history/history-schemas';
import type { FactReference } from '../../domain/history/unit-fact';
import { createFieldError } from '../../domain/input/parse-input';
import { resolveEventTime } from '../../domain/time/event-time';
import { findTransition } from '../../domain/units/unit-history';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { listCorrectableFields } from '../../domain/units/unit-timeline';
import type { CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { appendUnitEntries } from '../units/unit-entries';
import { correctTypedTime } from './correct-typed-time';

/** Each callback requires a confirmation of whether the unit's later strengths, or its later vehicles, are corrected too. */
export function createForceQuestions(
  scope: CommandScope,
  { row }: UnitDraft,
): Record<'shouldShift' | 'shouldPropagate', () => boolean> {
  const parameters = { units: getUnitLabel(row) };
  return {
    shouldShift: () => requireConfirmation(scope, 'later_strengths', parameters) === 'shift_later',
    shouldPropagate: () => requireConfirmation(scope, 'later_vehicles', parameters) === 'correct_later',
  };
}

async function correctFact(
  scope: CommandScope,
  unit: UnitDraft,
  reference: FactReference,
  correction: Omit<FactCorrection, 'facts'>,
): Promise<void> {
  const { valid_from, status, strength, vehicles } = correction;
  const { fact, state } = findTransition(unit.history, reference) ?? {};
  if (!fact || !state)
    throw new AppError(
      'entry_already_reverted',
      `No fact with seq=${reference.seq} and attribute=${reference.attribute}`,
    );
  for (const field of ['status', 'strength', 'vehicles'] as const)
    if (correction[field] && !listCorrectableFields(fact).includes(field))
      throw createFieldError(field, 'value_invalid');

  const status_reason = status === 'not_operational' ? correction.status_reason : null;
  if (status && (status !== state.status || status_reason !== state.status_reason))
    unit.correctFact(fact, { field_values: { status, status_reason } });
  const { shouldShift, shouldPropagate } = createForceQuestions(scope, unit);
  if (strength) correctStrength(unit, fact, strength, shouldShift);
  if (vehicles) correctVehicles(unit, fact, vehicles, shouldPropagate);
  if (valid_from)
    await correctTypedTime(
      scope,
      unit,
      fact,
      resolveEventTime(valid_from, scope.now, 'valid_from'),
      'valid_from',
    );
}

/** Corrects the time, status, strength or vehicles of timeline rows, at any age. */
export const correctFacts = defineCommand({
  inputSchema: factCorrectionSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand(scope, { facts, ...correction }) {
    const unitIds = [...new Set(facts.map(({ unit_id }) => unit_id))];
    const entry = { type: 'facts_corrected', fieldPath: correction.valid_from && 'valid_from' } as const;
    return appendUnitEntries(scope, unitIds, entry, async (units) => {
      for (const unit of units)
        for (const reference of facts.filter(({ unit_id }) => unit_id === unit.row.id))
          await correctFact(scope, unit, reference, correction);
    });
  },
});
