import {
  getAnnouncedUnitName,
  listChangedFields,
  toAnnouncedDetails,
  toAnnouncement,
} from '../../domain/announced-units/announced-details';
import {
  announcementSchema,
  announcementUpdateSchema,
  type AnnouncementUpdate,
} from '../../domain/announced-units/announcement-schema';
import { omitFields } from '../../domain/collections';
import { requireConfirmation } from '../../domain/commands/confirmations';
import type { AnnouncedUnit } from '../../domain/entities/unit';
import { AppError } from '../../domain/errors/app-error';
import { listFieldColumns } from '../../domain/identity/compare-records';
import { matchUnit } from '../../domain/identity/match-unit';
import type { UnitRecord } from '../../domain/identity/unit-identity';
import { parseInput } from '../../domain/input/parse-input';
import type { Language } from '../../domain/language';
import { pickChangedValues } from '../../domain/log/logged-fields';
import { describeFieldChange } from '../../i18n/format-field-change';
import type { CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { describeFieldEdit, resolveEditConflicts, type FieldEdit } from '../history/field-edits';
import { getAnnouncedUnit, getAnnouncedUnits, listConflictingUnits } from './announced-unit-queries';
import { appendAnnouncementEntries, type AnnouncementChange } from './announcement-entries';

const PATCH_FIELD_BY_COLUMN: Record<string, string> = { org_name: 'org', crew: 'strength' };

function listFieldEdits(oldRecord: UnitRecord, newRecord: UnitRecord, language: Language): FieldEdit[] {
  return listChangedFields(oldRecord, newRecord).map((field) => ({
    fields: listFieldColumns(field),
    ...describeFieldChange(oldRecord, newRecord, field, language),
  }));
}

function buildUpdate(
  unit: AnnouncedUnit,
  patch: AnnouncementUpdate['patch'],
  language: Language,
): AnnouncementChange {
  if (unit.state !== 'expected') {
    throw new AppError(
      'announced_unit_not_expected',
      `Announced unit id=${unit.id} has state=${unit.state}`,
      {
        parameters: { unit: getAnnouncedUnitName(unit) },
      },
    );
  }
  const announcement = toAnnouncement(unit);
  // Only the patched fields are taken, since parsing would give the other times the device's current UTC offset.
  const patchedEntries = Object.entries(parseInput(announcementSchema, { ...announcement, ...patch })).filter(
    ([field]) => field in patch,
  );
  const details = toAnnouncedDetails({ ...announcement, ...Object.fromEntries(patchedEntries) });
  const remarks = listFieldEdits(unit, details, language).map((edit) => describeFieldEdit(edit, language));
  return { id: unit.id, unit, values: pickChangedValues(unit, details), remark: remarks.join(', ') };
}

/** Logs only the values that change. Throws `announced_unit_not_expected` for a unit that has arrived or was cancelled. */
export function updateAnnouncements(
  scope: CommandScope,
  updates: readonly AnnouncementUpdate[],
): Promise<void> {
  const patchById = new Map(updates.map(({ announced_unit_id, patch }) => [announced_unit_id, patch]));
  return appendAnnouncementEntries(scope, 'announcements_updated', [...patchById.keys()], async (ids) =>
    (await getAnnouncedUnits(scope.transaction, scope.deploymentId, ids))
      .map((unit) => buildUpdate(unit, patchById.get(unit.id) ?? {}, scope.language))
      .filter(({ values }) => Object.keys(values).length > 0),
  );
}

/** Requires a confirmation if `patch` makes the unit similar to another one. */
export const updateAnnouncedUnit = defineCommand({
  inputSchema: announcementUpdateSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand(scope, update) {
    const { transaction, deploymentId, language } = scope;
    const unit = await getAnnouncedUnit(transaction, deploymentId, update.announced_unit_id);
    const editedUnit = { ...unit, ...buildUpdate(unit, update.patch, language).values };
    const retainedColumns = await resolveEditConflicts(
      scope,
      unit.id,
      listFieldEdits(unit, editedUnit, language),
    );
    const patch = omitFields(
      update.patch,
      retainedColumns.map((column) => PATCH_FIELD_BY_COLUMN[column] ?? column),
    );
    const updatedUnit = { ...unit, ...buildUpdate(unit, patch, language).values };
    const similarUnits = (await listConflictingUnits(transaction, deploymentId, updatedUnit)).filter(
      (otherUnit) => otherUnit.id !== unit.id && matchUnit(unit, [otherUnit]).verdict === 'non_match',
    );
    if (similarUnits.length > 0)
      requireConfirmation(scope, 'similar_announcement', {
        units: similarUnits.map(getAnnouncedUnitName).join(', '),
      });
    await updateAnnouncements(scope, [{ ...update, patch }]);
  },
});
