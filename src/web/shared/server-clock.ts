import { MINUTE_MS, toTimestamp, type Timestamp } from '../../domain/time/timestamp';
import type { JsonStorage } from './json-storage';

const STORAGE_KEY = 'server-clock';
const CHANGE_COUNT_KEY = 'server-clock-change-count';
const UTC_OFFSET_INDEX = 'YYYY-MM-DDThh:mm:ss'.length;
/** A smaller difference between two clocks is timer jitter, network latency or the server's rounding to seconds. */
const TOLERANCE_MS = 3000;

export interface LocalClocks {
  /** Can be wrong, and can be changed at any time. */
  getWallMs: () => number;
  /** Cannot be changed, but restarts with the page and can pause while the device sleeps. */
  getMonotonicMs: () => number;
}

/** An instant on the phone's clock. */
export interface ClockReading {
  timeMs: number;
  /** Null if `timeMs` is certain. Otherwise it relies on the wall clock, and this is the earliest possible time. */
  lowerBoundMs: number | null;
}

interface ClockSample extends ClockReading {
  wallMs: number;
  lastServerTime: Timestamp;
  /** The value of `CHANGE_COUNT_KEY` at the last synchronization. */
  changeCount?: number;
}

export interface ClockDeviation {
  /** Positive if this clock was ahead of the phone's. */
  errorMs: number;
  /** Whether a change of the phone's clock caused `errorMs`. True only in the first tab that detects it. */
  isServerClockChanged: boolean;
}

/** Follows the phone's clock while the phone is unreachable. */
export interface ServerClock {
  getNowMs(): number;
  /** Also stores the reading, so that a reloaded page continues from it. */
  readTime(): ClockReading;
  /** In the phone's time zone, which can differ from this device's. */
  toServerTimestamp(timeMs: number): Timestamp;
  /** `latencyMs` is the maximum age of `serverTime`. */
  synchronize(serverTime: Timestamp, latencyMs?: number): ClockDeviation;
}

function advanceReading(
  { timeMs, lowerBoundMs }: ClockReading,
  monotonicDeltaMs: number,
  wallDeltaMs: number,
): ClockReading {
  const hasJumped = Math.abs(wallDeltaMs - monotonicDeltaMs) > TOLERANCE_MS;
  const previousBoundMs = lowerBoundMs ?? (hasJumped ? timeMs : null);
  return {
    // A forward jump is treated as device sleep, until the next `synchronize` identifies it as a clock change.
    timeMs: timeMs + (hasJumped ? Math.max(wallDeltaMs, monotonicDeltaMs) : monotonicDeltaMs),
    lowerBoundMs: previousBoundMs === null ? null : previousBoundMs + monotonicDeltaMs,
  };
}

export function getUtcOffsetMs(timestamp: Timestamp): number {
  return Date.parse(`${timestamp.slice(0, UTC_OFFSET_INDEX)}Z`) - Date.parse(timestamp);
}

export function createServerClock(
  storage: JsonStorage,
  { getWallMs, getMonotonicMs }: LocalClocks,
): ServerClock {
  let sample: ClockSample = storage.readValue<ClockSample>(STORAGE_KEY) ?? {
    timeMs: getWallMs(),
    lowerBoundMs: 0,
    wallMs: getWallMs(),
    lastServerTime: toTimestamp(getWallMs()),
  };
  let sampleMonotonicMs = getMonotonicMs();
  let changeCount = sample.changeCount ?? 0;

  function getReading(): ClockReading {
    return advanceReading(sample, getMonotonicMs() - sampleMonotonicMs, getWallMs() - sample.wallMs);
  }

  function saveSample(reading: ClockReading, lastServerTime = sample.lastServerTime): ClockReading {
    sample = { ...reading, wallMs: getWallMs(), lastServerTime, changeCount };
    sampleMonotonicMs = getMonotonicMs();
    storage.writeValue(STORAGE_KEY, sample);
    return reading;
  }

  return {
    getNowMs: () => getReading().timeMs,
    readTime: () => saveSample(getReading()),
    toServerTimestamp: (timeMs) =>
      new Date(timeMs + getUtcOffsetMs(sample.lastServerTime)).toISOString().slice(0, UTC_OFFSET_INDEX) +
      sample.lastServerTime.slice(UTC_OFFSET_INDEX),
    synchronize(serverTime, latencyMs = 0) {
      const { timeMs, lowerBoundMs } = getReading();
      const serverMs = Date.parse(serverTime);
      const errorMs = timeMs - serverMs;
      // The part of `errorMs` that a change of this device's wall clock cannot have caused.
      const serverErrorMs = lowerBoundMs === null ? Math.abs(errorMs) : lowerBoundMs - serverMs;
      const storedCount = storage.readValue<number>(CHANGE_COUNT_KEY) ?? 0;
      const isServerClockChanged = serverErrorMs > MINUTE_MS + latencyMs && storedCount === changeCount;
      changeCount = storedCount;
      if (isServerClockChanged) storage.writeValue(CHANGE_COUNT_KEY, ++changeCount);
      saveSample({ timeMs: serverMs, lowerBoundMs: null }, serverTime);
      return { errorMs, isServerClockChanged };
    },
  };
}

/** Corrects an uncertain reading by the error that a synchronization found, unless that error arose after it. */
export function resolveReading({ timeMs, lowerBoundMs }: ClockReading, errorMs: number): ClockReading {
  const isAffected = lowerBoundMs !== null && timeMs - errorMs >= lowerBoundMs - TOLERANCE_MS;
  return { timeMs: isAffected ? timeMs - errorMs : timeMs, lowerBoundMs: null };
}
