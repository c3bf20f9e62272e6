import * as z from 'zod';
import type { StationQuery } from '../lan/station-api';
import type { Timestamp } from '../time/timestamp';

export const MAX_COPY_COUNT = 100;

const hex128Schema = z.string().regex(/^[0-9a-f]{32}$/);
const identifierSchema = z.string().max(200);

/** The end of a station's copy. It holds all that the phone needs to continue, so the phone stores none of it. */
const cursorSchema = z.object({
  /** The file salt, which identifies the copy. */
  copy_id: hex128Schema,
  deployment_id: identifierSchema,
  stream_id: identifierSchema,
  seq: z.int().nonnegative(),
  hash: identifierSchema,
  /** The GCM tag of the last chunk. */
  tag: hex128Schema,
  /** The `seq` of the break that the copy declares. */
  break_seq: z.int().nullable(),
  /** A keyed hash of the profiles, organizations and settings; null until the copy is complete for the first time. */
  configuration_hash: identifierSchema.nullable(),
  activity_rowid: z.int().nonnegative(),
  /** The last entry of the file that the station can save; 0 if it cannot save one yet. */
  complete_seq: z.int().nonnegative(),
});

const liveBackupRequestSchema = z.object({
  /** One for each copy that the station has stored. */
  cursors: z.array(cursorSchema).max(MAX_COPY_COUNT),
  has_storage_failed: z.boolean(),
  /** The streams whose copies the operator has deleted. */
  deleted_streams: z.array(cursorSchema.pick({ deployment_id: true, stream_id: true })).max(MAX_COPY_COUNT),
});

export type Cursor = z.output<typeof cursorSchema>;
export type LiveBackupRequest = z.output<typeof liveBackupRequestSchema>;

/** The next bytes of a `.brm` file. */
export interface Segment {
  /** The `tag` of the cursor that this segment continues; null if it starts a copy. */
  previous_tag: string | null;
  cursor: Cursor;
  base64: string;
  /** Whether the file may end after this segment. */
  is_complete: boolean;
  /** The last entry of the phone's log. */
  head_seq: number;
  created_at: Timestamp;
  deployment_name: string | null;
}

export interface LiveBackupResponse {
  /** The copy that the phone keeps up to date; null if this station has not been chosen. */
  live_copy_id: string | null;
  segment: Segment | null;
  /** The copies that the station must delete. */
  obsolete_copy_ids: string[];
}

export const LIVE_BACKUP_QUERY: StationQuery<typeof liveBackupRequestSchema, LiveBackupResponse> = {
  name: 'live_backup',
  accessLevel: 'terminal',
  inputSchema: liveBackupRequestSchema,
};
