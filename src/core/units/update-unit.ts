import * as z from 'zod';
import { toCallsignKey } from '../../domain/check-in/callsign-key';
import { listVehicles, unitDetailsSchema } from '../../domain/check-in/check-in-schema';
import { toPlateKey } from '../../domain/check-in/duplicate-keys';
import type { Unit } from '../../domain/entities/unit';
import { AppError } from '../../domain/errors/app-error';
import { createDeferredSchema } from '../../domain/input/field-schemas';
import { parseInput } from '../../domain/input/parse-input';
import { joinTextParts } from '../../domain/join-text-parts';
import { pickChangedValues } from '../../domain/log/logged-fields';
import { formatDateTime } from '../../domain/time/format-time';
import type { UnitValues } from '../../domain/units/status-transitions';
import { CORRECTION_EVENT_TYPE, hasStrengthValues } from '../../domain/units/unit-history';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { toUnitDetailsInput, unitEditSchema, type UnitEditInput } from '../../domain/units/unit-schemas';
import { checkInLogMessages } from '../../i18n/check-in-log-messages';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { createDuplicateError, findDuplicateUnit } from '../check-in/find-duplicate-unit';
import { resolveUnitDetails } from '../check-in/resolve-unit-details';
import { type CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { describeUnitEdit } from './describe-unit-edit';
import { getUnit } from './get-unit';
import { attachPeriodCorrections, listPeriodCorrections } from './period-corrections';
import { resolveEditTimes } from './resolve-edit-times';
import { resolveChangeTime, toUnitChange, type ChangeReceipt } from './unit-entries';

async function resolveChangedDetails(
  scope: CommandScope,
  unit: Unit,
  input: UnitEditInput,
): Promise<UnitValues> {
  const currentInput = toUnitDetailsInput(unit);
  // Another vehicle type derives its own default.
  if (input.vehicle !== undefined && input.vehicle !== currentInput.vehicle) delete currentInput.is_trailer;
  const details = parseInput(unitDetailsSchema, { ...currentInput, ...input });
  const { org, vehicle, plate, is_trailer, additional_vehicles, ...fields } = details;
  // The recorded name is not resolved again: the organization may since have been renamed, or be unknown on this device.
  const values =
    org === unit.org_name
      ? { ...fields, vehicles: listVehicles(details) }
      : await resolveUnitDetails(scope, details);
  return pickChangedValues<UnitValues>(unit, values);
}

/** Checks only the keys that the edit adds, so a confirmed duplicate is not reported again. */
async function findNewDuplicate(scope: CommandScope, unit: Unit, editedUnit: Unit): Promise<Unit | null> {
  if (unit.status === 'checked_out') return null;
  const plateKeys = new Set(unit.vehicles.map(({ plate }) => toPlateKey(plate)));
  const hasSameCallsign =
    unit.org_id === editedUnit.org_id &&
    toCallsignKey(unit.callsign ?? '') === toCallsignKey(editedUnit.callsign ?? '');
  return findDuplicateUnit(scope.transaction, {
    ...editedUnit,
    callsign: hasSameCallsign ? null : editedUnit.callsign,
    vehicles: editedUnit.vehicles.filter(({ plate }) => !plateKeys.has(toPlateKey(plate))),
  });
}

/** `updateUnit` inside another command. */
export async function appendUnitEditEntry(
  scope: CommandScope,
  unitId: string,
  input: UnitEditInput,
): Promise<Unit & ChangeReceipt> {
  const { language, deploymentId } = scope;
  const edit = parseInput(unitEditSchema, input);
  const unit = await getUnit(scope.transaction, deploymentId, unitId);
  if (unit.voided_at) throw new AppError('unit_voided', `Unit is read-only: voided_at=${unit.voided_at}`);

  const time = resolveChangeTime(scope, edit.occurred_at);
  const isCorrection = edit.mode ? edit.mode === 'correction' : !edit.occurred_at;
  const detailValues = await resolveChangedDetails(scope, unit, input);
  const startsPeriod = hasStrengthValues(detailValues) && !isCorrection;
  const values = {
    ...detailValues,
    ...(await resolveEditTimes(scope, unit, edit, startsPeriod ? time : null)),
  };
  if (Object.keys(values).length === 0) return { ...unit, seqs: [] };

  const editedUnit = { ...unit, ...values };
  const duplicateUnit = await findNewDuplicate(scope, unit, editedUnit);
  if (duplicateUnit && !edit.confirm_duplicate) throw createDuplicateError(duplicateUnit);

  const messages = unitLogMessages[language];
  const eventType = isCorrection ? CORRECTION_EVENT_TYPE : 'unit_updated';
  // These two are listed only where they were corrected, not where they follow another change.
  const { status_since } = edit.status_since ? editedUnit : unit;
  const { strength_since } = edit.strength_since && !startsPeriod ? editedUnit : unit;
  const strengthStart = formatDateTime(editedUnit.strength_since, language);
  const corrections = isCorrection
    ? await listPeriodCorrections(scope.transaction, unit, values, language)
    : [];
  const editLine = joinTextParts([
    ...describeUnitEdit(unit, { ...editedUnit, status_since, strength_since }, language),
    startsPeriod && messages.validFrom(strengthStart),
    isCorrection && hasStrengthValues(values) && messages.retroactiveFrom(strengthStart),
    duplicateUnit && checkInLogMessages[language].duplicateConfirmed(getUnitLabel(duplicateUnit)),
  ]);
  const { seq } = await scope.appendLogEntry({
    subject: `${messages.subjects[eventType]}: ${getUnitLabel(editedUnit)}`,
    text: [editLine, ...corrections.map(({ text }) => text)].join('\n'),
    occurred_at: time.occurredAt,
    event: {
      type: eventType,
      changes: attachPeriodCorrections([toUnitChange({ unit, values })], corrections),
    },
  });
  return { ...editedUnit, seqs: [seq] };
}

/** Logs each changed field as old → new. A field that `input` omits keeps its value. Throws `duplicate_unit` unless confirmed. */
export const updateUnit = defineCommand({
  inputSchema: createDeferredSchema<UnitEditInput>().and(z.object({ unit_id: z.string() })),
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand: (scope, { unit_id, ...input }) => appendUnitEditEntry(scope, unit_id, input),
});
