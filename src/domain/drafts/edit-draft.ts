type FormValues = Record<string, unknown>;

/** One edited field of a form that changes a stored record. */
interface DraftEdit {
  value: unknown;
  /** The stored value when the field was edited. */
  base_value?: unknown;
  /** The last entry that the user had seen by then; 0 if unknown. */
  base_seq: number;
}

/** By field name. */
export type DraftEdits = Record<string, DraftEdit>;

/** A prefilled time field has a new `typedAt` whenever its form opens. */
function serializeValue(value: unknown): string {
  return JSON.stringify(value, (key, item) => (key === 'typedAt' ? undefined : item));
}

export function isSameFormValue(first: unknown, second: unknown): boolean {
  return serializeValue(first) === serializeValue(second);
}

export function pickEditedValues(values: FormValues, defaultValues: FormValues = {}): FormValues {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !isSameFormValue(value, defaultValues[name])),
  );
}

export function getEditValues(edits: DraftEdits): FormValues {
  return Object.fromEntries(Object.entries(edits).map(([name, { value }]) => [name, value]));
}

/**
 * Splits a stored draft into the values that can be restored, and the edits of fields that have changed in the record
 * since. A draft of release 0.2.0 holds values without a base, so all of them count as outdated.
 */
export function readEditDraft(
  draft: FormValues,
  storedValues: FormValues,
): { currentValues: FormValues; outdatedEdits: DraftEdits } {
  const edits = draft.edits
    ? Object.entries(draft.edits as DraftEdits)
    : Object.entries(draft).map(([name, value]): [string, DraftEdit] => [name, { value, base_seq: 0 }]);
  const currentValues: FormValues = {};
  const outdatedEdits: DraftEdits = {};
  for (const [name, edit] of edits) {
    if (!(name in storedValues) || isSameFormValue(edit.value, storedValues[name])) continue;
    if (isSameFormValue(edit.base_value, storedValues[name])) currentValues[name] = edit.value;
    else outdatedEdits[name] = edit;
  }
  return { currentValues, outdatedEdits };
}

/** The edits behind `editedValues`. A value that was taken from `outdatedEdits` keeps its older base. */
export function createDraftEdits(
  editedValues: FormValues,
  base: { values: FormValues; seq: number },
  outdatedEdits: DraftEdits,
): DraftEdits {
  return Object.fromEntries(
    Object.entries(editedValues).map(([name, value]) => {
      const outdatedEdit = outdatedEdits[name];
      return outdatedEdit && isSameFormValue(outdatedEdit.value, value)
        ? [name, outdatedEdit]
        : [name, { value, base_value: base.values[name], base_seq: base.seq }];
    }),
  );
}
