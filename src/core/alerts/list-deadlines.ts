import { sql } from 'kysely';
import type { Deadlines } from '../../domain/alerts/deadlines';
import { getReportDueTime } from '../../domain/situation-reports/report-timer';
import { MINUTE_MS } from '../../domain/time/timestamp';
import type { DatabaseReader, TableName } from '../database/schema';
import { selectWritableDeployments } from '../deployments/list-writable-deployments';
import { getSettings } from '../settings/settings';
import { selectLastReport } from '../situation-reports/find-last-report';

export const DEADLINE_TABLES: readonly TableName[] = [
  'deployments',
  'deployment_states',
  'log_entries',
  'settings',
  'units',
];

/** Covers every writable deployment, whichever one the tabs show. It follows every command, so it reads one row for each. */
export async function listDeadlines(reader: DatabaseReader): Promise<Deadlines[]> {
  const { report_interval_min, deploy_warn_min } = await getSettings(reader);
  const rows = await selectWritableDeployments(reader)
    .select(({ ref }) => [
      'id',
      'name',
      'started_at',
      selectLastReport(reader, ref('deployments.id')).select('occurred_at').as('reported_at'),
      reader
        .selectFrom('units')
        .select(
          sql<string>`json_group_array(unixepoch(deployed_since) ORDER BY unixepoch(deployed_since))`.as(
            'seconds',
          ),
        )
        .where('deployment_id', '=', ref('deployments.id'))
        .where('status', '=', 'deployed')
        .where('deployed_since', 'is not', null)
        .as('deployed_since_seconds'),
    ])
    .execute();
  return rows.map(({ id, name, started_at, reported_at, deployed_since_seconds }) => {
    const deployedSinceSeconds: number[] = JSON.parse(deployed_since_seconds ?? '[]');
    return {
      deploymentId: id,
      deploymentName: name,
      reportDueMs: Date.parse(getReportDueTime(reported_at ?? started_at, report_interval_min)),
      reportIntervalMs: report_interval_min * MINUTE_MS,
      unitDueMs: deployedSinceSeconds.map((seconds) => seconds * 1000 + deploy_warn_min * MINUTE_MS),
    };
  });
}
