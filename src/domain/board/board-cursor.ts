import * as z from 'zod';
import { createIntegerSchema } from '../input/field-schemas';

/** A `RosterCursor` as the parameters of `GET /api/board`. */
export const boardCursorSchema = z.object({
  seq: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
  hash: z.string(),
  snapshot_id: z.string().nullable().default(null),
});
