import { sql } from 'kysely';
import type { LanState } from '../../domain/lan/lan-api';
import { toLanForceCount } from '../../domain/lan/lan-mappers';
import type { DatabaseReader } from '../database/schema';
import { getSettings } from '../settings/settings';
import { getForceSummary } from '../units/get-force-summary';
import { buildOverdueCondition } from '../units/unit-conditions';
import { getLanDeployment } from './get-lan-deployment';

type StateCounters = Pick<LanState, 'revision' | 'open_task_count' | 'overdue_unit_count'>;

async function getCounters(reader: DatabaseReader, deploymentId: string, now: Date): Promise<StateCounters> {
  const isOverdue = buildOverdueCondition(now, (await getSettings(reader)).deploy_warn_min);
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

export async function getLanState(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
): Promise<LanState> {
  const counters = await getCounters(reader, deploymentId, now);
  const { total, byStatus, available, organizations } = await getForceSummary(reader, deploymentId, now);
  return {
    deployment: await getLanDeployment(reader, deploymentId),
    ...toLanForceCount(total),
    ...counters,
    available: toLanForceCount(available),
    statuses: {
      resting: toLanForceCount(byStatus.resting),
      deployed: toLanForceCount(byStatus.deployed),
      not_operational: toLanForceCount(byStatus.not_operational),
    },
    organizations: organizations.map(({ id, name, abbreviation, color, ...count }) => ({
      id,
      name,
      abbreviation,
      color,
      ...toLanForceCount(count),
    })),
  };
}
