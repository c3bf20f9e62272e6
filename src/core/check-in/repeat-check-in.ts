import * as z from 'zod';
import { unitDetailsSchema, type UnitDetails } from '../../domain/check-in/check-in-schema';
import { HistoryDraft } from '../../domain/history/history-draft';
import { chooseAllFields, combineRecords } from '../../domain/identity/combine-records';
import { compareRecords } from '../../domain/identity/compare-records';
import { joinTextParts } from '../../domain/join-text-parts';
import { formatDateTime } from '../../domain/time/format-time';
import type { ChangeTime } from '../../domain/units/change-times';
import { eventTimeSchema, toUnitDetailsInput } from '../../domain/units/unit-schemas';
import { checkInLogMessages } from '../../i18n/check-in-log-messages';
import { formatRecordField, getRecordFieldLabel } from '../../i18n/format-record-field';
import type { CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { correctTypedTime } from '../history/correct-typed-time';
import { loadUnit } from '../history/load-draft';
import { appendReleaseEntries } from '../tasks/assignment-commands';
import { findDatedUnit } from '../units/dated-units';
import { createCheckedOutError, getUnit } from '../units/get-unit';
import { appendUnitEntry, resolveChangeTime } from '../units/unit-entries';
import { appendUnitEditEntry } from '../units/update-unit';
import { resolveUnitDetails } from './resolve-unit-details';

/** A `time` before the check-in is the unit's arrival. A later one is its return, if `isBack`. */
async function recordPresence(
  scope: CommandScope,
  unitId: string,
  time: ChangeTime,
  isBack: boolean,
): Promise<void> {
  const unit = await loadUnit(scope, new HistoryDraft(), unitId);
  const state = findDatedUnit(unit, time)?.state;
  if (!state) throw createCheckedOutError(unit.row);
  const { arrival } = unit.history;
  if (arrival && Date.parse(time.occurredAt) < arrival.timeMs) {
    if (!arrival.value.transfer) await correctTypedTime(scope, unit, arrival, time.occurredAt, 'occurred_at');
    await appendUnitEntry(scope, unit.draft, [unit], { type: 'facts_corrected', fieldPath: 'occurred_at' });
  } else if (isBack) {
    const release = { unit_ids: [unitId], task_id: state.task_id, occurred_at: time.occurredAt };
    await appendReleaseEntries(scope, { ...release, is_back: true });
  }
}

/** Fills the empty fields. A differing value or a further vehicle is only added to the notes, so no figure changes. */
async function addDetails(
  scope: CommandScope,
  unitId: string,
  time: ChangeTime,
  details: UnitDetails,
): Promise<void> {
  const { language } = scope;
  const unit = await getUnit(scope.transaction, scope.deploymentId, unitId);
  const { notes, ...candidate } = await resolveUnitDetails(scope, details);
  const filledUnit = combineRecords(unit, candidate, chooseAllFields('known'));
  const notedFields = new Set(compareRecords(unit, candidate).differingFields);
  if (filledUnit.vehicles.length !== unit.vehicles.length) {
    notedFields.add('vehicles');
    filledUnit.vehicles = unit.vehicles;
  }
  const valuesText = joinTextParts(
    [...notedFields].map(
      (field) =>
        `${getRecordFieldLabel(field, language)}: ${formatRecordField(candidate, field, language).replaceAll('\n', ', ')}`,
    ),
  );
  const addedNotes = [notes, valuesText].filter((text) => text && !unit.notes?.includes(text));
  const heading = checkInLogMessages[language].enteredAgain(formatDateTime(time.occurredAt, language));
  await appendUnitEditEntry(scope, unitId, {
    ...toUnitDetailsInput(filledUnit),
    notes: [unit.notes, addedNotes.length > 0 && heading, ...addedNotes].filter(Boolean).join('\n'),
    mode: 'correction',
    confirm_duplicate: true,
  });
}

/** A check-in that the operator has identified as the present unit `unit_id`. It neither overwrites nor discards a value. */
export const repeatCheckIn = defineCommand({
  inputSchema: unitDetailsSchema.safeExtend({
    ...eventTimeSchema.shape,
    unit_id: z.string(),
    is_back: z.boolean().default(false),
  }),
  scope: 'deployment',
  accessLevel: 'terminal',
  async handleCommand(scope, { unit_id, occurred_at, is_back, ...details }) {
    const time = resolveChangeTime(scope, occurred_at);
    await recordPresence(scope, unit_id, time, is_back);
    await addDetails(scope, unit_id, time, details);
  },
});
