import { sql } from 'kysely';
import type { Deadlines } from '../../domain/alerts/deadlines';
import { getReportDueTime } from '../../domain/situation-reports/report-timer';
import { MINUTE_MS } from '../../domain/time/timestamp';
import type { DatabaseReader, TableName } from '../database/schema';
import { listWritableDeployments } from '../deployments/list-writable-deployments';
import { getSettings } from '../settings/settings';
import { findLastReport } from '../situation-reports/find-last-report';

export const DEADLINE_TABLES: readonly TableName[] = [
  'deployments',
  'deployment_states',
  'log_entries',
  'settings',
  'units',
];

/** One JSON value instead of one row per unit, because this query follows every command. */
async function listDeployedSinceSeconds(reader: DatabaseReader, deploymentId: string): Promise<number[]> {
  const { seconds } = await reader
    .selectFrom('units')
    .select(
      sql<string>`json_group_array(unixepoch(deployed_since) ORDER BY unixepoch(deployed_since))`.as(
        'seconds',
      ),
    )
    .where('deployment_id', '=', deploymentId)
    .where('status', '=', 'deployed')
    .where('deployed_since', 'is not', null)
    .executeTakeFirstOrThrow();
  return JSON.parse(seconds);
}

/** Covers every writable deployment, whichever one the tabs show. */
export async function listDeadlines(reader: DatabaseReader): Promise<Deadlines[]> {
  const { report_interval_min, deploy_warn_min } = await getSettings(reader);
  const deployments = await listWritableDeployments(reader);
  return Promise.all(
    deployments.map(async ({ id, name, started_at }) => {
      const lastReport = await findLastReport(reader, id);
      const deployedSinceSeconds = await listDeployedSinceSeconds(reader, id);
      return {
        deploymentId: id,
        deploymentName: name,
        reportDueMs: Date.parse(getReportDueTime(lastReport?.occurred_at ?? started_at, report_interval_min)),
        reportIntervalMs: report_interval_min * MINUTE_MS,
        unitDueMs: deployedSinceSeconds.map((seconds) => seconds * 1000 + deploy_warn_min * MINUTE_MS),
      };
    }),
  );
}
