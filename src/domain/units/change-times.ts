import type { ErrorParameters } from '../errors/app-error';
import type { ErrorCode } from '../errors/error-codes';
import { createFieldError } from '../input/parse-input';
import { MINUTE_MS, type Timestamp } from '../time/timestamp';

/** When a change occurred, and when it is recorded. */
export interface ChangeTime {
  occurredAt: Timestamp;
  now: Timestamp;
}

interface LowerBound {
  time: Timestamp;
  code: ErrorCode;
  parameters?: ErrorParameters;
}

/**
 * Throws a field error if `occurredAt` lies before the minute of `bound.time`, since typed times have no seconds.
 * A bound in the future is ignored: the clock has jumped back, and that must not block a command.
 */
export function assertNotBefore(
  { occurredAt, now }: ChangeTime,
  bound: LowerBound,
  fieldPath = 'occurred_at',
): void {
  const boundMs = Date.parse(bound.time);
  if (boundMs > Date.parse(now) || Date.parse(occurredAt) >= boundMs - (boundMs % MINUTE_MS)) return;
  throw createFieldError(fieldPath, bound.code, { ...bound.parameters, time: bound.time });
}
