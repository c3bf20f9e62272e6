import type { DraftKey } from '../../core/drafts/drafts';
import { createFormValues, type CheckInFormValues, type FormSource } from '../../domain/check-in/form-values';
import type { TimestampInput } from '../../domain/time/timestamp-input';

/** The source of the prefilled values. */
export type CheckInOrigin =
  | { kind: 'announced'; announcedUnitId: string; unitName: string }
  | { kind: 'previous'; previousUnitId: string; unitName: string }
  | { kind: 'scan'; distinctUnitIds?: string[]; isExercise: boolean; isTemplate: boolean };

export interface CheckInDraft extends CheckInFormValues {
  occurred_at: TimestampInput;
  origin: CheckInOrigin | null;
}

export function createCheckInDraft(source?: FormSource, origin: CheckInOrigin | null = null): CheckInDraft {
  return { ...createFormValues(source), occurred_at: null, origin };
}

/** Each source has its own draft, so a scan or an arrival never replaces a partly typed unit. */
export function getCheckInDraftKey(deploymentId: string, sourceName: string): DraftKey {
  return { deploymentId, key: `check-in:${sourceName}` };
}
