import * as z from 'zod';
import { DETAIL_FIELDS } from '../../domain/announced-units/announcement-schema';
import { omitFields } from '../../domain/collections';
import { requireConfirmation } from '../../domain/commands/confirmations';
import type { ForceValues, Unit, UnitValues } from '../../domain/entities/unit';
import { AppError } from '../../domain/errors/app-error';
import { FORCE_FIELDS, hasForceValues, pickFields } from '../../domain/history/arrival-fact';
import { correctCurrentForce, findForceSource } from '../../domain/history/fact-corrections';
import { HistoryDraft, type UnitDraft } from '../../domain/history/history-draft';
import { chooseAllFields, combineRecords } from '../../domain/identity/combine-records';
import { createDeferredSchema } from '../../domain/input/field-schemas';
import { createFieldError, parseInput } from '../../domain/input/parse-input';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { resolveEventTime } from '../../domain/time/event-time';
import { formatDateTime } from '../../domain/time/format-time';
import type { ChangeTime } from '../../domain/units/change-times';
import { countForce } from '../../domain/units/force-summary';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { unitEditSchema, type UnitEdit, type UnitEditInput } from '../../domain/units/unit-schemas';
import { checkInLogMessages } from '../../i18n/check-in-log-messages';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { fulfillAnnouncement } from '../announced-units/fulfill-announcement';
import { createDuplicateError } from '../check-in/find-duplicate-unit';
import { type CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import type { DatabaseReader } from '../database/schema';
import { correctTypedTime } from '../history/correct-typed-time';
import { describeCorrectionsBeforeSplits } from '../history/describe-draft';
import { resolveEditConflicts } from '../history/field-edits';
import { loadUnit } from '../history/load-draft';
import { resolveValidDraft } from '../history/resolve-draft';
import { addDatedFact, getDatedUnit } from './dated-units';
import { describeUnitEdit, listUnitEdits } from './describe-unit-edit';
import { findNewDuplicate } from './find-new-duplicate';
import { getUnit } from './get-unit';
import { listInputFields, resolveUnitPatch } from './resolve-unit-patch';
import { resolveChangeTime, toEntryTime } from './unit-entries';

const TIME_FIELDS = ['checked_in_at', 'checked_out_at'] as const;
type TimeField = (typeof TIME_FIELDS)[number];

/** Returns the fields whose facts it moved. */
async function correctTimes(scope: CommandScope, unit: UnitDraft, edit: UnitEdit): Promise<TimeField[]> {
  const fields: TimeField[] = [];
  for (const field of TIME_FIELDS) {
    const [time, previousChange] = [edit[field], unit.change];
    if (!time || Date.parse(time) === Date.parse(unit.row[field] ?? '')) continue;
    const fact = unit.history[field === 'checked_in_at' ? 'arrival' : 'departure'];
    if (!fact) throw createFieldError(field, 'unit_not_checked_out');
    await correctTypedTime(scope, unit, fact, resolveEventTime(time, scope.now, field), field);
    if (unit.change !== previousChange) fields.push(field);
  }
  return fields;
}

/** Without `edit.mode`, requires the confirmation `edit_mode` if `values` change the force count. */
function resolveEditMode(
  scope: CommandScope,
  row: Unit,
  values: UnitValues,
  edit: UnitEdit,
): NonNullable<UnitEdit['mode']> {
  if (edit.mode || edit.occurred_at) return edit.mode ?? 'change';
  const hasSameForceCount =
    JSON.stringify(countForce([row])) === JSON.stringify(countForce([{ ...row, ...values }]));
  return hasSameForceCount || row.status === 'checked_out'
    ? 'correction'
    : requireConfirmation(scope, 'edit_mode');
}

/** Returns the text that says from when `force` applies. `changeTime` is null for a correction. */
function applyForce(
  unit: UnitDraft,
  force: Partial<ForceValues>,
  changeTime: ChangeTime | null,
  language: Language,
): string {
  const messages = unitLogMessages[language];
  if (changeTime) {
    const datedUnit = getDatedUnit(unit, changeTime);
    addDatedFact(datedUnit, 'force', force);
    return messages.validFrom(formatDateTime(datedUnit.time, language));
  }
  correctCurrentForce(unit, force);
  const source = findForceSource(unit, 'crew' in force ? 'crew' : 'vehicles');
  return messages.retroactiveFrom(formatDateTime(source?.valid_from ?? unit.row.checked_in_at, language));
}

/** The earlier periods that a correction of `row` to `values` would recalculate, as lines of its entry. */
export async function previewForceCorrection(
  reader: DatabaseReader,
  row: Unit,
  values: Partial<ForceValues>,
  language: Language,
): Promise<string[]> {
  const unit = await loadUnit(
    { transaction: reader, deploymentId: row.deployment_id },
    new HistoryDraft(),
    row.id,
  );
  const { leaders, subleaders, crew } = row;
  correctCurrentForce(unit, { leaders, subleaders, crew, ...values });
  return describeCorrectionsBeforeSplits(unit.draft, language);
}

/** `updateUnit` inside another command. */
export async function appendUnitEditEntry(
  scope: CommandScope,
  unitId: string,
  input: UnitEditInput,
): Promise<void> {
  const { language } = scope;
  const edit = parseInput(unitEditSchema, input);
  const draft = new HistoryDraft();
  const unit = await loadUnit(scope, draft, unitId);
  const { row } = unit;
  if (row.voided_at) throw new AppError('unit_voided', `Unit is read-only: voided_at=${row.voided_at}`);

  const time = resolveChangeTime(scope, edit.occurred_at);
  const values = await resolveUnitPatch(scope, row, input);
  const timeFields = await correctTimes(scope, unit, edit);
  if (Object.keys(values).length + timeFields.length === 0) return;
  const editedRow = { ...row, ...values, ...pickFields(edit, timeFields) } as Unit;
  const retainedFields = await resolveEditConflicts(scope, unitId, listUnitEdits(row, editedRow, language));
  const omittedFields = retainedFields.flatMap(listInputFields).filter((field) => field in input);
  if (omittedFields.length > 0) return appendUnitEditEntry(scope, unitId, omitFields(input, omittedFields));
  const isChange = resolveEditMode(scope, row, values, edit) === 'change';
  const duplicateUnit = await findNewDuplicate(scope.transaction, row, editedRow);
  if (duplicateUnit && !edit.confirm_duplicate) throw createDuplicateError(duplicateUnit);

  const { leaders, subleaders, crew, vehicles, ...nonForceValues } = values;
  unit.setValues(nonForceValues);
  const forceText =
    hasForceValues(values) &&
    applyForce(unit, pickFields(values, FORCE_FIELDS), isChange ? time : null, language);
  await resolveValidDraft(scope, draft, { fieldPath: timeFields[0] ?? toEntryTime(time).fieldPath });
  const type = isChange ? 'unit_updated' : 'unit_corrected';
  const editLine = joinTextParts([
    ...describeUnitEdit(row, editedRow, language),
    forceText,
    duplicateUnit && checkInLogMessages[language].duplicateConfirmed(getUnitLabel(duplicateUnit)),
  ]);
  await scope.appendLogEntry({
    subject: `${unitLogMessages[language].subjects[type]}: ${getUnitLabel(editedRow)}`,
    text: [editLine, ...describeCorrectionsBeforeSplits(draft, language)].join('\n'),
    occurred_at: time.occurredAt,
    event: { type, changes: [...draft.changes.values()] },
  });
}

/**
 * Applies a patch, and logs each changed field as old → new. Throws `edit_conflict` if one of them changed after
 * `base_seq`, and `duplicate_unit` unless confirmed. `announced_unit_id` is an expected unit that the user recognized in
 * this one, and whose values the patch already holds.
 */
export const updateUnit = defineCommand({
  inputSchema: createDeferredSchema<UnitEditInput>().and(
    z.object({ unit_id: z.string(), announced_unit_id: z.string().optional() }),
  ),
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand(scope, { unit_id, announced_unit_id, ...input }) {
    const oldUnit = await getUnit(scope.transaction, scope.deploymentId, unit_id);
    await appendUnitEditEntry(scope, unit_id, input);
    const unit = await getUnit(scope.transaction, scope.deploymentId, unit_id);
    const announcement = await fulfillAnnouncement(scope, oldUnit, unit, announced_unit_id);
    if (!announcement || announced_unit_id) return;
    const filledUnit = combineRecords(unit, announcement, { ...chooseAllFields('known'), notes: 'both' });
    await appendUnitEditEntry(
      { ...scope, baseSeq: undefined },
      unit_id,
      pickFields(filledUnit, DETAIL_FIELDS),
    );
  },
});
