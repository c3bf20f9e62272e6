import type { Timestamp } from '../time/timestamp';

export const ACTIVITY_TYPES = [
  'tamper_detected',
  'checkpoint_unreadable',
  'anonymised',
  'backup',
  'restore',
  'export',
  'server_start',
] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

/**
 * Ids, enums and numbers only: anonymisation does not rewrite activity records, so `detail` holds no text that a
 * user typed, and no file name derived from one. `deployment_ids` lists the deployments of a backup or an export
 * that covers several.
 */
export type ActivityDetail = Record<string, string | number | boolean | string[]>;

export interface ActivityRecord {
  id: string;
  ts: Timestamp;
  type: ActivityType;
  deployment_id: string | null;
  detail: ActivityDetail;
}

export function listRecordDeploymentIds({ deployment_id, detail }: ActivityRecord): string[] {
  if (deployment_id !== null) return [deployment_id];
  return Array.isArray(detail.deployment_ids) ? detail.deployment_ids : [];
}
