import { MINUTE_MS, type Timestamp } from '../time/timestamp';

/** Reports truncate the seconds, so that a reader can recompute every figure from the printed times. */
export function toEpochMinutes(timestamp: Timestamp): number {
  return Math.floor(Date.parse(timestamp) / MINUTE_MS);
}
