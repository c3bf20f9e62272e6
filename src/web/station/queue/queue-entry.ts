import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import type { CommandReceipt } from '../../../domain/commands/command-request';
import type { StationIdentity, StationLevel } from '../../../domain/lan/station-api';
import type { ApiError } from '../../shared/api-client';
import { resolveReading, type ClockDeviation, type ClockReading } from '../../shared/server-clock';

const ID_BYTE_COUNT = 16;

export interface CommandDraft {
  /** Random by default. */
  commandId?: string;
  commandName: string;
  input: Record<string, unknown>;
  /** Shown to the operator, and after a refusal to the leader. Example: `Back: #3 Florian 1/44`. */
  label: string;
  /** Shown in the queue, so that the entry can be passed on by radio or on paper. */
  detail?: string;
  /** An entry waits while an earlier one that shares a key is refused. Example: the ids of its units. */
  orderingKeys?: string[];
  /** Sends the entry's `time` as `input.occurred_at`. */
  hasEventTime: boolean;
  /** On the phone's clock. Defaults to now. */
  timeMs?: number;
  baseSeq?: number;
}

/** A command that the phone has not confirmed. */
export interface QueueEntry extends Omit<CommandDraft, 'timeMs'> {
  /** The same in every attempt, from any tab and any address. */
  commandId: string;
  /** Orders the queue independently of any clock. */
  sequenceNumber: number;
  /** The page that sends the entry. */
  level: StationLevel;
  deployment: { id: string; name: string };
  station: StationIdentity;
  time: ClockReading;
  /** Whether `time` is the value of a time field instead of a clock reading. */
  isTimeTyped?: boolean;
  confirmations: string[];
  /** False only while the phone cannot have received the entry. */
  isAttempted: boolean;
  /** The phone's refusal or question. The entry is not sent again until the operator decides. */
  refusal: ApiError | null;
}

export interface Delivery extends QueueEntry {
  receipt: CommandReceipt;
}

/** `crypto.randomUUID` is missing outside a secure context. */
export function createRandomId(): string {
  return bytesToHex(randomBytes(ID_BYTE_COUNT));
}

/** The entry's `time` after a synchronization. It keeps its age if the phone's clock has changed; a typed past time stays. */
export function resolveEntryTime(
  { time, isTimeTyped }: QueueEntry,
  { errorMs, isServerClockChanged }: ClockDeviation,
  nowMs: number,
): ClockReading {
  if (isServerClockChanged && (!isTimeTyped || time.timeMs > nowMs))
    return { timeMs: time.timeMs - errorMs, lowerBoundMs: null };
  return time.lowerBoundMs === null ? time : resolveReading(time, errorMs);
}

/** The entries that are not refused and do not follow a refused one, directly or through other entries. */
export function listSendableEntries(entries: readonly QueueEntry[]): QueueEntry[] {
  const blockedKeys = new Set<string>();
  return entries.filter(({ commandId, orderingKeys = [], refusal }) => {
    const isBlocked = refusal !== null || orderingKeys.some((key) => blockedKeys.has(key));
    if (isBlocked) for (const key of [commandId, ...orderingKeys]) blockedKeys.add(key);
    return !isBlocked;
  });
}
