import { toCheckInInput } from '../../../domain/check-in/form-input';
import { createFormValues, type CheckInFormValues } from '../../../domain/check-in/form-values';
import type { GateCheckIn } from '../../../domain/gate/resolve-identity';
import { matchOrganization } from '../../../domain/organizations/match-organization';
import type { Organization } from '../../../domain/organizations/organization';
import { resolveEventTime } from '../../../domain/time/event-time';
import { toTimestamp } from '../../../domain/time/timestamp';
import { type ServerClock } from '../../shared/server-clock';
import { resolveTypedTimeMs, type TypedTime } from '../../station/typed-time';

export interface FormDraft extends CheckInFormValues {
  arrival: TypedTime | null;
  /** Replaces a prefilled `available_until`. */
  availabilityEnd: TypedTime | null;
  announcement: { id: string; name: string } | null;
  previousUnit: { id: string; name: string } | null;
  sheet: { isExercise: boolean; isTemplate: boolean } | null;
}

export interface ValidatedDraft {
  input: GateCheckIn;
  /** Undefined unless a time was typed. */
  arrivalMs?: number;
}

export function createDraft(values = createFormValues()): FormDraft {
  return {
    ...values,
    arrival: null,
    availabilityEnd: null,
    announcement: null,
    previousUnit: null,
    sheet: null,
  };
}

/** Validates `draft` with the phone's rules before it is queued. Throws `invalid_input`. */
export function validateDraft(
  draft: FormDraft,
  organizations: readonly Organization[],
  clock: ServerClock,
): ValidatedDraft {
  const details = toCheckInInput(draft);
  const arrivalMs = resolveTypedTimeMs(draft.arrival, 'past', clock);
  const availabilityEndMs = resolveTypedTimeMs(draft.availabilityEnd, 'future', clock, 'available_until');
  const input = {
    ...details,
    ...(availabilityEndMs && { available_until: toTimestamp(availabilityEndMs) }),
    ...(draft.announcement && { announced_unit_id: draft.announcement.id }),
    ...(draft.previousUnit && { previous_unit_id: draft.previousUnit.id }),
  };
  matchOrganization(draft.org, organizations);
  if (!arrivalMs) return { input };
  return {
    input,
    arrivalMs: Date.parse(resolveEventTime(toTimestamp(arrivalMs), toTimestamp(clock.getNowMs()))),
  };
}
