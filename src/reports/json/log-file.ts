import * as z from 'zod';
import { CHAIN_BREAK_CAUSES } from '../../domain/log/log-entry';

export const LOG_FILE_FORMAT = { format: 'staging-area-log', version: 1 } as const;

/** logbook.json. Entries are parsed one by one, so that a malformed one is reported with its `seq`. */
export const logFileSchema = z.strictObject({
  format: z.literal(LOG_FILE_FORMAT.format),
  version: z.literal(LOG_FILE_FORMAT.version),
  master_hash: z.string().nullable(),
  chain_break: z.object({ seq: z.int(), cause: z.enum(CHAIN_BREAK_CAUSES) }).nullable(),
  entries: z.array(z.unknown()),
});

export type LogFile = z.output<typeof logFileSchema>;
