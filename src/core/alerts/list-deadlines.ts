import { sql } from 'kysely';
import type { Deadlines } from '../../domain/alerts/deadlines';
import { CLOCK_SKEW_TOLERANCE_MS } from '../../domain/time/event-time';
import { MINUTE_MS } from '../../domain/time/timestamp';
import type { DatabaseReader, TableName } from '../database/schema';
import { selectWritableDeployments } from '../deployments/list-writable-deployments';
import { getSettings } from '../settings/settings';
import { REPORT_TIME, selectLastReport } from '../situation-reports/find-last-report';
import { listTaskDeadlines } from './list-task-deadlines';
import { AWAITS_RELIEF, buildReliefDeadline } from './relief-deadline';

export const DEADLINE_TABLES: readonly TableName[] = [
  'deployments',
  'deployment_states',
  'log_entries',
  'settings',
  'tasks',
  'units',
];

/**
 * Covers every writable deployment, whichever one the tabs show. It follows every command, so it reads few rows.
 * A time after `now` comes from a wrong clock and suppresses no alert: its lower bound is used.
 */
export async function listDeadlines(reader: DatabaseReader, now: Date): Promise<Deadlines[]> {
  const { report_interval_min, deploy_warn_min } = await getSettings(reader);
  const limitMs = now.getTime() + CLOCK_SKEW_TOLERANCE_MS;
  const limitSeconds = limitMs / 1000;
  const unitDeadlines = sql<string>`(
    SELECT json_group_array(json_array(unit_number, due_seconds) ORDER BY due_seconds) FROM (
      SELECT unit_number, ${buildReliefDeadline(now, deploy_warn_min)} AS due_seconds
      FROM units LEFT JOIN tasks ON tasks.id = units.task_id
      WHERE units.deployment_id = deployments.id AND ${AWAITS_RELIEF}))`;
  const rows = await selectWritableDeployments(reader)
    .select(({ ref }) => [
      'id',
      'name',
      'started_at',
      selectLastReport(reader, ref('deployments.id'))
        .select(REPORT_TIME.as('time'))
        .where(sql`unixepoch(time)`, '<=', limitSeconds)
        .as('reported_at'),
      unitDeadlines.as('unit_deadlines'),
      sql<number>`EXISTS (SELECT 1 FROM tasks WHERE deployment_id = deployments.id AND state = 'open'
        AND (due_at NOTNULL OR required_category NOTNULL))`.as('has_planned_tasks'),
    ])
    .execute();
  const allDeadlines = rows.map(
    async ({ id, name, started_at, reported_at, unit_deadlines, has_planned_tasks }) => {
      const deadlines: [unitNumber: number, dueSeconds: number][] = JSON.parse(unit_deadlines);
      const intervalStartMs = Date.parse(reported_at ?? started_at);
      const reportIntervalMs = report_interval_min * MINUTE_MS;
      return {
        deploymentId: id,
        deploymentName: name,
        // Without a valid start time, the report is due. Rounding keeps the deadline the same, so that it can be snoozed.
        reportDueMs:
          intervalStartMs <= limitMs
            ? intervalStartMs + reportIntervalMs
            : now.getTime() - (now.getTime() % reportIntervalMs),
        reportIntervalMs,
        unitDueMs: deadlines.map(([, dueSeconds]) => dueSeconds * 1000),
        unitNumbers: deadlines.map(([unitNumber]) => unitNumber),
        taskDeadlines: has_planned_tasks ? await listTaskDeadlines(reader, id) : [],
      };
    },
  );
  return Promise.all(allDeadlines);
}
