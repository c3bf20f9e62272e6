import type * as z from 'zod';
import { AppError } from '../../domain/errors/app-error';
import { formatConflictAnswer } from '../../domain/history/edit-conflict';
import type { Language } from '../../domain/language';
import { formatValueChange } from '../../domain/log/log-text';
import { PERSONAL_FIELDS } from '../../domain/log/logged-fields';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import type { CommandScope } from '../commands/command-transaction';
import { readEntityChanges } from './read-entity-changes';

/** A field that an edit changes, as users read it. */
export interface FieldEdit {
  /** The names of its logged fields. */
  fields: readonly string[];
  label: string;
  oldText: string | null;
  newText: string | null;
}

function isPersonalEdit({ fields }: FieldEdit): boolean {
  return fields.some((field) => PERSONAL_FIELDS.has(field));
}

/** Old → new. A personal field is named without its values. */
export function describeFieldEdit(edit: FieldEdit, language: Language): string {
  const { label, oldText, newText } = edit;
  return isPersonalEdit(edit)
    ? unitLogMessages[language].fieldChanged(label)
    : formatValueChange(label, oldText, newText);
}

/** True if `value` is undefined, or equals `storedValue` before or after `schema` normalizes it. */
export function isUnchangedValue(schema: z.ZodType, storedValue: unknown, value: unknown): boolean {
  return value === undefined || value === storedValue || value === schema.safeParse(storedValue).data;
}

/** Input rules can be stricter than those under which a record was stored, so an edit validates only these fields. */
export function listPatchedFields<Field extends string>(
  schemas: Record<Field, z.ZodType>,
  storedValues: Partial<Record<NoInfer<Field>, unknown>>,
  input: Partial<Record<NoInfer<Field>, unknown>>,
): Field[] {
  return (Object.keys(schemas) as Field[]).filter(
    (field) => !isUnchangedValue(schemas[field], storedValues[field], input[field]),
  );
}

/**
 * Throws `edit_conflict` if an entry after `scope.baseSeq` changed one of the edited fields, unless `scope.confirmations`
 * answer it. Returns the fields that keep their stored values. Personal values stay out of the error.
 */
export async function resolveEditConflicts(
  scope: CommandScope,
  entityId: string,
  edits: readonly FieldEdit[],
): Promise<string[]> {
  const { transaction, deploymentId, baseSeq, confirmations } = scope;
  if (baseSeq === undefined) return [];
  const changes = (await readEntityChanges(transaction, deploymentId, [entityId])).get(entityId) ?? [];
  return edits.flatMap((edit) => {
    const field = String(edit.fields[0]);
    const seq =
      changes.findLast(({ field_values }) => edit.fields.some((name) => name in field_values))?.seq ?? 0;
    if (seq <= baseSeq || confirmations.includes(formatConflictAnswer(field, 'overwrite'))) return [];
    if (confirmations.includes(formatConflictAnswer(field, 'keep_stored'))) return edit.fields;
    const values = !isPersonalEdit(edit) && {
      stored_value: edit.oldText || '–',
      edited_value: edit.newText || '–',
    };
    throw new AppError('edit_conflict', `Entry seq=${seq} changed field=${field} after base_seq=${baseSeq}`, {
      parameters: { seq, field, label: edit.label, ...values },
    });
  });
}
