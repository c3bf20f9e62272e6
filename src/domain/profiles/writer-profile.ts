import * as z from 'zod';
import { optionalShortTextSchema, requiredShortTextSchema } from '../input/field-schemas';
import type { Timestamp } from '../time/timestamp';

export interface WriterProfile {
  id: string;
  name: string;
  role: string | null;
  created_at: Timestamp;
}

export const profileSchema = z.object({ name: requiredShortTextSchema, role: optionalShortTextSchema });

export type ProfileInput = z.input<typeof profileSchema>;
