import * as z from 'zod';
import { checkInSchema } from '../check-in/check-in-schema';
import { PRESENT_STATUSES } from '../entities/unit';
import { createIntegerSchema, optionalShortTextSchema } from '../input/field-schemas';
import { LAN_HEADERS } from './lan-api';

const MAX_UNIT_PAGE_SIZE = 200;
const MAX_QUERY_INTEGER = 1_000_000;
/** The same word in both languages. */
const DEFAULT_STATION_NAME = 'Terminal';

export const unitsQuerySchema = z.object({
  offset: createIntegerSchema(0, MAX_QUERY_INTEGER).default(0),
  limit: createIntegerSchema(1, MAX_QUERY_INTEGER)
    .transform((limit) => Math.min(limit, MAX_UNIT_PAGE_SIZE))
    .default(MAX_UNIT_PAGE_SIZE),
  status: z.enum([...PRESENT_STATUSES, 'available', 'overdue']).optional(),
});

export type UnitsQuery = z.output<typeof unitsQuerySchema>;

/** A terminal's status report, for the leader's warning. */
export const terminalReportSchema = z.object({
  station_name: optionalShortTextSchema,
  queue_length: createIntegerSchema(0, MAX_QUERY_INTEGER),
});

export const checkInHeadersSchema = z.object({ [LAN_HEADERS.idempotencyKey]: optionalShortTextSchema });

export const checkInRequestSchema = checkInSchema
  .safeExtend({ deployment_id: optionalShortTextSchema, announced_unit_id: optionalShortTextSchema })
  .transform((request) => ({ ...request, station_name: request.station_name ?? DEFAULT_STATION_NAME }));
