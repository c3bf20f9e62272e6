import * as z from 'zod';
import { AppError } from '../../../domain/errors/app-error';
import { stationCommandSchema } from '../../../domain/lan/station-api';
import type { QueueEntry } from './queue-entry';
import { upgradeEntry } from './version-1-entry';

const FILE_HEADER = { format: 'staging-area-terminal-queue', version: 2 } as const;
const MAX_TIME_MS = Date.parse('9999-01-01T00:00:00Z');

const { command_id, station, input, confirmations, base_seq } = stationCommandSchema.shape;
const deployment = z.object({ id: z.string().min(1), name: z.string() });
// `lowerBoundMs` refers to the clock sample in the previous origin's storage.
const time = z
  .object({ timeMs: z.number().min(0).max(MAX_TIME_MS) })
  .transform(({ timeMs }) => ({ timeMs, lowerBoundMs: null }));

const version1EntrySchema = z
  .object({ key: command_id, deployment, input, arrival: time })
  .transform(upgradeEntry);

const entrySchema = z
  .object({
    commandId: command_id,
    commandName: z.string(),
    input,
    label: z.string(),
    detail: z.string().optional(),
    orderingKeys: z.array(z.string()).optional(),
    hasEventTime: z.boolean(),
    baseSeq: base_seq,
    level: z.enum(['terminal', 'desk']),
    deployment,
    station,
    time,
    isTimeTyped: z.boolean().optional(),
    confirmations,
  })
  .transform((entry) => ({ ...entry, isAttempted: true, refusal: null }));

const format = z.literal(FILE_HEADER.format);
const queueFileSchema = z.union([
  z.object({ format, version: z.literal(1), entries: z.array(version1EntrySchema) }),
  z.object({ format, version: z.literal(FILE_HEADER.version), entries: z.array(entrySchema) }),
]);

/** The entries keep their ids, so loading a file twice, or after its entries were delivered, repeats nothing. */
export function encodeQueueFile(entries: readonly QueueEntry[]): string {
  return JSON.stringify({ ...FILE_HEADER, entries }, null, 2);
}

/** The phone validates each `input`, as it does for any other entry. */
export function decodeQueueFile(text: string): Omit<QueueEntry, 'sequenceNumber'>[] {
  try {
    return queueFileSchema.parse(JSON.parse(text)).entries;
  } catch {
    throw new AppError('queue_file_invalid', `Text is not a file of format=${FILE_HEADER.format}`);
  }
}
