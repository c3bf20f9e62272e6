import { toCheckInInput } from '../../../domain/check-in/form-input';
import { createFormValues, type CheckInFormValues } from '../../../domain/check-in/form-values';
import type { GateCheckIn } from '../../../domain/gate/resolve-identity';
import { matchOrganization } from '../../../domain/organizations/match-organization';
import type { Organization } from '../../../domain/organizations/organization';
import { resolveEventTime } from '../../../domain/time/event-time';
import { toTimestamp } from '../../../domain/time/timestamp';
import { resolveTimestampInput } from '../../../domain/time/timestamp-input';
import { getUtcOffsetMs, type ServerClock } from '../../shared/server-clock';

export interface FormDraft extends CheckInFormValues {
  /** `typedAtMs` is on the phone's clock. */
  arrival: { text: string; typedAtMs: number } | null;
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
  return { ...values, arrival: null, announcement: null, previousUnit: null, sheet: null };
}

/** Reads the typed time in the phone's zone. The parser works in this device's zone, which may be set wrongly. */
function resolveArrivalMs({ arrival }: FormDraft, clock: ServerClock): number | undefined {
  if (!arrival) return undefined;
  const { text, typedAtMs } = arrival;
  const zoneShiftMs =
    getUtcOffsetMs(clock.toServerTimestamp(typedAtMs)) - getUtcOffsetMs(toTimestamp(typedAtMs));
  const typedTime = resolveTimestampInput({
    text,
    typedAt: toTimestamp(typedAtMs + zoneShiftMs),
    direction: 'past',
  });
  if (!typedTime) return undefined;
  return Date.parse(resolveEventTime(typedTime, toTimestamp(clock.getNowMs() + zoneShiftMs))) - zoneShiftMs;
}

/** Applies the phone's rules before an entry is queued, while the unit is still at the entrance. Throws `invalid_input`. */
export function validateDraft(
  draft: FormDraft,
  organizations: readonly Organization[],
  clock: ServerClock,
): ValidatedDraft {
  const input = {
    ...toCheckInInput(draft),
    ...(draft.announcement && { announced_unit_id: draft.announcement.id }),
    ...(draft.previousUnit && { previous_unit_id: draft.previousUnit.id }),
  };
  matchOrganization(draft.org, organizations);
  return { input, arrivalMs: resolveArrivalMs(draft, clock) };
}
