import type { Cursor, Segment } from '../../domain/live-backup/live-backup-protocol';
import type { Timestamp } from '../../domain/time/timestamp';

export interface StoredCopy {
  cursor: Cursor;
  deployment_name: string | null;
  head_seq: number;
  segment_count: number;
  /** The leading segments that form a valid file, and the phone's time at the last of them. */
  file: { segment_count: number; created_at: Timestamp } | null;
}

/** Each method is atomic, also between tabs. */
export interface CopyStore {
  listCopies(): Promise<StoredCopy[]>;
  /** Resolves once the segment is on disk, or ignores it if `extendCopy` returns null. */
  appendSegment(segment: Segment): Promise<void>;
  /** The first `segmentCount` segments. */
  readSegments(copyId: string, segmentCount: number): Promise<Uint8Array<ArrayBuffer>[]>;
  deleteCopy(copyId: string): Promise<void>;
}

/** Null if `segment` does not continue `copy`, because another tab was faster or the storage was cleared. */
export function extendCopy(copy: StoredCopy | undefined, segment: Segment): StoredCopy | null {
  if (segment.previous_tag !== (copy?.cursor.tag ?? null)) return null;
  const { cursor, deployment_name, head_seq, created_at } = segment;
  const segment_count = (copy?.segment_count ?? 0) + 1;
  const file = segment.is_complete ? { segment_count, created_at } : (copy?.file ?? null);
  return { cursor, deployment_name, head_seq, segment_count, file };
}
