import { resolveTimestampInput, type TimestampInput } from '../time/timestamp-input';
import type { EntryInput } from './entry-schema';
import { splitNames } from './flagged-names';
import type { ControlField, LogEntry } from './readable-entry';

export interface EntryFormValues extends Record<ControlField, string> {
  subject: string;
  text: string;
  /** Separated by commas. */
  flagged_names: string;
  occurred_at: TimestampInput;
}

/** The correction of a typed entry starts from its values, so that only the mistake needs to be retyped. */
export function createEntryFormValues(subject = '', original?: LogEntry): EntryFormValues {
  const source = original?.kind === 'manual' || original?.kind === 'correction' ? original : undefined;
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
