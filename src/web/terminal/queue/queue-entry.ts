import type { CheckInRequest } from '../../../domain/lan/request-schemas';
import type { ApiError } from '../../shared/api-client';
import type { ClockReading } from '../../shared/server-clock';

export type QueuedInput = Omit<CheckInRequest, 'deployment_id' | 'occurred_at'>;

/** A check-in that the phone has not confirmed. */
export interface QueueEntry {
  /** The `Idempotency-Key` of every attempt, from any tab and any address. */
  key: string;
  /** Orders the queue independently of any clock. */
  sequenceNumber: number;
  deployment: { id: string; name: string };
  input: QueuedInput;
  arrival: ClockReading;
  /** The phone's refusal. The entry is not sent again until the operator decides. */
  rejection: ApiError | null;
}

/** `crypto.randomUUID` is missing outside a secure context. */
export function createRandomId(): string {
  const bytes = globalThis.crypto.getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
