import { getDurationMs, type Timestamp } from '../time/timestamp';
import { isLiveBackupRunning, type LiveBackup } from './live-backup';

/** A station polls every two seconds, so an entry that stays unconfirmed for this long means an interruption. */
const MAX_CONFIRMATION_DELAY_MS = 10_000;

export interface LiveBackupProgress extends LiveBackup {
  missingEntryCount: number;
  /** When the first entry that the station lacks was written; null if it lacks none. */
  missingSince: Timestamp | null;
}

export interface BackupOverview {
  /** Of the last backup file. */
  createdAt: Timestamp | null;
  liveBackups: LiveBackupProgress[];
}

export type LiveBackupFault = 'starting' | 'lagging' | 'storage_failed' | 'deleted';

/** `ageMs` is 0 while a station is up to date. */
export type BackupAge =
  | { kind: 'none' }
  | { kind: 'created'; ageMs: number }
  | { kind: 'confirmed'; ageMs: number; liveBackup: LiveBackup };

function getLagMs({ missingSince }: LiveBackupProgress, now: Date): number {
  // An entry from the future, after the clock was set back, is missing all the same.
  const lagMs = missingSince ? Math.abs(now.getTime() - Date.parse(missingSince)) : 0;
  return lagMs > MAX_CONFIRMATION_DELAY_MS ? lagMs : 0;
}

export function findLiveBackupFault(liveBackup: LiveBackupProgress, now: Date): LiveBackupFault | null {
  const { status, confirmed_seq } = liveBackup;
  if (status !== 'active') return status === 'ended' ? null : status;
  if (confirmed_seq === 0) return 'starting';
  return getLagMs(liveBackup, now) > 0 ? 'lagging' : null;
}

/** Null if the leader has chosen no station, or if at least one is up to date. */
export function findBackupFault({ liveBackups }: BackupOverview, now: Date): LiveBackupFault | null {
  const faults = liveBackups
    .filter(({ status }) => status !== 'ended')
    .map((row) => findLiveBackupFault(row, now));
  return faults.includes(null) ? null : (faults[0] ?? null);
}

/** The age of the most recent backup: a station's confirmed copy, or a file of which only the creation is known. */
export function getBackupAge({ createdAt, liveBackups }: BackupOverview, now: Date): BackupAge {
  const [liveBackup] = liveBackups
    .filter((row) => isLiveBackupRunning(row) && row.confirmed_seq > 0)
    .sort((first, second) => second.confirmed_seq - first.confirmed_seq);
  const fileAgeMs = createdAt ? getDurationMs(createdAt, now) : Infinity;
  const lagMs = liveBackup ? getLagMs(liveBackup, now) : Infinity;
  if (liveBackup && lagMs <= fileAgeMs) return { kind: 'confirmed', ageMs: lagMs, liveBackup };
  return createdAt ? { kind: 'created', ageMs: fileAgeMs } : { kind: 'none' };
}
