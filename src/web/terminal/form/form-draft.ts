import { toCheckInInput } from '../../../domain/check-in/form-input';
import { createFormValues, type CheckInFormValues } from '../../../domain/check-in/form-values';
import { matchOrganization } from '../../../domain/organizations/match-organization';
import type { Organization } from '../../../domain/organizations/organization';
import { resolveEventTime } from '../../../domain/time/event-time';
import { resolveTimestampInput } from '../../../domain/time/timestamp-input';
import { toTimestamp } from '../../../domain/time/timestamp';
import { getUtcOffsetMs, type ServerClock } from '../../shared/server-clock';
import type { QueuedInput } from '../queue/queue-entry';

export interface FormDraft extends CheckInFormValues {
  /** `typedAtMs` is on the phone's clock. */
  arrival: { text: string; typedAtMs: number } | null;
  announcement: { id: string; name: string } | null;
}

export interface ValidatedDraft {
  input: QueuedInput;
  /** Undefined unless a time was typed. */
  arrivalMs?: number;
}

export function createDraft(values = createFormValues()): FormDraft {
  return { ...values, arrival: null, announcement: null };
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
  const input = { ...toCheckInInput(draft), announced_unit_id: draft.announcement?.id };
  matchOrganization(draft.org, organizations);
  return { input, arrivalMs: resolveArrivalMs(draft, clock) };
}
