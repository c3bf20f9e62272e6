import type { Timestamp } from './timestamp';

/** A `Date` whose UTC fields are the wall-clock time that `timestamp` recorded. */
export function toWallClockDate(timestamp: Timestamp): Date {
  return new Date(`${timestamp.slice(0, 19)}Z`);
}
