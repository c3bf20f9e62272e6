import type { ApiError } from '../../shared/api-client';
import type { ClockReading } from '../../shared/server-clock';
import type { QueueEntry } from './queue-entry';

/** A check-in as release 0.2.0 stored it in the browser and in a file. */
export interface Version1Entry {
  /** Its `Idempotency-Key`. */
  key: string;
  sequenceNumber?: number;
  deployment: QueueEntry['deployment'];
  input: Record<string, unknown>;
  arrival: ClockReading;
  rejection?: ApiError | null;
}

/** The key stays the unit's `idempotency_key`, so a check-in that 0.2.0 has already delivered is not repeated. */
export function upgradeEntry({
  key,
  sequenceNumber = 0,
  deployment,
  input,
  arrival,
  rejection = null,
}: Version1Entry): QueueEntry {
  return {
    commandId: key,
    commandName: 'checkInUnit',
    input: { ...input, idempotency_key: key },
    label: String(input.callsign || input.vehicle || input.org),
    hasEventTime: true,
    sequenceNumber,
    level: 'terminal',
    deployment,
    station: { id: key, name: String(input.station_name ?? ''), operator_name: null },
    time: arrival,
    confirmations: [],
    isAttempted: true,
    refusal: rejection,
  };
}
