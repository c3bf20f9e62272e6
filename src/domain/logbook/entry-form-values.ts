import { createFieldError } from '../input/parse-input';
import { pickChangedValues } from '../log/logged-fields';
import { resolveTimestampInput, type TimestampInput } from '../time/timestamp-input';
import type { EntryInput } from './entry-schema';
import { splitNames } from './flagged-names';
import type { ListedEntry } from './open-items';
import type { ControlField, LogEntry } from './readable-entry';

export interface EntryFormValues extends Record<ControlField, string> {
  subject: string;
  text: string;
  /** Separated by commas. */
  flagged_names: string;
  /** Null means now for a new entry, and unchanged for a correction. */
  occurred_at: TimestampInput;
}

/** Both are the same entry until it is corrected. */
export interface EntryVersion {
  original: ListedEntry;
  latest: ListedEntry;
}

/**
 * A correction starts from the latest version, so that only the mistake needs to be edited. Automatic text is not
 * copied.
 */
export function createEntryFormValues(subject = '', latest?: LogEntry): EntryFormValues {
  const source = latest?.kind === 'auto' || latest?.kind === 'handover' ? undefined : latest;
  return {
    subject,
    text: source?.text ?? '',
    sender: source?.sender ?? '',
    recipient: source?.recipient ?? '',
    medium: source?.medium ?? '',
    control_mark: source?.control_mark ?? '',
    flagged_names: source?.flagged_names.join(', ') ?? '',
    occurred_at: null,
  };
}

export function toEntryInput(values: EntryFormValues): EntryInput {
  return {
    ...values,
    flagged_names: splitNames(values.flagged_names),
    occurred_at: resolveTimestampInput(values.occurred_at),
  };
}

/** Throws a field error if `values` equal the `defaultValues` of the correction form. */
export function toCorrectionInput(values: EntryFormValues, defaultValues: EntryFormValues): EntryInput {
  const isUnchanged = Object.keys(pickChangedValues(defaultValues, values)).length === 0;
  if (isUnchanged) throw createFieldError('text', 'correction_unchanged');
  return toEntryInput(values);
}
