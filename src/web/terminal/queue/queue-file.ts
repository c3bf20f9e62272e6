import * as z from 'zod';
import { AppError } from '../../../domain/errors/app-error';
import { checkInRequestSchema } from '../../../domain/lan/request-schemas';
import type { QueuedInput, QueueEntry } from './queue-entry';

const FILE_HEADER = { format: 'staging-area-terminal-queue', version: 1 } as const;
const MAX_DATE_MS = 8.64e15;

const queueFileSchema = z.object({
  format: z.literal(FILE_HEADER.format),
  version: z.literal(FILE_HEADER.version),
  entries: z.array(
    z.object({
      key: z.string().regex(/^[0-9a-f]{32}$/),
      deployment: z.object({ id: z.string().min(1), name: z.string() }),
      input: z.custom<QueuedInput>((input) => checkInRequestSchema.safeParse(input).success),
      // `lowerBoundMs` refers to the clock sample in the previous origin's storage.
      arrival: z
        .object({ timeMs: z.number().min(0).max(MAX_DATE_MS) })
        .transform(({ timeMs }) => ({ timeMs, lowerBoundMs: null })),
    }),
  ),
});

/** The entries keep their keys, so loading a file twice, or after its entries were delivered, creates no duplicate. */
export function encodeQueueFile(entries: readonly QueueEntry[]): string {
  return JSON.stringify({ ...FILE_HEADER, entries }, null, 2);
}

export function decodeQueueFile(text: string): z.output<typeof queueFileSchema>['entries'] {
  try {
    return queueFileSchema.parse(JSON.parse(text)).entries;
  } catch {
    throw new AppError('queue_file_invalid', `Text is not a file of format=${FILE_HEADER.format}`);
  }
}
