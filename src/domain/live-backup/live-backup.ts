import type { Timestamp } from '../time/timestamp';

/**
 * `storage_failed`: the station cannot store segments. `deleted`: its operator has deleted the copy. `ended`: the
 * leader has ended the live backup, and the station has not yet reported the deletion.
 */
export type LiveBackupStatus = 'active' | 'storage_failed' | 'deleted' | 'ended';

/** The phone's record of one station's copy of one deployment. */
export interface LiveBackup {
  deployment_id: string;
  station_id: string;
  /** Typed text, which anonymisation removes. */
  station_name: string | null;
  status: LiveBackupStatus;
  /** A copy with another `stream_id` is not continued. */
  stream_id: string;
  /** The last entry of the station's last complete copy; 0 before the first one. */
  confirmed_seq: number;
  confirmed_at: Timestamp | null;
}

export interface BackupStation {
  id: string;
  name: string | null;
}

/** Whether the phone sends segments to the station. */
export function isLiveBackupRunning({ status }: LiveBackup): boolean {
  return status === 'active' || status === 'storage_failed';
}

type StreamKey = Pick<LiveBackup, 'deployment_id' | 'stream_id'>;

export function isSameStream(first: StreamKey, second: StreamKey): boolean {
  return first.deployment_id === second.deployment_id && first.stream_id === second.stream_id;
}
