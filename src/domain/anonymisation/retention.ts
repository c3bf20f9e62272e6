import type { Deployment } from '../entities/deployment';
import { DAY_MS, getDurationMs } from '../time/timestamp';

const RETENTION_HINT_DAY_COUNT = 90;

/** The whole days for which an archive has held names; null up to 90 days, and for any other deployment. */
export function getOverdueRetentionDays(
  { status, anonymised, ended_at }: Deployment,
  now: Date,
): number | null {
  if (status !== 'archived' || anonymised || !ended_at) return null;
  const dayCount = Math.floor(getDurationMs(ended_at, now) / DAY_MS);
  return dayCount > RETENTION_HINT_DAY_COUNT ? dayCount : null;
}
