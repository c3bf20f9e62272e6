import { sql, type Expression, type SqlBool } from 'kysely';
import type { LanState } from '../../domain/lan/lan-api';
import { toLanForceCount } from '../../domain/lan/lan-mappers';
import type { Region } from '../../domain/region/region';
import { getCategoryName } from '../../domain/vehicles/vehicle-presets';
import { getResourceName } from '../../i18n/format-resource-count';
import { countCategories } from '../dashboard/count-categories';
import type { DatabaseReader } from '../database/schema';
import { getSettings } from '../settings/settings';
import { listOpenRequests } from '../tasks/pending-tasks';
import { findNextDeadlineMs } from '../units/find-next-deadline';
import { getForceSummary } from '../units/get-force-summary';
import { buildOverdueCondition } from '../units/unit-conditions';
import { getLanDeployment } from './get-lan-deployment';

function getCounters(
  reader: DatabaseReader,
  deploymentId: string,
  isOverdue: Expression<SqlBool>,
): Promise<Pick<LanState, 'revision' | 'open_task_count' | 'overdue_unit_count'>> {
  const isInDeployment = sql`deployment_id = ${deploymentId}`;
  return reader
    .selectNoFrom([
      sql<number>`(SELECT max(seq) FROM log_entries WHERE ${isInDeployment})`.as('revision'),
      sql<number>`(SELECT count(*) FROM tasks WHERE ${isInDeployment} AND state = 'open')`.as(
        'open_task_count',
      ),
      sql<number>`(SELECT count(*) FROM units WHERE ${isInDeployment} AND ${isOverdue})`.as(
        'overdue_unit_count',
      ),
    ])
    .executeTakeFirstOrThrow();
}

/** `expiresAtMs` is when the next unit becomes available or overdue. */
export async function getLanState(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
  region: Region,
): Promise<{ value: LanState; expiresAtMs: number }> {
  const { deploy_warn_min } = await getSettings(reader);
  // Not `getDashboard`, whose destinations and reliefs would nearly double the cost of each change.
  const summary = await getForceSummary(reader, deploymentId, now);
  const availableCategories = (await countCategories(reader, deploymentId, now)).filter(
    ({ unitCount }) => unitCount > 0,
  );
  const requests = await listOpenRequests(reader, deploymentId);
  const nextChangeAtMs = await findNextDeadlineMs(reader, deploymentId, now, deploy_warn_min);
  const value: LanState = {
    deployment: await getLanDeployment(reader, deploymentId),
    ...toLanForceCount(summary.total),
    ...(await getCounters(reader, deploymentId, buildOverdueCondition(now, deploy_warn_min))),
    available: toLanForceCount(summary.available),
    available_categories: availableCategories.map(({ categoryId, unitCount, resourceCount }) => ({
      id: categoryId,
      name: {
        en: getCategoryName(categoryId, 'en', unitCount),
        de: getCategoryName(categoryId, 'de', unitCount),
      },
      unit_count: unitCount,
      resource_count: resourceCount,
      resource_name: {
        en: getResourceName(categoryId, resourceCount, 'en'),
        de: getResourceName(categoryId, resourceCount, 'de'),
      },
    })),
    requests: requests.map(({ task, missingCount }) => ({
      task_number: task.task_number,
      destination: task.destination,
      required_category: task.required_category,
      required_vehicle_type: task.required_vehicle_type,
      due_at: task.due_at,
      missing_count: missingCount,
    })),
    deploy_warn_min,
    region,
    statuses: {
      resting: toLanForceCount(summary.byStatus.resting),
      deployed: toLanForceCount(summary.byStatus.deployed),
      not_operational: toLanForceCount(summary.byStatus.not_operational),
    },
    organizations: summary.organizations.map(({ id, name, abbreviation, color, ...forceCount }) => ({
      id,
      name,
      abbreviation,
      color,
      ...toLanForceCount(forceCount),
    })),
  };
  return { value, expiresAtMs: nextChangeAtMs ?? Infinity };
}
